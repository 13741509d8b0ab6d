import { router } from 'expo-router';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { settingsStrings } from '../../constants/strings/settings';
import { syncStrings } from '../../constants/strings/sync';
import { useOrganisation, useRecorder } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { navigateBack } from '../../utils/navigation';
import { RecorderRow } from '../recorders/RecorderRow';
import { summariseSyncStatus } from '../sync/sync-summary';
import { ActionButton } from '../ui/ActionButton';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { ScreenLayout } from '../ui/ScreenLayout';
import { SectionLabel } from '../ui/SectionLabel';
import { DeviceInfoCard } from './DeviceInfoCard';
import { MapDownloadSection } from './MapDownloadSection';

/** `trialId` is the trial from whose map the screen was opened, if any. */
export function SettingsScreen({ trialId }: { trialId?: string }): ReactElement {
  const { session } = useOrganisation();
  const syncSummary = useSyncStatus(summariseSyncStatus);
  return (
    <ScreenLayout
      title={settingsStrings.title}
      onBack={navigateBack}
      footer={
        <ActionButton icon={Users} label={settingsStrings.switchRecorder} onPress={session.lock} />
      }
    >
      <RowGroup>
        <RecorderRow recorder={useRecorder()} subtitle={settingsStrings.recorderHint} />
        <ListRow
          icon={syncSummary.icon}
          iconTone={syncSummary.tone}
          title={syncStrings.title}
          subtitle={syncSummary.message}
          onPress={() => router.navigate('/sync')}
        />
        <ListRow
          icon={SatelliteDish}
          title={settingsStrings.receiver}
          subtitle={settingsStrings.receiverHint}
          onPress={() => router.navigate('/receiver')}
        />
      </RowGroup>
      <MapDownloadSection trialId={trialId} />
      <SectionLabel>{settingsStrings.deviceSection}</SectionLabel>
      <DeviceInfoCard />
    </ScreenLayout>
  );
}
