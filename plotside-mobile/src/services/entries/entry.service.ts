import {
  compareStrings,
  type Revision,
  type SampleStatus,
  type SyncFailure,
  type SyncState,
} from '@plotside/core';
import {
  insertRevisions,
  selectEntriesById,
  selectPlotEntries,
  type StoredEntry,
} from '../../database/revision-queries';
import type { SessionService } from '../device/session.service';
import type { PreferenceService, PreferenceWrite } from '../preference.service';
import { getEntryQueryKey, type LocalQuery } from '../query-client';
import type { OrganisationContext } from '../service-context';
import type { UploadQueue } from '../sync/upload-queue';
import type { TrialService } from '../trial.service';
import type { DraftService } from './draft.service';
import type { ObservationService } from './observation.service';
import {
  buildRevision,
  createUndoChange,
  getChangedEntryId,
  type EntryChange,
  type EntryEdit,
  type NewEntry,
  type SavedChange,
} from './revision-builder';
import type { SampleService } from './sample.service';

export interface SaveOptions {
  /** Written in the same transaction as the revisions. */
  preferences?: readonly PreferenceWrite[];
}

export interface HistoryEntry {
  /** The current revision. */
  revision: Revision;
  syncState: SyncState;
  failure: SyncFailure | null;
  /** The status that the office set, or else the revision's. Null unless the entry is a sample. */
  sampleStatus: SampleStatus | null;
}

/** Each write resolves once it is durable. If it rejects, nothing has changed. */
export interface EntryService {
  createEntryId(): string;
  /** Applies all of `changes` or none. Repeating a change writes no further revision. */
  applyChanges(changes: readonly EntryChange[], options?: SaveOptions): Promise<SavedChange[]>;
  saveEntry(entry: NewEntry, options?: SaveOptions): Promise<SavedChange>;
  editEntry(entryId: string, edit: EntryEdit, options?: SaveOptions): Promise<SavedChange>;
  deleteEntry(entryId: string, options?: SaveOptions): Promise<SavedChange>;
  /** Reverts `savedChanges` with further revisions. */
  undoChanges(savedChanges: readonly SavedChange[], options?: SaveOptions): Promise<SavedChange[]>;
  /** The plot's undeleted entries, newest first. */
  getPlotHistoryQuery(trialId: string, plotId: string): LocalQuery<HistoryEntry[]>;
  getEntryQuery(entryId: string): LocalQuery<HistoryEntry | null>;
}

interface Dependencies {
  session: SessionService;
  trials: TrialService;
  queue: UploadQueue;
  drafts: DraftService;
  samples: SampleService;
  preferences: PreferenceService;
  observations: ObservationService;
  onSave(): void;
}

export function createEntryService(
  context: OrganisationContext,
  { session, trials, queue, drafts, samples, preferences, observations, onSave }: Dependencies,
): EntryService {
  const { database, clock, random } = context;

  async function applyChanges(
    changes: readonly EntryChange[],
    options: SaveOptions = {},
  ): Promise<SavedChange[]> {
    const buildContext = {
      recorder: session.requireRecorder(),
      nowMs: clock.getTimeMs(),
      getTraits: trials.getTraits,
    };
    return database.write(async (transaction) => {
      const { executor, onCommit } = transaction;
      const storedEntries = await selectEntriesById(executor, changes.map(getChangedEntryId));
      const currentById = new Map(storedEntries.map(({ revision }) => [revision.id, revision]));
      const newRevisions: Revision[] = [];
      const savedChanges = changes.map((change) => {
        const current = currentById.get(getChangedEntryId(change));
        const revision = buildRevision(change, current, buildContext);
        if (revision !== current) newRevisions.push(revision);
        currentById.set(revision.id, revision);
        return { revision, previous: change.type === 'create' ? null : current! };
      });
      const localEntries = storedEntries.filter((entry) => entry.hasLocalRevision);

      await insertRevisions(executor, newRevisions, 'queued');
      await queue.enqueueRevisions(
        transaction,
        newRevisions,
        new Set(localEntries.map(({ revision }) => revision.id)),
      );
      onCommit(onSave);
      onCommit(() => observations.applyRevisions(newRevisions));
      await samples.recordSamples(transaction, newRevisions);
      await drafts.applySavedChanges(transaction, savedChanges);
      await preferences.storeWrites(transaction, options.preferences ?? []);
      return savedChanges;
    });
  }

  async function applyChange(change: EntryChange, options?: SaveOptions): Promise<SavedChange> {
    return (await applyChanges([change], options))[0]!;
  }

  function createHistoryEntry({ revision, officeSampleStatus }: StoredEntry): HistoryEntry {
    const { syncState, failure } = queue.getEntryStatus(revision.id);
    return {
      revision,
      syncState,
      failure,
      sampleStatus: officeSampleStatus ?? revision.sample?.status ?? null,
    };
  }

  return {
    createEntryId: () => random.createUuid(),
    applyChanges,
    saveEntry: (entry, options) => applyChange({ type: 'create', entry }, options),
    editEntry: (entryId, edit, options) => applyChange({ type: 'edit', entryId, edit }, options),
    deleteEntry: (entryId, options) => applyChange({ type: 'delete', entryId }, options),
    undoChanges: (savedChanges, options) =>
      applyChanges(savedChanges.map(createUndoChange).reverse(), options),
    getPlotHistoryQuery: (trialId, plotId) => ({
      queryKey: getEntryQueryKey(context, 'plot', trialId, plotId),
      queryFn: async () => {
        const entries = await database.read((executor) =>
          selectPlotEntries(executor, trialId, plotId),
        );
        return entries
          .map(createHistoryEntry)
          .sort(
            ({ revision: left }, { revision: right }) =>
              compareStrings(right.recordedAt, left.recordedAt) ||
              compareStrings(right.id, left.id),
          );
      },
    }),
    getEntryQuery: (entryId) => ({
      queryKey: getEntryQueryKey(context, 'entry', entryId),
      queryFn: async () => {
        const [entry] = await database.read((executor) => selectEntriesById(executor, [entryId]));
        return entry ? createHistoryEntry(entry) : null;
      },
    }),
  };
}
