import type { Clock } from '../clock';

export function createNativeClock(): Clock {
  return {
    getTimeMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    startTimer: (callback, delayMs) => {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  };
}
