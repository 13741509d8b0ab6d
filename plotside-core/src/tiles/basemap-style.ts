import type { Basemap, Bbox } from '../contract/index.ts';

export const BASEMAP_TILE_SIZE = 256;

/** A MapLibre raster source. */
export interface BasemapSource {
  type: 'raster';
  tiles: [urlTemplate: string];
  tileSize: number;
  minzoom: number;
  maxzoom: number;
  bounds: Bbox;
}

/** A MapLibre style that holds only the base map. */
export interface BasemapStyle {
  version: 8;
  sources: { basemap: BasemapSource };
  layers: [{ id: 'basemap'; type: 'raster'; source: 'basemap' }];
}

/** The start of every style and tile URL. */
export function getTileUrlPrefix(apiUrl: string): string {
  return `${apiUrl.replace(/\/$/, '')}/tiles/`;
}

function getTilesUrl(apiUrl: string, trialId: string): string {
  return getTileUrlPrefix(apiUrl) + encodeURIComponent(trialId);
}

export function getBasemapStyleUrl(apiUrl: string, trialId: string): string {
  return `${getTilesUrl(apiUrl, trialId)}/style.json`;
}

/**
 * Creates the style that `GET /tiles/{trialId}/style.json` serves. MapLibre finds offline tiles by
 * URL, so the displayed map uses the same source. Only the source has a `maxzoom`, which makes
 * MapLibre scale the last level up instead of hiding the layer.
 */
export function createBasemapStyle(
  apiUrl: string,
  trialId: string,
  basemap: Basemap,
): BasemapStyle {
  const version = encodeURIComponent(basemap.version);
  return {
    version: 8,
    sources: {
      basemap: {
        type: 'raster',
        tiles: [`${getTilesUrl(apiUrl, trialId)}/{z}/{x}/{y}?version=${version}`],
        tileSize: BASEMAP_TILE_SIZE,
        minzoom: basemap.minZoom,
        maxzoom: basemap.maxZoom,
        bounds: basemap.bounds,
      },
    },
    layers: [{ id: 'basemap', type: 'raster', source: 'basemap' }],
  };
}
