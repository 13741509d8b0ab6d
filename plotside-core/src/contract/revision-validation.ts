import type { EntryValue, Revision } from './entries.ts';
import { ContractError, quoteValue, type ErrorCode } from './errors.ts';
import { calendarDateSchema } from './primitives.ts';
import type { TraitType } from './trials.ts';

const IMMUTABLE_FIELDS = ['trialId', 'kind', 'recorderId'] as const;
export type ImmutableEntryFields = Pick<Revision, (typeof IMMUTABLE_FIELDS)[number]>;

type IdLookup = Pick<ReadonlySet<string>, 'has'>;

/** What the organisation holds. Archived and inactive objects count as known. */
export interface RevisionReferences {
  /** Absent if `trialId` is unknown. */
  trial?: { plotIds: IdLookup; traitTypes: ReadonlyMap<string, TraitType> };
  memberIds: IdLookup;
  mediaIds: IdLookup;
  /** Absent if no revision of the entry is stored. */
  storedEntry?: ImmutableEntryFields;
}

const VALUE_RULES: Record<TraitType, { expected: string; isValid(value: EntryValue): boolean }> = {
  numeric: { expected: 'a number', isValid: (value) => typeof value === 'number' },
  // Any text is a valid category, because the office may remove one while values are queued.
  categorical: { expected: 'the category text', isValid: isNonEmptyString },
  date: {
    expected: 'a date as YYYY-MM-DD',
    isValid: (value) => calendarDateSchema.safeParse(value).success,
  },
  text: { expected: 'text', isValid: isNonEmptyString },
};

function isNonEmptyString(value: EntryValue | undefined): boolean {
  return typeof value === 'string' && value !== '';
}

function throwFieldError(code: ErrorCode, field: string, problem: string, value: unknown): never {
  throw new ContractError(code, `${field}: ${problem} (value: ${quoteValue(value)})`);
}

function validateMeasurement({ value, missingReason }: Revision, traitType: TraitType): void {
  if (missingReason !== undefined) {
    if (value === undefined) return;
    throwFieldError('invalid_value', 'value', 'Must be absent when missingReason is set', value);
  }
  const rule = VALUE_RULES[traitType];
  if (value === undefined || !rule.isValid(value)) {
    throwFieldError('invalid_value', 'value', `A ${traitType} trait takes ${rule.expected}`, value);
  }
}

function findMissingField(revision: Revision): string | undefined {
  switch (revision.kind) {
    case 'measurement':
      return revision.traitId === undefined ? 'traitId' : undefined;
    case 'note':
      return isNonEmptyString(revision.text) ? undefined : 'text';
    case 'photo':
      return revision.mediaIds.length === 0 ? 'mediaIds' : undefined;
    case 'sample':
      return revision.sample ? undefined : 'sample';
  }
}

/** Throws the `ContractError` with which a server refuses `revision`, if there is one. */
export function validateRevision(revision: Revision, references: RevisionReferences): void {
  const { trial, memberIds, mediaIds, storedEntry } = references;
  if (!trial) throwFieldError('unknown_trial', 'trialId', 'No such trial', revision.trialId);
  for (const field of IMMUTABLE_FIELDS) {
    if (storedEntry && storedEntry[field] !== revision[field]) {
      const problem = `A revision cannot change it from ${quoteValue(storedEntry[field])}`;
      throwFieldError('immutable_field_changed', field, problem, revision[field]);
    }
  }
  for (const plotId of revision.plotIds) {
    if (!trial.plotIds.has(plotId)) {
      throwFieldError('unknown_plot', 'plotIds', 'No such plot in the trial', plotId);
    }
  }
  if (!memberIds.has(revision.recorderId)) {
    throwFieldError('unknown_member', 'recorderId', 'No such member', revision.recorderId);
  }
  const { traitId } = revision;
  const traitType = traitId === undefined ? undefined : trial.traitTypes.get(traitId);
  if (traitId !== undefined && !traitType) {
    throwFieldError('unknown_trait', 'traitId', 'No such trait in the trial', traitId);
  }
  if (revision.deleted) return;

  const missingField = findMissingField(revision);
  if (missingField) {
    const message = `${missingField}: Required when kind is "${revision.kind}"`;
    throw new ContractError('invalid_input', message);
  }
  if (revision.kind === 'measurement' && traitType) validateMeasurement(revision, traitType);
  for (const mediaId of revision.mediaIds) {
    if (!mediaIds.has(mediaId)) {
      throwFieldError('unknown_media', 'mediaIds', 'Media has not been uploaded', mediaId);
    }
  }
}
