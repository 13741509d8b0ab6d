import { z } from 'zod';
import { createOptionalSchema, idSchema, nameSchema } from './primitives.ts';

export const memberSchema = z.object({
  id: idSchema,
  displayName: nameSchema,
  active: z.boolean(),
});
export type Member = z.output<typeof memberSchema>;

/** Body of `POST /admin/members`. */
export const createMemberRequestSchema = z.object({
  displayName: nameSchema,
  active: z
    .boolean()
    .nullish()
    .transform((active) => active ?? true),
});
export type CreateMemberRequest = z.output<typeof createMemberRequestSchema>;

/** Body of `PATCH /admin/members/{id}`. */
export const updateMemberRequestSchema = z.object({
  displayName: createOptionalSchema(nameSchema),
  active: createOptionalSchema(z.boolean()),
});
export type UpdateMemberRequest = z.output<typeof updateMemberRequestSchema>;
