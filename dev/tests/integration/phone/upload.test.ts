import { describe, expect, test } from 'vitest';
import { createErrorResponse, createHtmlResponse } from '../../../simulation/faults.ts';
import { dropRequest, hangRequest, MINUTE_MS, setUpPhone, TRIAL_ID } from './phone-fixture.ts';

const ONE_SENT = { sent: 1, waiting: 0, failed: 0 };
const refuseRequest = async () => createErrorResponse('invalid_value', 'value: Not accepted');

test('offline, nothing is attempted; online, entries go in order, each after its photo', async () => {
  const { phone, clock } = await setUpPhone();
  phone.connectivity.setOnline(false);
  phone.requests.length = 0;
  const first = await phone.saveHeight(1);
  const photo = await phone.savePhoto();
  const last = await phone.saveHeight(2);
  await clock.advanceTime(60 * MINUTE_MS);
  await phone.launchApp();
  expect(phone.requests).toEqual([]);
  expect(phone.getCounts()).toEqual({ sent: 0, waiting: 3, failed: 0 });
  phone.connectivity.setOnline(true);
  await clock.advanceTime(0);
  expect(
    phone.getUploads().map(({ method, url, body }) => (method === 'PUT' ? url : JSON.parse(body))),
  ).toEqual([first, `/media/${photo.mediaIds[0]}`, { entries: [photo, last] }]);
  expect(phone.getCounts()).toEqual({ sent: 3, waiting: 0, failed: 0 });
});

