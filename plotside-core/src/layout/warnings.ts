import { computeMedian, groupItems } from '../collections.ts';
import { quoteValue, type Bbox, type Plot } from '../contract/index.ts';
import { computeDistanceM } from '../geometry/index.ts';
import { formatCount } from '../text/counts.ts';
import type { AlignedPlot } from './alignment.ts';
import { listExamples, listLabels } from './messages.ts';
import { findOverlaps } from './overlaps.ts';

const SLIVER_WIDTH_FRACTION = 0.25;
const MIN_USABLE_WIDTH_M = 0.1;
const MAX_SITE_EXTENT_M = 50_000;

export function describeOverlaps(plots: readonly AlignedPlot[]): string[] {
  const { overlaps, isComplete } = findOverlaps(plots);
  const warnings = isComplete ? [] : ['The layout is too intricate to check it all for overlaps.'];
  if (overlaps.size === 0) return warnings;
  const examples = listExamples(
    [...overlaps],
    ([plot, other]) => `${quoteValue(plot.label)} (with ${quoteValue(other.label)})`,
  );
  return [
    `${formatCount(overlaps.size, 'plot')} overlap another, and no plot is proposed inside an ` +
      `overlap: ${examples}.`,
    ...warnings,
  ];
}

export function describeSlivers(plots: readonly Plot[]): string[] {
  const medianWidthM = computeMedian(plots.map((plot) => plot.minWidthM));
  const thresholdM = Math.max(medianWidthM * SLIVER_WIDTH_FRACTION, MIN_USABLE_WIDTH_M);
  const slivers = plots.filter((plot) => plot.minWidthM < thresholdM);
  if (slivers.length === 0) return [];
  return [
    `The layout has ${formatCount(slivers.length, 'sliver')} under ${thresholdM.toFixed(2)} m ` +
      `wide (the median plot is ${medianWidthM.toFixed(2)} m): ${listLabels(slivers)}.`,
  ];
}

export function describeRepeatedPairs(plots: readonly Plot[]): string[] {
  const repeatedPairs = [
    ...groupItems(plots, (plot) => `row ${plot.row} range ${plot.range}`),
  ].filter(([, group]) => group.length > 1);
  if (repeatedPairs.length === 0) return [];
  const examples = listExamples(repeatedPairs, ([pair, group]) => `${pair} (${listLabels(group)})`);
  const count = formatCount(repeatedPairs.length, 'repeated row and range pair');
  return [`The layout has ${count}: ${examples}.`];
}

export function describeExcessiveExtent([west, south, east, north]: Bbox): string[] {
  const extentM = computeDistanceM([west, south], [east, north]);
  if (extentM <= MAX_SITE_EXTENT_M) return [];
  return [
    `The layout spans ${Math.round(extentM / 1000)} km. Check for a misplaced plot, or publish ` +
      'each site as its own trial.',
  ];
}
