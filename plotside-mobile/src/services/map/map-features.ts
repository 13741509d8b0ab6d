import {
  computePolygonCentre,
  createLocalProjection,
  type LonLat,
  type Plot,
  type Target,
} from '@plotside/core';
import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import type { MapLayer, MapSource } from '../../adapters/map-view';

const CIRCLE_SEGMENT_COUNT = 64;
/** MapLibre reserves ten vertices for each point of a line, and allows a line 65,535. */
const MAX_LINE_SEGMENT_COUNT = 5000;

export interface MapPosition {
  point: LonLat;
  accuracyM: number | null;
  isStale: boolean;
}

export interface MapMarker {
  point: LonLat;
  kind: 'option' | 'selected' | 'done';
}

export function createFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry, properties };
}

export function createPointFeature(point: LonLat, properties: GeoJsonProperties): Feature {
  return createFeature({ type: 'Point', coordinates: point }, properties);
}

export function createSource(id: string, layers: MapLayer[], features: Feature[]): MapSource {
  return { id, layers, data: { type: 'FeatureCollection', features } };
}

export function createOutlineFeatures(outlines: readonly Target[]): Feature[] {
  return outlines.flatMap(({ source, plots }) =>
    plots.map((plot) => createFeature(plot.polygon, { part: source })),
  );
}

export function createRouteFeatures(route: readonly Plot[]): Feature[] {
  const points = route.map((plot) => computePolygonCentre(plot.polygon));
  const [start, second] = points;
  if (!start || !second) return [];
  const features = [createPointFeature(start, { part: 'start' })];
  for (let index = 0; index < points.length - 1; index += MAX_LINE_SEGMENT_COUNT) {
    const coordinates = points.slice(index, index + MAX_LINE_SEGMENT_COUNT + 1);
    features.push(createFeature({ type: 'LineString', coordinates }, { part: 'line' }));
  }
  return features;
}

export function createMarkerFeatures(markers: readonly MapMarker[]): Feature[] {
  return markers.map(({ point, kind }) => createPointFeature(point, { part: kind }));
}

/** The accuracy circle is a polygon on the ground, so it is true to scale at every zoom. */
export function createPositionFeatures(position: MapPosition | null): Feature[] {
  if (!position) return [];
  const { point, accuracyM, isStale } = position;
  const dot = createPointFeature(point, { part: isStale ? 'stale' : 'fresh' });
  if (isStale || accuracyM === null) return [dot];

  const { unprojectPoint } = createLocalProjection(point);
  const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angleRad = (2 * Math.PI * (index % CIRCLE_SEGMENT_COUNT)) / CIRCLE_SEGMENT_COUNT;
    return unprojectPoint([accuracyM * Math.cos(angleRad), accuracyM * Math.sin(angleRad)]);
  });
  return [createFeature({ type: 'Polygon', coordinates: [ring] }, { part: 'accuracy' }), dot];
}
