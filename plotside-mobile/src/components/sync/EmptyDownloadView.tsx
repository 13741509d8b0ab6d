import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { syncStrings } from '../../constants/strings/sync';
import { useOrganisation } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { MessageView } from '../ui/MessageView';
import { RowSkeletons } from '../ui/RowSkeletons';

interface EmptyDownloadViewProps {
  icon: LucideIcon;
  title: string;
  reason: string;
}

/** The empty state of a downloaded list. Before the first download, it says that instead. */
export function EmptyDownloadView(emptyState: EmptyDownloadViewProps): ReactElement {
  const { sync } = useOrganisation();
  const { hasDownloaded, isDownloading, isOnline, downloadFailure } = useSyncStatus(
    (status) => status,
  );
  const action = {
    label: syncStrings.checkAgain,
    busyLabel: isDownloading && syncStrings.syncing,
    disabledReason: !isOnline && syncStrings.offline,
    onPress: sync.retryNow,
  };
  if (hasDownloaded) return <MessageView {...emptyState} action={action} />;
  if (isOnline && !downloadFailure) return <RowSkeletons />;
  return (
    <MessageView
      icon={CloudOff}
      tone="neutral"
      title={syncStrings.notDownloadedTitle}
      reason={syncStrings.notDownloadedReason}
      action={action}
    />
  );
}
