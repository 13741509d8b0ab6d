import { computePolygonCentre, createLocalProjection } from '@plotside/core';
import { BARLEY_TRIAL } from '../../seed/trials.ts';
import { MapPage } from './pages/map-page.ts';
import { ReceiverPage } from './pages/receiver-page.ts';
import { expect, test } from './support/fixtures.ts';

const LARGE_TRIAL = {
  ...BARLEY_TRIAL,
  id: 'large',
  layoutOptions: {
    ...BARLEY_TRIAL.layoutOptions,
    rowCount: 100,
    rangeCount: 100,
    formatLabel: ({ row, range }) => `${range}-${row}`,
  },
};

test.use({ trials: [[LARGE_TRIAL], { scope: 'test' }] });

/**
 * Runs in the page. React stores an element's props on its DOM node and replaces them whenever the
 * element's owner renders. The result lists the visible elements outside the map that rendered since.
 */
function trackRenders() {
  const getProps = (element) =>
    Object.entries(element).find(([key]) => key.startsWith('__reactProps'))?.[1];
  const listElements = () =>
    [...document.querySelectorAll('#root *')].filter(
      (element) => element.checkVisibility() && !element.closest('[data-testid="plot-map"]'),
    );
  const initialProps = new Map(listElements().map((element) => [element, getProps(element)]));
  return () =>
    listElements()
      .filter((element) => getProps(element) !== initialProps.get(element))
      .map((element) => element.textContent);
}

test('a 10 Hz stream on 10,000 plots redraws only the position', async ({ phone }) => {
  const map = new MapPage(phone);
  const receiver = new ReceiverPage(phone);
  const getPositionUpdateCount = async () => (await map.getSourceUpdateCounts()).position;
  await phone.openTrial(LARGE_TRIAL.id);
  await phone.standInPlot('50-50');
  await receiver.pairFromMap();
  await phone.tapButton('Not now');
  await map.expectTarget('50-50', 'You are here');
  await map.waitUntilDrawn();

  const { position: _position, ...initialCounts } = await map.getSourceUpdateCounts();
  const renderTracker = await phone.page.evaluateHandle(trackRenders);
  const listRenderedTexts = () => renderTracker.evaluate((listTexts) => listTexts());
  const { unprojectPoint } = createLocalProjection(
    computePolygonCentre(map.getPlot('50-50').polygon),
  );
  await receiver.configure({ rateHz: 10 });
  for (let stepCount = 1; stepCount <= 15; stepCount++) {
    const previousCount = await getPositionUpdateCount();
    await phone.setStandIn('position', { point: unprojectPoint([0, stepCount * 0.1]) });
    await expect.poll(getPositionUpdateCount).toBeGreaterThan(previousCount);
  }
  expect(await listRenderedTexts()).toEqual([]);
  expect(await map.getSourceUpdateCounts()).toEqual({
    ...initialCounts,
    position: expect.any(Number),
  });

  await phone.standInPlot('50-51');
  await map.expectTarget('50-51', 'You are here');
  const renderedText = (await listRenderedTexts()).join();
  expect(renderedText).toContain('Plot 50-51');
  expect(renderedText).not.toContain(LARGE_TRIAL.name);
  expect((await map.getSourceUpdateCounts()).plots).toBe(initialCounts.plots);
});
