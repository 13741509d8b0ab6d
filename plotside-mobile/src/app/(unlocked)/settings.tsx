import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { SettingsScreen } from '../../components/settings/SettingsScreen';

export default function SettingsRoute(): ReactElement {
  const { trialId } = useLocalSearchParams<{ trialId?: string }>();
  return <SettingsScreen trialId={trialId} />;
}
