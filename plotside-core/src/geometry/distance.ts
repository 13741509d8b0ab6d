import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { LonLat, Polygon } from '../contract/index.ts';
import { createLocalProjection, type LocalPoint } from './projection.ts';

/** The distance from the projection's origin to the segment `start` → `end`. */
function computeSegmentDistanceM(start: LocalPoint, end: LocalPoint): number {
  const eastM = end[0] - start[0];
  const northM = end[1] - start[1];
  const lineFraction = -(start[0] * eastM + start[1] * northM) / (eastM ** 2 + northM ** 2 || 1);
  const fraction = Math.min(Math.max(lineFraction, 0), 1);
  return Math.hypot(start[0] + eastM * fraction, start[1] + northM * fraction);
}

/** The distance from `point` to the nearest edge of `polygon`, or 0 if `point` is inside. */
export function computeDistanceToPolygonM(point: LonLat, polygon: Polygon): number {
  if (booleanPointInPolygon(point, polygon)) return 0;
  const { projectPoint } = createLocalProjection(point);
  let distanceM = Infinity;
  for (const ring of polygon.coordinates) {
    const points = ring.map(projectPoint);
    for (let index = 1; index < points.length; index++) {
      distanceM = Math.min(distanceM, computeSegmentDistanceM(points[index - 1]!, points[index]!));
    }
  }
  return distanceM;
}
