import { colors } from '@plotside/core/tokens';
import { afterAll, expect, test } from 'vitest';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createEdit, createSender, createTrialBody } from '../contract/fixtures.ts';
import { createRosterFixture, expectPage, listLinkedIds } from './fixture.ts';

const api = await startTemporaryApi();
afterAll(api.dispose);
const { roster, admin, adminEmail, phone, enrolPhone, publishTrial } =
  await createRosterFixture(api);

async function requestCode(details = {}) {
  return (await createSender(api.url)('POST /devices', details)).body;
}

async function findDevice(id) {
  return (await admin.listDevices()).find((device) => device.id === id);
}

test('a code as people type it shows its phone, and approval records who and when', async () => {
  const { id, code } = await requestCode({
    name: 'Pixel 8',
    platform: 'android',
    appVersion: '1.2.0',
  });
  const typedCode = `${code.slice(0, 4)}-${code.slice(4)}%20`.toLowerCase();
  expectPage(
    await roster.getPage(`/enrolment?code=${typedCode}`),
    200,
    'Pixel 8',
    'Android · Plotside 1.2.0',
  );
  expectPage(
    await roster.postForm('/enrolment/approve', { code, name: ' ' }),
    400,
    'Enter a name.',
  );
  expect(await findDevice(id)).toBeUndefined();

  await roster.postForm('/enrolment/approve', { code, name: 'Van phone' });
  expect((await roster.postForm('/enrolment/deny', { code })).location).toBe(
    `/roster/devices/${id}`,
  );
  const device = await findDevice(id);
  expect(device).toMatchObject({ name: 'Van phone', state: 'approved' });
  expectPage(await roster.getPage(`/devices/${id}`), 200, device.approvedAt, `by ${adminEmail}`);
});

test('a denial records who and when', async () => {
  const { id, code } = await requestCode();
  await roster.postForm('/enrolment/deny', { code });
  const device = await findDevice(id);
  expect(device).toMatchObject({ state: 'revoked', approvedAt: null });
  expectPage(
    await roster.getPage(`/devices/${id}`),
    200,
    'Denied',
    device.revokedAt,
    `by ${adminEmail}`,
  );
});

test('a mistyped or expired code stays in the form, with the cause', async () => {
  const { id, code: expiredCode } = await requestCode();
  await api.database.queryRows('UPDATE devices SET expires_at = now() WHERE id = $1', [id]);
  for (const [code, cause] of [
    ['acd', 'A code has 8 letters and digits'],
    ['ACDEFGH0', 'Codes never contain “0”'],
    ['ACDE-FGHJ', 'No phone is waiting'],
    [expiredCode, 'That code has expired'],
  ]) {
    expectPage(await roster.getPage(`/enrolment?code=${code}`), 400, cause, `value="${code}"`);
    expectPage(await roster.postForm('/enrolment/approve', { code, name: 'Phone' }), 400, cause);
  }
});

test('revoking warns of unsent entries, also when they are reported after the page opened', async () => {
  const { deviceId, send } = await enrolPhone();
  const path = `/devices/${deviceId}/revoke`;
  expectPage(await roster.getPage(path), 200, 'name="shownUnsentCount" value="0"');
  await send('GET /sync/trials?unsentEntryCount=1200');
  expect((await roster.postForm(path, { shownUnsentCount: '0' })).location).toBe(`/roster${path}`);
  expectPage(await roster.getPage(path), 200, 'This phone holds 1,200 unsent entries');
  expect((await findDevice(deviceId)).state).toBe('approved');
  await roster.postForm(path, { shownUnsentCount: '1200' });
  expect(await findDevice(deviceId)).toMatchObject({ state: 'revoked', revokedBy: adminEmail });
});

test('members are added once, renamed, deactivated and reactivated', async () => {
  await roster.postForm('/members', { name: ' Zoë Hart ' });
  expectPage(
    await roster.postForm('/members', { name: 'zoë  hart' }),
    400,
    'already in the list',
    'value="zoë  hart"',
  );
  const { id } = (await admin.listMembers()).find(({ displayName }) => displayName === 'Zoë Hart');
  expectPage(
    await roster.postForm(`/members/${id}`, { name: 'x'.repeat(201) }),
    400,
    'at most 200',
  );
  await roster.postForm(`/members/${id}`, { name: 'Zoë HART' });
  for (const active of [false, true]) {
    await roster.postForm(`/members/${id}/${active ? 'reactivate' : 'deactivate'}`);
    expect((await admin.listMembers()).slice(1)).toEqual([{ id, displayName: 'Zoë HART', active }]);
  }
});

