import type { ReactElement } from 'react';
import { ReceiverScreen } from '../../components/position/ReceiverScreen';
import { useRouteParams } from '../../hooks/useRouteParams';

export default function ReceiverRoute(): ReactElement {
  const { trialId } = useRouteParams<{ trialId?: string }>();
  return <ReceiverScreen trialId={trialId} />;
}
