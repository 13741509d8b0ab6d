import { parseInput, publishTrialRequestSchema } from '../contract/index.ts';
import { createLocalProjection } from '../geometry/index.ts';
import { planTrialPublication } from '../layout/index.ts';

export const PROPERTY_OPTIONS = { seed: 20_270_107, numRuns: 100 };
export const { projectPoint, unprojectPoint } = createLocalProjection([-0.36, 51.81]);

/** Builds a polygon from an open ring in metres, rotated clockwise about the origin. */
export function createPolygon(points, bearingDeg = 0) {
  const sine = Math.sin((bearingDeg * Math.PI) / 180);
  const cosine = Math.cos((bearingDeg * Math.PI) / 180);
  const ring = [...points, points[0]].map(([x, y]) =>
    unprojectPoint([x * cosine + y * sine, y * cosine - x * sine]),
  );
  return { type: 'Polygon', coordinates: [ring] };
}

export function createRectangle({ x = 0, y = 0, widthM = 2, lengthM = 6, bearingDeg = 0 } = {}) {
  const [maxX, maxY] = [x + widthM, y + lengthM];
  return createPolygon(
    [
      [x, y],
      [maxX, y],
      [maxX, maxY],
      [x, maxY],
    ],
    bearingDeg,
  );
}

export function createFeature(properties, geometry = createRectangle()) {
  return { type: 'Feature', properties, geometry };
}

export function createLayout(features, members = {}) {
  return { type: 'FeatureCollection', features, ...members };
}

/** Before rotation, rows rise to the east and ranges to the north. Plot 203 is range 2, row 3. */
export function createGridFeatures({
  rowCount = 3,
  rangeCount = 2,
  widthM = 2,
  lengthM = 6,
  alleyM = 1,
  bearingDeg = 0,
  x = 0,
  skewM = 0,
} = {}) {
  return Array.from({ length: rowCount * rangeCount }, (_item, index) => {
    const [rowIndex, rangeIndex] = [index % rowCount, Math.floor(index / rowCount)];
    const [row, range] = [rowIndex + 1, rangeIndex + 1];
    const corner = {
      x: x + rowIndex * widthM + rangeIndex * skewM,
      y: rangeIndex * (lengthM + alleyM),
    };
    return createFeature(
      { label: String(range * 100 + row), row, range },
      createRectangle({ ...corner, widthM, lengthM, bearingDeg }),
    );
  });
}

export function mapProperties(features, transformProperties) {
  return features.map((feature, index) =>
    createFeature(transformProperties(feature.properties, index), feature.geometry),
  );
}

export function publishFeatures(features, { previous, crs, ...fields } = {}) {
  const layout = createLayout(features, { crs });
  const body = { name: 'Winter wheat', season: '2027', traits: [], layout, ...fields };
  const request = parseInput(publishTrialRequestSchema, body);
  return planTrialPublication({ orgId: 'org', trialId: 'trial', request, previous });
}

export function createGridPlots(options) {
  return publishFeatures(createGridFeatures(options)).plots;
}

export function getLabels(plots) {
  return plots.map((plot) => plot.label);
}

export function captureError(action) {
  try {
    action();
  } catch (error) {
    return error;
  }
  throw new Error('Expected the action to throw.');
}

export function createRevisionInput(fields = {}) {
  return {
    id: '0b6f3c1e-5a44-4c1b-8d0e-2f9a7b3c4d5e',
    trialId: 'trial',
    plotIds: ['plot'],
    kind: 'measurement',
    traitId: 'numeric',
    value: 12,
    outOfRange: false,
    mediaIds: [],
    recorderId: 'member',
    recorderName: 'Ada',
    recordedAt: '2027-06-01T10:00:00.000Z',
    revision: 1,
    deleted: false,
    ...fields,
  };
}
