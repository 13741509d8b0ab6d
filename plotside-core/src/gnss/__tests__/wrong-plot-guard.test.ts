import { expect, it } from 'vitest';
import { detectWrongPlot } from '../wrong-plot-guard.ts';
import { buildFix, plotIndex, plots } from './plots.ts';

const checkFirstPlot = (localPoint, overrides) =>
  detectWrongPlot(plotIndex, buildFix(localPoint, overrides), plots[0]);

it('gives no warning inside the target, or in the alley beside it', () => {
  expect(checkFirstPlot([0.7, 9.9])).toBeNull();
  expect(checkFirstPlot([1.75, 5])).toBeNull();
});

it('names the plot underfoot when the fix is good enough to propose it', () => {
  expect(checkFirstPlot([2.1, 5])).toEqual({ kind: 'other-plot', plot: plots[1] });
});

it('does not name the neighbour on a fix that is too coarse to propose', () => {
  expect(checkFirstPlot([2.7, 5], { accuracyM: 0.76 })).toBeNull();
});

it('warns on phone GPS beyond twice the accuracy plus the plot width', () => {
  expect(checkFirstPlot([8.9, 5], { accuracyM: 3 })).toBeNull();
  expect(checkFirstPlot([9.1, 5], { accuracyM: 3 })).toEqual({
    kind: 'distant',
    distanceM: expect.closeTo(7.6),
  });
});

it('measures to the nearest edge of a long plot, not to its centre', () => {
  expect(checkFirstPlot([0.7, 11.4])).toBeNull();
  expect(checkFirstPlot([0.7, 11.6])).toEqual({ kind: 'distant', distanceM: expect.closeTo(1.6) });
});

it.each([{ ageMs: 10_001 }, { accuracyM: null }, { accuracyM: 0 }])(
  'gives no warning on a fix with %o',
  (overrides) => {
    expect(checkFirstPlot([30.5, 5], overrides)).toBeNull();
  },
);
