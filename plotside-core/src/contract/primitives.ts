import { z } from 'zod';
import { MAX_ID_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from './limits.ts';

/** NUL and lone surrogates, neither of which PostgreSQL can store. */
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
/** Of the accepted formats, only `YYYY-MM-DDTHH:mm:ss.sssZ` has this length. */
const NORMALISED_TIMESTAMP_LENGTH = 24;
/** `+0200`, as `%z` writes an offset in C, Python and R. */
const COMPACT_OFFSET_PATTERN = /([+-]\d\d)(\d\d)$/;
const MIN_TIMESTAMP_MS = Date.UTC(1900, 0, 1);
const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

/** Replaces each character that the contract refuses with U+FFFD. */
export function replaceUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '\uFFFD');
}

export function createStringSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(
      (text) => text.search(UNSTORABLE_CHARACTERS) === -1,
      'Invalid string: contains a NUL character or a lone surrogate',
    );
}

/** Makes `schema` optional and reads `null` as absent. */
export function createOptionalSchema<Output, Input>(
  schema: z.ZodType<Output, Input>,
): z.ZodOptional<z.ZodType<Output | undefined, Input | null>> {
  return schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();
}

/** Formats milliseconds since the epoch as the contract's ISO 8601 UTC timestamp. */
export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function hasUniqueItems(items: readonly unknown[]): boolean {
  return items.length < 2 || new Set(items).size === items.length;
}

export const idSchema = createStringSchema(MAX_ID_LENGTH).min(1);
export const uuidSchema = z.guid().toLowerCase();
export const nameSchema = createStringSchema(MAX_NAME_LENGTH).trim().min(1);
export const textSchema = createStringSchema(MAX_TEXT_LENGTH);
export const cursorSchema = createStringSchema(MAX_NAME_LENGTH);

/** A local calendar day, `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date();

/** Normalised to UTC with milliseconds, so parsed timestamps compare correctly as strings. */
export const timestampSchema = z
  .string()
  .overwrite((text) => text.replace(COMPACT_OFFSET_PATTERN, '$1:$2'))
  .check(
    z.iso.datetime({
      offset: true,
      error: 'Expected a time with its UTC offset, such as 2027-06-01T09:30:00Z',
    }),
  )
  .transform((text, context) => {
    const timeMs = Date.parse(text);
    if (timeMs >= MIN_TIMESTAMP_MS && timeMs < MAX_TIMESTAMP_MS) {
      return text.length === NORMALISED_TIMESTAMP_LENGTH ? text : formatTimestamp(timeMs);
    }
    context.addIssue({
      code: 'custom',
      message: 'Invalid time: expected a year from 1900 to 9998',
    });
    return z.NEVER;
  });
