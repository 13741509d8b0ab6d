import type { Bbox, LonLat, Plot } from '../contract/index.ts';
import type { PlotIndex } from '../geometry/plot-index.ts';
import { getExteriorRing } from '../geometry/polygon.ts';
import {
  computeDistanceM,
  createLocalProjection,
  expandBbox,
  type LocalPoint,
} from '../geometry/projection.ts';
import type { FixMode } from './fix-quality.ts';

/** Two corners must give offsets this close to each other. */
export const MAX_OFFSET_DISAGREEMENT_M = 0.2;

/** An offset below this is within the error of holding an antenna over a stake. */
const NEGLIGIBLE_OFFSET_M = 0.1;
const MIN_CORNER_SEPARATION_M = 20;
const CORNER_SEARCH_PLOT_COUNT = 16;
const PLOTS_PER_CORNER = 4;
/** Exceeds the usual differences between datums, which reach 2.3 m. */
const MAX_DATUM_SHIFT_M = 2.6;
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

export type PositionCheck =
  | { status: 'awaiting-first' }
  | { status: 'awaiting-second'; first: CornerMeasurement }
  /** The first corner shows that no offset is needed. */
  | { status: 'matched'; first: CornerMeasurement }
  | { status: 'agreed'; first: CornerMeasurement; second: CornerMeasurement; offset: LocalPoint }
  | {
      status: 'disagreed';
      first: CornerMeasurement;
      second: CornerMeasurement;
      disagreementM: number;
    };

/** The plots on whose corner a user may be standing when a receiver reports `point`. */
export function findCandidatePlots(plotIndex: PlotIndex, point: LonLat): Plot[] {
  const plots = plotIndex.findPlotsInBbox(expandBbox([...point, ...point], MAX_DATUM_SHIFT_M));
  return plots.length >= PLOTS_PER_CORNER
    ? plots
    : plotIndex.findNearestPlots(point, PLOTS_PER_CORNER);
}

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

/** Returns the reason why `measurement` cannot be the next one of `check`, if any. */
export function findMeasurementProblem(
  check: PositionCheck,
  measurement: CornerMeasurement,
  trialBbox: Bbox,
): 'not-rtk' | 'too-close' | null {
  if (measurement.fixMode !== 'rtk-fix') return 'not-rtk';
  if (check.status !== 'awaiting-second') return null;
  const separationM = computeDistanceM(check.first.corner.point, measurement.corner.point);
  return separationM < computeMinCornerSeparationM(trialBbox) ? 'too-close' : null;
}

/** An offset results only if RTK fixes on two distant corners agree. It is their mean. */
export function addCornerMeasurement(
  check: PositionCheck,
  measurement: CornerMeasurement,
  trialBbox: Bbox,
): PositionCheck {
  if (findMeasurementProblem(check, measurement, trialBbox)) return check;
  if (check.status !== 'awaiting-second') {
    const isNegligible = Math.hypot(...measurement.offset) < NEGLIGIBLE_OFFSET_M;
    return { status: isNegligible ? 'matched' : 'awaiting-second', first: measurement };
  }
  const measurements = { first: check.first, second: measurement };
  const [firstEastM, firstNorthM] = check.first.offset;
  const [secondEastM, secondNorthM] = measurement.offset;
  const disagreementM = Math.hypot(firstEastM - secondEastM, firstNorthM - secondNorthM);
  if (disagreementM > MAX_OFFSET_DISAGREEMENT_M) {
    return { status: 'disagreed', ...measurements, disagreementM };
  }
  const offset: LocalPoint = [(firstEastM + secondEastM) / 2, (firstNorthM + secondNorthM) / 2];
  return { status: 'agreed', ...measurements, offset };
}

export function applyOffset<T extends { lat: number; lon: number }>(fix: T, offset: LocalPoint): T {
  const [lon, lat] = createLocalProjection([fix.lon, fix.lat]).unprojectPoint(offset);
  return { ...fix, lon, lat };
}

export function getCompassPoint([eastM, northM]: LocalPoint): CompassPoint {
  const turnFraction = Math.atan2(eastM, northM) / (2 * Math.PI);
  return COMPASS_POINTS.at(Math.round(turnFraction * COMPASS_POINTS.length))!;
}
