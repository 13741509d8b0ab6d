import type { SyncFailure, TrialSyncPage } from '@plotside/core';
import { selectDeviceState, updateDeviceState } from '../../database/device-queries';
import { insertRevisions, upsertSampleStatuses } from '../../database/revision-queries';
import {
  advanceEntryCursor,
  resetEntryCursors,
  selectEntryCursor,
} from '../../database/trial-queries';
import type { RecorderService } from '../device/recorder.service';
import { invalidateEntryQueries } from '../query-client';
import type { OrganisationContext } from '../service-context';
import type { TrialService } from '../trial.service';
import { canSync, getUnsentCount } from './sync-status';
import type { UploadDependencies } from './upload.service';

const MAX_CLOCK_SKEW_MS = 5 * 60_000;

export interface DownloadDependencies extends UploadDependencies {
  trials: TrialService;
  recorders: RecorderService;
}

type DownloadResult = 'complete' | 'aborted' | SyncFailure;

/** The server wrote `dateHeader` at an unknown time within the request's `durationMs`. */
function computeClockSkewMs(dateHeader: string, nowMs: number, durationMs: number): number | null {
  const skewMs = nowMs - Date.parse(dateHeader);
  return skewMs < -MAX_CLOCK_SKEW_MS || skewMs - durationMs > MAX_CLOCK_SKEW_MS ? skewMs : null;
}

/** Downloads members, changed trials and new revisions. Each page commits with its cursor. */
export async function downloadChanges(
  context: OrganisationContext,
  { api, queue, status, observations, trials, recorders }: DownloadDependencies,
): Promise<void> {
  const { database, clock, device } = context;

  function resetSyncState(serverEpoch: string): Promise<void> {
    return database.write(async (transaction) => {
      await updateDeviceState(transaction.executor, { serverEpoch, trialCursor: '' });
      await resetEntryCursors(transaction.executor);
      await queue.requeueAll(transaction);
    });
  }

  function storeTrialPage(page: TrialSyncPage): Promise<void> {
    return database.write(async (transaction) => {
      await trials.storeTrials(transaction, page);
      await recorders.storeMembers(transaction, page.members);
      await updateDeviceState(transaction.executor, {
        serverEpoch: page.serverEpoch,
        trialCursor: page.cursor,
      });
      transaction.onCommit(() => status.setState({ hasDownloaded: true }));
    });
  }

  async function downloadTrials(): Promise<DownloadResult> {
    for (;;) {
      const { trialCursor: since, serverEpoch } = (await database.read(selectDeviceState))!;
      if (!canSync(status)) return 'aborted';
      const startedAtMs = clock.getMonotonicMs();
      const result = await api.fetchTrials(device.token, {
        since,
        unsentEntryCount: getUnsentCount(status.getState()),
      });
      if (!result.isOk) return result.failure ?? 'aborted';
      const { data: page, dateHeader } = result;
      if (dateHeader) {
        const durationMs = clock.getMonotonicMs() - startedAtMs;
        status.setState({
          clockSkewMs: computeClockSkewMs(dateHeader, clock.getTimeMs(), durationMs),
        });
      }
      if (serverEpoch !== null && serverEpoch !== page.serverEpoch) {
        await resetSyncState(page.serverEpoch);
        continue;
      }
      const isUnchanged =
        serverEpoch !== null && page.cursor === since && recorders.hasSameMembers(page.members);
      if (!isUnchanged) await storeTrialPage(page);
      if (!page.hasMore) return 'complete';
    }
  }

  async function downloadEntries(trialId: string): Promise<DownloadResult> {
    for (;;) {
      const since = await database.read((executor) => selectEntryCursor(executor, trialId));
      if (!canSync(status)) return 'aborted';
      const result = await api.fetchEntries(device.token, { trialId, since });
      if (!result.isOk) {
        // A restored server lacks the trials that were published after its backup.
        return result.failure?.code === 'unknown_trial'
          ? 'complete'
          : (result.failure ?? 'aborted');
      }
      const { entries, sampleStatuses, cursor, hasMore } = result.data;
      if (cursor !== since || sampleStatuses.length > 0) {
        await database.write(async ({ executor, onCommit }) => {
          await insertRevisions(executor, entries, null);
          await upsertSampleStatuses(executor, sampleStatuses);
          await advanceEntryCursor(executor, trialId, since, cursor);
          onCommit(() => invalidateEntryQueries(context));
          onCommit(() => observations.applyRevisions(entries));
        });
      }
      if (!hasMore) return 'complete';
    }
  }

  async function downloadAll(): Promise<DownloadResult> {
    let overallResult = await downloadTrials();
    if (overallResult !== 'complete') return overallResult;
    for (const trial of trials.store.getState().trials.filter(({ archived }) => !archived)) {
      const result = await downloadEntries(trial.id);
      if (result === 'complete') continue;
      if (result === 'aborted' || result.kind === 'unauthorised') return result;
      // One trial's failure does not withhold the other trials' entries.
      overallResult = result;
    }
    return overallResult;
  }

  status.setState({ isDownloading: true });
  try {
    const result = await downloadAll();
    if (result === 'complete') {
      const lastSuccessAtMs = clock.getTimeMs();
      await database.write(({ executor }) => updateDeviceState(executor, { lastSuccessAtMs }));
      status.setState({ lastSuccessAtMs, downloadFailure: null });
    } else if (result !== 'aborted') {
      status.setState(
        result.kind === 'unauthorised'
          ? { isDeviceRemoved: true }
          : { downloadFailure: 'unreachable' },
      );
    }
  } catch (error) {
    status.setState({ downloadFailure: 'storage-failed' });
    throw error;
  } finally {
    status.setState({ isDownloading: false });
  }
}
