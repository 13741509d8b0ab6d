import ClockAlert from 'lucide-react-native/icons/clock-alert';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';
import { syncStrings } from '../../constants/strings/sync';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { Notice } from '../ui/Notice';

export function LowStorageWarning(): ReactElement | null {
  const freeBytes = useSyncStatus((status) => (status.isStorageLow ? status.freeBytes : null));
  if (freeBytes === null) return null;
  return (
    <Notice tone="warning" icon={HardDrive} message={syncStrings.formatLowStorage(freeBytes)} />
  );
}

export function DeviceWarnings(): ReactElement {
  const clockSkewMs = useSyncStatus((status) => status.clockSkewMs);
  const downloadFailure = useSyncStatus((status) => status.downloadFailure);
  return (
    <>
      <LowStorageWarning />
      {downloadFailure === 'storage-failed' && (
        <Notice tone="danger" message={syncStrings.downloadNotStored} />
      )}
      {clockSkewMs !== null && (
        <Notice
          tone="warning"
          icon={ClockAlert}
          message={syncStrings.formatClockSkew(clockSkewMs)}
        />
      )}
    </>
  );
}
