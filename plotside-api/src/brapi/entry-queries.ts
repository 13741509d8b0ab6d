import { groupItems, type Revision } from '@plotside/core';
import { sql, type SQL } from 'drizzle-orm';
import { getSingleRow } from '../database/query-helpers.ts';
import { revisions } from '../database/schema/index.ts';
import type { PageRange } from './brapi-response.ts';
import type { EntrySelection } from './entry-selection.ts';
import type { Study, StudyScope } from './study-queries.ts';
import type { PlotRow } from './unit-queries.ts';

type PlotSummary = Pick<PlotRow, 'id' | 'label' | 'row' | 'range' | 'treatment' | 'attributes'>;

const UNREAD_FIELDS = [
  'plotIds',
  'mediaIds',
  'trialId',
  'kind',
  'recorderId',
  'revisedAt',
  'deleted',
] as const;
type EntryContent = Omit<Revision, (typeof UNREAD_FIELDS)[number]>;

/** An entry, with those of its plots that have a record on the page. */
export interface EntrySlice {
  study: Study;
  entry: EntryContent;
  /** The number of plots in the whole entry. */
  plotCount: number;
  plots: PlotSummary[];
  mediaIds: string[];
  /** The index, among all selected records, of the first record of `plots[0]`. */
  startIndex: number;
}

/** An entry as it applies to one plot. `mediaId` is empty unless the entry is a photo. */
export interface PlotRecord extends Pick<EntrySlice, 'study' | 'entry' | 'plotCount'> {
  plot: PlotSummary;
  mediaId: string;
}

type SliceRow = Omit<EntrySlice, 'study' | 'plots'> & { trialId: string; plotIds: string[] };

/** An edit keeps an entry's position in this order, and a new entry comes last. */
function getArrivalOrder({ studies }: StudyScope): SQL {
  if (studies.size === 1) return sql`first_sequence`;
  return sql`case when ordinal = 1 then received_at else (
      select received_at from revisions as original
      where (original.trial_id, original.org_id, original.sequence)
        = (revisions.trial_id, revisions.org_id, revisions.first_sequence)
    ) end, first_sequence, trial_id`;
}

export async function countRecords(selection: EntrySelection): Promise<number> {
  const rows = await selection.scope.snapshot
    .select({ totalCount: sql`coalesce(sum(${selection.recordCount}), 0)`.mapWith(Number) })
    .from(revisions)
    .where(selection.condition);
  return getSingleRow(rows).totalCount;
}

async function readPlots(scope: StudyScope, rows: SliceRow[]): Promise<Map<string, PlotSummary>> {
  const groups = [...groupItems(rows, (row) => row.trialId)].map(([trialId, trialRows]) => ({
    trialId,
    plotIds: [...new Set(trialRows.flatMap((row) => row.plotIds))],
  }));
  // `limit 1` keeps each lookup on the primary key, whatever the statistics say.
  const { rows: plots } = await scope.snapshot.execute<PlotSummary>(sql`
    select plot.*
    from json_to_recordset(${JSON.stringify(groups)}::json) as ("trialId" text, "plotIds" text[]),
      unnest("plotIds") as plot_id,
      lateral (
        select id, label, "row", "range", treatment, attributes from plots
        where org_id = ${scope.orgId} and trial_id = "trialId" and id = plot_id limit 1
      ) as plot`);
  return new Map(plots.map((plot) => [plot.id, plot]));
}

/**
 * Locates the page by a running sum of each entry's record count, so that the entries before it
 * are neither expanded to records nor have their content read.
 */
export async function readEntrySlices(
  selection: EntrySelection,
  { offset, limit }: PageRange,
): Promise<EntrySlice[]> {
  const { scope, condition, recordCount, plotIds, mediaIds = sql`array['']` } = selection;
  const pageStart = sql`${offset}::bigint`;
  const pageEnd = sql`${offset + limit}::bigint`;
  const plotSlice = selection.isComposite
    ? sql``
    : sql`[skipped_plot_count + 1 : last_plot_number]`;
  const { rows } = await scope.snapshot.execute<SliceRow>(sql`
    with counted as (
      select ctid as row_id, ${recordCount} as record_count,
        sum(${recordCount}) over (order by ${getArrivalOrder(scope)} rows unbounded preceding)
          as end_index
      from revisions where ${condition}
    ), page as (
      select row_id, end_index - record_count as start_index, least(end_index, ${pageEnd}) as end_index
      from counted where end_index > ${pageStart} and record_count > 0 limit ${limit}
    )
    select trial_id as "trialId", media_ids as "mediaIds",
      content - ${sql.param(UNREAD_FIELDS)}::text[] as entry,
      cardinality(plot_ids) as "plotCount", to_json((${plotIds})${plotSlice}) as "plotIds",
      (start_index + skipped_plot_count * cardinality(media_ids))::float8 as "startIndex"
    from page,
      lateral (select * from revisions where ctid = row_id limit 1) as revisions,
      lateral (select ${mediaIds} as media_ids) as media,
      lateral (
        select greatest(${pageStart} - start_index, 0) / cardinality(media_ids) as skipped_plot_count,
          (end_index - start_index - 1) / cardinality(media_ids) + 1 as last_plot_number
      ) as bounds
    where start_index < ${pageEnd}`);
  // PostgreSQL would sort a large page's content on disk.
  rows.sort((left, right) => left.startIndex - right.startIndex);
  const plotsById = await readPlots(scope, rows);
  return rows.map((row) => ({
    study: scope.studies.get(row.trialId)!,
    entry: row.entry,
    plotCount: row.plotCount,
    plots: row.plotIds.map((id) => plotsById.get(id)!),
    mediaIds: row.mediaIds,
    startIndex: row.startIndex,
  }));
}

export async function readPlotRecords(
  selection: EntrySelection,
  range: PageRange,
): Promise<PlotRecord[]> {
  const slices = await readEntrySlices(selection, range);
  const records: PlotRecord[] = [];
  for (const { study, entry, plotCount, plots, mediaIds } of slices) {
    for (const plot of plots) {
      for (const mediaId of mediaIds) records.push({ study, entry, plotCount, plot, mediaId });
    }
  }
  // A page can start or end among the photos of one plot.
  const skippedCount = range.offset - (slices[0]?.startIndex ?? 0);
  return records.slice(skippedCount, skippedCount + range.limit);
}
