import type { Unsubscribe } from '../types/subscription';

export interface Clock {
  /** Wall-clock time since the epoch. The user or the network can move it either way. */
  getTimeMs(): number;
  /** Never moves back. It restarts with the process and may pause while the phone sleeps. */
  getMonotonicMs(): number;
  startTimer(callback: () => void, delayMs: number): Unsubscribe;
}
