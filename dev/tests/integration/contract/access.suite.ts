import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { createJpeg, createSender, expectError } from './fixtures.ts';

const ENTRY_ID = randomUUID();
const MEDIA_ID = randomUUID();
const JPEG_BODY = [createJpeg(), 'image/jpeg'];
const FILE_BODY = [Buffer.from('SQLite format 3\0'), 'application/octet-stream'];

export function defineAccessTests({ backend, organisation, otherOrganisation }) {
  let trial;
  let revokedToken;
  beforeAll(async () => {
    trial = await organisation.publishTrial('wheat');
    const sample = { sampleCode: 'K7-0001', sampleType: 'Leaf', status: 'collected' };
    await organisation.phone.uploadMedia(MEDIA_ID, createJpeg());
    await organisation.phone.uploadRevisions([
      trial.createRevision({ id: ENTRY_ID, kind: 'sample', sample }),
    ]);
    const { deviceId, token } = await organisation.enrolPhone();
    await organisation.admin.revokeDevice(deviceId);
    revokedToken = token;
  });

  function sendRequest(credential, route, ...body) {
    const ids = {
      entryId: ENTRY_ID,
      mediaId: MEDIA_ID,
      deviceId: organisation.phone.deviceId,
      memberId: organisation.member.id,
    };
    return createSender(backend.url, credential)(
      route.replace(/\{(\w+)\}/, (_match, name) => ids[name]),
      ...body,
    );
  }

  test('health needs no credential and carries the server’s time', async () => {
    const { status, headers } = await sendRequest(undefined, 'GET /health');

    expect(status).toBe(200);
    expect(Date.parse(headers.get('date'))).not.toBeNaN();
  });

  test.each([
    ['GET /sync/trials'],
    ['GET /sync/entries?trialId=wheat'],
    ['POST /entries', {}],
    ['POST /entries/batch', {}],
    ['PUT /media/{mediaId}', ...JPEG_BODY],
    ['GET /media/{mediaId}'],
    ['GET /tiles/wheat/style.json'],
    ['GET /tiles/wheat/0/0/0'],
  ])('%s needs an approved device’s token', async (...request) => {
    for (const credential of [undefined, 'unknown', revokedToken, organisation.apiKey]) {
      expectError(await sendRequest(credential, ...request), 401, 'invalid_credential');
    }
  });

  test.each([
    ['GET /admin/devices'],
    ['POST /admin/devices/approve', {}],
    ['POST /admin/devices/deny', {}],
    ['POST /admin/devices/{deviceId}/revoke'],
    ['GET /admin/members'],
    ['POST /admin/members', {}],
    ['PATCH /admin/members/{memberId}', {}],
    ['GET /admin/trials'],
    ['GET /admin/trials/wheat'],
    ['PUT /admin/trials/wheat', {}],
    ['PUT /admin/trials/wheat/basemap', ...FILE_BODY],
    ['GET /admin/trials/wheat/entries'],
    ['GET /admin/entries/{entryId}/revisions'],
    ['GET /admin/media/{mediaId}'],
    ['PATCH /admin/samples/{entryId}', {}],
  ])('%s needs an API key', async (...request) => {
    for (const credential of [undefined, 'unknown', organisation.phone.token]) {
      expectError(await sendRequest(credential, ...request), 401, 'invalid_credential');
    }
  });

  test.each([
    ['GET /sync/entries?trialId=wheat', 'unknown_trial'],
    ['GET /media/{mediaId}', 'not_found'],
    ['GET /tiles/wheat/style.json', 'unknown_trial'],
    ['POST /admin/devices/{deviceId}/revoke', 'not_found'],
    ['PATCH /admin/members/{memberId}', 'not_found', { active: false }],
    ['GET /admin/trials/wheat', 'unknown_trial'],
    ['PUT /admin/trials/wheat/basemap', 'unknown_trial', ...FILE_BODY],
    ['GET /admin/trials/wheat/entries', 'unknown_trial'],
    ['GET /admin/entries/{entryId}/revisions', 'not_found'],
    ['GET /admin/media/{mediaId}', 'not_found'],
    ['PATCH /admin/samples/{entryId}', 'not_found', { status: 'received' }],
  ])('%s is 404 for another organisation', async (route, code, ...body) => {
    const credential = route.includes('/admin/')
      ? otherOrganisation.apiKey
      : otherOrganisation.phone.token;

    expectError(await sendRequest(credential, route, ...body), 404, code);
  });

  test('lists hold only the caller’s organisation', async () => {
    const { admin, phone, member, orgId } = otherOrganisation;
    const { body } = await phone.send('GET /sync/trials');
    const trials = [...body.trials, ...(await admin.listTrials())];

    expect(trials.filter((listedTrial) => listedTrial.orgId !== orgId)).toEqual([]);
    expect(body.plots.filter(({ trialId }) => trialId === trial.id)).toEqual([]);
    expect(body.members).toEqual([member]);
    expect(await admin.listMembers()).toEqual([member]);
    const deviceIds = (await admin.listDevices()).map(({ id }) => id);
    expect(deviceIds).toContain(phone.deviceId);
    expect(deviceIds).not.toContain(organisation.phone.deviceId);
  });

  test('a revision cannot refer to another organisation’s trial, member or media', async () => {
    const { createRevision } = await otherOrganisation.publishTrial();
    const postEntry = (fields) =>
      otherOrganisation.phone.send('POST /entries', createRevision(fields));

    expectError(
      await postEntry({ trialId: trial.id, plotIds: [trial.plots[0].id] }),
      404,
      'unknown_trial',
    );
    expectError(await postEntry({ recorderId: organisation.member.id }), 400, 'unknown_member');
    expectError(await postEntry({ kind: 'photo', mediaIds: [MEDIA_ID] }), 400, 'unknown_media');
  });

  test('two organisations use the same trial, entry and media ids independently', async () => {
    const id = randomUUID();
    const uploads = [];
    for (const [index, { admin, phone, publishTrial }] of [
      organisation,
      otherOrganisation,
    ].entries()) {
      const revision = (await publishTrial(id)).createRevision({
        id,
        kind: 'photo',
        mediaIds: [id],
      });
      const jpeg = createJpeg(100 * index);
      await phone.uploadMedia(id, jpeg);
      await phone.uploadRevisions([revision]);
      uploads.push({ admin, revision, jpeg });
    }

    for (const { admin, revision, jpeg } of uploads) {
      expect((await admin.getTrial(id)).plots).toHaveLength(6);
      expect(await admin.listEntries(id)).toEqual([revision]);
      expect(await admin.listRevisions(id)).toEqual([revision]);
      expect(Buffer.from(await admin.getMedia(id))).toEqual(jpeg);
    }
  });
}
