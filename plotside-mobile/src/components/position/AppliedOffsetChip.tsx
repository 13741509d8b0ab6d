import type { LocalPoint } from '@plotside/core';
import Move from 'lucide-react-native/icons/move';
import { useState, type ReactElement } from 'react';
import { positionCheckStrings } from '../../constants/strings/position';
import { useTrialPosition, useTrialPositionService } from '../../hooks/useTrialPosition';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { MapChip } from './MapChip';

function OffsetChip({ offset, onRemove }: { offset: LocalPoint; onRemove(): void }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MapChip
        icon={Move}
        tone="brand"
        label={positionCheckStrings.formatOffsetChip(offset)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ConfirmSheet
          title={positionCheckStrings.appliedTitle}
          message={positionCheckStrings.formatApplied(offset)}
          action={{
            label: positionCheckStrings.removeOffset,
            variant: 'danger',
            onPress: onRemove,
          }}
          cancelLabel={positionCheckStrings.keepOffset}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function AppliedOffsetChip(): ReactElement | null {
  const { savePositionCheck } = useTrialPositionService();
  const offset = useTrialPosition((state) => state.offset);
  const receiverId = useTrialPosition((state) => state.receiverId);
  if (!offset || !receiverId) return null;
  return <OffsetChip offset={offset} onRemove={() => savePositionCheck(receiverId, null)} />;
}
