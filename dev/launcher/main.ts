import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { startDevServer, type DevServer } from '../server/dev-server.ts';
import { findStartProblem } from './preconditions.ts';
import { formatSummary } from './summary.ts';

const DEV_DIRECTORY = path.dirname(import.meta.dirname);
const APP_PORT = Number(process.env.DEV_APP_PORT || 8081);
const BACKEND_PORT = Number(process.env.DEV_BACKEND_PORT || 8082);

function spawnExpo(backendUrl: string): ChildProcess {
  const cliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, 'start', '--web', '--port', String(APP_PORT)], {
    cwd: DEV_DIRECTORY,
    // Without stdin, Expo leaves the terminal out of raw mode, so Ctrl-C reaches every process.
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...process.env,
      EXPO_PUBLIC_BACKEND_URL: backendUrl,
    },
  });
}

/** Runs the backend and Expo until a signal arrives or Expo exits. Returns the exit code. */
async function runLauncher(): Promise<number> {
  const databaseUrl = process.env.DATABASE_URL;
  const problem = await findStartProblem([APP_PORT, BACKEND_PORT], databaseUrl);
  if (problem) {
    console.error(problem);
    return 1;
  }

  const shutdown = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());

  console.log('Starting the backend and loading the seed data…');
  let server: DevServer | undefined;
  try {
    const dataDirectory = path.join(DEV_DIRECTORY, '.data');
    server = await startDevServer({ databaseUrl, dataDirectory, port: BACKEND_PORT });
    shutdown.signal.throwIfAborted();
    console.log(formatSummary(`http://localhost:${APP_PORT}`, server.url, server.getState()));
    const expo = spawnExpo(server.url);
    shutdown.signal.addEventListener('abort', () => expo.kill());
    await once(expo, 'exit');
    return shutdown.signal.aborted ? 0 : (expo.exitCode ?? 1);
  } catch (error) {
    // Ctrl-C also reaches the API process, which fails a start that is in progress.
    if (shutdown.signal.aborted) return 0;
    throw error;
  } finally {
    await server?.stop();
  }
}

process.exitCode = await runLauncher();
