import {
  getRoundStartAt,
  summarisePlot,
  type ObservationsByPlot,
  type Trait,
} from '@plotside/core';
import type { ObservationService } from '../entries/observation.service';

export interface MeasurementVisit {
  trait: Trait;
  plotIds: readonly string[];
  /** The local calendar day. */
  today: string;
}

/** The subsamples that one of `plotIds` lacks today or, to measure them again, all of them. */
function listPendingNumbers(
  byPlot: ObservationsByPlot | undefined,
  { trait, plotIds, today }: MeasurementVisit,
): number[] {
  const dayStartAt = getRoundStartAt(today);
  const allNumbers = Array.from({ length: trait.subsampleCount }, (_item, index) => index + 1);
  const missingNumbers = allNumbers.filter((number) =>
    plotIds.some((plotId) =>
      summarisePlot(trait, byPlot?.get(plotId), dayStartAt).observations.every(
        ({ subsampleNumber }) => subsampleNumber !== number,
      ),
    ),
  );
  return missingNumbers.length > 0 ? missingNumbers : allNumbers;
}

export async function loadFirstSubsampleNumber(
  observations: ObservationService,
  trialId: string,
  visit: MeasurementVisit,
): Promise<number> {
  const subject = { trialId, kind: 'measurement', traitId: visit.trait.id } as const;
  return listPendingNumbers((await observations.loadObservations(subject)).byPlot, visit)[0]!;
}

/** Null if `currentNumber` ends the visit. `byPlot` is the state before that subsample is saved. */
export function findNextSubsampleNumber(
  byPlot: ObservationsByPlot | undefined,
  visit: MeasurementVisit,
  currentNumber: number,
): number | null {
  return listPendingNumbers(byPlot, visit).find((number) => number > currentNumber) ?? null;
}
