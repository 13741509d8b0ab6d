import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createGridPlots,
  createRectangle,
  getLabels,
  PROPERTY_OPTIONS,
  unprojectPoint,
} from '../../__tests__/fixtures.ts';
import { createPlotIndex, proposePlot } from '../index.ts';

const plots = createGridPlots();

function proposeAt(point, fields = {}, indexedPlots = plots) {
  const [lon, lat] = unprojectPoint(point);
  const proposal = proposePlot(createPlotIndex(indexedPlots), {
    lon,
    lat,
    accuracyM: 0.5,
    ageMs: 0,
    ...fields,
  });
  return proposal.plot?.label ?? proposal.reason;
}

describe('proposePlot', () => {
  it.each([
    [{}, '101'],
    [{ accuracyM: plots[0].minWidthM / 2 }, '101'],
    [{ accuracyM: 1.01 }, 'inaccurate'],
    [{ accuracyM: null }, 'unknown-accuracy'],
    [{ accuracyM: 0 }, 'unknown-accuracy'],
    [{ accuracyM: -1 }, 'unknown-accuracy'],
    [{ ageMs: 10_000 }, '101'],
    [{ ageMs: 10_001 }, 'stale'],
    [{ ageMs: NaN }, 'stale'],
  ])('answers a fix with %j inside a 2 m plot with %s', (fields, expected) => {
    expect(proposeAt([1, 3], fields)).toBe(expected);
  });

  it('proposes every 2 m plot at ±1 m, although their computed widths differ by rounding', () => {
    const labels = plots.map(({ row, range }) =>
      proposeAt([row * 2 - 1, range * 7 - 4], { accuracyM: 1 }),
    );
    expect(labels).toEqual(getLabels(plots));
  });

  it('proposes nothing in an alley, on a shared edge or in an overlap', () => {
    expect(proposeAt([1, 6.5])).toBe('outside');
    expect(proposeAt([2, 3])).toBe('overlap');
    expect(
      proposeAt([1.5, 3], {}, [plots[0], { ...plots[1], polygon: createRectangle({ x: 1 }) }]),
    ).toBe('overlap');
  });

  it('tests the polygon, not its bounding box', () => {
    const rotatedPlots = createGridPlots({ rowCount: 1, rangeCount: 1, bearingDeg: 45 });
    expect(proposeAt([3, 2], {}, rotatedPlots)).toBe('101');
    expect(proposeAt([1, 3], {}, rotatedPlots)).toBe('outside');
  });

  it('proposes the plot in the hole of another', () => {
    const { coordinates } = createRectangle({ x: -2, y: -2, widthM: 6, lengthM: 10 });
    const polygon = {
      type: 'Polygon',
      coordinates: [...coordinates, ...plots[0].polygon.coordinates],
    };
    const nestedPlots = [{ ...plots[1], label: 'border', polygon }, plots[0]];
    expect(proposeAt([1, 3], {}, nestedPlots)).toBe('101');
    expect(proposeAt([-1, 3], {}, nestedPlots)).toBe('border');
  });

  it('ignores archived plots and accepts an empty trial', () => {
    expect(proposeAt([1, 3], {}, [{ ...plots[0], label: 'old', archived: true }, ...plots])).toBe(
      '101',
    );
    expect(proposeAt([1, 3], {}, [])).toBe('outside');
  });
});

describe('createPlotIndex', () => {
  it('finds the same plots as a full scan, whatever their mix of sizes', () => {
    const offsetArbitrary = fc.integer({ min: -12, max: 12 });
    const rectangleArbitrary = fc.record({
      x: offsetArbitrary,
      y: offsetArbitrary,
      widthM: fc.constantFrom(0.4, 2, 30),
      lengthM: fc.constantFrom(1, 6, 900),
      bearingDeg: fc.constantFrom(0, 23, 90),
    });
    const property = fc.property(
      fc.array(rectangleArbitrary, { maxLength: 40, size: 'max' }),
      fc.array(fc.tuple(offsetArbitrary, offsetArbitrary), { minLength: 20 }),
      (rectangles, points) => {
        const mixedPlots = rectangles.map((rectangle, label) => ({
          label,
          polygon: createRectangle(rectangle),
        }));
        const plotIndex = createPlotIndex(mixedPlots);
        for (const point of points.map(unprojectPoint)) {
          const expectedPlots = mixedPlots.filter((plot) =>
            booleanPointInPolygon(point, plot.polygon),
          );
          expect(getLabels(plotIndex.findPlotsAt(point))).toEqual(getLabels(expectedPlots));
        }
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('finds the plots in a bounding box', () => {
    const bbox = [...unprojectPoint([3, 1]), ...unprojectPoint([5, 2])];
    expect(getLabels(createPlotIndex(plots).findPlotsInBbox(bbox)).sort()).toEqual(['102', '103']);
  });

  it('ranks neighbours by metres, not by degrees', () => {
    const plotIndex = createPlotIndex([
      { ...plots[0], label: 'north', polygon: createRectangle({ y: 11 }) },
      { ...plots[1], label: 'east', polygon: createRectangle({ x: 10 }) },
    ]);
    expect(getLabels(plotIndex.findNearestPlots(unprojectPoint([0, 0]), 5))).toEqual([
      'east',
      'north',
    ]);
  });
});
