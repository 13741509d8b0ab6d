import assert from 'node:assert/strict';
import { formatTimestamp, type Revision } from '@plotside/core';
import {
  getChangedEntryId,
  type EntryChange,
  type SavedChange,
} from '@plotside/mobile/src/services/entries/revision-builder';
import type { HeadlessPhone } from '../headless/phone.ts';
import type { Simulation } from './simulation-state.ts';

interface CheckedWriter {
  saveChanges(changes: EntryChange[]): Promise<SavedChange[]>;
  undoChanges(savedChanges: SavedChange[]): Promise<void>;
}

/** Compares every field but those that the phone derives. */
function assertSameContent(revision: Revision, expected: Partial<Revision>): void {
  const derivedFields = { revision: undefined, revisedAt: undefined, outOfRange: undefined };
  const getContent = (fields: Partial<Revision>): unknown =>
    JSON.parse(JSON.stringify({ ...fields, ...derivedFields }));
  assert.deepEqual(getContent(revision), getContent(expected));
}

/** Checks each result against the recorder's input, so that the ledger holds that input. */
export function createCheckedWriter(
  { random, ledger }: Simulation,
  phone: HeadlessPhone,
): CheckedWriter {
  const { entries, session } = phone.organisation;

  async function recordWrite(
    entryIds: string[],
    writing: Promise<SavedChange[]>,
  ): Promise<SavedChange[]> {
    for (const entryId of entryIds) ledger.recordAttempt(phone, entryId);
    try {
      const savedChanges = await writing;
      for (const { revision, previous } of savedChanges) {
        if (revision !== previous) ledger.recordConfirmation(phone, revision);
      }
      return savedChanges;
    } finally {
      entryIds.forEach(ledger.recordSettlement);
    }
  }

  return {
    saveChanges: async (changes) => {
      const { id: recorderId, displayName: recorderName } = session.requireRecorder();
      const recordedAt = formatTimestamp(phone.clock.getTimeMs());
      const isDoubleTap = changes.every(({ type }) => type === 'create') && random.drawBoolean(0.1);
      const applyChanges = (): Promise<SavedChange[]> =>
        recordWrite(changes.map(getChangedEntryId), entries.applyChanges(changes));
      const [savedChanges, repeatedChanges] = await Promise.all([
        applyChanges(),
        isDoubleTap && applyChanges(),
      ]);
      if (repeatedChanges) assert.deepEqual(repeatedChanges, savedChanges);
      changes.forEach((change, index) => {
        const { revision, previous } = savedChanges[index]!;
        if (change.type === 'delete') {
          assertSameContent(revision, { ...previous, deleted: true });
        } else if (change.type === 'edit') {
          const clearedFields = 'value' in change.edit && { missingReason: undefined };
          assertSameContent(revision, {
            ...previous,
            ...clearedFields,
            ...change.edit,
            deleted: false,
          });
        } else {
          const photo = ledger.photos.get(revision.id);
          assertSameContent(revision, {
            mediaIds: [],
            ...change.entry,
            plotIds: photo?.plotIds ?? change.entry.plotIds,
            recorderId: photo?.recorderId ?? recorderId,
            recorderName,
            recordedAt,
            deleted: false,
          });
        }
      });
      return savedChanges;
    },
    undoChanges: async (savedChanges) => {
      const entryIds = savedChanges.map(({ revision }) => revision.id);
      for (const undo of await recordWrite(entryIds, entries.undoChanges(savedChanges))) {
        const { previous } = savedChanges[entryIds.indexOf(undo.revision.id)]!;
        assertSameContent(
          undo.revision,
          previous && !previous.deleted ? previous : { ...undo.previous, deleted: true },
        );
      }
    },
  };
}
