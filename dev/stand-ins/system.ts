import type { Clock } from '@plotside/mobile/src/adapters/clock';
import type { CrashReporter } from '@plotside/mobile/src/adapters/crash-reporter';
import type { Haptics } from '@plotside/mobile/src/adapters/haptics';
import type { AppLifecycle } from '@plotside/mobile/src/adapters/lifecycle';
import type { SimulatedPhone } from './simulated-phone.ts';

export function createSimulatedClock(phone: SimulatedPhone, clock: Clock): Clock {
  return { ...clock, getTimeMs: () => clock.getTimeMs() + phone.getState().clockOffsetMs };
}

/** The app is in the background while the simulated screen is locked. */
export function createSimulatedLifecycle(phone: SimulatedPhone): AppLifecycle {
  return {
    isForeground: () => !phone.getState().isScreenLocked,
    subscribe: (listener) =>
      phone.subscribe((state, previousState) => {
        if (state.isScreenLocked !== previousState.isScreenLocked) listener(!state.isScreenLocked);
      }),
    openSettings: async () => document.getElementById('permissions')?.focus(),
  };
}

export function createConsoleCrashReporter(): CrashReporter {
  return {
    setDeviceId: () => undefined,
    recordError: (error) => console.warn('Crash report:', error),
    interceptUncaughtErrors: () => () => undefined,
  };
}

export function createSimulatedHaptics(phone: SimulatedPhone): Haptics {
  return {
    playHaptic: (kind) =>
      phone.setState(({ playedHaptics }) => ({ playedHaptics: [...playedHaptics, kind] })),
  };
}
