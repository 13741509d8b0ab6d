import { Get, Param, Post } from '@nestjs/common';
import { ContractError } from '@plotside/core';
import type { VNode } from 'preact';
import { CurrentPrincipal } from '../../auth/auth.decorators.ts';
import {
  AdministratorsService,
  emailSchema,
  generatePassword,
  type Administrator,
} from '../../auth/administrators.service.ts';
import type { SessionPrincipal } from '../../auth/principal.ts';
import { FieldError, parseField, SubmittedValues, type FormValues } from '../http/forms.ts';
import { getItemById } from '../http/lookup.ts';
import { handleForm, redirectTo, type RosterResponse } from '../http/responses.tsx';
import { RosterController } from '../http/roster.decorators.ts';
import { SECTIONS } from '../ui/layout.tsx';
import {
  AdministratorListPage,
  AdministratorPage,
  NewPasswordPage,
  RemovalPage,
} from './administrators.pages.tsx';

@RosterController('administrators')
export class AdministratorPagesController {
  constructor(private readonly administrators: AdministratorsService) {}

  @Get()
  async showAdministrators(@CurrentPrincipal() { orgId }: SessionPrincipal): Promise<VNode> {
    return (
      <AdministratorListPage administrators={await this.administrators.listAdministrators(orgId)} />
    );
  }

  @Post()
  addAdministrator(
    @CurrentPrincipal() session: SessionPrincipal,
    @SubmittedValues() values: FormValues,
  ): Promise<RosterResponse> {
    return handleForm(
      values,
      () => this.showAdministrators(session),
      async () => {
        const email = parseField(
          values,
          'email',
          emailSchema,
          'Enter an email address, such as name@example.org.',
        );
        const password = generatePassword();
        try {
          await this.administrators.createAdministrator(session.orgId, email, password);
        } catch (error) {
          if (!(error instanceof ContractError)) throw error;
          throw new FieldError('email', 'That address already has an account on this server.');
        }
        return <NewPasswordPage title="Administrator added" email={email} password={password} />;
      },
    );
  }

  @Get(':id')
  async showAdministrator(
    @CurrentPrincipal() session: SessionPrincipal,
    @Param('id') id: string,
  ): Promise<VNode> {
    return <AdministratorPage administrator={await this.getOtherAdministrator(session, id)} />;
  }

  @Post(':id')
  async resetPassword(
    @CurrentPrincipal() session: SessionPrincipal,
    @Param('id') id: string,
  ): Promise<VNode> {
    const { email } = await this.getOtherAdministrator(session, id);
    const password = generatePassword();
    await this.administrators.setPassword(email, password);
    return <NewPasswordPage title="Password reset" email={email} password={password} />;
  }

  @Get(':id/remove')
  async showRemoval(
    @CurrentPrincipal() session: SessionPrincipal,
    @Param('id') id: string,
  ): Promise<VNode> {
    return <RemovalPage administrator={await this.getOtherAdministrator(session, id)} />;
  }

  @Post(':id/remove')
  async removeAdministrator(
    @CurrentPrincipal() session: SessionPrincipal,
    @Param('id') id: string,
  ): Promise<RosterResponse> {
    const administrator = await this.getOtherAdministrator(session, id);
    await this.administrators.removeAdministrator(session.orgId, administrator.id);
    return redirectTo(SECTIONS.administrators.path, 'administratorRemoved');
  }

  /** Nobody can remove themselves, or replace their own password without knowing it. */
  private async getOtherAdministrator(
    { orgId, administratorId }: SessionPrincipal,
    id: string,
  ): Promise<Administrator> {
    const administrators = await this.administrators.listAdministrators(orgId);
    return getItemById(
      administrators.filter((other) => other.id !== administratorId),
      id,
    );
  }
}
