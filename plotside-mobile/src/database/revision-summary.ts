import type { EntryValue, Observation, Revision } from '@plotside/core';

/** The part of a revision that maps and progress need. Time comes first, so the index appends. */
export type RevisionSummary = [
  recordedAt: string,
  entryId: string,
  revision: number,
  /** Null if equal to `recordedAt`. */
  revisedAt: string | null,
  /** Empty for a deletion. */
  plotIds: string[],
  value: EntryValue | null,
  missingReason: string | null,
  subsampleNumber: number,
  outOfRange: boolean,
  recorderId: string,
  recorderName: string,
];

export interface ObservedRevision extends Pick<
  Revision,
  'id' | 'recordedAt' | 'revisedAt' | 'revision'
> {
  /** One per plot. */
  observations: Observation[];
}

export function summariseRevision(revision: Revision): RevisionSummary {
  return [
    revision.recordedAt,
    revision.id,
    revision.revision,
    revision.revisedAt === revision.recordedAt ? null : revision.revisedAt,
    revision.deleted ? [] : revision.plotIds,
    revision.value ?? null,
    revision.missingReason ?? null,
    revision.subsampleNumber ?? 1,
    revision.outOfRange,
    revision.recorderId,
    revision.recorderName,
  ];
}

export function expandSummary(summary: RevisionSummary): ObservedRevision {
  const recordedAt = summary[0];
  const id = summary[1];
  const plotIds = summary[4];
  return {
    id,
    recordedAt,
    revision: summary[2],
    revisedAt: summary[3] ?? recordedAt,
    observations: plotIds.map((plotId) => ({
      entryId: id,
      plotId,
      value: summary[5],
      missingReason: summary[6],
      subsampleNumber: summary[7],
      outOfRange: summary[8],
      isGathered: plotIds.length > 1,
      recorderId: summary[9],
      recorderName: summary[10],
      recordedAt,
    })),
  };
}
