import { setImmediate } from 'node:timers/promises';
import type { Clock } from '@plotside/mobile/src/adapters/clock';

const DEFAULT_START_TIME_MS = Date.UTC(2026, 5, 15, 8);

export interface VirtualClock extends Clock {
  /** Fires the timers that are due within `durationMs`, running pending promises after each. */
  advanceTime(durationMs: number): Promise<void>;
  /** Moves the wall clock alone, as the user or the network can. */
  setTimeMs(timeMs: number): void;
  getTimerCount(): number;
  /** Resolves when another caller has advanced the time by `durationMs`. */
  sleep(durationMs: number): Promise<void>;
}

interface Timer {
  dueAtMs: number;
  callback: () => void;
}

/** `waitUntilIdle` resolves when the work that a timer started can progress no further. */
export function createVirtualClock(
  startTimeMs: number = DEFAULT_START_TIME_MS,
  waitUntilIdle: () => Promise<void> = () => setImmediate(),
): VirtualClock {
  const timers = new Set<Timer>();
  let monotonicMs = 0;
  let wallOffsetMs = startTimeMs;

  function findNextTimer(endMs: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of timers) {
      if (timer.dueAtMs < (nextTimer?.dueAtMs ?? Infinity)) nextTimer = timer;
    }
    return nextTimer && nextTimer.dueAtMs <= endMs ? nextTimer : undefined;
  }

  function startTimer(callback: () => void, delayMs: number): () => void {
    const timer = { dueAtMs: monotonicMs + Math.max(delayMs, 0), callback };
    timers.add(timer);
    return () => timers.delete(timer);
  }

  return {
    getTimeMs: () => wallOffsetMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    getTimerCount: () => timers.size,
    setTimeMs: (timeMs) => {
      wallOffsetMs = timeMs - monotonicMs;
    },
    startTimer,
    sleep: (durationMs) => new Promise((resolve) => startTimer(resolve, durationMs)),
    advanceTime: async (durationMs) => {
      const endMs = monotonicMs + durationMs;
      await waitUntilIdle();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        monotonicMs = timer.dueAtMs;
        timer.callback();
        await waitUntilIdle();
      }
      monotonicMs = endMs;
    },
  };
}
