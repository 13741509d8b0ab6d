import { describe, expect, it } from 'vitest';
import { computeDistanceM } from '../../geometry/index.ts';
import {
  computeOfflineArea,
  computeOfflineTileRanges,
  computeTileRangeBbox,
  computeTileRanges,
  createBasemapStyle,
  getBasemapStyleUrl,
  listTiles,
} from '../index.ts';

const TRIAL_BBOX = [-95.31, 44.24, -95.309, 44.241];
const BASEMAP = { version: 'v1', minZoom: 16, maxZoom: 20, bounds: TRIAL_BBOX, offlineBytes: 1 };

describe('offline area', () => {
  it('extends the trial by 200 m on each side', () => {
    const [west, south, east, north] = TRIAL_BBOX;
    const area = computeOfflineArea(TRIAL_BBOX);
    expect(computeDistanceM([west, south], [area[0], south])).toBeCloseTo(200);
    expect(computeDistanceM([west, south], [west, area[1]])).toBeCloseTo(200);
    expect(computeDistanceM([east, north], [area[2], north])).toBeCloseTo(200);
    expect(computeDistanceM([east, north], [east, area[3]])).toBeCloseTo(200);
  });

  it('takes the smaller of the area and the imagery', () => {
    expect(computeOfflineTileRanges(TRIAL_BBOX, BASEMAP)).toEqual(
      computeTileRanges(TRIAL_BBOX, 16, 20),
    );
    const regionalBasemap = { ...BASEMAP, bounds: [-96, 44, -95, 45] };
    expect(computeOfflineTileRanges(TRIAL_BBOX, regionalBasemap)).toEqual(
      computeTileRanges(computeOfflineArea(TRIAL_BBOX), 16, 20),
    );
  });

  it('has no tiles when the imagery lies elsewhere', () => {
    expect(computeOfflineTileRanges(TRIAL_BBOX, { ...BASEMAP, bounds: [0, 0, 1, 1] })).toEqual([]);
  });
});

describe('tile ranges', () => {
  it('numbers tiles in the XYZ scheme', () => {
    const greenwich = [-0.0015, 51.4778, -0.0015, 51.4778];
    expect(listTiles(computeTileRanges(greenwich, 10, 10))).toEqual([{ z: 10, x: 511, y: 340 }]);
  });

  it('clamps the poles and the antimeridian to the grid', () => {
    expect(listTiles(computeTileRanges([-180, -90, 180, 90], 0, 2))).toHaveLength(1 + 4 + 16);
  });

  it('gives a range bounds that include no neighbouring tile', () => {
    for (const range of computeTileRanges(TRIAL_BBOX, 0, 26)) {
      expect(computeTileRanges(computeTileRangeBbox(range), range.z, range.z)).toEqual([range]);
    }
  });

  it('covers the bounding box at every level', () => {
    for (const range of computeTileRanges(TRIAL_BBOX, 0, 24)) {
      const [west, south, east, north] = computeTileRangeBbox(range);
      expect(west).toBeLessThanOrEqual(TRIAL_BBOX[0]);
      expect(south).toBeLessThanOrEqual(TRIAL_BBOX[1]);
      expect(east).toBeGreaterThanOrEqual(TRIAL_BBOX[2]);
      expect(north).toBeGreaterThanOrEqual(TRIAL_BBOX[3]);
    }
  });
});

describe('base map style', () => {
  it('keeps the imagery visible beyond its last level', () => {
    const style = createBasemapStyle('https://api.example', 'wheat', BASEMAP);
    expect(style.sources.basemap.maxzoom).toBe(20);
    expect(style.layers[0]).not.toHaveProperty('maxzoom');
  });

  it('escapes the trial id in URLs', () => {
    expect(getBasemapStyleUrl('https://api.example/', '26/{x}')).toBe(
      'https://api.example/tiles/26%2F%7Bx%7D/style.json',
    );
    expect(createBasemapStyle('https://api.example', 'a b', BASEMAP).sources.basemap.tiles).toEqual(
      ['https://api.example/tiles/a%20b/{z}/{x}/{y}?version=v1'],
    );
  });
});
