import {
  createNotFoundError,
  type Plot,
  type Trait,
  type Trial,
  type TrialDetail,
} from '@plotside/core';
import { and, eq, getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { QueryExecutor } from '../database/database.ts';
import { getSingleRow } from '../database/query-helpers.ts';
import { organisations, plots, traits, trials } from '../database/schema/index.ts';

export type TrialRow = typeof trials.$inferSelect;

/** Identifies a trial. Trial ids are unique only within an organisation. */
export interface TrialKey {
  orgId: string;
  trialId: string;
}

type TrialKeyOperands = Record<keyof TrialKey, string | SQLWrapper>;

/** The condition for the rows of `table` that belong to one trial. */
export function matchTrialRows(
  table: Record<keyof TrialKey, PgColumn>,
  key: TrialKeyOperands,
): SQL | undefined {
  return and(eq(table.orgId, key.orgId), eq(table.trialId, key.trialId));
}

export function matchTrial(key: TrialKeyOperands): SQL | undefined {
  return matchTrialRows({ orgId: trials.orgId, trialId: trials.id }, key);
}

export function toTrial(row: TrialRow): Trial {
  const { sequence, entrySequence, createdAt, ...fields } = row;
  return {
    ...fields,
    crop: row.crop ?? undefined,
    basemap: row.basemap ?? undefined,
    updatedAt: row.updatedAt.toISOString(),
  };
}

export async function findTrialRow(
  executor: QueryExecutor,
  key: TrialKey,
): Promise<TrialRow | undefined> {
  const [row] = await executor.select().from(trials).where(matchTrial(key));
  return row;
}

export async function getTrialRow(executor: QueryExecutor, key: TrialKey): Promise<TrialRow> {
  const row = await findTrialRow(executor, key);
  if (!row) throw createNotFoundError('trialId', 'trial', key.trialId);
  return row;
}

async function listPlots(executor: QueryExecutor, key: TrialKey): Promise<Plot[]> {
  const { orgId, ordinal, ...columns } = getTableColumns(plots);
  const rows = await executor
    .select(columns)
    .from(plots)
    .where(matchTrialRows(plots, key))
    .orderBy(ordinal);
  return rows.map((row) => ({ ...row, treatment: row.treatment ?? undefined }));
}

async function listTraits(executor: QueryExecutor, key: TrialKey): Promise<Trait[]> {
  const rows = await executor
    .select()
    .from(traits)
    .where(matchTrialRows(traits, key))
    .orderBy(traits.archived, traits.order, traits.id);
  return rows.map(({ orgId, trialId, ...row }) => ({
    ...row,
    description: row.description ?? undefined,
    unit: row.unit ?? undefined,
    expectedMin: row.expectedMin ?? undefined,
    expectedMax: row.expectedMax ?? undefined,
    categories: row.categories ?? undefined,
  }));
}

export async function readTrialDetail(
  executor: QueryExecutor,
  row: TrialRow,
): Promise<TrialDetail> {
  const key = { orgId: row.orgId, trialId: row.id };
  return {
    trial: toTrial(row),
    plots: await listPlots(executor, key),
    traits: await listTraits(executor, key),
  };
}

/** Issues the next `trials.sequence`, and blocks the organisation's other trial writes until commit. */
export async function issueTrialSequence(
  transaction: QueryExecutor,
  orgId: string,
): Promise<number> {
  const rows = await transaction
    .update(organisations)
    .set({ trialSequence: sql`${organisations.trialSequence} + 1` })
    .where(eq(organisations.id, orgId))
    .returning({ sequence: organisations.trialSequence });
  return getSingleRow(rows).sequence;
}

/** `publication` includes the archived plots and traits, so none is lost. */
export async function replacePlotsAndTraits(
  transaction: QueryExecutor,
  key: TrialKey,
  publication: Pick<TrialDetail, 'plots' | 'traits'>,
): Promise<void> {
  await transaction.delete(plots).where(matchTrialRows(plots, key));
  // One JSON parameter is several times faster than a VALUES list, and has no parameter limit.
  await transaction.insert(plots).select(sql`
    select ${key.orgId}::uuid, ${key.trialId}::text, id, ordinality, label, "row", "range",
      treatment, polygon, "minWidthM", attributes, archived
    from rows from (json_to_recordset(${JSON.stringify(publication.plots)}::json) as (
      id text, label text, "row" integer, "range" integer, treatment text, polygon json,
      "minWidthM" double precision, attributes json, archived boolean
    )) with ordinality`);
  await transaction.delete(traits).where(matchTrialRows(traits, key));
  if (publication.traits.length > 0) {
    await transaction
      .insert(traits)
      .values(publication.traits.map((trait) => ({ ...trait, ...key })));
  }
}
