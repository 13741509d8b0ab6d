import { WHEAT_TRIAL } from '../../seed/trials.ts';
import { MapPage } from './pages/map-page.ts';
import { expectStoredValues, ScoringPage } from './pages/scoring-page.ts';
import { expect, test } from './support/capture-fixtures.ts';

test('an entry is on the plot shown, reached by tap, proposal, search, scan or advance', async ({
  phone,
  capture,
  organisation,
}) => {
  const map = new MapPage(phone);
  const scoring = new ScoringPage(phone);
  async function measurePlot(label, value, source) {
    await map.expectTarget(label, source);
    await map.openCapture('Measure');
    await capture.saveNumber(value);
  }
  async function scanStake(label) {
    await phone.setStandIn('camera', { permission: 'granted' });
    await phone.tapButton('Find a plot');
    await phone.tapButton('Scan a stake');
    await phone.setStandIn('barcodeScanner', { barcode: label });
  }
  async function scorePlot(label, value, source) {
    await scoring.expectPlot(label);
    await scoring.expectText(source);
    await scoring.saveNumbers(value);
  }

  await map.tapPlot('305');
  await measurePlot('305', '1');
  await map.findPlot('402');
  await measurePlot('402', '2');
  await scanStake('507');
  await measurePlot('507', '3');
  await phone.checkScreen('scoring-next-offer');
  await phone.tapButton('Next: 508');
  await measurePlot('508', '4');
  await phone.standInPlot('203', 1);
  await measurePlot('203', '5', 'You are here');

  await map.findPlot('101');
  await scoring.start();
  await scoring.expectText('You are standing in 203');
  await phone.checkScreen('scoring-wrong-plot');
  await phone.standInPlot('102');
  await scoring.expectText('You are standing in 102');
  await scoring.tapKeys('Switch');
  await scorePlot('102', 6, 'Selected');
  await phone.standInPlot('103');
  await scorePlot('103', 7, 'Next in order');
  await map.tapPlot('105');
  await scorePlot('105', 8, 'Selected');
  await map.findPlot('609');
  await scorePlot('609', 9, 'Selected');
  await scanStake('301');
  await scorePlot('301', 10, 'Selected');

  const labels = ['305', '402', '507', '508', '203', '102', '103', '105', '609', '301'];
  await expectStoredValues(
    organisation,
    labels.map((label, index) => `${label}=${index + 1}`),
  );
});

test('Continue returns to the same plot and trait after a trait change, a lock and a restart', async ({
  phone,
  organisation,
  trials,
}) => {
  const scoring = new ScoringPage(phone);
  const isScreenKeptAwake = () => phone.getStandIn('phone', 'isScreenKeptAwake');
  async function continueAt(label) {
    await phone.unlock();
    await expect(phone.getButton(/^Continue/)).toContainText(label);
    await phone.tapButton(/^Continue/);
    await scoring.expectPlot(label);
    await scoring.expectText('Lodging');
  }

  await phone.openTrial(trials[0].id);
  await scoring.start();
  await scoring.saveNumbers(80, 81);
  await scoring.chooseItems(['Lodging']);
  await scoring.expectPlot('103');
  expect(await isScreenKeptAwake()).toBe(true);

  await phone.suspendApp(11 * 60_000);
  await expect.poll(isScreenKeptAwake).toBe(false);
  await continueAt('103');
  await scoring.tapKeys('3');
  await scoring.expectPlot('104');
  await phone.checkScreen('scoring-categories');
  await phone.restart();
  await continueAt('104');
  await scoring.tapKeys('4');
  await expectStoredValues(organisation, ['101=80', '102=81', '103=3', '104=4']);
});

test('samples and photos follow the walking order', async ({ phone, capture, organisation }) => {
  const scoring = new ScoringPage(phone);
  await scoring.start(['Sample', 'Photo']);
  await phone.checkScreen('scoring-sample');
  for (const label of ['101', '102']) {
    await scoring.expectPlot(label);
    await scoring.tapKeys('Collect sample');
    await capture.saveSample({ type: 'Leaf' });
    await scoring.waitBetweenTaps();
    await scoring.tapKeys('Take photo');
    await capture.savePhoto();
    await scoring.waitBetweenTaps();
  }
  await scoring.expectPlot('103');
  await scoring.tapKeys('Undo');
  await expectStoredValues(organisation, ['101=sample', '101=photo', '102=sample']);
});

test.describe('with 46-character labels', () => {
  const formatLabel = ({ row, range }) =>
    `2027-FENMOOR-WINTER-WHEAT-NITROGEN-RESP-R${range}-P${String(row).padStart(2, '0')}`;
  const layoutOptions = { ...WHEAT_TRIAL.layoutOptions, rowCount: 3, formatLabel };
  test.use({ trials: [[{ ...WHEAT_TRIAL, layoutOptions }], { scope: 'test' }] });

  test('at 360×640 the panel needs no scrolling and its plot stays on the map', async ({
    phone,
  }) => {
    const map = new MapPage(phone);
    const scoring = new ScoringPage(phone);
    async function expectPanelToFit(row) {
      const label = formatLabel({ row, range: 1 });
      expect(label).toHaveLength(46);
      await scoring.expectPlot(label);
      await expect(scoring.panel).toBeInViewport({ ratio: 1 });
      for (const name of ['1', '9', 'Previous', 'Skip']) {
        await expect(scoring.getKey(name)).toBeInViewport({ ratio: 1 });
        const { width, height } = await scoring.getKey(name).boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(56);
      }
      const { x, y } = await map.locatePlot(label);
      const panelTop = (await scoring.panel.boundingBox()).y;
      expect(Math.min(x, 360 - x, y, panelTop - y)).toBeGreaterThan(20);
    }

    await phone.page.setViewportSize({ width: 360, height: 640 });
    await phone.openTrial();
    await scoring.openSetup();
    await scoring.chooseItems(['Height', 'Lodging']);
    await phone.checkScreen('scoring-long-setup');
    await scoring.confirmSetup();
    for (const row of [1, 2, 3]) {
      await expectPanelToFit(row);
      if (row === 2) await phone.checkScreen('scoring-long-number');
      await scoring.saveNumbers(140);
      await expectPanelToFit(row);
      await scoring.tapKeys('5');
    }
    await phone.checkScreen('scoring-long-turn');
    await scoring.tapKeys('No, out of step');
    await scoring.sheet.getByRole('checkbox').nth(1).click();
    await phone.checkScreen('scoring-long-review');
  });
});
