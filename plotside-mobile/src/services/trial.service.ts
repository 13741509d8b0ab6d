import {
  createPlotIndex,
  type Plot,
  type PlotIndex,
  type Trait,
  type Trial,
  type TrialSyncPage,
} from '@plotside/core';
import { createStore } from 'zustand/vanilla';
import type { Transaction } from '../database/database';
import {
  selectPlots,
  selectTrials,
  upsertTrial,
  type StoredTrial,
} from '../database/trial-queries';
import type { LocalQuery } from './query-client';
import type { OrganisationContext, ReadonlyStore } from './service-context';
import { ServiceError } from './service-error';

/** Bounds the time and memory that `preloadTrials` takes. */
const MAX_PRELOADED_PLOT_COUNT = 20_000;

export interface OpenTrial {
  trial: Trial;
  /** Without archived plots. */
  plots: Plot[];
  /** Without archived traits, in the protocol's order. */
  traits: Trait[];
  /** Also finds an archived plot. */
  getPlot(plotId: string): Plot | undefined;
  /** Also finds an archived trait. */
  getTrait(traitId: string): Trait | undefined;
  /** Builds the spatial index on first use. */
  getPlotIndex(): PlotIndex;
}

export interface TrialListItem {
  trial: Trial;
  unsentCount: number;
}

export interface TrialService {
  /** Every downloaded trial, archived ones included. */
  store: ReadonlyStore<{ trials: Trial[] }>;
  /** The result keeps its identity until the office changes the trial. */
  getTrialQuery(trialId: string): LocalQuery<OpenTrial>;
  openTrial(trialId: string): Promise<OpenTrial>;
  /** Reads the first trials of the list one by one, so that they open without a wait. */
  preloadTrials(signal: AbortSignal): Promise<void>;
  /** Includes archived traits. Returns undefined for an unknown trial. */
  getTraits(trialId: string): Trait[] | undefined;
  storeTrials(transaction: Transaction, page: TrialSyncPage): Promise<void>;
}

/** Newest season first. An archived trial is listed only while it has unsent entries. */
export function listTrials(
  trials: readonly Trial[],
  unsentCountByTrial: ReadonlyMap<string, number>,
): TrialListItem[] {
  const { compare } = new Intl.Collator(undefined, { numeric: true });
  return trials
    .map((trial) => ({ trial, unsentCount: unsentCountByTrial.get(trial.id) ?? 0 }))
    .filter(({ trial, unsentCount }) => !trial.archived || unsentCount > 0)
    .sort(
      (left, right) =>
        compare(right.trial.season, left.trial.season) ||
        compare(left.trial.name, right.trial.name),
    );
}

function createOpenTrial({ trial, traits }: StoredTrial, allPlots: Plot[]): OpenTrial {
  const plots = allPlots.filter((plot) => !plot.archived);
  const plotsById = new Map<string, Plot>();
  allPlots.forEach((plot) => plotsById.set(plot.id, plot));
  let plotIndex: PlotIndex | undefined;
  return {
    trial,
    plots,
    traits: traits
      .filter((trait) => !trait.archived)
      .sort((left, right) => left.order - right.order),
    getPlot: (plotId) => plotsById.get(plotId),
    getTrait: (traitId) => traits.find((trait) => trait.id === traitId),
    getPlotIndex: () => (plotIndex ??= createPlotIndex(plots)),
  };
}

export async function createTrialService({
  database,
  queryClient,
  device,
}: OrganisationContext): Promise<TrialService> {
  const storedTrials = new Map<string, StoredTrial>();
  const store = createStore(() => ({ trials: [] as Trial[] }));

  function getTrialQuery(trialId: string): LocalQuery<OpenTrial> {
    return {
      queryKey: [device.deviceId, 'trial', trialId],
      structuralSharing: false,
      queryFn: () =>
        database.read(async (executor) => {
          const storedTrial = storedTrials.get(trialId);
          if (!storedTrial) throw new ServiceError('not-found', `Unknown trialId ${trialId}`);
          return createOpenTrial(storedTrial, await selectPlots(executor, trialId));
        }),
    };
  }

  function publishTrials(changedTrials: readonly StoredTrial[]): void {
    if (changedTrials.length === 0) return;
    for (const storedTrial of changedTrials) {
      storedTrials.set(storedTrial.trial.id, storedTrial);
      void queryClient.invalidateQueries({
        queryKey: getTrialQuery(storedTrial.trial.id).queryKey,
      });
    }
    store.setState({ trials: Array.from(storedTrials.values(), ({ trial }) => trial) });
  }

  publishTrials(await database.read(selectTrials));

  return {
    store,
    getTrialQuery,
    openTrial: (trialId) => queryClient.query(getTrialQuery(trialId)),
    preloadTrials: async (signal) => {
      let plotCount = 0;
      for (const { trial } of listTrials(store.getState().trials, new Map())) {
        plotCount += trial.plotCount;
        if (signal.aborted || plotCount > MAX_PRELOADED_PLOT_COUNT) return;
        // A read that fails is repeated, and shown, when the trial is opened.
        await queryClient.query(getTrialQuery(trial.id)).catch(() => undefined);
      }
    },
    getTraits: (trialId) => storedTrials.get(trialId)?.traits,
    storeTrials: async ({ executor, onCommit }, page) => {
      const changedTrials = page.trials.map((trial) => ({
        trial,
        traits: page.traits.filter((trait) => trait.protocolId === trial.protocolId),
      }));
      for (const storedTrial of changedTrials) {
        const plots = page.plots.filter((plot) => plot.trialId === storedTrial.trial.id);
        await upsertTrial(executor, storedTrial, plots);
      }
      onCommit(() => publishTrials(changedTrials));
    },
  };
}
