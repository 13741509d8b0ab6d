import type {
  EntryKind,
  Member,
  Revision,
  SampleStatus,
  SyncFailure,
  Trait,
  Trial,
} from '@plotside/core';
import { sql } from 'drizzle-orm';
import {
  customType,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

/** Drizzle's own `blob` column needs Node's `Buffer`. */
const byteArray = customType<{ data: Uint8Array }>({ dataType: () => 'blob' });

/** One row, written on enrolment. */
export const deviceState = sqliteTable('device_state', {
  deviceId: text('device_id').primaryKey(),
  serverEpoch: text('server_epoch'),
  trialCursor: text('trial_cursor').notNull().default(''),
  members: text('members', { mode: 'json' }).$type<Member[]>().notNull().default([]),
  lastSuccessAtMs: integer('last_success_at_ms'),
  sampleCounter: integer('sample_counter').notNull().default(0),
});

export const recorders = sqliteTable('recorders', {
  memberId: text('member_id').primaryKey(),
  displayName: text('display_name').notNull(),
  pinHash: text('pin_hash').notNull(),
  pinSalt: text('pin_salt').notNull(),
  failedAttempts: integer('failed_attempts').notNull(),
  lockedUntilMs: integer('locked_until_ms'),
  isHolder: integer('is_holder', { mode: 'boolean' }).notNull(),
});

export const trials = sqliteTable('trials', {
  id: text('id').primaryKey(),
  entryCursor: text('entry_cursor').notNull().default(''),
  trial: text('trial', { mode: 'json' }).$type<Trial>().notNull(),
  traits: text('traits', { mode: 'json' }).$type<Trait[]>().notNull(),
});

/** All plots of a trial in one row, in the format of `layout-codec.ts`. */
export const layouts = sqliteTable('layouts', {
  trialId: text('trial_id').primaryKey(),
  plots: text('plots').notNull(),
  coordinates: byteArray('coordinates').notNull(),
});

/** Every revision that this phone wrote or downloaded. Rows are never deleted. */
export const revisions = sqliteTable(
  'revisions',
  {
    sequence: integer('sequence').primaryKey(),
    entryId: text('entry_id').notNull(),
    revision: integer('revision').notNull(),
    revisedAt: text('revised_at').notNull(),
    trialId: text('trial_id').notNull(),
    kind: text('kind').$type<EntryKind>().notNull(),
    traitId: text('trait_id'),
    /** Lower case, for the duplicate check. */
    sampleCode: text('sample_code'),
    /** Null for a revision that another phone wrote. */
    uploadState: text('upload_state', { enum: ['queued', 'refused', 'sent'] }),
    /** A `RevisionSummary` as JSON. */
    summary: text('summary').notNull(),
    body: text('body', { mode: 'json' }).$type<Revision>().notNull(),
  },
  (table) => [
    uniqueIndex('revisions_identity').on(table.entryId, table.revision, table.revisedAt),
    // A covering index, so that one trait's values are read from adjacent pages.
    index('revisions_summary').on(table.trialId, table.kind, table.traitId, table.summary),
    index('revisions_sample_code')
      .on(table.sampleCode)
      .where(sql`sample_code is not null`),
    index('revisions_local')
      .on(table.entryId, table.uploadState)
      .where(sql`upload_state is not null`),
  ],
);

/** Each plot that any revision of an entry names. */
export const entryPlots = sqliteTable(
  'entry_plots',
  { plotId: text('plot_id').notNull(), entryId: text('entry_id').notNull() },
  (table) => [primaryKey({ columns: [table.plotId, table.entryId] })],
);

/** One row per unsent entry, in `rowid` order. */
export const queue = sqliteTable('queue', {
  entryId: text('entry_id').primaryKey(),
  trialId: text('trial_id').notNull(),
  failureCount: integer('failure_count').notNull(),
  failure: text('failure', { mode: 'json' }).$type<SyncFailure>(),
});

/** The photos that this phone took. The id determines the file's path. */
export const media = sqliteTable('media', {
  id: text('id').primaryKey(),
  entryId: text('entry_id').notNull(),
  bytes: integer('bytes').notNull(),
  remoteKey: text('remote_key'),
  uploadState: text('upload_state', { enum: ['pending', 'done'] }).notNull(),
});

/** Statuses that the office set. They take precedence over the status in a revision. */
export const sampleStatuses = sqliteTable('sample_statuses', {
  entryId: text('entry_id').primaryKey(),
  status: text('status').$type<SampleStatus>().notNull(),
});

export const drafts = sqliteTable('drafts', {
  entryId: text('entry_id').primaryKey(),
  /** The number of the revision that the form edits, or 0 for a new entry. */
  baseRevision: integer('base_revision').notNull(),
  recorderId: text('recorder_id').notNull(),
  trialId: text('trial_id').notNull(),
  plotIds: text('plot_ids', { mode: 'json' }).$type<string[]>().notNull(),
  kind: text('kind').$type<EntryKind>().notNull(),
  values: text('form_values', { mode: 'json' }).$type<Record<string, unknown>>().notNull(),
  /** Photos taken for this draft, which no revision names yet. */
  mediaIds: text('media_ids', { mode: 'json' }).$type<string[]>().notNull(),
  isAwaitingCamera: integer('is_awaiting_camera', { mode: 'boolean' }).notNull(),
  updatedAtMs: integer('updated_at_ms').notNull(),
});

export const preferences = sqliteTable('preferences', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});
