import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createRevisionInput, PROPERTY_OPTIONS } from '../../__tests__/fixtures.ts';
import { revisionSchema } from '../../contract/index.ts';
import {
  compareRevisions,
  createNextRevision,
  getRevisionKey,
  isOutOfRange,
  parseDecimal,
} from '../index.ts';

describe('parseDecimal', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 007 ', 7],
    [',5', 0.5],
    ['5.', 5],
    ['+2', 2],
    ['\u22123,25', -3.25],
    ['-0', 0],
  ])('reads %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each([
    '',
    ' ',
    '-',
    '.',
    '1,234.5',
    '1.234,5',
    '1,2,3',
    '1 234',
    '1e3',
    '0x10',
    'Infinity',
    '12 cm',
    '9'.repeat(400),
  ])('rejects input %#', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('reads a decimal comma and a decimal point alike', () => {
    const property = fc.property(fc.integer(), (thousandths) => {
      const text = (thousandths / 1000).toFixed(3);
      expect([parseDecimal(text), parseDecimal(text.replace('.', ','))]).toEqual([
        thousandths / 1000,
        thousandths / 1000,
      ]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('isOutOfRange', () => {
  const trait = { type: 'numeric', expectedMin: 0, expectedMax: 100 };

  it.each([
    [-0.1, true],
    [0, false],
    [100, false],
    [140, true],
    [undefined, false],
  ])('answers %s in 0 to 100 with %s', (value, expected) => {
    expect(isOutOfRange(trait, value)).toBe(expected);
  });

  it('checks only the bounds that a numeric trait has', () => {
    expect(isOutOfRange({ type: 'numeric', expectedMax: 0 }, 1)).toBe(true);
    expect(isOutOfRange({ type: 'numeric', expectedMax: 0 }, -1e9)).toBe(false);
    expect(isOutOfRange({ ...trait, type: 'categorical' }, '140')).toBe(false);
  });
});

describe('revisions', () => {
  const original = revisionSchema.parse(createRevisionInput());

  it('supersedes the previous revision and keeps recordedAt, wherever the clock is', () => {
    const property = fc.property(fc.integer(), (clockOffsetMs) => {
      const edit = createNextRevision(
        original,
        { value: 13 },
        Date.parse(original.recordedAt) + clockOffsetMs,
      );
      expect(edit).toMatchObject({
        id: original.id,
        value: 13,
        revision: 2,
        recordedAt: original.recordedAt,
      });
      expect(Date.parse(edit.revisedAt) - Date.parse(original.revisedAt)).toBe(
        Math.max(clockOffsetMs, 1),
      );
      expect(compareRevisions(edit, original)).toBeGreaterThan(0);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('orders by recordedAt, then revisedAt, then revision', () => {
    const laterTime = '2027-06-02T00:00:00.000Z';
    const expected = [
      original,
      { ...original, revision: 9 },
      { ...original, revisedAt: laterTime },
      { ...original, recordedAt: laterTime },
    ];
    expect(expected.toReversed().sort(compareRevisions)).toEqual(expected);
  });

  it('gives concurrent edits on two phones distinct identities', () => {
    const keys = [1, 2].map((day) =>
      getRevisionKey(createNextRevision(original, {}, Date.UTC(2027, 6, day))),
    );
    expect(keys[0]).not.toBe(keys[1]);
  });
});
