import { isRefusal, MAX_BATCH_SIZE, shouldHalveBatch, type SyncFailure } from '@plotside/core';
import type { Transaction } from '../../database/database';
import {
  markMediaUploaded,
  renumberRevision,
  selectPendingUploads,
  type MediaRow,
  type QueuedRevision,
} from '../../database/queue-queries';
import type { ApiService } from '../api.service';
import type { ObservationService } from '../entries/observation.service';
import type { OrganisationContext } from '../service-context';
import { canSync, type SyncStatusStore } from './sync-status';
import type { RevisionResult, UploadQueue } from './upload-queue';

/** After this many failed requests in a row, a long queue stops flooding a failing server. */
const THROTTLE_FAILURE_COUNT = 10;
const THROTTLE_DELAY_MS = 1_000;

export interface UploadDependencies {
  api: ApiService;
  queue: UploadQueue;
  status: SyncStatusStore;
  observations: ObservationService;
}

/** Two phones whose clocks are behind an entry's `revisedAt` give their edits the same identity. */
function hasIdentityCollision({ body, refusal }: RevisionResult): boolean {
  return refusal?.code === 'revision_conflict' && body.revision > 1;
}

/** Attempts each entry that is due now once, in order, with its photos first. */
export async function uploadDueEntries(
  { database, clock, mediaFiles, device, getMediaPath }: OrganisationContext,
  { api, queue, status, observations }: UploadDependencies,
): Promise<void> {
  const dueIds = queue.listDueIds();
  const generation = queue.getGeneration();
  const attemptedIds = new Set<string>();
  /** Entries whose later revisions must wait, because an earlier one failed. */
  const blockedIds = new Set<string>();
  let batchSizeLimit = MAX_BATCH_SIZE;
  /** The size of the last batch if the server answered it, else 0. */
  let answeredBatchSize = 0;
  let consecutiveFailureCount = 0;
  let isInterrupted = false;

  const isCurrent = (): boolean => queue.getGeneration() === generation;
  const canContinue = (): boolean => !isInterrupted && isCurrent() && canSync(status);

  function publishProgress(attemptedRevisions: readonly QueuedRevision[]): void {
    for (const { body } of attemptedRevisions) attemptedIds.add(body.id);
    status.setState({
      uploadProgress: { completedCount: attemptedIds.size, totalCount: dueIds.length },
    });
  }

  function writeIfCurrent(operation: (transaction: Transaction) => Promise<void>): Promise<void> {
    return database.write(async (transaction) => {
      if (isCurrent()) await operation(transaction);
    });
  }

  async function recordResults(results: RevisionResult[]): Promise<void> {
    await writeIfCurrent(async (transaction) => {
      for (const result of results.filter(hasIdentityCollision)) {
        const revision = await renumberRevision(transaction.executor, result);
        transaction.onCommit(() => observations.applyRevisions([revision]));
      }
      await queue.recordResults(
        transaction,
        results.filter((result) => !hasIdentityCollision(result)),
      );
    });
    publishProgress(results);
  }

  async function recordFailure(
    revisions: QueuedRevision[],
    failure: SyncFailure | null,
    maxBatchSize?: number,
  ): Promise<void> {
    if (failure?.kind === 'unauthorised') status.setState({ isDeviceRemoved: true });
    if (!failure || !canContinue()) {
      isInterrupted = true;
      return;
    }
    if (isRefusal(failure)) {
      return recordResults(revisions.map((revision) => ({ ...revision, refusal: failure })));
    }
    const entryIds = [...new Set(revisions.map(({ body }) => body.id))];
    for (const entryId of entryIds) blockedIds.add(entryId);
    await writeIfCurrent((transaction) =>
      queue.recordFailure(transaction, entryIds, failure, maxBatchSize),
    );
    if (++consecutiveFailureCount >= THROTTLE_FAILURE_COUNT) {
      await new Promise<void>((resolve) => clock.startTimer(resolve, THROTTLE_DELAY_MS));
    }
  }

  async function uploadBatch(candidates: QueuedRevision[]): Promise<void> {
    const batch = candidates.filter(({ body }) => !blockedIds.has(body.id));
    if (batch.length === 0 || !canContinue()) return;
    const response = await api.uploadRevisions(
      device.token,
      batch.map(({ body }) => body),
    );
    answeredBatchSize = response.isOk ? batch.length : 0;
    if (response.isOk) {
      consecutiveFailureCount = 0;
      batchSizeLimit = Math.min(batchSizeLimit * 2, MAX_BATCH_SIZE);
      return recordResults(
        response.data.map((result, index) => ({
          ...batch[index]!,
          refusal:
            result.status === 'stored'
              ? null
              : { kind: 'refused', code: result.code, message: result.message },
        })),
      );
    }
    const { failure } = response;
    const halfSize = Math.ceil(batch.length / 2);
    const isHalved = failure !== null && shouldHalveBatch(failure);
    if (isHalved) batchSizeLimit = halfSize;
    if (batch.length > 1 && (isRefusal(failure) || failure?.status === 413)) {
      // The answer faults no particular revision, and waiting would not change it.
      await uploadBatch(batch.slice(0, halfSize));
      return uploadBatch(batch.slice(halfSize));
    }
    return recordFailure(batch, failure, isHalved ? halfSize : undefined);
  }

  /** Returns whether `revision`, which names the photo, may follow. */
  async function uploadPhoto(
    { id, entryId, bytes, remoteKey }: MediaRow,
    revision: QueuedRevision,
  ): Promise<boolean> {
    const path = getMediaPath(id);
    if (!(await mediaFiles.getFileUri(path))) {
      // The server decides whether it still holds a photo that it confirmed before.
      if (remoteKey) return true;
      await recordFailure([revision], { kind: 'missing-file' });
      return false;
    }
    if (blockedIds.has(entryId) || !canContinue()) return false;
    const progress = { entryId, transferredBytes: 0, totalBytes: bytes };
    status.setState({ mediaProgress: progress });
    const response = await api.uploadMedia(
      device.token,
      { id, path, bytes },
      (transferredBytes) => {
        if (status.getState().mediaProgress?.entryId !== entryId) return;
        status.setState({ mediaProgress: { ...progress, transferredBytes } });
      },
    );
    status.setState({ mediaProgress: null });
    if (response.isOk)
      await writeIfCurrent(({ executor }) =>
        markMediaUploaded(executor, id, response.data.remoteKey),
      );
    else await recordFailure([revision], response.failure);
    return response.isOk;
  }

  async function uploadEntries(entryIds: string[]): Promise<void> {
    const { queuedRevisions, pendingMedia } = await database.read((executor) =>
      selectPendingUploads(executor, entryIds),
    );
    const pendingPhotos = new Map(pendingMedia.map((photo) => [photo.id, photo]));
    const batch: QueuedRevision[] = [];
    let entrySizeLimit = MAX_BATCH_SIZE;

    async function uploadPhotos(revision: QueuedRevision): Promise<boolean> {
      for (const mediaId of revision.body.mediaIds) {
        const photo = pendingPhotos.get(mediaId);
        if (!photo) continue;
        // Earlier entries go first, so that they do not wait for a slow transfer.
        await uploadBatch(batch.splice(0));
        if (!(await uploadPhoto(photo, revision))) return false;
        pendingPhotos.delete(mediaId);
      }
      return true;
    }

    for (const revision of queuedRevisions) {
      if (!canContinue()) return;
      const { id, deleted, mediaIds } = revision.body;
      if (!deleted && mediaIds.length > 0 && !(await uploadPhotos(revision))) continue;
      const ownSizeLimit = queue.getMaxBatchSize(id);
      // A day of timeouts leaves every entry's limit at 1, so each answer doubles the size again.
      const sizeLimit = Math.max(Math.min(entrySizeLimit, ownSizeLimit), answeredBatchSize * 2);
      if (batch.length >= Math.min(batchSizeLimit, sizeLimit)) await uploadBatch(batch.splice(0));
      entrySizeLimit = batch.length === 0 ? ownSizeLimit : Math.min(entrySizeLimit, ownSizeLimit);
      batch.push(revision);
    }
    await uploadBatch(batch);
  }

  if (dueIds.length === 0) return;
  publishProgress([]);
  try {
    for (let start = 0; start < dueIds.length && canContinue(); start += MAX_BATCH_SIZE) {
      await uploadEntries(dueIds.slice(start, start + MAX_BATCH_SIZE));
    }
  } finally {
    status.setState({ uploadProgress: null });
  }
}
