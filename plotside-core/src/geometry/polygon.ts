import type { Bbox, LonLat, Polygon } from '../contract/index.ts';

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

/** The centre of the polygon's bounding box, which is the centroid of any rectangle. */
export function computePolygonCentre(polygon: Polygon): LonLat {
  return getBboxCentre(computeBbox(getExteriorRing(polygon)));
}
