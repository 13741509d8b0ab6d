import { getCalendarDay, type Revision, type Trait } from '@plotside/core';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { useAdapters } from '../../hooks/useAdapters';
import { useEntryForm } from '../../hooks/useEntryForm';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useAppServices, useOrganisation } from '../../hooks/useServices';
import { useStickyTrait } from '../../hooks/useStickyTrait';
import type { CaptureSession } from '../../services/capture/capture-session';
import {
  createMeasurementFormSchema,
  type MeasurementValues,
} from '../../services/capture/form-schemas';
import {
  findNextSubsampleNumber,
  loadFirstSubsampleNumber,
} from '../../services/capture/subsample-numbers';
import { navigateBack } from '../../utils/navigation';
import { ActionButton } from '../ui/ActionButton';
import { CaptureLayout } from './CaptureLayout';
import { MeasurementInput } from './MeasurementInput';
import { MissingReasonSheet } from './MissingReasonSheet';
import { TodayValues } from './TodayValues';
import { TraitCard } from './TraitCard';
import { TraitPickerSheet } from './TraitPickerSheet';

const SELECTOR_FIELDS = ['traitId', 'subsampleNumber'] as const;

/** Traits with equal keys accept each other's input. */
function getInputKey({ type, categories }: Trait): string {
  return JSON.stringify([type, categories]);
}

export function MeasurementForm({
  session,
}: {
  session: CaptureSession<'measurement'>;
}): ReactElement {
  const { trialId, plotIds, original } = session;
  const { observations } = useOrganisation();
  const { reportError } = useAppServices();
  const openTrial = useOpenTrial();
  const { selectTrait } = useStickyTrait();
  const today = getCalendarDay(useAdapters().clock.getTimeMs());
  const [openSheet, setOpenSheet] = useState<'trait' | 'missing-reason' | null>(null);
  const previousInputsRef = useRef(new Map<string, string>());
  // `CaptureScreen` opens no form for an unknown trait.
  const getTrait = (traitId: string): Trait => openTrial.getTrait(traitId)!;

  const entryForm = useEntryForm({
    session,
    schema: createMeasurementFormSchema(getTrait),
    selectorFields: SELECTOR_FIELDS,
    getNextValues,
  });
  const { control, getValues, setValue, clearErrors } = entryForm.form;
  const [traitId, subsampleNumber] = useWatch({ control, name: SELECTOR_FIELDS });
  const trait = getTrait(traitId);
  const visit = { trait, plotIds, today };
  const byPlot = useQuery(
    observations.getObservationsQuery({ trialId, kind: 'measurement', traitId }),
  ).data?.byPlot;
  const nextNumber = findNextSubsampleNumber(byPlot, visit, subsampleNumber);
  const isVisitEnding = !original && nextNumber === null;

  function getNextValues({ value }: Revision): MeasurementValues | null {
    if (value === undefined || nextNumber === null) return null;
    return { traitId, subsampleNumber: nextNumber, value: '', missingReason: '' };
  }

  function showSheet(sheet: typeof openSheet): void {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  function changeTrait(nextTrait: Trait): void {
    setOpenSheet(null);
    if (nextTrait.id === traitId) return;
    const previousInputs = previousInputsRef.current.set(getInputKey(trait), getValues('value'));
    setValue('traitId', nextTrait.id);
    setValue('value', previousInputs.get(getInputKey(nextTrait)) ?? '');
    const isOriginalTrait = nextTrait.id === original?.revision.traitId;
    setValue('subsampleNumber', isOriginalTrait ? session.initialValues.subsampleNumber : 1);
    clearErrors();
    if (isOriginalTrait) return;
    if (!original) selectTrait(nextTrait.id);
    loadFirstSubsampleNumber(observations, trialId, { ...visit, trait: nextTrait }).then(
      (number) => {
        if (getValues('traitId') === nextTrait.id) setValue('subsampleNumber', number);
      },
      reportError,
    );
  }

  function saveMissingReason(reason: string): void {
    setOpenSheet(null);
    setValue('missingReason', reason);
    setValue('value', '');
    void entryForm.saveForm();
  }

  return (
    <CaptureLayout
      session={session}
      status={entryForm}
      trailing={
        !original &&
        subsampleNumber > 1 && (
          <ActionButton
            variant="secondary"
            isCompact
            label={captureStrings.finishEarly}
            onPress={navigateBack}
          />
        )
      }
      footer={
        <MeasurementInput
          entryForm={entryForm}
          trait={trait}
          today={today}
          saveLabel={isVisitEnding ? captureStrings.saveAndNext : captureStrings.save}
          isSheetOpen={openSheet !== null || entryForm.discardPrompt !== null}
          onCannotScore={() => showSheet('missing-reason')}
        />
      }
    >
      <TraitCard trait={trait} onPress={() => showSheet('trait')}>
        {!original && (
          <TodayValues
            {...visit}
            byPlot={byPlot}
            subsampleNumber={subsampleNumber}
            onSelectSubsample={(number) => setValue('subsampleNumber', number)}
          />
        )}
      </TraitCard>
      {openSheet === 'trait' && (
        <TraitPickerSheet
          traits={openTrial.traits}
          selectedTraitId={traitId}
          onSelect={changeTrait}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'missing-reason' && (
        <MissingReasonSheet onSelect={saveMissingReason} onClose={() => setOpenSheet(null)} />
      )}
    </CaptureLayout>
  );
}
