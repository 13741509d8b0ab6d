import type { Plot } from '../contract/index.ts';
import { isAccuracyKnown, isFixStale, type Fix } from '../gnss/fix.ts';
import type { PlotIndex } from './plot-index.ts';

export type NoProposalReason = 'stale' | 'unknown-accuracy' | 'outside' | 'overlap' | 'inaccurate';

export type Proposal = { plot: Plot } | { plot: null; reason: NoProposalReason };

/**
 * Proposes the plot underfoot: the only one that contains a fresh fix, provided that the accuracy
 * is at most half of that plot's narrowest width.
 */
export function proposePlot(plotIndex: PlotIndex, fix: Fix): Proposal {
  if (isFixStale(fix)) return { plot: null, reason: 'stale' };
  if (!isAccuracyKnown(fix.accuracyM)) return { plot: null, reason: 'unknown-accuracy' };
  const [plot, overlappingPlot] = plotIndex.findPlotsAt([fix.lon, fix.lat]);
  if (!plot) return { plot: null, reason: 'outside' };
  if (overlappingPlot) return { plot: null, reason: 'overlap' };
  return fix.accuracyM <= plot.minWidthM / 2 ? { plot } : { plot: null, reason: 'inaccurate' };
}
