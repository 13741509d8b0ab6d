import type { Basemap, Bbox } from '../contract/index.ts';
import { expandBbox } from '../geometry/index.ts';
import { computeTileRanges, type TileRange } from './tile-range.ts';

export const OFFLINE_BUFFER_M = 200;

/** The area whose tiles a phone downloads: `trialBbox` plus 200 m on each side. */
export function computeOfflineArea(trialBbox: Bbox): Bbox {
  return expandBbox(trialBbox, OFFLINE_BUFFER_M);
}

/** Returns the area common to both boxes, or null if they do not overlap. */
export function intersectBboxes(left: Bbox, right: Bbox): Bbox | null {
  const west = Math.max(left[0], right[0]);
  const south = Math.max(left[1], right[1]);
  const east = Math.min(left[2], right[2]);
  const north = Math.min(left[3], right[3]);
  return west < east && south < north ? [west, south, east, north] : null;
}

/** The tiles of `basemap` within the trial's offline area, one range per zoom level. */
export function computeOfflineTileRanges(
  trialBbox: Bbox,
  basemap: Pick<Basemap, 'bounds' | 'minZoom' | 'maxZoom'>,
): TileRange[] {
  const area = intersectBboxes(computeOfflineArea(trialBbox), basemap.bounds);
  return area ? computeTileRanges(area, basemap.minZoom, basemap.maxZoom) : [];
}
