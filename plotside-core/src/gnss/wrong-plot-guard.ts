import type { Plot } from '../contract/index.ts';
import { computeDistanceToPolygonM, proposePlot, type PlotIndex } from '../geometry/index.ts';
import { isAccuracyKnown, isFixStale, type Fix } from './fix.ts';

export type WrongPlotWarning =
  { kind: 'other-plot'; plot: Plot } | { kind: 'distant'; distanceM: number };

/**
 * Warns when `fix` proposes a plot other than `targetPlot`, or when the target's nearest edge is
 * further away than twice the accuracy plus the target's width.
 */
export function detectWrongPlot(
  plotIndex: PlotIndex,
  fix: Fix,
  targetPlot: Plot,
): WrongPlotWarning | null {
  if (isFixStale(fix) || !isAccuracyKnown(fix.accuracyM)) return null;
  const { plot } = proposePlot(plotIndex, fix);
  if (plot) return plot.id === targetPlot.id ? null : { kind: 'other-plot', plot };
  const distanceM = computeDistanceToPolygonM([fix.lon, fix.lat], targetPlot.polygon);
  const maxDistanceM = 2 * fix.accuracyM + targetPlot.minWidthM;
  return distanceM > maxDistanceM ? { kind: 'distant', distanceM } : null;
}
