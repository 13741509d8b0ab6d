import Flatbush from 'flatbush';
import type { Bbox, LonLat, Plot } from '../contract/index.ts';
import { createPointLocator } from './point-locator.ts';
import { packPlotBboxes } from './polygon.ts';
import { RADIANS_PER_DEGREE } from './projection.ts';

export interface PlotIndex {
  /** The plots whose polygon contains `point`. A point on a shared edge is in both. */
  findPlotsAt(point: LonLat): Plot[];
  /** The plots whose bounding box intersects `bbox`. */
  findPlotsInBbox(bbox: Bbox): Plot[];
  /** Up to `maxCount` plots, by ascending distance from `point` to their bounding box. */
  findNearestPlots(point: LonLat, maxCount: number): Plot[];
}

const EMPTY_INDEX: PlotIndex = {
  findPlotsAt: () => [],
  findPlotsInBbox: () => [],
  findNearestPlots: () => [],
};

function createTree(bounds: Float64Array, lonScale: number): Flatbush {
  const tree = new Flatbush(bounds.length / 4);
  for (let offset = 0; offset < bounds.length; offset += 4) {
    tree.add(
      bounds[offset]! * lonScale,
      bounds[offset + 1]!,
      bounds[offset + 2]! * lonScale,
      bounds[offset + 3]!,
    );
  }
  tree.finish();
  return tree;
}

/**
 * Indexes the plots that are not archived. A spatial hash answers point queries and an R-tree the
 * others; each is built on its first query.
 */
export function createPlotIndex(plots: readonly Plot[]): PlotIndex {
  const activePlots = plots.filter((plot) => !plot.archived);
  if (activePlots.length === 0) return EMPTY_INDEX;

  const bounds = packPlotBboxes(activePlots);
  // Scaling longitude gives both axes the same unit, which nearest-neighbour search needs.
  const lonScale = Math.cos(bounds[1]! * RADIANS_PER_DEGREE);
  let tree: Flatbush | undefined;
  let locatePoint: ReturnType<typeof createPointLocator> | undefined;
  const getTree = (): Flatbush => (tree ??= createTree(bounds, lonScale));
  const getPlot = (index: number): Plot => activePlots[index]!;

  return {
    findPlotsAt: (point) =>
      (locatePoint ??= createPointLocator(activePlots, bounds))(point).map(getPlot),
    findPlotsInBbox: ([west, south, east, north]) =>
      getTree()
        .search(west * lonScale, south, east * lonScale, north)
        .map(getPlot),
    findNearestPlots: ([lon, lat], maxCount) =>
      getTree()
        .neighbors(lon * lonScale, lat, maxCount)
        .map(getPlot),
  };
}
