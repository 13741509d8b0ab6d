import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createFeature,
  createGridFeatures,
  createRectangle,
  mapProperties,
  PROPERTY_OPTIONS,
  publishFeatures,
} from '../../__tests__/fixtures.ts';

const keepLabels = (features) => mapProperties(features, ({ label }) => ({ label }));
const formatNumbers = (plots) => plots.map(({ row, range }) => `${row}/${range}`).join(' ');

/** Asserts that `plots` have the `axis` numbers of `features`, counted from either end. */
function expectSameLines(plots, features, axis) {
  const expectedNumbers = features.map((feature) => feature.properties[axis]);
  const lineCount = Math.max(...expectedNumbers);
  expect([expectedNumbers, expectedNumbers.map((number) => lineCount + 1 - number)]).toContainEqual(
    plots.map((plot) => plot[axis]),
  );
}

describe('rows and ranges read from the geometry', () => {
  it('counts from the north-west, with ranges advancing along the long axis, and says so', () => {
    const { plots, warnings } = publishFeatures(keepLabels(createGridFeatures()));
    expect(formatNumbers(plots)).toBe('1/2 2/2 3/2 1/1 2/1 3/1');
    expect(warnings).toEqual([
      expect.stringContaining('from the geometry: 3 rows, numbered west to east'),
      expect.stringContaining('from the geometry: 2 ranges, numbered north to south'),
    ]);
  });

  it('recovers a grid at any rotation, with skew and missing plots', () => {
    const gridArbitrary = fc.record({
      rowCount: fc.integer({ min: 1, max: 25 }),
      rangeCount: fc.integer({ min: 1, max: 15 }),
      widthM: fc.constantFrom(0.4, 1.5, 3),
      alleyM: fc.constantFrom(0, 1, 8),
      skewM: fc.constantFrom(0, 0.04),
      bearingDeg: fc.oneof(fc.constantFrom(45, 135), fc.integer({ min: 0, max: 359 })),
    });
    const property = fc.property(gridArbitrary, (grid) => {
      const features = createGridFeatures(grid).filter(
        ({ properties: { row, range } }) => row === 1 || range === 1 || (row + 2 * range) % 5 !== 0,
      );
      const { plots } = publishFeatures(keepLabels(features));
      expectSameLines(plots, features, 'row');
      expectSameLines(plots, features, 'range');
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps plots clipped by the field boundary in their lines', () => {
    const features = createGridFeatures({ rowCount: 4, rangeCount: 3, alleyM: 0 });
    features[0].geometry = createRectangle({ y: 4.5, lengthM: 1.5 });
    features[4].geometry = createRectangle({ y: 6, lengthM: 1 });
    expectSameLines(publishFeatures(keepLabels(features)).plots, features, 'range');
  });

  it('follows a skewed row that the field boundary tapers to a sliver', () => {
    const features = createGridFeatures({ rangeCount: 10, skewM: 0.04 });
    for (let index = 0; index < 10; index++) {
      features[index * 3].geometry = createRectangle({
        x: index * 0.24,
        y: index * 7,
        widthM: 2 - index * 0.2,
      });
    }
    expectSameLines(publishFeatures(keepLabels(features)).plots, features, 'row');
  });

  it('reads the absent axis across the given one, whatever the shape of the plots', () => {
    const features = mapProperties(createGridFeatures(), ({ label, range }) => ({
      label,
      row: range * 10,
      range: null,
    }));
    const { plots, warnings } = publishFeatures(features);
    expect(formatNumbers(plots)).toBe('10/1 10/2 10/3 20/1 20/2 20/3');
    expect(warnings).toEqual([expect.stringContaining('no range numbers')]);
  });

  it('does not also read a column named row as the row when it is mapped to the range', () => {
    const features = mapProperties(createGridFeatures(), ({ label, range }) => ({
      label,
      Row: range,
    }));
    expect(
      formatNumbers(publishFeatures(features, { propertyNames: { range: 'Row' } }).plots),
    ).toBe('1/1 2/1 3/1 1/2 2/2 3/2');
  });

  it('fills a blank number from the plots in line', () => {
    const features = mapProperties(createGridFeatures(), (record, index) => ({
      ...record,
      row: index === 4 ? '' : record.row + 10,
    }));
    const { plots, warnings } = publishFeatures(features);
    expect(plots[4].row).toBe(12);
    expect(warnings).toEqual([expect.stringMatching(/row of 1 plot was missing.*"202"/)]);
  });

  it('refuses a blank number that no plot in line determines', () => {
    const border = createFeature({ label: 'Border', range: 1 }, createRectangle({ x: -2 }));
    expect(() => publishFeatures([...createGridFeatures(), border])).toThrow(
      /row is missing.*"Border"/,
    );
  });
});
