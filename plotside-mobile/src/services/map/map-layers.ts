import type { TargetSource } from '@plotside/core';
import { colors, fontSizes } from '@plotside/core/tokens';
import type { MapLayer } from '../../adapters/map-view';
import { FONT_FAMILIES } from '../../constants/typography';

type LayerOfType<Type extends MapLayer['type']> = Extract<MapLayer, { type: Type }>;
type LayerBase = Pick<LayerOfType<'line'>, 'id' | 'source' | 'filter'>;

export const PLOT_EDGE_LAYER_ID = 'plot-edge';

/** Every label is placed by the app, so MapLibre's collision detection is switched off. */
const TEXT_LAYOUT: LayerOfType<'symbol'>['layout'] = {
  'text-font': [FONT_FAMILIES.medium],
  'text-allow-overlap': true,
  'text-ignore-placement': true,
};

const TEXT_PAINT: LayerOfType<'symbol'>['paint'] = {
  'text-color': colors.ink.primary,
  'text-halo-color': colors.card,
  'text-halo-width': 1.5,
};

/** Only a proposal has a blue outline, so no other target can pass for one. */
const OUTLINE_PAINTS: Record<TargetSource, LayerOfType<'line'>['paint']> = {
  proposal: { 'line-color': colors.brand.fill, 'line-width': 4 },
  order: { 'line-color': colors.ink.primary, 'line-width': 4, 'line-dasharray': [2, 1.25] },
  tapped: { 'line-color': colors.ink.primary, 'line-width': 4 },
  gathered: { 'line-color': colors.ink.primary, 'line-width': 2.5 },
};

/** Identifies a layer that draws the features of `source` whose `part` property is `part`. */
function selectPart(source: string, part: string, idSuffix: string = ''): LayerBase {
  return { id: `${source}-${part}${idSuffix}`, source, filter: ['==', ['get', 'part'], part] };
}

function createLineLayer(base: LayerBase, paint: LayerOfType<'line'>['paint']): MapLayer {
  return { ...base, type: 'line', layout: { 'line-join': 'round' }, paint };
}

/** A line over a wider white one, which keeps it visible on dark imagery. */
function createCasedLineLayers(base: LayerBase, paint: LayerOfType<'line'>['paint']): MapLayer[] {
  const casingPaint = {
    'line-color': colors.card,
    'line-width': Number(paint?.['line-width']) + 3,
  };
  return [
    createLineLayer({ ...base, id: `${base.id}-casing` }, casingPaint),
    createLineLayer(base, paint),
  ];
}

function createFillLayer(base: LayerBase, paint: LayerOfType<'fill'>['paint']): MapLayer {
  return { ...base, type: 'fill', paint: { 'fill-antialias': false, ...paint } };
}

function createDotLayer(base: LayerBase, color: string, radius: number): MapLayer {
  return {
    ...base,
    type: 'circle',
    paint: {
      'circle-color': color,
      'circle-radius': radius,
      'circle-stroke-color': colors.card,
      'circle-stroke-width': 3,
    },
  };
}

function createEdgeLayer(id: string, color: string, extraWidth: number): MapLayer {
  return createLineLayer(
    { id, source: 'plots' },
    {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], 15, 0.3, 22, 1.5 + extraWidth],
    },
  );
}

/** Over imagery, plots are transparent, and their edges show on dark crops and missing tiles alike. */
export function createPlotLayers(hasImagery: boolean): MapLayer[] {
  const baseLayer = hasImagery
    ? createEdgeLayer('plot-base', colors.card, 3)
    : createFillLayer({ id: 'plot-base', source: 'plots' }, { 'fill-color': colors.divider });
  return [baseLayer, createEdgeLayer(PLOT_EDGE_LAYER_ID, colors.ink.tertiary, 0)];
}

export function createPlotFillLayer(source: string): MapLayer {
  return createFillLayer(
    { id: source, source },
    { 'fill-color': ['get', 'color'], 'fill-opacity': ['get', 'opacity'] },
  );
}

export const ROUTE_LAYERS: MapLayer[] = [
  ...createCasedLineLayers(selectPart('route', 'line'), {
    'line-color': colors.ink.primary,
    'line-width': 3,
  }),
  {
    ...selectPart('route', 'line', '-arrows'),
    type: 'symbol',
    layout: {
      ...TEXT_LAYOUT,
      'symbol-placement': 'line',
      'symbol-spacing': 56,
      'text-field': '>',
      'text-size': fontSizes.hero,
      'text-keep-upright': false,
    },
    paint: TEXT_PAINT,
  },
  createDotLayer(selectPart('route', 'start'), colors.ink.primary, 10),
];

export const OUTLINE_LAYERS: MapLayer[] = [
  createFillLayer(selectPart('outlines', 'gathered', '-fill'), {
    'fill-color': colors.brand.fill,
    'fill-opacity': 0.35,
  }),
  ...Object.entries(OUTLINE_PAINTS).flatMap(([source, paint]) =>
    createCasedLineLayers(selectPart('outlines', source), paint),
  ),
];

export const LABEL_LAYERS: MapLayer[] = [
  {
    id: 'labels',
    source: 'labels',
    type: 'symbol',
    layout: {
      ...TEXT_LAYOUT,
      'text-field': ['get', 'text'],
      'text-size': ['get', 'fontSize'],
      'text-rotate': ['get', 'rotationDeg'],
      'text-max-width': 100,
    },
    paint: TEXT_PAINT,
  },
];

export const MARKER_LAYERS: MapLayer[] = [
  createDotLayer(selectPart('markers', 'option'), colors.ink.secondary, 6),
  createDotLayer(selectPart('markers', 'done'), colors.success.fill, 8),
  createDotLayer(selectPart('markers', 'selected'), colors.warning.fill, 11),
];

export const POSITION_LAYERS: MapLayer[] = [
  createFillLayer(selectPart('position', 'accuracy'), {
    'fill-color': colors.brand.fill,
    'fill-opacity': 0.16,
  }),
  ...createCasedLineLayers(selectPart('position', 'accuracy', '-edge'), {
    'line-color': colors.brand.fill,
    'line-width': 1,
  }),
  createDotLayer(selectPart('position', 'fresh'), colors.brand.fill, 7),
  createDotLayer(selectPart('position', 'stale'), colors.ink.tertiary, 5),
];
