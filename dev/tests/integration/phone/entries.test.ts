import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { getRejectionCode, HEIGHT, MINUTE_MS, setUpPhone, TRIAL_ID } from './phone-fixture.ts';

const POSITION = {
  key: ['position', TRIAL_ID],
  schema: z.object({ index: z.int() }),
  defaultValue: { index: 0 },
};
const getValues = async (phone, plotId) =>
  (await phone.getHistory(plotId)).map(({ revision }) => revision.value);

describe('saving', () => {
  test('stamps each entry with its recorder', async () => {
    const { phone, members, clock, signIn } = await setUpPhone();
    await phone.saveEntry({ kind: 'note', text: 'First' });
    await clock.advanceTime(1);
    await signIn(phone, members[1]);
    await phone.saveEntry({ kind: 'note', text: 'Second' });
    expect(await phone.getHistory()).toMatchObject([
      {
        revision: {
          text: 'Second',
          recorderId: members[1].id,
          recorderName: members[1].displayName,
        },
      },
      {
        revision: {
          text: 'First',
          recorderId: members[0].id,
          recorderName: members[0].displayName,
        },
      },
    ]);
  });

  test('puts one entry on all gathered plots', async () => {
    const { phone, plotIds } = await setUpPhone();
    const revision = await phone.saveHeight(12, { plotIds: plotIds.slice(0, 3) });
    for (const plotId of revision.plotIds)
      expect(await phone.getHistory(plotId)).toMatchObject([{ revision }]);
    expect(await phone.getHistory(plotIds[3])).toEqual([]);
    expect(phone.getCounts().waiting).toBe(1);
  });

  test('twice with one id, as a double tap does, stores one entry', async () => {
    const { phone, random } = await setUpPhone();
    const id = random.createUuid();
    await Promise.all([phone.saveHeight(5, { id }), phone.saveHeight(5, { id })]);
    expect(await getValues(phone)).toEqual([5]);
    expect(phone.getCounts()).toEqual({ sent: 0, waiting: 1, failed: 0 });
  });

  test('a trait again a week later keeps both values', async () => {
    const { phone } = await setUpPhone();
    await phone.saveHeight(40);
    phone.clockOffsetMs = 7 * 24 * 60 * MINUTE_MS;
    await phone.restartApp();
    await phone.saveHeight(55);
    expect(await getValues(phone)).toEqual([55, 40]);
  });

  test('replaces characters that the server cannot store, and keeps all others', async () => {
    const { phone, clock, admin } = await setUpPhone();
    await phone.saveEntry({ kind: 'note', text: `'; drop table queue; "ü/%" 🌾\0\uD83C` });
    await clock.advanceTime(1_000);
    expect(await admin.listEntries(TRIAL_ID)).toMatchObject([
      { text: `'; drop table queue; "ü/%" 🌾\uFFFD\uFFFD` },
    ]);
  });

  test.each([
    ['text for a numeric trait', { ...HEIGHT, value: 'tall' }],
    ['NaN', { ...HEIGHT, value: NaN }],
    ['an empty note', { kind: 'note', text: '' }],
    ['a note over the length limit', { kind: 'note', text: 'x'.repeat(10_001) }],
    ['no plot', { kind: 'note', text: 'x', plotIds: [] }],
  ])('refuses %s at once', async (_name, fields) => {
    const { phone } = await setUpPhone();
    expect(await getRejectionCode(phone.saveEntry(fields))).toBe('invalid-input');
    expect(phone.getCounts().waiting).toBe(0);
  });

  test('on a full disk gives the reason and changes nothing, and works once there is space', async () => {
    const { phone } = await setUpPhone();
    const draft = phone.createDraft({ kind: 'note' });
    await phone.organisation.drafts.saveDraft(draft);
    const saveNote = () =>
      phone.saveEntry({ id: draft.entryId, kind: 'note', text: 'x'.repeat(10_000) });
    const [database] = phone.sqlite.databases.values();
    database.pragma('max_page_count = 1');
    expect(await getRejectionCode(saveNote())).toBe('storage-full');
    expect(phone.getCounts().waiting).toBe(0);
    expect(phone.getDrafts()).toHaveLength(1);
    database.pragma('max_page_count = 1000');
    await saveNote();
    expect(await phone.getHistory()).toHaveLength(1);
  });

  test('commits the revision, queue row, draft and preference together, wherever the app dies', async () => {
    for (let killCountdown = 1, isConfirmed = false; !isConfirmed; killCountdown++) {
      const { phone } = await setUpPhone();
      const { entries, drafts, preferences } = phone.organisation;
      const draft = phone.createDraft({ kind: 'measurement' });
      await drafts.saveDraft(draft);
      phone.disk.killCountdown = killCountdown;
      const saving = entries.saveEntry(
        { ...HEIGHT, id: draft.entryId, plotIds: draft.plotIds, value: 7 },
        { preferences: [preferences.createWrite(POSITION, { index: 1 })] },
      );
      isConfirmed = Boolean(await Promise.race([saving, phone.process.exited]));
      phone.disk.killCountdown = Infinity;
      await phone.restartApp();
      const savedCount = isConfirmed ? 1 : phone.getCounts().waiting;
      expect(await phone.getHistory()).toHaveLength(savedCount);
      expect(await phone.getUnsent()).toHaveLength(savedCount);
      expect(phone.getDrafts()).toHaveLength(1 - savedCount);
      expect(phone.organisation.preferences.getValue(POSITION).index).toBe(savedCount);
    }
  });
});

