import { formatInteger, type SyncFailure } from '@plotside/core';
import { formatBytes, formatDateTime, formatDuration } from '../../utils/format';
import { commonStrings } from './common';

const { formatEntryCount } = commonStrings;

export const syncStrings = {
  title: 'Sync status',
  retryNow: 'Retry now',
  syncing: 'Syncing…',
  retryOffline: 'Sends when signal returns',
  unsentSection: 'Not sent yet',
  allSentTitle: 'Nothing waiting',
  allSentReason: 'Everything recorded on this phone is on the server.',
  neverSynced: 'Not synced yet',
  formatLastSuccess: (timeMs: number): string => `Last synced ${formatDateTime(timeMs)}`,

  allSent: 'Everything is sent',
  offline: 'Offline',
  unreachable: "Can't reach server",
  downloadNotStored: 'Updates couldn’t be saved on this phone',
  formatWaiting: (count: number): string => `${formatEntryCount(count)} waiting`,
  formatFailed: (count: number): string => `${formatEntryCount(count)} failed to send`,
  formatUploadProgress: (completedCount: number, totalCount: number): string =>
    `Sending: ${formatInteger(completedCount)} of ${formatInteger(totalCount)} done`,
  formatLowStorage: (freeBytes: number): string =>
    `Only ${formatBytes(freeBytes)} of storage is free. Free some space, or new entries may not save.`,
  formatClockSkew: (skewMs: number): string =>
    `This phone’s clock is ${formatDuration(Math.abs(skewMs) / 1000)} ${skewMs > 0 ? 'fast' : 'slow'}. Entries carry its time, so correct it in the phone’s settings.`,

  formatDeletion: (title: string): string => `Deletion of ${title}`,
  waitingForSignal: 'Waiting for signal',
  waitingForEnrolment: 'Waiting for this phone to be enrolled again',
  waitingInQueue: 'In the queue',
  sendingPhoto: 'Sending the photo',
  formatNextAttempt: (seconds: number): string => `Next attempt in ${formatDuration(seconds)}`,
  failures: {
    timeout: 'The server took too long to answer',
    network: "Can't reach server",
    server: 'The server had a problem',
    unauthorised: 'The server didn’t recognise this phone',
    refused: 'Refused by the server',
    'missing-file': 'The photo is no longer on this phone',
  } satisfies Record<SyncFailure['kind'], string>,

  notDownloadedTitle: 'Nothing downloaded yet',
  notDownloadedReason:
    'This phone needs to reach the server once, to get your organisation’s members and trials.',
  checkAgain: 'Check again',
};
