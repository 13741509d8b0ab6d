import type { Basemap, Bbox, Plot, Polygon, TraitType } from '@plotside/core';
import {
  bigint,
  boolean,
  doublePrecision,
  foreignKey,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { organisations } from './organisations.ts';

export const trials = pgTable(
  'trials',
  {
    orgId: uuid()
      .notNull()
      .references(() => organisations.id),
    id: text().notNull(),
    name: text().notNull(),
    season: text().notNull(),
    crop: text(),
    protocolId: text().notNull(),
    bbox: json().$type<Bbox>().notNull(),
    plotCount: integer().notNull(),
    layoutVersion: text().notNull(),
    basemap: json().$type<Basemap>(),
    archived: boolean().notNull(),
    /** The position of the trial's last change among the organisation's trial changes. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** The last sequence issued to a revision or sample status, under this row's lock. */
    entrySequence: bigint({ mode: 'number' }).notNull().default(0),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.id] })],
);

export const plots = pgTable(
  'plots',
  {
    orgId: uuid().notNull(),
    trialId: text().notNull(),
    id: text().notNull(),
    /** The plot's position in the published layout, from 1. */
    ordinal: integer().notNull(),
    label: text().notNull(),
    row: integer().notNull(),
    range: integer().notNull(),
    treatment: text(),
    polygon: json().$type<Polygon>().notNull(),
    minWidthM: doublePrecision().notNull(),
    attributes: json().$type<Plot['attributes']>().notNull(),
    archived: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.trialId, table.id] }),
    foreignKey({
      columns: [table.orgId, table.trialId],
      foreignColumns: [trials.orgId, trials.id],
    }),
  ],
);

export const traits = pgTable(
  'traits',
  {
    orgId: uuid().notNull(),
    trialId: text().notNull(),
    id: text().notNull(),
    protocolId: text().notNull(),
    name: text().notNull(),
    type: text().$type<TraitType>().notNull(),
    description: text(),
    unit: text(),
    expectedMin: doublePrecision(),
    expectedMax: doublePrecision(),
    categories: json().$type<string[]>(),
    subsampleCount: integer().notNull(),
    order: integer().notNull(),
    archived: boolean().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.orgId, table.trialId, table.id] }),
    foreignKey({
      columns: [table.orgId, table.trialId],
      foreignColumns: [trials.orgId, trials.id],
    }),
  ],
);
