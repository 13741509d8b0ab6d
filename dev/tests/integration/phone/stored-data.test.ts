import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import statements from '@plotside/mobile/src/database/migrations/statements.json';
import * as schema from '@plotside/mobile/src/database/schema';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { getTableConfig } from 'drizzle-orm/sqlite-core';
import { expect, onTestFinished, test } from 'vitest';
import { createHeadlessEnvironment, HEADLESS_PIN } from '../../../headless/environment.ts';
import { HEIGHT, TRIAL_ID } from './phone-fixture.ts';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../../..');
const FIXTURE_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/fixtures/phone');
const VERSIONS = readdirSync(FIXTURE_DIRECTORY).filter((name) => /^\d/.test(name));

async function confirmUpload({ method, url, body }) {
  if (method === 'GET') throw new Error('Downloads are unavailable');
  if (method === 'PUT') {
    return {
      status: 200,
      headers: {},
      body: { id: path.basename(url), bytes: body.length, remoteKey: url },
    };
  }
  const results = JSON.parse(body).entries?.map((entry) => ({ ...entry, status: 'stored' }));
  return { status: 200, headers: {}, body: results ? { results } : body };
}

async function launchFixture(version) {
  const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'plotside-fixture-'));
  onTestFinished(() => rmSync(databaseDirectory, { recursive: true }));
  cpSync(path.join(FIXTURE_DIRECTORY, version), databaseDirectory, { recursive: true });
  const manifest = JSON.parse(readFileSync(path.join(databaseDirectory, 'manifest.json')));
  const environment = await createHeadlessEnvironment();
  onTestFinished(environment.dispose);
  const phone = environment.createPhone({ databaseDirectory, handleRequest: confirmUpload });
  await phone.secureStorage.setItem('device', manifest.deviceRecord);
  for (const { filePath, base64 } of manifest.photos)
    phone.media.documents.set(filePath, Buffer.from(base64, 'base64'));
  await phone.launchApp();
  const [database] = phone.sqlite.databases.values();
  return { phone, database, clock: environment.clock, expected: manifest.expected };
}

test.each(VERSIONS)(
  'what version %s stored opens whole, and its queue uploads',
  async (version) => {
    const { phone, clock, expected } = await launchFixture(version);
    const { recorders, session, trials, entries, observations, drafts, samples, sync } =
      phone.organisation;
    expect(recorders.store.getState()).toMatchObject(expected.recorders);
    await session.unlock(expected.recorders.recorders[0].id, HEADLESS_PIN);
    expect(await trials.openTrial(TRIAL_ID)).toMatchObject(expected.publication);
    const plotId = expected.publication.plots[0].id;
    expect(await entries.getPlotHistoryQuery(TRIAL_ID, plotId).queryFn()).toMatchObject(
      expected.history,
    );
    expect((await observations.loadObservations(HEIGHT)).byPlot.get(plotId)).toMatchObject([
      { value: 40.5 },
    ]);
    expect(drafts.store.getState().drafts).toMatchObject(expected.drafts);
    expect(await samples.generateSampleCode()).toMatch(/-0002$/);
    expect(samples.getLastSampleType()).toBe('Flag leaf');
    expect(sync.store.getState()).toMatchObject({ sentCount: 3, waitingCount: 3, failedCount: 1 });

    await clock.advanceTime(0);
    expect(phone.requests.filter(({ method }) => method === 'PUT')).toHaveLength(1);
    expect(sync.store.getState()).toMatchObject({ sentCount: 6, waitingCount: 0, failedCount: 1 });
  },
);

test("the bundled migrations are drizzle-kit's, and yield the schema's columns", async () => {
  const migrationsFolder = path.join(ROOT_DIRECTORY, 'plotside-mobile/src/database/migrations');
  expect(statements).toEqual(readMigrationFiles({ migrationsFolder }).map(({ sql }) => sql));
  const { database } = await launchFixture(VERSIONS[0]);
  const getNames = (columns) => columns.map(({ name }) => name).sort();
  for (const { name, columns } of Object.values(schema).map(getTableConfig)) {
    expect(getNames(database.pragma(`table_info(${name})`))).toEqual(getNames(columns));
  }
});

test('each commit is flushed to the storage medium', async () => {
  const { database } = await launchFixture(VERSIONS[0]);
  const settings = ['journal_mode', 'synchronous', 'fullfsync'].map((name) =>
    database.pragma(name, { simple: true }),
  );
  expect(settings).toEqual(['wal', 2, 1]);
});