describe('a failed upload', () => {
  test.each([
    ['a network error', dropRequest, { kind: 'network' }],
    ["a captive portal's 200", async () => createHtmlResponse(200), { kind: 'network' }],
    ["a proxy's 403", async () => createHtmlResponse(403), { kind: 'server', status: 403 }],
    ['a 429', async () => createErrorResponse('rate_limited'), { kind: 'server', status: 429 }],
    ['a 500', async () => createErrorResponse('internal_error'), { kind: 'server', status: 500 }],
    [
      'the echo of another revision',
      async ({ body }) => ({
        status: 200,
        headers: {},
        body: { ...JSON.parse(body), revision: 9 },
      }),
      { kind: 'network' },
    ],
  ])(
    'after %s backs off, is failed from the fifth time, and is still retried',
    async (_name, interceptor, failure) => {
      const { phone, clock } = await setUpPhone();
      phone.interceptRoute('/entries', interceptor);
      await phone.saveHeight(1);
      await clock.advanceTime(12 * MINUTE_MS);
      expect(await phone.getUnsent()).toMatchObject([
        { syncState: 'queued', failure, nextAttemptAtMs: clock.getTimeMs() + 35_200 },
      ]);
      await clock.advanceTime(MINUTE_MS);
      expect(await phone.getHistory()).toMatchObject([{ syncState: 'failed', failure }]);
      phone.interceptor = null;
      await clock.advanceTime(10 * MINUTE_MS);
      const timesS = phone.getUploads().map(({ sentAtMs }) => Math.floor(sentAtMs / 1_000));
      expect(timesS.slice(1).map((timeS, index) => timeS - timesS[index])).toEqual([
        5, 30, 120, 600, 600,
      ]);
      expect(phone.getCounts()).toEqual(ONE_SENT);
    },
  );

  test('whose response was lost leaves one revision on the server, marked sent', async () => {
    const { phone, clock, admin } = await setUpPhone();
    phone.interceptor = (request, forward) => forward(request).then(dropRequest);
    const { id } = await phone.saveHeight(1);
    await clock.advanceTime(1_000);
    expect(phone.getCounts().waiting).toBe(1);
    phone.interceptor = null;
    await clock.advanceTime(5_000);
    expect(await admin.listRevisions(id)).toHaveLength(1);
    expect(phone.getCounts()).toEqual(ONE_SENT);
  });

  test('that never answers times out, and neither blocks saves nor starts a second uploader', async () => {
    const { phone, clock } = await setUpPhone();
    phone.interceptor = hangRequest;
    await phone.saveHeight(1);
    await clock.advanceTime(1_000);
    phone.interceptor = null;
    await phone.saveHeight(2);
    await clock.advanceTime(28_000);
    expect(phone.getUploads()).toHaveLength(1);
    await clock.advanceTime(2_000);
    expect(await phone.getUnsent()).toMatchObject([{ failure: { kind: 'timeout' } }]);
    await clock.advanceTime(5_000);
    expect(phone.getCounts().sent).toBe(2);
  });

  test('is not counted when the phone went offline meanwhile', async () => {
    const { phone, clock } = await setUpPhone();
    phone.interceptor = hangRequest;
    await phone.saveHeight(1);
    await clock.advanceTime(1_000);
    phone.connectivity.setOnline(false);
    await clock.advanceTime(MINUTE_MS);
    expect(await phone.getUnsent()).toMatchObject([{ failure: null }]);
  });

  test.each([
    ['reconnecting', (phone) => [false, true].forEach(phone.connectivity.setOnline)],
    [
      'returning to the foreground',
      (phone) => [false, true].forEach(phone.lifecycle.setForeground),
    ],
    ['"Retry now"', (phone) => phone.organisation.sync.retryNow()],
    ['a restart', (phone) => phone.launchApp()],
  ])('is attempted at once on %s', async (_name, triggerRetry) => {
    const { phone, clock } = await setUpPhone();
    phone.interceptor = dropRequest;
    await phone.saveHeight(1);
    await clock.advanceTime(15 * MINUTE_MS);
    phone.interceptor = null;
    await triggerRetry(phone);
    expect(phone.getCounts().failed).toBe(1);
    await clock.advanceTime(0);
    expect(phone.getCounts()).toEqual(ONE_SENT);
  });

  test('is retried on time after the clock moves back', async () => {
    const { phone, clock } = await setUpPhone();
    phone.interceptor = dropRequest;
    await phone.saveHeight(1);
    await clock.advanceTime(1_000);
    Object.assign(phone, { interceptor: null, clockOffsetMs: -600 * MINUTE_MS });
    await clock.advanceTime(5_000);
    expect(phone.getCounts()).toEqual(ONE_SENT);
  });

  test('holds back its own later revisions, and no other entry', async () => {
    const { phone, clock, admin } = await setUpPhone();
    phone.interceptor = dropRequest;
    const { id } = await phone.saveHeight(1);
    await clock.advanceTime(1_000);
    phone.interceptor = null;
    await phone.organisation.entries.editEntry(id, { value: 2 });
    await phone.saveHeight(3);
    await clock.advanceTime(1_000);
    expect(await admin.listEntries(TRIAL_ID)).toMatchObject([{ value: 3 }]);
    await clock.advanceTime(5_000);
    expect(await admin.listRevisions(id)).toMatchObject([{ value: 1 }, { value: 2 }]);
  });
});

test('an entry edited during its upload is not sent until the edit is', async () => {
  const { phone, clock } = await setUpPhone();
  phone.interceptor = (request, forward) => clock.sleep(2_000).then(() => forward(request));
  const { id } = await phone.saveHeight(1);
  await clock.advanceTime(1_000);
  expect(phone.getStatus().uploadProgress).toEqual({ completedCount: 0, totalCount: 1 });
  await phone.organisation.entries.editEntry(id, { value: 2 });
  await clock.advanceTime(2_000);
  expect(phone.getCounts()).toEqual({ sent: 0, waiting: 1, failed: 0 });
  await clock.advanceTime(2_000);
  expect(phone.getStatus()).toMatchObject({ sentCount: 1, uploadProgress: null });
});

