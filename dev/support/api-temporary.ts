import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startApiProcess, type ApiProcess, type ApiProcessOptions } from './api-process.ts';
import { createTemporaryDatabase, type TemporaryDatabase } from './temporary-database.ts';

export interface TemporaryApi extends ApiProcess {
  database: TemporaryDatabase;
  storageDirectory: string;
  /** Ends the process, and deletes its database and files. */
  dispose(): Promise<void>;
}

/** Starts the built server on an empty database and an empty storage directory. */
export async function startTemporaryApi(
  options: Pick<ApiProcessOptions, 'environment' | 'onLogLine'> = {},
): Promise<TemporaryApi> {
  const database = await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'plotside-storage-'));
  const deleteData = async (): Promise<void> => {
    await database.drop();
    await rm(storageDirectory, { recursive: true, force: true });
  };
  try {
    const api = await startApiProcess({ ...options, databaseUrl: database.url, storageDirectory });
    return { ...api, database, storageDirectory, dispose: () => api.kill().then(deleteData) };
  } catch (error) {
    await deleteData();
    throw error;
  }
}
