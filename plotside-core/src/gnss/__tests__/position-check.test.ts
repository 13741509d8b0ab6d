import { describe, expect, it } from 'vitest';
import { computeDistanceM } from '../../geometry/index.ts';
import {
  applyOffset,
  computeMinCornerSeparationM,
  evaluatePositionCheck,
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

describe('evaluatePositionCheck', () => {
  const first = measureShiftedCorner(0, [1.2, -0.5]);
  const evaluateSecond = (...parameters) =>
    evaluatePositionCheck(first, measureShiftedCorner(...parameters), TRIAL_BBOX);

  it('gives the mean offset of two distant corners, which cancels the datum shift', () => {
    const { status, offset } = evaluateSecond(30, [1.38, -0.5]);
    expect(status).toBe('agreed');
    const { lon, lat } = applyOffset(buildFix([15 + 1.29, 5 - 0.5]), offset);
    expect(computeDistanceM([lon, lat], unprojectPoint([15, 5]))).toBeLessThan(0.001);
  });

  it('refuses corners that disagree by more than 0.2 m', () => {
    expect(evaluateSecond(30, [1.2, -0.29])).toEqual({
      status: 'disagreed',
      disagreementM: expect.closeTo(0.21),
    });
  });

  it('refuses offsets of equal length in opposite directions', () => {
    expect(evaluateSecond(30, [-1.2, 0.5]).status).toBe('disagreed');
  });

  it('refuses a second corner within 20 m', () => {
    expect(evaluateSecond(18, [1.2, -0.5]).status).toBe('too-close');
  });

  it('refuses a float solution on either corner', () => {
    const float = measureShiftedCorner(30, [1.2, -0.5], 'rtk-float');
    expect(evaluatePositionCheck(first, float, TRIAL_BBOX).status).toBe('not-rtk');
    expect(evaluatePositionCheck(float, first, TRIAL_BBOX).status).toBe('not-rtk');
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
