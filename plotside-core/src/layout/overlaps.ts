import Flatbush from 'flatbush';
import type { AlignedPlot } from './alignment.ts';
import { computeIntersectionArea, computeSignedArea } from './ring.ts';

/** Rounded coordinates make touching plots overlap by less than this fraction of the smaller. */
const MIN_OVERLAP_FRACTION = 0.01;
/** Bounds the search, which is quadratic for stacked plots. Counts candidates and vertex pairs. */
const MAX_OPERATION_COUNT = 20_000_000;

export interface OverlapSearch {
  /** Each plot that overlaps another, mapped to one such plot. */
  overlaps: Map<AlignedPlot, AlignedPlot>;
  isComplete: boolean;
}

function computeBoundsOverlapM2({ bounds }: AlignedPlot, { bounds: other }: AlignedPlot): number {
  const widthM = Math.min(bounds[2], other[2]) - Math.max(bounds[0], other[0]);
  return widthM * (Math.min(bounds[3], other[3]) - Math.max(bounds[1], other[1]));
}

/** Holes wind clockwise, so their signed areas subtract. */
function sumOverRings(
  plot: AlignedPlot,
  measureRing: (ring: AlignedPlot['rings'][number]) => number,
): number {
  return plot.rings.reduce((sum, ring) => sum + measureRing(ring), 0);
}

export function findOverlaps(plots: readonly AlignedPlot[]): OverlapSearch {
  const tree = new Flatbush(plots.length);
  for (const plot of plots) tree.add(...plot.bounds);
  tree.finish();
  const areasM2 = plots.map((plot) => sumOverRings(plot, computeSignedArea));
  const overlaps = new Map<AlignedPlot, AlignedPlot>();
  let operationCount = 0;

  for (const [index, plot] of plots.entries()) {
    if (overlaps.has(plot)) continue;
    const candidateIndexes = tree.search(...plot.bounds);
    operationCount += candidateIndexes.length;
    for (const otherIndex of candidateIndexes) {
      if (operationCount > MAX_OPERATION_COUNT) return { overlaps, isComplete: false };
      const other = plots[otherIndex]!;
      const thresholdM2 = Math.min(areasM2[index]!, areasM2[otherIndex]!) * MIN_OVERLAP_FRACTION;
      if (other === plot || computeBoundsOverlapM2(plot, other) <= thresholdM2) continue;
      if (overlaps.has(plot) && overlaps.has(other)) continue;
      const overlapM2 = sumOverRings(plot, (ring) =>
        sumOverRings(other, (otherRing) => {
          operationCount += ring.length * otherRing.length;
          return computeIntersectionArea(ring, otherRing);
        }),
      );
      if (overlapM2 > thresholdM2) overlaps.set(plot, other).set(other, plot);
    }
  }
  return { overlaps, isComplete: true };
}
