import { Get, Post } from '@nestjs/common';
import {
  ContractError,
  DEVICE_CODE_ALPHABET,
  DEVICE_CODE_LENGTH,
  deviceCodeRequestSchema,
  type ErrorCode,
} from '@plotside/core';
import type { VNode } from 'preact';
import { CurrentPrincipal } from '../../auth/auth.decorators.ts';
import type { Actor } from '../../auth/principal.ts';
import { DevicesService } from '../../devices/devices.service.ts';
import { EnrolmentService } from '../../devices/enrolment.service.ts';
import { LimitCodeEntryRate } from '../../rate-limit/rate-limit.decorators.ts';
import {
  FieldError,
  parseField,
  parseName,
  SubmittedValues,
  type FormValues,
} from '../http/forms.ts';
import { createPath, ROSTER_PATH } from '../http/paths.ts';
import { handleForm, redirectTo, type RosterResponse } from '../http/responses.tsx';
import { RosterController } from '../http/roster.decorators.ts';
import { DeviceListPage, EnrolmentPage } from './devices.pages.tsx';

const CODE_ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  not_found: 'No phone is waiting with that code. Check it against the phone’s screen.',
  enrolment_expired: 'That code has expired. Tap “New code” on the phone and enter the new one.',
};

function parseCode(values: FormValues): string {
  const lengthMessage = `A code has ${DEVICE_CODE_LENGTH} letters and digits.`;
  const code = parseField(values, 'code', deviceCodeRequestSchema.shape.code, lengthMessage);
  const invalidCharacter = [...code].find((character) => !DEVICE_CODE_ALPHABET.includes(character));
  if (invalidCharacter) {
    throw new FieldError(
      'code',
      `Codes never contain “${invalidCharacter}”. Check that character on the phone.`,
    );
  }
  return code;
}

@RosterController('enrolment')
export class EnrolmentPagesController {
  constructor(
    private readonly devices: DevicesService,
    private readonly enrolment: EnrolmentService,
  ) {}

  @Get()
  @LimitCodeEntryRate()
  showEnrolment(
    @CurrentPrincipal() actor: Actor,
    @SubmittedValues() values: FormValues,
  ): Promise<RosterResponse> {
    return this.handleCode(actor, values, (code) => this.createEnrolmentPage(code));
  }

  @Post('approve')
  @LimitCodeEntryRate()
  approveDevice(
    @CurrentPrincipal() actor: Actor,
    @SubmittedValues() values: FormValues,
  ): Promise<RosterResponse> {
    return this.handleCode(actor, values, (code) =>
      handleForm(
        values,
        () => this.createEnrolmentPage(code),
        async () => {
          const name = parseName(values);
          const { id } = await this.enrolment.approveDevice(actor, code);
          await this.devices.renameDevice(actor.orgId, id, name);
          return redirectTo(ROSTER_PATH, 'deviceApproved');
        },
      ),
    );
  }

  @Post('deny')
  @LimitCodeEntryRate()
  denyDevice(
    @CurrentPrincipal() actor: Actor,
    @SubmittedValues() values: FormValues,
  ): Promise<RosterResponse> {
    return this.handleCode(actor, values, async (code) => {
      await this.enrolment.denyDevice(actor, code);
      return redirectTo(ROSTER_PATH, 'deviceDenied');
    });
  }

  private async createEnrolmentPage(code: string): Promise<VNode> {
    return <EnrolmentPage code={code} device={await this.enrolment.getPendingDevice(code)} />;
  }

  /** Returns to the code form if the code is mistyped, unknown or expired. */
  private handleCode(
    { orgId }: Actor,
    values: FormValues,
    submitCode: (code: string) => Promise<RosterResponse>,
  ): Promise<RosterResponse> {
    return handleForm(
      values,
      async () => <DeviceListPage devices={await this.devices.listDevices(orgId)} />,
      async () => {
        const code = parseCode(values);
        try {
          return await submitCode(code);
        } catch (error) {
          const message = error instanceof ContractError && CODE_ERROR_MESSAGES[error.code];
          if (!message) throw error;
          // A double click, or a colleague, has already approved or denied the code.
          const device = await this.devices.findDeviceByCode(orgId, code);
          if (device) return redirectTo(createPath('devices', device.id), 'deviceDecided');
          throw new FieldError('code', message);
        }
      },
    );
  }
}
