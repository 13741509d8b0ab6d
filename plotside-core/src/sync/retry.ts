import { isRefusal, type SyncFailure } from './failure.ts';

const INITIAL_RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
export const MAX_RETRY_DELAY_MS = 600_000;

/** An entry is shown as failed from this many consecutive failures. It is still retried. */
const FAILED_STATE_THRESHOLD = 5;

export type UnsentState = 'queued' | 'failed';
export type SyncState = UnsentState | 'sent';

/** The delay before the next attempt, after `failureCount` consecutive failures (from 1). */
export function getRetryDelayMs(failureCount: number): number {
  return INITIAL_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

export function getUnsentState(entry: {
  failureCount: number;
  failure: SyncFailure | null;
}): UnsentState {
  const hasFailed = isRefusal(entry.failure) || entry.failureCount >= FAILED_STATE_THRESHOLD;
  return hasFailed ? 'failed' : 'queued';
}
