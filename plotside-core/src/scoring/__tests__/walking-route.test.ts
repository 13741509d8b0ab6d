import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getLabels, PROPERTY_OPTIONS, unprojectPoint } from '../../__tests__/fixtures.ts';
import {
  chooseWalkingAxis,
  computeOrderFrom,
  createWalkingRoute,
  findCornerPlot,
  findPassPlots,
  planShift,
  predictWalkingRoute,
} from '../index.ts';
import { createPlots } from './scoring-fixtures.ts';

const plots = createPlots({ rowCount: 4, rangeCount: 3 });
const route = createWalkingRoute(plots, { axis: 'range', isSerpentine: true });
const getPlot = (label) => plots.find((plot) => plot.label === label);

describe('a walking route', () => {
  it('runs by default across the plots’ narrow side', () => {
    expect(chooseWalkingAxis(plots)).toBe('range');
    expect(chooseWalkingAxis(createPlots({ widthM: 8, lengthM: 1.5 }))).toBe('row');
    expect(chooseWalkingAxis(createPlots({ rowCount: 1, rangeCount: 5 }))).toBe('row');
  });

  it('finds the corner nearest to the recorder', () => {
    expect(findCornerPlot(route, unprojectPoint([30, 40])).label).toBe('304');
    expect(findCornerPlot(route, unprojectPoint([-5, 1])).label).toBe('101');
  });

  it('lists the passes to review', () => {
    expect(getLabels(findPassPlots(route, '202', 1))).toEqual(['204', '203', '202', '201']);
    expect(findPassPlots(route, '202', 5)).toEqual(route.plots.slice(0, 8));
  });

  it('states the directions that carry on from any plot', () => {
    const optionsArbitrary = fc.record({
      axis: fc.constantFrom('row', 'range'),
      isSerpentine: fc.boolean(),
      startPlotId: fc.constantFrom('101', '104', '301', '304'),
    });
    const property = fc.property(optionsArbitrary, fc.nat(11), (options, index) => {
      const walked = createWalkingRoute(plots, options);
      const rest = walked.plots.slice(index);
      const resumed = createWalkingRoute(plots, computeOrderFrom(plots, walked, rest[0]));
      expect(getLabels(resumed.plots.slice(0, rest.length))).toEqual(getLabels(rest));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each([
    [['101'], '102'],
    [['104'], '103'],
    [['103', '102'], '101'],
    [['103', '102', '101'], '201'],
    [['103', '104', '204'], '203'],
    [['102', '202'], '302'],
    [['101', '101'], '102'],
  ])('after saves on %j, predicts %s', (labels, expected) => {
    const predicted = labels.reduce(
      (current, label, index) =>
        predictWalkingRoute(plots, current, getPlot(labels[index - 1]), getPlot(label)),
      route,
    );
    expect(predicted.getNeighbour(labels.at(-1), 1).label).toBe(expected);
  });
});

describe('shifting a run of values', () => {
  const createPass = (values) =>
    values.map((text, index) => ({ plotId: `10${index + 1}`, entries: [...text] }));
  const getPreview = (values, shift) =>
    planShift(createPass(values), shift)?.preview.map(({ entries }) => entries.join(''));

  it('leaves the missed plot empty', () => {
    const shift = { firstIndex: 1, lastIndex: 2, direction: 'forward' };
    expect(getPreview(['1', '34', '5', ''], shift)).toEqual(['1', '', '34', '5']);
  });

  it('keeps both values of a plot that was scored twice', () => {
    const shift = { firstIndex: 3, lastIndex: 1, direction: 'back' };
    expect(getPreview(['1', '2', '3', '4'], shift)).toEqual(['12', '3', '4', '']);
  });

  it('refuses to move a value off either end', () => {
    for (const direction of ['forward', 'back']) {
      expect(getPreview(['1', '2'], { firstIndex: 0, lastIndex: 1, direction })).toBeUndefined();
    }
  });

  it('moves each value of the run by one plot, as previewed, and loses none', () => {
    const indexArbitrary = fc.integer({ min: 1, max: 6 });
    const property = fc.property(
      fc.array(fc.nat(3), { minLength: 8, maxLength: 8 }),
      fc.record({
        firstIndex: indexArbitrary,
        lastIndex: indexArbitrary,
        direction: fc.constantFrom('forward', 'back'),
      }),
      (entryCounts, shift) => {
        const pass = entryCounts.map((length, index) => ({
          plotId: String(index),
          entries: Array.from({ length }, () => ({ index })),
        }));
        const { moves, preview } = planShift(pass, shift);
        for (const entry of pass.flatMap(({ entries }) => entries)) {
          const isInRun = (entry.index - shift.firstIndex) * (entry.index - shift.lastIndex) <= 0;
          const offset = isInRun ? { forward: 1, back: -1 }[shift.direction] : 0;
          const expectedIds = [String(entry.index + offset)];
          const getPlotIds = (items) => items.map(({ plotId }) => plotId);
          expect(getPlotIds(preview.filter((plot) => plot.entries.includes(entry)))).toEqual(
            expectedIds,
          );
          expect(getPlotIds(moves.filter((move) => move.entry === entry))).toEqual(
            isInRun ? expectedIds : [],
          );
        }
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
