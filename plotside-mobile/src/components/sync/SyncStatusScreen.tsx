import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { syncStrings } from '../../constants/strings/sync';
import { useOrganisation } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { navigateBack } from '../../utils/navigation';
import { ActionButton } from '../ui/ActionButton';
import { MessageView } from '../ui/MessageView';
import { Notice } from '../ui/Notice';
import { ScreenLayout } from '../ui/ScreenLayout';
import { DeviceWarnings } from './DeviceWarnings';
import { describeConnectionProblem } from './sync-summary';
import { SyncCounts } from './SyncCounts';
import { UnsentEntryList } from './UnsentEntryList';

export function SyncStatusScreen(): ReactElement {
  const { sync } = useOrganisation();
  const { isOnline, isBusy, lastSuccessAtMs, connectionProblem } = useSyncStatus((status) => ({
    isOnline: status.isOnline,
    isBusy: status.isDownloading || status.uploadProgress !== null,
    lastSuccessAtMs: status.lastSuccessAtMs,
    connectionProblem: describeConnectionProblem(status),
  }));
  return (
    <ScreenLayout
      title={syncStrings.title}
      subtitle={
        lastSuccessAtMs === null
          ? syncStrings.neverSynced
          : syncStrings.formatLastSuccess(lastSuccessAtMs)
      }
      onBack={navigateBack}
      isScrollable={false}
      footer={
        <ActionButton
          icon={RefreshCw}
          label={syncStrings.retryNow}
          busyLabel={isBusy && syncStrings.syncing}
          disabledReason={!isOnline && syncStrings.retryOffline}
          onPress={sync.retryNow}
        />
      }
    >
      <UnsentEntryList
        header={
          <>
            <SyncCounts />
            {connectionProblem !== null && (
              <Notice tone="neutral" icon={CloudOff} message={connectionProblem} />
            )}
            <DeviceWarnings />
          </>
        }
        empty={
          <MessageView
            icon={CloudCheck}
            tone="success"
            title={syncStrings.allSentTitle}
            reason={syncStrings.allSentReason}
          />
        }
      />
    </ScreenLayout>
  );
}
