import { COLLEAGUE, HOLDER } from './pages/phone.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance 1: an approved code leads to Recorder select within 10 s', async ({
  installApp,
  organisation,
}) => {
  const phone = await installApp();
  const code = await phone.readDeviceCode();
  expect(code.replace(' ', '')).toMatch(/^[A-Z0-9]{8}$/);
  await phone.checkScreen('enrolment-pending');

  await organisation.admin.approveDevice(code);
  await expect(phone.getText('Who is recording?')).toBeVisible({ timeout: 10_000 });
  await phone.checkScreen('recorders-empty');
});

test('a denied code says so and offers a new one', async ({ installApp, organisation }) => {
  const phone = await installApp();
  const deniedCode = await phone.readDeviceCode();
  await organisation.admin.denyDevice(deniedCode);
  await phone.expectText('Device not approved');
  await phone.checkScreen('enrolment-denied');

  await phone.tapButton('New code');
  expect(await phone.readDeviceCode()).not.toBe(deniedCode);
});

test('an expired code offers a new one', async ({ installApp, server }) => {
  const phone = await installApp();
  const expiredCode = await phone.readDeviceCode();
  await server.database.queryRows('UPDATE devices SET expires_at = now() WHERE code = $1', [
    expiredCode.replace(' ', ''),
  ]);
  await phone.expectText('Code expired');
  await phone.checkScreen('enrolment-expired');

  await phone.tapButton('New code');
  await phone.enrol();
});

test('the code survives a restart, and polling outlasts an unreachable server', async ({
  installApp,
  organisation,
  server,
}) => {
  const phone = await installApp();
  const code = await phone.readDeviceCode();
  server.setFaults({ isOffline: true });
  await phone.restart();
  await phone.expectText("Can't reach server");
  expect(await phone.readDeviceCode()).toBe(code);
  await phone.checkScreen('enrolment-unreachable');

  await organisation.admin.approveDevice(code);
  server.setFaults({ isOffline: false });
  await phone.expectText('Who is recording?');
});

test('"Enrol again" can be cancelled, and clears the profiles once it is approved', async ({
  phone,
  organisation,
}) => {
  async function requestNewCode() {
    await phone.tapButton('Manage this phone');
    await phone.tapRow('Enrol again');
    await phone.tapButton('New code');
    return phone.readDeviceCode();
  }
  await phone.switchRecorder();
  await requestNewCode();
  await phone.tapButton('Cancel');
  await phone.expectText(HOLDER.name);

  await organisation.admin.approveDevice(await requestNewCode());
  await phone.expectText('No recorders on this phone yet');
  await phone.addRecorder(COLLEAGUE);
  await phone.unlock(COLLEAGUE);
  const devices = await organisation.admin.listDevices();
  expect(devices.find(({ id }) => id === phone.device.id).state).toBe('revoked');
});
