import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../../types/subscription';
import type { AppContext, ReadonlyStore } from '../service-context';
import { ServiceError } from '../service-error';
import type { PinResult, Recorder, RecorderService } from './recorder.service';

const INACTIVITY_TIMEOUT_MS = 10 * 60_000;
/** A network time correction of this size does not count as moving the clock back. */
const CLOCK_CORRECTION_TOLERANCE_MS = 2_000;

export interface SessionService {
  /** `recorder` is null while the app is locked. */
  store: ReadonlyStore<{ recorder: Recorder | null }>;
  unlock(recorderId: string, pin: string): Promise<PinResult>;
  lock(): void;
  /** Postpones the inactivity lock. It only reads the clock, so each touch may call it. */
  recordActivity(): void;
  /** Throws a `locked` error while the app is locked. */
  requireRecorder(): Recorder;
  stop(): void;
}

export function createSessionService(
  { clock, lifecycle }: AppContext,
  recorders: RecorderService,
): SessionService {
  const store = createStore<{ recorder: Recorder | null }>(() => ({ recorder: null }));
  let activityTimeMs = 0;
  let activityMonotonicMs = 0;
  let cancelTimer: Unsubscribe | undefined;

  function lock(): void {
    cancelTimer?.();
    if (store.getState().recorder) store.setState({ recorder: null });
  }

  function selectRecorder(recorderId: string | undefined): void {
    const recorder = recorders.store.getState().recorders.find(({ id }) => id === recorderId);
    if (recorder?.isActive) {
      if (!shallow(recorder, store.getState().recorder)) store.setState({ recorder });
    } else lock();
  }

  function stampActivity(): void {
    activityTimeMs = clock.getTimeMs();
    activityMonotonicMs = clock.getMonotonicMs();
  }

  /** Uses both clocks, because the monotonic one may pause while the phone sleeps. */
  function getRemainingMs(): number {
    const wallElapsedMs = clock.getTimeMs() - activityTimeMs;
    const monotonicElapsedMs = clock.getMonotonicMs() - activityMonotonicMs;
    if (wallElapsedMs < monotonicElapsedMs - CLOCK_CORRECTION_TOLERANCE_MS) return 0;
    return INACTIVITY_TIMEOUT_MS - Math.max(wallElapsedMs, monotonicElapsedMs);
  }

  function checkInactivity(): void {
    const remainingMs = store.getState().recorder ? getRemainingMs() : 0;
    if (remainingMs <= 0) return lock();
    cancelTimer?.();
    cancelTimer = clock.startTimer(checkInactivity, remainingMs);
  }

  const subscriptions = [
    lifecycle.subscribe(checkInactivity),
    recorders.store.subscribe(() => selectRecorder(store.getState().recorder?.id)),
  ];

  return {
    store,
    lock,
    unlock: async (recorderId, pin) => {
      const result = await recorders.verifyPin(recorderId, pin);
      if (result.status === 'accepted') {
        stampActivity();
        selectRecorder(recorderId);
        checkInactivity();
      }
      return result;
    },
    recordActivity: () => (getRemainingMs() > 0 ? stampActivity() : lock()),
    requireRecorder: () => {
      const { recorder } = store.getState();
      if (!recorder) throw new ServiceError('locked', 'No recorder is signed in');
      return recorder;
    },
    stop: () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      lock();
    },
  };
}
