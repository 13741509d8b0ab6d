import { MapDownloadPage } from './pages/map-download-page.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ hasBasemaps: true });

test('plots draw offline without imagery, and on it once the map is downloaded', async ({
  phone,
}) => {
  const download = new MapDownloadPage(phone);
  await download.restartOffline();
  expect(await download.map.listDrawnValues('labels', 'text')).toHaveLength(60);
  await download.expectImagery(false);
  await phone.checkScreen('map-no-tiles');

  await phone.tapButton('Settings');
  await phone.tapButton('Download map for this trial');
  await phone.expectText('The download stopped. Try again when you have signal.');
  await phone.checkScreen('map-download-failed');
  await phone.setAirplaneMode(false);
  await phone.page.route('**/tiles/**', () => undefined);
  await phone.tapButton('Download map for this trial');
  await phone.expectText(/^Downloading · /);
  await phone.checkScreen('map-downloading');
  await phone.tapButton('Cancel download');
  await phone.page.unrouteAll();
  await download.downloadMap();
  await phone.checkScreen('map-downloaded');

  await download.restartOffline();
  await download.map.chooseTrait('Yellow rust');
  await download.expectImagery(true);
  await phone.checkScreen('map-imagery');
  await phone.standInPlot('203', 1);
  await download.map.expectTarget('203', 'You are here');
  await phone.checkScreen('map-imagery-follow');

  await phone.tapButton('Settings');
  await phone.tapButton('Remove downloaded map');
  await phone.tapButton('Remove map');
  await phone.expectText(/^Not downloaded · about /);
  await expect.poll(() => phone.page.evaluate(() => caches.keys())).toEqual([]);
});
