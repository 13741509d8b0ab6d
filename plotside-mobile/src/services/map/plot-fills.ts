import {
  computeBbox,
  getExteriorRing,
  intersectBboxes,
  type Bbox,
  type Plot,
} from '@plotside/core';
import type { MapSource } from '../../adapters/map-view';
import { createFeature, createSource } from './map-features';
import { createPlotFillLayer, PLOT_EDGE_LAYER_ID } from './map-layers';

/** A save hands MapLibre one chunk again, so this bounds its cost whatever the trial's size. */
const CHUNK_PLOT_COUNT = 256;

export interface PlotFill {
  color: string;
  opacity: number;
  /** A symbol or short value drawn with the label, so that colour is never the only signal. */
  mark: string;
}

/** Returns null for a plot that stays unfilled. A new function identity makes the map ask again. */
export type GetPlotFill = (plot: Plot) => PlotFill | null;

interface FillChunk {
  bbox: Bbox;
  /** Returns the same object until a fill in the chunk changes, and null while it has none. */
  computeSource(getPlotFill: GetPlotFill): MapSource | null;
}

function createFillChunk(sourceId: string, plots: readonly Plot[]): FillChunk {
  const layers = [createPlotFillLayer(sourceId)];
  let lastGetPlotFill: GetPlotFill | null = null;
  let lastFills: (PlotFill | null)[] = [];
  let source: MapSource | null = null;

  return {
    bbox: computeBbox(plots.flatMap((plot) => getExteriorRing(plot.polygon))),
    computeSource(getPlotFill) {
      if (getPlotFill === lastGetPlotFill) return source;
      lastGetPlotFill = getPlotFill;
      const fills = plots.map(getPlotFill);
      const isUnchanged = fills.every(
        (fill, index) =>
          fill?.color === lastFills[index]?.color && fill?.opacity === lastFills[index]?.opacity,
      );
      if (isUnchanged) return source;

      lastFills = fills;
      const features = plots.flatMap((plot, index) => {
        const fill = fills[index];
        return fill
          ? createFeature(plot.polygon, { color: fill.color, opacity: fill.opacity })
          : [];
      });
      source =
        features.length > 0
          ? { ...createSource(sourceId, layers, features), beforeLayerId: PLOT_EDGE_LAYER_ID }
          : null;
      return source;
    },
  };
}

/**
 * Splits `plots`, in which neighbours on the ground should be near each other, into sources of a
 * fixed size. The returned function gives those that have a filled plot and intersect `bbox`.
 */
export function createFillSourceSelector(
  plots: readonly Plot[],
): (bbox: Bbox, getPlotFill: GetPlotFill) => MapSource[] {
  const chunks: FillChunk[] = [];
  for (let start = 0; start < plots.length; start += CHUNK_PLOT_COUNT) {
    chunks.push(
      createFillChunk(`fills-${chunks.length}`, plots.slice(start, start + CHUNK_PLOT_COUNT)),
    );
  }
  return (bbox, getPlotFill) =>
    chunks
      .filter((chunk) => intersectBboxes(chunk.bbox, bbox))
      .flatMap((chunk) => chunk.computeSource(getPlotFill) ?? []);
}
