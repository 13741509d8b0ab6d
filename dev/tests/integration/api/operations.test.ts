import { randomUUID } from 'node:crypto';
import { utimesSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startApiProcess } from '../../../support/api-process.ts';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createJpeg, createSender, expectError } from '../contract/fixtures.ts';
import {
  createTenant,
  listStoredFiles,
  openRequest,
  POLL_OPTIONS,
  populateTenant,
} from './fixtures.ts';

const logLines = [];
let api, tenant;
beforeAll(async () => {
  api = await startTemporaryApi({ onLogLine: (line) => logLines.push(line) });
  tenant = await createTenant(api);
  await populateTenant(tenant, 'Confidential');
});
afterAll(() => api?.dispose());

async function startSecondProcess(environment) {
  const { database, storageDirectory } = api;
  const secondApi = await startApiProcess({
    databaseUrl: database.url,
    storageDirectory,
    environment,
  });
  onTestFinished(secondApi.kill);
  return secondApi;
}

describe('start', () => {
  test('names every invalid variable without printing its value', async () => {
    const environment = {
      DATABASE_URL: 'mysql://user:hunter2@localhost',
      STORAGE_DIR: '',
      PORT: 'http',
      TRUSTED_PROXIES: 'true',
    };
    const error = await startSecondProcess(environment).catch((cause) => cause);
    expect(error.message).toMatch(
      /status 1: .*DATABASE_URL.*STORAGE_DIR: Required.*PORT.*TRUSTED_PROXIES/,
    );
    expect(error.message).not.toContain('hunter2');
  });

  test('fails if the storage directory is unusable', async () => {
    await expect(startSecondProcess({ STORAGE_DIR: import.meta.filename })).rejects.toThrow(
      'STORAGE_DIR: Not a writable directory',
    );
  });

  test('clears expired enrolments and abandoned uploads, and nothing else', async () => {
    const send = createSender(api.url);
    await send('POST /devices', { name: 'Expired' });
    await api.database.queryRows("UPDATE devices SET expires_at = now() - interval '2 hours'");
    await send('POST /devices', { name: 'Pending' });
    for (const name of ['abandoned', 'active'])
      writeFileSync(path.join(api.storageDirectory, 'tmp', name), '');
    utimesSync(path.join(api.storageDirectory, 'tmp/abandoned'), 0, 0);

    await startSecondProcess();
    const rows = await api.database.queryRows('SELECT name FROM devices ORDER BY name');
    expect(rows).toEqual([{ name: 'Field phone' }, { name: 'Pending' }]);
    expect(listStoredFiles(path.join(api.storageDirectory, 'tmp'))).toEqual(['active']);
  });
});

test('SIGTERM lets an upload in progress finish, then exits with status 0', async () => {
  const secondApi = await startSecondProcess();
  const fileCount = listStoredFiles(api.storageDirectory).length;
  const bytes = createJpeg();
  const { stream, response } = openRequest(
    secondApi.url,
    `PUT /media/${randomUUID()}`,
    tenant.phone.token,
    { 'content-type': 'image/jpeg' },
  );
  stream.write(bytes.subarray(0, 100));
  await expect
    .poll(() => listStoredFiles(api.storageDirectory), POLL_OPTIONS)
    .toHaveLength(fileCount + 1);

  const exitStatus = secondApi.stop();
  await expect
    .poll(() => fetch(`${secondApi.url}/health`).catch(() => 'refused'), POLL_OPTIONS)
    .toBe('refused');
  stream.end(bytes.subarray(100));
  expect(await response).toMatchObject({ status: 200, body: { bytes: bytes.length } });
  expect(await exitStatus).toBe(0);
});

test('members added again after a restore from backup get their ids back', async () => {
  const addNamesakes = async () => [
    await tenant.admin.createMember({ displayName: 'Jan Novák' }),
    await tenant.admin.createMember({ displayName: 'Jan Novák' }),
  ];
  const members = await addNamesakes();
  expect(members[0].id).not.toBe(members[1].id);
  await api.database.queryRows("DELETE FROM members WHERE display_name = 'Jan Novák'");
  expect(await addNamesakes()).toEqual(members);
});

describe('secrets and entry content', () => {
  test('stay out of the logs, even when a query fails', async () => {
    // The cast fails with a message that quotes the note.
    await api.database.queryRows(
      "ALTER TABLE revisions ADD CONSTRAINT fault CHECK ((content->>'text')::integer > 0) NOT VALID",
    );
    const response = await tenant.phone.send(
      'POST /entries',
      tenant.trial.createRevision({ kind: 'note', text: 'Confidential' }),
    );
    await api.database.queryRows('ALTER TABLE revisions DROP CONSTRAINT fault');
    expectError(response, 500, 'internal_error');

    const readRecords = () => logLines.map((line) => JSON.parse(line));
    await expect.poll(readRecords, POLL_OPTIONS).toContainEqual(
      expect.objectContaining({
        route: '/entries',
        status: 500,
        deviceId: tenant.phone.deviceId,
      }),
    );
    const errorRecord = readRecords().find(({ level }) => level === 'error');
    expect(errorRecord.err.code).toBe('22P02');
    expect(response.body.message).toContain(errorRecord.reqId);
    expect(logLines.join('\n') + response.body.message).not.toMatch(/Confidential|ps[kdes]_/);
  });

  test('no credential is stored in the clear', async () => {
    const [{ dump }] = await api.database.queryRows(
      "SELECT schema_to_xml('public', true, true, '') AS dump",
    );
    expect(dump).toContain('$argon2id$');
    expect(dump).not.toMatch(/ps[kdes]_/);
  });
});

