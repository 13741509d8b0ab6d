import { Get, Param, Post } from '@nestjs/common';
import type { DeviceSummary } from '@plotside/core';
import type { VNode } from 'preact';
import { CurrentPrincipal } from '../../auth/auth.decorators.ts';
import type { Actor } from '../../auth/principal.ts';
import { DevicesService } from '../../devices/devices.service.ts';
import { parseName, SubmittedValues, type FormValues } from '../http/forms.ts';
import { getItemById } from '../http/lookup.ts';
import { createPath, ROSTER_PATH } from '../http/paths.ts';
import { handleForm, redirectTo, type RosterResponse } from '../http/responses.tsx';
import { RosterController } from '../http/roster.decorators.ts';
import { DeviceListPage, DevicePage, RevocationPage } from './devices.pages.tsx';

@RosterController()
export class DevicePagesController {
  constructor(private readonly devices: DevicesService) {}

  @Get()
  async showDevices(@CurrentPrincipal() { orgId }: Actor): Promise<VNode> {
    return <DeviceListPage devices={await this.devices.listDevices(orgId)} />;
  }

  @Get('devices/:id')
  async showDevice(@CurrentPrincipal() actor: Actor, @Param('id') id: string): Promise<VNode> {
    return <DevicePage device={await this.getDevice(actor, id)} />;
  }

  @Post('devices/:id')
  renameDevice(
    @CurrentPrincipal() actor: Actor,
    @Param('id') id: string,
    @SubmittedValues() values: FormValues,
  ): Promise<RosterResponse> {
    return handleForm(
      values,
      () => this.showDevice(actor, id),
      async () => {
        await this.devices.renameDevice(actor.orgId, id, parseName(values));
        return redirectTo(createPath('devices', id), 'renamed');
      },
    );
  }

  @Get('devices/:id/revoke')
  async showRevocation(@CurrentPrincipal() actor: Actor, @Param('id') id: string): Promise<VNode> {
    return <RevocationPage device={await this.getDevice(actor, id)} />;
  }

  /** Asks once more if the device has reported unsent entries since a page without the warning. */
  @Post('devices/:id/revoke')
  async revokeDevice(
    @CurrentPrincipal() actor: Actor,
    @Param('id') id: string,
    @SubmittedValues() { shownUnsentCount }: FormValues,
  ): Promise<RosterResponse> {
    const { unsentEntryCount } = await this.getDevice(actor, id);
    if (unsentEntryCount && shownUnsentCount === '0')
      return redirectTo(createPath('devices', id, 'revoke'));
    await this.devices.revokeDevice(actor, id);
    return redirectTo(ROSTER_PATH, 'deviceRevoked');
  }

  private async getDevice({ orgId }: Actor, id: string): Promise<DeviceSummary> {
    return getItemById(await this.devices.listDevices(orgId), id);
  }
}
