import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-react-native';
import type { LonLat, MapCamera } from '@plotside/core';
import type { FeatureCollection } from 'geojson';
import type { ComponentType } from 'react';

export type MapStyle = StyleSpecification;
export type MapLayer = LayerSpecification;

/** The default `maxzoom` of 18 snaps corners to a 2 cm grid, which distorts 0.4 m plots. */
export const GEOJSON_SOURCE_OPTIONS = { maxzoom: 22, tolerance: 0 } as const;

/** `token` is sent as a bearer token with requests whose URL starts with `urlPrefix`, and no others. */
export interface TileCredentials {
  urlPrefix: string;
  token: string;
}

/** A GeoJSON source with its layers. Only `data` differs between two sources with the same `id`. */
export interface MapSource {
  id: string;
  data: FeatureCollection;
  layers: readonly MapLayer[];
  /** The layer beneath which `layers` are inserted; by default they go on top. */
  beforeLayerId?: string;
}

export interface CameraMove {
  camera: MapCamera;
  /** Length of the linear animation; 0 jumps. */
  durationMs: number;
}

export interface MapViewProps {
  /** Read once, when the view mounts. */
  mapStyle: MapStyle;
  tileCredentials: TileCredentials;
  /** A source is handed to MapLibre only when its object identity changes. */
  sources: readonly MapSource[];
  /** Performed whenever its object identity changes. */
  cameraMove: CameraMove;
  onTap(point: LonLat): void;
  onLongPress(point: LonLat): void;
  onTouchChange(isTouched: boolean): void;
  /** The user is panning, zooming or rotating. May be called repeatedly during one gesture. */
  onDrag(): void;
  /** Called throughout every camera change, whatever its cause. */
  onCameraChange(camera: MapCamera): void;
}

/** Fills its parent. */
export type MapView = ComponentType<MapViewProps>;

/** The camera under the names that both MapLibre libraries use. */
export function toCameraOptions({ centre, zoom, bearingDeg }: MapCamera): {
  center: LonLat;
  zoom: number;
  bearing: number;
} {
  return { center: centre, zoom, bearing: bearingDeg };
}
