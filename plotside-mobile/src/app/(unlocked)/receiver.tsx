import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReceiverScreen } from '../../components/position/ReceiverScreen';

export default function ReceiverRoute(): ReactElement {
  const { trialId } = useLocalSearchParams<{ trialId?: string }>();
  return <ReceiverScreen trialId={trialId} />;
}
