import { useQuery } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { mapStrings } from '../../constants/strings/map';
import { useOrganisation } from '../../hooks/useServices';
import { navigateBack } from '../../utils/navigation';
import { MessageView } from '../ui/MessageView';
import { QueryView } from '../ui/QueryView';
import { ScreenLayout } from '../ui/ScreenLayout';
import { TrialProviders } from './TrialProviders';

interface TrialLayoutProps {
  trialId: string;
  children: ReactNode;
}

/** Reads a trial from the phone, and renders `children` with it. */
export function TrialLayout({ trialId, children }: TrialLayoutProps): ReactElement {
  const { trials } = useOrganisation();
  const name = useStore(
    trials.store,
    (state) => state.trials.find(({ id }) => id === trialId)?.name,
  );
  const query = useQuery({ ...trials.getTrialQuery(trialId), enabled: name !== undefined });

  if (query.data) {
    return (
      <TrialProviders key={trialId} openTrial={query.data}>
        {children}
      </TrialProviders>
    );
  }
  return (
    <ScreenLayout title={name ?? mapStrings.unknownTrialHeading} onBack={navigateBack}>
      {name === undefined ? (
        <MessageView
          icon={SearchX}
          title={mapStrings.unknownTrialTitle}
          reason={mapStrings.unknownTrialReason}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </ScreenLayout>
  );
}
