import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Transaction } from '../../database/database';
import {
  deleteDraftRow,
  deleteMedia,
  insertMedia,
  selectDrafts,
  updateCameraDraft,
  upsertDraft,
  type DraftRow,
} from '../../database/draft-queries';
import { selectEntriesById } from '../../database/revision-queries';
import type { SessionService } from '../device/session.service';
import type { OrganisationContext, ReadonlyStore } from '../service-context';
import { ServiceError } from '../service-error';
import type { SavedChange } from './revision-builder';

export type Draft = DraftRow;

export type DraftInput = Pick<Draft, 'entryId' | 'trialId' | 'plotIds' | 'kind' | 'values'> &
  Partial<Pick<Draft, 'baseRevision'>>;

export interface DraftService {
  /** The signed-in recorder's drafts, the most recently changed first. */
  store: ReadonlyStore<{ drafts: Draft[] }>;
  /**
   * Creates the draft, or replaces its `values`; its plots stay frozen. Writes are coalesced, so
   * each keystroke may call it. A call that arrives after its entry was saved is ignored.
   */
  saveDraft(input: DraftInput): Promise<void>;
  /** Also deletes the draft's photo. */
  discardDraft(entryId: string): Promise<void>;
  /** Records which draft the open camera belongs to; null when it closes. */
  setCameraDraft(entryId: string | null): Promise<void>;
  getCameraDraft(): Draft | undefined;
  /** Replaces the draft's photo with an imported file. */
  attachPhoto(entryId: string, photo: { id: string; bytes: number }): Promise<void>;
  /** Deletes the drafts of the changed entries, except that a moved entry's draft moves with it. */
  applySavedChanges(transaction: Transaction, savedChanges: readonly SavedChange[]): Promise<void>;
}

/** A form never changes its entry's plots, so such a change did not come from the draft. */
function isMove({ revision, previous }: SavedChange): boolean {
  return previous !== null && !shallow(revision.plotIds, previous.plotIds);
}

