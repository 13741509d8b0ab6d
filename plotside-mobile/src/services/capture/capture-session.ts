import {
  getRoundStartAt,
  summarisePlot,
  type EntryKind,
  type Revision,
  type Trait,
} from '@plotside/core';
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

/** The first subsample that one of `plotIds` lacks today, or 1 if they have them all. */
export async function findNextSubsampleNumber(
  { organisation, trialId, today }: Pick<CaptureContext, 'organisation' | 'trialId' | 'today'>,
  trait: Trait,
  plotIds: readonly string[],
): Promise<number> {
  const { byPlot } = await organisation.observations.loadObservations({
    trialId,
    kind: 'measurement',
    traitId: trait.id,
  });
  const dayStartAt = getRoundStartAt(today);
  const summaries = plotIds.map((plotId) => summarisePlot(trait, byPlot.get(plotId), dayStartAt));
  for (let number = 1; number <= trait.subsampleCount; number += 1) {
    const isRecorded = summaries.every(({ observations }) =>
      observations.some(({ subsampleNumber }) => subsampleNumber === number),
    );
    if (!isRecorded) return number;
  }
  return 1;
}

/** A new form on the plots of a draft of its kind resumes that draft. */
async function resolveSubject(
  { organisation: { drafts, entries }, trialId, recorderId }: CaptureContext,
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
  const source = isEditable ? revision : draft;
  if (!source) return null;
  const { kind, plotIds } = source;
  return { entryId, trialId, kind, plotIds, original, draftValues: draft?.values };
}

async function createMeasurementValues(
  context: CaptureContext,
  plotIds: readonly string[],
  revision: Revision | undefined,
): Promise<MeasurementValues> {
  const trait = revision ? null : context.stickyTrait;
  const subsampleNumber = trait
    ? await findNextSubsampleNumber(context, trait, plotIds)
    : revision?.subsampleNumber;
  return {
    traitId: trait?.id ?? revision?.traitId ?? '',
    subsampleNumber: subsampleNumber ?? 1,
    value: String(revision?.value ?? ''),
    missingReason: revision?.missingReason ?? '',
  };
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
  const { samples } = context.organisation;
  switch (kind) {
    case 'measurement':
      return {
        ...subject,
        kind,
        initialValues: await createMeasurementValues(context, plotIds, revision),
      };
    case 'sample': {
      const sample = revision?.sample ?? {
        // Generating a code is a write. If it fails, the recorder can still type or scan one.
        sampleCode: subject.draftValues ? '' : await samples.generateSampleCode().catch(() => ''),
        sampleType: samples.getLastSampleType(),
        status: 'collected',
      };
      return {
        ...subject,
        kind,
        initialValues: { ...sample, labRequest: sample.labRequest ?? '' },
      };
    }
    default:
      return { ...subject, kind, initialValues: { text: revision?.text ?? '' } };
  }
}
