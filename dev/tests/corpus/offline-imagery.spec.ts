import { readFileSync } from 'node:fs';
import { MapDownloadPage } from '../e2e/pages/map-download-page.ts';
import { expect, test } from '../e2e/support/fixtures.ts';
import { getCorpusPath, readCorpusJson } from '../support/corpus.ts';

const TRIAL_ID = 'lamberton-soybean-block';

test.use({ trials: [[], { scope: 'test' }] });

test(`${TRIAL_ID} shows its plots on its imagery with the network off`, async ({
  installApp,
  organisation: { admin },
}) => {
  const layout = readCorpusJson('trials', TRIAL_ID, 'plots.geojson');
  await admin.publishTrial(TRIAL_ID, {
    name: 'Lamberton soybean',
    season: '2018',
    traits: [],
    layout,
  });
  await admin.uploadBasemap(
    TRIAL_ID,
    readFileSync(getCorpusPath('trials', TRIAL_ID, 'basemap.mbtiles')),
  );
  const phone = await installApp();
  const download = new MapDownloadPage(phone);
  await phone.setUp();
  await phone.openTrial(TRIAL_ID);
  await phone.tapButton('Settings');
  await download.downloadMap();

  await download.restartOffline(TRIAL_ID);
  await download.expectImagery(true);
  expect(await download.map.listDrawnValues('labels', 'text')).toEqual(
    phone.plots.map(({ label }) => label).sort(),
  );
  await phone.checkScreen('map-lamberton');

  await phone.standInPlot(phone.plots[17].label, 0.02);
  await download.map.expectTarget(phone.plots[17].label, 'You are here');
  await download.expectImagery(true);
  await phone.checkScreen('map-lamberton-follow');
});
