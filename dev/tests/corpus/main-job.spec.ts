import { computeWalkingPasses } from '@plotside/core';
import { CapturePage } from '../e2e/pages/capture-page.ts';
import { MapPage } from '../e2e/pages/map-page.ts';
import { HOLDER } from '../e2e/pages/phone.ts';
import { expect, test } from '../e2e/support/fixtures.ts';
import { readCorpusJson } from '../support/corpus.ts';

const TRIAL_ID = 'maricopa-wheat';

test.use({ trials: [[], { scope: 'test' }] });

test('20 heights recorded offline along a real range arrive in PostgreSQL after a restart', async ({
  installApp,
  organisation,
  server,
}) => {
  test.slow();
  await organisation.admin.publishTrial(TRIAL_ID, {
    name: 'Maricopa wheat',
    season: '2027',
    traits: readCorpusJson('trials', 'wheat-traits.json'),
    layout: readCorpusJson('trials', TRIAL_ID, 'plots.geojson'),
  });
  const phone = await installApp();
  await phone.setUp();
  await phone.expectText('Maricopa wheat');
  await phone.setAirplaneMode(true);
  await phone.openTrial(TRIAL_ID);

  const map = new MapPage(phone);
  const capture = new CapturePage(phone);
  const [firstPass] = computeWalkingPasses(phone.plots, { axis: 'range', isSerpentine: false });
  const heights = firstPass
    .slice(0, 20)
    .map(({ label }, index) => ({ labels: [label], value: 60 + index }));
  expect(heights).toHaveLength(20);
  for (const { labels, value } of heights) {
    await phone.standInPlot(labels[0], 0.02);
    await map.expectTarget(labels[0], 'You are here');
    await map.openCapture('Measure');
    await capture.saveNumber(String(value));
  }
  await phone.checkScreen('main-job');

  await phone.restart();
  await phone.expectText('Offline · 20 entries waiting');
  const listStoredRevisions = () =>
    server.database.queryRows('SELECT * FROM revisions WHERE org_id = $1', [organisation.orgId]);
  expect(await listStoredRevisions()).toEqual([]);
  await phone.setAirplaneMode(false);
  await phone.expectText('Everything is sent');

  expect(await listStoredRevisions()).toHaveLength(20);
  expect(await organisation.listEntries(TRIAL_ID)).toMatchObject(
    heights.map((height) => ({
      ...height,
      traitId: 'CO_321:0001301',
      recorderName: HOLDER.name,
      position: { accuracyM: 0.02 },
    })),
  );
});
