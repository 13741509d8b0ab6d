import { Get, Param, Post } from '@nestjs/common';
import type { VNode } from 'preact';
import { CurrentPrincipal } from '../../auth/auth.decorators.ts';
import type { Actor } from '../../auth/principal.ts';
import { MembersService } from '../../members/members.service.ts';
import { parseName, SubmittedValues, type FormValues } from '../http/forms.ts';
import { getItemById } from '../http/lookup.ts';
import { handleForm, redirectTo, type RosterResponse } from '../http/responses.tsx';
import { RosterController } from '../http/roster.decorators.ts';
import { SECTIONS } from '../ui/layout.tsx';
import { MemberListPage, MemberPage } from './members.pages.tsx';

@RosterController('members')
export class MemberPagesController {
  constructor(private readonly members: MembersService) {}

  @Get()
  async showMembers(@CurrentPrincipal() { orgId }: Actor): Promise<VNode> {
    const members = await this.members.listMembers(orgId);
    // The database's collation may put accented and lower-case names last.
    members.sort((left, right) => left.displayName.localeCompare(right.displayName, 'en'));
    return <MemberListPage members={members} />;
  }

  @Post()
  addMember(
    @CurrentPrincipal() actor: Actor,
    @SubmittedValues() values: FormValues,
  ): Promise<RosterResponse> {
    return handleForm(
      values,
      () => this.showMembers(actor),
      async () => {
        const displayName = await this.parseDistinctName(actor, values);
        await this.members.createMember(actor.orgId, { displayName, active: true });
        return redirectTo(SECTIONS.members.path, 'memberAdded');
      },
    );
  }

  @Get(':id')
  async showMember(@CurrentPrincipal() { orgId }: Actor, @Param('id') id: string): Promise<VNode> {
    return <MemberPage member={getItemById(await this.members.listMembers(orgId), id)} />;
  }

  @Post(':id')
  renameMember(
    @CurrentPrincipal() actor: Actor,
    @Param('id') id: string,
    @SubmittedValues() values: FormValues,
  ): Promise<RosterResponse> {
    return handleForm(
      values,
      () => this.showMember(actor, id),
      async () => {
        const displayName = await this.parseDistinctName(actor, values, id);
        await this.members.updateMember(actor.orgId, id, { displayName });
        return redirectTo(SECTIONS.members.path, 'renamed');
      },
    );
  }

  @Post(':id/deactivate')
  async deactivateMember(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') id: string,
  ): Promise<RosterResponse> {
    await this.members.updateMember(orgId, id, { active: false });
    return redirectTo(SECTIONS.members.path, 'memberDeactivated');
  }

  @Post(':id/reactivate')
  async reactivateMember(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') id: string,
  ): Promise<RosterResponse> {
    await this.members.updateMember(orgId, id, { active: true });
    return redirectTo(SECTIONS.members.path, 'memberReactivated');
  }

  /** Recorders choose themselves by name, so two members must not share one. */
  private async parseDistinctName(
    { orgId }: Actor,
    values: FormValues,
    memberId?: string,
  ): Promise<string> {
    const others = (await this.members.listMembers(orgId)).filter(({ id }) => id !== memberId);
    return parseName(
      values,
      others.map(({ displayName }) => displayName),
    );
  }
}
