import {
  getRetryDelayMs,
  getUnsentState,
  isRefusal,
  MAX_BATCH_SIZE,
  type Revision,
  type SyncFailure,
  type SyncState,
} from '@plotside/core';
import type { Transaction } from '../../database/database';
import { updateDeviceState } from '../../database/device-queries';
import {
  deleteQueueRows,
  requeueLocalRevisions,
  requeueRefusedRevisions,
  selectEntryUploadStates,
  selectQueue,
  updateUploadState,
  upsertQueueRows,
  type QueuedRevision,
  type QueueRow,
} from '../../database/queue-queries';
import { invalidateEntryQueries } from '../query-client';
import type { OrganisationContext } from '../service-context';
import type { SyncStatusStore } from './sync-status';

/** The fields beyond the row are not stored, because a restart attempts every entry at once. */
interface QueueItem extends QueueRow {
  /** Monotonic time, which a change of the phone's clock does not affect. */
  retryAtMs?: number;
  /** Halved with each batch that fails as a whole, which isolates a revision that causes it. */
  maxBatchSize?: number;
}

export interface EntrySyncStatus {
  syncState: SyncState;
  failure: SyncFailure | null;
  /** Wall-clock time of the next retry. Null if the entry is due, refused or sent. */
  nextAttemptAtMs: number | null;
}

/** The server's answer to one revision: `refusal` is null if it was stored. */
export interface RevisionResult extends QueuedRevision {
  refusal: SyncFailure | null;
}

/** The unsent entries. Memory mirrors the `queue` table and changes only after a commit. */
export interface UploadQueue {
  getEntryStatus(entryId: string): EntrySyncStatus;
  getMaxBatchSize(entryId: string): number;
  /** Failed entries first, then in upload order. */
  listUnsentIds(): string[];
  listDueIds(): string[];
  /** Infinity if no entry will become due by itself. */
  getNextDueDelayMs(): number;
  /** Changes with `requeueAll`, after which answers to earlier requests prove nothing. */
  getGeneration(): number;
  clearRetryDelays(): void;
  /** `localEntryIds` names the entries of which this phone has written a revision before. */
  enqueueRevisions(
    transaction: Transaction,
    revisions: readonly Revision[],
    localEntryIds: ReadonlySet<string>,
  ): Promise<void>;
  recordResults(transaction: Transaction, results: readonly RevisionResult[]): Promise<void>;
  recordFailure(
    transaction: Transaction,
    entryIds: readonly string[],
    failure: SyncFailure,
    maxBatchSize?: number,
  ): Promise<void>;
  requeueRefused(transaction: Transaction): Promise<void>;
  requeueAll(transaction: Transaction): Promise<void>;
}

function createItem({ entryId, trialId }: Pick<QueueRow, 'entryId' | 'trialId'>): QueueItem {
  return { entryId, trialId, failureCount: 0, failure: null };
}

