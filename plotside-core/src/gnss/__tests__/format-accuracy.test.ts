import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_OPTIONS } from '../../__tests__/fixtures.ts';
import { formatAccuracy } from '../index.ts';

describe('formatAccuracy', () => {
  it.each([
    [0.001, '±0.01 m'],
    [0.014, '±0.02 m'],
    [0.07, '±0.07 m'],
    [0.991, '±1.0 m'],
    [1.01, '±1.1 m'],
    [3.2000000477, '±3.2 m'],
    [3.2001, '±3.3 m'],
    [15, '±15.0 m'],
  ])('formats %d as %s', (accuracyM, expected) => {
    expect(formatAccuracy(accuracyM)).toBe(expected);
  });

  it('rounds up to the next step, ignoring 32-bit and 64-bit representation error', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 999 }),
      fc.constantFrom(1, 10, 100),
      (count, scale) => {
        const accuracyMm = count * scale;
        const stepMm = accuracyMm < 1000 ? 10 : 100;
        for (const accuracyM of [accuracyMm / 1000, Math.fround(accuracyMm / 1000)]) {
          const shownMm = Math.round(parseFloat(formatAccuracy(accuracyM).slice(1)) * 1000);
          expect(shownMm).toBe(Math.ceil(accuracyMm / stepMm) * stepMm);
        }
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1_000 });
  });
});
