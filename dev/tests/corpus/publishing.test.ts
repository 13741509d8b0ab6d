import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createAdminClient } from '../../support/admin-client.ts';
import { createOrganisation } from '../../support/api-process.ts';
import { startTemporaryApi } from '../../support/api-temporary.ts';
import { readCorpusJson } from '../support/corpus.ts';
import { createCorpusRequest, LAYOUT_FILES, planCorpusLayout } from './layout-files.ts';

describe('real layouts published through the API', () => {
  let api;
  let admin;

  beforeAll(async () => {
    api = await startTemporaryApi();
    const { apiKey } = await createOrganisation(api.database.url);
    admin = createAdminClient({ baseUrl: api.url, apiKey });
  });
  afterAll(() => api?.dispose());

  async function publishLayout(trialId, layout, propertyNames) {
    await admin.publishTrial(trialId, createCorpusRequest(layout, propertyNames));
    return admin.getTrial(trialId);
  }

  const readLambertonFile = (fileName) =>
    readCorpusJson('trials', 'lamberton-soybean-block', fileName);
  const sortById = (plots) => plots.toSorted((left, right) => left.id.localeCompare(right.id));

  it.each(LAYOUT_FILES)(
    'stores $name/$fileName exactly as planned',
    async ({ name, fileName, propertyNames }) => {
      const layout = readCorpusJson('trials', name, fileName);
      const trialId = `${name}-${fileName}`;
      const { plots } = await publishLayout(trialId, layout, propertyNames);
      expect(sortById(plots)).toEqual(
        sortById(planCorpusLayout(layout, propertyNames, trialId).plots),
      );
    },
  );

  it('keeps layoutVersion when the same plots are republished in UTM', async () => {
    const original = await publishLayout('utm', readLambertonFile('plots.geojson'));
    const republished = await publishLayout('utm', readLambertonFile('source-projected.geojson'), {
      label: 'ID',
    });
    expect(republished.plots).toHaveLength(40);
    expect(republished.trial.layoutVersion).toBe(original.trial.layoutVersion);
  });

  it('stores extreme numbers and unusual text unchanged', async () => {
    const layout = readLambertonFile('plots.geojson');
    const fields = { label: `'"\\u0000 🌾`, row: 2 ** 31 - 1, range: 1 - 2 ** 31 };
    const attributes = { large: 1e308, small: 5e-324, code: '12', constructor: '\u0001', '': true };
    layout.features[0].properties = { ...fields, ...attributes, nested: ['\0\ud800'] };
    const { plots } = await publishLayout('extreme', layout);
    expect(plots).toContainEqual(
      expect.objectContaining({
        ...fields,
        attributes: { ...attributes, nested: '["\\u0000\\ud800"]' },
      }),
    );
  });

  it.each([
    ['sample-mislabelled-crs.geojson', 'metres'],
    ['sample-multipart.geojson', 'multi-part'],
  ])('refuses %s with its cause and changes nothing', async (fileName, expectedCause) => {
    const original = await publishLayout(fileName, readLambertonFile('plots.geojson'));
    await expect(
      publishLayout(fileName, readCorpusJson('trials', fileName), { label: 'id' }),
    ).rejects.toThrow(expectedCause);
    expect(await admin.getTrial(fileName)).toEqual(original);
  });
});
