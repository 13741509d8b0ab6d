import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { computeTileRanges, listTiles } from '@plotside/core';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { BARLEY_TRIAL } from '../../../seed/trials.ts';
import { startDevServer } from '../../../server/dev-server.ts';
import { createAdminClient } from '../../../support/admin-client.ts';
import { enrolDevice } from '../../../support/device-client.ts';
import { createTemporaryDatabase } from '../../../support/temporary-database.ts';
import { createSender } from '../contract/fixtures.ts';

let database, dataDirectory, server;

beforeEach(async () => {
  database = await createTemporaryDatabase();
  dataDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-dev-'));
  server = undefined;
});
afterEach(async () => {
  await server?.stop();
  await database.drop();
  await rm(dataDirectory, { recursive: true });
});

async function restartServer(options) {
  await server?.stop();
  server = await startDevServer({ databaseUrl: database.url, dataDirectory, ...options });
  const { instanceId, apiKey, adminEmail, adminPassword } = server.getState();
  return { instanceId, apiKey, adminEmail, adminPassword };
}

test('each start of the stand-in is a new instance', async () => {
  const options = { databaseUrl: undefined, shouldSeed: false };
  const { instanceId } = await restartServer(options);

  expect((await restartServer(options)).instanceId).not.toBe(instanceId);
});

test('after the data directory is deleted, logins and phones still work and seed files return', async () => {
  const state = await restartServer();
  const getAdmin = () => createAdminClient({ baseUrl: server.url, apiKey: state.apiKey });
  const { token } = await enrolDevice(server.url, getAdmin(), 'Browser');
  const entries = await getAdmin().listEntries(BARLEY_TRIAL.id);
  await rm(dataDirectory, { recursive: true });

  expect(await restartServer()).toEqual(state);

  const send = createSender(server.url, token);
  const { trial } = await getAdmin().getTrial(BARLEY_TRIAL.id);
  const [{ z, x, y }] = listTiles(computeTileRanges(trial.bbox, 20, 20));
  const { body: style } = await send(`GET /tiles/${trial.id}/style.json`);
  expect(style.sources.basemap.tiles[0]).toContain(server.url);
  expect((await send(`GET /tiles/${trial.id}/${z}/${x}/${y}`)).status).toBe(200);
  expect((await send(`GET /media/${entries.flatMap(({ mediaIds }) => mediaIds)[0]}`)).status).toBe(
    200,
  );
  expect(await getAdmin().listEntries(trial.id)).toEqual(entries);
});

test('after the API’s data is deleted, the instance is new and has working logins', async () => {
  const previousState = await restartServer({ shouldSeed: false });
  await database.queryRows('TRUNCATE organisations CASCADE');

  const { instanceId, apiKey } = await restartServer({ shouldSeed: false });

  expect(instanceId).not.toBe(previousState.instanceId);
  expect(await createAdminClient({ baseUrl: server.url, apiKey }).listMembers()).toEqual([]);
});
