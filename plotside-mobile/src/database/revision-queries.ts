import { compareRevisions, type EntryKind, type Revision, type SampleStatus } from '@plotside/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Executor } from './database';
import { aggregateJson, isInList, selectJsonRows } from './json-sql';
import { summariseRevision, type RevisionSummary } from './revision-summary';
import { entryPlots, revisions, sampleStatuses } from './schema';

export interface StoredEntry {
  /** The current revision. */
  revision: Revision;
  hasLocalRevision: boolean;
  officeSampleStatus: SampleStatus | null;
}

function normaliseSampleCode(sampleCode: string): string {
  return sampleCode.trim().toLowerCase();
}

/** Leaves a revision that is already stored unchanged. */
export async function insertRevisions(
  executor: Executor,
  newRevisions: readonly Revision[],
  uploadState: 'queued' | null,
): Promise<void> {
  if (newRevisions.length === 0) return;
  const rows = newRevisions.map((body) => ({
    entryId: body.id,
    revision: body.revision,
    revisedAt: body.revisedAt,
    trialId: body.trialId,
    kind: body.kind,
    traitId: body.traitId,
    sampleCode: body.sample && normaliseSampleCode(body.sample.sampleCode),
    uploadState,
    summary: JSON.stringify(summariseRevision(body)),
    body,
  }));
  const plotRows = newRevisions.flatMap(({ id, plotIds }) =>
    plotIds.map((plotId) => ({ plotId, entryId: id })),
  );
  await executor.insert(revisions).select(selectJsonRows(revisions, rows)).onConflictDoNothing();
  await executor
    .insert(entryPlots)
    .select(selectJsonRows(entryPlots, plotRows))
    .onConflictDoNothing();
}

export async function upsertSampleStatuses(
  executor: Executor,
  rows: readonly (typeof sampleStatuses.$inferInsert)[],
): Promise<void> {
  if (rows.length === 0) return;
  await executor
    .insert(sampleStatuses)
    .select(selectJsonRows(sampleStatuses, rows))
    .onConflictDoUpdate({ target: sampleStatuses.entryId, set: { status: sql`excluded.status` } });
}

async function selectEntries(executor: Executor, condition: SQL): Promise<StoredEntry[]> {
  const rows = await executor
    .select({
      body: revisions.body,
      uploadState: revisions.uploadState,
      officeSampleStatus: sampleStatuses.status,
    })
    .from(revisions)
    .leftJoin(sampleStatuses, eq(sampleStatuses.entryId, revisions.entryId))
    .where(condition);
  const entries = new Map<string, StoredEntry>();
  for (const { body, uploadState, officeSampleStatus } of rows) {
    const entry = entries.get(body.id) ?? {
      revision: body,
      hasLocalRevision: false,
      officeSampleStatus,
    };
    if (compareRevisions(body, entry.revision) > 0) entry.revision = body;
    if (uploadState) entry.hasLocalRevision = true;
    entries.set(body.id, entry);
  }
  return [...entries.values()];
}

/** Includes deleted entries. */
export function selectEntriesById(
  executor: Executor,
  entryIds: readonly string[],
): Promise<StoredEntry[]> {
  return selectEntries(executor, isInList(revisions.entryId, entryIds));
}

export async function selectPlotEntries(
  executor: Executor,
  trialId: string,
  plotId: string,
): Promise<StoredEntry[]> {
  const entryIds = executor
    .select({ id: entryPlots.entryId })
    .from(entryPlots)
    .where(eq(entryPlots.plotId, plotId));
  const entries = await selectEntries(executor, inArray(revisions.entryId, entryIds));
  return entries.filter(
    ({ revision }) =>
      !revision.deleted && revision.trialId === trialId && revision.plotIds.includes(plotId),
  );
}

/** Ignores letter case and surrounding spaces. */
export async function selectSamplesByCode(
  executor: Executor,
  sampleCode: string,
): Promise<Revision[]> {
  const code = normaliseSampleCode(sampleCode);
  const entryIds = executor
    .select({ id: revisions.entryId })
    .from(revisions)
    .where(eq(revisions.sampleCode, code));
  const entries = await selectEntries(executor, inArray(revisions.entryId, entryIds));
  return entries
    .map((entry) => entry.revision)
    .filter(
      ({ deleted, sample }) =>
        !deleted && sample && normaliseSampleCode(sample.sampleCode) === code,
    );
}

/** Includes superseded revisions. */
export async function selectSummaries(
  executor: Executor,
  { trialId, kind, traitId }: { trialId: string; kind: EntryKind; traitId?: string },
): Promise<RevisionSummary[]> {
  const [row] = await executor
    .select({ summaries: aggregateJson<RevisionSummary>(revisions.summary) })
    .from(revisions)
    .where(
      and(
        eq(revisions.trialId, trialId),
        eq(revisions.kind, kind),
        traitId === undefined ? undefined : eq(revisions.traitId, traitId),
      ),
    );
  return row!.summaries;
}
