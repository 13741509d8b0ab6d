import { Body, Controller, Get, HttpStatus, Param, Patch, Post } from '@nestjs/common';
import {
  createMemberRequestSchema,
  memberListSchema,
  memberSchema,
  updateMemberRequestSchema,
  type CreateMemberRequest,
  type Member,
  type MemberList,
  type UpdateMemberRequest,
} from '@plotside/core';
import { CurrentPrincipal, RequireApiKey } from '../auth/auth.decorators.ts';
import type { Actor } from '../auth/principal.ts';
import { DescribeRoute } from '../http/openapi.ts';
import { MembersService } from './members.service.ts';

@Controller('admin/members')
@RequireApiKey()
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get()
  @DescribeRoute('List members', memberListSchema)
  async listMembers(@CurrentPrincipal() { orgId }: Actor): Promise<MemberList> {
    return { members: await this.members.listMembers(orgId) };
  }

  @Post()
  @DescribeRoute('Add a member', memberSchema, HttpStatus.CREATED)
  createMember(
    @CurrentPrincipal() { orgId }: Actor,
    @Body({ schema: createMemberRequestSchema }) body: CreateMemberRequest,
  ): Promise<Member> {
    return this.members.createMember(orgId, body);
  }

  @Patch(':id')
  @DescribeRoute('Rename, deactivate or reactivate a member', memberSchema)
  updateMember(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') id: string,
    @Body({ schema: updateMemberRequestSchema }) body: UpdateMemberRequest,
  ): Promise<Member> {
    return this.members.updateMember(orgId, id, body);
  }
}
