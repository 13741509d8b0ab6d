import { hash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import {
  createNotFoundError,
  type CreateMemberRequest,
  type Member,
  type UpdateMemberRequest,
} from '@plotside/core';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { members } from '../database/schema/index.ts';

const MEMBER_COLUMNS = { id: members.id, displayName: members.displayName, active: members.active };

@Injectable()
export class MembersService {
  constructor(private readonly database: Database) {}

  listMembers(orgId: string): Promise<Member[]> {
    return this.database.orm
      .select(MEMBER_COLUMNS)
      .from(members)
      .where(eq(members.orgId, orgId))
      .orderBy(members.displayName, members.id);
  }

  /**
   * The id derives from the initial name. A member who is added again after a restore from backup
   * thus has the id that their entries on the phones refer to.
   */
  async createMember(orgId: string, request: CreateMemberRequest): Promise<Member> {
    for (let collisionCount = 0; ; collisionCount++) {
      const digest = hash('sha256', `${orgId}/${collisionCount}/${request.displayName}`);
      const [member] = await this.database.orm
        .insert(members)
        .values({ ...request, orgId, id: sql`${digest.slice(0, 32)}::uuid` })
        .onConflictDoNothing()
        .returning(MEMBER_COLUMNS);
      if (member) return member;
    }
  }

  async updateMember(orgId: string, id: string, request: UpdateMemberRequest): Promise<Member> {
    const [member] = await this.database.orm
      .update(members)
      .set({
        displayName: request.displayName ?? members.displayName,
        active: request.active ?? members.active,
      })
      .where(and(eq(members.orgId, orgId), eq(members.id, id)))
      .returning(MEMBER_COLUMNS);
    if (!member) throw createNotFoundError('id', 'member', id);
    return member;
  }
}
