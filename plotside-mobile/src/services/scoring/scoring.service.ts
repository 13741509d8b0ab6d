import {
  EMPTY_SESSION,
  formatTimestamp,
  getCalendarDay,
  getRoundStartAt,
  reconcileSession,
  reduceSession,
  restoreSession,
  startSession,
  type Position,
  type ScoringContext,
  type ScoringInput,
  type ScoringSession,
  type ScoringWrite,
  createWalkingRoute,
  type WalkingRoute,
} from '@plotside/core';
import { createStore } from 'zustand/vanilla';
import type { Clock } from '../../adapters/clock';
import type { Haptics } from '../../adapters/haptics';
import type { Speech } from '../../adapters/speech';
import { scoringStrings } from '../../constants/strings/scoring';
import type { Unsubscribe } from '../../types/subscription';
import type { EntryChange } from '../entries/revision-builder';
import { getLastVisitPreference } from '../map/map-preferences';
import type { OrganisationServices } from '../organisation-services';
import type { ReadonlyStore } from '../service-context';
import type { OpenTrial } from '../trial.service';
import { chooseHaptic, composeReadBack } from './scoring-feedback';
import {
  getOptionsPreference,
  getRunPreference,
  type ScoringPlan,
  type ScoringRun,
} from './scoring-preferences';
import type { ScoringSetup } from './scoring-setup';
import { createSessionRunner, type AppliedTransition, type SessionRunner } from './session-runner';
import { loadVisitItems, type LiveVisitItem } from './visit-items';

/** Typed text is stored after this pause, so that its write is not in the way of the save. */
const TYPING_PAUSE_MS = 800;

export interface ActiveRun {
  plan: ScoringPlan;
  route: WalkingRoute;
  items: readonly LiveVisitItem[];
  startedAt: string;
}

/** One recorder's scoring of one trial. */
export interface ScoringService {
  /** `run` is null while the panel is closed. */
  store: ReadonlyStore<{ run: ActiveRun | null }>;
  runner: SessionRunner;
  /** Resumes the stored run, if it is open. Call again whenever the office changes the trial. */
  loadTrial(openTrial: OpenTrial): Promise<void>;
  startScoring(setup: ScoringSetup): Promise<void>;
  stopScoring(): Promise<void>;
  /** Changes what is recorded, and stays on the plot. */
  setItemKeys(itemKeys: string[]): Promise<void>;
  /** Gives the next `pressInput` the touch's own time, which a busy JavaScript thread cannot skew. */
  recordTouch(timestampMs: number): void;
  pressInput(input: ScoringInput): void;
  /** Saves text that arrived whole, from a scanner or a text field. */
  submitText(text: string): void;
  /** Call from each other button after which the keys appear, so a double tap presses none. */
  guardKeys(): void;
  /** Keeps the position from changing the plot while its value is entered on a sheet or a form. */
  freezeTarget(): void;
  /** Call when that sheet or form closes without a value. */
  unfreezeTarget(): void;
  getContext(run: ActiveRun): ScoringContext;
}

export interface ScoringDependencies extends Pick<
  OrganisationServices,
  'entries' | 'observations' | 'preferences'
> {
  trialId: string;
  recorderId: string;
  clock: Clock;
  haptics: Haptics;
  speech: Speech;
  getEntryPosition(): Position | undefined;
  reportError(error: unknown): void;
}