describe('corrections', () => {
  test('an edit is a new revision with the same time of observation and its own range flag', async () => {
    const { phone, clock, admin } = await setUpPhone();
    const { id, recordedAt } = await phone.saveHeight(140);
    phone.clockOffsetMs = -1_000;
    await phone.organisation.entries.editEntry(id, { value: 40 });
    await clock.advanceTime(1_000);
    expect(await getValues(phone)).toEqual([40]);
    expect(await admin.listRevisions(id)).toMatchObject([
      { revision: 1, value: 140, outOfRange: true, recordedAt },
      { revision: 2, value: 40, outOfRange: false, recordedAt },
    ]);
  });

  test('a repeated edit or deletion writes nothing', async () => {
    const { phone, clock, admin } = await setUpPhone();
    const { editEntry, deleteEntry } = phone.organisation.entries;
    const { id } = await phone.saveHeight(1);
    await Promise.all([
      editEntry(id, { value: 2 }),
      editEntry(id, { value: 2 }),
      deleteEntry(id),
      deleteEntry(id),
    ]);
    await clock.advanceTime(1_000);
    expect((await admin.listRevisions(id)).map(({ deleted }) => deleted)).toEqual([
      false,
      false,
      true,
    ]);
    expect(await phone.getHistory()).toEqual([]);
  });

  test('undo reverts a creation, a missing reason, a move and a deletion', async () => {
    const { phone, plotIds, random } = await setUpPhone();
    const { applyChanges, undoChanges } = phone.organisation.entries;
    const { id: entryId } = await phone.saveHeight(1);
    for (const change of [
      { type: 'create', entry: { ...HEIGHT, id: random.createUuid(), plotIds, value: 2 } },
      { type: 'edit', entryId, edit: { missingReason: 'Grazed' } },
      { type: 'edit', entryId, edit: { plotIds: [plotIds[1]] } },
      { type: 'delete', entryId },
    ]) {
      const savedChanges = await applyChanges([change]);
      expect(await getValues(phone)).not.toEqual([1]);
      await undoChanges(savedChanges);
      expect([await getValues(phone), await getValues(phone, plotIds[1])]).toEqual([[1], []]);
    }
  });

  test("another recorder's entry cannot change, and fails the changes made with it", async () => {
    const { phone, members, plotIds, signIn } = await setUpPhone();
    const otherEntry = await phone.saveHeight(1);
    await signIn(phone, members[1]);
    const ownEntry = await phone.saveHeight(2, { plotIds: [plotIds[1]] });
    const { applyChanges, deleteEntry } = phone.organisation.entries;
    const moves = [ownEntry, otherEntry].map(({ id }) => ({
      type: 'edit',
      entryId: id,
      edit: { plotIds: [plotIds[2]] },
    }));
    expect(await getRejectionCode(applyChanges(moves))).toBe('not-owner');
    expect(await getRejectionCode(deleteEntry(otherEntry.id))).toBe('not-owner');
    expect(await getValues(phone, plotIds[1])).toEqual([2]);
  });
});

