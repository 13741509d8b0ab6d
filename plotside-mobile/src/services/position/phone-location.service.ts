import { isAccuracyKnown, isFixCached, type TrackedFix } from '@plotside/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../adapters/clock';
import type { LocationProvider } from '../../adapters/location';
import type { Unsubscribe } from '../../types/subscription';
import { createFixTracker } from './fix-tracker';

/** The system's location switch can change without an event, from the quick settings. */
const ACCESS_POLL_INTERVAL_MS = 2_000;

export type LocationAccess =
  'unknown' | 'requestable' | 'denied' | 'off' | 'approximate' | 'precise';

export interface PhoneLocationState {
  access: LocationAccess;
  fix: TrackedFix | null;
}

export interface PhoneLocationService {
  store: StoreApi<PhoneLocationState>;
  /** Runs the GPS whenever access allows, until stopped. Never shows the system's prompt. */
  start(): Unsubscribe;
  requestPermission(): Promise<void>;
}

export function createPhoneLocationService(
  clock: Clock,
  location: LocationProvider,
): PhoneLocationService {
  const store = createStore<PhoneLocationState>(() => ({ access: 'unknown', fix: null }));
  const trackFix = createFixTracker(clock, (fix) => store.setState({ fix }));
  let isStarted = false;
  let wasPromptDeclined = false;
  let activeWatch: { unsubscribe?: Unsubscribe } | null = null;

  async function readAccess(): Promise<LocationAccess> {
    // iOS reports the permission as denied while the switch is off, so the switch comes first.
    if (!(await location.isServiceEnabled())) return 'off';
    const { isGranted, canRequest, isPrecise } = await location.getPermission();
    if (isGranted) return isPrecise ? 'precise' : 'approximate';
    return canRequest && !wasPromptDeclined ? 'requestable' : 'denied';
  }

  async function startWatch(): Promise<void> {
    const watch: typeof activeWatch = {};
    activeWatch = watch;
    const startedAtMs = clock.getMonotonicMs();
    let previousTimestampMs: number | null = null;
    watch.unsubscribe = await location.watchPosition(({ lat, lon, accuracyM, timestampMs }) => {
      const isCached = isFixCached({
        timestampMs,
        previousTimestampMs,
        nowMs: clock.getTimeMs(),
        subscriptionAgeMs: clock.getMonotonicMs() - startedAtMs,
      });
      previousTimestampMs = timestampMs;
      if (activeWatch !== watch || isCached) return;
      const knownAccuracyM = isAccuracyKnown(accuracyM) ? accuracyM : null;
      store.setState({ fix: trackFix({ source: 'phone', lat, lon, accuracyM: knownAccuracyM }) });
    });
    if (activeWatch !== watch) watch.unsubscribe();
  }

  function stopWatch(): void {
    if (!activeWatch) return;
    activeWatch.unsubscribe?.();
    activeWatch = null;
    store.setState({ fix: trackFix(null) });
  }

  async function refreshAccess(): Promise<void> {
    try {
      const access = await readAccess();
      if (access !== store.getState().access) {
        stopWatch();
        store.setState({ access });
      }
      const canWatch = access === 'precise' || access === 'approximate';
      if (isStarted && canWatch && !activeWatch) await startWatch();
    } catch {
      // The next poll tries again.
      stopWatch();
    }
  }

  return {
    store,
    start() {
      let cancelPoll: Unsubscribe;
      function pollAccess(): void {
        cancelPoll = clock.startTimer(pollAccess, ACCESS_POLL_INTERVAL_MS);
        void refreshAccess();
      }
      isStarted = true;
      pollAccess();
      return () => {
        isStarted = false;
        cancelPoll();
        stopWatch();
      };
    },
    async requestPermission() {
      wasPromptDeclined = !(await location.requestPermission()).isGranted;
      await refreshAccess();
    },
  };
}
