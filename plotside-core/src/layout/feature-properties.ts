import {
  hasUniqueItems,
  MAX_NAME_LENGTH,
  MAX_TEXT_LENGTH,
  quoteValue,
  replaceUnstorableCharacters,
  type Plot,
} from '../contract/index.ts';
import { parseUngroupedDecimal } from '../entries/index.ts';
import { findColumnKey, type LayoutColumns } from './columns.ts';
import type { JsonObject } from './json.ts';
import { FeatureFault } from './messages.ts';

const MAX_INT32 = 2 ** 31 - 1;
const ZERO_WIDTH_PATTERN = /[\u200B\uFEFF]/g;
const ZERO_FRACTION_PATTERN = /^(\d+)\.0+$/;

export type PlotProperties = Partial<Pick<Plot, 'row' | 'range'>> &
  Pick<Plot, 'treatment' | 'attributes'>;

function throwColumnFault(key: string, problem: string, value: unknown): never {
  throw new FeatureFault(`The column ${quoteValue(key)} ${problem}`, quoteValue(value));
}

function serialiseNestedValue(key: string, value: unknown): string {
  try {
    return JSON.stringify(value);
  } catch {
    return throwColumnFault(key, 'is nested too deeply', value);
  }
}

/** Reads a value that PostgreSQL can store. Arrays and objects become JSON text. */
function readScalar(
  record: JsonObject,
  key: string,
  maxLength: number,
): Plot['attributes'][string] | undefined {
  const value = Object.hasOwn(record, key) ? (record[key] ?? undefined) : undefined;
  if (value === undefined || typeof value === 'boolean') return value;
  if (typeof value === 'number') {
    return Number.isFinite(value) ? value : throwColumnFault(key, 'is not a finite number', value);
  }
  const text = typeof value === 'string' ? value : serialiseNestedValue(key, value);
  if (text.length > maxLength) throwColumnFault(key, `has over ${maxLength} characters`, value);
  if (replaceUnstorableCharacters(text) !== text) {
    throwColumnFault(key, 'contains a NUL character or a lone surrogate', value);
  }
  return text;
}

/** Reads a value as text without invisible differences. A blank value is absent. */
function readText(
  record: JsonObject,
  key: string | undefined,
  maxLength: number,
): string | undefined {
  if (key === undefined) return undefined;
  const value = record[key];
  if (typeof value === 'object' && value !== null) {
    throwColumnFault(key, 'is neither text nor a number', value);
  }
  if (typeof value === 'number' && Math.abs(value) > Number.MAX_SAFE_INTEGER) {
    throwColumnFault(key, 'has more digits than a JSON number keeps. Save it as text', value);
  }
  const text = String(readScalar(record, key, maxLength) ?? '');
  return text.replace(ZERO_WIDTH_PATTERN, '').replace(/\s/g, ' ').trim().normalize() || undefined;
}

function readGridNumber(record: JsonObject, key: string | undefined): number | undefined {
  const text = readText(record, key, MAX_NAME_LENGTH);
  if (key === undefined || text === undefined) return undefined;
  const value = parseUngroupedDecimal(text);
  if (value === null || !Number.isInteger(value)) {
    throwColumnFault(key, 'is not a whole number without digit grouping', record[key]);
  }
  if (Math.abs(value) > MAX_INT32) throwColumnFault(key, `is beyond ±${MAX_INT32}`, record[key]);
  return value;
}

export function readLabel(record: JsonObject, { label: column }: LayoutColumns): string {
  const label = readText(record, findColumnKey(record, column), MAX_NAME_LENGTH);
  if (label !== undefined) return label;
  throw new FeatureFault(`The label (column ${quoteValue(column.name)}) is missing`);
}

/** Turns "101.0" into "101" if every label has that form: a real-number column saved as text. */
export function stripZeroFractions(labels: string[]): string[] {
  if (!labels.every((label) => ZERO_FRACTION_PATTERN.test(label))) return labels;
  const strippedLabels = labels.map((label) => label.replace(ZERO_FRACTION_PATTERN, '$1'));
  return hasUniqueItems(strippedLabels) ? strippedLabels : labels;
}

export function readProperties(record: JsonObject, columns: LayoutColumns): PlotProperties {
  const labelKey = findColumnKey(record, columns.label);
  const rowKey = findColumnKey(record, columns.row);
  const rangeKey = findColumnKey(record, columns.range);
  const treatmentKey = findColumnKey(record, columns.treatment);
  const attributes: Plot['attributes'] = {};
  for (const key of Object.keys(record)) {
    if (key === labelKey || key === rowKey || key === rangeKey || key === treatmentKey) continue;
    const value = readScalar(record, key, MAX_TEXT_LENGTH);
    if (value !== undefined) attributes[key] = value;
  }
  return {
    row: readGridNumber(record, rowKey),
    range: readGridNumber(record, rangeKey),
    treatment: readText(record, treatmentKey, MAX_TEXT_LENGTH),
    attributes,
  };
}
