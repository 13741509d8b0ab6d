import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { LonLat, Plot, Polygon } from '../contract/index.ts';
import { createSpatialHash } from './spatial-hash.ts';

/**
 * Copies the polygons without holes into one typed array and returns their reader. In a large
 * trial, cache misses on GeoJSON's nested arrays would cost several times the containment test.
 */
function packPolygons(plots: readonly Plot[]): (plotIndex: number) => Polygon {
  const starts = new Uint32Array(plots.length + 1);
  plots.forEach(({ polygon: { coordinates: rings } }, plotIndex) => {
    starts[plotIndex + 1] = starts[plotIndex]! + (rings.length === 1 ? 2 * rings[0]!.length : 0);
  });
  const values = new Float64Array(starts[plots.length]!);
  plots.forEach(({ polygon: { coordinates: rings } }, plotIndex) => {
    if (rings.length !== 1) return;
    let offset = starts[plotIndex]!;
    for (const point of rings[0]!) {
      values[offset++] = point[0];
      values[offset++] = point[1];
    }
  });

  return (plotIndex) => {
    const ring: LonLat[] = [];
    for (let offset = starts[plotIndex]!; offset < starts[plotIndex + 1]!; offset += 2) {
      ring.push([values[offset]!, values[offset + 1]!]);
    }
    return ring.length > 0 ? { type: 'Polygon', coordinates: [ring] } : plots[plotIndex]!.polygon;
  };
}

/** Creates a lookup of the indexes of the `plots` that contain a point. */
export function createPointLocator(
  plots: readonly Plot[],
  bounds: Float64Array,
): (point: LonLat) => number[] {
  const findBoxesAt = createSpatialHash(bounds);
  const readPolygon = packPolygons(plots);
  return (point) =>
    findBoxesAt(point).filter((plotIndex) => booleanPointInPolygon(point, readPolygon(plotIndex)));
}
