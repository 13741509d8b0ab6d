import { COLLEAGUE, HOLDER } from './pages/phone.ts';
import { CapturePage } from './pages/capture-page.ts';
import { PlotDetailPage } from './pages/plot-detail-page.ts';
import { EMPTY_TRIAL, expect, test } from './support/capture-fixtures.ts';

test('editing, moving, deleting and undoing are revisions of one entry', async ({
  phone,
  capture,
  plotDetail,
  organisation,
  expectServerEntries,
}) => {
  await capture.openForm('101', 'Measure');
  await capture.saveNumber('870');
  const [{ id, recordedAt }] = await expectServerEntries([{ value: 870, outOfRange: true }]);

  await plotDetail.openPlot('101');
  await plotDetail.getMenuButton('870 cm').click();
  await phone.checkScreen('entry-actions');
  await phone.tapButton('Edit');
  await capture.saveNumber('<');
  await plotDetail.expectEntry('Height: 87 cm', ['Edited']);

  await plotDetail.chooseDestination('87 cm', '102');
  await phone.checkScreen('entry-move');
  await phone.tapButton('Move');
  await phone.expectText('Moved to plot 102');
  await phone.expectText('Nothing recorded here yet');
  await phone.checkScreen('plot-detail-empty');
  await phone.tapButton('Back');

  await plotDetail.openPlot('102');
  await plotDetail.expectEntry('87 cm', ['Sent']);
  await plotDetail.chooseAction('87 cm', 'Delete');
  await phone.setStandIn('phone', { freeBytes: 0 });
  await phone.tapButton('Delete');
  await phone.expectText('Not changed');
  await expect(plotDetail.entries).toHaveCount(1);
  await phone.setStandIn('phone', { freeBytes: 24e9 });
  await phone.tapButton('Try again');
  await expectServerEntries([]);

  await phone.tapButton('Undo');
  await expectServerEntries([
    { id, recordedAt, labels: ['102'], value: 87, outOfRange: false, revision: 5 },
  ]);
  expect(await organisation.admin.listRevisions(id)).toHaveLength(5);
});

test('a gathered sample is one composite bag, and changing it says that it affects every plot', async ({
  phone,
  capture,
  plotDetail,
  expectServerEntries,
}) => {
  await capture.map.findPlot('101');
  await phone.tapButton('Gather');
  await phone.tapRow('Row 1');
  await phone.tapButton('Sample');
  await phone.expectText('One composite bag from all 6 plots');
  await phone.checkScreen('sample-composite');
  await capture.saveSample({ type: 'Soil', code: 'BULK-1' });

  await plotDetail.openPlot('301');
  await plotDetail.expectEntry('BULK-1', ['Composite of 6 plots']);
  await plotDetail.chooseAction('BULK-1', 'Edit');
  await phone.expectText('This affects all 6 plots');
  await phone.tapButton('Back');
  await plotDetail.chooseAction('BULK-1', 'Delete');
  await phone.expectText('This affects all 6 plots');
  await phone.checkScreen('entry-delete');
  await phone.tapButton('Cancel');

  await plotDetail.chooseDestination('BULK-1', '302');
  await phone.expectText('It leaves plot 301, and stays on its 5 other plots.');
  await phone.tapButton('Move');
  await expectServerEntries([{ labels: ['101', '201', '302', '401', '501', '601'] }]);
});

test('two offline phones both show both values and the photo after they sync', async ({
  phone,
  capture,
  plotDetail,
  installApp,
  expectServerEntries,
}) => {
  const otherPhone = await installApp();
  const otherCapture = new CapturePage(otherPhone);
  const otherDetail = new PlotDetailPage(otherPhone);
  await otherPhone.setUp(COLLEAGUE);
  await otherPhone.openTrial(EMPTY_TRIAL.id);
  await otherPhone.setAirplaneMode(true);
  await otherCapture.openForm('101', 'Measure');
  await otherCapture.saveNumber('84');
  await otherCapture.openForm('101', 'Photo');
  await otherCapture.savePhoto('Flag leaves');
  await phone.setAirplaneMode(true);
  await capture.openForm('101', 'Measure');
  await capture.saveNumber('86');
  await plotDetail.openPlot('101');
  await plotDetail.expectEntry('86 cm', ['Waiting']);

  await otherPhone.setAirplaneMode(false);
  await expectServerEntries([{ value: 84 }, { kind: 'photo' }]);
  await phone.page.route('**/media/*', (route) => route.abort());
  await phone.setAirplaneMode(false);
  await plotDetail.expectEntry('84 cm', [COLLEAGUE.name]);
  await plotDetail.expectEntry('86 cm', [HOLDER.name, 'Sent']);
  await plotDetail.expectEntry('Flag leaves', ['Needs signal to download']);

  await phone.setAirplaneMode(true);
  await phone.page.unrouteAll();
  await phone.setAirplaneMode(false);
  await expect(plotDetail.getEntry('Flag leaves').locator('img')).toBeVisible();
  await phone.checkScreen('plot-detail');
  await phone.tapButton('View photo');
  const photo = phone.screen.getByRole('dialog').getByRole('img', { name: 'Flag leaves' });
  await phone.checkScreen('photo-viewer');
  await photo.dblclick();
  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(3 * 390);

  await otherPhone.suspendApp();
  await otherDetail.openPlot('101');
  await otherDetail.expectEntry('86 cm', [HOLDER.name]);
  await otherDetail.expectEntry('84 cm', [COLLEAGUE.name]);
});
