import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { AdministratorsService } from '../../../../plotside-api/dist/auth/administrators.service.js';
import { Database } from '../../../../plotside-api/dist/database/database.js';
import { startApiProcess } from '../../../support/api-process.ts';
import { createTemporaryDatabase } from '../../../support/temporary-database.ts';
import { createEdit, createSender } from '../contract/fixtures.ts';
import { readResponses, SERVER_FIXTURES_DIRECTORY } from './fixtures.ts';

test.each(readdirSync(SERVER_FIXTURES_DIRECTORY))(
  'the data of version %s opens whole through the migrations',
  async (version) => {
    const getFixturePath = (name) => path.join(SERVER_FIXTURES_DIRECTORY, version, name);
    const { credentials, responses } = JSON.parse(
      readFileSync(getFixturePath('expected.json'), 'utf8'),
    );
    const { url: databaseUrl, queryRows, drop } = await createTemporaryDatabase();
    const storageDirectory = mkdtempSync(path.join(tmpdir(), 'plotside-storage-'));
    onTestFinished(() => drop().finally(() => rmSync(storageDirectory, { recursive: true })));
    await queryRows(readFileSync(getFixturePath('dump.sql'), 'utf8'));
    cpSync(getFixturePath('storage'), storageDirectory, { recursive: true });

    const api = await startApiProcess({ databaseUrl, storageDirectory });
    onTestFinished(api.kill);
    expect(await readResponses(api.url, credentials, Object.keys(responses))).toMatchObject(
      responses,
    );

    const database = new Database(databaseUrl);
    onTestFinished(() => database.close());
    expect(
      await new AdministratorsService(database).verifyPassword(
        credentials.email,
        credentials.adminPassword,
      ),
    ).toBeDefined();

    const syncPath = Object.keys(responses).find((urlPath) => urlPath.startsWith('/sync/entries'));
    const { entries, cursor } = responses[syncPath];
    const edit = createEdit(entries[0], { text: 'Edited after the upgrade' });
    const send = createSender(api.url, credentials.deviceToken);
    await send('POST /entries/batch', { entries: [...entries, edit] });
    expect((await send(`GET ${syncPath}&since=${cursor}`)).body.entries).toEqual([edit]);
  },
);
