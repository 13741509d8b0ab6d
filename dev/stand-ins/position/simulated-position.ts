import type { LonLat } from '@plotside/core';
import type { Clock } from '@plotside/mobile/src/adapters/clock';
import type { Unsubscribe } from '@plotside/mobile/src/types/subscription';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Where the recorder truly stands. Both the phone's GPS and the receiver report it. */
export type SimulatedPosition = StoreApi<{ point: LonLat | null }>;

export function createSimulatedPosition(): SimulatedPosition {
  return createStore<{ point: LonLat | null }>(() => ({ point: null }));
}

/** Calls `callback` on the next turn of the event loop, and then once per interval. */
export function startInterval(
  clock: Clock,
  callback: () => void,
  getIntervalMs: () => number,
): Unsubscribe {
  let cancelTimer = clock.startTimer(function handleTimer() {
    cancelTimer = clock.startTimer(handleTimer, getIntervalMs());
    callback();
  }, 0);
  return () => cancelTimer();
}
