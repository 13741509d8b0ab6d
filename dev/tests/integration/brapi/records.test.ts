import { afterAll, expect, test } from 'vitest';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createJpeg, RECORDED_AT } from '../contract/fixtures.ts';
import { createBrapiFixture, ID_FIELDS, REMARK } from './fixture.ts';

const api = await startTemporaryApi();
afterAll(api.dispose);
const { trial, plotIds, apiKey, callBrapi, listRecords, sendAsAdmin } =
  await createBrapiFixture(api);
const studyFilter = { studyDbId: trial.id };
const EXPECTED_VALUES = [
  ['101', '42.5'],
  ['101', '140'],
  ['201', '0'],
  ['202', '0'],
  ['203', '0'],
  ['102', null],
  ['101', '42.5'],
  ['101', '007'],
  ['101', REMARK],
];

test('serverinfo lists exactly the routes that exist', async () => {
  const { calls } = (await callBrapi('serverinfo')).body.result;
  const { paths } = (await sendAsAdmin('GET /openapi.json')).body;
  expect(calls.map(({ service }) => `/brapi/v2/${service.replace(/\{.*/, '{id}')}`).sort()).toEqual(
    Object.keys(paths)
      .filter((path) => path.startsWith('/brapi'))
      .sort(),
  );
  expect(paths['/brapi/v2/observations'].get.parameters.map(({ name }) => name)).toContain(
    'studyDbId',
  );
  const { body } = await callBrapi('serverinfo', { contentType: 'text/csv' });
  expect(body.result.calls).toMatchObject([{ service: 'observations/table' }]);
});

test('observations are the current measurements, one per plot, with repeats kept', async () => {
  const observations = await listRecords('observations', studyFilter);
  expect(observations.map((item) => [item.observationUnitName, item.value])).toEqual(
    EXPECTED_VALUES,
  );
  expect(observations[0]).toMatchObject({
    studyDbId: trial.id,
    season: { seasonName: 'Winter 2025/26', year: 2025 },
    observationUnitDbId: plotIds[0],
    observationVariableName: 'Height',
    observationTimeStamp: RECORDED_AT,
    collector: 'Amara Okafor',
    geoCoordinates: { geometry: { coordinates: [0.1, 52.2] } },
    additionalInfo: { subsampleNumber: 1, missingReason: null, outOfRange: false, revision: 2 },
  });
  expect(observations[1].additionalInfo).toMatchObject({ subsampleNumber: 2, outOfRange: true });
  expect(observations[2].additionalInfo.plotCount).toBe(3);
  expect(observations[5].additionalInfo.missingReason).toBe('Grazed');
});

test('units carry the treatment, grid position and other columns, also when archived', async () => {
  const units = await listRecords('observationunits', {
    ...studyFilter,
    includeObservations: 'TRUE',
  });
  expect(units.map(({ observations }) => observations.length)).toEqual([5, 1, 0, 1, 1, 1]);
  expect(units[5]).toMatchObject({
    observationUnitName: '203',
    treatments: [{ factor: 'treatment', modality: 'N3' }],
    additionalInfo: { BLOCK: 'B2', Replicate: 2, seedLot: '007', plotArchived: true },
    observationUnitPosition: {
      positionCoordinateX: '2',
      positionCoordinateY: '3',
      geoCoordinates: { geometry: trial.plots[5].polygon },
      observationLevelRelationships: [
        { levelName: 'rep', levelCode: '2' },
        { levelName: 'block', levelCode: 'B2' },
        { levelName: 'plot', levelCode: '203' },
      ],
    },
  });
});

test('variables give each trait’s type, unit, range and categories', async () => {
  expect((await listRecords('variables', studyFilter)).map(({ scale }) => scale)).toMatchObject([
    { dataType: 'Numerical', units: 'cm', validValues: { minimumValue: '0', maximumValue: '100' } },
    {
      dataType: 'Nominal',
      validValues: { categories: ['12', '007', 'true', 'null'].map((value) => ({ value })) },
    },
    { dataType: 'Date' },
    { dataType: 'Text' },
  ]);
});

test('the table has one row per observation, with the value under its variable', async () => {
  const { headerRow, observationVariables, data, additionalInfo } = (
    await callBrapi('observations/table', studyFilter)
  ).body.result;
  const header = [
    ...headerRow,
    ...observationVariables.map((item) => item.observationVariableName),
  ];
  const readColumn = (name) => data.map((row) => row[header.indexOf(name)]);
  expect(readColumn('observationUnitName')).toEqual(EXPECTED_VALUES.map(([label]) => label));
  expect(readColumn('Height')).toEqual(['42.5', '140', '0', '0', '0', '', '42.5', '', '']);
  expect(readColumn('Stage')).toEqual(['', '', '', '', '', '', '', '007', '']);
  expect(readColumn('plant').slice(0, 2)).toEqual(['1', '2']);
  expect(additionalInfo.missingReason[5]).toBe('Grazed');
  expect(additionalInfo.outOfRange[1]).toBe(true);
});

test.each([
  ['text/csv', ','],
  ['text/tsv', '\t'],
])('the table as %s quotes users’ text', async (accept, delimiter) => {
  const response = await fetch(`${api.url}/brapi/v2/observations/table?studyDbId=${trial.id}`, {
    headers: { accept, authorization: `Bearer ${apiKey}` },
  });
  const text = await response.text();
  expect(response.headers.get('content-type')).toBe(`${accept}; charset=utf-8`);
  expect(text).toContain(['collector', 'missingReason', 'outOfRange', 'Height'].join(delimiter));
  expect(text).toContain(['N1', 'Amara Okafor', '', 'true', '140'].join(delimiter));
  expect(text).toContain(`${delimiter}"Hare damage, ""patchy""\nnorth end"\n`);
});

test('a photo is an image on each of its plots, whose URL returns its bytes', async () => {
  const images = await listRecords('images');
  expect(images.map((image) => plotIds.indexOf(image.observationUnitDbId))).toEqual([
    0, 0, 1, 1, 2, 2, 0,
  ]);
  expect(images[0].description).toBe('Rust');
  expect((await sendAsAdmin(`GET ${images[0].imageURL}`)).body).toEqual(createJpeg());
});

test('a composite sample is one record, with the status that the office set', async () => {
  expect(await listRecords('samples')).toMatchObject([
    {
      sampleName: 'KT-0001',
      observationUnitDbId: plotIds[0],
      additionalInfo: { status: 'collected' },
    },
    { sampleName: 'KT-0002', observationUnitDbId: null, additionalInfo: { status: 'received' } },
  ]);
  expect(await listRecords('samples', { observationUnitDbId: plotIds[2] })).toMatchObject([
    { observationUnitDbId: null, additionalInfo: { observationUnitNames: ['102', '103'] } },
  ]);
});

test.each(Object.entries(ID_FIELDS))(
  'each of the %s has a distinct id that finds it',
  async (service, idField) => {
    const records = await listRecords(service);
    expect(records).not.toEqual([]);
    for (const record of records) {
      const { body } = await callBrapi(`${service}/${encodeURIComponent(record[idField])}`);
      expect(body.result).toEqual(record);
      expect(await listRecords(service, { [idField]: record[idField] })).toEqual([record]);
    }
    const { status, body } = await callBrapi(`${service}/absent`);
    expect([status, body]).toEqual([404, expect.stringContaining(idField)]);
  },
);
