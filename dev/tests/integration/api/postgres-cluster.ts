import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import getPort, { portNumbers } from 'get-port';
import which from 'which';

const readOutput = (command, ...args) => execFileSync(command, args, { encoding: 'utf8' }).trim();

function findBinaryDirectory() {
  const searchPaths = [process.env.PATH];
  if (which.sync('pg_config', { nothrow: true }))
    searchPaths.push(readOutput('pg_config', '--bindir'));
  const initdbPath = which.sync('initdb', {
    path: searchPaths.join(path.delimiter),
    nothrow: true,
  });
  if (!initdbPath)
    throw new Error('Cannot find initdb: add the PostgreSQL server programs to PATH.');
  return path.dirname(initdbPath);
}

/** A port below the ephemeral range, which no outgoing connection takes during a restart. */
export function findRestartSafePort() {
  const firstPort = 20_000 + (process.pid % 10_000);
  return getPort({ port: portNumbers(firstPort, firstPort + 1_000) });
}

/** Starts a PostgreSQL cluster that the test may crash. It runs as `postgres` if this process is root. */
export async function startPostgresCluster() {
  const binaryDirectory = findBinaryDirectory();
  const directory = mkdtempSync(path.join(tmpdir(), 'plotside-cluster-'));
  const owner = process.getuid?.() === 0 && {
    uid: Number(readOutput('id', '-u', 'postgres')),
    gid: Number(readOutput('id', '-g', 'postgres')),
  };
  if (owner) chownSync(directory, owner.uid, owner.gid);
  const runProgram = (name, ...args) =>
    promisify(execFile)(path.join(binaryDirectory, name), ['-D', directory, ...args], {
      ...owner,
      cwd: directory,
    });

  const port = await findRestartSafePort();
  const serverOptions = `-p ${port} -h 127.0.0.1 -c unix_socket_directories=`;
  const start = () => runProgram('pg_ctl', '-l', 'server.log', '-o', serverOptions, 'start');
  /** Stops without a checkpoint, so that the next start recovers from the write-ahead log. */
  const crash = () => runProgram('pg_ctl', '-m', 'immediate', 'stop');

  await runProgram(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    dispose: () => crash().finally(() => rmSync(directory, { recursive: true })),
  };
}
