import {
  EMPTY_SESSION,
  type ScoringEvent,
  type ScoringRefusal,
  type ScoringSession,
  type ScoringTransition,
  type ScoringWrite,
} from '@plotside/core';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../service-context';
import { getServiceErrorCode, type ServiceErrorCode } from '../service-error';

export interface RunnerState {
  session: ScoringSession;
  /** A write that failed. Its tap, and every later one, waits to be retried or discarded. */
  failure: { write: ScoringWrite; errorCode: ServiceErrorCode; laterTapCount: number } | null;
  /** Why the latest tap had no effect. */
  refusal: ScoringRefusal | null;
}

/** Applies events one at a time, each to the step that the events before it have led to. */
export interface SessionRunner {
  store: ReadonlyStore<RunnerState>;
  dispatchEvent(event: ScoringEvent): void;
  /** Replaces the session once no write is in flight. */
  replaceSession(getSession: (session: ScoringSession) => ScoringSession): Promise<void>;
  retryWrite(): void;
  discardWrite(): void;
}

export interface AppliedTransition extends ScoringTransition {
  previous: ScoringSession;
  /** Null if the session was replaced. */
  event: ScoringEvent | null;
}

interface RunnerOptions {
  reduceSession(session: ScoringSession, event: ScoringEvent): ScoringTransition;
  commitWrite(write: ScoringWrite, session: ScoringSession): Promise<unknown>;
  onTransition(transition: AppliedTransition): void;
  onFailure(error: unknown): void;
}

const isTap = (event: ScoringEvent): boolean => 'tapAtMs' in event && event.type !== 'reveal-keys';

export function createSessionRunner(options: RunnerOptions): SessionRunner {
  const store = createStore<RunnerState>(() => ({
    session: EMPTY_SESSION,
    failure: null,
    refusal: null,
  }));
  let queue: ScoringEvent[] = [];
  /** The events that arrived during a write. */
  const delayedEvents = new WeakSet<ScoringEvent>();
  /**
   * Taps for the next pass that were made before the turn was on screen. Later ones are refused,
   * because a recorder repeats a tap that had no effect.
   */
  const heldTaps: ScoringEvent[] = [];
  let pendingWrite: Promise<void> | null = null;
  let isProcessing = false;

  function adoptTransition(event: ScoringEvent | null, transition: ScoringTransition): void {
    const { session: previous, refusal: previousRefusal } = store.getState();
    const { session } = transition;
    let refusal = transition.refusal;
    if (event && refusal === 'turn-pending' && delayedEvents.has(event)) {
      heldTaps.push(event);
      refusal = 'held';
    } else if (heldTaps.length > 0 && (!session.isTurnPending || session.step !== previous.step)) {
      const taps = heldTaps.splice(0);
      if (event?.type === 'confirm-turn') queue.unshift(...taps);
      else refusal = 'no-target';
    }
    const isRefusalKept =
      event?.type === 'position' || event?.type === 'reveal-keys' || heldTaps.length > 0;
    store.setState({ session, refusal: refusal ?? (isRefusalKept ? previousRefusal : null) });
    options.onTransition({ ...transition, refusal, previous, event });
  }

  async function commitTransition(
    write: ScoringWrite,
    transition: ScoringTransition,
  ): Promise<void> {
    try {
      await options.commitWrite(write, transition.session);
    } catch (error) {
      const laterTapCount = queue.slice(1).filter(isTap).length;
      store.setState({ failure: { write, errorCode: getServiceErrorCode(error), laterTapCount } });
      return options.onFailure(error);
    }
    adoptTransition(queue.shift()!, transition);
  }

  function processQueue(): void {
    // A store listener may dispatch while an event is being applied.
    if (isProcessing) return;
    isProcessing = true;
    try {
      while (queue[0] && !pendingWrite && !store.getState().failure) {
        const transition = options.reduceSession(store.getState().session, queue[0]);
        if (transition.write) {
          pendingWrite = commitTransition(transition.write, transition).finally(() => {
            pendingWrite = null;
            processQueue();
          });
        } else {
          adoptTransition(queue.shift()!, transition);
        }
      }
    } finally {
      isProcessing = false;
    }
  }

  function clearFailure(): void {
    store.setState({ failure: null });
    processQueue();
  }

  return {
    store,
    dispatchEvent(event) {
      if (pendingWrite) delayedEvents.add(event);
      queue.push(event);
      processQueue();
    },
    async replaceSession(getSession) {
      while (pendingWrite) await pendingWrite;
      const previous = store.getState().session;
      const session = getSession(previous);
      if (session !== previous) adoptTransition(null, { session });
    },
    retryWrite: clearFailure,
    discardWrite() {
      if (!store.getState().failure) return;
      queue = queue.filter((event) => event.type === 'position');
      clearFailure();
    },
  };
}
