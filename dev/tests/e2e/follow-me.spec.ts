import { computePolygonCentre } from '@plotside/core';
import { BEAN_TRIAL, COVER_CROP_TRIAL } from '../../seed/trials.ts';
import { MapPage } from './pages/map-page.ts';
import { expect, test } from './support/fixtures.ts';

const POSITION_UNCERTAIN = 'Position uncertain — tap a plot';

function getFollowSwitch(phone) {
  return phone.screen.getByRole('switch', { name: 'Follow me' });
}

test('acceptance 3: follow-me proposes plot 101 at ±1 m and frames three plots', async ({
  phone,
}) => {
  const map = new MapPage(phone);
  await phone.openTrial();
  expect(await map.listDrawnValues('labels', 'text')).toHaveLength(60);
  await phone.checkScreen('map-overview');

  await phone.standInPlot('101', 1);
  await expect(getFollowSwitch(phone)).toBeChecked();
  await map.expectTarget('101', 'You are here');
  await phone.expectText('±1.0 m, phone GPS');
  await expect.poll(() => map.countPlotsAcross('101')).toBeCloseTo(3, 1);
  expect(await map.listDrawnValues('outlines', 'part')).toEqual(['proposal']);
  expect(await map.listDrawnValues('position', 'part')).toEqual(['accuracy', 'fresh']);
  await phone.checkScreen('map-proposal');
});

test('acceptance 4: ±15 m proposes nothing and asks for a tap', async ({ phone }) => {
  const map = new MapPage(phone);
  await phone.openTrial();
  await phone.standInPlot('101', 15);
  await phone.expectText('±15.0 m, phone GPS');
  await phone.expectText(POSITION_UNCERTAIN);
  await expect(phone.getButton('Measure')).toBeDisabled();
  expect(await map.listDrawnValues('outlines', 'part')).toEqual([]);
  await phone.checkScreen('map-uncertain');

  await map.tapPlot('102');
  await map.expectTarget('102');
  await expect(phone.getButton('Measure')).toBeEnabled();
});

test('a tap outranks the proposal, and the card says when they differ', async ({ phone }) => {
  const map = new MapPage(phone);
  await phone.openTrial();
  await phone.standInPlot('104', 1);
  await map.expectTarget('104', 'You are here');
  await map.tapPlot('105');
  await map.expectTarget('105');
  await phone.expectText('You are standing in 104');
  await phone.checkScreen('map-wrong-plot');

  await phone.standInPlot('106');
  await phone.expectText('You are standing in 106');
  await map.expectTarget('105');
  await map.card.getByRole('alert').getByRole('button').click();
  await map.expectTarget('106', 'You are here');
});

test.describe('on rotated 0.4 m plots, which need a zoom beyond 24', () => {
  const layoutOptions = {
    ...BEAN_TRIAL.layoutOptions,
    origin: [-111.97, 33.07],
    plotWidthM: 0.4,
    plotLengthM: 1.2,
    rowGapM: 0.1,
  };
  test.use({ trials: [[{ ...BEAN_TRIAL, layoutOptions }], { scope: 'test' }] });

  test('a drag pauses follow-me, and turning it off ends proposals', async ({ phone }) => {
    const map = new MapPage(phone);
    const getPlotX = async (label) => (await map.locatePlot(label)).x;
    await phone.openTrial(BEAN_TRIAL.id);
    await phone.standInPlot('B3', 0.02);
    await expect.poll(() => map.countPlotsAcross('B3')).toBeCloseTo(3, 1);

    expect(await map.listDrawnValues('labels', 'text')).toContain('B3\n✓');

    await map.dragElement(map.view, 100, 0);
    await expect(getFollowSwitch(phone)).not.toBeChecked();
    const draggedX = await getPlotX('B3');
    await phone.standInPlot('B4');
    await map.expectTarget('B4', 'You are here');
    expect(await getPlotX('B3')).toBeCloseTo(draggedX, 0);

    await getFollowSwitch(phone).click();
    await expect.poll(() => getPlotX('B4')).toBeCloseTo(390 / 2, 0);
    await getFollowSwitch(phone).click();
    await phone.expectText('Tap a plot');
    await phone.tapButton('Show whole trial');
    await expect.poll(() => map.countPlotsAcross('B4')).toBeGreaterThan(12);
  });
});

test.describe('on strips with 46-character labels', () => {
  test.use({ trials: [[COVER_CROP_TRIAL], { scope: 'test' }] });

  test('walking sends no plot geometry again, and a distant user is not followed', async ({
    phone,
  }) => {
    const map = new MapPage(phone);
    await phone.setStandIn('position', { point: [1, 51] });
    await phone.openTrial(COVER_CROP_TRIAL.id);
    const { label, polygon } = phone.plots[3];
    await phone.expectText('You are not inside a plot');
    expect(await map.countPlotsAcross(label)).toBeGreaterThan(12);
    await phone.checkScreen('map-strips');

    const [lon, lat] = computePolygonCentre(polygon);
    for (let step = 0; step < 10; step++) {
      await phone.setStandIn('position', { point: [lon, lat + step * 1e-5] });
    }
    await map.expectTarget(label, 'You are here');
    await map.waitUntilDrawn();
    const counts = await map.getSourceUpdateCounts();
    expect(counts).toMatchObject({ plots: 1, outlines: 2 });
    expect(counts.position).toBeGreaterThan(2);
    await map.tapPlot(label);
    await phone.checkScreen('map-long-label');
  });
});
