import { estimateAccuracyM, getFixMode } from './fix-quality.ts';
import { createNmeaFramer } from './nmea-framer.ts';
import {
  ACCURACY_SENTENCE_TYPES,
  DAY_MS,
  parseNmeaSentence,
  type AccuracySentence,
  type GgaSentence,
} from './nmea-sentences.ts';

const MAX_ACCURACY_AGE_MS = 2_000;

/** `lat`, `lon` and `accuracyM` are null without a fix. */
export interface ReceiverReport {
  /** The GGA quality indicator. */
  fixQuality: number;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  /** True when the receiver reported no accuracy, so that it derives from quality and HDOP. */
  isAccuracyEstimated: boolean;
  satelliteCount: number | null;
  correctionAgeS: number | null;
}

export interface NmeaDecoder {
  /** Returns one report per valid GGA sentence that `bytes` completes. Never throws. */
  decodeChunk(bytes: Uint8Array, receivedAtMs: number): ReceiverReport[];
}

type ReportedAccuracy = AccuracySentence & { receivedAtMs: number };

/** The time from one UTC time of day to the next, across midnight; 0 if either is unknown. */
function computeElapsedMs(fromEpochMs: number | null, toEpochMs: number | null): number {
  if (fromEpochMs === null || toEpochMs === null) return 0;
  return (toEpochMs - fromEpochMs + DAY_MS) % DAY_MS;
}

export function createNmeaDecoder(): NmeaDecoder {
  const framer = createNmeaFramer();
  const accuracies = new Map<AccuracySentence['type'], ReportedAccuracy>();
  let previousGga: GgaSentence | undefined;
  let qualityStartEpochMs: number | null = null;

  /** Keeps only an accuracy that the receiver sent ahead of `gga`, for the same epoch. */
  function handleQualityChange({ epochMs }: GgaSentence): void {
    qualityStartEpochMs = epochMs;
    const isNewEpoch = epochMs !== null && epochMs !== previousGga?.epochMs;
    for (const [type, accuracy] of accuracies) {
      if (!isNewEpoch || accuracy.epochMs !== epochMs) accuracies.delete(type);
    }
  }

  /** Checks age on both clocks, because a backlog delivers many epochs at the same instant. */
  function findReportedAccuracyM({ epochMs }: GgaSentence, receivedAtMs: number): number | null {
    const qualityDurationMs = computeElapsedMs(qualityStartEpochMs, epochMs);
    const maxEpochAgeMs = Math.min(MAX_ACCURACY_AGE_MS, qualityDurationMs);
    for (const type of ACCURACY_SENTENCE_TYPES) {
      const accuracy = accuracies.get(type);
      if (!accuracy || receivedAtMs - accuracy.receivedAtMs > MAX_ACCURACY_AGE_MS) continue;
      if (computeElapsedMs(accuracy.epochMs, epochMs) <= maxEpochAgeMs) return accuracy.accuracyM;
    }
    return null;
  }

  function createReport(gga: GgaSentence, receivedAtMs: number): ReceiverReport {
    const { fixQuality, coordinates, satelliteCount, correctionAgeS } = gga;
    const status = { fixQuality, satelliteCount, correctionAgeS };
    const fixMode = getFixMode(fixQuality);
    if (!fixMode || !coordinates) {
      return { ...status, lat: null, lon: null, accuracyM: null, isAccuracyEstimated: false };
    }
    const reportedAccuracyM = findReportedAccuracyM(gga, receivedAtMs);
    return {
      ...status,
      ...coordinates,
      accuracyM: reportedAccuracyM ?? estimateAccuracyM(fixMode, gga.hdop),
      isAccuracyEstimated: reportedAccuracyM === null,
    };
  }

  return {
    decodeChunk(bytes, receivedAtMs) {
      const reports: ReceiverReport[] = [];
      for (const sentence of framer.extractSentences(bytes).map(parseNmeaSentence)) {
        if (sentence?.type === 'GGA') {
          if (sentence.fixQuality !== previousGga?.fixQuality) handleQualityChange(sentence);
          previousGga = sentence;
          reports.push(createReport(sentence, receivedAtMs));
        } else if (sentence) {
          // PQTMEPE has no time field, and follows the GGA sentence of its epoch.
          const epochMs = sentence.epochMs ?? previousGga?.epochMs ?? null;
          accuracies.set(sentence.type, { ...sentence, epochMs, receivedAtMs });
        }
      }
      return reports;
    },
  };
}
