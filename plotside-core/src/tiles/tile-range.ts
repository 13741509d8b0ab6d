import type { Bbox } from '../contract/index.ts';
import { RADIANS_PER_DEGREE } from '../geometry/index.ts';

/** A Web Mercator tile in the XYZ scheme, where `y` increases southwards. */
export interface TileCoordinate {
  z: number;
  x: number;
  y: number;
}

/** A rectangle of tiles at zoom level `z`. All bounds are inclusive. */
export interface TileRange {
  z: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

function toTileIndex(worldFraction: number, z: number): number {
  return Math.max(0, Math.min(2 ** z - 1, Math.floor(worldFraction * 2 ** z)));
}

function toTileX(lon: number, z: number): number {
  return toTileIndex((lon + 180) / 360, z);
}

function toTileY(lat: number, z: number): number {
  return toTileIndex((1 - Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE)) / Math.PI) / 2, z);
}

function toLongitude(x: number, z: number): number {
  return (x / 2 ** z) * 360 - 180;
}

function toLatitude(y: number, z: number): number {
  return Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / 2 ** z))) / RADIANS_PER_DEGREE;
}

/** The tiles that cover `bbox`, one range per zoom level from `minZoom` to `maxZoom`. */
export function computeTileRanges(
  [west, south, east, north]: Bbox,
  minZoom: number,
  maxZoom: number,
): TileRange[] {
  return Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => {
    const z = minZoom + index;
    return {
      z,
      minX: toTileX(west, z),
      minY: toTileY(north, z),
      maxX: toTileX(east, z),
      maxY: toTileY(south, z),
    };
  });
}

/** A fraction of a tile, far below one pixel, that keeps a box off the neighbouring tiles. */
const EDGE_INSET = 1e-6;

export function computeTileRangeBbox({ z, minX, minY, maxX, maxY }: TileRange): Bbox {
  return [
    toLongitude(minX + EDGE_INSET, z),
    toLatitude(maxY + 1 - EDGE_INSET, z),
    toLongitude(maxX + 1 - EDGE_INSET, z),
    toLatitude(minY + EDGE_INSET, z),
  ];
}

export function listTiles(ranges: readonly TileRange[]): TileCoordinate[] {
  const tiles: TileCoordinate[] = [];
  for (const { z, minX, minY, maxX, maxY } of ranges) {
    for (let y = minY; y <= maxY; y++) {
      for (let x = minX; x <= maxX; x++) tiles.push({ z, x, y });
    }
  }
  return tiles;
}
