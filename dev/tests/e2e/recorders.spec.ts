import { COLLEAGUE, HOLDER } from './pages/phone.ts';
import { expect, test } from './support/fixtures.ts';

const MINUTE_MS = 60_000;

test('acceptance 11: five wrong PINs lock the profile for 60 s', async ({ phone }) => {
  await phone.switchRecorder();
  await phone.tapRow(HOLDER.name);
  await phone.checkScreen('pin');
  const startTimeMs = Date.now();
  await phone.page.clock.setFixedTime(startTimeMs);
  for (const remainingTries of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await phone.enterPin('0000', 'Unlock');
    await phone.expectText(`Wrong PIN. ${remainingTries} left.`);
  }
  await phone.enterPin('0000', 'Unlock');
  await phone.expectText('Locked for 60 s after 5 wrong PINs');
  await phone.checkScreen('pin-locked');

  await phone.page.clock.setFixedTime(startTimeMs + 59_000);
  await phone.restart();
  await phone.tapRow(HOLDER.name);
  await expect(phone.getButton('2')).toBeDisabled();
  await phone.expectText('Locked for 1 s after 5 wrong PINs');

  await phone.page.clock.setSystemTime(startTimeMs + 60_000);
  await phone.enterPin(HOLDER.pin, 'Unlock');
  await phone.expectText('Trials');
});

test('the first recorder is told that they hold the device, and must repeat the PIN', async ({
  installApp,
}) => {
  const phone = await installApp();
  await phone.enrol();
  await phone.tapButton('Add recorder');
  await phone.expectText(HOLDER.name);
  await expect(phone.getText('Henrik Sørensen')).toBeHidden();
  await phone.checkScreen('recorders-add');

  await phone.tapRow(HOLDER.name);
  await phone.expectText(/^You will be the device holder/);
  await phone.checkScreen('pin-choose');
  await phone.enterPin('1234', 'Next');
  await phone.enterPin('1235', 'Save PIN');
  await phone.expectText('The PINs didn’t match. Choose one again.');
  await phone.enterPin('1234', 'Next');
  await phone.enterPin('1234', 'Save PIN');
  await phone.expectText('Device holder');
});

test('a long member list is searched without regard to case or accents', async ({
  installApp,
  organisation,
}) => {
  for (const displayName of ['Ada Berg', 'Noor Haddad'])
    await organisation.admin.createMember({ displayName });
  const phone = await installApp();
  await phone.enrol();
  await phone.tapButton('Add recorder');
  await phone.screen.getByLabel('Search members').fill(' DVORAK');
  await phone.expectText('Zuzana Dvořáková');
  await expect(phone.getText(HOLDER.name)).toBeHidden();
});

test('adding and removing a recorder take the holder’s PIN', async ({ phone }) => {
  await phone.switchRecorder();
  await phone.addRecorder(COLLEAGUE, HOLDER);
  await phone.checkScreen('recorders');
  await phone.tapButton('Manage this phone');
  await phone.checkScreen('recorders-manage');
  await phone.tapRow('Remove a recorder');
  await phone.checkScreen('recorders-remove');

  await phone.tapRow(COLLEAGUE.name);
  await phone.enterPin(COLLEAGUE.pin, 'Remove');
  await phone.expectText('Wrong PIN. 4 tries left.');
  await phone.enterPin(HOLDER.pin, 'Remove');
  await phone.expectText('Who is recording?');
  await expect(phone.getText(COLLEAGUE.name)).toBeHidden();
});

test('ten minutes without a touch lock the app, and a touch postpones that', async ({ phone }) => {
  await phone.suspendApp(9 * MINUTE_MS);
  await phone.tapButton('Settings');
  await phone.suspendApp(9 * MINUTE_MS);
  await phone.expectText('Switch recorder');
  await phone.suspendApp(MINUTE_MS);
  await phone.expectText('Who is recording?');
});

test('no link bypasses the lock', async ({ phone }) => {
  for (const path of [
    '/settings',
    '/sync',
    '/trials/wheat-nitrogen',
    '/enrol',
    '/no-such-screen',
  ]) {
    await phone.page.goto(path);
    await phone.expectText('Who is recording?');
  }
});

test('a deactivated member is signed out and cannot sign in', async ({ phone, organisation }) => {
  const members = await organisation.admin.listMembers();
  const member = members.find(({ displayName }) => displayName === HOLDER.name);
  await organisation.admin.updateMember(member.id, { active: false });
  await phone.suspendApp();
  await phone.expectText('Deactivated by your organisation');
  await expect(phone.getButton(new RegExp(HOLDER.name))).toBeHidden();
});
