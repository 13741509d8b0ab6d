// Saves what this version of the server stores, for `server-fixtures.test.ts` to open in later ones.
// Usage: npm run build && npx tsx dev/tests/integration/api/create-server-fixture.ts
import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateLayout } from '../../../seed/layout-generator.ts';
import { runCli } from '../../../support/api-process.ts';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { createEdit, createTrialBody, LAYOUT_OPTIONS, TRAITS } from '../contract/fixtures.ts';
import {
  createTenant,
  populateTenant,
  readResponses,
  SERVER_FIXTURES_DIRECTORY,
} from './fixtures.ts';

const { version } = JSON.parse(readFileSync('plotside-api/package.json', 'utf8'));
const outputDirectory = path.join(SERVER_FIXTURES_DIRECTORY, version);
const api = await startTemporaryApi();
try {
  const tenant = await createTenant(api);
  const { admin, apiKey, phone, trial } = tenant;
  const { tile, mediaId, entries } = await populateTenant(tenant, 'Zoë’s "N/2" 🌾');
  const [, , note, height] = entries;
  await phone.uploadRevisions([
    createEdit(note, { deleted: true }),
    createEdit(height, { value: 140.5, outOfRange: true }),
    trial.createRevision({
      traitId: 'stage',
      value: '12',
      plotIds: trial.plots.map(({ id }) => id),
    }),
    trial.createRevision({ traitId: 'remark', value: undefined, missingReason: 'Flooded' }),
  ]);
  await admin.publishTrial(
    trial.id,
    createTrialBody({
      traits: TRAITS.slice(0, -1),
      layout: generateLayout({ ...LAYOUT_OPTIONS, rangeCount: 1 }),
    }),
  );
  await admin.revokeDevice((await tenant.enrolPhone()).deviceId);
  const [{ email }] = await api.database.queryRows('SELECT email FROM administrators');
  const login = await runCli(['reset-password', '--email', email], {
    DATABASE_URL: api.database.url,
  });

  const credentials = { ...login, apiKey, deviceToken: phone.token };
  const responses = await readResponses(api.url, credentials, [
    '/admin/devices',
    `/admin/trials/${trial.id}/entries`,
    `/devices/${phone.deviceId}`,
    '/sync/trials',
    `/sync/entries?trialId=${trial.id}`,
    `/media/${mediaId}`,
    `/tiles/${trial.id}/${tile.z}/${tile.x}/${tile.y}`,
  ]);
  const dump = execFileSync(
    'pg_dump',
    ['--inserts', '--no-owner', '--no-privileges', api.database.url],
    { encoding: 'utf8' },
  );

  rmSync(outputDirectory, { recursive: true, force: true });
  cpSync(api.storageDirectory, path.join(outputDirectory, 'storage'), { recursive: true });
  // Without comments and psql's backslash commands, the dump is plain SQL.
  writeFileSync(path.join(outputDirectory, 'dump.sql'), dump.replace(/^(\\.*|--.*|)\n/gm, ''));
  writeFileSync(
    path.join(outputDirectory, 'expected.json'),
    JSON.stringify({ credentials, responses }),
  );
  execFileSync('npx', ['prettier', '--write', outputDirectory]);
} finally {
  await api.dispose();
}
