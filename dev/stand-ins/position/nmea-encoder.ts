import { computeNmeaChecksum, type LonLat } from '@plotside/core';

const MINUTE_DECIMAL_COUNT = 7;

export interface GgaFields {
  timeMs: number;
  point: LonLat | null;
  fixQuality: number;
  satelliteCount: number;
  hdop: number;
  correctionAgeS?: number;
}

function encodeSentence(payload: string): string {
  return `$${payload}*${computeNmeaChecksum(payload)}\r\n`;
}

/** `hhmmss.ss` in UTC. */
function encodeTime(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(11, 22).replaceAll(':', '');
}

function encodeAngle(degrees: number, degreeDigitCount: number, hemispheres: 'NS' | 'EW'): string {
  const totalMinutes = Number((Math.abs(degrees) * 60).toFixed(MINUTE_DECIMAL_COUNT));
  const angle = (Math.floor(totalMinutes / 60) * 100 + (totalMinutes % 60))
    .toFixed(MINUTE_DECIMAL_COUNT)
    .padStart(degreeDigitCount + 3 + MINUTE_DECIMAL_COUNT, '0');
  return `${angle},${hemispheres[degrees < 0 ? 1 : 0]}`;
}

export function encodeGga(fields: GgaFields): string {
  const { timeMs, point, fixQuality, satelliteCount, hdop, correctionAgeS = '' } = fields;
  const coordinates = point
    ? `${encodeAngle(point[1], 2, 'NS')},${encodeAngle(point[0], 3, 'EW')}`
    : ',,,';
  const solution = `${fixQuality},${satelliteCount},${hdop}`;
  return encodeSentence(
    `GNGGA,${encodeTime(timeMs)},${coordinates},${solution},84.2,M,46.9,M,${correctionAgeS},`,
  );
}

/** Splits `accuracyM` into latitude and longitude errors in the ratio 3:4, which is exact. */
export function encodeGst(timeMs: number, accuracyM: number): string {
  const errors = [0.6, 0.8, 1.5].map((factor) => (factor * accuracyM).toFixed(3)).join();
  return encodeSentence(`GNGST,${encodeTime(timeMs)},,,,,${errors}`);
}
