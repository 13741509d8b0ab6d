import { ERROR_CATALOGUE, errorResponseSchema, isErrorCode } from '../contract/index.ts';

export interface SyncFailure {
  /**
   * `refused`: the API faults the content. `missing-file`: the photo is no longer on the phone.
   * `server`: any other HTTP error, from the API or from a proxy.
   */
  kind: 'timeout' | 'network' | 'server' | 'unauthorised' | 'refused' | 'missing-file';
  status?: number;
  /** The API's error code and message, if the response carried them. */
  code?: string;
  message?: string;
}

export type HttpOutcome = 'timeout' | 'network' | { status: number; body: unknown };

const BATCH_HALVING_STATUSES = [400, 413, 500];

/** Classifies an exchange that did not yield the expected response. */
export function classifyHttpFailure(outcome: HttpOutcome): SyncFailure {
  if (typeof outcome === 'string') return { kind: outcome };
  const { status, body } = outcome;
  // A success or a redirect with an unexpected body comes from a captive portal.
  if (status < 400) return { kind: 'network' };
  if (status === 401) return { kind: 'unauthorised', status };
  const error = errorResponseSchema.safeParse(body).data;
  if (!error || !isErrorCode(error.code)) return { kind: 'server', status };
  const isRefused = status < 500 && ERROR_CATALOGUE[error.code].isRefusal;
  return { kind: isRefused ? 'refused' : 'server', status, ...error };
}

/** Whether an entry with this failure waits for the recorder instead of a timer. */
export function isRefusal(failure: SyncFailure | null): boolean {
  return failure?.kind === 'refused' || failure?.kind === 'missing-file';
}

/** Whether the batch's size, or one revision in it, may have caused `failure`. */
export function shouldHalveBatch({ kind, status = 0 }: SyncFailure): boolean {
  return kind === 'timeout' || BATCH_HALVING_STATUSES.includes(status);
}
