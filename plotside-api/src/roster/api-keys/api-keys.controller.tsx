import { Get, Param, Post } from '@nestjs/common';
import type { VNode } from 'preact';
import { CurrentPrincipal } from '../../auth/auth.decorators.ts';
import { ApiKeysService, type ApiKeySummary } from '../../auth/api-keys.service.ts';
import type { Actor } from '../../auth/principal.ts';
import { parseName, SubmittedValues, type FormValues } from '../http/forms.ts';
import { getItemById } from '../http/lookup.ts';
import { handleForm, redirectTo, type RosterResponse } from '../http/responses.tsx';
import { RosterController } from '../http/roster.decorators.ts';
import { SECTIONS } from '../ui/layout.tsx';
import { KeyListPage, KeyPage, NewKeyPage } from './api-keys.pages.tsx';

@RosterController('api-keys')
export class ApiKeyPagesController {
  constructor(private readonly apiKeys: ApiKeysService) {}

  @Get()
  async showKeys(@CurrentPrincipal() { orgId }: Actor): Promise<VNode> {
    return <KeyListPage keys={await this.apiKeys.listKeys(orgId)} />;
  }

  /** Names are distinct, so reloading the response does not create a second key. */
  @Post()
  createKey(
    @CurrentPrincipal() actor: Actor,
    @SubmittedValues() values: FormValues,
  ): Promise<RosterResponse> {
    return handleForm(
      values,
      () => this.showKeys(actor),
      async () => {
        const takenNames = (await this.listActiveKeys(actor)).map((key) => key.name);
        const { name, apiKey } = await this.apiKeys.createKey(
          actor.orgId,
          parseName(values, takenNames),
        );
        return <NewKeyPage name={name} apiKey={apiKey} />;
      },
    );
  }

  @Get(':id')
  async showKey(@CurrentPrincipal() actor: Actor, @Param('id') id: string): Promise<VNode> {
    return <KeyPage apiKey={getItemById(await this.listActiveKeys(actor), id)} />;
  }

  @Post(':id/revoke')
  async revokeKey(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') id: string,
  ): Promise<RosterResponse> {
    await this.apiKeys.revokeKey(orgId, id);
    return redirectTo(SECTIONS.apiKeys.path, 'keyRevoked');
  }

  private async listActiveKeys({ orgId }: Actor): Promise<ApiKeySummary[]> {
    return (await this.apiKeys.listKeys(orgId)).filter(({ revokedAt }) => !revokedAt);
  }
}
