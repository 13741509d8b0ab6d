import {
  isSameTarget,
  resolveTarget,
  type Plot,
  type Target,
  type TargetCandidates,
} from '@plotside/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

export interface TargetState extends TargetCandidates {
  /** Keeps its identity until its source or its plots change. */
  target: Target | null;
  /** The plots of the latest save. */
  savedPlots: readonly Plot[];
}

/** Holds the plots that one recorder's next entry in one trial lands on. */
export interface TargetService {
  store: StoreApi<TargetState>;
  /** A tap on the map, on bare ground if `plot` is null. While a set is gathered, it toggles `plot`. */
  tapPlot(plot: Plot | null): void;
  /** Makes `plot` the tapped plot and drops any gathered set. */
  selectPlot(plot: Plot): void;
  /** Adds `plots` to the gathered set, which begins with the tapped plot if there is one. */
  gatherPlots(plots: readonly Plot[]): void;
  /** Clears the gathered set and the tapped plot. */
  clearSelection(): void;
  setProposedPlot(plot: Plot | null): void;
  /** Holds `target` whatever else changes, until `completeSave`. Null releases it. */
  setFrozenTarget(target: Target | null): void;
  /** Ends a visit to `plots`, so that further values cannot pile up on plots left behind. */
  completeSave(plots: readonly Plot[]): void;
  /** Replaces the held plots with those of a republished trial, and drops archived ones. */
  refreshPlots(getPlot: (plotId: string) => Plot | undefined): void;
}

const NO_SELECTION = { gatheredPlots: [], tappedPlot: null } as const;

export function createTargetService(): TargetService {
  const store = createStore<TargetState>(() => ({
    ...NO_SELECTION,
    frozenTarget: null,
    proposedPlot: null,
    target: null,
    savedPlots: [],
  }));

  function updateState(changes: Partial<TargetState>): void {
    const state = { ...store.getState(), ...changes };
    const target = resolveTarget(state);
    store.setState(isSameTarget(target, state.target) ? state : { ...state, target });
  }

  function gatherPlots(plots: readonly Plot[]): void {
    const { gatheredPlots, tappedPlot } = store.getState();
    const selectedPlots = tappedPlot ? [tappedPlot] : gatheredPlots;
    updateState({ gatheredPlots: [...new Set([...selectedPlots, ...plots])], tappedPlot: null });
  }

  return {
    store,
    gatherPlots,
    tapPlot(plot) {
      const { gatheredPlots } = store.getState();
      if (gatheredPlots.length === 0) updateState({ tappedPlot: plot });
      else if (plot && !gatheredPlots.includes(plot)) gatherPlots([plot]);
      else updateState({ gatheredPlots: gatheredPlots.filter((other) => other !== plot) });
    },
    selectPlot: (plot) => updateState({ ...NO_SELECTION, tappedPlot: plot }),
    clearSelection: () => updateState(NO_SELECTION),
    setProposedPlot: (proposedPlot) => updateState({ proposedPlot }),
    setFrozenTarget: (frozenTarget) => updateState({ frozenTarget }),
    completeSave: (savedPlots) => updateState({ ...NO_SELECTION, frozenTarget: null, savedPlots }),
    refreshPlots(getPlot) {
      const findActivePlots = (plots: readonly Plot[]): Plot[] =>
        plots.flatMap(({ id }) => getPlot(id) ?? []).filter((plot) => !plot.archived);
      const { gatheredPlots, tappedPlot, savedPlots } = store.getState();
      updateState({
        gatheredPlots: findActivePlots(gatheredPlots),
        tappedPlot: tappedPlot && (findActivePlots([tappedPlot])[0] ?? null),
        savedPlots: findActivePlots(savedPlots),
      });
    },
  };
}
