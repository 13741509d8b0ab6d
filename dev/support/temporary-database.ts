import { randomUUID } from 'node:crypto';
import pg from 'pg';

export const DATABASE_SERVER_URL: string =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/postgres';

export interface TemporaryDatabase {
  url: string;
  queryRows<Row extends pg.QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

/** Runs one statement on a connection of its own. */
export async function queryRows<Row extends pg.QueryResultRow>(
  connectionString: string,
  sql: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** Creates an empty database with a unique name on the server at `DATABASE_URL`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `plotside_test_${randomUUID().replaceAll('-', '')}`;
  await queryRows(DATABASE_SERVER_URL, `CREATE DATABASE ${name} ENCODING UTF8 TEMPLATE template0`);
  const url = new URL(DATABASE_SERVER_URL);
  url.pathname = name;
  return {
    url: url.href,
    queryRows: (sql, parameters) => queryRows(url.href, sql, parameters),
    drop: async () => {
      await queryRows(DATABASE_SERVER_URL, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
