import { execFile, type ExecFileException } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import {
  computeTileRangeBbox,
  ContractError,
  MAX_BASEMAP_BYTES,
  MAX_TILE_ZOOM,
  type TileRange,
} from '@plotside/core';
import { readMbtiles, TILE_CONTENT_TYPE_SQL, type BasemapExtent } from './mbtiles.ts';

const COPY_SCRIPT_PATH = fileURLToPath(new URL('copy-tiles.js', import.meta.url));
const COPY_TIMEOUT_MS = 4 * 60_000;
const PAGE_BYTES = 4096;

/** SQLite reports a violated constraint by its name, so each name states the requirement. */
const TARGET_SCHEMA_SQL = `
  PRAGMA page_size = ${PAGE_BYTES};
  PRAGMA max_page_count = ${(2 * MAX_BASEMAP_BYTES) / PAGE_BYTES};
  CREATE TABLE tiles (
    zoom_level INTEGER NOT NULL
      CONSTRAINT "zoom_level must be from 0 to ${MAX_TILE_ZOOM}"
      CHECK (zoom_level BETWEEN 0 AND ${MAX_TILE_ZOOM}),
    tile_column INTEGER NOT NULL,
    tile_row INTEGER NOT NULL,
    tile_data BLOB NOT NULL
      CONSTRAINT "each tile must be a PNG, JPEG or WebP image"
      CHECK (${TILE_CONTENT_TYPE_SQL} IS NOT NULL),
    CONSTRAINT "each tile must be on the Web Mercator grid"
      CHECK (min(tile_column, tile_row) >= 0 AND max(tile_column, tile_row) < 1 << zoom_level),
    UNIQUE (zoom_level, tile_column, tile_row) ON CONFLICT REPLACE
  ) STRICT`;

const TILE_RANGES_SQL = `
  SELECT zoom_level AS z, min(tile_column) AS minX, max(tile_column) AS maxX,
    (1 << zoom_level) - 1 - max(tile_row) AS minY, (1 << zoom_level) - 1 - min(tile_row) AS maxY
  FROM tiles GROUP BY z ORDER BY z`;

function createBasemapError(reason: string): ContractError {
  return new ContractError('invalid_basemap', `body: Not a usable raster MBTiles file (${reason})`);
}

/**
 * Copies the tiles of an uploaded MBTiles file into a validated, indexed table at `targetPath`.
 * The upload's `tiles` can be a view that runs any query, so it is read only by a child process,
 * which blocks no request and can be killed.
 */
export async function importMbtiles(
  sourcePath: string,
  targetPath: string,
): Promise<BasemapExtent> {
  const { stdout: refusalReason } = await promisify(execFile)(
    process.execPath,
    [COPY_SCRIPT_PATH, sourcePath, targetPath, TARGET_SCHEMA_SQL],
    { timeout: COPY_TIMEOUT_MS, killSignal: 'SIGKILL' },
  ).catch((error: ExecFileException) => {
    throw error.killed ? createBasemapError(`not read within ${COPY_TIMEOUT_MS} ms`) : error;
  });
  if (refusalReason) throw createBasemapError(refusalReason);

  const ranges = readMbtiles(targetPath, (database) =>
    database.prepare<[], TileRange>(TILE_RANGES_SQL).all(),
  );
  const [firstRange] = ranges;
  const lastRange = ranges.at(-1);
  if (!firstRange || !lastRange) throw createBasemapError('it has no tiles');
  return { minZoom: firstRange.z, maxZoom: lastRange.z, bounds: computeTileRangeBbox(lastRange) };
}
