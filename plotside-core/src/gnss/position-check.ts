import type { Bbox, LonLat, Plot } from '../contract/index.ts';
import type { PlotIndex } from '../geometry/plot-index.ts';
import { getExteriorRing } from '../geometry/polygon.ts';
import {
  computeDistanceM,
  createLocalProjection,
  type LocalPoint,
} from '../geometry/projection.ts';
import type { FixMode } from './fix-quality.ts';

/** Two corners must give offsets this close to each other. */
export const MAX_OFFSET_DISAGREEMENT_M = 0.2;

const MIN_CORNER_SEPARATION_M = 20;
const CORNER_SEARCH_PLOT_COUNT = 16;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export interface PlotCorner {
  plot: Plot;
  point: LonLat;
}

export interface CornerMeasurement {
  corner: PlotCorner;
  /** The shift that moves the receiver's position onto the corner. */
  offset: LocalPoint;
  fixMode: FixMode;
}

export type PositionCheckResult =
  | { status: 'agreed'; offset: LocalPoint; disagreementM: number }
  | { status: 'disagreed'; disagreementM: number }
  | { status: 'not-rtk' }
  | { status: 'too-close' };

/** The nearest corner of the plot that contains `point` or, in an alley, of any plot. */
export function findNearestCorner(plotIndex: PlotIndex, point: LonLat): PlotCorner | null {
  const containingPlots = plotIndex.findPlotsAt(point);
  const plots = containingPlots.length
    ? containingPlots
    : plotIndex.findNearestPlots(point, CORNER_SEARCH_PLOT_COUNT);
  const corners = plots
    .flatMap((plot) => getExteriorRing(plot.polygon).map((vertex) => ({ plot, point: vertex })))
    .sort(
      (left, right) => computeDistanceM(point, left.point) - computeDistanceM(point, right.point),
    );
  return corners[0] ?? null;
}

export function measureCorner(
  corner: PlotCorner,
  rawFix: { lat: number; lon: number; fixMode: FixMode },
): CornerMeasurement {
  const offset = createLocalProjection([rawFix.lon, rawFix.lat]).projectPoint(corner.point);
  return { corner, offset, fixMode: rawFix.fixMode };
}

/** The least distance between the two corners: 20 m, or half the diagonal of a smaller trial. */
export function computeMinCornerSeparationM([west, south, east, north]: Bbox): number {
  return Math.min(MIN_CORNER_SEPARATION_M, computeDistanceM([west, south], [east, north]) / 2);
}

export function areCornersDistant(first: PlotCorner, second: PlotCorner, trialBbox: Bbox): boolean {
  return computeDistanceM(first.point, second.point) >= computeMinCornerSeparationM(trialBbox);
}

/** An offset may be applied only if RTK fixes on two distant corners agree. It is their mean. */
export function evaluatePositionCheck(
  first: CornerMeasurement,
  second: CornerMeasurement,
  trialBbox: Bbox,
): PositionCheckResult {
  if (first.fixMode !== 'rtk-fix' || second.fixMode !== 'rtk-fix') return { status: 'not-rtk' };
  if (!areCornersDistant(first.corner, second.corner, trialBbox)) return { status: 'too-close' };
  const [firstEastM, firstNorthM] = first.offset;
  const [secondEastM, secondNorthM] = second.offset;
  const disagreementM = Math.hypot(firstEastM - secondEastM, firstNorthM - secondNorthM);
  if (disagreementM > MAX_OFFSET_DISAGREEMENT_M) return { status: 'disagreed', disagreementM };
  const offset: LocalPoint = [(firstEastM + secondEastM) / 2, (firstNorthM + secondNorthM) / 2];
  return { status: 'agreed', offset, disagreementM };
}

export function applyOffset<T extends { lat: number; lon: number }>(fix: T, offset: LocalPoint): T {
  const [lon, lat] = createLocalProjection([fix.lon, fix.lat]).unprojectPoint(offset);
  return { ...fix, lon, lat };
}

export function getCompassPoint([eastM, northM]: LocalPoint): CompassPoint {
  const turnFraction = Math.atan2(eastM, northM) / (2 * Math.PI);
  return COMPASS_POINTS.at(Math.round(turnFraction * COMPASS_POINTS.length))!;
}
