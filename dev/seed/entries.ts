import {
  computePolygonCentre,
  isOutOfRange,
  type Member,
  type RevisionInput,
  type TrialDetail,
} from '@plotside/core';
import dayjs from 'dayjs';
import { v5 as deriveUuid } from 'uuid';
import { createSeededRandom } from './random.ts';
import { SEED_VISITS } from './visits.ts';

const ID_NAMESPACE = '6f1d2c0e-8a47-4b5e-9c31-5d7e0b2a94f3';
const VISIT_START_HOUR = 9;

/** Creates colleagues' entries. Their ids and values are the same on every call. */
export function createSeedRevisions(
  { trial, plots, traits }: TrialDetail,
  members: Member[],
): RevisionInput[] {
  const orderedPlots = [...plots].sort(
    (left, right) => left.range - right.range || left.row - right.row,
  );

  return (SEED_VISITS[trial.id] ?? []).flatMap((visit, visitIndex) => {
    const getRandom = createSeededRandom(visit.daysAgo);
    const recorder = members[visit.memberIndex]!;
    const startTime = dayjs().subtract(visit.daysAgo, 'day').startOf('day').hour(VISIT_START_HOUR);

    return orderedPlots
      .flatMap((plot) => visit.createEntries(plot, getRandom).map((fields) => ({ plot, fields })))
      .map(({ plot, fields }, entryIndex): RevisionInput => {
        const id = deriveUuid(`${trial.id}/${visitIndex}/${entryIndex}`, ID_NAMESPACE);
        const trait = traits.find((candidate) => candidate.id === fields.traitId);
        const [lon, lat] = computePolygonCentre(plot.polygon);
        return {
          ...fields,
          id,
          trialId: trial.id,
          plotIds: [plot.id],
          outOfRange: trait !== undefined && isOutOfRange(trait, fields.value),
          mediaIds: fields.kind === 'photo' ? [deriveUuid('media', id)] : [],
          recorderId: recorder.id,
          recorderName: recorder.displayName,
          recordedAt: startTime.add(entryIndex * visit.secondsPerEntry, 'second').toISOString(),
          position: {
            lat,
            lon,
            accuracyM: Math.round(25 + 20 * getRandom()) / 10,
            source: 'phone',
          },
          revision: 1,
          deleted: false,
        };
      });
  });
}
