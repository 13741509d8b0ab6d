import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import type { SqliteConnection, SqliteDriver } from '../adapters/sqlite';
import migrations from './migrations/statements.json';

/**
 * Each commit is flushed to the storage medium; `fullfsync` is what makes iOS do so. Exclusive
 * locking lets the write-ahead log work without shared memory, which a browser lacks.
 */
const CONNECTION_PRAGMAS = `
  PRAGMA locking_mode = EXCLUSIVE;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16384;`;

export type Executor = SqliteRemoteDatabase;

export interface Transaction {
  executor: Executor;
  /** Runs `callback` after the commit and before any other database access. */
  onCommit(callback: () => void): void;
}

/** Serialises access to one connection, so an `operation` must not call `read` or `write`. */
export interface Database {
  read<Result>(operation: (executor: Executor) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction. Resolves once the commit is durable. */
  write<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

async function runTransaction<Result>(
  connection: SqliteConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.runScript('BEGIN IMMEDIATE');
    const result = await operation();
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and this failure would hide the cause.
    await connection.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const [versionRow] = await connection.runQuery('PRAGMA user_version', []);
  const statements = migrations.slice(Number(versionRow?.[0])).flat();
  if (statements.length === 0) return;
  const script = [...statements, `PRAGMA user_version = ${migrations.length};`].join('\n');
  await runTransaction(connection, () => connection.runScript(script));
}

/** `reportError` receives errors of `onCommit` callbacks, which must not fail a committed write. */
export async function openDatabase(
  driver: SqliteDriver,
  fileName: string,
  reportError: (error: unknown) => void,
): Promise<Database> {
  const connection = await driver.openDatabase(fileName);
  try {
    await connection.runScript(CONNECTION_PRAGMAS);
    await applyMigrations(connection);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const mutex = new Mutex();
  const executor = drizzle(async (sql, parameters, method) => {
    const rows = await connection.runQuery(sql, parameters);
    return { rows: method === 'get' ? rows[0]! : rows };
  });

  return {
    read: (operation) => mutex.runExclusive(() => operation(executor)),
    write: (operation) =>
      mutex.runExclusive(async () => {
        const callbacks: (() => void)[] = [];
        const result = await runTransaction(connection, () =>
          operation({ executor, onCommit: (callback) => callbacks.push(callback) }),
        );
        for (const callback of callbacks) {
          try {
            callback();
          } catch (error) {
            reportError(error);
          }
        }
        return result;
      }),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