export async function createDraftService(
  { database, clock, mediaFiles, getMediaPath, reportError }: OrganisationContext,
  session: SessionService,
): Promise<DraftService> {
  let allDrafts = await database.read(selectDrafts);
  const storedDrafts = new WeakSet(allDrafts);
  const savedRevisionNumbers = new Map<string, number>();
  const store = createStore(() => ({ drafts: [] as Draft[] }));
  const findDraft = (entryId: string): Draft | undefined =>
    allDrafts.find((draft) => draft.entryId === entryId);

  function publishDrafts(): void {
    const recorderId = session.store.getState().recorder?.id;
    store.setState({ drafts: allDrafts.filter((draft) => draft.recorderId === recorderId) });
  }

  function replaceDraft(entryId: string, draft: Draft | null): void {
    const otherDrafts = allDrafts.filter((other) => other.entryId !== entryId);
    allDrafts = draft ? [draft, ...otherDrafts] : otherDrafts;
    publishDrafts();
  }

  function markCameraDraft(entryId: string | null): void {
    allDrafts = allDrafts.map((draft) => ({
      ...draft,
      isAwaitingCamera: draft.entryId === entryId,
    }));
    publishDrafts();
  }

  /** Memory is updated first, so that the form survives the lock even on a full disk. */
  function writeDraft(draft: Draft): Promise<void> {
    replaceDraft(draft.entryId, draft);
    return database.write(async ({ executor, onCommit }) => {
      const latestDraft = findDraft(draft.entryId);
      if (!latestDraft || storedDrafts.has(latestDraft)) return;
      await upsertDraft(executor, latestDraft);
      onCommit(() => storedDrafts.add(latestDraft));
    });
  }

  async function deletePhotos(
    { executor, onCommit }: Transaction,
    mediaIds: readonly string[],
  ): Promise<void> {
    if (mediaIds.length === 0) return;
    await deleteMedia(executor, mediaIds);
    for (const mediaId of mediaIds) {
      onCommit(() => void mediaFiles.deleteFile(getMediaPath(mediaId)).catch(reportError));
    }
  }

  /** Also deletes the draft's photos, other than `savedMediaIds`. */
  async function deleteDraft(
    transaction: Transaction,
    { entryId, mediaIds }: Draft,
    savedMediaIds: readonly string[] = [],
  ): Promise<void> {
    await deleteDraftRow(transaction.executor, entryId);
    await deletePhotos(
      transaction,
      mediaIds.filter((id) => !savedMediaIds.includes(id)),
    );
  }

  async function updateDraft(
    { executor, onCommit }: Transaction,
    draft: Draft,
    changes: Partial<Draft>,
  ): Promise<void> {
    await upsertDraft(executor, { ...draft, ...changes });
    onCommit(() => replaceDraft(draft.entryId, { ...findDraft(draft.entryId)!, ...changes }));
  }

  /** Another phone's edit can be current with a lower number than this phone last saved. */
  async function isCurrentRevision(entryId: string, revisionNumber: number): Promise<boolean> {
    const [entry] = await database.read((executor) => selectEntriesById(executor, [entryId]));
    return entry?.revision.revision === revisionNumber;
  }

  function assertOwner(draft: Draft | undefined): void {
    const { recorder } = session.store.getState();
    if (draft && recorder && draft.recorderId !== recorder.id) {
      throw new ServiceError('not-owner', `Draft ${draft.entryId} belongs to another recorder`);
    }
  }

  session.store.subscribe(publishDrafts);

  return {
    store,
    saveDraft: async ({ entryId, trialId, plotIds, kind, values, baseRevision = 0 }) => {
      const isSaved = (savedRevisionNumbers.get(entryId) ?? 0) > baseRevision;
      if (isSaved && !(await isCurrentRevision(entryId, baseRevision))) return;
      const draft = findDraft(entryId) ?? {
        entryId,
        trialId,
        plotIds,
        kind,
        values,
        baseRevision,
        recorderId: session.requireRecorder().id,
        mediaIds: [],
        isAwaitingCamera: false,
        updatedAtMs: 0,
      };
      assertOwner(draft);
      await writeDraft({ ...draft, values, updatedAtMs: clock.getTimeMs() });
    },
    discardDraft: (entryId) =>
      database.write(async (transaction) => {
        const draft = findDraft(entryId);
        if (!draft) return;
        assertOwner(draft);
        await deleteDraft(transaction, draft);
        transaction.onCommit(() => replaceDraft(entryId, null));
      }),
    getCameraDraft: () => allDrafts.find((draft) => draft.isAwaitingCamera),
    setCameraDraft: (entryId) => {
      markCameraDraft(null);
      return database.write(async ({ executor, onCommit }) => {
        await updateCameraDraft(executor, entryId);
        onCommit(() => markCameraDraft(entryId));
      });
    },
    attachPhoto: (entryId, photo) =>
      database.write(async (transaction) => {
        const draft = findDraft(entryId);
        if (!draft) throw new ServiceError('not-found', `No draft has entryId ${entryId}`);
        await deletePhotos(transaction, draft.mediaIds);
        await insertMedia(transaction.executor, { ...photo, entryId });
        await updateDraft(transaction, draft, { mediaIds: [photo.id], isAwaitingCamera: false });
      }),
    applySavedChanges: async (transaction, savedChanges) => {
      for (const savedChange of savedChanges) {
        const { id, revision, plotIds, mediaIds } = savedChange.revision;
        const draft = findDraft(id);
        transaction.onCommit(() => savedRevisionNumbers.set(id, revision));
        if (isMove(savedChange)) {
          if (draft) await updateDraft(transaction, draft, { plotIds, baseRevision: revision });
        } else {
          if (draft) await deleteDraft(transaction, draft, mediaIds);
          // The form can also create the draft in memory during this transaction.
          transaction.onCommit(() => findDraft(id) && replaceDraft(id, null));
        }
      }
    },
  };
}
