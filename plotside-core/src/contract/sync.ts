import { z } from 'zod';
import { revisionSchema, sampleStatusSchema } from './entries.ts';
import { memberSchema } from './members.ts';
import { cursorSchema, idSchema, uuidSchema } from './primitives.ts';
import { plotSchema, traitSchema, trialSchema } from './trials.ts';

const pageFields = { cursor: z.string(), hasMore: z.boolean() };

/** Query of `GET /sync/trials`. */
export const trialSyncQuerySchema = z.object({
  since: cursorSchema.optional(),
  unsentEntryCount: z
    .preprocess(
      (count) => (count === '' ? undefined : count),
      z.coerce.number().pipe(z.int32().nonnegative()).optional(),
    )
    .optional(),
});
export type TrialSyncQuery = z.output<typeof trialSyncQuerySchema>;

/** Each changed trial with all its plots and traits, archived ones included; always all members. */
export const trialSyncPageSchema = z.object({
  trials: z.array(trialSchema),
  plots: z.array(plotSchema),
  traits: z.array(traitSchema),
  members: z.array(memberSchema),
  serverEpoch: z.string(),
  ...pageFields,
});
export type TrialSyncPage = z.output<typeof trialSyncPageSchema>;

/** Query of `GET /sync/entries`. */
export const entrySyncQuerySchema = z.object({ trialId: idSchema, since: cursorSchema.optional() });
export type EntrySyncQuery = z.output<typeof entrySyncQuerySchema>;

/** Response of `GET /admin/trials/{id}/entries`: current, undeleted revisions. */
export const entryPageSchema = z.object({ entries: z.array(revisionSchema), ...pageFields });
export type EntryPage = z.output<typeof entryPageSchema>;

/** Every device's revisions in commit order, and the sample statuses that the office set. */
export const entrySyncPageSchema = entryPageSchema.extend({
  sampleStatuses: z.array(z.object({ entryId: uuidSchema, status: sampleStatusSchema })),
});
export type EntrySyncPage = z.output<typeof entrySyncPageSchema>;
