import type { DeviceState } from '@plotside/core';
import { sql } from 'drizzle-orm';
import { integer, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { organisations } from './organisations.ts';

export const devices = pgTable(
  'devices',
  {
    id: text()
      .primaryKey()
      .default(sql`gen_random_uuid()`),
    /** Null while the device is pending. */
    orgId: uuid().references(() => organisations.id),
    state: text().$type<DeviceState>().notNull().default('pending'),
    code: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    /** Null once the token has been used. */
    secretHash: text().unique('devices_secret_hash_unique'),
    tokenHash: text().notNull().unique('devices_token_hash_unique'),
    /** The same phone's previous enrolment, which approval by the same organisation revokes. */
    previousDeviceId: text(),
    name: text(),
    platform: text(),
    appVersion: text(),
    samplePrefix: text(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    approvedAt: timestamp({ withTimezone: true }),
    approvedBy: text(),
    /** The time of the revocation or, if `approvedAt` is null, of the denial. */
    revokedAt: timestamp({ withTimezone: true }),
    revokedBy: text(),
    lastContactAt: timestamp({ withTimezone: true }),
    unsentEntryCount: integer(),
  },
  (table) => [
    uniqueIndex().on(table.orgId, table.samplePrefix),
    uniqueIndex()
      .on(table.code)
      .where(sql`${table.state} = 'pending'`),
  ],
);
