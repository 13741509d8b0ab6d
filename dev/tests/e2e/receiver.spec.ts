import { ReceiverPage, RECEIVER_NAME } from './pages/receiver-page.ts';
import { expect, test } from './support/fixtures.ts';

/** Longer than a scan, and than a fix stays fresh. */
const TIMEOUT_SKIP_MS = 11_000;

let phone;
let receiver;

test.beforeEach(async ({ installApp }) => {
  phone = await installApp();
  await phone.page.clock.install();
  await phone.setUp();
  receiver = new ReceiverPage(phone);
});

test('the receiver screen says what to do about each obstacle to connecting', async () => {
  await receiver.configure({ promptAnswer: 'denied', radioState: 'off', isInRange: false });
  await receiver.openFromSettings();
  await phone.expectText('Connect a receiver');
  expect(await phone.getStandIn('bluetooth', 'permission')).toBe('undetermined');
  await phone.checkScreen('receiver-permission');

  await phone.tapButton('Allow Bluetooth');
  await phone.expectText('Bluetooth isn’t allowed');
  await expect(phone.getButton('Open settings')).toBeVisible();
  await phone.checkScreen('receiver-denied');

  await receiver.configure({ permission: 'granted' });
  await phone.suspendApp();
  await phone.expectText('Bluetooth is off');
  await phone.checkScreen('receiver-bluetooth-off');

  await receiver.configure({ radioState: 'unsupported' });
  await phone.expectText('This phone has no Bluetooth LE');
  await phone.checkScreen('receiver-unsupported');

  await receiver.configure({ radioState: 'on' });
  await phone.expectText('Scanning…');
  await phone.checkScreen('receiver-scanning');
  await phone.page.clock.fastForward(TIMEOUT_SKIP_MS);
  await phone.expectText('No receivers found');
  await phone.checkScreen('receiver-nothing-found');

  await receiver.configure({ isInRange: true, mode: 'silent' });
  await phone.tapButton('Scan again');
  await phone.expectText(RECEIVER_NAME);
  await phone.checkScreen('receiver-devices');
  await phone.tapRow('Fitness Watch');
  await phone.expectText('This device has no serial service');
  await phone.checkScreen('receiver-no-serial-service');

  await phone.expectText(RECEIVER_NAME);
  await receiver.configure({ isInRange: false });
  await phone.tapRow(RECEIVER_NAME);
  await phone.expectText('Couldn’t connect');
  await phone.checkScreen('receiver-failed');

  await receiver.configure({ isInRange: true });
  await phone.tapRow(RECEIVER_NAME);
  await phone.expectText('Waiting for a position…');
  await phone.page.clock.fastForward(TIMEOUT_SKIP_MS);
  await phone.expectText('No positions are arriving');
  await phone.checkScreen('receiver-no-nmea');
});

test('a receiver shows live readings, reconnects by itself and can be disconnected', async () => {
  await receiver.configure({ permission: 'granted', mode: 'no-fix' });
  await phone.setStandIn('position', { point: [0.1, 52.2] });
  await receiver.openFromSettings();
  await receiver.connect();
  await receiver.expectReadings({ 'Fix quality': 'No fix', Accuracy: 'Not reported' });
  await phone.checkScreen('receiver-no-fix');

  await receiver.configure({ mode: 'rtk-float', sendsGst: false });
  await receiver.expectReadings({
    'Fix quality': 'RTK float',
    Accuracy: '±1.5 m (estimated)',
    Satellites: '17',
    'Age of corrections': '4.0 s',
  });
  await phone.checkScreen('receiver-estimated');

  await receiver.configure({ mode: 'silent' });
  await phone.page.clock.fastForward(TIMEOUT_SKIP_MS);
  await phone.expectText('The receiver has gone silent');
  await expect(phone.getText('Fix quality')).toBeHidden();
  await phone.checkScreen('receiver-silent');

  await receiver.configure({ isInRange: false });
  await phone.expectText('Can’t reach the receiver');
  await phone.checkScreen('receiver-reconnecting');

  await phone.restart();
  await phone.unlock();
  await receiver.openFromSettings();
  await receiver.expectReadings({ 'Fix quality': 'RTK fix', Accuracy: '±0.02 m' });
  await phone.tapButton('Disconnect');
  await phone.expectText('Nearby devices');
  expect(await phone.getStandIn('bluetooth', 'connectedDeviceId')).toBeNull();
});
