import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { useAdapters } from '../../hooks/useAdapters';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useIsSettled } from '../../hooks/useIsSettled';
import { useOrganisation } from '../../hooks/useServices';
import type { CaptureSession } from '../../services/capture/capture-session';
import { sampleFormSchema } from '../../services/capture/form-schemas';
import { formatDate } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { SegmentedChoice } from '../ui/SegmentedChoice';
import { StatusTag } from '../ui/StatusTag';
import { CaptureLayout } from './CaptureLayout';
import { FormTextField } from './FormTextField';
import { KeyboardScannerInput } from './KeyboardScannerInput';
import { SaveButton } from './SaveButton';
import { ScannableField } from './ScannableField';

const FOCUS_TRANSFER_MS = 250;
const TYPE_OPTIONS = captureStrings.sampleTypeSuggestions.map((label) => ({ label, value: label }));

export function SampleForm({ session }: { session: CaptureSession<'sample'> }): ReactElement {
  const { samples } = useOrganisation();
  const { haptics } = useAdapters();
  const entryForm = useEntryForm({ session, schema: sampleFormSchema });
  const { control, setValue } = entryForm.form;
  const code = useController({ control, name: 'sampleCode' });
  const sampleType = useWatch({ control, name: 'sampleType' });
  const { data: duplicate } = useQuery(
    samples.getDuplicateQuery(code.field.value.trim(), session.entryId),
  );
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  // A tap on the next field blurs one before it focuses the other.
  const isFocusSettled = useIsSettled(isFieldFocused, FOCUS_TRANSFER_MS);
  const focusHandlers = {
    onFocus: () => setIsFieldFocused(true),
    onBlur: () => setIsFieldFocused(false),
  };

  /** Enter saves, unless that would close the form before its duplicate warning is seen. */
  async function submitCode(text: string): Promise<void> {
    code.field.onChange(text);
    const otherSample = await samples
      .getDuplicateQuery(text.trim(), session.entryId)
      .queryFn()
      .catch(() => null);
    if (otherSample) haptics.playHaptic('error');
    else await entryForm.saveForm();
  }

  return (
    <CaptureLayout
      session={session}
      status={entryForm}
      footer={
        <>
          <SaveButton entryForm={entryForm} />
          <KeyboardScannerInput
            isEnabled={isFocusSettled && !isFieldFocused && !entryForm.discardPrompt}
            onScan={submitCode}
          />
        </>
      }
    >
      <ScannableField
        {...focusHandlers}
        selectTextOnFocus
        enterKeyHint="go"
        label={captureStrings.sampleCode}
        scanLabel={captureStrings.scanBag}
        value={code.field.value}
        errorMessage={code.fieldState.error?.message}
        onChangeText={code.field.onChange}
        onScan={code.field.onChange}
        onSubmitText={submitCode}
      />
      {duplicate && (
        <Notice
          tone="warning"
          title={captureStrings.duplicateCodeTitle}
          message={captureStrings.formatDuplicateCode(
            duplicate.recorderName,
            formatDate(duplicate.recordedAt),
          )}
        />
      )}
      <View className="gap-2">
        <FormTextField
          {...focusHandlers}
          control={control}
          name="sampleType"
          label={captureStrings.sampleType}
        />
        <SegmentedChoice
          label={captureStrings.commonSampleTypes}
          options={TYPE_OPTIONS}
          value={sampleType}
          onChange={(type) => setValue('sampleType', type, { shouldValidate: true })}
        />
      </View>
      <FormTextField
        {...focusHandlers}
        control={control}
        name="labRequest"
        label={captureStrings.labRequest}
        placeholder={captureStrings.labRequestPlaceholder}
      />
      <View className="flex-row items-center gap-2">
        <AppText size="footnote" weight="bold" tone="secondary">
          {captureStrings.sampleStatus}
        </AppText>
        <StatusTag
          tone="brand"
          label={
            captureStrings.sampleStatuses[
              session.original?.sampleStatus ?? session.initialValues.status
            ]
          }
        />
      </View>
    </CaptureLayout>
  );
}
