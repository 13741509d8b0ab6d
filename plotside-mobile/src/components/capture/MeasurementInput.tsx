import { applyKeypadKey, isOutOfRange, parseDecimal, type Trait } from '@plotside/core';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { entryStrings } from '../../constants/strings/entries';
import type { EntryForm } from '../../hooks/useEntryForm';
import { useIsSettled } from '../../hooks/useIsSettled';
import type { MeasurementValues } from '../../services/capture/form-schemas';
import { formatDate } from '../../utils/format';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { CategoryKeys } from './CategoryKeys';
import { DateKeys } from './DateKeys';
import { KeyboardScannerInput } from './KeyboardScannerInput';
import { NumberPad } from './NumberPad';
import { RangeNotice } from './RangeNotice';
import { SaveButton } from './SaveButton';
import { ScannableField } from './ScannableField';
import { ValueDisplay } from './ValueDisplay';

const TYPING_PAUSE_MS = 700;

interface MeasurementInputProps {
  entryForm: EntryForm<MeasurementValues>;
  trait: Trait;
  today: string;
  saveLabel: string;
  isSheetOpen: boolean;
  onCannotScore(): void;
}

/** The value, the input for its trait's type and the save button, within reach of one thumb. */
export function MeasurementInput({
  entryForm,
  trait,
  today,
  saveLabel,
  isSheetOpen,
  onCannotScore,
}: MeasurementInputProps): ReactElement {
  const { control, getValues, setValue, clearErrors } = entryForm.form;
  const {
    field: { value },
    fieldState: { error },
  } = useController({ control, name: 'value' });
  const missingReason = useWatch({ control, name: 'missingReason' });
  const missingText = missingReason && entryStrings.formatMissingValue(missingReason);
  const number = parseDecimal(value) ?? NaN;
  const isSettled = useIsSettled(value, TYPING_PAUSE_MS);
  // The 8 of 87 is below a minimum of 50, and a warning on every plot would soon be ignored.
  const isFlagged =
    isOutOfRange(trait, number) && (isSettled || number > (trait.expectedMax ?? Infinity));

  function changeValue(text: string): void {
    setValue('value', text);
    if (getValues('missingReason')) setValue('missingReason', '');
    clearErrors();
  }

  function saveValue(text: string): void {
    if (text) changeValue(text);
    void entryForm.saveForm();
  }

  const cannotScoreButton = (
    <ActionButton
      variant="secondary"
      label={captureStrings.cannotScore}
      isCompact={trait.type !== 'text'}
      onPress={onCannotScore}
    />
  );

  if (trait.type === 'text') {
    return (
      <>
        <ScannableField
          autoFocus
          autoCapitalize="sentences"
          submitBehavior="submit"
          label={captureStrings.value}
          placeholder={missingText}
          scanLabel={captureStrings.scanValue}
          value={value}
          errorMessage={error?.message}
          onChangeText={changeValue}
          onScan={changeValue}
          onSubmitText={saveValue}
        />
        <View className="flex-row gap-2">
          {cannotScoreButton}
          <SaveButton entryForm={entryForm} label={saveLabel} className="flex-1" />
        </View>
      </>
    );
  }

  return (
    <>
      {error?.message !== undefined && <Notice tone="danger" message={error.message} />}
      {isFlagged && <RangeNotice trait={trait} />}
      <View className="flex-row items-center gap-2">
        <ValueDisplay
          text={missingText || (trait.type === 'date' && value ? formatDate(value) : value)}
          unit={trait.type === 'numeric' && !missingText ? trait.unit : undefined}
          placeholder={captureStrings.valuePrompts[trait.type]}
          isFlagged={isFlagged}
        />
        {cannotScoreButton}
      </View>
      {trait.type === 'categorical' && (
        <CategoryKeys
          categories={trait.categories ?? []}
          selectedCategory={value}
          onSelect={changeValue}
        />
      )}
      {trait.type === 'date' && (
        <DateKeys today={today} selectedDay={value} onSelect={changeValue} />
      )}
      {trait.type === 'numeric' ? (
        <>
          <NumberPad
            submitLabel={saveLabel}
            onKeyPress={(key) => changeValue(applyKeypadKey(getValues('value'), key))}
            onSubmit={entryForm.saveForm}
          />
          <KeyboardScannerInput
            isEnabled={!isSheetOpen}
            value={value}
            onChangeText={changeValue}
            onScan={saveValue}
          />
        </>
      ) : (
        <SaveButton entryForm={entryForm} label={saveLabel} />
      )}
    </>
  );
}