test('progress counts each plot once, without deletions, notes and archived plots', async () => {
  const { id, plots, createRevision } = await publishTrial('wheat/2026 #1?');
  const plotIds = plots.map((plot) => plot.id);
  const deletedEntry = createRevision({ plotIds: [plotIds[3]] });
  await phone.uploadRevisions([
    createRevision(),
    createRevision({ plotIds: [plotIds[0], plotIds[1], plotIds[5]] }),
    createRevision({
      plotIds: [plotIds[2]],
      traitId: 'stage',
      value: undefined,
      missingReason: 'Grazed',
    }),
    createRevision({ plotIds: [plotIds[4]], kind: 'note', text: 'Wet' }),
    deletedEntry,
    createEdit(deletedEntry, { deleted: true }),
  ]);
  const body = createTrialBody();
  body.layout.features.pop();
  await admin.publishTrial(id, body);

  const listPage = await roster.getPage('/trials');
  expectPage(listPage, 200, '3 of 5 plots');
  const path = `/trials/${listLinkedIds(listPage, 'trials')[0]}`;
  const trialPage = await roster.getPage(path);
  expectPage(trialPage, 200, '>3 measurements<', '>1 note<');
  expect(trialPage.text.match(/\d(?= of 5 plots)/g)).toEqual(['3', '2', '1', '0', '0']);
  const picture = await roster.getPage(`${path}/layout.svg?traitId=height`);
  const plotCounts = Array.from(
    picture.text.matchAll(/<path fill="(.*?)".*? d="(.*?)"/g),
    ([, fill, commands]) => [fill, commands.match(/z/g).length],
  );
  expect(Object.fromEntries(plotCounts)).toEqual({ [colors.success.text]: 2, [colors.outline]: 3 });
});

test('the trial pages list every trial once', async () => {
  await Promise.all(Array.from({ length: 13 }, () => publishTrial()));
  const pages = [await roster.getPage('/trials'), await roster.getPage('/trials?page=2')];
  expect(
    pages.flatMap((page) => listLinkedIds(page, 'trials').map(decodeURIComponent)).sort(),
  ).toEqual((await admin.listTrials()).map(({ id }) => id).sort());
});

test('<script> in any name stays text on every page', async () => {
  const markup = '"></title><script>alert(1)</script>';
  const { roster, admin } = await createRosterFixture(api, {
    name: markup,
    adminEmail: '<script>@example.org',
  });
  const details = { name: markup, platform: markup, appVersion: markup };
  const [approved, pending] = [await requestCode(details), await requestCode(details)];
  const traits = [{ id: markup, name: markup, type: 'text' }];
  await admin.publishTrial(
    markup,
    createTrialBody({ name: markup, season: markup, crop: markup, traits }),
  );
  await roster.postForm('/enrolment/approve', { code: approved.code, name: markup });
  await roster.postForm('/members', { name: markup });
  const pages = [
    await roster.postForm('/members', { name: markup }),
    await roster.postForm('/api-keys', { name: markup }),
    await roster.postForm('/administrators', { email: '<script>2@example.org' }),
    await roster.postForm('/sign-in', { email: markup, next: `/roster/${markup}` }),
    await roster.getPage(`/enrolment?code=${encodeURIComponent(markup)}`),
  ];
  const paths = new Set([`/enrolment?code=${pending.code}`]);
  for (const path of paths) {
    const page = await roster.getPage(path);
    expectPage(page, 200);
    pages.push(page);
    for (const [, linkedPath] of page.text.matchAll(/<a [^>]*href="\/roster([^"]*)"/g))
      paths.add(linkedPath);
  }
  expect(paths.size).toBe(19);
  for (const { text } of pages) {
    expect(text).toContain('&lt;script>');
    expect(text).not.toContain('<script');
  }
});
