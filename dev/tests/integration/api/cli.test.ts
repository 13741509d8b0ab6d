import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { AdministratorsService } from '../../../../plotside-api/dist/auth/administrators.service.js';
import { SessionsService } from '../../../../plotside-api/dist/auth/sessions.service.js';
import { Database } from '../../../../plotside-api/dist/database/database.js';
import { createMbtiles } from '../../../seed/basemap.ts';
import { createOrganisation, runCli } from '../../../support/api-process.ts';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createJpeg, createTrialBody } from '../contract/fixtures.ts';
import { createTenant, findTrialTile } from './fixtures.ts';

const userDirectory = mkdtempSync(path.join(tmpdir(), 'plotside-cli-'));
let api, tenant;
beforeAll(async () => {
  api = await startTemporaryApi();
  tenant = await createTenant(api);
});
afterAll(async () => {
  rmSync(userDirectory, { recursive: true });
  await api?.dispose();
});

test('create-organisation refuses an address that is in use, and creates nothing', async () => {
  await createOrganisation(api.database.url, { adminEmail: 'ana@example.org' });
  await expect(
    createOrganisation(api.database.url, { name: 'Second', adminEmail: ' Ana@Example.org' }),
  ).rejects.toThrow('An administrator with this address exists');
  expect(
    await api.database.queryRows("SELECT id FROM organisations WHERE name = 'Second'"),
  ).toEqual([]);
});

test('reset-password replaces the password and ends the administrator’s sessions', async () => {
  const database = new Database(api.database.url);
  onTestFinished(() => database.close());
  const administrators = new AdministratorsService(database);
  const sessions = new SessionsService(database);
  const { adminEmail, adminPassword } = await createOrganisation(api.database.url);
  const administratorId = await administrators.verifyPassword(adminEmail, adminPassword);
  const token = await sessions.createSession(administratorId);
  expect(await sessions.verifyToken(token)).toMatchObject({ actorName: adminEmail });

  const result = await runCli(['reset-password', '--email', adminEmail.toUpperCase()], {
    DATABASE_URL: api.database.url,
  });
  expect(await administrators.verifyPassword(adminEmail, result.adminPassword)).toBe(
    administratorId,
  );
  expect(await administrators.verifyPassword(adminEmail, adminPassword)).toBeUndefined();
  expect(await sessions.verifyToken(token)).toBeUndefined();
});

describe('publish-trial', () => {
  const { layout, ...trialFields } = createTrialBody({ name: 'Blé d’hiver' });
  const saveAsNotepad = (value) =>
    `\uFEFF${JSON.stringify(value, null, 2).replaceAll('\n', '\r\n')}`;

  /** Writes each file under its option's name, and passes paths relative to the user's directory. */
  function publishFiles(id, files) {
    const contents = {
      trial: saveAsNotepad({ id, ...trialFields }),
      layout: saveAsNotepad(layout),
      ...files,
    };
    const args = Object.entries(contents).flatMap(([name, content]) => {
      if (content) writeFileSync(path.join(userDirectory, name), content);
      return [`--${name}`, content ? name : 'absent-file'];
    });
    return runCli(['publish-trial', ...args], {
      INIT_CWD: userDirectory,
      PLOTSIDE_URL: `${api.url}/`,
      PLOTSIDE_API_KEY: tenant.apiKey,
    });
  }

  test('publishes files with byte-order marks, and a base map', async () => {
    const bytes = createJpeg();
    const basemap = createMbtiles({}, [{ ...(await findTrialTile(tenant)), bytes }]);
    expect(await publishFiles('N/2027', { basemap })).toMatchObject({
      id: 'N/2027',
      plotCount: 6,
      warnings: [],
    });
    expect((await tenant.admin.getTrial('N/2027')).trial).toMatchObject({
      name: 'Blé d’hiver',
      basemap: { offlineBytes: bytes.length },
    });
  });

  test.each([
    [
      'a file that is not UTF-8',
      { trial: Buffer.from('{"name":"Blé"}', 'latin1') },
      /^trial: Not JSON in the UTF-8 encoding/,
    ],
    ['a trial without an id', { trial: '{}' }, /^trial: No "id" field/],
    ['a missing base map', { basemap: null }, /no such file.*absent-file/],
    [
      'the server’s refusal',
      { layout: saveAsNotepad({ ...layout, features: [layout.features[0], layout.features[0]] }) },
      /^layout.*"101"/,
    ],
  ])('reports %s on one line, and publishes nothing', async (_name, files, expectedMessage) => {
    const { code, stderr } = await publishFiles('refused', files).catch((error) => error);
    expect(code).toBe(1);
    expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(expectedMessage)]);
    await expect(tenant.admin.getTrial('refused')).rejects.toThrow('No such trial');
  });
});
