import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { quoteValue, type LonLat, type Polygon } from '../contract/index.ts';
import { createLocalProjection } from '../geometry/index.ts';
import { formatCount } from '../text/counts.ts';
import { METRES_AS_DEGREES, type CoordinateConverter } from './coordinate-system.ts';
import { coerceToObject } from './json.ts';
import { FeatureFault, refuseLayout } from './messages.ts';
import { computeSignedArea, hasSelfIntersection } from './ring.ts';
import { parseDecimal } from '../entries/index.ts';

const MAX_PLOT_POSITION_COUNT = 1_000;
const MAX_LAYOUT_POSITION_COUNT = 1_000_000;
/** A local grid in metres has valid degree values, but its plots are hundreds of km long. */
const MAX_PLOT_EXTENT_M = 20_000;
const MIN_RING_AREA_M2 = 1e-6;

function readRingArrays(geometry: unknown): unknown[][] {
  const { type, coordinates } = coerceToObject(geometry);
  if (type !== 'Polygon' && type !== 'MultiPolygon') {
    throw new FeatureFault('The geometry is not a Polygon', quoteValue(type ?? geometry));
  }
  const parts = type === 'MultiPolygon' && Array.isArray(coordinates) ? coordinates : [coordinates];
  if (parts.length > 1) {
    throw new FeatureFault(
      'The plot is a multi-part MultiPolygon. Split it (in QGIS: Multipart to Singleparts) and ' +
        'give each part its own label',
      formatCount(parts.length, 'part'),
    );
  }
  const rings: unknown = parts[0];
  if (!Array.isArray(rings) || rings.length === 0 || !rings.every(Array.isArray)) {
    throw new FeatureFault('Invalid ring: the coordinates are not an array of rings');
  }
  return rings;
}

function readCoordinate(position: unknown, axisIndex: number): number {
  const value: unknown = Array.isArray(position) ? position[axisIndex] : undefined;
  const coordinate = typeof value === 'string' ? parseDecimal(value) : value;
  if (typeof coordinate === 'number' && Number.isFinite(coordinate)) return coordinate;
  throw new FeatureFault('Invalid ring: a position is not a pair of numbers', quoteValue(value));
}

function isSamePoint(left: LonLat | undefined, right: LonLat | undefined): boolean {
  return left?.[0] === right?.[0] && left?.[1] === right?.[1];
}

/** Drops Z values and repeated positions, and applies RFC 7946's winding. */
function readRing(
  positions: readonly unknown[],
  isExterior: boolean,
  convertCoordinates: CoordinateConverter,
): LonLat[] {
  const ring: LonLat[] = [];
  for (const position of positions) {
    const point = convertCoordinates(readCoordinate(position, 0), readCoordinate(position, 1));
    if (!isSamePoint(point, ring.at(-1))) ring.push(point);
  }
  if (!isSamePoint(ring[0], ring.at(-1))) {
    throw new FeatureFault(
      'Invalid ring: it is not closed; its last position must equal its first',
    );
  }
  if (ring.length < 4)
    throw new FeatureFault('Invalid ring: it has fewer than 3 distinct vertices');

  const localRing = ring.map(createLocalProjection(ring[0]!).projectPoint);
  if (localRing.some((point) => point[0] ** 2 + point[1] ** 2 > MAX_PLOT_EXTENT_M ** 2)) {
    throw new FeatureFault(METRES_AS_DEGREES, `over ${MAX_PLOT_EXTENT_M / 1000} km long`);
  }
  if (hasSelfIntersection(localRing)) {
    throw new FeatureFault('Invalid ring: it self-intersects (in QGIS: Fix Geometries)');
  }
  const areaM2 = computeSignedArea(localRing);
  if (Math.abs(areaM2) < MIN_RING_AREA_M2) throw new FeatureFault('Invalid ring: it has no area');
  return areaM2 > 0 === isExterior ? ring : ring.reverse();
}

function validateHoles([exterior, ...holes]: LonLat[][]): void {
  const outline: Polygon = { type: 'Polygon', coordinates: [exterior!] };
  if (!holes.every((hole) => hole.every((point) => booleanPointInPolygon(point, outline)))) {
    throw new FeatureFault('Invalid ring: a hole lies outside the exterior ring');
  }
}

/** Creates the geometry reader of one layout. It counts positions across calls. */
export function createPolygonReader(
  convertCoordinates: CoordinateConverter,
): (geometry: unknown) => Polygon {
  const plotLimitCause = `A plot has at most ${formatCount(MAX_PLOT_POSITION_COUNT, 'position')}. Simplify it`;
  let layoutPositionCount = 0;
  return (geometry) => {
    const rings = readRingArrays(geometry);
    const positionCount = rings.reduce((count, ring) => count + ring.length, 0);
    if (positionCount > MAX_PLOT_POSITION_COUNT) {
      throw new FeatureFault(plotLimitCause, formatCount(positionCount, 'position'));
    }
    layoutPositionCount += positionCount;
    if (layoutPositionCount > MAX_LAYOUT_POSITION_COUNT) {
      const limit = formatCount(MAX_LAYOUT_POSITION_COUNT, 'position');
      refuseLayout('layout.features', `A layout has at most ${limit}. Simplify its polygons.`);
    }
    const coordinates = rings.map((ring, index) => readRing(ring, index === 0, convertCoordinates));
    if (coordinates.length > 1) validateHoles(coordinates);
    return { type: 'Polygon', coordinates };
  };
}
