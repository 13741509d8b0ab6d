import { summarisePlot, type Plot, type PlotSummary, type Trait } from '@plotside/core';
import type { LiveObservations } from '../entries/observation.service';

export interface LiveProgress {
  /** Has a new identity after each change. */
  getSummary(plotId: string): PlotSummary;
  /** The plots, archived ones aside, that are complete in the round. Counted when first read. */
  readonly completeCount: number;
}

/**
 * Returns a getter whose result keeps its identity until `observations` change. Called after each
 * change, it looks only at the plots that changed.
 */
export function createProgressTracker(
  { byPlot, store }: LiveObservations,
  trait: Trait,
  roundStartAt: string,
  getPlot: (plotId: string) => Plot | undefined,
): () => LiveProgress {
  let completePlotIds: Set<string> | undefined;
  let latest: { version: number; progress: LiveProgress } | undefined;
  const getSummary = (plotId: string): PlotSummary =>
    summarisePlot(trait, byPlot.get(plotId), roundStartAt);

  function updateCompletePlots(completeIds: Set<string>, plotIds: Iterable<string>): Set<string> {
    for (const plotId of plotIds) {
      if (getPlot(plotId)?.archived === false && getSummary(plotId).isComplete)
        completeIds.add(plotId);
      else completeIds.delete(plotId);
    }
    return completeIds;
  }

  return () => {
    const { version, changedPlotIds } = store.getState();
    if (latest?.version === version) return latest.progress;
    const isIncremental = latest?.version === version - 1;
    completePlotIds = isIncremental
      ? completePlotIds && updateCompletePlots(completePlotIds, changedPlotIds)
      : undefined;
    const progress: LiveProgress = {
      getSummary: (plotId) => getSummary(plotId),
      get completeCount() {
        return (completePlotIds ??= updateCompletePlots(new Set(), byPlot.keys())).size;
      },
    };
    latest = { version, progress };
    return progress;
  };
}
