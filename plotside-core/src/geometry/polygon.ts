import type { Bbox, LonLat, Plot, Polygon } from '../contract/index.ts';

export type GridAxis = 'row' | 'range';

export function getExteriorRing(polygon: Polygon): LonLat[] {
  return polygon.coordinates[0] ?? [];
}

export function computeBbox(points: readonly LonLat[]): Bbox {
  const bbox: Bbox = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    if (point[0] < bbox[0]) bbox[0] = point[0];
    if (point[1] < bbox[1]) bbox[1] = point[1];
    if (point[0] > bbox[2]) bbox[2] = point[0];
    if (point[1] > bbox[3]) bbox[3] = point[1];
  }
  return bbox;
}

export function getBboxCentre([west, south, east, north]: Bbox): LonLat {
  return [(west + east) / 2, (south + north) / 2];
}

export function computePlotsBbox(plots: readonly Pick<Plot, 'polygon'>[]): Bbox {
  const points: LonLat[] = [];
  for (const plot of plots) points.push(...getExteriorRing(plot.polygon));
  return computeBbox(points);
}

/** Concatenates each plot's `west, south, east, north`. */
export function packPlotBboxes(plots: readonly Pick<Plot, 'polygon'>[]): Float64Array {
  const bounds = new Float64Array(plots.length * 4);
  plots.forEach((plot, index) => bounds.set(computeBbox(getExteriorRing(plot.polygon)), index * 4));
  return bounds;
}

/** The centroid of the exterior ring, which lies inside every convex plot. */
export function computePolygonCentre(polygon: Polygon): LonLat {
  const ring = getExteriorRing(polygon);
  let doubledArea = 0;
  let lonMoment = 0;
  let latMoment = 0;
  // Offsets from the first vertex avoid cancellation in the products.
  const origin = ring[0]!;
  for (let index = 2; index < ring.length - 1; index++) {
    const start = ring[index - 1]!;
    const end = ring[index]!;
    const startLon = start[0] - origin[0];
    const startLat = start[1] - origin[1];
    const endLon = end[0] - origin[0];
    const endLat = end[1] - origin[1];
    const crossProduct = startLon * endLat - startLat * endLon;
    doubledArea += crossProduct;
    lonMoment += (startLon + endLon) * crossProduct;
    latMoment += (startLat + endLat) * crossProduct;
  }
  if (doubledArea === 0) return getBboxCentre(computeBbox(ring));
  return [origin[0] + lonMoment / (3 * doubledArea), origin[1] + latMoment / (3 * doubledArea)];
}
