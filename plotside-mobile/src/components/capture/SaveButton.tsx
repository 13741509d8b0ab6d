import type { ReactElement } from 'react';
import { captureStrings } from '../../constants/strings/capture';
import { ActionButton } from '../ui/ActionButton';

interface SaveButtonProps {
  entryForm: { isSaving: boolean; saveForm(): void };
  label?: string;
  className?: string;
}

export function SaveButton({
  entryForm,
  label = captureStrings.save,
  className,
}: SaveButtonProps): ReactElement {
  return (
    <ActionButton
      label={label}
      busyLabel={entryForm.isSaving && captureStrings.saving}
      onPress={entryForm.saveForm}
      className={className}
    />
  );
}
