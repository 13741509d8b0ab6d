import { ENROLMENT_POLL_INTERVAL_MS, getRetryDelayMs } from '@plotside/core';
import { createBackgroundTask } from '../background-task';
import type { OrganisationContext, ReadonlyStore } from '../service-context';
import { downloadChanges, type DownloadDependencies } from './download.service';
import { canSync, type SyncStatus } from './sync-status';
import { createUnsentEntriesQuery, type UnsentEntriesQuery } from './unsent-entries';
import { uploadDueEntries } from './upload.service';

const DOWNLOAD_INTERVAL_MS = 60_000;
const STORAGE_CHECK_INTERVAL_MS = 60_000;
const LOW_STORAGE_BYTES = 500_000_000;
/** Keeps the upload's work out of the frames that show the next plot. */
const UPLOAD_DELAY_MS = 200;

export interface SyncService {
  store: ReadonlyStore<SyncStatus>;
  /** Failed entries first, then in upload order. */
  unsentEntriesQuery: UnsentEntriesQuery;
  /** Downloads, and attempts every unsent entry at once, refused ones included. */
  retryNow(): Promise<void>;
  scheduleUpload(): void;
  checkFreeStorage(): void;
  stop(): void;
}

/** Starts the background work, which continues while the app is locked. */
export function startSyncService(
  context: OrganisationContext,
  dependencies: DownloadDependencies,
): SyncService {
  const { connectivity, lifecycle, mediaFiles, database, device, reportError } = context;
  const { api, queue, status } = dependencies;
  let downloadFailureCount = 0;

  const uploadTask = createBackgroundTask(context, async () => {
    if (!canSync(status)) return Infinity;
    await uploadDueEntries(context, dependencies);
    return Math.max(queue.getNextDueDelayMs(), UPLOAD_DELAY_MS);
  });

  const downloadTask = createBackgroundTask(context, async () => {
    if (!canSync(status)) return Infinity;
    const generation = queue.getGeneration();
    await downloadChanges(context, dependencies).finally(() => {
      if (queue.getGeneration() !== generation) uploadTask.scheduleRun();
    });
    downloadFailureCount = status.getState().downloadFailure ? downloadFailureCount + 1 : 0;
    if (downloadFailureCount === 0) return DOWNLOAD_INTERVAL_MS;
    return Math.min(getRetryDelayMs(downloadFailureCount), DOWNLOAD_INTERVAL_MS);
  });

  const deviceCheckTask = createBackgroundTask(context, async () => {
    const { isOnline, isDeviceRemoved } = status.getState();
    if (!isOnline || !isDeviceRemoved) return Infinity;
    const result = await api.fetchDeviceStatus(device.token, device.deviceId);
    if (result.isOk && result.data.state === 'approved')
      status.setState({ isDeviceRemoved: false });
    return ENROLMENT_POLL_INTERVAL_MS;
  });

  const storageTask = createBackgroundTask(context, async () => {
    const freeBytes = await mediaFiles.getFreeBytes();
    status.setState({ freeBytes, isStorageLow: freeBytes < LOW_STORAGE_BYTES });
    return STORAGE_CHECK_INTERVAL_MS;
  });

  const tasks = [uploadTask, downloadTask, deviceCheckTask, storageTask];

  function runAllTasks(): void {
    queue.clearRetryDelays();
    tasks.forEach((task) => task.scheduleRun());
  }

  const subscriptions = [
    status.subscribe(({ isOnline, isDeviceRemoved }, previous) => {
      if (previous.isOnline && !isOnline) api.abortRequests();
      if (!previous.isOnline && isOnline) runAllTasks();
      if (previous.isDeviceRemoved && !isDeviceRemoved) runAllTasks();
      if (!previous.isDeviceRemoved && isDeviceRemoved)
        deviceCheckTask.scheduleRun(ENROLMENT_POLL_INTERVAL_MS);
    }),
    connectivity.subscribe((isOnline) => status.setState({ isOnline })),
    lifecycle.subscribe((isForeground) => {
      if (isForeground) runAllTasks();
    }),
  ];
  storageTask.scheduleRun();

  return {
    store: status,
    unsentEntriesQuery: createUnsentEntriesQuery(context, dependencies),
    retryNow: async () => {
      await database.write(queue.requeueRefused).catch(reportError);
      runAllTasks();
    },
    scheduleUpload: () => uploadTask.scheduleRun(UPLOAD_DELAY_MS),
    checkFreeStorage: () => storageTask.scheduleRun(),
    stop: () => {
      tasks.forEach((task) => task.stop());
      subscriptions.forEach((unsubscribe) => unsubscribe());
      status.setState({ isOnline: false });
      api.abortRequests();
    },
  };
}
