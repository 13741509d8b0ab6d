import { sql } from 'drizzle-orm';
import { boolean, check, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Holds exactly one row. */
export const serverState = pgTable(
  'server_state',
  {
    id: boolean().primaryKey().default(true),
    epoch: uuid().notNull().defaultRandom(),
  },
  (table) => [check('server_state_single_row', sql`${table.id}`)],
);

/** Fixed-window request counters, shared by all API processes. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  hitCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
