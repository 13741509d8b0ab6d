import {
  compareRevisions,
  compareStrings,
  groupItems,
  type EntryKind,
  type Observation,
  type ObservationsByPlot,
  type Revision,
} from '@plotside/core';
import { createStore } from 'zustand/vanilla';
import { selectSummaries } from '../../database/revision-queries';
import {
  expandSummary,
  summariseRevision,
  type ObservedRevision,
  type RevisionSummary,
} from '../../database/revision-summary';
import type { LocalQuery } from '../query-client';
import type { OrganisationContext, ReadonlyStore } from '../service-context';

/** One trait's measurements, or all entries of another kind, whose `value` is null. */
export type ObservationSubject =
  | { trialId: string; kind: 'measurement'; traitId: string }
  | { trialId: string; kind: Exclude<EntryKind, 'measurement'> };

export interface LiveObservations {
  /** Updated in place. A plot's list is replaced when it changes, and removed when empty. */
  byPlot: ObservationsByPlot;
  /** Changes once per save or downloaded page, naming the plots that this change affected. */
  store: ReadonlyStore<{ version: number; changedPlotIds: readonly string[] }>;
}

export interface ObservationService {
  /** Always resolves with the same object for the same subject. */
  loadObservations(subject: ObservationSubject): Promise<LiveObservations>;
  getObservationsQuery(subject: ObservationSubject): LocalQuery<LiveObservations>;
  /** Takes committed revisions, in any order and any number of times. */
  applyRevisions(revisions: readonly Revision[]): void;
}

interface ObservationIndex extends LiveObservations {
  applySummaries(summaries: readonly RevisionSummary[]): void;
}

function getSubjectKey({
  trialId,
  kind,
  traitId,
}: Pick<Revision, 'trialId' | 'kind' | 'traitId'>): string {
  return JSON.stringify([trialId, kind, kind === 'measurement' ? traitId : null]);
}

function compareObservations(left: Observation, right: Observation): number {
  return (
    compareStrings(left.recordedAt, right.recordedAt) || compareStrings(left.entryId, right.entryId)
  );
}

function createObservationIndex(storedSummaries: readonly RevisionSummary[]): ObservationIndex {
  const byPlot = new Map<string, readonly Observation[]>();
  const currentRevisions = new Map<string, ObservedRevision>();
  const store = createStore(() => ({ version: 0, changedPlotIds: [] as readonly string[] }));

  function removeObservation(observation: Observation): void {
    const remaining = byPlot.get(observation.plotId)!.filter((other) => other !== observation);
    if (remaining.length > 0) byPlot.set(observation.plotId, remaining);
    else byPlot.delete(observation.plotId);
  }

  function addObservation(observation: Observation): void {
    const others = byPlot.get(observation.plotId);
    byPlot.set(
      observation.plotId,
      others ? [...others, observation].sort(compareObservations) : [observation],
    );
  }

  function applySummary(summary: RevisionSummary, changedPlotIds?: Set<string>): void {
    const next = expandSummary(summary);
    const current = currentRevisions.get(next.id);
    if (current && compareRevisions(next, current) <= 0) return;
    currentRevisions.set(next.id, next);
    current?.observations.forEach(removeObservation);
    next.observations.forEach(addObservation);
    if (!changedPlotIds) return;
    for (const { plotId } of next.observations.concat(current?.observations ?? []))
      changedPlotIds.add(plotId);
  }

  storedSummaries.forEach((summary) => applySummary(summary));

  return {
    byPlot,
    store,
    applySummaries: (summaries) => {
      const plotIds = new Set<string>();
      summaries.forEach((summary) => applySummary(summary, plotIds));
      if (plotIds.size === 0) return;
      store.setState(({ version }) => ({ version: version + 1, changedPlotIds: [...plotIds] }));
    },
  };
}

export function createObservationService({
  database,
  device,
}: OrganisationContext): ObservationService {
  const indexes = new Map<string, ObservationIndex>();

  async function loadObservations(subject: ObservationSubject): Promise<LiveObservations> {
    const key = getSubjectKey(subject);
    if (!indexes.has(key)) {
      // Registered inside the read, so that no commit falls between the snapshot and the updates.
      await database.read(async (executor) => {
        if (indexes.has(key)) return;
        indexes.set(key, createObservationIndex(await selectSummaries(executor, subject)));
      });
    }
    return indexes.get(key)!;
  }

  return {
    loadObservations,
    getObservationsQuery: (subject) => ({
      queryKey: [device.deviceId, 'observations', getSubjectKey(subject)],
      queryFn: () => loadObservations(subject),
      structuralSharing: false,
    }),
    applyRevisions: (revisions) => {
      if (indexes.size === 0) return;
      for (const [key, group] of groupItems(revisions, getSubjectKey)) {
        indexes.get(key)?.applySummaries(group.map(summariseRevision));
      }
    },
  };
}
