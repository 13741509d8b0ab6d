import type { Unsubscribe } from '../types/subscription';

/** Sends what it is given. Only `crash-report.service.ts`, which removes entry content, calls it. */
export interface CrashReporter {
  setDeviceId(deviceId: string): void;
  recordError(error: Error): void;
  /** Passes each uncaught error through `redactError` before any reporter or log receives it. */
  interceptUncaughtErrors(redactError: (error: unknown) => Error): Unsubscribe;
}
