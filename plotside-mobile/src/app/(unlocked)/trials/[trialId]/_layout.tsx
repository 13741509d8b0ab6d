import type { ReactElement } from 'react';
import { TrialLayout } from '../../../../components/map/TrialLayout';
import { ScreenStack } from '../../../../components/ui/ScreenStack';
import { useRouteParams } from '../../../../hooks/useRouteParams';

export const unstable_settings = { anchor: 'index' };

export default function TrialRouteLayout(): ReactElement {
  const { trialId } = useRouteParams<{ trialId: string }>();
  return (
    <TrialLayout trialId={trialId}>
      <ScreenStack />
    </TrialLayout>
  );
}
