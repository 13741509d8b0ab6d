import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createEdit, expectError } from './fixtures.ts';

const SAMPLE = { sampleCode: 'K7-0001', sampleType: 'Leaf', status: 'collected' };
const listIds = (revisions) => revisions.map(({ id }) => id);

export function defineEntrySyncTests({ backend, organisation }) {
  let trial;
  beforeEach(async () => {
    trial = await organisation.publishTrial();
  });

  test('a cursor yields later commits, even those recorded earlier', async () => {
    const { cursor: initialCursor } = await trial.downloadEntries();
    await organisation.phone.uploadRevisions([trial.createRevision()]);
    const firstPage = await trial.downloadEntries(initialCursor);
    const emptyPage = await trial.downloadEntries(firstPage.cursor);
    const lastYear = '2025-06-01T08:00:00.000Z';
    const lateRevision = trial.createRevision({ recordedAt: lastYear, revisedAt: lastYear });
    await (await organisation.enrolPhone()).uploadRevisions([lateRevision]);

    expect(firstPage.entries).toHaveLength(1);
    expect(emptyPage.entries).toEqual([]);
    expect((await trial.downloadEntries(emptyPage.cursor)).entries).toEqual([lateRevision]);
  });

  test('paging yields each of several thousand revisions once', async () => {
    const revisions = Array.from({ length: 5_100 }, () => trial.createRevision());
    await organisation.phone.uploadRevisions(revisions);

    const { entries, pageCount } = await trial.downloadEntries();
    expect(pageCount).toBeGreaterThan(1);
    expect(listIds(entries)).toEqual(listIds(revisions));
    expect(listIds(await organisation.admin.listEntries(trial.id)).toSorted()).toEqual(
      listIds(revisions).toSorted(),
    );
  });

  test('a cursor neither skips nor repeats a revision under concurrent writes', async () => {
    const uploadedIds = [];
    async function uploadRepeatedly(batchSize) {
      for (let count = 0; count < 10; count++) {
        const revisions = Array.from({ length: batchSize }, () => trial.createRevision());
        await organisation.phone.uploadRevisions(revisions);
        uploadedIds.push(...listIds(revisions));
      }
    }
    let isUploading = true;
    const uploads = Promise.all([1, 1, 1, 1, 2, 5, 40, 90].map(uploadRepeatedly)).finally(
      () => (isUploading = false),
    );

    const downloadedIds = [];
    for (let cursor = '', isLastPass = false; !isLastPass;) {
      isLastPass = !isUploading;
      const page = await trial.downloadEntries(cursor);
      downloadedIds.push(...listIds(page.entries));
      cursor = page.cursor;
    }

    await uploads;
    expect(downloadedIds.toSorted()).toEqual(uploadedIds.toSorted());
  });

  test('the office’s cursor does not skip an edit to an entry that it has passed', async () => {
    const [original, other] = [trial.createRevision(), trial.createRevision()];
    const route = `GET /admin/trials/${trial.id}/entries?cursor=`;
    await organisation.phone.uploadRevisions([original, other]);
    const { cursor } = (await organisation.sendAsAdmin(route)).body;
    const edit = createEdit(original, { value: 50 });
    await organisation.phone.uploadRevisions([edit]);

    expect((await organisation.sendAsAdmin(route + cursor)).body.entries).toEqual([edit]);
    expect(await organisation.admin.listEntries(trial.id)).toEqual([other, edit]);
  });

  test('a status that the office sets reaches a phone that is up to date', async () => {
    const revision = trial.createRevision({ kind: 'sample', sample: SAMPLE });
    await organisation.phone.uploadRevisions([revision]);
    let page = await trial.downloadEntries();

    for (const status of ['dispatched', 'received']) {
      await organisation.admin.setSampleStatus(revision.id, status);
      page = await trial.downloadEntries(page.cursor);
      expect(page).toMatchObject({
        entries: [],
        sampleStatuses: [{ entryId: revision.id, status }],
      });
    }
    expect((await trial.downloadEntries()).sampleStatuses.at(-1).status).toBe('received');
  });

  test('the office’s status wins over a later edit, and alters no revision', async () => {
    const original = trial.createRevision({ kind: 'sample', sample: SAMPLE });
    const edit = createEdit(original, { sample: { ...SAMPLE, sampleType: 'Grain' } });
    await organisation.phone.uploadRevisions([original]);
    await organisation.admin.setSampleStatus(original.id, 'received');
    await organisation.phone.uploadRevisions([original, edit]);

    expect(await organisation.admin.listEntries(trial.id)).toEqual([
      { ...edit, sample: { ...edit.sample, status: 'received' } },
    ]);
    expect((await trial.downloadEntries()).entries).toEqual([original, edit]);
  });

  test('only a sample takes a status', async () => {
    const measurement = trial.createRevision();
    await organisation.phone.uploadRevisions([measurement]);

    for (const entryId of [measurement.id, randomUUID()]) {
      const response = await organisation.sendAsAdmin(`PATCH /admin/samples/${entryId}`, {
        status: 'received',
      });
      expectError(response, 404, 'not_found', entryId);
    }
  });

  test('a phone with an old cursor learns of a new server epoch', async () => {
    const { cursor, serverEpoch } = (await organisation.phone.send('GET /sync/trials')).body;
    await backend.rotateServerEpoch();

    const { status, body } = await organisation.phone.send(`GET /sync/trials?since=${cursor}`);
    expect(status).toBe(200);
    expect(body.serverEpoch).not.toBe(serverEpoch);
  });
}
