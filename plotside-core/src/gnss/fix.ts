export const MAX_FIX_AGE_MS = 10_000;

export interface Fix {
  lat: number;
  lon: number;
  /** Null when the source reports none. */
  accuracyM: number | null;
  /** Monotonic time since the fix was received. */
  ageMs: number;
}

/** A fix of unknown age is stale. */
export function isFixStale(fix: Pick<Fix, 'ageMs'>): boolean {
  return Number.isNaN(fix.ageMs) || fix.ageMs > MAX_FIX_AGE_MS;
}

/** Location providers report an unknown accuracy as null, 0 or a negative number. */
export function isAccuracyKnown(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && Number.isFinite(accuracyM) && accuracyM > 0;
}
