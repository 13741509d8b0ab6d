import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import Flatbush from 'flatbush';
import type { Bbox, LonLat, Plot } from '../contract/index.ts';
import { computeBbox, getExteriorRing } from './polygon.ts';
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

/** Builds an R-tree over the plots that are not archived. */
export function createPlotIndex(plots: readonly Plot[]): PlotIndex {
  const activePlots = plots.filter((plot) => !plot.archived);
  const origin = activePlots[0] && getExteriorRing(activePlots[0].polygon)[0];
  if (!origin) return EMPTY_INDEX;

  // Scaling longitude gives both axes the same unit, which nearest-neighbour search needs.
  const lonScale = Math.cos(origin[1] * RADIANS_PER_DEGREE);
  const tree = new Flatbush(activePlots.length);
  for (const plot of activePlots) {
    const bbox = computeBbox(getExteriorRing(plot.polygon));
    tree.add(bbox[0] * lonScale, bbox[1], bbox[2] * lonScale, bbox[3]);
  }
  tree.finish();

  const getPlot = (index: number): Plot => activePlots[index]!;
  const findPlotsInBbox = ([west, south, east, north]: Bbox): Plot[] =>
    tree.search(west * lonScale, south, east * lonScale, north).map(getPlot);

  return {
    findPlotsInBbox,
    findPlotsAt: (point) =>
      findPlotsInBbox([point[0], point[1], point[0], point[1]]).filter((plot) =>
        booleanPointInPolygon(point, plot.polygon),
      ),
    findNearestPlots: ([lon, lat], maxCount) =>
      tree.neighbors(lon * lonScale, lat, maxCount).map(getPlot),
  };
}
