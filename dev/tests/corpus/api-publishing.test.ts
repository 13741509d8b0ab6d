import { readFileSync } from 'node:fs';
import { computeOfflineTileRanges, listTiles } from '@plotside/core';
import Sqlite from 'better-sqlite3';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTemporaryApi } from '../../support/api-temporary.ts';
import { createTenant } from '../integration/api/fixtures.ts';
import { getCorpusPath, listCorpusLayouts, readCorpusJson } from '../support/corpus.ts';
import { createCorpusRequest, planCorpusLayout, SOURCE_FILES } from './layout-files.ts';

let api, tenant;
beforeAll(async () => {
  api = await startTemporaryApi();
  tenant = await createTenant(api);
});
afterAll(() => api?.dispose());

/** `layouts.test.ts` checks the planned plots against the corpus; this checks that they are stored exactly. */
async function expectStoredAsPlanned(trialId, layout, propertyNames) {
  const plan = planCorpusLayout(layout, propertyNames);
  expect(
    await tenant.admin.publishTrial(trialId, createCorpusRequest(layout, propertyNames)),
  ).toEqual({
    id: trialId,
    plotCount: layout.features.length,
    warnings: plan.warnings,
  });
  const omitIds = ({ id, trialId, protocolId, ...fields }) => fields;
  const { trial, plots, traits } = await tenant.admin.getTrial(trialId);
  expect(trial.bbox).toEqual(plan.trial.bbox);
  expect(plots.map(omitIds)).toEqual(plan.plots.map(omitIds));
  expect(traits.map(omitIds)).toEqual(plan.traits.map(omitIds));
}

it.each([
  ...listCorpusLayouts().map((name) => ({ name, fileName: 'plots.geojson' })),
  ...SOURCE_FILES,
])('publishes $name/$fileName', ({ name, fileName, propertyNames }) =>
  expectStoredAsPlanned(
    `${name}/${fileName}`,
    readCorpusJson('trials', name, fileName),
    propertyNames,
  ),
);

it('publishes the sample with Z coordinates once labels are added', async () => {
  const layout = readCorpusJson('trials', 'sample-z-coordinates.geojson');
  for (const [index, feature] of layout.features.entries()) feature.properties.label = index;
  await expectStoredAsPlanned('z', layout);
});

it.each([
  ['sample-mislabelled-crs.geojson', 'PlotID', 'metres'],
  ['sample-multipart.geojson', 'id', 'multi-part'],
])('refuses %s with its cause, and stores nothing', async (fileName, label, cause) => {
  const request = createCorpusRequest(readCorpusJson('trials', fileName), { label });
  await expect(tenant.admin.publishTrial(fileName, request)).rejects.toMatchObject({
    code: 'invalid_layout',
    message: expect.stringContaining(cause),
  });
  await expect(tenant.admin.getTrial(fileName)).rejects.toThrow('No such trial');
});

it('serves every tile of the real orthomosaic within the offline area', async () => {
  const name = 'lamberton-soybean-block';
  const filePath = getCorpusPath('trials', name, 'basemap.mbtiles');
  await tenant.admin.publishTrial(
    name,
    createCorpusRequest(readCorpusJson('trials', name, 'plots.geojson')),
  );
  await tenant.admin.uploadBasemap(name, readFileSync(filePath));
  const { bbox, basemap } = (await tenant.admin.getTrial(name)).trial;

  const source = new Sqlite(filePath, { readonly: true });
  const rows = source.prepare('SELECT * FROM tiles').all();
  source.close();
  const offlineBytes = rows.reduce((total, row) => total + row.tile_data.length, 0);
  expect(basemap).toMatchObject({ minZoom: 19, maxZoom: 22, offlineBytes });
  const offlineTiles = listTiles(computeOfflineTileRanges(bbox, basemap));
  for (const { zoom_level: z, tile_column: x, tile_row: row, tile_data: bytes } of rows) {
    const y = 2 ** z - 1 - row;
    expect(offlineTiles).toContainEqual({ z, x, y });
    const { headers, body } = await tenant.phone.send(`GET /tiles/${name}/${z}/${x}/${y}`);
    expect(headers.get('content-type')).toBe('image/png');
    expect(bytes.equals(body)).toBe(true);
  }
});
