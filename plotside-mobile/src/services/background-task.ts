import type { Unsubscribe } from '../types/subscription';
import type { AppContext } from './service-context';

const ERROR_RETRY_DELAY_MS = 30_000;

export interface BackgroundTask {
  /** Requests a run within `delayMs`, or after the run in progress. Runs never overlap. */
  scheduleRun(delayMs?: number): void;
  stop(): void;
}

/** `runOnce` returns the delay before its next run, or Infinity to wait for `scheduleRun`. */
export function createBackgroundTask(
  { clock, reportError }: Pick<AppContext, 'clock' | 'reportError'>,
  runOnce: () => Promise<number>,
): BackgroundTask {
  let cancelTimer: Unsubscribe | undefined;
  let dueAtMs = Infinity;
  let isRunning = false;
  let isStopped = false;

  function restartTimer(): void {
    cancelTimer?.();
    if (isRunning || isStopped || dueAtMs === Infinity) return;
    const delayMs = Math.max(dueAtMs - clock.getMonotonicMs(), 0);
    cancelTimer = clock.startTimer(() => void runTask(), delayMs);
  }

  function scheduleRun(delayMs = 0): void {
    dueAtMs = Math.min(dueAtMs, clock.getMonotonicMs() + delayMs);
    restartTimer();
  }

  async function runTask(): Promise<void> {
    dueAtMs = Infinity;
    isRunning = true;
    const delayMs = await runOnce().catch((error: unknown) => {
      if (!isStopped) reportError(error);
      return ERROR_RETRY_DELAY_MS;
    });
    isRunning = false;
    scheduleRun(delayMs);
  }

  return {
    scheduleRun,
    stop: () => {
      isStopped = true;
      restartTimer();
    },
  };
}
