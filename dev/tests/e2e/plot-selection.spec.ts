import { createTrialInput, WHEAT_TRIAL } from '../../seed/trials.ts';
import { CapturePage } from './pages/capture-page.ts';
import { MapPage } from './pages/map-page.ts';
import { PlotDetailPage } from './pages/plot-detail-page.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance 5: one measurement lands on three gathered plots with one timestamp', async ({
  phone,
  organisation,
}) => {
  const map = new MapPage(phone);
  const labels = ['302', '303', '405'];
  await phone.openTrial();
  for (const label of labels) await map.longPressPlot(label);
  await phone.expectText('3 plots selected');
  await phone.checkScreen('map-gathered');

  await map.openCapture('Measure');
  await new CapturePage(phone).saveNumber('12');
  await expect(phone.getButton('Saved: 3 plots')).toBeVisible();
  await expect(phone.getButton('Measure')).toBeDisabled();
  await expect
    .poll(async () => (await map.listDrawnValues('labels', 'text')).join().match(/\d+(?=\s✓)/g))
    .toEqual(labels);
  await phone.checkScreen('map-saved');

  const listSavedEntries = async () =>
    (await organisation.listEntries()).filter(({ traitId }) => traitId === 'height');
  await expect.poll(listSavedEntries).toMatchObject([{ value: 12, labels }]);
  const historyTexts = new Set();
  for (const label of labels) {
    await map.tapPlot(label);
    await map.expectTarget(label);
    await map.openPlotDetail();
    const entry = new PlotDetailPage(phone).getEntry('12 cm');
    await expect(entry).toContainText('Sent');
    historyTexts.add(await entry.innerText());
    await phone.tapButton('Back');
  }
  expect([...historyTexts]).toEqual([expect.stringMatching(/\d\d:\d\d/)]);
});

test('a row, a range and a treatment are gathered at once, and the card takes swipes', async ({
  phone,
}) => {
  const map = new MapPage(phone);
  await phone.openTrial();
  for (const [group, expectedCount] of [
    ['Row 4', 6],
    ['Same treatment as 304', 6],
    ['Range 3', 10],
  ]) {
    await map.findPlot('304');
    await phone.tapButton('Gather');
    if (group === 'Row 4') await phone.checkScreen('map-gather-sheet');
    await phone.tapRow(group);
    await phone.expectText(`${expectedCount} plots selected`);
  }
  await map.tapPlot('301');
  await phone.expectText('9 plots selected');

  await map.dragElement(phone.getText('9 plots selected'), 0, 120);
  await expect(phone.getButton('Measure')).toBeDisabled();
  await map.tapPlot('305');
  await map.dragElement(phone.getText('Plot 305'), 0, -120);
  await new CapturePage(phone).expectPlot('305');
});

test('a plot is found by its label, by the camera and by a keyboard scanner', async ({ phone }) => {
  const map = new MapPage(phone);
  const capture = new CapturePage(phone);
  await phone.openTrial();
  await phone.tapButton('Find a plot');
  await capture.getField('Plot label').fill('60');
  await phone.checkScreen('map-search');
  await phone.tapRow('603');
  await map.expectTarget('603');
  await expect.poll(() => map.countPlotsAcross('603')).toBeCloseTo(6, 1);

  await map.tapPlot('604');
  await capture.sendScannerKeys('000207');
  await map.expectTarget('207');

  await capture.sendScannerKeys('999');
  await phone.expectText('No plot matches');
  await phone.checkScreen('map-search-empty');
  await phone.setStandIn('camera', { permission: 'granted' });
  await phone.tapButton('Scan a stake');
  await phone.setStandIn('barcodeScanner', { barcode: '410' });
  await map.expectTarget('410');
});

test('a republished trial keeps the selection, less its archived plots', async ({ phone }) => {
  const map = new MapPage(phone);
  await phone.openTrial();
  await map.tapPlot('101');
  await map.longPressPlot('102');
  await phone.expectText('2 plots selected');

  const input = createTrialInput(WHEAT_TRIAL);
  input.layout.features.shift();
  await phone.admin.publishTrial(WHEAT_TRIAL.id, input);
  await phone.suspendApp();
  await phone.expectText('1 plot selected');
  await expect.poll(() => map.listDrawnValues('labels', 'text')).toHaveLength(59);
  await map.tapPlot('102');
  await expect(phone.getButton('Measure')).toBeDisabled();
});
