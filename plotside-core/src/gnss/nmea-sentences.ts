import GPS, { type NMEA } from 'gps';
import { isAccuracyKnown } from './fix.ts';

export const DAY_MS = 86_400_000;

/** The sentences that report accuracy, in order of preference. */
export const ACCURACY_SENTENCE_TYPES = ['GST', 'PUBX', 'PQTMEPE'] as const;

export interface GgaSentence {
  type: 'GGA';
  /** UTC time of day of the measurement. */
  epochMs: number | null;
  fixQuality: number;
  coordinates: { lat: number; lon: number } | null;
  satelliteCount: number | null;
  hdop: number | null;
  correctionAgeS: number | null;
}

export interface AccuracySentence {
  type: (typeof ACCURACY_SENTENCE_TYPES)[number];
  epochMs: number | null;
  accuracyM: number;
}

const GGA_FIELD_COUNT = 15;
/** Without the correction age and the station id. */
const MIN_GGA_FIELD_COUNT = 13;
const GGA_QUALITY_INDEX = 6;
const PUBX_TIME_INDEX = 2;
const PUBX_HORIZONTAL_ACCURACY_INDEX = 9;
const PQTMEPE_HORIZONTAL_ERROR_INDEX = 5;

/** `GPS.Parse` reads any numeric prefix and defaults the hemisphere, so the format is checked here. */
const COORDINATES_PATTERN = /^[0-8]\d[0-5]\d(\.\d+)?,[NS],(0\d|1[0-7])\d[0-5]\d(\.\d+)?,[EW]$/;
const TIME_PATTERN = /^(\d\d)(\d\d)(\d\d(?:\.\d+)?)$/;

function parseEpochMs(field = ''): number | null {
  const match = TIME_PATTERN.exec(field);
  if (!match) return null;
  return Math.round((Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3])) * 1000);
}

function discardNonFinite(value: number | null): number | null {
  return Number.isFinite(value) ? value : null;
}

function parseStandardSentence(sentence: string): NMEA | null {
  try {
    return GPS.Parse(sentence) || null;
  } catch {
    return null;
  }
}

function parseGga(sentence: string): GgaSentence | null {
  const [payload = '', checksum] = sentence.split('*');
  const fields = payload.split(',');
  const fixQuality = Number(fields[GGA_QUALITY_INDEX]);
  // `GPS.Parse` throws on a quality above 8, so it receives an empty one. It also misreads a
  // sentence that omits its last fields, so those are filled in.
  const paddedFields = Array.from({ length: GGA_FIELD_COUNT }, (_, index) =>
    index === GGA_QUALITY_INDEX ? '' : (fields[index] ?? ''),
  );
  const isComplete = fields.length >= MIN_GGA_FIELD_COUNT && fields.length <= GGA_FIELD_COUNT;
  const gga = isComplete ? parseStandardSentence(`${paddedFields.join()}*${checksum}`) : null;
  if (gga?.type !== 'GGA' || !Number.isInteger(fixQuality)) return null;
  const { lat, lon } = gga;
  const isWellFormed = COORDINATES_PATTERN.test(fields.slice(2, GGA_QUALITY_INDEX).join());
  return {
    type: 'GGA',
    epochMs: parseEpochMs(fields[1]),
    fixQuality,
    coordinates: isWellFormed && lat !== null && lon !== null ? { lat, lon } : null,
    satelliteCount: discardNonFinite(gga.satellites),
    hdop: discardNonFinite(gga.hdop),
    correctionAgeS: discardNonFinite(gga.age),
  };
}

function parseGstAccuracyM(sentence: string): number | null {
  const gst = parseStandardSentence(sentence);
  if (gst?.type !== 'GST' || gst.latitudeError === null || gst.longitudeError === null) return null;
  return Math.hypot(gst.latitudeError, gst.longitudeError);
}

function createAccuracySentence(
  type: AccuracySentence['type'],
  accuracyM: number | null,
  timeField?: string,
): AccuracySentence | null {
  return isAccuracyKnown(accuracyM) ? { type, accuracyM, epochMs: parseEpochMs(timeField) } : null;
}

/** Parses a framed sentence. Returns null unless it holds a position report or an accuracy. */
export function parseNmeaSentence(sentence: string): GgaSentence | AccuracySentence | null {
  const standardType = sentence.slice(3, 7);
  const getField = (index: number): string | undefined => sentence.split(',')[index];
  if (standardType === 'GGA,') return parseGga(sentence);
  if (standardType === 'GST,') {
    return createAccuracySentence('GST', parseGstAccuracyM(sentence), getField(1));
  }
  if (sentence.startsWith('$PUBX,00,')) {
    const accuracyM = Number(getField(PUBX_HORIZONTAL_ACCURACY_INDEX));
    return createAccuracySentence('PUBX', accuracyM, getField(PUBX_TIME_INDEX));
  }
  if (sentence.startsWith('$PQTMEPE,')) {
    return createAccuracySentence('PQTMEPE', Number(getField(PQTMEPE_HORIZONTAL_ERROR_INDEX)));
  }
  return null;
}
