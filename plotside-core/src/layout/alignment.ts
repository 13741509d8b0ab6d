import { computeMedian } from '../collections.ts';
import type { Bbox } from '../contract/index.ts';
import {
  computeBbox,
  computePolygonCentre,
  createLocalProjection,
  measurePolygon,
  RADIANS_PER_DEGREE,
  type LocalPoint,
} from '../geometry/index.ts';
import type { PlotFeature } from './features.ts';

/** A plot in metres, rotated by at most 45° so that the trial's rows and ranges follow x and y. */
export interface AlignedPlot extends PlotFeature {
  minWidthM: number;
  rings: LocalPoint[][];
  /** `[minX, minY, maxX, maxY]` of `rings`. */
  bounds: Bbox;
}

/** The dominant bearing modulo 90°. The median discounts plots clipped to a field boundary. */
function computeGridBearingDeg(bearingsDeg: readonly number[]): number {
  let sineSum = 0;
  let cosineSum = 0;
  for (const bearingDeg of bearingsDeg) {
    sineSum += Math.sin(4 * bearingDeg * RADIANS_PER_DEGREE);
    cosineSum += Math.cos(4 * bearingDeg * RADIANS_PER_DEGREE);
  }
  const meanDeg = Math.atan2(sineSum, cosineSum) / 4 / RADIANS_PER_DEGREE;
  return computeMedian(
    bearingsDeg.map((bearingDeg) => bearingDeg - 90 * Math.round((bearingDeg - meanDeg) / 90)),
  );
}

export function alignPlots(features: readonly PlotFeature[]): AlignedPlot[] {
  const measurements = features.map((feature) => measurePolygon(feature.polygon));
  const bearingDeg = computeGridBearingDeg(measurements.map((item) => item.longAxisBearingDeg));
  const sine = Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  const cosine = Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  const { projectPoint } = createLocalProjection(computePolygonCentre(features[0]!.polygon));
  return features.map(({ label, polygon, properties }, index) => {
    const rings = polygon.coordinates.map((ring) =>
      ring.map((point): LocalPoint => {
        const [eastM, northM] = projectPoint(point);
        return [eastM * cosine - northM * sine, eastM * sine + northM * cosine];
      }),
    );
    const { minWidthM } = measurements[index]!;
    return { label, polygon, properties, minWidthM, rings, bounds: computeBbox(rings[0]!) };
  });
}
