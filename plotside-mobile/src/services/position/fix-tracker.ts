import { MAX_FIX_AGE_MS, type SourcedFix, type TrackedFix } from '@plotside/core';
import type { Clock } from '../../adapters/clock';
import type { Unsubscribe } from '../../types/subscription';

/** The delay after which a fix is older than `MAX_FIX_AGE_MS`. */
export const STALE_TIMEOUT_MS = MAX_FIX_AGE_MS + 1;

/** Stamps a source's latest fix with its time of receipt. Null discards the previous fix. */
export type TrackFix = (fix: SourcedFix | null) => TrackedFix | null;

/** Calls `onStale` with the latest fix, marked as stale, if no other follows it in time. */
export function createFixTracker(clock: Clock, onStale: (fix: TrackedFix) => void): TrackFix {
  let cancelTimer: Unsubscribe | undefined;
  return (fix) => {
    cancelTimer?.();
    if (!fix) return null;
    const trackedFix = { ...fix, receivedAtMs: clock.getMonotonicMs(), isStale: false };
    cancelTimer = clock.startTimer(
      () => onStale({ ...trackedFix, isStale: true }),
      STALE_TIMEOUT_MS,
    );
    return trackedFix;
  };
}
