import type { EntryKind, Revision, SampleStatus } from '@plotside/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { organisations } from './organisations.ts';
import { trials } from './trials.ts';

/**
 * Append-only: no row is deleted, and `isCurrent` is the only column that is ever updated. Rows are
 * inserted by a join with their trial, which replaces a foreign key's check of every row.
 */
export const revisions = pgTable(
  'revisions',
  {
    orgId: uuid().notNull(),
    trialId: text().notNull(),
    /** Commit order within the trial. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** The `sequence` of the entry's first stored revision: an order that edits do not change. */
    firstSequence: bigint({ mode: 'number' }).notNull(),
    entryId: uuid().notNull(),
    /** Arrival order within the entry, from 1. Its uniqueness detects concurrent writers. */
    ordinal: integer().notNull(),
    /** True for the entry's greatest revision by `compareRevisions`. */
    isCurrent: boolean().notNull(),
    deviceId: text().notNull(),
    receivedAt: timestamp({ withTimezone: true }).notNull(),
    /** The parsed revision. The columns after `contentBytes` repeat its fields for queries. */
    content: jsonb().$type<Revision>().notNull(),
    /** The uncompressed size of `content`, by which pages are limited. */
    contentBytes: integer().notNull(),
    kind: text().$type<EntryKind>().notNull(),
    traitId: text(),
    plotIds: text().array().notNull(),
    recordedAt: timestamp({ withTimezone: true }).notNull(),
    deleted: boolean().notNull(),
  },
  // No index starts with orgId, so that a plan made without statistics cannot scan by it alone.
  (table) => [
    primaryKey({ columns: [table.trialId, table.orgId, table.sequence] }),
    uniqueIndex().on(table.entryId, table.orgId, table.ordinal),
    index('revisions_current_index')
      .on(table.trialId, table.orgId, table.firstSequence)
      .where(sql`${table.isCurrent} and not ${table.deleted}`),
  ],
);

/** The status that the office set, which takes precedence over the status in any revision. */
export const sampleStatuses = pgTable(
  'sample_statuses',
  {
    orgId: uuid().notNull(),
    entryId: uuid().notNull(),
    trialId: text().notNull(),
    status: text().$type<SampleStatus>().notNull(),
    /** Issued by the same counter as `revisions.sequence`. */
    sequence: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.entryId, table.orgId] }),
    index().on(table.trialId, table.orgId, table.sequence),
    foreignKey({
      columns: [table.orgId, table.trialId],
      foreignColumns: [trials.orgId, trials.id],
    }),
  ],
);

export const media = pgTable(
  'media',
  {
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    id: uuid().notNull(),
    bytes: integer().notNull(),
    /** The file's path relative to `STORAGE_DIR`. It includes the content's SHA-256. */
    remoteKey: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.id, table.orgId] })],
);
