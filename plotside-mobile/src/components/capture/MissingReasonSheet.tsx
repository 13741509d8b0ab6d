import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { captureStrings } from '../../constants/strings/capture';
import { missingReasonFormSchema } from '../../services/capture/form-schemas';
import { ActionButton } from '../ui/ActionButton';
import { SheetDialog } from '../ui/SheetDialog';
import { CategoryKeys } from './CategoryKeys';
import { FormTextField } from './FormTextField';

interface MissingReasonSheetProps {
  onSelect(reason: string): void;
  onClose(): void;
}

function OtherReasonField({ onSelect }: Pick<MissingReasonSheetProps, 'onSelect'>): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(missingReasonFormSchema),
    defaultValues: { reason: '' },
  });
  const submitReason = (): Promise<void> => handleSubmit(({ reason }) => onSelect(reason))();
  return (
    <FormTextField
      control={control}
      name="reason"
      label={captureStrings.otherReason}
      onSubmitEditing={submitReason}
      trailing={
        <ActionButton variant="secondary" label={captureStrings.save} onPress={submitReason} />
      }
    />
  );
}

export function MissingReasonSheet({ onSelect, onClose }: MissingReasonSheetProps): ReactElement {
  return (
    <SheetDialog
      title={captureStrings.missingReasonTitle}
      onClose={onClose}
      footer={<OtherReasonField onSelect={onSelect} />}
    >
      <CategoryKeys categories={captureStrings.missingReasons} onSelect={onSelect} />
    </SheetDialog>
  );
}
