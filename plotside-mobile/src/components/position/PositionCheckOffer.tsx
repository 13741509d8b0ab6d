import type { ReactElement } from 'react';
import { positionCheckStrings } from '../../constants/strings/position';
import { useTrialPosition, useTrialPositionService } from '../../hooks/useTrialPosition';
import { PromptCard } from './PromptCard';
import { openPositionCheck } from './position-check-route';

export function PositionCheckOffer(): ReactElement | null {
  const { trialId, savePositionCheck } = useTrialPositionService();
  const receiverId = useTrialPosition((state) => (state.isCheckOffered ? state.receiverId : null));
  if (!receiverId) return null;
  return (
    <PromptCard
      {...positionCheckStrings.offer}
      action={{ label: positionCheckStrings.startCheck, onPress: () => openPositionCheck(trialId) }}
      onDismiss={() => savePositionCheck(receiverId, null)}
    />
  );
}
