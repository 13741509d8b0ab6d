import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import createBrapiClient from '@solgenomics/brapijs';
import getPort from 'get-port';
import { createTrialInput, WHEAT_TRIAL } from '../../seed/trials.ts';
import { createTemporaryDatabase } from '../../support/temporary-database.ts';
import { CapturePage } from './pages/capture-page.ts';
import { HOLDER, Phone } from './pages/phone.ts';
import { RosterPage } from './pages/roster-page.ts';
import { expect, test as appTest } from './support/fixtures.ts';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../../..');
const ADMIN_EMAIL = 'ana@example.org';

const test = appTest.extend({
  /** `npm start` on an empty database, and `npm run cli` in the same environment. */
  deployment: async ({}, use, testInfo) => {
    const database = await createTemporaryDatabase();
    const port = await getPort();
    const url = `http://127.0.0.1:${port}`;
    const env = {
      ...process.env,
      DATABASE_URL: database.url,
      STORAGE_DIR: testInfo.outputPath('storage'),
      HOST: '127.0.0.1',
      PORT: String(port),
      PLOTSIDE_URL: url,
    };
    // In its own process group, because npm does not pass a signal on through its shell.
    const server = spawn('npm', ['start'], {
      cwd: REPOSITORY_DIRECTORY,
      env,
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    server.stdout.resume();
    const serverClosed = once(server, 'close');

    async function runCli(args, variables) {
      const { stdout } = await promisify(execFile)(
        'npm',
        ['run', '--silent', 'cli', '--', ...args],
        { cwd: REPOSITORY_DIRECTORY, env: { ...env, ...variables } },
      );
      return JSON.parse(stdout);
    }

    await use({ url, runCli });
    if (server.exitCode === null) process.kill(-server.pid, 'SIGKILL');
    await serverClosed;
    await database.drop();
  },
});

test('from an empty database to a recorded value that a BrAPI client reads', async ({
  deployment: { url, runCli },
  page,
  browser,
  appUrl,
}, testInfo) => {
  await expect(async () => expect((await fetch(`${url}/health`)).status).toBe(200)).toPass();
  const { orgId, adminPassword } = await runCli([
    'create-organisation',
    '--name',
    'Fenmoor',
    '--admin-email',
    ADMIN_EMAIL,
  ]);

  const roster = new RosterPage(page);
  await page.goto(`${url}/roster`);
  await roster.signIn(ADMIN_EMAIL, adminPassword);
  await roster.followLink('Members');
  await roster.submitForm('Add member', { 'Full name': HOLDER.name });
  await roster.followLink('API keys');
  await roster.submitForm('Create key', { 'Key name': 'Desktop tool' });
  const apiKey = await roster.getField('API key').innerText();

  const { layout, ...trial } = createTrialInput(WHEAT_TRIAL);
  const trialPath = testInfo.outputPath('trial.json');
  const layoutPath = testInfo.outputPath('plots.geojson');
  await writeFile(trialPath, JSON.stringify({ id: WHEAT_TRIAL.id, ...trial }));
  await writeFile(layoutPath, JSON.stringify(layout));
  await runCli(['publish-trial', '--trial', trialPath, '--layout', layoutPath], {
    PLOTSIDE_API_KEY: apiKey,
  });

  const phoneContext = await browser.newContext({ baseURL: appUrl });
  // The dev entry point reads this route of the dev server, which a real server does not have.
  await phoneContext.route(`${url}/dev/state`, (route) =>
    route.fulfill({ json: { instanceId: orgId } }),
  );
  const phone = await Phone.install(phoneContext, { backendUrl: url, isPanelHidden: true });
  await roster.followLink('Devices');
  await roster.submitForm('Continue', { 'Device code': await phone.readDeviceCode() });
  await roster.submitForm('Approve');
  await phone.addRecorder(HOLDER);
  await phone.unlock();
  await phone.tapRow(trial.name);
  const capture = new CapturePage(phone);
  await capture.openForm('203', 'Measure');
  await capture.saveNumber('87.5');

  await expect(async () => {
    await roster.followLink('Trials');
    await expect(page.getByText('1 of 60 plots')).toBeVisible({ timeout: 1_000 });
  }).toPass();

  const brapi = createBrapiClient(`${url}/brapi/v2`, 'v2.1', apiKey);
  const query = { studyDbId: WHEAT_TRIAL.id, pageSize: 50 };
  const readBrapi = (call) => new Promise((resolve) => brapi[call](query).all(resolve));
  const units = await readBrapi('observationunits');
  expect(units).toHaveLength(60);
  expect(await readBrapi('observations')).toMatchObject([
    {
      observationUnitDbId: units.find((unit) => unit.observationUnitName === '203')
        .observationUnitDbId,
      observationVariableName: 'Height',
      value: '87.5',
      collector: HOLDER.name,
    },
  ]);
  await phoneContext.close();
});
