import proj4 from 'proj4';
import { MAX_NAME_LENGTH, quoteValue, type LonLat } from '../contract/index.ts';
import { coerceToObject } from './json.ts';
import { FeatureFault, refuseLayout } from './messages.ts';

/** Converts a file's coordinates to WGS84 degrees, or throws a `FeatureFault`. */
export type CoordinateConverter = (x: number, y: number) => LonLat;

const SAVE_AS_WGS84 =
  'save it as WGS84 (in QGIS: Export > Save Features As, CRS EPSG:4326; ' +
  'or ogr2ogr -t_srs EPSG:4326)';
const ASSIGN_TRUE_CRS = `Assign the layer its true CRS, then ${SAVE_AS_WGS84}`;
export const METRES_AS_DEGREES =
  'The coordinates look like projected metres, but the file declares or implies WGS84 degrees. ' +
  ASSIGN_TRUE_CRS;

const CRS84_PATTERN = /\bCRS:?84h?$|^WGS ?84$/i;
/** Matches `EPSG:n`, `urn:ogc:def:crs:EPSG:version:n` and `…/def/crs/EPSG/version/n`. */
const EPSG_PATTERN = /^(?:[^,]*\bEPSG[:/](?:[\d.]*[:/])?)?(\d+)$/i;
const WGS84_EPSG_CODES = ['4326', '4979'];
const UTM_EPSG_PATTERN = /^32([67])(0[1-9]|[1-5]\d|60)$/;
const UTM_FALSE_EASTING_M = 500_000;
/** National grids extend one zone well beyond its nominal 6° of longitude. */
const MAX_UTM_MERIDIAN_DISTANCE_M = 1_000_000;
const MAX_UTM_NORTHING_M = 11_000_000;

function isLonLat(lon: number, lat: number): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

function validateDegrees(x: number, y: number): LonLat {
  if (isLonLat(x, y)) return [x, y];
  const cause = isLonLat(y, x)
    ? 'The latitude is beyond 90 degrees. GeoJSON positions are [longitude, latitude]'
    : METRES_AS_DEGREES;
  throw new FeatureFault(cause, `position ${x}, ${y}`);
}

function createUtmConverter(zone: number, isSouth: boolean): CoordinateConverter {
  const definition = `+proj=utm +zone=${zone}${isSouth ? ' +south' : ''} +datum=WGS84 +units=m`;
  const converter = proj4(definition, 'WGS84');
  const cause = `The coordinates are not metres in the declared UTM zone ${zone}. ${ASSIGN_TRUE_CRS}`;
  return (x, y) => {
    const isInZone =
      Math.abs(x - UTM_FALSE_EASTING_M) <= MAX_UTM_MERIDIAN_DISTANCE_M &&
      Math.abs(y) <= MAX_UTM_NORTHING_M;
    if (!isInZone || isLonLat(x, y)) throw new FeatureFault(cause, `position ${x}, ${y}`);
    const point = converter.forward({ x, y });
    return validateDegrees(point.x, point.y);
  };
}

/** Reads the legacy `crs` member. Only WGS84 is accepted, since a guessed datum shifts plots. */
export function createCoordinateConverter(crs: unknown): CoordinateConverter {
  if (crs === undefined || crs === null) return validateDegrees;
  const { name, code, href } = coerceToObject(coerceToObject(crs).properties);
  const declaredValue = name ?? code ?? href ?? crs;
  const crsName =
    typeof declaredValue === 'object' ? '' : String(declaredValue).slice(0, MAX_NAME_LENGTH).trim();
  const epsgCode = EPSG_PATTERN.exec(crsName)?.[1] ?? '';
  if (CRS84_PATTERN.test(crsName) || WGS84_EPSG_CODES.includes(epsgCode)) return validateDegrees;
  const utmMatch = UTM_EPSG_PATTERN.exec(epsgCode);
  if (utmMatch) return createUtmConverter(Number(utmMatch[2]), utmMatch[1] === '7');
  return refuseLayout(
    'layout.crs',
    `The CRS is neither WGS84 nor a WGS84 UTM zone (value: ${quoteValue(declaredValue)}). ` +
      `A guessed datum would shift the plots, so open the layer and ${SAVE_AS_WGS84}.`,
  );
}
