import {
  createLocalProjection,
  createNmeaDecoder,
  type LocalPoint,
  type LonLat,
} from '@plotside/core';
import { encodeGga, encodeGst } from './nmea-encoder';

/** The payload of a notification at Bluetooth LE's default MTU. */
const CHUNK_BYTES = 20;

const SOLUTIONS = {
  'rtk-fix': { fixQuality: 4, satelliteCount: 24, hdop: 0.6, correctionAgeS: 1, accuracyM: 0.02 },
  'rtk-float': { fixQuality: 5, satelliteCount: 17, hdop: 0.9, correctionAgeS: 4, accuracyM: 0.45 },
  'no-fix': { fixQuality: 0, satelliteCount: 2, hdop: 99.99, accuracyM: 0 },
};

export interface ReceiverSettings {
  mode: keyof typeof SOLUTIONS | 'silent';
  sendsGst: boolean;
  rateHz: number;
  /** Added to the true position, as by corrections in a datum other than the layout's. */
  datumShift: LocalPoint;
  /** Replayed in a loop, one epoch at a time, in place of the simulated position. */
  capture: Uint8Array | null;
}

/** Returns the notifications of the next epoch. */
type ReadEpoch = (settings: ReceiverSettings, point: LonLat | null, timeMs: number) => Uint8Array[];

export function splitBytes(bytes: Uint8Array, chunkBytes: number): Uint8Array[] {
  return Array.from({ length: Math.ceil(bytes.length / chunkBytes) }, (_, index) =>
    bytes.subarray(index * chunkBytes, (index + 1) * chunkBytes),
  );
}

export function createEpochReader(): ReadEpoch {
  const captureDecoder = createNmeaDecoder();
  let captureOffset = 0;

  function readCaptureEpoch(capture: Uint8Array): Uint8Array[] {
    if (captureOffset >= capture.length) captureOffset = 0;
    const chunks: Uint8Array[] = [];
    while (captureOffset < capture.length) {
      const chunk = capture.subarray(captureOffset, captureOffset + CHUNK_BYTES);
      captureOffset += CHUNK_BYTES;
      chunks.push(chunk);
      if (captureDecoder.decodeChunk(chunk, 0).length > 0) break;
    }
    return chunks;
  }

  return ({ mode, sendsGst, datumShift, capture }, truePoint, timeMs) => {
    if (mode === 'silent') return [];
    if (capture) return readCaptureEpoch(capture);
    const point = truePoint && createLocalProjection(truePoint).unprojectPoint(datumShift);
    const solution = SOLUTIONS[point ? mode : 'no-fix'];
    const gst = sendsGst ? encodeGst(timeMs, solution.accuracyM) : '';
    const gga = encodeGga({ ...solution, timeMs, point });
    return splitBytes(new TextEncoder().encode(gst + gga), CHUNK_BYTES);
  };
}
