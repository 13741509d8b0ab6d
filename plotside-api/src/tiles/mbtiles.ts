import {
  computeOfflineTileRanges,
  type Basemap,
  type Bbox,
  type TileCoordinate,
} from '@plotside/core';
import Sqlite from 'better-sqlite3';

export type BasemapExtent = Pick<Basemap, 'bounds' | 'minZoom' | 'maxZoom'>;

/** The media type of `tile_data` by its signature, or NULL if it is not a raster image. */
export const TILE_CONTENT_TYPE_SQL = `CASE
  WHEN substr(tile_data, 1, 4) = x'89504E47' THEN 'image/png'
  WHEN substr(tile_data, 1, 3) = x'FFD8FF' THEN 'image/jpeg'
  WHEN substr(tile_data, 9, 4) = x'57454250' THEN 'image/webp'
END`;

export interface Tile {
  bytes: Buffer;
  contentType: string;
}

export function getBasemapKey(orgId: string, version: string): string {
  return `basemaps/${orgId}/${version}.mbtiles`;
}

export function readMbtiles<Result>(
  filePath: string,
  callback: (database: Sqlite.Database) => Result,
): Result {
  const database = new Sqlite(filePath, { readonly: true });
  try {
    return callback(database);
  } finally {
    database.close();
  }
}

// MBTiles counts rows from the south, so `tile_row` is `2^z - 1 - y`.

export function readTile(filePath: string, coordinate: TileCoordinate): Tile | undefined {
  return readMbtiles(filePath, (database) =>
    database
      .prepare<TileCoordinate, Tile>(
        `SELECT tile_data AS bytes, ${TILE_CONTENT_TYPE_SQL} AS contentType FROM tiles
        WHERE zoom_level = :z AND tile_column = :x AND tile_row = (1 << :z) - 1 - :y`,
      )
      .get(coordinate),
  );
}

export function measureOfflineBytes(
  filePath: string,
  trialBbox: Bbox,
  extent: BasemapExtent,
): number {
  return readMbtiles(filePath, (database) => {
    const statement = database
      .prepare(
        `SELECT total(length(tile_data)) FROM tiles
        WHERE zoom_level = :z AND tile_column BETWEEN :minX AND :maxX
          AND (1 << :z) - 1 - tile_row BETWEEN :minY AND :maxY`,
      )
      .pluck();
    return computeOfflineTileRanges(trialBbox, extent).reduce(
      (total, range) => total + Number(statement.get(range)),
      0,
    );
  });
}
