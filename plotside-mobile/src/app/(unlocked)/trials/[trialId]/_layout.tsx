import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { TrialLayout } from '../../../../components/map/TrialLayout';
import { ScreenStack } from '../../../../components/ui/ScreenStack';

export const unstable_settings = { anchor: 'index' };

export default function TrialRouteLayout(): ReactElement {
  const { trialId } = useLocalSearchParams<{ trialId: string }>();
  return (
    <TrialLayout trialId={trialId}>
      <ScreenStack />
    </TrialLayout>
  );
}
