import type { ReactElement } from 'react';
import { SettingsScreen } from '../../components/settings/SettingsScreen';
import { useRouteParams } from '../../hooks/useRouteParams';

export default function SettingsRoute(): ReactElement {
  const { trialId } = useRouteParams<{ trialId?: string }>();
  return <SettingsScreen trialId={trialId} />;
}
