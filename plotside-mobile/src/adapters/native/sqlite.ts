import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection, SqliteDriver, SqliteValue } from '../sqlite';

const MAX_PREPARED_STATEMENT_COUNT = 64;

function createConnection(database: SQLiteDatabase): SqliteConnection {
  /** Prepared statements that are not running, least recently used first. */
  const idleStatements = new Map<string, SQLiteStatement>();

  async function acquireStatement(sql: string): Promise<SQLiteStatement> {
    const statement = idleStatements.get(sql);
    idleStatements.delete(sql);
    return statement ?? database.prepareAsync(sql);
  }

  async function finalizeIdleStatements(retainedCount: number): Promise<void> {
    for (const [sql, statement] of idleStatements) {
      if (idleStatements.size <= retainedCount) return;
      idleStatements.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function runQuery(sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]> {
    await finalizeIdleStatements(MAX_PREPARED_STATEMENT_COUNT);
    const statement = await acquireStatement(sql);
    try {
      const result =
        await statement.executeForRawResultAsync<Record<string, SqliteValue>>(parameters);
      const rows = await result.getAllAsync();
      idleStatements.set(sql, statement);
      return rows;
    } catch (error) {
      // After a failed step, `finalizeAsync` frees the statement and rejects with a vaguer error.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    runQuery,
    runScript: (sql) => database.execAsync(sql),
    close: async () => {
      await finalizeIdleStatements(0);
      await database.closeAsync();
    },
  };
}

export function createNativeSqlite(): SqliteDriver {
  return { openDatabase: async (fileName) => createConnection(await openDatabaseAsync(fileName)) };
}
