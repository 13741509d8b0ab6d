import { WHEAT_TRIAL } from '../../seed/trials.ts';
import { MapPage } from './pages/map-page.ts';
import { expectStoredValues, ScoringPage } from './pages/scoring-page.ts';
import { expect, test } from './support/fixtures.ts';

/** The wheat trial's six ranges of ten plots, as a recorder walks them. */
const SERPENTINE_PASSES = [1, 2, 3, 4, 5, 6].map((range) => {
  const labels = Array.from({ length: 10 }, (_item, index) => String(range * 100 + index + 1));
  return range % 2 === 1 ? labels : labels.reverse();
});

/** Walks the trial at ±3 m. Returns the number of touches, turn confirmations aside. */
async function walkSerpentine(phone, traitName, scorePlot) {
  const scoring = new ScoringPage(phone);
  await phone.openTrial();
  await phone.standInPlot('101', 3);
  await scoring.start([traitName]);
  await phone.page.evaluate(() => {
    globalThis.touchCount = 0;
    addEventListener('pointerdown', () => globalThis.touchCount++, true);
  });
  for (const labels of SERPENTINE_PASSES) {
    if (labels[0] !== '101') await scoring.confirmTurn(labels[0]);
    for (const label of labels) {
      await phone.standInPlot(label);
      await scorePlot(scoring, Number(label));
    }
  }
  await scoring.expectTitle('End of the walk');
  await scoring.expectText('60 of 60');
  return (await phone.page.evaluate(() => globalThis.touchCount)) - (SERPENTINE_PASSES.length - 1);
}

const listExpected = (getValue) =>
  SERPENTINE_PASSES.flat().map((label) => `${label}=${getValue(Number(label))}`);

test('60 taps put a nine-category score on each of 60 plots at ±3 m', async ({
  phone,
  organisation,
}) => {
  const getScore = (label) => String(((label * 7) % 9) + 1);
  const tapCount = await walkSerpentine(phone, 'Lodging', (scoring, label) =>
    scoring.tapKeys(getScore(label)),
  );
  expect(tapCount).toBe(60);
  await expectStoredValues(organisation, listExpected(getScore));
});

test('180 taps put a two-digit number on each of 60 plots at ±3 m', async ({
  phone,
  organisation,
}) => {
  const getHeight = (label) => (label % 90) + 10;
  const tapCount = await walkSerpentine(phone, 'Height', (scoring, label) =>
    scoring.saveNumbers(getHeight(label)),
  );
  expect(tapCount).toBe(180);
  await expectStoredValues(organisation, listExpected(getHeight));
});

test('a double tap scores one plot, and quick deliberate taps score one each', async ({
  phone,
  organisation,
}) => {
  const scoring = new ScoringPage(phone);
  await phone.openTrial();
  await scoring.start(['Lodging']);
  await scoring.sendTaps(['3', '3'], 200);
  await scoring.expectPlot('102');
  await scoring.sendTaps(['4', '4', '6'], 260);
  await scoring.expectPlot('105');
  await expectStoredValues(organisation, ['101=3', '102=4', '103=4', '104=6']);
});

test.describe('in a layout with gaps', () => {
  const layoutOptions = {
    ...WHEAT_TRIAL.layoutOptions,
    rowCount: 3,
    rangeCount: 3,
    isGap: ({ row, range }) => (range === 1 && row === 2) || (range === 2 && row === 3),
  };
  test.use({ trials: [[{ ...WHEAT_TRIAL, layoutOptions }], { scope: 'test' }] });

  test('a serpentine from each corner visits every plot once, in the order of walking', async ({
    phone,
  }) => {
    const scoring = new ScoringPage(phone);
    await phone.openTrial();
    for (const walk of [
      '101 103 / 202 201 / 301 302 303',
      '103 101 / 201 202 / 303 302 301',
      '301 302 303 / 202 201 / 101 103',
      '303 302 301 / 201 202 / 103 101',
    ]) {
      const passes = walk.split(' / ').map((pass) => pass.split(' '));
      await scoring.openSetup();
      await new MapPage(phone).tapPlot(passes[0][0]);
      await phone.expectText(`Start at ${passes[0][0]}`);
      await scoring.confirmSetup();
      for (const labels of passes) {
        if (labels !== passes[0]) await scoring.confirmTurn(labels[0]);
        for (const label of labels) {
          await scoring.expectPlot(label);
          await scoring.tapKeys('Skip');
        }
      }
      await scoring.expectTitle('End of the walk');
      await scoring.stop();
    }
  });
});