describe('a refused entry', () => {
  test.each([
    ['"Retry now"', ({ sync }) => sync.retryNow(), 1],
    [
      'an edit, which replaces the refused revision',
      ({ entries }, id) => entries.editEntry(id, { value: 2 }),
      2,
    ],
  ])("fails at once with the server's message, and waits for %s", async (_name, resume, value) => {
    const { phone, clock, admin } = await setUpPhone();
    phone.interceptRoute('/entries', refuseRequest);
    const { id } = await phone.saveHeight(1);
    await clock.advanceTime(30 * MINUTE_MS);
    phone.interceptor = null;
    await phone.restartApp();
    await clock.advanceTime(MINUTE_MS);
    expect(phone.getUploads()).toHaveLength(1);
    expect(await phone.getUnsent()).toMatchObject([
      {
        syncState: 'failed',
        failure: { kind: 'refused', message: 'value: Not accepted' },
        nextAttemptAtMs: null,
      },
    ]);
    await resume(phone.organisation, id);
    await clock.advanceTime(1_000);
    expect(phone.getCounts()).toEqual(ONE_SENT);
    expect(await admin.listRevisions(id)).toMatchObject([{ value }]);
  });

  test('in a batch fails alone', async () => {
    const { phone, clock } = await setUpPhone();
    await phone.saveHeight(1, { plotIds: ['unknown'] });
    await phone.saveHeight(2);
    await clock.advanceTime(1_000);
    expect(await phone.getUnsent()).toMatchObject([
      { revision: { value: 1 }, failure: { code: 'unknown_plot' } },
    ]);
  });
});

describe('a photo upload', () => {
  test('times out on lack of progress, not on total time', async () => {
    const { phone, clock } = await setUpPhone();
    phone.interceptRoute('/media', async ({ reportProgress }) => {
      for (let byteCount = 1; byteCount <= 9; byteCount++) {
        await clock.sleep(20_000);
        reportProgress(byteCount);
      }
      return hangRequest();
    });
    await phone.savePhoto();
    await clock.advanceTime(209_000);
    expect(phone.getStatus().mediaProgress).toMatchObject({ transferredBytes: 9, totalBytes: 29 });
    await clock.advanceTime(2_000);
    expect(await phone.getUnsent()).toMatchObject([{ failure: { kind: 'timeout' } }]);
  });

  test('is not done until the server echoes the byte count', async () => {
    const { phone, clock } = await setUpPhone();
    const [id] = (await phone.savePhoto()).mediaIds;
    phone.interceptRoute('/media', async () => ({
      status: 200,
      headers: {},
      body: { id, bytes: 3, remoteKey: 'key' },
    }));
    await clock.advanceTime(1_000);
    expect(phone.getBatchSizes()).toEqual([]);
    expect(await phone.getUnsent()).toMatchObject([{ failure: { kind: 'network' } }]);
  });

  test('is not repeated when only its entry fails', async () => {
    const { phone, clock } = await setUpPhone();
    phone.interceptRoute('/entries', dropRequest);
    await phone.savePhoto();
    await clock.advanceTime(10_000);
    expect(phone.getUploads().map(({ method }) => method)).toEqual(['PUT', 'POST', 'POST']);
  });

  test.each([
    ['refused', (phone) => phone.interceptRoute('/media', refuseRequest)],
    ['missing-file', (phone) => phone.media.documents.clear()],
  ])(
    'that ends as %s fails its entry, but not the deletion of that entry',
    async (kind, breakPhoto) => {
      const { phone, clock, admin } = await setUpPhone();
      const { id } = await phone.savePhoto();
      breakPhoto(phone);
      await clock.advanceTime(1_000);
      expect(await phone.getUnsent()).toMatchObject([{ syncState: 'failed', failure: { kind } }]);
      await phone.organisation.entries.editEntry(id, { text: 'Caption' });
      await phone.organisation.entries.deleteEntry(id);
      await clock.advanceTime(1_000);
      expect(phone.getCounts()).toEqual(ONE_SENT);
      expect(await admin.listRevisions(id)).toMatchObject([{ revision: 3, deleted: true }]);
    },
  );
});
