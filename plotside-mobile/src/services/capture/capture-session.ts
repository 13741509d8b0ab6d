import type { EntryKind, Revision, Trait } from '@plotside/core';
import type { z } from 'zod';
import type { Draft } from '../entries/draft.service';
import type { HistoryEntry } from '../entries/entry.service';
import type { OrganisationServices } from '../organisation-services';
import type {
  MeasurementValues,
  noteFormSchema,
  photoFormSchema,
  sampleFormSchema,
} from './form-schemas';
import { loadFirstSubsampleNumber } from './subsample-numbers';

interface FormValuesByKind {
  note: z.input<typeof noteFormSchema>;
  measurement: MeasurementValues;
  photo: z.input<typeof photoFormSchema>;
  sample: z.input<typeof sampleFormSchema>;
}

/** What a form writes to. None of it changes while the form is open. */
export interface CaptureSubject {
  entryId: string;
  trialId: string;
  plotIds: string[];
  kind: EntryKind;
  /** The entry that the form edits; null for a new one. */
  original: HistoryEntry | null;
  /** The values of the draft that the form resumes. */
  draftValues?: Draft['values'];
}

export type CaptureSession<Kind extends EntryKind = EntryKind> = {
  [Key in Kind]: CaptureSubject & { kind: Key; initialValues: FormValuesByKind[Key] };
}[Kind];

export type CaptureRequest = { kind: EntryKind; plotIds: string[] } | { entryId: string };

export interface CaptureContext {
  organisation: OrganisationServices;
  trialId: string;
  recorderId: string;
  stickyTrait: Trait | null;
  /** The local calendar day. */
  today: string;
}

/** A new form on the plots of a draft of its kind and trait resumes that draft. */
async function resolveSubject(
  { organisation: { drafts, entries }, trialId, recorderId, stickyTrait }: CaptureContext,
  request: CaptureRequest,
): Promise<CaptureSubject | null> {
  const trialDrafts = drafts.store.getState().drafts.filter((draft) => draft.trialId === trialId);
  if ('kind' in request) {
    const plotIds = new Set(request.plotIds);
    if (plotIds.size === 0) return null;
    const draft = trialDrafts.find(
      (candidate) =>
        candidate.baseRevision === 0 &&
        candidate.kind === request.kind &&
        (request.kind !== 'measurement' || candidate.values.traitId === stickyTrait?.id) &&
        candidate.plotIds.length === plotIds.size &&
        candidate.plotIds.every((plotId) => plotIds.has(plotId)),
    );
    const entryId = draft?.entryId ?? entries.createEntryId();
    return { ...request, entryId, trialId, original: null, draftValues: draft?.values };
  }
  const { entryId } = request;
  const draft = trialDrafts.find((candidate) => candidate.entryId === entryId);
  const original = await entries.getEntryQuery(entryId).queryFn();
  const revision = original?.revision;
  const isEditable =
    revision?.recorderId === recorderId && revision.trialId === trialId && !revision.deleted;
  const source = revision ?? draft;
  // A draft stays editable after another phone deletes its entry, and saving it restores the entry.
  if (!source || !(isEditable || draft)) return null;
  const { kind, plotIds } = source;
  return { entryId, trialId, kind, plotIds, original, draftValues: draft?.values };
}

async function createMeasurementValues(
  { organisation, trialId, stickyTrait, today }: CaptureContext,
  plotIds: readonly string[],
  revision: Revision | undefined,
): Promise<MeasurementValues> {
  const trait = revision ? null : stickyTrait;
  const subsampleNumber = trait
    ? await loadFirstSubsampleNumber(organisation.observations, trialId, { trait, plotIds, today })
    : revision?.subsampleNumber;
  return {
    traitId: trait?.id ?? revision?.traitId ?? '',
    subsampleNumber: subsampleNumber ?? 1,
    value: String(revision?.value ?? ''),
    missingReason: revision?.missingReason ?? '',
  };
}

async function createSampleValues(
  { drafts, samples }: OrganisationServices,
  subject: CaptureSubject,
): Promise<FormValuesByKind['sample']> {
  const sample = subject.original?.revision.sample;
  if (sample) return { ...sample, labRequest: sample.labRequest ?? '' };
  const defaultValues = {
    sampleCode: '',
    sampleType: samples.getLastSampleType(),
    labRequest: '',
    status: 'collected',
  } as const;
  if (subject.draftValues) return defaultValues;
  try {
    const values = { ...defaultValues, sampleCode: await samples.generateSampleCode() };
    // The code may be written on a bag, so it has to survive the lock even in an untouched form.
    await drafts.saveDraft({ ...subject, values });
    return values;
  } catch {
    // The recorder can still type or scan a code, and a failed save gives the reason.
    return defaultValues;
  }
}

/** Yields null if there is no plot to record on, or no entry that the recorder may edit. */
export async function loadCaptureSession(
  context: CaptureContext,
  request: CaptureRequest,
): Promise<CaptureSession | null> {
  const subject = await resolveSubject(context, request);
  if (!subject) return null;
  const { kind, plotIds } = subject;
  const revision = subject.original?.revision;
  switch (kind) {
    case 'measurement':
      return {
        ...subject,
        kind,
        initialValues: await createMeasurementValues(context, plotIds, revision),
      };
    case 'sample':
      return {
        ...subject,
        kind,
        initialValues: await createSampleValues(context.organisation, subject),
      };
    default:
      return { ...subject, kind, initialValues: { text: revision?.text ?? '' } };
  }
}
