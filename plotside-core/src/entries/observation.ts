import type { EntryValue } from '../contract/index.ts';

/** The current, undeleted revision of a measurement, as it applies to one of its plots. */
export interface Observation {
  entryId: string;
  plotId: string;
  /** Null when the value could not be taken; `missingReason` then says why. */
  value: EntryValue | null;
  missingReason: string | null;
  /** From 1. A measurement without a subsample number counts as subsample 1. */
  subsampleNumber: number;
  outOfRange: boolean;
  /** Whether the entry is on more than one plot. */
  isGathered: boolean;
  recorderId: string;
  recorderName: string;
  recordedAt: string;
}

/** One trait's observations by plot id, each list oldest first. */
export type ObservationsByPlot = ReadonlyMap<string, readonly Observation[]>;
