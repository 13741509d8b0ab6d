export type SqliteValue = string | number | Uint8Array | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  runQuery(sql: string, parameters: SqliteValue[]): Promise<SqliteValue[][]>;
  /** Runs any number of statements that take no parameters. */
  runScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteDriver {
  /** Opens the file `fileName` in the app's database directory, creating it if it is absent. */
  openDatabase(fileName: string): Promise<SqliteConnection>;
}
