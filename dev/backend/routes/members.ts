import { createMemberRequestSchema, updateMemberRequestSchema } from '@plotside/core';
import { authenticateAdmin, parseBody, throwNotFound, type Route } from '../route.ts';

export const MEMBER_ROUTES: Route[] = [
  {
    method: 'GET',
    path: '/admin/members',
    handle: (context) => ({ members: [...authenticateAdmin(context).members.values()] }),
  },
  {
    method: 'POST',
    path: '/admin/members',
    status: 201,
    handle(context) {
      const { members } = authenticateAdmin(context);
      const member = { id: context.createId(), ...parseBody(createMemberRequestSchema, context) };
      members.set(member.id, member);
      return member;
    },
  },
  {
    method: 'PATCH',
    path: '/admin/members/{id}',
    handle(context, id) {
      const { members } = authenticateAdmin(context);
      const changes = parseBody(updateMemberRequestSchema, context);
      const stored = members.get(id) ?? throwNotFound('id', 'member', id);
      const member = {
        id,
        displayName: changes.displayName ?? stored.displayName,
        active: changes.active ?? stored.active,
      };
      members.set(id, member);
      return member;
    },
  },
];
