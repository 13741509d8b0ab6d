import { afterAll, expect, test } from 'vitest';
import { generateLayout } from '../../../seed/layout-generator.ts';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createEdit, createTrialBody, LAYOUT_OPTIONS } from '../contract/fixtures.ts';
import { createBrapiFixture, ID_FIELDS, NEXT_WEEK } from './fixture.ts';

const api = await startTemporaryApi();
afterAll(api.dispose);
const [fixture, changingFixture] = await Promise.all([
  createBrapiFixture(api),
  createBrapiFixture(api),
]);
const { orgId, trial, oldTrial, plotIds, callBrapi, listRecords } = fixture;
const [{ observationVariableDbId }] = await listRecords('variables');

test.each([
  ['commoncropnames', {}, 1],
  ['programs', { commonCropName: 'Wheat' }, 1],
  ['programs', { commonCropName: 'Rice' }, 0],
  ['programs', { programName: 'Other' }, 0],
  ['seasons', { year: 2025 }, 1],
  ['seasons', { seasonName: 'Dry' }, 1],
  ['trials', { programDbId: orgId }, 2],
  ['trials', { programDbId: changingFixture.orgId }, 0],
  ['trials', { trialName: 'Oats' }, 1],
  ['studies', { active: false }, 1],
  ['studies', { studyName: 'Oats', active: true }, 0],
  ['studies', { observationVariableDbId }, 1],
  ['studies', { germplasmDbId: '', studyName: '' }, 2],
  ['observationlevels', { studyDbId: trial.id }, 1],
  ['variables', { traitDbId: 'height' }, 2],
  ['variables', { traitName: 'Stage' }, 2],
  ['variables', { observationVariableName: 'Stage', trialDbId: trial.id }, 1],
  ['observationunits', { observationUnitName: '101' }, 2],
  ['observationunits', { observationUnitLevelName: 'plot' }, 12],
  ['observationunits', { observationUnitLevelName: 'plant' }, 0],
  ['observations', { studyDbId: oldTrial.id }, 1],
  ['observations', { seasonDbId: 'Winter 2025/26' }, 9],
  ['observations', { observationUnitDbId: plotIds[4] }, 1],
  ['observations', { observationVariableDbId }, 7],
  ['observations', { observationTimeStampRangeStart: NEXT_WEEK }, 1],
  ['observations', { observationTimeStampRangeEnd: '2026-06-08T10:29:59+01:00' }, 9],
  ['observations/table', { observationVariableDbId, observationLevel: 'plot' }, 7],
  ['observations/table', { studyDbId: 'absent' }, 0],
  ['images', { observationUnitDbId: plotIds[0] }, 3],
  ['samples', { sampleName: 'KT-0002' }, 1],
])('%s applies its filters (case %#)', async (service, query, expectedCount) => {
  const { body } = await callBrapi(service, query);
  expect(body.result.data).toHaveLength(expectedCount);
  expect(body.metadata.pagination.totalCount).toBe(expectedCount);
});

test.each([
  ['observations', 'germplasmDbId', 'G1'],
  ['observations', 'studyDbID', 'mistyped'],
  ['observations', 'pageSize', '10001'],
  ['observations', 'page', '-1'],
  ['observations', 'observationTimeStampRangeStart', 'June'],
  ['observations/table', 'locationDbId', 'L1'],
  ['studies', 'sortBy', 'studyName'],
  ['seasons/Dry', 'year', '2024'],
])('%s refuses %s=%s by name', async (service, name, value) => {
  const { status, body } = await callBrapi(service, { [name]: value });
  expect([status, body]).toEqual([400, expect.stringMatching(`^ERROR - .* - ${name}: .*${value}`)]);
});

test.each([...Object.keys(ID_FIELDS), 'observations/table'])(
  'the pages of %s add up to the whole list',
  async (service) => {
    const records = await listRecords(service);
    for (const pageSize of [1, 3, 4]) {
      const totalPages = Math.ceil(records.length / pageSize);
      for (let page = 0; page <= totalPages; page++) {
        const { body } = await callBrapi(service, { page, pageSize });
        expect(body.result.data).toEqual(records.slice(page * pageSize, (page + 1) * pageSize));
        expect(body.metadata.pagination).toEqual({
          currentPage: page,
          pageSize,
          totalCount: records.length,
          totalPages,
        });
      }
    }
  },
);

test('edits and late uploads between pages move no observation', async () => {
  const { trial, phone, entries, listRecords } = changingFixture;
  const listIds = async (query) =>
    (await listRecords('observations', query)).map((item) => item.observationDbId);
  const readState = () =>
    Promise.all([listRecords('studies'), listIds(), listIds({ studyDbId: trial.id })]);
  const [studiesBefore, ...idListsBefore] = await readState();
  await phone.uploadRevisions([
    trial.createRevision({ recordedAt: '2020-01-01T00:00:00.000Z' }),
    createEdit(entries[2], { value: 14 }),
  ]);
  const [studiesAfter, ...idListsAfter] = await readState();
  expect(idListsAfter.map((ids) => ids.slice(0, -1))).toEqual(idListsBefore);
  expect(studiesAfter[0].lastUpdate.version).not.toBe(studiesBefore[0].lastUpdate.version);
});

test('a table over the size limit is refused whole, and served in pages', async () => {
  const { admin, phone, publishTrial, callBrapi } = changingFixture;
  const { id, createRevision } = await publishTrial();
  const traits = Array.from({ length: 500 }, (_, index) => ({
    id: `t${index}`,
    name: `T${index}`,
    type: 'numeric',
  }));
  const layout = generateLayout({ ...LAYOUT_OPTIONS, rowCount: 50, rangeCount: 10 });
  await admin.publishTrial(id, createTrialBody({ traits, layout }));
  const plotIds = (await admin.getTrial(id)).plots.map((plot) => plot.id);
  await phone.uploadRevisions(Array.from({ length: 21 }, () => createRevision({ plotIds })));
  const refusal = await callBrapi('observations/table', { studyDbId: id });
  expect([refusal.status, refusal.body]).toEqual([
    400,
    expect.stringContaining('10500 observations'),
  ]);
  const { body } = await callBrapi('observations/table', { studyDbId: id, page: 10 });
  expect(body.result.data).toHaveLength(500);
});
