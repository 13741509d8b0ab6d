import { randomUUID } from 'node:crypto';
import { batchResponseSchema, MAX_BATCH_SIZE } from '@plotside/core';
import { beforeEach, expect, test } from 'vitest';
import { createEdit, expectError, getIdentity, RECORDED_AT } from './fixtures.ts';

export function defineEntryTests({ organisation }) {
  let trial;
  beforeEach(async () => {
    trial = await organisation.publishTrial();
  });

  const postEntry = (revision) => organisation.phone.send('POST /entries', revision);
  const listStoredRevisions = async () => (await trial.downloadEntries()).entries;
  async function postBatch(entries) {
    const { body } = await organisation.phone.send('POST /entries/batch', { entries });
    return batchResponseSchema.parse(body).results;
  }

  test.each([
    ['zero', { value: 0 }],
    ['a fraction at full precision', { value: -0.1 - 0.2 }],
    ['a very large number', { value: 1e300, outOfRange: true }],
    ['the category "12"', { traitId: 'stage', value: '12' }],
    ['the category "007"', { traitId: 'stage', value: '007' }],
    ['the category "true"', { traitId: 'stage', value: 'true' }],
    ['the category "null"', { traitId: 'stage', value: 'null' }],
    ['a date', { traitId: 'heading', value: '2024-02-29' }],
    ['text that looks like JSON', { traitId: 'remark', value: '{"a": [1]}' }],
    ['a subsample', { subsampleNumber: 3 }],
    ['a missing value', { value: undefined, missingReason: 'Grazed' }],
    [
      'a position',
      { position: { lat: 52.243100012345, lon: -0.0962, accuracyM: 0.014, source: 'external' } },
    ],
    [
      'a note',
      { kind: 'note', text: ' Přerostlé 🌾\r\n"50%" \\u0000 <b>\'); DROP TABLE entries; ' },
    ],
    [
      'a sample',
      {
        kind: 'sample',
        sample: { sampleCode: '000417', sampleType: 'Leaf', labRequest: 'N', status: 'collected' },
      },
    ],
    ['a time from a reset clock', { recordedAt: '1970-01-01T00:00:00.001Z' }],
  ])('%s is read back as it was sent', async (_name, fields) => {
    const revision = trial.createRevision(fields);

    expect((await postEntry(revision)).body).toEqual(getIdentity(revision));
    expect((await postEntry(revision)).status).toBe(200);
    expect(await listStoredRevisions()).toEqual([revision]);
    expect(await organisation.admin.listEntries(trial.id)).toEqual([revision]);
    expect(await organisation.admin.listRevisions(revision.id)).toEqual([revision]);
  });

  test('a gathered entry is one entry, with its plots in order', async () => {
    const revision = trial.createRevision({
      plotIds: [4, 0, 2].map((index) => trial.plots[index].id),
    });
    await postEntry(revision);

    expect(await organisation.admin.listEntries(trial.id)).toEqual([revision]);
  });

  test('a replay in another spelling succeeds and stores nothing', async () => {
    const revision = trial.createRevision();
    const replays = [
      { ...revision, revisedAt: undefined },
      { ...revision, text: null, position: null, sample: null },
      { ...revision, recordedAt: '2026-06-01T11:30:00+02:00', id: revision.id.toUpperCase() },
      { ...revision, syncState: 'queued' },
      Object.fromEntries(Object.entries(revision).reverse()),
    ];

    for (const replay of replays)
      expect((await postEntry(replay)).body).toEqual(getIdentity(revision));
    expect(await listStoredRevisions()).toEqual([revision]);
  });

  test('concurrent replays from two phones store one revision', async () => {
    const revision = trial.createRevision();
    const phones = [organisation.phone, await organisation.enrolPhone()];
    const responses = await Promise.all(
      Array.from({ length: 12 }, (_, index) => phones[index % 2].send('POST /entries', revision)),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(12).fill(200));
    expect(await listStoredRevisions()).toEqual([revision]);
  });

  test('the same identity with other content is a conflict', async () => {
    const revision = trial.createRevision();
    await postEntry(revision);

    expectError(await postEntry({ ...revision, value: 43 }), 409, 'revision_conflict', revision.id);
    expect(await listStoredRevisions()).toEqual([revision]);
  });

  test('of concurrent revisions with one identity, only the stored one is confirmed', async () => {
    const id = randomUUID();
    const revisions = Array.from({ length: 8 }, (_, value) => trial.createRevision({ id, value }));
    const statuses = (await Promise.all(revisions.map(postEntry))).map(({ status }) => status);

    expect(statuses.toSorted()).toEqual([200, ...Array(7).fill(409)]);
    expect(await listStoredRevisions()).toEqual([revisions[statuses.indexOf(200)]]);
  });

  test('one entry id sent to two trials at once is stored in only one', async () => {
    const trials = [trial, await organisation.publishTrial()];
    const id = randomUUID();
    const responses = await Promise.all(
      trials.map(({ createRevision }, index) =>
        postEntry(createRevision({ id, revision: index + 1 })),
      ),
    );

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
    expect(await organisation.admin.listRevisions(id)).toHaveLength(1);
  });

  test('the latest revision is current, whatever the order of arrival and gaps in numbers', async () => {
    const original = trial.createRevision();
    const edit = createEdit(original, { revision: 5, value: 50, plotIds: [trial.plots[1].id] });
    await postEntry(edit);
    await postEntry(original);

    expect(await organisation.admin.listEntries(trial.id)).toEqual([edit]);
    expect(await organisation.admin.listRevisions(original.id)).toEqual([original, edit]);
    expect(await listStoredRevisions()).toEqual([edit, original]);
  });

  test('two phones’ concurrent edits are all kept, and the last revised is current', async () => {
    const original = trial.createRevision();
    const firstEdit = createEdit(original, { value: 1 });
    const secondEdit = createEdit(firstEdit, { value: 2 });
    const otherPhoneEdit = createEdit(secondEdit, { value: 3, revision: 2 });
    await postBatch([original, otherPhoneEdit, firstEdit, secondEdit]);

    expect(await listStoredRevisions()).toHaveLength(4);
    expect(await organisation.admin.listEntries(trial.id)).toEqual([otherPhoneEdit]);
  });

  test('a deletion hides the entry, keeps its revisions, and can be undone', async () => {
    const original = trial.createRevision();
    const deletion = createEdit(original, { deleted: true });
    await postBatch([original, deletion]);
    await postEntry(original);
    expect(await organisation.admin.listEntries(trial.id)).toEqual([]);
    expect(await organisation.admin.listRevisions(original.id)).toEqual([original, deletion]);

    const restoration = createEdit(deletion, { deleted: false });
    await postEntry(restoration);
    expect(await organisation.admin.listEntries(trial.id)).toEqual([restoration]);
  });

  test('a deletion skips the value and media checks', async () => {
    const deletion = trial.createRevision({
      deleted: true,
      revision: 2,
      value: 'tall',
      mediaIds: [randomUUID()],
    });
    await postEntry(deletion);

    expect(await listStoredRevisions()).toEqual([deletion]);
  });

  test('a revision cannot change the trial, kind or recorder', async () => {
    const original = trial.createRevision();
    await postEntry(original);
    const otherTrial = await organisation.publishTrial();
    const otherMember = await organisation.admin.createMember({ displayName: 'Li Wei' });
    const changesByField = {
      trialId: { trialId: otherTrial.id, plotIds: [otherTrial.plots[0].id] },
      kind: { kind: 'note', text: 'Lodged' },
      recorderId: { recorderId: otherMember.id },
    };

    for (const [field, changes] of Object.entries(changesByField)) {
      const response = await postEntry(createEdit(original, changes));
      expectError(response, 409, 'immutable_field_changed', field, changes[field]);
    }
    expect(await organisation.admin.listRevisions(original.id)).toEqual([original]);
  });

  test('a batch answers in request order, and a bad revision rejects only itself', async () => {
    const otherTrial = await organisation.publishTrial();
    const revisions = [
      trial.createRevision(),
      trial.createRevision({ plotIds: ['no-such-plot'], revisedAt: undefined }),
      otherTrial.createRevision(),
      null,
      trial.createRevision({ text: 'NUL \0' }),
      trial.createRevision(),
    ];
    const describeRejection = (code, field) => ({
      status: 'rejected',
      code,
      message: expect.stringContaining(field),
    });

    expect(await postBatch(revisions)).toEqual([
      { ...getIdentity(revisions[0]), status: 'stored' },
      {
        ...getIdentity(revisions[1]),
        revisedAt: RECORDED_AT,
        ...describeRejection('unknown_plot', 'plotIds'),
      },
      { ...getIdentity(revisions[2]), status: 'stored' },
      { id: null, revision: null, revisedAt: null, ...describeRejection('invalid_input', 'null') },
      { ...getIdentity(revisions[4]), ...describeRejection('invalid_input', 'text') },
      { ...getIdentity(revisions[5]), status: 'stored' },
    ]);
    expect(await listStoredRevisions()).toEqual([revisions[0], revisions[5]]);
    expect((await otherTrial.downloadEntries()).entries).toEqual([revisions[2]]);
  });

  test('each revision in a batch is checked against those before it', async () => {
    const original = trial.createRevision();
    const edit = createEdit(original, { value: 50 });
    const results = await postBatch([
      original,
      original,
      { ...original, value: 43 },
      { ...edit, kind: 'note', text: 'Lodged' },
      edit,
    ]);

    expect(results.map(({ status, code }) => code ?? status)).toEqual([
      'stored',
      'stored',
      'revision_conflict',
      'immutable_field_changed',
      'stored',
    ]);
    expect(await listStoredRevisions()).toEqual([original, edit]);
  });

  test('a batch holds from 0 to 500 revisions', async () => {
    const entries = Array.from({ length: MAX_BATCH_SIZE + 1 }, () => trial.createRevision());

    expect(await postBatch([])).toEqual([]);
    expectError(
      await organisation.phone.send('POST /entries/batch', { entries }),
      400,
      'invalid_input',
      'entries',
      '501',
    );
    expect(await listStoredRevisions()).toEqual([]);
    expect(await postBatch(entries.slice(1))).toHaveLength(500);
    expect(await listStoredRevisions()).toEqual(entries.slice(1));
  });
}
