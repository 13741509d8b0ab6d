import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createRosterClient } from '../../../support/roster-client.ts';
import { createSender } from '../contract/fixtures.ts';
import {
  createRosterFixture,
  expectPage,
  isSignedIn,
  listLinkedIds,
  readSecret,
  signIn,
} from './fixture.ts';

const api = await startTemporaryApi({ environment: { TRUSTED_PROXIES: 'loopback' } });
afterAll(api.dispose);
beforeEach(() => api.database.queryRows('DELETE FROM rate_limits'));
const { roster, admin, adminEmail, adminPassword } = await createRosterFixture(api);

async function findAdministratorId(email) {
  return (
    await api.database.queryRows('SELECT id FROM administrators WHERE email = $1', [email])
  )[0].id;
}

async function addColleague(ownRoster = roster) {
  const email = `${randomUUID()}@example.org`;
  const password = readSecret(await ownRoster.postForm('/administrators', { email }));
  return {
    id: await findAdministratorId(email),
    email,
    password,
    roster: await signIn(api, email, password),
  };
}

test('sign-in ignores the address’s letter case and pasted spaces', async () => {
  expect(
    await isSignedIn(await signIn(api, ` ${adminEmail.toUpperCase()}`, `${adminPassword} `)),
  ).toBe(true);
});

test('a wrong password and an unknown address get the same answer, without the password', async () => {
  for (const email of [adminEmail, 'nobody@example.org']) {
    const page = await createRosterClient(api.url).signIn(email, 'mistyped-secret');
    expectPage(page, 400, 'That email address and password don’t match.', `value="${email}"`);
    expect(page.text).not.toContain('mistyped-secret');
  }
});

test.each([
  ['/roster/trials?page=2', '/roster/trials?page=2'],
  ['//example.org/roster/', '/roster'],
  ['https://example.org/roster/', '/roster'],
  ['/roster/\r\nx: y', '/roster'],
])('sign-in with the return path %j leads to %s', async (next, expectedLocation) => {
  const client = createRosterClient(api.url);
  await client.getPage('/sign-in');
  const { location } = await client.postForm('/sign-in', {
    email: adminEmail,
    password: adminPassword,
    next,
  });
  expect(location).toBe(expectedLocation);
});

test.each(['http', 'https'])('cookies over %s are Secure only behind TLS', async (protocol) => {
  const client = createRosterClient(api.url, { 'x-forwarded-proto': protocol });
  const pages = [await client.getPage('/sign-in'), await client.signIn(adminEmail, adminPassword)];
  for (const { headers } of pages) {
    const attributes = headers.get('set-cookie').split('; ');
    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Lax', 'Path=/roster']),
    );
    expect(attributes.includes('Secure')).toBe(protocol === 'https');
    expect(headers.get('content-security-policy')).toContain("default-src 'none'");
    expect(headers.get('cache-control')).toBe('no-store');
  }
});

test('ten wrong passwords block that account for that client address only', async () => {
  const client = createRosterClient(api.url, { 'x-forwarded-for': '192.0.2.1' });
  for (let count = 0; count < 10; count++)
    expectPage(await client.signIn(adminEmail, 'wrong'), 400);
  expectPage(await client.signIn(adminEmail, adminPassword), 429, 'Too many wrong passwords');
  expect(await isSignedIn(await signIn(api, adminEmail, adminPassword))).toBe(true);
});

test('one client address has 60 sign-in attempts a minute over all accounts', async () => {
  await Promise.all(Array.from({ length: 60 }, () => roster.postForm('/sign-in')));
  expectPage(await roster.postForm('/sign-in'), 429, 'Too many attempts');
});

test('a form without its token, from another site or over the size limit changes nothing', async () => {
  const membersBefore = await admin.listMembers();
  for (const _csrf of ['', 'wrong-token']) {
    expectPage(
      await roster.postForm('/members', { name: 'Forged', _csrf }),
      403,
      'This form has expired',
    );
  }
  const siblingSite = createRosterClient(api.url, { 'sec-fetch-site': 'same-site' });
  expectPage(await siblingSite.signIn(adminEmail, adminPassword), 403);
  expectPage(await roster.postForm('/members', { name: 'x'.repeat(2 ** 20) }), 413);
  expect(await admin.listMembers()).toEqual(membersBefore);
});

