import { z } from 'zod';
import { MAX_NAME_LENGTH } from './limits.ts';
import {
  createOptionalSchema,
  createStringSchema,
  idSchema,
  timestampSchema,
} from './primitives.ts';

/** Omits the look-alike characters 0/O, 1/I/L, 2/Z, 5/S, 8/B and U/V. */
export const DEVICE_CODE_ALPHABET = '34679ACDEFGHJKMNPQRTWXY';
export const DEVICE_CODE_LENGTH = 8;
/** Prefixes are random because a counter would issue one again after a restore from backup. */
export const SAMPLE_PREFIX_LENGTH = 4;
export const ENROLMENT_LIFETIME_MS = 15 * 60_000;
export const ENROLMENT_POLL_INTERVAL_MS = 5_000;

export const deviceStateSchema = z.enum(['pending', 'approved', 'revoked']);
export type DeviceState = z.output<typeof deviceStateSchema>;

const deviceDetailSchema = createOptionalSchema(createStringSchema(MAX_NAME_LENGTH).trim());

/** Body of `POST /devices`. */
export const enrolmentRequestSchema = z.object({
  name: deviceDetailSchema,
  platform: deviceDetailSchema,
  appVersion: deviceDetailSchema,
});
export type EnrolmentRequest = z.output<typeof enrolmentRequestSchema>;

export const enrolmentResponseSchema = z.object({
  id: idSchema,
  code: z.string().length(DEVICE_CODE_LENGTH),
  expiresAt: timestampSchema,
  enrolmentSecret: z.string(),
});
export type EnrolmentResponse = z.output<typeof enrolmentResponseSchema>;

/** Response of `GET /devices/{id}`. A denied device is `revoked` with a null `approvedAt`. */
export const deviceStatusSchema = z.discriminatedUnion('state', [
  z.object({
    id: idSchema,
    state: z.enum(['pending', 'revoked']),
    approvedAt: timestampSchema.nullable(),
  }),
  z.object({
    id: idSchema,
    state: z.literal('approved'),
    approvedAt: timestampSchema,
    orgId: idSchema,
    orgName: z.string(),
    samplePrefix: z.string(),
    token: z.string().optional(),
  }),
]);
export type DeviceStatus = z.output<typeof deviceStatusSchema>;

/** Body of `POST /admin/devices/approve` and `/deny`. Case, spaces and dashes are ignored. */
export const deviceCodeRequestSchema = z.object({
  code: createStringSchema(MAX_NAME_LENGTH)
    .overwrite((code) => code.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase())
    .length(DEVICE_CODE_LENGTH),
});
export type DeviceCodeRequest = z.output<typeof deviceCodeRequestSchema>;
