// Each bound parameter and each returned row crosses a thread boundary, so bulk data crosses it
// as one JSON string.
import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** The source of an `insert(table).select(...)`. An absent field is null, not the default. */
export function selectJsonRows<Table extends SQLiteTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) =>
    columns.map(([name, column]) => {
      const value = row[name] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    }),
  );
  const selection = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join(', '));
  // Without a WHERE clause, SQLite parses a following ON CONFLICT as a join constraint.
  return sql`select ${selection} from json_each(${JSON.stringify(tuples)}) where true`;
}

export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/** Aggregates an expression that yields JSON text into one parsed array. */
export function aggregateJson<Item>(expression: SQLWrapper): SQL<Item[]> {
  return sql`'[' || coalesce(group_concat(${expression}), '') || ']'`.mapWith(
    (json: string): Item[] => JSON.parse(json),
  );
}
