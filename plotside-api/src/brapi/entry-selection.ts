import { uuidSchema } from '@plotside/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { revisions } from '../database/schema/index.ts';
import { IS_CURRENT_AND_UNDELETED } from '../entries/entries.service.ts';
import type { BrapiQuery } from './brapi-query.ts';
import { splitDbId } from './resources/identifiers.ts';
import { matchAnyValue, matchScopeRows, type StudyScope } from './study-queries.ts';

export type RecordKind = 'measurement' | 'photo' | 'sample';

/** SQL over a row of `revisions` that states which BrAPI records it yields. */
export interface EntrySelection {
  scope: StudyScope;
  condition: SQL | undefined;
  /** The entry's plot ids that pass the filters. */
  plotIds: SQL;
  /** Of a photo, its media ids that pass the filters. It yields one record per plot and media. */
  mediaIds?: SQL;
  recordCount: SQL;
  /** Whether the entry is one record for all of its plots. */
  isComposite: boolean;
}

const MEDIA_IDS = sql`array(
  select distinct jsonb_array_elements_text(${revisions.content} -> 'mediaIds') order by 1)`;

/** The items of the SQL array `ids` that are in every list of `allowedIdLists`. */
function filterIds(ids: SQL, allowedIdLists: string[][]): SQL {
  const condition = and(...allowedIdLists.map((list) => matchAnyValue(sql`item_id`, list)));
  return condition
    ? sql`array(select item_id from unnest(${ids}) as item_id where ${condition})`
    : ids;
}

function toIdLists(...ids: (string | undefined)[]): string[][] {
  return ids.flatMap((id) => (id === undefined ? [] : [[id]]));
}

function matchIfPresent(
  value: string | undefined,
  createCondition: (value: string) => SQL,
): SQL | undefined {
  return value === undefined ? undefined : createCondition(value);
}

/** Returns as many of the entry, plot and media ids as the query's record id consists of. */
function splitRecordId({ observationDbId, imageDbId, sampleDbId }: BrapiQuery): string[] {
  if (observationDbId !== undefined) return splitDbId(observationDbId, 2);
  if (imageDbId !== undefined) return splitDbId(imageDbId, 3);
  return sampleDbId === undefined ? [] : [sampleDbId];
}

/** Applies the filters of `query` that `scope` has not. `unitIds` limits the plots further. */
export function selectEntries(
  scope: StudyScope,
  kind: RecordKind,
  query: BrapiQuery,
  unitIds?: string[],
): EntrySelection {
  const { content, recordedAt } = revisions;
  const [entryId, plotId, mediaId] = splitRecordId(query);
  const condition = and(
    matchScopeRows(revisions, scope),
    IS_CURRENT_AND_UNDELETED,
    eq(revisions.kind, kind),
    matchIfPresent(entryId, (id) =>
      uuidSchema.safeParse(id).success ? eq(revisions.entryId, id) : sql`false`,
    ),
    matchIfPresent(query.observationVariableDbId, (id) =>
      eq(revisions.traitId, splitDbId(id, 2)[1] ?? ''),
    ),
    matchIfPresent(query.observationTimeStampRangeStart, (time) => sql`${recordedAt} >= ${time}`),
    matchIfPresent(query.observationTimeStampRangeEnd, (time) => sql`${recordedAt} <= ${time}`),
    matchIfPresent(query.sampleName, (code) => sql`${content} #>> '{sample,sampleCode}' = ${code}`),
  );
  const allPlotIds = sql`${revisions.plotIds}`;
  const plotIds = filterIds(allPlotIds, [
    ...toIdLists(plotId, query.observationUnitDbId),
    ...(unitIds ? [unitIds] : []),
  ]);
  const plotCount = sql`cardinality(${plotIds})`;
  const selection = { scope, condition, plotIds, recordCount: plotCount, isComposite: false };
  switch (kind) {
    case 'measurement':
      return selection;
    case 'photo': {
      const mediaIds = filterIds(MEDIA_IDS, toIdLists(mediaId));
      return { ...selection, mediaIds, recordCount: sql`${plotCount} * cardinality(${mediaIds})` };
    }
    case 'sample': {
      const recordCount = sql`least(${plotCount}, 1)`;
      return { ...selection, plotIds: allPlotIds, recordCount, isComposite: true };
    }
  }
}
