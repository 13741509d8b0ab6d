import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createFeature,
  createGridFeatures,
  createGridPlots,
  createRectangle,
  getLabels,
  mapProperties,
  PROPERTY_OPTIONS,
  publishFeatures,
} from '../../__tests__/fixtures.ts';
import { computeWalkingOrder, computeWalkingPasses } from '../index.ts';

function formatPasses(plots, options = {}) {
  return computeWalkingPasses(plots, { axis: 'range', isSerpentine: true, ...options })
    .map((pass) => getLabels(pass).join(' '))
    .join(' | ');
}

describe('walking order', () => {
  const plots = createGridPlots({ rangeCount: 3 });

  it.each([
    [{}, '101 102 103 | 203 202 201 | 301 302 303'],
    [{ isSerpentine: false }, '101 102 103 | 201 202 203 | 301 302 303'],
    [{ axis: 'row' }, '101 201 301 | 302 202 102 | 103 203 303'],
    [{ isFirstPassReversed: true }, '103 102 101 | 201 202 203 | 303 302 301'],
    [{ isPassOrderReversed: true }, '301 302 303 | 203 202 201 | 101 102 103'],
    [{ startPlotId: 'unknown' }, '101 102 103 | 203 202 201 | 301 302 303'],
  ])('follows the options %j', (options, expected) => {
    expect(formatPasses(plots, options)).toBe(expected);
  });

  it('orders plots with the same polygon by their numbers', () => {
    const stackedPlots = [1, 0, 2].map((index) => ({ ...plots[index], polygon: plots[0].polygon }));
    expect(formatPasses(stackedPlots)).toBe('101 102 103');
  });

  it.each([
    ['101', '101 103 | 303 302 301 | 401 402'],
    ['103', '103 101 | 301 302 303 | 402 401'],
    ['401', '401 402 | 303 302 301 | 101 103'],
    ['402', '402 401 | 301 302 303 | 103 101'],
  ])('walks a serpentine from corner %s of a layout with gaps', (label, expected) => {
    const gappedPlots = createGridPlots({ rangeCount: 4 }).filter(
      (plot) => plot.range !== 2 && !['102', '403'].includes(plot.label),
    );
    const startPlotId = gappedPlots.find((plot) => plot.label === label).id;
    expect(formatPasses(gappedPlots, { startPlotId })).toBe(expected);
  });

  it('starts in mid-pass in either direction and ends with the plots left behind', () => {
    const startPlotId = plots[4].id;
    expect(formatPasses(plots, { startPlotId })).toBe('202 203 | 303 302 301 | 103 102 101 | 201');
    expect(
      formatPasses(plots, { startPlotId, isFirstPassReversed: true, isPassOrderReversed: true }),
    ).toBe('202 201 | 101 102 103 | 301 302 303 | 203');
  });

  it('omits archived plots', () => {
    expect(formatPasses(plots.map((plot) => ({ ...plot, archived: plot.row > 1 })))).toBe(
      '101 | 201 | 301',
    );
    expect(formatPasses(plots.map((plot) => ({ ...plot, archived: true })))).toBe('');
  });

  it('follows the ground where rows and ranges are numbered out of order', () => {
    const renumberedPlots = plots.map((plot) => ({
      ...plot,
      row: [1, 3, 2][plot.row - 1],
      range: [1, 3, 2][plot.range - 1],
    }));
    expect(formatPasses(renumberedPlots)).toBe(formatPasses(plots));
  });

  it('keeps one-way passes parallel where the numbering is serpentine', () => {
    const renumberedPlots = createGridPlots().map((plot) => ({
      ...plot,
      row: plot.range === 2 ? 4 - plot.row : plot.row,
    }));
    expect(formatPasses(renumberedPlots, { isSerpentine: false })).toBe(
      '101 102 103 | 201 202 203',
    );
  });

  it('keeps subplots abreast in one order despite millimetres of noise', () => {
    const features = createGridFeatures({ rowCount: 2, rangeCount: 3 }).map(
      ({ properties: { label, row, range } }) =>
        createFeature(
          { label, row: 1, range },
          createRectangle({ x: row * 2, y: range * 7 + ((row + range) % 2) * 0.004 }),
        ),
    );
    expect(formatPasses(publishFeatures(features).plots, { axis: 'row' })).toBe(
      '101 102 201 202 301 302',
    );
  });

  describe('with two blocks side by side', () => {
    function createBlockPlots(rangeOffset) {
      const secondBlock = mapProperties(
        createGridFeatures({ rowCount: 2, x: 60 }),
        ({ label, row, range }) => ({ label: `B${label}`, row, range: range + rangeOffset }),
      );
      return publishFeatures([...createGridFeatures({ rowCount: 2 }), ...secondBlock]).plots;
    }

    it('finishes one block first where their ranges are numbered consecutively', () => {
      expect(formatPasses(createBlockPlots(2))).toBe('101 102 | 202 201 | B101 B102 | B202 B201');
    });

    it('does not alternate between blocks that repeat the same rows and ranges', () => {
      expect(formatPasses(createBlockPlots(0), { axis: 'row' })).toBe(
        '101 201 | 202 102 | B101 B201 | B202 B102',
      );
      expect(formatPasses(createBlockPlots(0))).toBe('101 102 B101 B102 | B202 B201 202 201');
    });
  });

  it('follows a range round a centre pivot', () => {
    const features = Array.from({ length: 30 }, (_item, index) =>
      createFeature(
        { label: `P${index}`, row: index, range: 1 },
        createRectangle({ y: 40, bearingDeg: index * 10 }),
      ),
    );
    const ringPlots = publishFeatures(features).plots;
    expect(formatPasses(ringPlots)).toBe(getLabels(ringPlots).join(' '));
  });

  it('visits every plot once and never steps backwards, at any rotation and with any gaps', () => {
    const optionsArbitrary = fc.record({
      axis: fc.constantFrom('row', 'range'),
      isSerpentine: fc.boolean(),
      isFirstPassReversed: fc.boolean(),
      isPassOrderReversed: fc.boolean(),
    });
    const property = fc.property(
      fc.integer({ min: 0, max: 359 }),
      fc.shuffledSubarray([...Array(36).keys()], { minLength: 1 }),
      fc.shuffledSubarray([1, 2, 3, 5, 8, 13], { minLength: 6 }),
      optionsArbitrary,
      (bearingDeg, plotIndexes, numbers, options) => {
        const crossAxis = options.axis === 'row' ? 'range' : 'row';
        const gridPlots = createGridPlots({ rowCount: 6, rangeCount: 6, bearingDeg });
        const trialPlots = plotIndexes
          .map((index) => gridPlots[index])
          .map((plot) => ({
            ...plot,
            groundIndex: plot[crossAxis],
            [crossAxis]: numbers[plot[crossAxis] - 1],
          }));
        const startOptions = { ...options, startPlotId: trialPlots[0].id };
        const order = computeWalkingOrder(trialPlots, startOptions);
        expect(order[0]).toBe(trialPlots[0]);
        expect(getLabels(order).sort()).toEqual(getLabels(trialPlots).sort());
        for (const pass of computeWalkingPasses(trialPlots, startOptions)) {
          const stepSigns = pass
            .slice(1)
            .map((plot, index) => Math.sign(plot.groundIndex - pass[index].groundIndex));
          expect(new Set(stepSigns).size).toBeLessThanOrEqual(1);
          expect(new Set(pass.map((plot) => plot[options.axis])).size).toBe(1);
        }
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
