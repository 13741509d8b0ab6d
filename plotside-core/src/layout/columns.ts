import {
  MAX_NAME_LENGTH,
  quoteValue,
  replaceUnstorableCharacters,
  type PropertyNames,
} from '../contract/index.ts';
import type { JsonObject } from './json.ts';
import { FeatureFault, listExamples, refuseLayout } from './messages.ts';

const MAX_COLUMN_COUNT = 255;
const MAX_LISTED_COLUMN_COUNT = 30;

export interface Column {
  name: string;
  /** The file's column names that equal `name`, ignoring case and surrounding white space. */
  spellings: string[];
}

export type LayoutColumns = Record<keyof PropertyNames, Column>;

function foldColumnName(name: string): string {
  return name.trim().normalize().toLowerCase();
}

function validateColumnName(name: string): void {
  const isStorable = name.length <= MAX_NAME_LENGTH && replaceUnstorableCharacters(name) === name;
  if (isStorable && name !== '__proto__') return;
  refuseLayout(
    'layout.features',
    `Rename the column ${quoteValue(name)}. A column name has at most ${MAX_NAME_LENGTH} ` +
      'characters, has no NUL character or lone surrogate, and is not "__proto__".',
  );
}

function collectColumnNames(records: readonly JsonObject[]): string[] {
  const names = new Set<string>();
  for (const record of records) {
    for (const name of Object.keys(record)) names.add(name);
    if (names.size > MAX_COLUMN_COUNT) {
      refuseLayout('layout.features', `A layout has at most ${MAX_COLUMN_COUNT} columns.`);
    }
  }
  names.forEach(validateColumnName);
  return [...names];
}

/** Finds the four layout columns. `label` and each column named in `propertyNames` must exist. */
export function resolveColumns(
  records: readonly JsonObject[],
  propertyNames: PropertyNames,
): { columns: LayoutColumns; missingColumnMessages: string[] } {
  const missingColumnMessages: string[] = [];
  const columnNames = collectColumnNames(records);
  const mappedAxisNames = [propertyNames.row, propertyNames.range].map(
    (name) => name && foldColumnName(name),
  );

  function resolveColumn(property: keyof PropertyNames): Column {
    const mappedName = propertyNames[property];
    const name = mappedName ?? property;
    // With `{ range: 'Row' }`, that column is not also the default for `row`.
    if (!mappedName && property !== 'label' && mappedAxisNames.includes(name)) {
      return { name, spellings: [] };
    }
    const spellings = columnNames.filter((other) => foldColumnName(other) === foldColumnName(name));
    if (spellings.length === 0 && (mappedName || property === 'label')) {
      const available = listExamples(columnNames, quoteValue, MAX_LISTED_COLUMN_COUNT) || 'none';
      missingColumnMessages.push(
        `propertyNames.${property}: No feature has the column ${quoteValue(name)}. Name the ` +
          `column that holds each plot's ${property}. The layout's columns: ${available}.`,
      );
    }
    return { name, spellings };
  }

  const columns = {
    label: resolveColumn('label'),
    row: resolveColumn('row'),
    range: resolveColumn('range'),
    treatment: resolveColumn('treatment'),
  };
  return { columns, missingColumnMessages };
}

/** The key under which `record` holds `column`. The exact spelling wins over the others. */
export function findColumnKey(record: JsonObject, { name, spellings }: Column): string | undefined {
  if (spellings.length < 2) return spellings[0];
  if (Object.hasOwn(record, name)) return name;
  const keys = spellings.filter((key) => (record[key] ?? '') !== '');
  if (keys.every((key) => record[key] === record[keys[0]!])) return keys[0];
  throw new FeatureFault(
    `Several columns match ${quoteValue(name)}. Give the exact one in propertyNames`,
    listExamples(keys, quoteValue),
  );
}
