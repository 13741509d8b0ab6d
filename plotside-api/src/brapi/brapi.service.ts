import { Injectable } from '@nestjs/common';
import { ContractError, groupItems } from '@plotside/core';
import { and, eq } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { sampleStatuses } from '../database/schema/index.ts';
import type { BrapiQuery } from './brapi-query.ts';
import {
  createListResponse,
  getPageRange,
  slicePage,
  type BrapiResponse,
  type Page,
  type Resource,
} from './brapi-response.ts';
import {
  countRecords,
  readEntrySlices,
  readPlotRecords,
  type PlotRecord,
} from './entry-queries.ts';
import { selectEntries, type RecordKind } from './entry-selection.ts';
import type { ObservationTable } from './observation-table.ts';
import { toObservation, toSample } from './resources/entries.ts';
import { toObservationUnit } from './resources/units.ts';
import { listVariables, matchAnyValue, readStudyScope, type StudyScope } from './study-queries.ts';
import { readUnitPage, type Unit } from './unit-queries.ts';

const MAX_RESPONSE_OBSERVATION_COUNT = 100_000;
/** Rows times variables. */
const MAX_TABLE_CELL_COUNT = 5_000_000;

function assertObservationCount(count: number, maxCount: number): void {
  if (count <= maxCount) return;
  throw new ContractError(
    'invalid_input',
    `pageSize: The response would hold ${count} observations, over the limit of ${maxCount}; set a smaller pageSize or add a filter`,
  );
}

async function attachObservations(scope: StudyScope, units: Unit[]): Promise<Resource[]> {
  const unitIds = units.map(({ plot }) => plot.id);
  const selection = selectEntries(scope, 'measurement', {}, unitIds);
  const totalCount = await countRecords(selection);
  assertObservationCount(totalCount, MAX_RESPONSE_OBSERVATION_COUNT);
  const records = await readPlotRecords(selection, { offset: 0, limit: totalCount });
  const recordsByPlot = groupItems(records, ({ plot }) => plot.id);
  return units.map((unit) => ({
    ...toObservationUnit(unit),
    observations: recordsByPlot.get(unit.plot.id)?.map(toObservation) ?? [],
  }));
}

/** Each call reads one snapshot, so its `totalCount` agrees with its records. */
@Injectable()
export class BrapiService {
  constructor(private readonly database: Database) {}

  /** Pages the items that `listItems` derives from the selected studies alone. */
  listCatalogueItems(
    orgId: string,
    query: BrapiQuery,
    listItems: (scope: StudyScope) => unknown[],
  ): Promise<BrapiResponse> {
    return this.readList(orgId, query, async (scope) => slicePage(listItems(scope), query));
  }

  listUnits(orgId: string, query: BrapiQuery): Promise<BrapiResponse> {
    return this.readList(orgId, query, async (scope) => {
      const { items: units, totalCount } = await readUnitPage(scope, query);
      const items = query.includeObservations
        ? await attachObservations(scope, units)
        : units.map(toObservationUnit);
      return { items, totalCount };
    });
  }

  listPlotRecords(
    orgId: string,
    query: BrapiQuery,
    kind: RecordKind,
    toResource: (record: PlotRecord) => Resource,
  ): Promise<BrapiResponse> {
    return this.readList(orgId, query, async (scope) => {
      const selection = selectEntries(scope, kind, query);
      const records = await readPlotRecords(selection, getPageRange(query));
      return { items: records.map(toResource), totalCount: await countRecords(selection) };
    });
  }

  listSamples(orgId: string, query: BrapiQuery): Promise<BrapiResponse> {
    return this.readList(orgId, query, async (scope) => {
      const selection = selectEntries(scope, 'sample', query);
      const slices = await readEntrySlices(selection, getPageRange(query));
      const entryIds = slices.map(({ entry }) => entry.id);
      const statusRows = await scope.snapshot
        .select()
        .from(sampleStatuses)
        .where(
          and(eq(sampleStatuses.orgId, orgId), matchAnyValue(sampleStatuses.entryId, entryIds)),
        );
      const statuses = new Map(statusRows.map((row) => [row.entryId, row.status]));
      return {
        items: slices.map((slice) => toSample(slice, statuses.get(slice.entry.id))),
        totalCount: await countRecords(selection),
      };
    });
  }

  /** The specification does not page this call, so the table is whole unless `query` pages it. */
  readTable(orgId: string, query: BrapiQuery): Promise<ObservationTable> {
    return this.readScope(orgId, query, async (scope) => {
      const variables = listVariables(scope, query);
      const selection = selectEntries(scope, 'measurement', query);
      const totalCount = await countRecords(selection);
      const isPaged = query.page !== undefined || query.pageSize !== undefined;
      const paging = isPaged ? query : { pageSize: Math.max(totalCount, 1) };
      const range = getPageRange(paging);
      assertObservationCount(
        Math.min(range.limit, totalCount),
        Math.min(
          MAX_RESPONSE_OBSERVATION_COUNT,
          Math.floor(MAX_TABLE_CELL_COUNT / variables.length),
        ),
      );
      return { items: await readPlotRecords(selection, range), totalCount, variables, paging };
    });
  }

  private async readList(
    orgId: string,
    query: BrapiQuery,
    readPage: (scope: StudyScope) => Promise<Page<unknown>>,
  ): Promise<BrapiResponse> {
    return createListResponse(await this.readScope(orgId, query, readPage), query);
  }

  private readScope<Result>(
    orgId: string,
    query: BrapiQuery,
    readResult: (scope: StudyScope) => Promise<Result>,
  ): Promise<Result> {
    return this.database.readSnapshot(async (snapshot) =>
      readResult(await readStudyScope(snapshot, orgId, query)),
    );
  }
}
