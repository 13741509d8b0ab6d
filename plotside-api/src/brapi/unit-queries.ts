import { and, between, count, eq } from 'drizzle-orm';
import { plots } from '../database/schema/index.ts';
import { matchTrialRows } from '../trials/trial-queries.ts';
import type { BrapiQuery } from './brapi-query.ts';
import { getPageRange, type Page } from './brapi-response.ts';
import { matchScopeRows, type Study, type StudyScope } from './study-queries.ts';

export type PlotRow = typeof plots.$inferSelect;

export interface Unit {
  study: Study;
  plot: PlotRow;
}

/** Study by study, in the layout's order. Archived plots are included, since they have entries. */
export async function readUnitPage(scope: StudyScope, query: BrapiQuery): Promise<Page<Unit>> {
  const { snapshot, orgId, studies } = scope;
  const { observationUnitDbId: id, observationUnitName: label } = query;
  const filter = and(
    id === undefined ? undefined : eq(plots.id, id),
    label === undefined ? undefined : eq(plots.label, label),
  );
  const countRows = await snapshot
    .select({ trialId: plots.trialId, plotCount: count() })
    .from(plots)
    .where(and(matchScopeRows(plots, scope), filter))
    .groupBy(plots.trialId);
  const plotCounts = new Map(countRows.map((row) => [row.trialId, row.plotCount]));

  const { offset, limit } = getPageRange(query);
  const page: Page<Unit> = { items: [], totalCount: 0 };
  for (const [trialId, study] of studies) {
    const plotCount = plotCounts.get(trialId) ?? 0;
    const startIndex = Math.max(offset - page.totalCount, 0);
    const endIndex = Math.min(offset + limit - page.totalCount, plotCount);
    page.totalCount += plotCount;
    if (startIndex >= endIndex) continue;
    // Ordinals have no gaps, so an unfiltered page is a range of them and needs no large sort.
    const rows = await snapshot
      .select()
      .from(plots)
      .where(
        and(
          matchTrialRows(plots, { orgId, trialId }),
          filter ?? between(plots.ordinal, startIndex + 1, endIndex),
        ),
      )
      .orderBy(plots.ordinal);
    for (const plot of filter ? rows.slice(startIndex, endIndex) : rows) {
      page.items.push({ study, plot });
    }
  }
  return page;
}
