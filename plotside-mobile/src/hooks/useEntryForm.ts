import { zodResolver } from '@hookform/resolvers/zod';
import type { Revision } from '@plotside/core';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { errorStrings } from '../constants/strings/errors';
import type { CaptureSubject } from '../services/capture/capture-session';
import type { EntryFormSchema } from '../services/capture/form-schemas';
import type { Draft, DraftInput } from '../services/entries/draft.service';
import type { EntryEdit } from '../services/entries/revision-builder';
import { getServiceErrorCode } from '../services/service-error';
import { navigateBack } from '../utils/navigation';
import { useAdapters } from './useAdapters';
import { useDiscardPrompt, type DiscardPrompt } from './useDiscardPrompt';
import { useOpenTrial } from './useOpenTrial';
import { useAppServices, useOrganisation, usePositionServices } from './useServices';
import { useTargetService } from './useTarget';

interface EntryFormOptions<Values> {
  session: CaptureSubject & { initialValues: Values };
  schema: EntryFormSchema<Values>;
  /** Fields that say what a new entry is about. Changing only these leaves nothing to lose. */
  selectorFields?: readonly (keyof Values)[];
  /** The values of a further entry on the same plots, if the visit continues after `revision`. */
  getNextValues?(revision: Revision): Values | null;
}

export interface EntryFormStatus {
  isSaving: boolean;
  /** Why the last save failed. */
  failureReason: string | null;
  discardPrompt: DiscardPrompt | null;
}

export interface EntryForm<Values extends FieldValues> extends EntryFormStatus {
  form: UseFormReturn<Values, unknown, EntryEdit>;
  getDraftInput(): DraftInput;
  /** Validates, writes, and only then confirms and leaves. A repeated call has no effect. */
  saveForm(): Promise<void>;
}

/** An entry's form, of which every change is stored as a draft. */
export function useEntryForm<Values extends FieldValues>({
  session,
  schema,
  selectorFields = [],
  getNextValues,
}: EntryFormOptions<Values>): EntryForm<Values> {
  const { trialId, plotIds, kind, original } = session;
  const navigation = useNavigation();
  const { haptics } = useAdapters();
  const { reportError } = useAppServices();
  const { drafts, entries } = useOrganisation();
  const { position } = usePositionServices();
  const { getPlot } = useOpenTrial();
  const targetService = useTargetService();
  const [{ entryId, initialValues }, setEntry] = useState<{
    entryId: string;
    initialValues: Values;
  }>(session);
  const [failureReason, setFailureReason] = useState<string | null>(null);
  const phaseRef = useRef<'editing' | 'saving' | 'saved'>('editing');
  const form = useForm<Values, unknown, EntryEdit>({
    resolver: zodResolver(schema),
    defaultValues: { ...session.initialValues, ...session.draftValues } as DefaultValues<Values>,
  });

  const getDraft = (): Draft | undefined =>
    drafts.store.getState().drafts.find((draft) => draft.entryId === entryId);

  function getDraftInput(): DraftInput {
    const baseRevision = original?.revision.revision;
    return { entryId, trialId, plotIds, kind, baseRevision, values: { ...form.getValues() } };
  }

  function hasUnsavedInput(): boolean {
    const isChanged = ([name, value]: [string, unknown]): boolean =>
      value !== initialValues[name] && (original !== null || !selectorFields.includes(name));
    return Object.entries(form.getValues()).some(isChanged) || Boolean(getDraft()?.mediaIds.length);
  }

  const storeDraft = useEffectEvent(() => {
    if (hasUnsavedInput() || getDraft()) drafts.saveDraft(getDraftInput()).catch(reportError);
  });
  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => storeDraft() }),
    [subscribe],
  );

  const discardPrompt = useDiscardPrompt(
    entryId,
    () => phaseRef.current !== 'saved' && hasUnsavedInput(),
  );

  async function writeEntry(fields: EntryEdit): Promise<Revision> {
    const mediaIds = getDraft()?.mediaIds ?? [];
    const edit = mediaIds.length > 0 ? { ...fields, mediaIds } : fields;
    if (original) return (await entries.editEntry(entryId, edit)).revision;
    const entry = { ...edit, id: entryId, trialId, plotIds, kind };
    const { revision } = await entries.saveEntry({
      ...entry,
      position: position.getEntryPosition(),
    });
    targetService.completeSave(plotIds.flatMap((plotId) => getPlot(plotId) ?? []));
    return revision;
  }

  function confirmSave(revision: Revision): void {
    haptics.playHaptic(revision.outOfRange ? 'warning' : 'success');
    setFailureReason(null);
    const nextValues = original ? null : getNextValues?.(revision);
    if (nextValues) {
      setEntry({ entryId: entries.createEntryId(), initialValues: nextValues });
      form.reset(nextValues);
    } else {
      phaseRef.current = 'saved';
      if (navigation.isFocused()) navigateBack();
    }
  }

  function showFailure(error: unknown): void {
    haptics.playHaptic('error');
    setFailureReason(errorStrings.reasons[getServiceErrorCode(error)]);
    reportError(error);
  }

  async function saveForm(): Promise<void> {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    await form.handleSubmit(
      (fields) => writeEntry(fields).then(confirmSave, showFailure),
      () => haptics.playHaptic('error'),
    )();
    if (phaseRef.current === 'saving') phaseRef.current = 'editing';
  }

  return {
    form,
    isSaving: form.formState.isSubmitting,
    failureReason,
    discardPrompt,
    getDraftInput,
    saveForm,
  };
}
