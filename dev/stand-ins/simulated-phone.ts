import type { HapticKind } from '@plotside/mobile/src/adapters/haptics';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The state of the phone around the app. */
export interface SimulatedPhoneState {
  isAirplaneMode: boolean;
  isScreenLocked: boolean;
  /** At 0, every write to the database or to a media file fails. */
  freeBytes: number;
  /** Added to the browser's wall-clock time. */
  clockOffsetMs: number;
  playedHaptics: HapticKind[];
  spokenText: string | null;
  isScreenKeptAwake: boolean;
}

export type SimulatedPhone = StoreApi<SimulatedPhoneState>;

export const DEFAULT_FREE_BYTES = 24e9;

export function createSimulatedPhone(): SimulatedPhone {
  return createStore<SimulatedPhoneState>(() => ({
    isAirplaneMode: false,
    isScreenLocked: false,
    freeBytes: DEFAULT_FREE_BYTES,
    clockOffsetMs: 0,
    playedHaptics: [],
    spokenText: null,
    isScreenKeptAwake: false,
  }));
}

export function assertFreeSpace(phone: SimulatedPhone): void {
  if (phone.getState().freeBytes === 0) throw new Error('database or disk is full');
}
