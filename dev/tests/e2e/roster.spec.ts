import { SEED_TRIALS } from '../../seed/trials.ts';
import { enrolDevice } from '../../support/device-client.ts';
import { createRequestSender } from '../../support/http-client.ts';
import { RosterPage } from './pages/roster-page.ts';
import { expect, test } from './support/fixtures.ts';

test('a new administrator signs in and manages keys, colleagues and their password', async ({
  page,
  server,
}) => {
  const { adminEmail, adminPassword } = await server.createOrganisation('Fenmoor Crop Research');
  const roster = new RosterPage(page);
  await page.goto(`${server.url}/roster/trials`);
  await roster.checkPage('sign-in', 'Sign in');
  expect(
    await page.evaluate(() => [...document.fonts].some(({ status }) => status === 'loaded')),
  ).toBe(true);
  await roster.signIn(adminEmail, 'mistyped');
  await roster.checkPage('sign-in-error', 'don’t match');
  await roster.submitForm('Sign in', { Password: adminPassword });
  await roster.checkPage('trials-empty', 'No trials yet');
  await roster.followLink('Devices');
  await roster.checkPage('devices-empty', 'No phones yet');
  await roster.followLink('Members');
  await roster.checkPage('members-empty', 'No members yet');

  await roster.followLink('API keys');
  await roster.submitForm('Create key', { 'Key name': 'R scripts' });
  await roster.checkPage('key-created', 'psk_');
  await roster.followLink('Done');
  await roster.followLink('Initial key');
  await roster.checkPage('key', 'Revoke this key?');
  await roster.submitForm('Revoke key');
  await roster.checkPage('keys', 'API key revoked.');

  const colleagueEmail = `ines.${Date.now()}@example.org`;
  await roster.followLink('Admins');
  await roster.submitForm('Add administrator', { 'Email address': colleagueEmail });
  await roster.checkPage('administrator-added', 'shown only this once');
  await roster.followLink('Done');
  await roster.checkPage('administrators', 'Administrators · 2');
  await roster.followLink(colleagueEmail);
  await roster.checkPage('administrator', 'Forgotten password?');
  await roster.followLink('Remove administrator');
  await roster.checkPage('administrator-removal', 'Remove this administrator?');
  await roster.submitForm('Remove administrator');
  await roster.expectText('Administrators · 1');

  await page.goto(`${server.url}/roster/absent`);
  await roster.checkPage('not-found', 'Page not found');
  await roster.followLink('Back to the roster');
  await roster.followLink('Your account');
  const newPassword = 'a long new password';
  await roster.submitForm('Change password', {
    'Current password': adminPassword,
    'New password': newPassword,
    'Repeat new password': newPassword,
  });
  await roster.checkPage('account', 'Password changed.');
  await roster.submitForm('Sign out');
  await roster.expectText('You have signed out.');
});

test.describe('in mid-season', () => {
  test.use({ trials: [SEED_TRIALS, { scope: 'test' }] });

  test('an administrator manages phones and members, and follows progress', async ({
    page,
    server,
    organisation,
  }) => {
    const { token } = await enrolDevice(server.url, organisation.admin, 'Galaxy XCover');
    await createRequestSender(server.url, token)('GET', '/sync/trials?unsentEntryCount=37');
    const { code } = await createRequestSender(server.url)('POST', '/devices', {
      data: { name: 'iPhone 15', platform: 'ios', appVersion: '1.0.0' },
    });
    const roster = new RosterPage(page);
    await page.goto(`${server.url}/roster`);
    await roster.signIn(organisation.adminEmail, organisation.adminPassword);

    await roster.submitForm('Continue', { 'Device code': 'acde fghj' });
    await roster.checkPage('code-error', 'No phone is waiting');
    await expect(roster.getField('Device code')).toBeFocused();
    await roster.submitForm('Continue', { 'Device code': code });
    await roster.checkPage('enrolment', 'iPhone 15');
    await roster.submitForm('Deny');
    await roster.checkPage('devices', 'Device denied.');
    await roster.followLink('Galaxy XCover');
    await roster.checkPage('device', 'Lost or retired?');
    await roster.followLink('Revoke device');
    await roster.checkPage('revocation', 'This phone holds 37 unsent entries');
    await roster.submitForm('Revoke anyway');
    await roster.followLink('Galaxy XCover');
    const longName = `<script>alert(1)</script>${'W'.repeat(40)}`;
    await roster.submitForm('Save name', { 'Name in the roster': longName });
    await roster.checkPage('device-revoked', longName);
    await roster.expectText(`by ${organisation.adminEmail}`);

    await roster.followLink('Members');
    await roster.followLink('Tom Whitlock');
    await roster.checkPage('member', 'No longer recording?');
    await roster.submitForm('Deactivate member');
    await roster.checkPage('members', /Deactivated · \d.*Tom Whitlock/);

    await roster.followLink('Trials');
    await roster.checkPage('trials', 'of 600 plots');
    await roster.followLink(SEED_TRIALS[1].name);
    await roster.followLink(SEED_TRIALS[1].traits[0].name);
    await roster.checkPage('trial', 'North is up');
  });
});