test('signing out ends the session on the server', async () => {
  const client = await signIn(api, adminEmail, adminPassword);
  const token = client.cookies.get('plotside_session');
  await client.postForm('/sign-out');
  client.cookies.set('plotside_session', token);
  expect((await client.getPage('/members')).location).toBe(
    '/roster/sign-in?next=%2Froster%2Fmembers',
  );
});

test('a password change needs the current password, and ends the other sessions', async () => {
  const { email, password, roster: client } = await addColleague();
  const otherClient = await signIn(api, email, password);
  const newPassword = 'blé d’hiver 2027';
  const fields = { password, newPassword, repeatedPassword: newPassword };
  expectPage(
    await client.postForm('/account', { ...fields, password: 'wrong' }),
    400,
    'isn’t your current',
  );
  expectPage(
    await client.postForm('/account', { ...fields, newPassword: 'short' }),
    400,
    'Use at least 12',
  );
  expectPage(
    await client.postForm('/account', { ...fields, repeatedPassword: 'x' }),
    400,
    'passwords differ',
  );
  expect(await isSignedIn(otherClient)).toBe(true);

  await client.postForm('/account', fields);
  expect([await isSignedIn(client), await isSignedIn(otherClient)]).toEqual([true, false]);
  expectPage(await otherClient.signIn(email, password), 400);
  await signIn(api, email, newPassword.normalize('NFD'));
});

test('resetting or removing a colleague ends their access', async () => {
  const colleague = await addColleague();
  expectPage(
    await roster.postForm('/administrators', { email: colleague.email }),
    400,
    'already has an account',
  );
  const password = readSecret(await roster.postForm(`/administrators/${colleague.id}`));
  expect(await isSignedIn(colleague.roster)).toBe(false);
  const client = await signIn(api, colleague.email, password);
  await roster.postForm(`/administrators/${colleague.id}/remove`);
  expect(await isSignedIn(client)).toBe(false);
});

test('an administrator remains after self-removal and after mutual removal', async () => {
  const owner = await createRosterFixture(api);
  const ownerPath = `/administrators/${await findAdministratorId(owner.adminEmail)}`;
  expectPage(await owner.roster.postForm(`${ownerPath}/remove`), 404);
  const colleague = await addColleague(owner.roster);
  await Promise.all([
    owner.roster.postForm(`/administrators/${colleague.id}/remove`),
    colleague.roster.postForm(`${ownerPath}/remove`),
  ]);
  expect([await isSignedIn(owner.roster), await isSignedIn(colleague.roster)].sort()).toEqual([
    false,
    true,
  ]);
});

test('an API key is shown once, is not created again by a reload, and works until revoked', async () => {
  const apiKey = readSecret(await roster.postForm('/api-keys', { name: 'R scripts' }));
  const getStatus = async () =>
    (await createSender(api.url, apiKey)('GET /brapi/v2/studies')).status;
  expect(await getStatus()).toBe(200);
  const reloadedPage = await roster.postForm('/api-keys', { name: 'R scripts' });
  expect(reloadedPage.text).not.toContain(apiKey);
  const keyIds = listLinkedIds(reloadedPage, 'api-keys');
  expect(keyIds).toHaveLength(2);
  await roster.postForm(`/api-keys/${keyIds[0]}/revoke`);
  expect(await getStatus()).toBe(401);
});

test('the font route serves only the stylesheet’s fonts', async () => {
  const { headers } = await roster.getPage('/assets/files/google-sans-latin-400-normal.woff2');
  expect(headers.get('content-type')).toBe('font/woff2');
  expectPage(await roster.getPage('/assets/files/..%2Fpackage.json'), 404);
});
