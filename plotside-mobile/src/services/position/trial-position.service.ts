import {
  addFixAge,
  applyOffset,
  detectWrongPlot,
  proposePlot,
  type LocalPoint,
  type NoProposalReason,
  type Plot,
  type PlotIndex,
  type TrackedFix,
  type Trial,
  type WrongPlotWarning,
} from '@plotside/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Clock } from '../../adapters/clock';
import type { Unsubscribe } from '../../types/subscription';
import type { Preference, PreferenceService } from '../preference.service';
import type { PositionService } from './position.service';

/** A trial's position checks by receiver id. `offset` is null if none was applied. */
const positionChecksSchema = z.record(
  z.string(),
  z.object({ layoutVersion: z.string(), offset: z.tuple([z.number(), z.number()]).nullable() }),
);

export interface TrialPositionState {
  /** The best source's fix, shifted by `offset`. */
  fix: TrackedFix | null;
  proposedPlot: Plot | null;
  /** Null while a plot is proposed. */
  noProposalReason: NoProposalReason | 'no-fix' | null;
  /** The receiver in use; null while `fix` is the phone's. */
  receiverId: string | null;
  /** The offset of the receiver in use, on this version of the layout. */
  offset: LocalPoint | null;
  /** Whether the receiver in use has yet to be checked on this version of the layout. */
  isCheckOffered: boolean;
}

export interface TrialPositionService {
  trialId: string;
  store: StoreApi<TrialPositionState>;
  /** Runs the position sources and updates `store` until stopped. */
  start(): Unsubscribe;
  checkTargetPlot(targetPlot: Plot): WrongPlotWarning | null;
  /** A null `offset` ends the offer of a check, and removes any applied offset. */
  savePositionCheck(receiverId: string, offset: LocalPoint | null): void;
}

export interface TrialPositionOptions {
  clock: Clock;
  position: PositionService;
  preferences: Pick<PreferenceService, 'getValue' | 'setValue'>;
  trial: Pick<Trial, 'id' | 'layoutVersion'>;
  /** Not called before the first fix, so that opening a trial does not wait for the index. */
  getPlotIndex(): PlotIndex;
}

const NO_FIX_STATE: TrialPositionState = {
  fix: null,
  proposedPlot: null,
  noProposalReason: 'no-fix',
  receiverId: null,
  offset: null,
  isCheckOffered: false,
};

export function createTrialPositionService(options: TrialPositionOptions): TrialPositionService {
  const { clock, position, preferences, getPlotIndex } = options;
  const { id: trialId, layoutVersion } = options.trial;
  const checksPreference: Preference<z.output<typeof positionChecksSchema>> = {
    key: ['position-checks', trialId],
    schema: positionChecksSchema,
    defaultValue: {},
  };

  function computeState(): TrialPositionState {
    const rawFix = position.store.getState().fix;
    if (!rawFix) return NO_FIX_STATE;
    const checks = preferences.getValue(checksPreference);
    const receiverId = rawFix.source === 'external' ? rawFix.receiverId : null;
    const storedCheck = receiverId === null ? undefined : checks[receiverId];
    const check = storedCheck?.layoutVersion === layoutVersion ? storedCheck : undefined;
    const offset = check?.offset ?? null;
    const fix = offset ? applyOffset(rawFix, offset) : rawFix;
    const proposal = proposePlot(getPlotIndex(), addFixAge(fix, clock.getMonotonicMs()));
    return {
      fix,
      receiverId,
      offset,
      proposedPlot: proposal.plot,
      noProposalReason: proposal.plot ? null : proposal.reason,
      isCheckOffered: receiverId !== null && !rawFix.isStale && !check,
    };
  }

  const store = createStore<TrialPositionState>(computeState);
  const updateState = (): void => store.setState(computeState());

  return {
    trialId,
    store,
    start() {
      const subscriptions = [position.subscribeToUpdates(), position.store.subscribe(updateState)];
      updateState();
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    checkTargetPlot(targetPlot) {
      const { fix } = store.getState();
      return (
        fix && detectWrongPlot(getPlotIndex(), addFixAge(fix, clock.getMonotonicMs()), targetPlot)
      );
    },
    savePositionCheck(receiverId, offset) {
      void preferences.setValue(checksPreference, {
        ...preferences.getValue(checksPreference),
        [receiverId]: { layoutVersion, offset },
      });
      updateState();
    },
  };
}
