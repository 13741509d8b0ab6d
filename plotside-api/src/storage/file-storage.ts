import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Longer than any upload can stall or any import can run. */
const ABANDONED_FILE_AGE_MS = 60 * 60_000;

async function syncPath(filePath: string): Promise<void> {
  const handle = await open(filePath);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** The files under `STORAGE_DIR`, each addressed by a relative path, its key. */
export class FileStorage {
  private readonly temporaryDirectory: string;

  constructor(private readonly rootDirectory: string) {
    this.temporaryDirectory = this.getPath('tmp');
  }

  /** Creates the directory and throws if it is not writable. */
  async initialiseDirectory(): Promise<void> {
    try {
      await mkdir(this.temporaryDirectory, { recursive: true });
      await this.useTemporaryPath((filePath) => writeFile(filePath, ''));
    } catch (cause) {
      throw new Error(`STORAGE_DIR: Not a writable directory (value: ${this.rootDirectory})`, {
        cause,
      });
    }
  }

  getPath(key: string): string {
    return path.join(this.rootDirectory, key);
  }

  /** Passes an unused path to `callback`, and afterwards deletes any file still at that path. */
  async useTemporaryPath<Result>(callback: (filePath: string) => Promise<Result>): Promise<Result> {
    const filePath = path.join(this.temporaryDirectory, randomUUID());
    try {
      return await callback(filePath);
    } finally {
      await rm(filePath, { force: true });
    }
  }

  /** Moves a complete file to `key` atomically. Once this resolves, it survives a power failure. */
  async commitFile(temporaryPath: string, key: string): Promise<void> {
    const filePath = this.getPath(key);
    await Promise.all([
      syncPath(temporaryPath),
      mkdir(path.dirname(filePath), { recursive: true }),
    ]);
    await rename(temporaryPath, filePath);
    const segments = key.split('/');
    const ancestorKeys = segments.map((_, depth) => segments.slice(0, depth).join('/'));
    await Promise.all(ancestorKeys.map((ancestorKey) => syncPath(this.getPath(ancestorKey))));
  }

  async deleteFile(key: string): Promise<void> {
    await rm(this.getPath(key), { force: true });
  }

  /** Deletes the temporary files that a killed process left. */
  async deleteAbandonedFiles(): Promise<void> {
    for (const fileName of await readdir(this.temporaryDirectory)) {
      const filePath = path.join(this.temporaryDirectory, fileName);
      // Another request or process can move or delete the file after it was listed.
      const stats = await stat(filePath).catch(() => undefined);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_FILE_AGE_MS) {
        await rm(filePath, { force: true });
      }
    }
  }
}