export function createScoringService(dependencies: ScoringDependencies): ScoringService {
  const { trialId, recorderId, clock, haptics, entries, preferences, reportError } = dependencies;
  const store = createStore(() => ({ run: null as ActiveRun | null }));
  const runPreference = getRunPreference(recorderId, trialId);
  const optionsPreference = getOptionsPreference(recorderId);
  const getToday = (): string => getCalendarDay(clock.getTimeMs());
  let openTrial: OpenTrial;
  let touchAtMs: number | null = null;
  let cancelStoreTimer: Unsubscribe | undefined;

  function getContext({ plan, route, items }: ActiveRun): ScoringContext {
    const { isSingleKey } = preferences.getValue(optionsPreference);
    const { isFollowingPosition } = plan;
    const isSkippingRecorded = plan.isSkippingRecorded && !isFollowingPosition;
    const today = getToday();
    return {
      route,
      items,
      isFollowingPosition,
      isSkippingRecorded,
      isSingleKey,
      recorderId,
      today,
    };
  }

  function serialiseRun(run: ActiveRun, session: ScoringSession): ScoringRun {
    const plan = { ...run.plan, order: run.route.options };
    return { plan, session, startedAt: run.startedAt, isOpen: true, day: getToday() };
  }

  function convertWrite(write: ScoringWrite): EntryChange {
    const { entryId, step } = write;
    if (write.kind === 'delete') return { type: 'delete', entryId };
    const { trait, reading } = write;
    const edit = {
      value: reading.value ?? undefined,
      missingReason: reading.missingReason ?? undefined,
    };
    if (write.kind === 'revise') return { type: 'edit', entryId, edit };
    return {
      type: 'create',
      entry: {
        ...edit,
        id: entryId,
        trialId,
        plotIds: [step.plotId],
        kind: 'measurement',
        traitId: trait.id,
        subsampleNumber: trait.subsampleCount > 1 ? step.subsampleNumber : undefined,
        position: dependencies.getEntryPosition(),
      },
    };
  }

  function speakText(text: string): void {
    if (!text || !preferences.getValue(optionsPreference).isReadingBack) return;
    dependencies.speech.speakText(text).catch(reportError);
  }

  function handleTransition(transition: AppliedTransition): void {
    const { run } = store.getState();
    if (!run) return;
    const { previous, session, event, write } = transition;
    const haptic = chooseHaptic(transition);
    if (haptic) haptics.playHaptic(haptic);
    speakText(composeReadBack(transition, run.items, openTrial.getPlot));
    if (write) return;
    const storeRun = (): void =>
      void preferences.setValue(runPreference, serialiseRun(run, session));
    const hasMoved =
      session.step !== previous.step || session.isTurnPending !== previous.isTurnPending;
    if (!event || (hasMoved && event.type !== 'position')) {
      cancelStoreTimer?.();
      storeRun();
    } else if (session.typedText !== previous.typedText) {
      cancelStoreTimer?.();
      cancelStoreTimer = clock.startTimer(storeRun, TYPING_PAUSE_MS);
    }
  }

  const runner = createSessionRunner({
    reduceSession: (session, event) => {
      const { run } = store.getState();
      if (!run) return { session };
      return reduceSession(session, event, {
        ...getContext(run),
        createEntryId: entries.createEntryId,
      });
    },
    commitWrite: (write, session) => {
      cancelStoreTimer?.();
      const storedRun = serialiseRun(store.getState().run!, session);
      const lastVisit = { trialId, plotId: (session.step ?? write.step).plotId };
      return entries.applyChanges([convertWrite(write)], {
        preferences: [
          preferences.createWrite(runPreference, storedRun),
          preferences.createWrite(getLastVisitPreference(recorderId), lastVisit),
        ],
      });
    },
    onTransition: handleTransition,
    onFailure: (error) => {
      haptics.playHaptic('error');
      speakText(scoringStrings.spoken.notSaved);
      reportError(error);
    },
  });

  function pressInput(input: ScoringInput): void {
    const tapAtMs = touchAtMs ?? clock.getMonotonicMs();
    touchAtMs = null;
    runner.dispatchEvent({ ...input, tapAtMs });
  }

  function openRun(
    run: ActiveRun,
    getSession: (session: ScoringSession, context: ScoringContext) => ScoringSession,
  ): Promise<void> {
    if (run.items.length === 0) return stopScoring();
    return runner.replaceSession((session) => {
      store.setState({ run });
      return getSession(session, getContext(run));
    });
  }

  function stopScoring(): Promise<void> {
    runner.dispatchEvent({ type: 'stop' });
    return runner.replaceSession((session) => {
      const { run } = store.getState();
      // The panel stays open for as long as it holds a value that is not saved.
      if (!run || session.typedText || runner.store.getState().failure) return session;
      cancelStoreTimer?.();
      void preferences.setValue(runPreference, { ...serialiseRun(run, session), isOpen: false });
      store.setState({ run: null });
      return EMPTY_SESSION;
    });
  }

  async function loadTrial(loadedTrial: OpenTrial): Promise<void> {
    openTrial = loadedTrial;
    const stored = preferences.getValue(runPreference);
    if (!stored?.isOpen) return;
    const { plan } = stored;
    const isNewDay = stored.day !== getToday();
    if (isNewDay && !stored.session.step && !store.getState().run) return;
    const items = await loadVisitItems(dependencies, openTrial, plan.itemKeys);
    const route = createWalkingRoute(openTrial.plots, plan.order);
    const startedAt = isNewDay ? formatTimestamp(clock.getTimeMs()) : stored.startedAt;
    const isResuming = store.getState().run === null;
    await openRun({ plan, route, items, startedAt }, (session, context) =>
      reconcileSession(isResuming ? restoreSession(stored.session, isNewDay) : session, context),
    );
  }

  return {
    store,
    runner,
    getContext,
    stopScoring,
    loadTrial,
    pressInput,
    submitText(text) {
      // The latest touch may be long past, and its time would make a scan count as a double tap.
      touchAtMs = null;
      pressInput({ type: 'submit', text });
    },
    freezeTarget: () => runner.dispatchEvent({ type: 'freeze' }),
    unfreezeTarget: () => runner.dispatchEvent({ type: 'unfreeze' }),
    guardKeys: () => pressInput({ type: 'reveal-keys' }),
    async startScoring({ plan, route, firstPlot }) {
      const items = await loadVisitItems(dependencies, openTrial, plan.itemKeys);
      // Values that this run walks past must stay out of a shift.
      const startedAt = plan.isSkippingRecorded
        ? formatTimestamp(clock.getTimeMs())
        : getRoundStartAt(getToday());
      await openRun({ plan, route, items, startedAt }, (session, context) =>
        startSession(session, context, firstPlot.id),
      );
    },
    async setItemKeys(itemKeys) {
      const items = await loadVisitItems(dependencies, openTrial, itemKeys);
      const { run } = store.getState();
      if (run) await openRun({ ...run, items, plan: { ...run.plan, itemKeys } }, reconcileSession);
    },
    recordTouch(timestampMs) {
      touchAtMs = timestampMs;
    },
  };
}
