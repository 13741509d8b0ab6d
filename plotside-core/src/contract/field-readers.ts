// Trial files are typed by hand or converted from spreadsheets. Each reader converts an unambiguous
// spelling to the contract's form, and returns any other value unchanged for the schema to refuse.
import { z } from 'zod';
import { parseUngroupedDecimal } from '../entries/decimal.ts';

type FieldReader = (value: unknown) => unknown;

const FIELD_SYNONYMS = new Map([
  ['min', 'expectedmin'],
  ['minimum', 'expectedmin'],
  ['max', 'expectedmax'],
  ['maximum', 'expectedmax'],
  ['units', 'unit'],
]);

export function readText(value: unknown): unknown {
  if (typeof value === 'number' && Math.abs(value) <= Number.MAX_SAFE_INTEGER) return String(value);
  return typeof value === 'string' ? value.trim().normalize() : value;
}

export function readTextList(value: unknown): unknown {
  return Array.isArray(value) ? value.map(readText) : value;
}

export function readKeyword(value: unknown): unknown {
  return typeof value === 'string' ? value.trim().toLowerCase() : value;
}

export function readNumber(value: unknown): unknown {
  return typeof value === 'string' ? (parseUngroupedDecimal(value) ?? value) : value;
}

export function readBoolean(value: unknown): unknown {
  const keyword = readKeyword(value);
  return keyword === 'true' || keyword === 'false' ? keyword === 'true' : value;
}

function foldFieldName(name: string): string {
  const foldedName = name.toLowerCase().replace(/[\s._-]/g, '');
  return FIELD_SYNONYMS.get(foldedName) ?? foldedName;
}

function isBlank(value: unknown): boolean {
  return value === null || (typeof value === 'string' && value.trim() === '');
}

/**
 * Applies `readers` to an object's fields before `schema` parses it. A blank field is absent. A
 * misspelt name is an issue, because ignoring `expected_min` would silently drop the range.
 */
export function applyFieldReaders<Schema extends z.ZodObject>(
  schema: Schema,
  readers: Partial<Record<keyof Schema['shape'], FieldReader>>,
): z.ZodType<z.output<Schema>, z.input<Schema>> {
  const fieldNames = new Map(Object.keys(schema.shape).map((name) => [foldFieldName(name), name]));
  return z.preprocess((input: z.input<Schema>, context) => {
    if (typeof input !== 'object' || input === null || Array.isArray(input)) return input;
    const fields: Record<string, unknown> = {};
    for (const [key, value] of Object.entries(input)) {
      const name = fieldNames.get(foldFieldName(key));
      if (name === undefined || isBlank(value)) continue;
      if (name === key) fields[name] = readers[name]?.(value) ?? value;
      else if (!Object.hasOwn(input, name)) {
        context.addIssue({ code: 'custom', path: [key], message: `Name this field "${name}"` });
      }
    }
    return fields;
  }, schema);
}
