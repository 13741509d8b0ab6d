import { computePolygonCentre } from '@plotside/core';
import { BARLEY_TRIAL } from '../../seed/trials.ts';
import { MapPage } from './pages/map-page.ts';
import { ReceiverPage } from './pages/receiver-page.ts';
import { expect, test } from './support/fixtures.ts';

const NARROW_TRIAL = {
  ...BARLEY_TRIAL,
  id: 'narrow',
  layoutOptions: { ...BARLEY_TRIAL.layoutOptions, rangeCount: 3 },
};

test.use({ trials: [[NARROW_TRIAL], { scope: 'test' }] });

/** Stands on the plot's first corner, and taps just inside it until the map has followed. */
async function selectCorner(phone, label, expectedText) {
  const map = new MapPage(phone);
  const { polygon } = map.getPlot(label);
  const [corner] = polygon.coordinates[0];
  const innerPoint = computePolygonCentre(polygon).map(
    (value, axis) => 0.2 * value + 0.8 * corner[axis],
  );
  await phone.setStandIn('position', { point: corner });
  await expect(async () => {
    const [position] = await map.projectPoints([innerPoint]);
    const { width, height } = await map.view.boundingBox();
    expect(
      Math.min(position.x, position.y, width - position.x, height - position.y),
    ).toBeGreaterThan(0);
    await map.view.click({ position });
    await expect(phone.getText(expectedText)).toBeVisible({ timeout: 2_000 });
  }).toPass();
}

test('two agreeing corners correct a datum shift until the offset is removed', async ({
  phone,
}) => {
  const map = new MapPage(phone);
  const receiver = new ReceiverPage(phone);
  await receiver.configure({ datumShift: [1.4, 0] });
  await phone.openTrial(NARROW_TRIAL.id);
  await phone.standInPlot('205');
  await receiver.pairFromMap();
  await map.expectTarget('206', 'You are here');
  await phone.checkScreen('check-offer');
  await phone.tapButton('Check position');
  await expect(phone.getButton('Tap a corner on the map')).toBeDisabled();
  await phone.checkScreen('check-first-corner');

  await receiver.configure({ mode: 'rtk-float' });
  await selectCorner(phone, '205', /corner of 205 is mapped 1\.40 m west of you/);
  await expect(phone.getButton('Waiting for an RTK fix')).toBeDisabled();
  await receiver.configure({ mode: 'rtk-fix' });
  await phone.checkScreen('check-offset');
  await phone.tapButton('Measure this corner');

  await selectCorner(phone, '206', 'Too close to the first corner');
  await phone.checkScreen('check-too-close');
  await selectCorner(phone, '220', /corner of 220 is mapped 1\.40 m west of you/);
  await phone.tapButton('Measure this corner');
  await phone.expectText('Both corners agree');
  await phone.checkScreen('check-agreed');
  await phone.tapButton('Apply offset');
  await phone.standInPlot('205');
  await map.expectTarget('205', 'You are here');
  await phone.checkScreen('check-applied');

  await phone.restart();
  await receiver.configure({ datumShift: [1.4, 0] });
  await phone.unlock();
  await phone.openTrial(NARROW_TRIAL.id);
  await map.expectTarget('205', 'You are here');
  await phone.tapButton('Offset 1.40 m');
  await phone.checkScreen('check-remove');
  await phone.tapButton('Remove offset');
  await map.expectTarget('206', 'You are here');
  await expect(phone.getButton('Offset 1.40 m')).toBeHidden();
});

test('corners that disagree, or that match the receiver, give no offset', async ({ phone }) => {
  const receiver = new ReceiverPage(phone);
  await receiver.configure({ permission: 'granted', datumShift: [0.4, 0] });
  await phone.openTrial(NARROW_TRIAL.id);
  await phone.standInPlot('205');
  await receiver.openFromMap();
  await receiver.connect();
  await phone.checkScreen('receiver-connected');
  await phone.tapRow('Position check');
  await phone.expectText('First corner');

  await selectCorner(phone, '205', /0\.40 m west of you/);
  await phone.tapButton('Measure this corner');
  await receiver.configure({ datumShift: [0.03, 0] });
  await selectCorner(phone, '220', /0\.03 m west of you/);
  await phone.tapButton('Measure this corner');
  await phone.expectText(/^They differ by 0\.37 m/);
  await expect(phone.getButton('Apply offset')).toBeHidden();
  await phone.checkScreen('check-disagreed');

  await phone.tapButton('Start again');
  await selectCorner(phone, '220', /0\.03 m west of you/);
  await phone.tapButton('Measure this corner');
  await phone.expectText('The receiver matches the plots');
  await phone.tapButton('Done');
  await phone.expectText('±0.02 m, RTK fix');
  await expect(phone.getButton(/^(Offset|Check position)/)).toBeHidden();
  await phone.tapButton('Back');
  await phone.expectText('Trials');
});
