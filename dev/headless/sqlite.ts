import path from 'node:path';
import type { SqliteDriver, SqliteValue } from '@plotside/mobile/src/adapters/sqlite';
import Database from 'better-sqlite3';

export interface NodeSqliteDriver extends SqliteDriver {
  /** By file name. A database outlives its connections, as a file does. */
  databases: Map<string, Database.Database>;
  /** Discards uncommitted changes, as the death of the process does. */
  rollBackTransactions(): void;
  dispose(): void;
}

/** Without `directory`, the databases are in memory. */
export function createNodeSqliteDriver(directory?: string): NodeSqliteDriver {
  const databases = new Map<string, Database.Database>();
  return {
    databases,
    rollBackTransactions: () =>
      databases.forEach((database) => database.inTransaction && database.exec('ROLLBACK')),
    dispose: () => databases.forEach((database) => database.close()),
    openDatabase: async (fileName) => {
      const database =
        databases.get(fileName) ??
        new Database(directory ? path.join(directory, fileName) : ':memory:');
      databases.set(fileName, database);
      const statements = new Map<string, Database.Statement>();
      let isClosed = false;
      const assertOpen = (): void => {
        if (isClosed) throw new Error(`The connection to ${fileName} is closed`);
      };
      return {
        runQuery: async (sql, parameters) => {
          assertOpen();
          const statement = statements.get(sql) ?? database.prepare(sql);
          statements.set(sql, statement);
          if (statement.reader) return statement.raw().all(parameters) as SqliteValue[][];
          statement.run(parameters);
          return [];
        },
        runScript: async (sql) => {
          assertOpen();
          database.exec(sql);
        },
        close: async () => {
          isClosed = true;
        },
      };
    },
  };
}
