import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createPolygon,
  createRectangle,
  projectPoint,
  PROPERTY_OPTIONS,
  unprojectPoint,
} from '../../__tests__/fixtures.ts';
import {
  computeDistanceM,
  computeDistanceToPolygonM,
  computeMinWidthM,
  computePolygonCentre,
  measurePolygon,
} from '../index.ts';

/** Tries the direction of every pair of points. */
function computeBruteForceWidthM(points) {
  const widthsM = points.flatMap(([startX, startY], index) =>
    points.slice(index + 1).map(([endX, endY]) => {
      const offsets = points.map(([x, y]) => x * (endY - startY) - y * (endX - startX));
      return (
        (Math.max(...offsets) - Math.min(...offsets)) / Math.hypot(endX - startX, endY - startY)
      );
    }),
  );
  return Math.min(...widthsM);
}

describe('computeDistanceM', () => {
  it.each([
    [0, 111.319, 110.574],
    [45, 78.847, 111.132],
    [-60, 55.8, 111.412],
  ])('uses the ellipsoid at latitude %d', (lat, expectedEastM, expectedNorthM) => {
    expect(computeDistanceM([10, lat], [10.001, lat])).toBeCloseTo(expectedEastM, 2);
    expect(computeDistanceM([10, lat], [10, lat + 0.001])).toBeCloseTo(expectedNorthM, 2);
  });
});

describe('measurePolygon', () => {
  it.each([10, 45, 90, 170, 200, 315])(
    'finds the width and long axis of a plot at %d°',
    (bearingDeg) => {
      expect(measurePolygon(createRectangle({ widthM: 0.4, bearingDeg }))).toEqual({
        minWidthM: expect.closeTo(0.4, 5),
        longAxisBearingDeg: expect.closeTo(bearingDeg % 180, 3),
      });
    },
  );

  it('matches a brute-force width, with collinear and concave vertices', () => {
    const coordinateArbitrary = fc.integer({ min: 0, max: 6 });
    const pointsArbitrary = fc.uniqueArray(fc.tuple(coordinateArbitrary, coordinateArbitrary), {
      minLength: 3,
      maxLength: 30,
      size: 'max',
      selector: String,
    });
    const property = fc.property(
      pointsArbitrary,
      fc.oneof(fc.constantFrom(0, 45, 90), fc.integer({ min: 0, max: 359 })),
      (points, bearingDeg) => {
        expect(computeMinWidthM(createPolygon(points, bearingDeg))).toBeCloseTo(
          computeBruteForceWidthM(points),
          3,
        );
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
  });
});

describe('computePolygonCentre', () => {
  it.each([
    [
      'a triangle',
      [
        [0, 0],
        [3, 0],
        [0, 6],
      ],
      [1, 2],
    ],
    [
      'a clockwise rectangle with an extra vertex',
      [
        [0, 0],
        [0, 1],
        [0, 6],
        [2, 6],
        [2, 0],
      ],
      [1, 3],
    ],
    [
      'a ring without area',
      [
        [0, 0],
        [1, 0],
        [4, 0],
      ],
      [2, 0],
    ],
  ])('finds the centre of %s', (_name, points, [x, y]) => {
    expect(projectPoint(computePolygonCentre(createPolygon(points)))).toEqual([
      expect.closeTo(x, 6),
      expect.closeTo(y, 6),
    ]);
  });
});

describe('computeDistanceToPolygonM', () => {
  const hole = createRectangle({ x: 0.5, y: 4, widthM: 1, lengthM: 1 });
  const polygon = {
    type: 'Polygon',
    coordinates: [...createRectangle().coordinates, ...hole.coordinates],
  };

  it.each([
    ['inside', [1, 1], 0],
    ['beside an edge', [5, 3], 3],
    ['off a corner', [-3, -4], 5],
    ['in a hole', [1, 4.5], 0.5],
  ])('measures from a point %s', (_name, point, expectedM) => {
    expect(computeDistanceToPolygonM(unprojectPoint(point), polygon)).toBeCloseTo(expectedM, 4);
  });
});
