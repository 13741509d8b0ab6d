import type { Revision } from '@plotside/core';
import { and, countDistinct, eq, isNotNull, max, min, sql } from 'drizzle-orm';
import type { Executor } from './database';
import { aggregateJson, isInList, selectJsonRows } from './json-sql';
import { summariseRevision } from './revision-summary';
import { media, queue, revisions, trials } from './schema';

export type QueueRow = typeof queue.$inferSelect;
export type MediaRow = typeof media.$inferSelect;
type UploadState = NonNullable<typeof revisions.$inferSelect.uploadState>;

export interface QueuedRevision {
  sequence: number;
  body: Revision;
}

const isLocal = isNotNull(revisions.uploadState);

export async function selectQueue(
  executor: Executor,
): Promise<{ rows: QueueRow[]; localEntryCount: number }> {
  const rowJson = sql`json_object(
    'entryId', ${queue.entryId}, 'trialId', ${queue.trialId},
    'failureCount', ${queue.failureCount}, 'failure', json(${queue.failure})) order by rowid`;
  const [queueResult] = await executor
    .select({ rows: aggregateJson<QueueRow>(rowJson) })
    .from(queue);
  const [countResult] = await executor
    .select({ localEntryCount: countDistinct(revisions.entryId) })
    .from(revisions)
    .where(isLocal);
  return { ...queueResult!, ...countResult! };
}

export async function upsertQueueRows(
  executor: Executor,
  rows: readonly QueueRow[],
): Promise<void> {
  if (rows.length === 0) return;
  await executor
    .insert(queue)
    .select(selectJsonRows(queue, rows))
    .onConflictDoUpdate({
      target: queue.entryId,
      set: { failureCount: sql`excluded.failure_count`, failure: sql`excluded.failure` },
    });
}

export async function deleteQueueRows(
  executor: Executor,
  entryIds: readonly string[],
): Promise<void> {
  if (entryIds.length > 0) await executor.delete(queue).where(isInList(queue.entryId, entryIds));
}

/** What the entries still have to upload. Revisions are in the order of saving. */
export async function selectPendingUploads(
  executor: Executor,
  entryIds: readonly string[],
): Promise<{ queuedRevisions: QueuedRevision[]; pendingMedia: MediaRow[] }> {
  const rowJson = sql`json_object('sequence', ${revisions.sequence}, 'body', json(${revisions.body}))
    order by ${revisions.sequence}`;
  const [result] = await executor
    .select({ queuedRevisions: aggregateJson<QueuedRevision>(rowJson) })
    .from(revisions)
    .where(and(isInList(revisions.entryId, entryIds), eq(revisions.uploadState, 'queued')));
  const { queuedRevisions } = result!;
  const mediaIds = queuedRevisions.flatMap(({ body }) => body.mediaIds);
  if (mediaIds.length === 0) return { queuedRevisions, pendingMedia: [] };
  const pendingMedia = await executor
    .select()
    .from(media)
    .where(and(isInList(media.id, mediaIds), eq(media.uploadState, 'pending')));
  return { queuedRevisions, pendingMedia };
}

export async function updateUploadState(
  executor: Executor,
  queuedRevisions: readonly QueuedRevision[],
  uploadState: UploadState,
): Promise<void> {
  if (queuedRevisions.length === 0) return;
  const sequences = queuedRevisions.map((revision) => revision.sequence);
  await executor
    .update(revisions)
    .set({ uploadState })
    .where(isInList(revisions.sequence, sequences));
}

/** An entry is `queued` while any revision is; otherwise it has its newest revision's state. */
export async function selectEntryUploadStates(
  executor: Executor,
  entryIds: readonly string[],
): Promise<Map<string, UploadState>> {
  const pairJson = sql`json_array(${revisions.entryId}, ${revisions.uploadState})
    order by ${revisions.uploadState} = 'queued', ${revisions.sequence}`;
  const [result] = await executor
    .select({ pairs: aggregateJson<[string, UploadState]>(pairJson) })
    .from(revisions)
    .where(and(isInList(revisions.entryId, entryIds), isLocal));
  return new Map(result!.pairs);
}

export async function markMediaUploaded(
  executor: Executor,
  mediaId: string,
  remoteKey: string,
): Promise<void> {
  await executor.update(media).set({ uploadState: 'done', remoteKey }).where(eq(media.id, mediaId));
}

export async function requeueRefusedRevisions(
  executor: Executor,
  entryIds: readonly string[],
): Promise<void> {
  await executor
    .update(revisions)
    .set({ uploadState: 'queued' })
    .where(and(isInList(revisions.entryId, entryIds), eq(revisions.uploadState, 'refused')));
  await executor
    .update(media)
    .set({ uploadState: 'pending' })
    .where(isInList(media.entryId, entryIds));
}

export async function requeueLocalRevisions(executor: Executor): Promise<void> {
  await executor.update(revisions).set({ uploadState: 'queued' }).where(isLocal);
  await executor.update(media).set({ uploadState: 'pending' });
  await executor.delete(queue);
  await executor.insert(queue).select(
    executor
      .select({
        entryId: revisions.entryId,
        trialId: revisions.trialId,
        failureCount: sql`0`.as('failure_count'),
        failure: sql`null`.as('failure'),
      })
      .from(revisions)
      .where(isLocal)
      .groupBy(revisions.entryId)
      .orderBy(min(revisions.sequence)),
  );
}

/**
 * Gives an unsent revision an unused number, after another phone's edit took its identity. The
 * trial's cursor is reset because a download skips a revision whose identity is already stored.
 */
export async function renumberRevision(
  executor: Executor,
  { sequence, body }: QueuedRevision,
): Promise<Revision> {
  const [result] = await executor
    .select({ maxRevision: max(revisions.revision) })
    .from(revisions)
    .where(eq(revisions.entryId, body.id));
  const renumbered = { ...body, revision: result!.maxRevision! + 1 };
  await executor
    .update(revisions)
    .set({
      revision: renumbered.revision,
      body: renumbered,
      summary: JSON.stringify(summariseRevision(renumbered)),
    })
    .where(eq(revisions.sequence, sequence));
  await executor.update(trials).set({ entryCursor: '' }).where(eq(trials.id, body.trialId));
  return renumbered;
}
