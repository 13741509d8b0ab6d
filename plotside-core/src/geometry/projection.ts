import type { Bbox, LonLat } from '../contract/index.ts';

const WGS84_SEMI_MAJOR_AXIS_M = 6_378_137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** `[east, north]` in metres from a projection's origin. */
export type LocalPoint = [eastM: number, northM: number];

export interface LocalProjection {
  projectPoint: (point: LonLat) => LocalPoint;
  unprojectPoint: (point: LocalPoint) => LonLat;
}

/** Creates a planar projection with the WGS84 ellipsoid's scale at `origin`, for one field. */
export function createLocalProjection([originLon, originLat]: LonLat): LocalProjection {
  const latitudeRad = originLat * RADIANS_PER_DEGREE;
  const curvatureTerm = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latitudeRad) ** 2;
  const normalRadiusM = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvatureTerm);
  const meridianRadiusM = (normalRadiusM * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvatureTerm;
  const metresPerLon = normalRadiusM * Math.cos(latitudeRad) * RADIANS_PER_DEGREE;
  const metresPerLat = meridianRadiusM * RADIANS_PER_DEGREE;
  return {
    projectPoint: (point) => [
      (point[0] - originLon) * metresPerLon,
      (point[1] - originLat) * metresPerLat,
    ],
    unprojectPoint: (point) => [
      originLon + point[0] / metresPerLon,
      originLat + point[1] / metresPerLat,
    ],
  };
}

export function computeDistanceM(from: LonLat, to: LonLat): number {
  return Math.hypot(...createLocalProjection(from).projectPoint(to));
}

export function expandBbox([west, south, east, north]: Bbox, marginM: number): Bbox {
  return [
    ...createLocalProjection([west, south]).unprojectPoint([-marginM, -marginM]),
    ...createLocalProjection([east, north]).unprojectPoint([marginM, marginM]),
  ];
}
