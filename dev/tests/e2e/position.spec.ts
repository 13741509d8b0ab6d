import { CapturePage } from './pages/capture-page.ts';
import { MapPage } from './pages/map-page.ts';
import { ReceiverPage } from './pages/receiver-page.ts';
import { expect, test } from './support/fixtures.ts';

async function saveNote(phone, text) {
  await new MapPage(phone).openCapture('Note');
  await new CapturePage(phone).saveNote(text);
}

test('acceptance 9: location updates stop while the screen is locked', async ({ phone }) => {
  const expectSubscriptionCount = (count) =>
    expect.poll(() => phone.getStandIn('location', 'subscriptionCount')).toBe(count);
  await expectSubscriptionCount(0);
  await phone.openTrial();
  await phone.standInPlot('101', 3.2);
  await phone.expectText('±3.2 m, phone GPS');
  await new ReceiverPage(phone).pairFromMap();
  await expectSubscriptionCount(1);

  await phone.setStandIn('phone', { isScreenLocked: true });
  await expectSubscriptionCount(0);
  expect(await phone.getStandIn('bluetooth', 'connectedDeviceId')).toBeNull();

  await phone.setStandIn('phone', { isScreenLocked: false });
  await expectSubscriptionCount(1);
  await phone.expectText('±0.02 m, RTK fix');

  await phone.tapButton('Back');
  await expectSubscriptionCount(0);
});

test('acceptance 10: an RTK receiver gives centimetre accuracy, with and without GST', async ({
  phone,
  organisation,
}) => {
  const map = new MapPage(phone);
  const receiver = new ReceiverPage(phone);
  await phone.openTrial();
  await phone.standInPlot('101', 3.2);
  await receiver.pairFromMap();
  await phone.expectText('±0.02 m, RTK fix');
  await map.expectTarget('101', 'You are here');
  await phone.tapButton('Not now');
  await saveNote(phone, 'With the receiver');

  await receiver.configure({ sendsGst: false });
  await phone.expectText('±0.05 m, RTK fix (estimated)');
  await map.expectTarget('101', 'You are here');
  await phone.checkScreen('position-estimated');

  await receiver.configure({ isInRange: false });
  await phone.expectText('Receiver disconnected');
  await phone.expectText('±3.2 m, phone GPS');
  await phone.expectText('Position uncertain — tap a plot');
  await phone.checkScreen('position-receiver-disconnected');
  await map.tapPlot('101');
  await saveNote(phone, 'Without the receiver');

  const getPositionsByText = async () =>
    Object.fromEntries(
      (await organisation.listEntries()).map(({ text, position }) => [text, position]),
    );
  await expect.poll(getPositionsByText).toMatchObject({
    'With the receiver': { source: 'external', accuracyM: 0.02 },
    'Without the receiver': { source: 'phone', accuracyM: 3.2 },
  });
});

test('the card warns about a wrong plot, offers to switch, and never blocks', async ({
  phone,
  organisation,
}) => {
  const map = new MapPage(phone);
  await phone.openTrial();
  await phone.standInPlot('104', 1);
  await map.expectTarget('104', 'You are here');
  await map.tapPlot('103');
  await phone.expectText('You are standing in 104');
  await phone.checkScreen('position-wrong-plot');
  await phone.tapButton('Switch');
  await map.expectTarget('104', 'You are here');
  await expect(map.card.getByRole('alert')).toBeHidden();

  await map.tapPlot('105');
  await phone.standInPlot('305', 3.2);
  await phone.expectText('You are about 15 m from this plot');
  await phone.checkScreen('position-distant-plot');
  await saveNote(phone, 'Seen from two ranges away');
  await expect.poll(() => organisation.listEntries()).toMatchObject([{ labels: ['105'] }]);
});

test('the map explains each location problem, and works by tap without location', async ({
  phone,
}) => {
  const map = new MapPage(phone);
  await phone.setStandIn('location', { permission: 'undetermined', promptAnswer: 'denied' });
  await phone.openTrial();
  await phone.standInPlot('101', 1);
  await phone.expectText('See which plot you’re in');
  expect(await phone.getStandIn('location', 'permission')).toBe('undetermined');
  await phone.checkScreen('location-explanation');

  await phone.tapButton('Allow location');
  await phone.expectText('Location isn’t allowed');
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.tapButton('Not now');
  await map.tapPlot('305');
  await map.expectTarget('305');
  await new ReceiverPage(phone).openFromMap();
  await phone.expectText('Location isn’t allowed');
  await phone.checkScreen('receiver-location-denied');
  await phone.tapButton('Back');

  await phone.setStandIn('location', { permission: 'granted', isPrecise: false });
  await phone.expectText('Location is only approximate');
  await phone.checkScreen('location-approximate');

  await phone.setStandIn('location', { isServiceEnabled: false, isPrecise: true });
  await phone.expectText('Location is switched off');
  await phone.setStandIn('location', { isServiceEnabled: true });
  await phone.expectText('±1.0 m, phone GPS');
  await expect(phone.getButton('Not now')).toBeHidden();
});
