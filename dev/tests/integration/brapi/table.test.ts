import { afterAll, expect, test } from 'vitest';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createTenant } from '../api/fixtures.ts';
import { createTrialBody, TRAITS } from '../contract/fixtures.ts';

const api = await startTemporaryApi();
afterAll(api.dispose);
const { admin, apiKey, phone, publishTrial, sendAsAdmin } = await createTenant(api);

/** Keys each cell by its header. No cell in these tests needs quotes. */
async function readCsvRecords(query) {
  const response = await fetch(`${api.url}/brapi/v2/observations/table?${query}`, {
    headers: { accept: 'text/csv', authorization: `Bearer ${apiKey}` },
  });
  const [header, ...rows] = (await response.text())
    .trimEnd()
    .split('\n')
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(row.map((cell, index) => [header[index], cell])));
}

test('a trait that replaces another of the same name is not selected with it', async () => {
  const { id, createRevision } = await publishTrial();
  await admin.publishTrial(
    id,
    createTrialBody({ traits: [{ ...TRAITS[0], id: 'height-m', unit: 'm' }] }),
  );
  await phone.uploadRevisions([
    createRevision({ value: 80 }),
    createRevision({ traitId: 'height-m', value: 0.9 }),
  ]);

  const { body } = await sendAsAdmin(`GET /brapi/v2/observations?studyDbId=${id}`);
  expect(body.result.data).toMatchObject([
    { observationVariableName: 'Height (height)', value: '80' },
    { observationVariableName: 'Height (height-m)', value: '0.9' },
  ]);
  expect(await readCsvRecords(`studyDbId=${id}`)).toMatchObject([
    { 'Height (height)': '80', 'Height (height-m)': '' },
    { 'Height (height)': '', 'Height (height-m)': '0.9' },
  ]);
});

test('a table of several studies has no repeated header', async () => {
  for (const [id, value] of [
    ['north', 61],
    ['south', 62],
  ]) {
    const { createRevision } = await publishTrial(id);
    await admin.publishTrial(id, createTrialBody({ season: '2031' }));
    await phone.uploadRevisions([createRevision({ value })]);
  }

  expect(await readCsvRecords('seasonDbId=2031')).toMatchObject([
    { 'Height (north)': '61' },
    { 'Height (south)': '62' },
  ]);
});

test('the row of a missing value names its variable', async () => {
  const { id, createRevision } = await publishTrial();
  await phone.uploadRevisions([createRevision({ value: undefined, missingReason: 'Grazed' })]);

  expect(await readCsvRecords(`studyDbId=${id}`)).toMatchObject([
    { observationVariableName: 'Height', missingReason: 'Grazed', Height: '' },
  ]);
});

test('a formula stays text in a spreadsheet, while signed values are unchanged', async () => {
  const { id, createRevision } = await publishTrial();
  const formulas = ['=1+1', '@SUM(A1)', '+SUM(A1)', '-2+3', ' =A1'];
  const signedTerms = ['+N', '-', '+/-', '- weak stand'];
  await phone.uploadRevisions([
    ...[...formulas, ...signedTerms].map((value) => createRevision({ traitId: 'remark', value })),
    ...[-3.5, -1e-7].map((value) => createRevision({ value })),
  ]);

  const records = await readCsvRecords(`studyDbId=${id}`);
  expect(records.map((record) => record.Remark || record.Height)).toEqual([
    ...formulas.map((formula) => `'${formula}`),
    ...signedTerms,
    '-3.5',
    '-1e-7',
  ]);
});
