import { sql, type SQL } from 'drizzle-orm';

/** Returns the row of a statement that always yields one. */
export function getSingleRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row');
  return row;
}

/** The database's time plus `offsetMs`, so that all API processes use one clock. */
export function getDatabaseTime(offsetMs = 0): SQL {
  return sql`now() + make_interval(secs => ${offsetMs / 1000})`;
}
