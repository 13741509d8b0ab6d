import { MAX_MAP_ZOOM } from '@plotside/core';
import type { AxiosInstance } from 'axios';
import { addProtocol, Map as MapLibreMap, type GeoJSONSource } from 'maplibre-gl';
import type { LayerSpecification, StyleSpecification } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { useEffect, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import {
  GEOJSON_SOURCE_OPTIONS,
  toCameraOptions,
  type MapSource,
  type MapView,
  type MapViewProps,
} from '@plotside/mobile/src/adapters/map-view';
import { listenForGestures } from './map-gestures.ts';
import { createTileHeaders, fetchTile } from './tile-requests.ts';

const TILE_PROTOCOL = 'plotside-tile';

/** The map's container, through which browser tests read what MapLibre draws. */
export interface MapElement extends HTMLDivElement {
  map?: MapLibreMap;
  /** How often each source has been handed to MapLibre. */
  sourceUpdateCounts?: Record<string, number>;
}

function createMap(container: MapElement, getProps: () => MapViewProps): MapLibreMap {
  return new MapLibreMap({
    container,
    style: getProps().mapStyle as StyleSpecification,
    ...toCameraOptions(getProps().cameraMove.camera),
    maxZoom: MAX_MAP_ZOOM,
    maxPitch: 0,
    bearingSnap: 0,
    fadeDuration: 0,
    doubleClickZoom: false,
    attributionControl: false,
    transformRequest: (url) => ({
      url: `${TILE_PROTOCOL}://${url}`,
      headers: createTileHeaders(url, getProps().tileCredentials),
    }),
  });
}

function updateSources(
  map: MapLibreMap,
  previousSources: readonly MapSource[],
  sources: readonly MapSource[],
): void {
  for (const { id, layers } of previousSources) {
    if (sources.some((source) => source.id === id)) continue;
    for (const layer of layers) map.removeLayer(layer.id);
    map.removeSource(id);
  }
  const updateCounts = ((map.getContainer() as MapElement).sourceUpdateCounts ??= {});
  for (const source of sources) {
    if (previousSources.includes(source)) continue;
    const { id, data, layers, beforeLayerId } = source;
    updateCounts[id] = (updateCounts[id] ?? 0) + 1;
    const existingSource = map.getSource<GeoJSONSource>(id);
    if (existingSource) {
      existingSource.setData(data);
      continue;
    }
    map.addSource(id, { type: 'geojson', data, ...GEOJSON_SOURCE_OPTIONS });
    for (const layer of layers) map.addLayer(layer as LayerSpecification, beforeLayerId);
  }
}

function BrowserMapView(props: MapViewProps): ReactElement {
  const { sources, cameraMove } = props;
  const containerRef = useRef<MapElement>(null);
  const latestProps = useRef(props);
  const shownSources = useRef<readonly MapSource[]>([]);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap | null>(null);

  useLayoutEffect(() => {
    latestProps.current = props;
  });

  useEffect(() => {
    const container = containerRef.current!;
    const getProps = (): MapViewProps => latestProps.current;
    const map = createMap(container, getProps);
    const controller = new AbortController();
    listenForGestures(map, getProps, controller.signal);
    map.on('style.load', () => setLoadedMap(map));
    // A tile that fails to load leaves the background visible, as it does on a phone.
    map.on('error', (event) => 'tile' in event || console.error(event.error));
    container.map = map;
    shownSources.current = [];
    return () => {
      controller.abort();
      setLoadedMap(null);
      map.remove();
    };
  }, []);

  useEffect(() => {
    if (!loadedMap) return;
    updateSources(loadedMap, shownSources.current, sources);
    shownSources.current = sources;
  }, [loadedMap, sources]);

  useEffect(() => {
    const { camera, durationMs } = cameraMove;
    loadedMap?.easeTo({ ...toCameraOptions(camera), duration: durationMs, easing: (time) => time });
  }, [loadedMap, cameraMove]);

  return <div ref={containerRef} style={{ position: 'absolute', inset: 0 }} />;
}

/** MapLibre GL, which takes tiles from the offline packs first and from `http` otherwise. */
export function createBrowserMapView(http: AxiosInstance): MapView {
  addProtocol(TILE_PROTOCOL, async ({ url: protocolUrl, headers }, { signal }) => {
    const url = protocolUrl.slice(`${TILE_PROTOCOL}://`.length);
    const storedTile = await caches.match(url);
    return { data: await (storedTile?.arrayBuffer() ?? fetchTile(http, url, { headers, signal })) };
  });
  return BrowserMapView;
}
