import { summarisePlot, type Plot, type PlotSummary, type Trait } from '@plotside/core';
import type { LiveObservations } from '../entries/observation.service';

export interface LiveProgress {
  getSummary(plotId: string): PlotSummary;
  /** The plots, archived ones aside, that are complete in the round. */
  completeCount: number;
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
  const completePlotIds = new Set<string>();
  let latest: { version: number; progress: LiveProgress } | undefined;

  return () => {
    const { version, changedPlotIds } = store.getState();
    if (latest?.version === version) return latest.progress;

    const getSummary = (plotId: string): PlotSummary =>
      summarisePlot(trait, byPlot.get(plotId), roundStartAt);
    const isIncremental = latest?.version === version - 1;
    if (!isIncremental) completePlotIds.clear();
    for (const plotId of isIncremental ? changedPlotIds : byPlot.keys()) {
      if (getPlot(plotId)?.archived === false && getSummary(plotId).isComplete) {
        completePlotIds.add(plotId);
      } else {
        completePlotIds.delete(plotId);
      }
    }
    latest = { version, progress: { getSummary, completeCount: completePlotIds.size } };
    return latest.progress;
  };
}
