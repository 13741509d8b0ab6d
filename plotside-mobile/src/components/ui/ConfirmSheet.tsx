import type { ReactElement, ReactNode } from 'react';
import { commonStrings } from '../../constants/strings/common';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { SheetDialog } from './SheetDialog';

interface ConfirmSheetProps {
  title: string;
  message: string;
  action: ActionButtonProps;
  cancelLabel?: string;
  onClose(): void;
  /** Content below `message`, such as the reason for a failure. */
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  action,
  cancelLabel = commonStrings.cancel,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <SheetDialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <ActionButton {...action} />
          <ActionButton variant="text" isCompact label={cancelLabel} onPress={onClose} />
        </>
      }
    >
      <AppText tone="secondary">{message}</AppText>
      {children}
    </SheetDialog>
  );
}
