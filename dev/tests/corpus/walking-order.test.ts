import {
  computePolygonCentre,
  computeWalkingOrder,
  computeWalkingPasses,
  createLocalProjection,
} from '@plotside/core';
import { describe, expect, it } from 'vitest';
import { readCorpusJson } from '../support/corpus.ts';
import { LAYOUT_FILES, planCorpusLayout } from './layout-files.ts';

/** Subplots abreast differ by millimetres along the pass. */
const STEP_TOLERANCE_M = 0.01;
const OPTION_SETS = [true, false].flatMap((isSerpentine) =>
  [true, false].flatMap((isFirstPassReversed) =>
    [true, false].map((isPassOrderReversed) => ({
      isSerpentine,
      isFirstPassReversed,
      isPassOrderReversed,
    })),
  ),
);

/** The pass's overall direction, and its least advance along that direction in one step. */
function measurePass(pass) {
  const centres = pass.map((plot) => computePolygonCentre(plot.polygon));
  const points = centres.map(createLocalProjection(centres[0]).projectPoint);
  const angleRad = Math.atan2(points.at(-1)[1], points.at(-1)[0]);
  const offsetsM = points.map(([x, y]) => x * Math.cos(angleRad) + y * Math.sin(angleRad));
  const minStepM = Math.min(
    ...offsetsM.slice(1).map((offsetM, index) => offsetM - offsetsM[index]),
  );
  return { angleRad, minStepM };
}

describe.each(LAYOUT_FILES)('$name/$fileName', ({ name, fileName, propertyNames }) => {
  const { plots } = planCorpusLayout(readCorpusJson('trials', name, fileName), propertyNames);

  describe.each(['row', 'range'])('by %s', (axis) => {
    it('visits each plot once and never steps backwards, from a corner or from mid-trial', () => {
      for (const startPlotId of [undefined, plots[Math.floor(plots.length * 0.43)].id]) {
        for (const options of OPTION_SETS.map((flags) => ({ ...flags, axis, startPlotId }))) {
          const order = computeWalkingOrder(plots, options);
          expect([order.length, new Set(order).size]).toEqual([plots.length, plots.length]);
          const stepsM = computeWalkingPasses(plots, options).map(
            (pass) => measurePass(pass).minStepM,
          );
          expect(Math.min(...stepsM)).toBeGreaterThan(-STEP_TOLERANCE_M);
        }
      }
    });

    it('takes the passes in sequence and turns round only in a serpentine', () => {
      const numbers = [...new Set(plots.map((plot) => plot[axis]))].sort(
        (left, right) => left - right,
      );
      for (const options of OPTION_SETS) {
        const passes = computeWalkingPasses(plots, { ...options, axis });
        expect(passes.map((pass) => pass[0][axis])).toEqual(
          options.isPassOrderReversed ? numbers.toReversed() : numbers,
        );
        const anglesRad = passes.map((pass) => measurePass(pass).angleRad);
        const reversals = anglesRad
          .slice(1)
          .map((angleRad, index) => Math.cos(angleRad - anglesRad[index]) < 0);
        expect([...new Set(reversals)]).toEqual([options.isSerpentine]);
      }
    });
  });
});