describe('live observations', () => {
  test('follow saves, moves, deletions and downloads, naming only the changed plots', async () => {
    const { phone, plotIds, members, clock, addPhone } = await setUpPhone();
    const { observations, entries } = phone.organisation;
    const { byPlot, store } = await phone.runQuery(observations.getObservationsQuery(HEIGHT));
    const changes = [];
    store.subscribe(({ changedPlotIds }) =>
      changes.push(changedPlotIds.map((id) => plotIds.indexOf(id))),
    );

    const { id } = await phone.saveHeight(10);
    await phone.saveHeight(3, { traitId: 'yellow-rust' });
    await entries.editEntry(id, { plotIds: [plotIds[1]] });
    expect([...byPlot]).toMatchObject([[plotIds[1], [{ entryId: id, value: 10 }]]]);
    await entries.deleteEntry(id);
    await (await addPhone(members[1])).saveHeight(20, { plotIds: plotIds.slice(2, 4) });
    await clock.advanceTime(MINUTE_MS);

    expect(changes).toEqual([[0], [1, 0], [1], [2, 3]]);
    expect(byPlot.get(plotIds[3])).toMatchObject([
      { value: 20, isGathered: true, recorderId: members[1].id },
    ]);
    await phone.restartApp();
    expect((await phone.organisation.observations.loadObservations(HEIGHT)).byPlot).toEqual(byPlot);
  });

  test('tell which plots have a photo', async () => {
    const { phone, plotIds } = await setUpPhone();
    await phone.saveSample('A1');
    await phone.savePhoto({ plotIds: [plotIds[5]] });
    const { byPlot } = await phone.organisation.observations.loadObservations({
      trialId: TRIAL_ID,
      kind: 'photo',
    });
    expect([...byPlot.keys()]).toEqual([plotIds[5]]);
  });
});

describe('preferences', () => {
  test('keep their identity, survive a restart, and are separate per key', async () => {
    const { phone } = await setUpPhone();
    await phone.organisation.preferences.setValue(POSITION, { index: 3 });
    await phone.restartApp();
    const { getValue } = phone.organisation.preferences;
    expect(getValue(POSITION)).toEqual({ index: 3 });
    expect(getValue({ ...POSITION })).toBe(getValue(POSITION));
    expect(getValue({ ...POSITION, key: ['position', 'other'] })).toEqual({ index: 0 });
  });

  test('read as the default when the stored value no longer fits the schema', async () => {
    const { preferences } = (await setUpPhone()).phone.organisation;
    await preferences.setValue(POSITION, 'earlier format');
    expect(preferences.getValue(POSITION)).toEqual({ index: 0 });
  });

  test('set during a save are not replaced by the value of that save', async () => {
    const { preferences, entries } = (await setUpPhone()).phone.organisation;
    const saving = entries.applyChanges([], {
      preferences: [preferences.createWrite(POSITION, { index: 1 })],
    });
    void preferences.setValue(POSITION, { index: 2 });
    await saving;
    expect(preferences.getValue(POSITION)).toEqual({ index: 2 });
  });
});
