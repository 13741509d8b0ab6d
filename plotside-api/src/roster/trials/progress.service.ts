import { Injectable } from '@nestjs/common';
import type { EntryKind } from '@plotside/core';
import { and, count, desc, eq, max, not, sql, type SQL } from 'drizzle-orm';
import { Database } from '../../database/database.ts';
import { getSingleRow } from '../../database/query-helpers.ts';
import { plots, revisions, traits } from '../../database/schema/index.ts';
import { IS_CURRENT_AND_UNDELETED } from '../../entries/entries.service.ts';
import { matchTrialRows, type TrialKey } from '../../trials/trial-queries.ts';
import type { PlotShape } from './layout-picture.tsx';

export interface TraitProgress {
  id: string;
  name: string;
  recordedPlotCount: number;
}

export interface EntryTotal {
  kind: EntryKind;
  entryCount: number;
  lastReceivedAt: Date | null;
}

/** Selects `trait_id` and `plot_id` for each plot of each measurement, without archived plots. */
function selectMeasuredPlots(key: TrialKey, traitId?: string): SQL {
  const condition = and(
    matchTrialRows(revisions, key),
    IS_CURRENT_AND_UNDELETED,
    eq(revisions.kind, 'measurement'),
    traitId === undefined ? undefined : eq(revisions.traitId, traitId),
  );
  return sql`(
    select trait_id, plot_id collate "C" as plot_id
    from (select trait_id, unnest(plot_ids) as plot_id from revisions where ${condition}) as expanded
    where plot_id not in (select id from plots where ${matchTrialRows(plots, key)} and archived)
  ) as measured`;
}

/** A plot is recorded once it has a current measurement, with a value or a missing reason. */
@Injectable()
export class ProgressService {
  constructor(private readonly database: Database) {}

  /** Counts the plots that are recorded for any trait. */
  async countRecordedPlots(key: TrialKey): Promise<number> {
    const { rows } = await this.database.orm.execute<{ count: number }>(sql`
      select count(*)::integer from (select distinct plot_id from ${selectMeasuredPlots(key)}) as recorded`);
    return getSingleRow(rows).count;
  }

  async listTraitProgress(key: TrialKey): Promise<TraitProgress[]> {
    const { orm } = this.database;
    const { rows } = await orm.execute<{ traitId: string; count: number }>(sql`
      select trait_id as "traitId", count(*)::integer
      from (select distinct trait_id, plot_id from ${selectMeasuredPlots(key)}) as recorded
      group by trait_id`);
    const plotCounts = new Map(rows.map((row) => [row.traitId, row.count]));
    const traitRows = await orm
      .select({ id: traits.id, name: traits.name })
      .from(traits)
      .where(and(matchTrialRows(traits, key), not(traits.archived)))
      .orderBy(traits.order, traits.id);
    return traitRows.map((trait) => ({
      ...trait,
      recordedPlotCount: plotCounts.get(trait.id) ?? 0,
    }));
  }

  /** The kind that was received last comes first. */
  listEntryTotals(key: TrialKey): Promise<EntryTotal[]> {
    return this.database.orm
      .select({
        kind: revisions.kind,
        entryCount: count(),
        lastReceivedAt: max(revisions.receivedAt),
      })
      .from(revisions)
      .where(and(matchTrialRows(revisions, key), IS_CURRENT_AND_UNDELETED))
      .groupBy(revisions.kind)
      .orderBy(({ lastReceivedAt }) => desc(lastReceivedAt));
  }

  /** Without `traitId`, a measurement of any trait counts. */
  async listPlotShapes(key: TrialKey, traitId?: string): Promise<PlotShape[]> {
    const { orm } = this.database;
    const [{ rows }, plotRows] = await Promise.all([
      orm.execute<{ id: string }>(
        sql`select distinct plot_id as id from ${selectMeasuredPlots(key, traitId)}`,
      ),
      orm
        .select({ id: plots.id, polygon: plots.polygon })
        .from(plots)
        .where(and(matchTrialRows(plots, key), not(plots.archived))),
    ]);
    const recordedIds = new Set(rows.map(({ id }) => id));
    return plotRows.map(({ id, polygon }) => ({ polygon, isRecorded: recordedIds.has(id) }));
  }
}
