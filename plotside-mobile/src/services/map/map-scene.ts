import {
  createBasemapStyle,
  type Bbox,
  type Plot,
  type PlotIndex,
  type Target,
  type Trial,
} from '@plotside/core';
import { colors } from '@plotside/core/tokens';
import type { Feature } from 'geojson';
import memoizeOne from 'memoize-one';
import type { MapLayer, MapSource, MapStyle } from '../../adapters/map-view';
import {
  createFeature,
  createMarkerFeatures,
  createOutlineFeatures,
  createPositionFeatures,
  createRouteFeatures,
  createSource,
  type MapMarker,
  type MapPosition,
} from './map-features';
import {
  createPlotLayers,
  LABEL_LAYERS,
  MARKER_LAYERS,
  OUTLINE_LAYERS,
  POSITION_LAYERS,
  ROUTE_LAYERS,
} from './map-layers';
import type { MapWindow } from './map-window';
import { createFillSourceSelector, type GetPlotFill } from './plot-fills';
import { createLabelFeatures, createLabelSlotSelector } from './plot-labels';

const WORLD_BBOX: Bbox = [-180, -90, 180, 90];
const NO_ITEMS: readonly never[] = [];
const getNoFill: GetPlotFill = () => null;

export interface SceneContent {
  window: MapWindow;
  getPlotFill?: GetPlotFill;
  outlines?: readonly Target[];
  route?: readonly Plot[];
  markers?: readonly MapMarker[];
  position: MapPosition | null;
}

export interface MapScene {
  /** A source keeps its identity until an input that it depends on changes. */
  computeSources(content: SceneContent): MapSource[];
}

/** The displayed style is built on the phone, because a style URL would not load offline. */
export function createMapStyle(apiUrl: string, { id, basemap }: Trial): MapStyle {
  const imagery = basemap && createBasemapStyle(apiUrl, id, basemap);
  return {
    version: 8,
    transition: { duration: 0, delay: 0 },
    sources: imagery?.sources ?? {},
    layers: [
      {
        id: 'ground',
        type: 'background',
        paint: { 'background-color': colors.outline },
      },
      ...(imagery?.layers ?? []),
    ],
  };
}

function memoiseSource<Inputs extends unknown[]>(
  id: string,
  layers: MapLayer[],
  createFeatures: (...inputs: Inputs) => Feature[],
): (...inputs: Inputs) => MapSource {
  return memoizeOne((...inputs) => createSource(id, layers, createFeatures(...(inputs as Inputs))));
}

export function createMapScene(plotIndex: PlotIndex, hasImagery: boolean): MapScene {
  // The index returns plots in the order of its tree, which keeps neighbours together.
  const plots = plotIndex.findPlotsInBbox(WORLD_BBOX);
  const plotFeatures = plots.map((plot) => createFeature(plot.polygon, {}));
  const plotSource = createSource('plots', createPlotLayers(hasImagery), plotFeatures);
  const selectFillSources = memoizeOne(createFillSourceSelector(plots));
  const selectLabelSlots = memoizeOne(createLabelSlotSelector(plotIndex));
  const getRouteSource = memoiseSource('route', ROUTE_LAYERS, createRouteFeatures);
  const getOutlineSource = memoiseSource('outlines', OUTLINE_LAYERS, createOutlineFeatures);
  const getLabelSource = memoiseSource('labels', LABEL_LAYERS, createLabelFeatures);
  const getMarkerSource = memoiseSource('markers', MARKER_LAYERS, createMarkerFeatures);
  const getPositionSource = memoiseSource('position', POSITION_LAYERS, createPositionFeatures);

  return {
    computeSources: ({
      window,
      position,
      getPlotFill = getNoFill,
      outlines = NO_ITEMS,
      route = NO_ITEMS,
      markers = NO_ITEMS,
    }) => [
      plotSource,
      getRouteSource(route),
      getOutlineSource(outlines),
      getLabelSource(selectLabelSlots(window, route.length > 0), getPlotFill),
      getMarkerSource(markers),
      getPositionSource(position),
      ...selectFillSources(window.bbox, getPlotFill),
    ],
  };
}
