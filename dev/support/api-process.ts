import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath, URL } from 'node:url';
import { promisify } from 'node:util';

const SERVER_PATH = fileURLToPath(new URL('../../plotside-api/dist/main.js', import.meta.url));
const CLI_PATH = fileURLToPath(new URL('../../plotside-api/dist/cli/main.js', import.meta.url));

type Environment = Record<string, string>;

export interface ApiProcessOptions {
  databaseUrl: string;
  storageDirectory: string;
  /** Defaults to a free port. */
  port?: number;
  /** Further variables. `LOG_LEVEL` must include `info`, at which the server logs its URL. */
  environment?: Environment;
  onLogLine?: (line: string) => void;
}

export interface ApiProcess {
  url: string;
  port: number;
  /** Sends SIGTERM and resolves with the exit status. */
  stop(): Promise<number | null>;
  /** Sends SIGKILL. */
  kill(): Promise<void>;
}

export interface CreatedOrganisation {
  orgId: string;
  apiKey: string;
  adminEmail: string;
  adminPassword: string;
}

function printErrorLine(line: string): void {
  if (line.startsWith('{"level":"error"')) console.error(line);
}

/** Starts the server that `npm run build` compiled, and resolves once it accepts requests. */
export async function startApiProcess(options: ApiProcessOptions): Promise<ApiProcess> {
  const { databaseUrl, storageDirectory, port = 0, onLogLine = printErrorLine } = options;
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      STORAGE_DIR: storageDirectory,
      HOST: '127.0.0.1',
      PORT: String(port),
      LOG_LEVEL: 'info',
      ...options.environment,
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const killChild = (): void => void child.kill('SIGKILL');
  process.once('exit', killChild);
  const errorOutput = text(child.stderr);
  const exitStatus = new Promise<number | null>((resolve) => child.once('close', resolve)).finally(
    () => process.off('exit', killChild),
  );

  const url = await new Promise<string>((resolve, reject) => {
    createInterface({ input: child.stdout }).on('line', (line) => {
      if (line.endsWith('"server started"}')) resolve((JSON.parse(line) as { url: string }).url);
      onLogLine(line);
    });
    void exitStatus.then(async (status) =>
      reject(new Error(`The API exited with status ${status}: ${await errorOutput}`)),
    );
  });
  return {
    url,
    port: Number(new URL(url).port),
    stop: () => {
      child.kill('SIGTERM');
      return exitStatus;
    },
    kill: async () => {
      killChild();
      await exitStatus;
    },
  };
}

/** Runs `npm run cli` and parses its output. On failure, the error has the command's `stderr`. */
export async function runCli<Result>(args: string[], environment: Environment): Promise<Result> {
  const { stdout } = await promisify(execFile)(process.execPath, [CLI_PATH, ...args], {
    env: { ...process.env, ...environment },
  });
  return JSON.parse(stdout) as Result;
}

export async function createOrganisation(
  databaseUrl: string,
  { name = 'Test organisation', adminEmail = `admin-${randomUUID()}@example.org` } = {},
): Promise<CreatedOrganisation> {
  const created = await runCli<Omit<CreatedOrganisation, 'adminEmail'>>(
    ['create-organisation', '--name', name, '--admin-email', adminEmail],
    { DATABASE_URL: databaseUrl },
  );
  return { ...created, adminEmail };
}
