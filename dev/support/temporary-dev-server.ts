import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startDevServer, type DevServer } from '../server/dev-server.ts';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database.ts';

export interface TemporaryDevServer extends DevServer {
  database: TemporaryDatabase;
}

/** Starts an unseeded dev server over the real API. `stop` removes its database and files. */
export async function startTemporaryDevServer(): Promise<TemporaryDevServer> {
  const database = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-'));
  const server = await startDevServer({
    databaseUrl: database.url,
    dataDirectory,
    shouldSeed: false,
  });
  return {
    ...server,
    database,
    stop: async () => {
      await server.stop();
      await database.drop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
