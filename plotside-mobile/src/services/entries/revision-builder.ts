import {
  createNextRevision,
  formatTimestamp,
  isOutOfRange,
  parseInput,
  replaceUnstorableCharacters,
  revisionSchema,
  validateRevision,
  type Revision,
  type RevisionChanges,
  type Trait,
} from '@plotside/core';
import type { Recorder } from '../device/recorder.service';
import { ServiceError } from '../service-error';

const EDITABLE_FIELDS = [
  'plotIds',
  'traitId',
  'value',
  'missingReason',
  'subsampleNumber',
  'text',
  'mediaIds',
  'sample',
] as const;

/** A field that is present and undefined is cleared. Changing `plotIds` moves the entry. */
export type EntryEdit = Partial<Pick<Revision, (typeof EDITABLE_FIELDS)[number]>>;

export type NewEntry = EntryEdit &
  Pick<Revision, 'id' | 'trialId' | 'plotIds' | 'kind' | 'position'>;

export type EntryChange =
  | { type: 'create'; entry: NewEntry }
  | { type: 'edit'; entryId: string; edit: EntryEdit }
  | { type: 'delete'; entryId: string };

export interface SavedChange {
  /** The entry's current revision after the change. */
  revision: Revision;
  /** Its current revision before the change; null for a creation. */
  previous: Revision | null;
}

interface BuildContext {
  recorder: Recorder;
  nowMs: number;
  getTraits(trialId: string): Trait[] | undefined;
}

/** Plot, member and media ids come from the phone's own data, not from typed input. */
const ANY_ID = { has: () => true };

export function getChangedEntryId(change: EntryChange): string {
  return change.type === 'create' ? change.entry.id : change.entryId;
}

export function createUndoChange({ revision, previous }: SavedChange): EntryChange {
  if (!previous || previous.deleted) return { type: 'delete', entryId: revision.id };
  const edit = Object.fromEntries(EDITABLE_FIELDS.map((field) => [field, previous[field]]));
  return { type: 'edit', entryId: revision.id, edit };
}

/** Applies the server's rules now, while the recorder can still correct the form. */
function normaliseRevision(candidate: Revision, traits: Trait[] | undefined): Revision {
  const json = JSON.stringify(candidate, (_key, value: unknown) =>
    typeof value === 'string' ? replaceUnstorableCharacters(value) : value,
  );
  try {
    const revision = parseInput(revisionSchema, JSON.parse(json));
    const traitTypes = new Map(traits?.map((trait) => [trait.id, trait.type]));
    // The trial on this phone can be older than a downloaded entry, so the server decides.
    if (revision.traitId !== undefined && !traitTypes.has(revision.traitId)) return revision;
    const trial = traits && { plotIds: ANY_ID, traitTypes };
    validateRevision(revision, { trial, memberIds: ANY_ID, mediaIds: ANY_ID });
    return revision;
  } catch (error) {
    throw new ServiceError('invalid-input', String(error), error);
  }
}

function flagRange(revision: Revision, traits: Trait[] | undefined): Revision {
  const trait = traits?.find(({ id }) => id === revision.traitId);
  return trait ? { ...revision, outOfRange: isOutOfRange(trait, revision.value) } : revision;
}

/** A value and a missing reason exclude each other, so setting one clears the other. */
function convertEdit(edit: EntryEdit): RevisionChanges {
  const hasResult = edit.value !== undefined || edit.missingReason !== undefined;
  return {
    ...(hasResult && { value: undefined, missingReason: undefined }),
    ...edit,
    deleted: false,
  };
}

function serialiseContent(revision: Revision): string {
  return JSON.stringify([revision.deleted, EDITABLE_FIELDS.map((field) => revision[field])]);
}

/** Returns the entry's revision after `change`: `current` itself if the change repeats it. */
export function buildRevision(
  change: EntryChange,
  current: Revision | undefined,
  { recorder, nowMs, getTraits }: BuildContext,
): Revision {
  if (current && current.recorderId !== recorder.id) {
    throw new ServiceError('not-owner', `Entry ${current.id} belongs to another recorder`);
  }
  if (change.type === 'create') {
    if (current) return current;
    const recordedAt = formatTimestamp(nowMs);
    const traits = getTraits(change.entry.trialId);
    const candidate = {
      ...change.entry,
      mediaIds: change.entry.mediaIds ?? [],
      recorderId: recorder.id,
      recorderName: recorder.displayName,
      recordedAt,
      revisedAt: recordedAt,
      revision: 1,
      deleted: false,
      outOfRange: false,
    };
    return flagRange(normaliseRevision(candidate, traits), traits);
  }
  if (!current) throw new ServiceError('not-found', `Unknown entryId ${change.entryId}`);
  const changes = change.type === 'edit' ? convertEdit(change.edit) : { deleted: true };
  const traits = getTraits(current.trialId);
  const next = normaliseRevision(createNextRevision(current, changes, nowMs), traits);
  return serialiseContent(next) === serialiseContent(current) ? current : flagRange(next, traits);
}
