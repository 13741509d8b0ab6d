import type { Unsubscribe } from '../types/subscription';

export interface Connectivity {
  /** Calls `listener` with the current state, possibly asynchronously, and then on each change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
