import { z } from 'zod';
import type { ContractError } from './errors.ts';
import {
  MAX_BATCH_SIZE,
  MAX_MEDIA_PER_ENTRY,
  MAX_PLOT_COUNT,
  MAX_SUBSAMPLE_COUNT,
} from './limits.ts';
import {
  createOptionalSchema,
  hasUniqueItems,
  idSchema,
  nameSchema,
  textSchema,
  timestampSchema,
  uuidSchema,
} from './primitives.ts';

export const entryKindSchema = z.enum(['note', 'measurement', 'photo', 'sample']);
export type EntryKind = z.output<typeof entryKindSchema>;

export const entryValueSchema = z.union([z.number(), textSchema]);
export type EntryValue = z.output<typeof entryValueSchema>;

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().nonnegative(),
  source: z.enum(['phone', 'external']),
});
export type Position = z.output<typeof positionSchema>;

export const sampleStatusSchema = z.enum(['collected', 'dispatched', 'received']);
export type SampleStatus = z.output<typeof sampleStatusSchema>;

export const sampleSchema = z.object({
  sampleCode: nameSchema,
  sampleType: nameSchema,
  labRequest: createOptionalSchema(textSchema),
  status: sampleStatusSchema,
});
export type Sample = z.output<typeof sampleSchema>;

/** Body of `PATCH /admin/samples/{entryId}`. */
export const sampleStatusRequestSchema = sampleSchema.pick({ status: true });
export type SampleStatusRequest = z.output<typeof sampleStatusRequestSchema>;

/** One revision of an entry. `validateRevision` checks it against the trial. */
export const revisionSchema = z
  .object({
    id: uuidSchema,
    trialId: idSchema,
    plotIds: z
      .array(idSchema)
      .min(1)
      .max(MAX_PLOT_COUNT)
      .refine(hasUniqueItems, 'Duplicate plot id'),
    kind: entryKindSchema,
    traitId: createOptionalSchema(idSchema),
    value: createOptionalSchema(entryValueSchema),
    outOfRange: z.boolean(),
    text: createOptionalSchema(textSchema),
    mediaIds: z.array(uuidSchema).max(MAX_MEDIA_PER_ENTRY),
    /** The member id of the recorder. */
    recorderId: idSchema,
    recorderName: nameSchema,
    recordedAt: timestampSchema,
    position: createOptionalSchema(positionSchema),
    revision: z.int32().min(1),
    deleted: z.boolean(),
    revisedAt: createOptionalSchema(timestampSchema),
    subsampleNumber: createOptionalSchema(z.int().min(1).max(MAX_SUBSAMPLE_COUNT)),
    /** Why a measurement has no value; distinct from zero and from an unvisited plot. */
    missingReason: createOptionalSchema(nameSchema),
    sample: createOptionalSchema(sampleSchema),
  })
  .transform((fields) =>
    Object.assign(fields, { revisedAt: fields.revisedAt ?? fields.recordedAt }),
  );
export type Revision = z.output<typeof revisionSchema>;
export type RevisionInput = z.input<typeof revisionSchema>;

/** What makes a revision unique; also the response of `POST /entries`. */
export const revisionIdentitySchema = z.object({
  id: z.string(),
  revision: z.int(),
  revisedAt: z.string(),
});
export type RevisionIdentity = z.output<typeof revisionIdentitySchema>;

/** Body of `POST /entries/batch`. Each item is parsed alone, so a bad one rejects only itself. */
export const batchRequestSchema = z.object({ entries: z.array(z.unknown()).max(MAX_BATCH_SIZE) });
export type BatchRequest = z.output<typeof batchRequestSchema>;

/** A rejected item echoes each part of its identity that was readable, and null for the rest. */
export const batchResultSchema = z.discriminatedUnion('status', [
  revisionIdentitySchema.extend({ status: z.literal('stored') }),
  z.object({
    id: z.string().nullable(),
    revision: z.number().nullable(),
    revisedAt: z.string().nullable(),
    status: z.literal('rejected'),
    code: z.string(),
    message: z.string(),
  }),
]);
export type BatchResult = z.output<typeof batchResultSchema>;

/** The result for a batch item that was refused with `error`. `item` can be any JSON value. */
export function createRejectedResult(item: unknown, error: ContractError): BatchResult {
  const { id, revision, revisedAt, recordedAt } = Object(item) as Record<string, unknown>;
  return {
    id: typeof id === 'string' ? id : null,
    revision: typeof revision === 'number' ? revision : null,
    revisedAt: timestampSchema.or(z.string()).safeParse(revisedAt ?? recordedAt).data ?? null,
    status: 'rejected',
    ...error.toJSON(),
  };
}

export const batchResponseSchema = z.object({ results: z.array(batchResultSchema) });
export type BatchResponse = z.output<typeof batchResponseSchema>;

/** Response of `PUT /media/{id}`. */
export const mediaResponseSchema = z.object({
  id: uuidSchema,
  bytes: z.int(),
  remoteKey: z.string(),
});
export type MediaResponse = z.output<typeof mediaResponseSchema>;
