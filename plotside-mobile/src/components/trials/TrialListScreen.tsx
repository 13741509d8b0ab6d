import { router, useFocusEffect } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import Sprout from 'lucide-react-native/icons/sprout';
import { useCallback, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { settingsStrings } from '../../constants/strings/settings';
import { trialStrings } from '../../constants/strings/trials';
import { useOrganisation, useRecorder } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { listTrials } from '../../services/trial.service';
import { DeviceWarnings } from '../sync/DeviceWarnings';
import { EmptyDownloadView } from '../sync/EmptyDownloadView';
import { SyncBanner } from '../sync/SyncBanner';
import { RoundButton } from '../ui/RoundButton';
import { RowList } from '../ui/RowList';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ContinueCard } from './ContinueCard';
import { TrialRow } from './TrialRow';

export function TrialListScreen(): ReactElement {
  const { store, preloadTrials } = useOrganisation().trials;
  const trials = useStore(store, (state) => state.trials);
  const unsentCountByTrial = useSyncStatus((status) => status.unsentCountByTrial);
  useFocusEffect(
    useCallback(() => {
      const controller = new AbortController();
      void preloadTrials(controller.signal);
      return () => controller.abort();
    }, [preloadTrials]),
  );
  return (
    <ScreenLayout
      title={trialStrings.title}
      subtitle={useRecorder().displayName}
      trailing={
        <RoundButton
          icon={Settings}
          label={settingsStrings.title}
          onPress={() => router.navigate('/settings')}
        />
      }
      isScrollable={false}
    >
      <RowList
        items={listTrials(trials, unsentCountByTrial)}
        getKey={({ trial }) => trial.id}
        renderRow={(item) => <TrialRow {...item} />}
        header={
          <>
            <SyncBanner onPress={() => router.navigate('/sync')} />
            <DeviceWarnings />
            <ContinueCard />
          </>
        }
        empty={
          <EmptyDownloadView
            icon={Sprout}
            title={trialStrings.emptyTitle}
            reason={trialStrings.emptyReason}
          />
        }
      />
    </ScreenLayout>
  );
}
