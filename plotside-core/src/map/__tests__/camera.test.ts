import { describe, expect, it } from 'vitest';
import {
  createFeature,
  createGridFeatures,
  createGridPlots,
  createRectangle,
  publishFeatures,
  unprojectPoint,
} from '../../__tests__/fixtures.ts';
import { computePolygonCentre, createPlotIndex } from '../../geometry/index.ts';
import {
  computeFitCamera,
  computeFollowCamera,
  computeRevealCamera,
  createScreenProjection,
  findTouchedPlot,
} from '../index.ts';

const FRAME = { width: 390, height: 844, insetTop: 100, insetBottom: 244 };
const OPEN_AREA_CENTRE_Y = -72;

function createContext(plots, currentCamera = null) {
  return { plotIndex: createPlotIndex(plots), frame: FRAME, currentCamera };
}

function measureOnScreen(camera, plots) {
  const points = plots
    .flatMap((plot) => plot.polygon.coordinates[0])
    .map(createScreenProjection(camera).toScreenPoint);
  const [xs, ys] = [0, 1].map((axis) => points.map((point) => point[axis]));
  return {
    width: Math.max(...xs) - Math.min(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}

describe('computeFollowCamera', () => {
  it.each([
    [0.4, 0],
    [1.5, 32],
    [3, 90],
    [24, 172],
  ])('spans the screen with three %d m plots that lie at %d°', (widthM, bearingDeg) => {
    const plots = createGridPlots({ widthM, lengthM: widthM * 4, bearingDeg });
    const camera = computeFollowCamera(
      createContext(plots),
      computePolygonCentre(plots[1].polygon),
    );
    expect(measureOnScreen(camera, [plots[1]]).width).toBeCloseTo(FRAME.width / 3, 0);
  });

  it('centres the user in the area between the top controls and the card', () => {
    const point = unprojectPoint([3, 2]);
    const camera = computeFollowCamera(createContext(createGridPlots({ bearingDeg: 40 })), point);
    const [x, y] = createScreenProjection(camera).toScreenPoint(point);
    expect(x).toBeCloseTo(0, 2);
    expect(y).toBeCloseTo(OPEN_AREA_CENTRE_Y, 2);
  });

  it('keeps its zoom and bearing on a sliver that lies across the plots', () => {
    const sliver = createRectangle({ y: 6.4, widthM: 6, lengthM: 0.2 });
    const { plots } = publishFeatures([
      ...createGridFeatures(),
      createFeature({ label: 'sliver', row: 9, range: 9 }, sliver),
    ]);
    const camera = computeFollowCamera(createContext(plots), unprojectPoint([3, 6.5]));
    expect(measureOnScreen(camera, [plots[0]]).width).toBeCloseTo(FRAME.width / 3, 0);
  });

  it('does not flip a map that the user turned to face the other way', () => {
    const currentCamera = { centre: unprojectPoint([0, 0]), zoom: 20, bearingDeg: 170 };
    const context = createContext(createGridPlots({ bearingDeg: 10 }), currentCamera);
    expect(computeFollowCamera(context, currentCamera.centre).bearingDeg).toBeCloseTo(190, 1);
  });

  it('does not turn between square plots', () => {
    const plots = createGridPlots({ rowCount: 8, widthM: 2, lengthM: 2, bearingDeg: 20 });
    for (const { polygon } of plots) {
      const camera = computeFollowCamera(createContext(plots), computePolygonCentre(polygon));
      expect(camera.bearingDeg).toBeCloseTo(20, 1);
    }
  });
});

describe('computeFitCamera', () => {
  it('fits a rotated trial into the uncovered area', () => {
    const plots = createGridPlots({ rowCount: 10, rangeCount: 12, bearingDeg: 63 });
    const { width, top, bottom } = measureOnScreen(
      computeFitCamera(createContext(plots), plots),
      plots,
    );
    expect(width).toBeLessThan(FRAME.width);
    expect(top).toBeCloseTo(OPEN_AREA_CENTRE_Y - 238, 0);
    expect(bottom).toBeCloseTo(OPEN_AREA_CENTRE_Y + 238, 0);
  });

  it('has no camera for a trial without plots', () => {
    expect(computeFitCamera(createContext([]), [])).toBeNull();
  });
});

describe('computeRevealCamera', () => {
  const plots = createGridPlots({ rowCount: 40 });
  const overview = computeFitCamera(createContext(plots), plots);
  const camera = computeRevealCamera(createContext(plots, overview), plots[10]);

  it('zooms in from an overview', () => {
    expect(measureOnScreen(camera, [plots[10]]).width).toBeCloseTo(FRAME.width / 6, 0);
  });

  it('holds still for a plot that is well in view', () => {
    expect(computeRevealCamera(createContext(plots, camera), plots[11])).toBeNull();
  });

  it('pans to a plot near the edge, at the zoom that the user chose', () => {
    const moved = computeRevealCamera(createContext(plots, { ...camera, zoom: 21 }), plots[13]);
    const [x] = createScreenProjection(moved).toScreenPoint(
      computePolygonCentre(plots[13].polygon),
    );
    expect(moved.zoom).toBe(21);
    expect(x).toBeCloseTo(0, 2);
  });
});

describe('findTouchedPlot', () => {
  const plotIndex = createPlotIndex(createGridPlots());

  it.each([
    ['just inside an edge', [1.99, 3], '101'],
    ['just beside a plot', [3, 6.1], '102'],
    ['in the middle of an alley', [3, 6.5], undefined],
  ])('resolves a touch %s', (_description, point, expectedLabel) => {
    expect(findTouchedPlot(plotIndex, unprojectPoint(point), 20)?.label).toBe(expectedLabel);
  });
});
