import { groupItems } from '@plotside/core';
import { stringify } from 'csv-stringify/sync';
import type { BrapiQuery } from './brapi-query.ts';
import { createListResponse, type BrapiResponse, type Page } from './brapi-response.ts';
import type { PlotRecord } from './entry-queries.ts';
import { getObservationDbId, getVariableName } from './resources/entries.ts';
import { getVariableDbId } from './resources/identifiers.ts';
import { findSeasonYear } from './resources/studies.ts';
import { DESIGN_LEVELS, getLevelCode } from './resources/units.ts';
import type { Variable } from './study-queries.ts';

/** Each observation is a row of its own, so repeated values are never merged. */
export interface ObservationTable extends Page<PlotRecord> {
  variables: Variable[];
  /** The paging that was applied. */
  paging: BrapiQuery;
}

type Columns<Value> = Record<string, (record: PlotRecord) => Value>;

export const TABLE_DELIMITERS: Record<string, string> = { 'text/csv': ',', 'text/tsv': '\t' };

const FORMULA_START_PATTERN = /^\s*[=+\-@]/;
/** Values such as `-3.5`, `+N` and `+/-` run nothing, and `escape_formulas` would corrupt them. */
const SIGNED_TERM_PATTERN = /^[+\-/]+[\p{L}\d .%]*(e[+-]\d+)?$/u;

/** The specification allows only certain names in `headerRow`. */
const STANDARD_COLUMNS: Columns<string> = {
  observationTimeStamp: ({ entry }) => entry.recordedAt,
  studyDbId: ({ study }) => study.trial.id,
  studyName: ({ study }) => study.trial.name,
  year: ({ study }) => String(findSeasonYear(study.trial.season) ?? ''),
  observationUnitDbId: ({ plot }) => plot.id,
  observationUnitName: ({ plot }) => plot.label,
  positionCoordinateX: ({ plot }) => String(plot.range),
  positionCoordinateY: ({ plot }) => String(plot.row),
  ...Object.fromEntries(
    DESIGN_LEVELS.map(({ levelName, columnPattern }) => [
      levelName,
      ({ plot }: PlotRecord) => getLevelCode(plot.attributes, columnPattern),
    ]),
  ),
  plant: ({ entry }) => String(entry.subsampleNumber ?? 1),
};

const ADDITIONAL_COLUMNS: Columns<string | boolean | null> = {
  observationDbId: getObservationDbId,
  observationVariableName: getVariableName,
  treatment: ({ plot }) => plot.treatment,
  collector: ({ entry }) => entry.recorderName,
  missingReason: ({ entry }) => entry.missingReason ?? null,
  outOfRange: ({ entry }) => entry.outOfRange,
};

function createRows(
  { items, variables }: ObservationTable,
  columns: Columns<unknown>,
): unknown[][] {
  const cellGetters = Object.values(columns);
  return items.map((record) => {
    const { traitId = '', value = '' } = record.entry;
    const recordedTrait = record.study.traits.get(traitId);
    const cells = cellGetters.map((getCell) => getCell(record));
    for (const { trait } of variables) cells.push(trait === recordedTrait ? String(value) : '');
    return cells;
  });
}

export function createTableResponse(table: ObservationTable): BrapiResponse {
  const rows = { items: createRows(table, STANDARD_COLUMNS), totalCount: table.totalCount };
  return createListResponse(rows, table.paging, {
    headerRow: Object.keys(STANDARD_COLUMNS),
    observationVariables: table.variables.map(({ trial, trait }) => ({
      observationVariableDbId: getVariableDbId(trial, trait.id),
      observationVariableName: trait.variableName,
    })),
    additionalInfo: Object.fromEntries(
      Object.entries(ADDITIONAL_COLUMNS).map(([name, getCell]) => [name, table.items.map(getCell)]),
    ),
  });
}

/** Readers that key cells by their header would keep only one of two columns with the same name. */
function listVariableHeaders(variables: Variable[]): string[] {
  const variablesByName = groupItems(variables, ({ trait }) => trait.variableName);
  return variables.map(({ trial, trait: { variableName } }) =>
    variablesByName.get(variableName)!.length > 1 ? `${variableName} (${trial.id})` : variableName,
  );
}

function escapeFormula(text: string): string {
  return FORMULA_START_PATTERN.test(text) && !SIGNED_TERM_PATTERN.test(text) ? `'${text}` : text;
}

export function formatDelimitedTable(table: ObservationTable, contentType: string): string {
  const columns = { ...STANDARD_COLUMNS, ...ADDITIONAL_COLUMNS };
  const header = [...Object.keys(columns), ...listVariableHeaders(table.variables)];
  return stringify([header, ...createRows(table, columns)], {
    delimiter: TABLE_DELIMITERS[contentType],
    quoted_match: /\r/,
    cast: { boolean: (value) => String(value), string: escapeFormula },
  });
}
