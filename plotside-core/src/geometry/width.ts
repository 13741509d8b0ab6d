import type { Polygon } from '../contract/index.ts';
import { computeBbox, getBboxCentre, getExteriorRing } from './polygon.ts';
import { createLocalProjection, RADIANS_PER_DEGREE, type LocalPoint } from './projection.ts';

/** Rounding among near-collinear vertices must not end the search for the farthest one. */
const CROSS_PRODUCT_TOLERANCE_M2 = 1e-9;
/** Without rounding, a 2 m plot can measure 1.999999 m and is then not proposed at ±1 m. */
const WIDTH_STEPS_PER_M = 10_000;

export interface PolygonMeasurements {
  /** The least distance between two parallel lines that enclose the polygon. */
  minWidthM: number;
  /** The direction of those lines, clockwise from north, in [0, 180). */
  longAxisBearingDeg: number;
}

/** Twice the signed area of the triangle; positive when `point` is left of `start` → `end`. */
export function computeCrossProduct(start: LocalPoint, end: LocalPoint, point: LocalPoint): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

/** One half of Andrew's monotone chain, without its last point. */
function computeHullChain(sortedPoints: readonly LocalPoint[]): LocalPoint[] {
  const chain: LocalPoint[] = [];
  for (const point of sortedPoints) {
    while (chain.length > 1 && computeCrossProduct(chain.at(-2)!, chain.at(-1)!, point) <= 0) {
      chain.pop();
    }
    chain.push(point);
  }
  return chain.slice(0, -1);
}

function computeConvexHull(points: readonly LocalPoint[]): LocalPoint[] {
  const sortedPoints = [...points].sort((left, right) => left[0] - right[0] || left[1] - right[1]);
  return [...computeHullChain(sortedPoints), ...computeHullChain(sortedPoints.reverse())];
}

/** Rotating calipers: the narrowest enclosing strip lies along an edge of the convex hull. */
export function measurePolygon(polygon: Polygon): PolygonMeasurements {
  const ring = getExteriorRing(polygon);
  const { projectPoint } = createLocalProjection(getBboxCentre(computeBbox(ring)));
  const hull = computeConvexHull(ring.map(projectPoint));
  const getVertex = (index: number): LocalPoint => hull[index % hull.length]!;
  if (hull.length < 3) return { minWidthM: 0, longAxisBearingDeg: 0 };

  let narrowest: PolygonMeasurements = { minWidthM: Infinity, longAxisBearingDeg: 0 };
  let oppositeIndex = 0;
  hull.forEach((start, index) => {
    const end = getVertex(index + 1);
    const eastM = end[0] - start[0];
    const northM = end[1] - start[1];
    oppositeIndex = Math.max(oppositeIndex, index + 2);
    let maxCrossProduct = computeCrossProduct(start, end, getVertex(oppositeIndex));
    for (let nextIndex = oppositeIndex + 1; nextIndex < index + hull.length; nextIndex++) {
      const crossProduct = computeCrossProduct(start, end, getVertex(nextIndex));
      if (crossProduct < maxCrossProduct - CROSS_PRODUCT_TOLERANCE_M2) break;
      if (crossProduct > maxCrossProduct) {
        maxCrossProduct = crossProduct;
        oppositeIndex = nextIndex;
      }
    }
    const widthM = maxCrossProduct / Math.hypot(eastM, northM);
    if (widthM < narrowest.minWidthM) {
      const bearingDeg = Math.atan2(eastM, northM) / RADIANS_PER_DEGREE;
      narrowest = { minWidthM: widthM, longAxisBearingDeg: (bearingDeg + 360) % 180 };
    }
  });
  narrowest.minWidthM = Math.round(narrowest.minWidthM * WIDTH_STEPS_PER_M) / WIDTH_STEPS_PER_M;
  return narrowest;
}

export function computeMinWidthM(polygon: Polygon): number {
  return measurePolygon(polygon).minWidthM;
}
