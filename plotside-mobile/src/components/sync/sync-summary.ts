import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { syncStrings } from '../../constants/strings/sync';
import type { Tone } from '../../constants/tones';
import { getUnsentCount, type SyncStatus } from '../../services/sync/sync-status';

export interface SyncSummary {
  icon: LucideIcon;
  tone: Tone;
  message: string;
}

/** Returns why the server cannot be reached, or null if it can. */
export function describeConnectionProblem({
  isOnline,
  downloadFailure,
}: SyncStatus): string | null {
  if (!isOnline) return syncStrings.offline;
  return downloadFailure === 'unreachable' ? syncStrings.unreachable : null;
}

export function summariseSyncStatus(status: SyncStatus): SyncSummary {
  const { failedCount, waitingCount, uploadProgress } = status;
  if (uploadProgress) {
    const message = syncStrings.formatUploadProgress(
      uploadProgress.completedCount,
      uploadProgress.totalCount,
    );
    return { icon: CloudUpload, tone: 'brand', message };
  }
  const connectionProblem = describeConnectionProblem(status);
  const message = [
    connectionProblem,
    failedCount > 0 && syncStrings.formatFailed(failedCount),
    waitingCount > 0 && syncStrings.formatWaiting(waitingCount),
    getUnsentCount(status) === 0 && syncStrings.allSent,
  ]
    .filter(Boolean)
    .join(' · ');
  if (failedCount > 0) return { icon: CloudAlert, tone: 'danger', message };
  if (connectionProblem) return { icon: CloudOff, tone: 'neutral', message };
  if (waitingCount > 0) return { icon: CloudUpload, tone: 'brand', message };
  return { icon: CloudCheck, tone: 'success', message };
}
