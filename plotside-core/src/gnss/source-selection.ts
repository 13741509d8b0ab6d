import type { FixMode } from './fix-quality.ts';
import type { Fix } from './fix.ts';

export type FixSource =
  | { source: 'phone' }
  | { source: 'external'; receiverId: string; fixMode: FixMode; isAccuracyEstimated: boolean };

/** A fix as a source delivers it. */
export type SourcedFix = Omit<Fix, 'ageMs'> & FixSource;

/** The latest fix of a source. `receivedAtMs` is monotonic time; a timer sets `isStale`. */
export type TrackedFix = SourcedFix & { receivedAtMs: number; isStale: boolean };

/** Prefers a fresh receiver fix, then a fresh phone fix, then the newer of the stale ones. */
export function selectFix(
  receiverFix: TrackedFix | null,
  phoneFix: TrackedFix | null,
): TrackedFix | null {
  if (!receiverFix || !phoneFix) return receiverFix ?? phoneFix;
  if (!receiverFix.isStale) return receiverFix;
  return phoneFix.receivedAtMs > receiverFix.receivedAtMs ? phoneFix : receiverFix;
}

/** Adds the age at monotonic time `nowMs`, which the proposal and the guard take. */
export function addFixAge(fix: TrackedFix, nowMs: number): TrackedFix & Fix {
  return { ...fix, ageMs: fix.isStale ? Infinity : nowMs - fix.receivedAtMs };
}
