import { createLocalProjection, createPlotIndex } from '../../geometry/index.ts';

export const { unprojectPoint } = createLocalProjection([-1.25, 52.5]);

/** Plots 101 to 120 from west to east: 1.5 m wide, 10 m long, with alleys of 0.5 m. */
export const plots = Array.from({ length: 20 }, (_, index) => {
  const westM = index * 2;
  const eastM = westM + 1.5;
  const ring = [
    [westM, 0],
    [eastM, 0],
    [eastM, 10],
    [westM, 10],
    [westM, 0],
  ].map(unprojectPoint);
  return {
    id: String(101 + index),
    minWidthM: 1.5,
    polygon: { type: 'Polygon', coordinates: [ring] },
  };
});

export const plotIndex = createPlotIndex(plots);

export function buildFix(localPoint, overrides = {}) {
  const [lon, lat] = unprojectPoint(localPoint);
  return { lon, lat, accuracyM: 0.02, ageMs: 0, fixMode: 'rtk-fix', ...overrides };
}