export async function createUploadQueue(
  context: OrganisationContext,
  status: SyncStatusStore,
): Promise<UploadQueue> {
  const { database, clock } = context;
  const items = new Map<string, QueueItem>();
  const counts = { queued: 0, failed: 0 };
  const countByTrial = new Map<string, number>();
  const storedQueue = await database.read(selectQueue);
  let { localEntryCount } = storedQueue;
  let generation = 0;

  function adjustCounts(item: QueueItem | undefined, delta: number): void {
    if (!item) return;
    counts[getUnsentState(item)] += delta;
    countByTrial.set(item.trialId, (countByTrial.get(item.trialId) ?? 0) + delta);
  }

  function applyItems(changedItems: readonly QueueItem[], removedIds: readonly string[]): void {
    for (const entryId of removedIds) {
      adjustCounts(items.get(entryId), -1);
      items.delete(entryId);
    }
    for (const item of changedItems) {
      adjustCounts(items.get(item.entryId), -1);
      adjustCounts(item, 1);
      items.set(item.entryId, item);
    }
    invalidateEntryQueries(context);
    status.setState({
      sentCount: localEntryCount - items.size,
      waitingCount: counts.queued,
      failedCount: counts.failed,
      unsentCountByTrial: new Map(countByTrial),
    });
  }

  async function storeItems(
    { executor, onCommit }: Transaction,
    changedItems: readonly QueueItem[],
    removedIds: readonly string[] = [],
  ): Promise<void> {
    await upsertQueueRows(executor, changedItems);
    await deleteQueueRows(executor, removedIds);
    onCommit(() => applyItems(changedItems, removedIds));
  }

  function getDueDelayMs({ failure, retryAtMs }: QueueItem): number {
    if (isRefusal(failure)) return Infinity;
    return retryAtMs === undefined ? 0 : Math.max(retryAtMs - clock.getMonotonicMs(), 0);
  }

  function listIds(isIncluded: (item: QueueItem) => boolean): string[] {
    return [...items.values()].filter(isIncluded).map((item) => item.entryId);
  }

  applyItems(storedQueue.rows, []);

  return {
    getEntryStatus: (entryId) => {
      const item = items.get(entryId);
      if (!item) return { syncState: 'sent', failure: null, nextAttemptAtMs: null };
      const delayMs = getDueDelayMs(item);
      const isDelayed = delayMs > 0 && delayMs < Infinity;
      return {
        syncState: getUnsentState(item),
        failure: item.failure,
        nextAttemptAtMs: isDelayed ? Math.round(clock.getTimeMs() + delayMs) : null,
      };
    },
    getMaxBatchSize: (entryId) => items.get(entryId)?.maxBatchSize ?? MAX_BATCH_SIZE,
    listUnsentIds: () =>
      ['failed', 'queued'].flatMap((state) => listIds((item) => getUnsentState(item) === state)),
    listDueIds: () => listIds((item) => getDueDelayMs(item) === 0),
    getNextDueDelayMs: () =>
      [...items.values()].reduce(
        (minimum, item) => Math.min(minimum, getDueDelayMs(item)),
        Infinity,
      ),
    getGeneration: () => generation,
    clearRetryDelays: () => {
      for (const item of items.values()) item.retryAtMs = undefined;
      invalidateEntryQueries(context);
    },
    enqueueRevisions: async (transaction, revisions, localEntryIds) => {
      const newIds = new Set(revisions.map(({ id }) => id).filter((id) => !localEntryIds.has(id)));
      transaction.onCommit(() => (localEntryCount += newIds.size));
      // An edit lifts a refusal. An entry that waits for a retry keeps its delay.
      const changedItems = revisions
        .filter(({ id }) => !items.has(id) || isRefusal(items.get(id)!.failure))
        .map(({ id, trialId }) => createItem({ entryId: id, trialId }));
      await storeItems(transaction, changedItems);
    },
    recordResults: async (transaction, results) => {
      const { executor, onCommit } = transaction;
      const storedResults = results.filter((result) => !result.refusal);
      await updateUploadState(executor, storedResults, 'sent');
      await updateUploadState(
        executor,
        results.filter((result) => result.refusal),
        'refused',
      );
      const lastRefusals = new Map(results.map(({ body, refusal }) => [body.id, refusal]));
      const changedItems: QueueItem[] = [];
      const sentIds: string[] = [];
      for (const [entryId, state] of await selectEntryUploadStates(executor, [
        ...lastRefusals.keys(),
      ])) {
        const failure =
          state === 'refused' ? (lastRefusals.get(entryId) ?? { kind: 'refused' as const }) : null;
        if (state === 'sent') sentIds.push(entryId);
        else changedItems.push({ ...createItem(items.get(entryId)!), failure });
      }
      await storeItems(transaction, changedItems, sentIds);
      if (storedResults.length === 0) return;
      const success = { lastSuccessAtMs: clock.getTimeMs() };
      await updateDeviceState(executor, success);
      onCommit(() => status.setState(success));
    },
    recordFailure: (transaction, entryIds, failure, maxBatchSize) => {
      const nowMs = clock.getMonotonicMs();
      const changedItems = entryIds.map((entryId) => {
        const item = items.get(entryId)!;
        const failureCount = item.failureCount + 1;
        const retryAtMs = nowMs + getRetryDelayMs(failureCount);
        return {
          ...item,
          failure,
          failureCount,
          retryAtMs,
          maxBatchSize: maxBatchSize ?? item.maxBatchSize,
        };
      });
      return storeItems(transaction, changedItems);
    },
    requeueRefused: async (transaction) => {
      const entryIds = listIds((item) => isRefusal(item.failure));
      await requeueRefusedRevisions(transaction.executor, entryIds);
      await storeItems(
        transaction,
        entryIds.map((entryId) => createItem(items.get(entryId)!)),
      );
    },
    requeueAll: async ({ executor, onCommit }) => {
      await requeueLocalRevisions(executor);
      const { rows } = await selectQueue(executor);
      onCommit(() => {
        generation += 1;
        applyItems(rows, [...items.keys()]);
      });
    },
  };
}
