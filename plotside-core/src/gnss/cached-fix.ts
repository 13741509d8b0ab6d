/** The system delivers its cached fixes as soon as a subscription starts. */
const CACHE_DELIVERY_WINDOW_MS = 2_000;
const CLOCK_TOLERANCE_MS = 1_000;

export interface FixTiming {
  /** Wall-clock time of the fix, and of the subscription's previous fix. */
  timestampMs: number;
  previousTimestampMs: number | null;
  /** Wall-clock time of receipt. */
  nowMs: number;
  /** Monotonic time since the subscription started. */
  subscriptionAgeMs: number;
}

/**
 * Whether a phone fix may date from before its subscription. Android stamps fixes with satellite
 * time, so on a phone whose clock is wrong a live stream is recognised by its advancing timestamps.
 */
export function isFixCached(timing: FixTiming): boolean {
  const { timestampMs, previousTimestampMs, nowMs, subscriptionAgeMs } = timing;
  const fixAgeMs = nowMs - timestampMs;
  if (fixAgeMs >= -CLOCK_TOLERANCE_MS && fixAgeMs <= Math.ceil(subscriptionAgeMs)) return false;
  const isAdvancing = previousTimestampMs !== null && timestampMs > previousTimestampMs;
  return !isAdvancing || subscriptionAgeMs < CACHE_DELIVERY_WINDOW_MS;
}
