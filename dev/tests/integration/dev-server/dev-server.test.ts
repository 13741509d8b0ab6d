import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { startDevServer } from '../../../server/dev-server.ts';
import { NO_FAULTS } from '../../../server/dev-state.ts';
import { createTemporaryDatabase } from '../../../support/temporary-database.ts';
import {
  createJpeg,
  createSender,
  createTestOrganisation,
  expectError,
  getIdentity,
} from '../contract/fixtures.ts';

describe.each(['stand-in', 'api'])('the dev server in front of the %s', (backendKind) => {
  let database, dataDirectory, server, organisation, trial;
  const putFaults = (changes) => createSender(server.url)('PUT /dev/faults', changes);

  beforeAll(async () => {
    database = backendKind === 'api' ? await createTemporaryDatabase() : undefined;
    dataDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-dev-'));
    server = await startDevServer({ databaseUrl: database?.url, dataDirectory, shouldSeed: false });
    organisation = await createTestOrganisation(server, 'Highfield');
    trial = await organisation.publishTrial('north/field 50%');
  });
  afterEach(() => server.setFaults(NO_FAULTS));
  afterAll(async () => {
    await server?.stop();
    await database?.drop();
    await rm(dataDirectory, { recursive: true });
  });

  test('reports its backend and the key of an organisation without seed data', async () => {
    const { body: state } = await createSender(server.url)('GET /dev/state');

    expect(new URL(server.url).hostname).toBe('127.0.0.1');
    expect(state).toMatchObject({ backendKind, faults: NO_FAULTS });
    expect(state.rosterUrl).toBe(backendKind === 'api' ? `${server.url}/roster` : undefined);
    expect((await createSender(server.url, state.apiKey)('GET /admin/trials')).body).toEqual({
      trials: [],
    });
  });

  test('lets the browser app upload photos and read the Date header', async () => {
    const origin = 'http://localhost:8081';
    const preflight = await fetch(`${server.url}/media/${randomUUID()}`, {
      method: 'OPTIONS',
      headers: {
        origin,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'authorization',
      },
    });
    const response = await fetch(`${server.url}/health`, { headers: { origin } });

    expect(Object.fromEntries(preflight.headers)).toMatchObject({
      'access-control-allow-origin': origin,
      'access-control-allow-methods': expect.stringContaining('PUT'),
      'access-control-allow-headers': 'authorization',
    });
    expect([origin, '*']).toContain(response.headers.get('access-control-allow-origin'));
    expect(response.headers.get('access-control-expose-headers')).toContain('Date');
  });

  test('does not let other websites read the test logins', async () => {
    const { headers } = await fetch(`${server.url}/dev/state`, {
      headers: { origin: 'http://localhost.example.org' },
    });

    expect(headers.has('access-control-allow-origin')).toBe(false);
  });

  test('offline, the phone gets no response and the office still does', async () => {
    await putFaults({ isOffline: true });
    await expect(organisation.phone.send('POST /entries', trial.createRevision())).rejects.toThrow(
      'fetch failed',
    );
    expect(await organisation.admin.listEntries(trial.id)).toEqual([]);

    await putFaults({ isOffline: false });
    expect((await organisation.phone.send('GET /sync/trials')).status).toBe(200);
  });

  test('latency delays the phone and not the office', async () => {
    await putFaults({ latencyMs: 3_600_000 });

    await expect(
      fetch(`${server.url}/health`, { signal: AbortSignal.timeout(300) }),
    ).rejects.toThrow('timeout');
    expect(await organisation.admin.listMembers()).toEqual([organisation.member]);

    await putFaults({ latencyMs: 20 });
    expect((await organisation.phone.uploadMedia(randomUUID(), createJpeg())).bytes).toBe(
      createJpeg().length,
    );
  });

  test('refusal rejects every upload, stores nothing and leaves downloads working', async () => {
    const { send } = organisation.phone;
    const revision = trial.createRevision();
    await putFaults({ isRefusing: true });

    expectError(await send('POST /entries', revision), 400, 'invalid_input', 'refusal');
    expectError(
      await send(`PUT /media/${randomUUID()}`, createJpeg(), 'image/jpeg'),
      400,
      'invalid_input',
      'refusal',
    );
    expect((await send('POST /entries/batch', { entries: [revision] })).body.results).toMatchObject(
      [{ ...getIdentity(revision), status: 'rejected' }],
    );
    expect((await trial.downloadEntries()).entries).toEqual([]);
  });

  test('a change of one switch keeps the others, and an invalid change is refused', async () => {
    await putFaults({ isRefusing: true });
    expectError(await putFaults({ latencyMs: -1 }), 400, 'invalid_input', 'latencyMs');

    expect((await putFaults({ latencyMs: 5 })).body).toEqual({
      isOffline: false,
      isRefusing: true,
      latencyMs: 5,
    });
  });
});
