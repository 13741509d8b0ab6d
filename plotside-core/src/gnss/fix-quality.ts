export type FixMode = 'standalone' | 'differential' | 'rtk-float' | 'rtk-fix';

/** GGA quality 0 (invalid), 6 (dead reckoning), 7 (manual) and 8 (simulator) are not fixes. */
const FIX_MODE_BY_QUALITY: Partial<Record<number, FixMode>> = {
  1: 'standalone',
  2: 'differential',
  3: 'standalone',
  4: 'rtk-fix',
  5: 'rtk-float',
  9: 'differential',
};

/** Pessimistic horizontal error at an HDOP of 1. */
const BASE_ACCURACY_M: Record<FixMode, number> = {
  standalone: 5,
  differential: 2.5,
  'rtk-float': 1.5,
  'rtk-fix': 0.05,
};

const DEFAULT_HDOP = 2;
const MAX_HDOP = 100;

/** Returns null if the GGA `fixQuality` does not denote a position measured from satellites. */
export function getFixMode(fixQuality: number): FixMode | null {
  return FIX_MODE_BY_QUALITY[fixQuality] ?? null;
}

/** Estimates the accuracy of a receiver that reports none. An `hdop` below 1 earns no credit. */
export function estimateAccuracyM(fixMode: FixMode, hdop: number | null): number {
  return BASE_ACCURACY_M[fixMode] * Math.min(MAX_HDOP, Math.max(1, hdop || DEFAULT_HDOP));
}
