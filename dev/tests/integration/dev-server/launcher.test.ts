import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import getPort from 'get-port';
import { expect, onTestFinished, test, vi } from 'vitest';

const DEV_DIRECTORY = path.join(import.meta.dirname, '../../..');
/** Allows for generating the base maps and for Metro's first scan of the workspace. */
const START_TIMEOUT_MS = 300_000;

async function spawnLauncher(environment = {}) {
  const appPort = await getPort();
  const backendPort = await getPort();
  const child = spawn(process.execPath, ['--import', 'tsx', 'launcher/main.ts'], {
    cwd: DEV_DIRECTORY,
    env: {
      ...process.env,
      NODE_ENV: undefined,
      DATABASE_URL: undefined,
      DEV_APP_PORT: appPort,
      DEV_BACKEND_PORT: backendPort,
      ...environment,
    },
  });
  // `close` waits for every process that inherited the output pipes.
  const exitCode = once(child, 'close').then(([code]) => code);
  const launcher = {
    child,
    exitCode,
    appUrl: `http://localhost:${appPort}`,
    backendUrl: `http://127.0.0.1:${backendPort}`,
    output: '',
  };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (launcher.output += text));
  }
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });
  return launcher;
}

test(
  'serves the app and the stand-in, prints the logins, and ends both on SIGINT',
  { timeout: START_TIMEOUT_MS },
  async () => {
    const launcher = await spawnLauncher();
    const { appUrl, backendUrl } = launcher;
    await vi.waitFor(async () => expect((await fetch(`${appUrl}/status`)).status).toBe(200), {
      timeout: START_TIMEOUT_MS,
      interval: 250,
    });
    const { apiKey } = await (await fetch(`${backendUrl}/dev/state`)).json();
    for (const text of [appUrl, backendUrl, apiKey, 'stand-in'])
      expect(launcher.output).toContain(text);

    launcher.child.kill('SIGINT');

    expect(await launcher.exitCode).toBe(0);
  },
);

test('names a busy port in one line', async () => {
  const blocker = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => blocker.close());
  await once(blocker, 'listening');
  const { port } = blocker.address();

  const launcher = await spawnLauncher({ DEV_APP_PORT: port });

  expect(await launcher.exitCode).toBe(1);
  expect(launcher.output).toMatch(new RegExp(`^Port ${port} is in use.*\n$`));
});

test('names an unreachable database in one line, without its password', async () => {
  const database = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => database.close());
  await once(database, 'listening');
  const host = `127.0.0.1:${database.address().port}`;

  const launcher = await spawnLauncher({
    DATABASE_URL: `postgres://plotside:hunter2@${host}/plotside`,
  });

  expect(await launcher.exitCode).toBe(1);
  expect(launcher.output).toMatch(new RegExp(`^Cannot use PostgreSQL at ${host} .*\n$`));
  expect(launcher.output).not.toContain('hunter2');
});

test('gives the form of DATABASE_URL when it is not a PostgreSQL URL', async () => {
  const launcher = await spawnLauncher({ DATABASE_URL: 'plotside' });

  expect(await launcher.exitCode).toBe(1);
  expect(launcher.output).toMatch(/^DATABASE_URL must have the form postgres:.*\n$/);
});