describe('responses', () => {
  test.each(['/sync/trials', '/sync/entries'])('%s is compressed', async (route) => {
    const { headers } = await tenant.phone.send(`GET ${route}?trialId=${tenant.trial.id}`);
    expect(headers.get('content-encoding')).toBe('gzip');
  });

  test('another origin can call the bearer routes and read the time, but not the roster', async () => {
    const sendPreflight = (route) =>
      fetch(api.url + route, {
        method: 'OPTIONS',
        headers: { origin: 'https://tools.example', 'access-control-request-method': 'PUT' },
      });
    expect((await sendPreflight('/media/1')).headers.get('access-control-allow-methods')).toBe(
      'GET, POST, PUT, PATCH',
    );
    expect(
      (await fetch(`${api.url}/sync/trials`)).headers.get('access-control-expose-headers'),
    ).toContain('Date');
    expect((await sendPreflight('/roster')).headers.has('access-control-allow-origin')).toBe(false);
  });

  test('the OpenAPI document holds the schemas, their limits and the credentials', async () => {
    const { body: document } = await createSender(api.url)('GET /openapi.json');
    const { requestBody, responses, security } = document.paths['/entries'].post;
    const { schema } = requestBody.content['application/json'];
    expect(schema.properties.plotIds).toMatchObject({ type: 'array', maxItems: 50_000 });
    expect(schema.required).toContain('plotIds');
    expect(responses[200].content['application/json'].schema.required).toEqual([
      'id',
      'revision',
      'revisedAt',
    ]);
    expect(security).toEqual([{ deviceToken: [] }]);
  });
});

describe('rate limits', () => {
  const resetCounters = () => api.database.queryRows('UPDATE rate_limits SET expires_at = now()');
  const requestCode = (url, address) =>
    fetch(`${url}/devices`, { method: 'POST', headers: { 'x-forwarded-for': address } });

  test('50 phones behind one address enrol, poll for a minute and are approved', async () => {
    const enrolPhone = async () => {
      const { body } = await createSender(api.url)('POST /devices');
      const pollStatus = () =>
        createSender(api.url, body.enrolmentSecret)(`GET /devices/${body.id}`);
      for (let pollCount = 0; pollCount < 12; pollCount++) await pollStatus();
      await tenant.admin.approveDevice(body.code);
      return (await pollStatus()).body.state;
    };
    expect(await Promise.all(Array.from({ length: 50 }, enrolPhone))).toEqual(
      Array(50).fill('approved'),
    );
  });

  test('approval and denial share one limit on guessed codes', async () => {
    await resetCounters();
    const guessCode = (action) =>
      tenant.sendAsAdmin(`POST /admin/devices/${action}`, { code: 'AAAAAAAA' });
    const responses = await Promise.all(
      Array.from({ length: 121 }, (_, index) => guessCode(index % 2 ? 'approve' : 'deny')),
    );
    const limited = responses.filter(({ status }) => status !== 404);
    expect(limited).toHaveLength(1);
    expectError(limited[0], 429, 'rate_limited');
    expect(Number(limited[0].headers.get('retry-after'))).toBeGreaterThan(0);
    await resetCounters();
    expect((await guessCode('approve')).status).toBe(404);
  });

  test('processes share the enrolment limit, and believe only a trusted proxy', async () => {
    const proxiedApi = await startSecondProcess({
      ENROLMENTS_PER_MINUTE: '1',
      TRUSTED_PROXIES: 'loopback',
    });
    await resetCounters();
    await requestCode(api.url, '192.0.2.1');
    expect((await requestCode(proxiedApi.url, '127.0.0.1')).status).toBe(429);
    expect((await requestCode(proxiedApi.url, '192.0.2.1')).status).toBe(201);
    expect((await requestCode(proxiedApi.url, '192.0.2.1')).status).toBe(429);

    const style = await fetch(`${proxiedApi.url}/tiles/${tenant.trial.id}/style.json`, {
      headers: {
        authorization: `Bearer ${tenant.phone.token}`,
        'x-forwarded-proto': 'https',
        'x-forwarded-host': 'plots.example',
      },
    });
    expect(await style.text()).toContain('"https://plots.example/tiles/');
  });
});
