import { z } from 'zod';

interface ErrorDefinition {
  status: number;
  /** The request's content is at fault, so sending it again unchanged cannot succeed. */
  isRefusal: boolean;
}

export const ERROR_CATALOGUE = {
  invalid_input: { status: 400, isRefusal: true },
  invalid_value: { status: 400, isRefusal: true },
  invalid_media: { status: 400, isRefusal: true },
  invalid_layout: { status: 400, isRefusal: true },
  invalid_basemap: { status: 400, isRefusal: true },
  unknown_plot: { status: 400, isRefusal: true },
  unknown_trait: { status: 400, isRefusal: true },
  unknown_member: { status: 400, isRefusal: true },
  unknown_media: { status: 400, isRefusal: true },
  /** The body was cut off or is not JSON, which the transport can cause. */
  malformed_request: { status: 400, isRefusal: false },
  invalid_credential: { status: 401, isRefusal: false },
  unknown_trial: { status: 404, isRefusal: true },
  not_found: { status: 404, isRefusal: false },
  revision_conflict: { status: 409, isRefusal: true },
  immutable_field_changed: { status: 409, isRefusal: true },
  media_conflict: { status: 409, isRefusal: true },
  trait_conflict: { status: 409, isRefusal: true },
  geometry_conflict: { status: 409, isRefusal: true },
  enrolment_expired: { status: 410, isRefusal: false },
  payload_too_large: { status: 413, isRefusal: true },
  rate_limited: { status: 429, isRefusal: false },
  internal_error: { status: 500, isRefusal: false },
  service_unavailable: { status: 503, isRefusal: false },
} as const satisfies Record<string, ErrorDefinition>;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

export const errorResponseSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorResponse = z.output<typeof errorResponseSchema>;

/** An error from the catalogue. Its message names the field and the value. */
export class ContractError extends Error {
  override readonly name = 'ContractError';
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
    this.status = ERROR_CATALOGUE[code].status;
  }

  toJSON(): ErrorResponse {
    return { code: this.code, message: this.message };
  }
}

export function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(ERROR_CATALOGUE, code);
}

const MAX_QUOTED_LENGTH = 80;
const MAX_REPORTED_ISSUE_COUNT = 3;

/** Formats `value` for an error message. The result is short for input of any size or depth. */
export function quoteValue(value: unknown): string {
  if (Array.isArray(value)) return `an array of length ${value.length}`;
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value !== 'string') return String(value);
  const suffix = value.length > MAX_QUOTED_LENGTH ? '…' : '';
  return JSON.stringify(value.slice(0, MAX_QUOTED_LENGTH) + suffix);
}

/** The error for an object that does not exist or belongs to another organisation. */
export function createNotFoundError(
  field: string,
  objectName: string,
  value: string,
): ContractError {
  const code = objectName === 'trial' ? 'unknown_trial' : 'not_found';
  return new ContractError(code, `${field}: No such ${objectName} (value: ${quoteValue(value)})`);
}

function describeIssue(issue: z.core.$ZodIssue, input: unknown, inputName: string): string {
  const value = issue.path.reduce<unknown>(
    (parent, key) => (parent as Record<PropertyKey, unknown> | null | undefined)?.[key],
    input,
  );
  const field = z.core.toDotPath(issue.path) || inputName;
  return `${field}: ${issue.message} (value: ${quoteValue(value)})`;
}

/** Parses `input`, or throws an `invalid_input` error that names the fields and their values. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName = 'body',
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map((issue) => describeIssue(issue, input, inputName));
  throw new ContractError('invalid_input', descriptions.join('; '));
}
