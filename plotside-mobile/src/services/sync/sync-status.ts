import { createStore, type StoreApi } from 'zustand/vanilla';

/** Counts are of entries that this phone wrote, not of revisions or files. */
export interface SyncStatus {
  sentCount: number;
  waitingCount: number;
  failedCount: number;
  unsentCountByTrial: ReadonlyMap<string, number>;
  isOnline: boolean;
  /** Set while the uploader works through the due entries. */
  uploadProgress: { completedCount: number; totalCount: number } | null;
  /** Set while a photo uploads. */
  mediaProgress: { entryId: string; transferredBytes: number; totalBytes: number } | null;
  isDownloading: boolean;
  /** False until the members and the first trials have arrived. */
  hasDownloaded: boolean;
  /** Why the last download failed; null if it completed. */
  downloadFailure: 'unreachable' | 'storage-failed' | null;
  lastSuccessAtMs: number | null;
  /** How far the phone's clock is ahead of the server's; null while within 5 minutes. */
  clockSkewMs: number | null;
  freeBytes: number | null;
  isStorageLow: boolean;
  /** The server answered 401, and has not confirmed the device since. */
  isDeviceRemoved: boolean;
}

export type SyncStatusStore = StoreApi<SyncStatus>;

export function createSyncStatusStore(
  storedStatus: Pick<SyncStatus, 'hasDownloaded' | 'lastSuccessAtMs' | 'isDeviceRemoved'>,
): SyncStatusStore {
  return createStore<SyncStatus>(() => ({
    sentCount: 0,
    waitingCount: 0,
    failedCount: 0,
    unsentCountByTrial: new Map(),
    isOnline: false,
    uploadProgress: null,
    mediaProgress: null,
    isDownloading: false,
    downloadFailure: null,
    clockSkewMs: null,
    freeBytes: null,
    isStorageLow: false,
    ...storedStatus,
  }));
}

export function canSync(status: SyncStatusStore): boolean {
  const { isOnline, isDeviceRemoved } = status.getState();
  return isOnline && !isDeviceRemoved;
}

export function getUnsentCount({ waitingCount, failedCount }: SyncStatus): number {
  return waitingCount + failedCount;
}
