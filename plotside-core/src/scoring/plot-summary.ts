import { groupItems } from '../collections.ts';
import type { EntryValue, Trait } from '../contract/index.ts';
import type { Observation } from '../entries/index.ts';
import { selectRoundObservations } from './rounds.ts';

/** `unscorable` means that the plot was visited and has a missing reason in place of a value. */
export type PlotStatus = 'unrecorded' | 'partial' | 'recorded' | 'flagged' | 'unscorable';

/** What a plot displays for one trait in one round. */
export interface PlotSummary {
  status: PlotStatus;
  /** The latest observation of each subsample, by rising subsample number. */
  observations: readonly Observation[];
  /** The mean of a numeric trait; otherwise the most frequent value. Null if there is none. */
  value: EntryValue | null;
  /** Whether every subsample has a value, or a missing reason accounts for the rest. */
  isComplete: boolean;
}

const UNRECORDED_SUMMARY: PlotSummary = {
  status: 'unrecorded',
  observations: [],
  value: null,
  isComplete: false,
};

/** The mean, rounded to one more decimal place than the most precise of `values` has. */
function computeMean(values: readonly number[]): number {
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  const decimalCounts = values.map((value) => {
    const [mantissa = '', exponent] = value.toExponential().split('e');
    return (mantissa.split('.')[1]?.length ?? 0) - Number(exponent);
  });
  // `toFixed` takes at most 100 digits.
  return Number(mean.toFixed(Math.min(Math.max(0, ...decimalCounts) + 1, 100)));
}

function combineValues(values: readonly EntryValue[]): EntryValue | null {
  if (values.length < 2) return values[0] ?? null;
  if (values.every((value) => typeof value === 'number')) return computeMean(values);
  const groups = [...groupItems(values, (value) => value).values()];
  return groups.reduce((largest, group) => (group.length > largest.length ? group : largest))[0]!;
}

/** `observations` are one plot's, oldest first. `roundStartAt` comes from `getRoundStartAt`. */
export function summarisePlot(
  trait: Pick<Trait, 'subsampleCount'>,
  observations: readonly Observation[] | undefined,
  roundStartAt: string,
): PlotSummary {
  const latestBySubsample: Observation[] = [];
  for (const observation of selectRoundObservations(observations ?? [], roundStartAt)) {
    latestBySubsample[observation.subsampleNumber - 1] = observation;
  }
  if (latestBySubsample.length === 0) return UNRECORDED_SUMMARY;

  const displayed = latestBySubsample.filter(Boolean);
  const values = displayed.map(({ value }) => value).filter((value) => value !== null);
  const isComplete = values.length < displayed.length || values.length >= trait.subsampleCount;
  let status: PlotStatus = isComplete ? 'recorded' : 'partial';
  if (values.length === 0) status = 'unscorable';
  else if (displayed.some(({ outOfRange }) => outOfRange)) status = 'flagged';
  return { status, observations: displayed, value: combineValues(values), isComplete };
}

/**
 * Each recorder's latest observation of the first subsample on which two recorders differ in the
 * round. Empty if they agree.
 */
export function findDisputedObservations(
  observations: readonly Observation[],
  roundStartAt: string,
): Observation[] {
  const roundObservations = selectRoundObservations(observations, roundStartAt);
  const firstRecorderId = roundObservations[0]?.recorderId;
  if (roundObservations.every(({ recorderId }) => recorderId === firstRecorderId)) return [];
  for (const group of groupItems(roundObservations, (item) => item.subsampleNumber).values()) {
    const latest = [...new Map(group.map((item) => [item.recorderId, item])).values()];
    if (latest.some(({ value }) => value !== latest[0]!.value)) return latest;
  }
  return [];
}
