import {
  BASEMAP_TILE_SIZE,
  computeBbox,
  computeTileRangeBbox,
  computeTileRanges,
  listTiles,
  type Bbox,
  type TileCoordinate,
} from '@plotside/core';
import Database from 'better-sqlite3';
import jpeg from 'jpeg-js';
import { createAerialScene, type Rgb } from './aerial-scene.ts';
import { createFieldFrame, type LayoutOptions } from './layout-generator.ts';

const MIN_ZOOM = 16;
/** How far the imagery extends beyond the plots, like a drone survey. */
const MARGIN_M = 30;
const JPEG_QUALITY = 70;

/** `getColour` takes fractions of the image's side, from its top left corner. */
export function renderSquareJpeg(sizePx: number, getColour: (x: number, y: number) => Rgb): Buffer {
  const data = Buffer.alloc(sizePx * sizePx * 4);
  for (let y = 0, offset = 0; y < sizePx; y++) {
    for (let x = 0; x < sizePx; x++, offset += 4) {
      const colour = getColour((x + 0.5) / sizePx, (y + 0.5) / sizePx);
      data[offset] = colour[0];
      data[offset + 1] = colour[1];
      data[offset + 2] = colour[2];
    }
  }
  return jpeg.encode({ data, width: sizePx, height: sizePx }, JPEG_QUALITY).data;
}

/** Serialises XYZ tiles as an MBTiles file, whose rows count from the south. */
export function createMbtiles(
  metadata: Record<string, string | number | Bbox>,
  tiles: (TileCoordinate & { bytes: Uint8Array })[],
): Buffer {
  const database = new Database(':memory:');
  database.exec(`
    CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);
    CREATE TABLE tiles (
      zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB,
      PRIMARY KEY (zoom_level, tile_column, tile_row)
    );
  `);
  const insertMetadata = database.prepare('INSERT INTO metadata VALUES (?, ?)');
  const insertTile = database.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  for (const [name, value] of Object.entries(metadata)) insertMetadata.run(name, String(value));
  for (const { z, x, y, bytes } of tiles) insertTile.run(z, x, 2 ** z - 1 - y, bytes);
  const file = database.serialize();
  database.close();
  return file;
}

/** Renders aerial imagery of `layout` as a raster MBTiles file. */
export function generateBasemap(layout: LayoutOptions, maxZoom: number): Buffer {
  const frame = createFieldFrame(layout);
  const getSceneColour = createAerialScene(layout);
  const bounds = computeBbox(
    [-MARGIN_M, layout.rowCount * frame.rowPitchM + MARGIN_M].flatMap((acrossM) =>
      [-MARGIN_M, layout.rangeCount * frame.rangePitchM + MARGIN_M].map((alongM) =>
        frame.toLonLat([acrossM, alongM]),
      ),
    ),
  );

  // Within one tile, Web Mercator is an affine transformation of the field's axes.
  const renderTile = ({ z, x, y }: TileCoordinate): Buffer => {
    const [west, south, east, north] = computeTileRangeBbox({
      z,
      minX: x,
      maxX: x,
      minY: y,
      maxY: y,
    });
    const [acrossM, alongM] = frame.toFieldPoint([west, north]);
    const right = frame.toFieldPoint([east, north]);
    const bottom = frame.toFieldPoint([west, south]);
    return renderSquareJpeg(BASEMAP_TILE_SIZE, (xFraction, yFraction) =>
      getSceneColour(
        acrossM + (right[0] - acrossM) * xFraction + (bottom[0] - acrossM) * yFraction,
        alongM + (right[1] - alongM) * xFraction + (bottom[1] - alongM) * yFraction,
      ),
    );
  };

  return createMbtiles(
    { name: 'Aerial survey', format: 'jpg', bounds, minzoom: MIN_ZOOM, maxzoom: maxZoom },
    listTiles(computeTileRanges(bounds, MIN_ZOOM, maxZoom)).map((tile) => ({
      ...tile,
      bytes: renderTile(tile),
    })),
  );
}
