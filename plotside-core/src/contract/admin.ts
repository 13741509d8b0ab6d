import { z } from 'zod';
import { deviceStateSchema } from './devices.ts';
import { revisionSchema, sampleStatusSchema } from './entries.ts';
import { memberSchema } from './members.ts';
import { cursorSchema, idSchema, timestampSchema, uuidSchema } from './primitives.ts';
import { plotSchema, traitSchema, trialSchema } from './trials.ts';

/** A device as its organisation sees it. A denial sets `revokedAt` and no `approvedAt`. */
export const deviceSummarySchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  platform: z.string().nullable(),
  appVersion: z.string().nullable(),
  state: deviceStateSchema,
  samplePrefix: z.string().nullable(),
  createdAt: timestampSchema,
  approvedAt: timestampSchema.nullable(),
  approvedBy: z.string().nullable(),
  revokedAt: timestampSchema.nullable(),
  revokedBy: z.string().nullable(),
  lastContactAt: timestampSchema.nullable(),
  /** As last reported by the device. */
  unsentEntryCount: z.int().nullable(),
});
export type DeviceSummary = z.output<typeof deviceSummarySchema>;

export const deviceListSchema = z.object({ devices: z.array(deviceSummarySchema) });
export type DeviceList = z.output<typeof deviceListSchema>;

export const memberListSchema = z.object({ members: z.array(memberSchema) });
export type MemberList = z.output<typeof memberListSchema>;

export const trialListSchema = z.object({ trials: z.array(trialSchema) });
export type TrialList = z.output<typeof trialListSchema>;

/** Response of `GET /admin/trials/{id}`; archived plots and traits are included. */
export const trialDetailSchema = z.object({
  trial: trialSchema,
  plots: z.array(plotSchema),
  traits: z.array(traitSchema),
});
export type TrialDetail = z.output<typeof trialDetailSchema>;

/** Query of `GET /admin/trials/{id}/entries`. */
export const entryPageQuerySchema = z.object({ cursor: cursorSchema.optional() });
export type EntryPageQuery = z.output<typeof entryPageQuerySchema>;

export const revisionListSchema = z.object({ revisions: z.array(revisionSchema) });
export type RevisionList = z.output<typeof revisionListSchema>;

/** Response of `PATCH /admin/samples/{entryId}`. */
export const sampleStatusResponseSchema = z.object({
  entryId: uuidSchema,
  status: sampleStatusSchema,
});
export type SampleStatusResponse = z.output<typeof sampleStatusResponseSchema>;
