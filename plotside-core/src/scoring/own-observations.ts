import type { Observation } from '../entries/index.ts';
import { summarisePlot } from './plot-summary.ts';
import { getCalendarDay, getRoundStartAt } from './rounds.ts';
import { selectTraitItems, type ScoringContext, type TraitItem } from './session-state.ts';

/** The recorder's latest observation of each subsample, even if a colleague's is displayed. */
export function findOwnObservations(
  item: TraitItem,
  plotId: string,
  recorderId: string,
): readonly Observation[] {
  const observations = item
    .getObservations(plotId)
    .filter((observation) => observation.recorderId === recorderId);
  return summarisePlot(item.trait, observations, getRoundStartAt(null)).observations;
}

/** The observations that a new value revises. Any other one stays in the plot's history. */
export function findRevisableObservations(
  item: TraitItem,
  plotId: string,
  { recorderId, today }: Pick<ScoringContext, 'recorderId' | 'today'>,
): Observation[] {
  return findOwnObservations(item, plotId, recorderId).filter(
    ({ isGathered, recordedAt }) => !isGathered && getCalendarDay(recordedAt) === today,
  );
}

export function hasRevisableObservations(context: ScoringContext, plotId: string): boolean {
  return selectTraitItems(context.items).some(
    (item) => findRevisableObservations(item, plotId, context).length > 0,
  );
}
