import { describe, expect, it } from 'vitest';
import { computeDistanceM } from '../../geometry/index.ts';
import {
  addCornerMeasurement,
  applyOffset,
  computeMinCornerSeparationM,
  findCandidatePlots,
  findMeasurementProblem,
  findNearestCorner,
  getCompassPoint,
  measureCorner,
} from '../position-check.ts';
import { buildFix, plotIndex, plots, unprojectPoint } from './plots.ts';

const buildBbox = (widthM, heightM) => [
  ...unprojectPoint([0, 0]),
  ...unprojectPoint([widthM, heightM]),
];
const TRIAL_BBOX = buildBbox(39.5, 10);

/** Measures the southern corner at `cornerEastM` with a receiver whose datum is shifted. */
function measureShiftedCorner(cornerEastM, [shiftEastM, shiftNorthM], fixMode = 'rtk-fix') {
  const corner = findNearestCorner(plotIndex, unprojectPoint([cornerEastM, -0.1]));
  return measureCorner(corner, buildFix([cornerEastM + shiftEastM, shiftNorthM], { fixMode }));
}

describe('findCandidatePlots', () => {
  it('includes the true corner under a datum shift of 2.3 m', () => {
    expect(findCandidatePlots(plotIndex, unprojectPoint([11.5 + 2.3, 0]))).toContain(plots[5]);
  });

  it('gives the nearest plots to a user who is outside the trial', () => {
    expect(findCandidatePlots(plotIndex, unprojectPoint([-50, 0]))).toEqual(plots.slice(0, 4));
  });
});

describe('findNearestCorner', () => {
  it('takes the nearest corner of the tapped plot', () => {
    expect(findNearestCorner(plotIndex, unprojectPoint([3, 8]))).toEqual({
      plot: plots[1],
      point: unprojectPoint([3.5, 10]),
    });
  });

  it('takes the nearest corner of any plot for a tap in an alley', () => {
    expect(findNearestCorner(plotIndex, unprojectPoint([3.9, -2]))).toEqual({
      plot: plots[2],
      point: unprojectPoint([4, 0]),
    });
  });
});

describe('a position check', () => {
  const emptyCheck = { status: 'awaiting-first' };
  const addMeasurement = (check, ...parameters) =>
    addCornerMeasurement(check, measureShiftedCorner(...parameters), TRIAL_BBOX);
  const partialCheck = addMeasurement(emptyCheck, 0, [1.2, -0.5]);

  it('ends after one corner that is less than 0.1 m out', () => {
    expect(addMeasurement(emptyCheck, 0, [0.09, 0]).status).toBe('matched');
    expect(addMeasurement(emptyCheck, 0, [0.11, 0]).status).toBe('awaiting-second');
  });

  it('gives the mean offset of two distant corners, which cancels the datum shift', () => {
    const { status, offset } = addMeasurement(partialCheck, 30, [1.38, -0.5]);
    expect(status).toBe('agreed');
    const { lon, lat } = applyOffset(buildFix([15 + 1.29, 5 - 0.5]), offset);
    expect(computeDistanceM([lon, lat], unprojectPoint([15, 5]))).toBeLessThan(0.001);
  });

  it('gives no offset if the corners disagree by more than 0.2 m', () => {
    const check = addMeasurement(partialCheck, 30, [1.2, -0.29]);
    expect(check).toMatchObject({ status: 'disagreed', disagreementM: expect.closeTo(0.21) });
    expect(check.offset).toBeUndefined();
  });

  it('treats offsets of equal length in opposite directions as disagreeing', () => {
    expect(addMeasurement(partialCheck, 30, [-1.2, 0.5]).status).toBe('disagreed');
  });

  it.each([
    ['a second corner within 20 m', partialCheck, 18, 'rtk-fix', 'too-close'],
    ['a float solution on the first corner', emptyCheck, 0, 'rtk-float', 'not-rtk'],
    ['a float solution on the second corner', partialCheck, 30, 'rtk-float', 'not-rtk'],
  ])('refuses %s', (_description, check, cornerEastM, fixMode, expected) => {
    const measurement = measureShiftedCorner(cornerEastM, [1.2, -0.5], fixMode);
    expect(findMeasurementProblem(check, measurement, TRIAL_BBOX)).toBe(expected);
    expect(addCornerMeasurement(check, measurement, TRIAL_BBOX)).toBe(check);
  });
});

it('requires half the diagonal between the corners of a small trial', () => {
  expect(computeMinCornerSeparationM(buildBbox(6, 8))).toBeCloseTo(5);
});

it.each([
  [0, 1, 'N'],
  [-0.1, 1, 'N'],
  [1, 1, 'NE'],
  [1, 0, 'E'],
  [0.1, -1, 'S'],
  [-0.1, -1, 'S'],
  [-1, 0, 'W'],
  [-1, 1, 'NW'],
])('names the direction of %f m east and %f m north as %s', (eastM, northM, expected) => {
  expect(getCompassPoint([eastM, northM])).toBe(expected);
});
