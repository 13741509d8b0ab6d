import {
  computeOfflineTileRanges,
  computeTileRangeBbox,
  ContractError,
  createBasemapStyle,
  formatTimestamp,
  listTiles,
  OFFLINE_BUFFER_M,
  quoteValue,
  type Basemap,
  type TileCoordinate,
  type TileRange,
} from '@plotside/core';
import Database from 'better-sqlite3';
import {
  authenticateAdmin,
  authenticateDevice,
  BinaryBody,
  getTrial,
  throwNotFound,
  type Route,
  type RouteContext,
} from '../route.ts';
import type { StoredTrial } from '../state.ts';

const CONTENT_TYPES: Record<string, string> = {
  jpg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
};
const XYZ_TILES_SQL = `SELECT zoom_level AS z, tile_column AS x,
  (1 << zoom_level) - 1 - tile_row AS y, tile_data AS bytes FROM tiles`;
const TILE_RANGES_SQL = `SELECT z, min(x) AS minX, min(y) AS minY, max(x) AS maxX, max(y) AS maxY
  FROM (${XYZ_TILES_SQL}) GROUP BY z ORDER BY z`;

function getTileKey({ z, x, y }: TileCoordinate): string {
  return `${z}/${x}/${y}`;
}

function readMbtiles(
  body: unknown,
): Pick<StoredTrial, 'tiles'> & Pick<Basemap, 'minZoom' | 'maxZoom' | 'bounds'> {
  let database: Database.Database | undefined;
  try {
    database = new Database(Buffer.from(body instanceof Uint8Array ? body : []));
    const format = database
      .prepare("SELECT value FROM metadata WHERE name = 'format'")
      .pluck()
      .get();
    const contentType = CONTENT_TYPES[String(format)];
    if (!contentType) throw new Error(`format is ${quoteValue(format)}`);
    const ranges = database.prepare<[], TileRange>(TILE_RANGES_SQL).all();
    const deepestRange = ranges.at(-1);
    if (!deepestRange) throw new Error('it has no tiles');
    const rows = database.prepare<[], TileCoordinate & { bytes: Buffer }>(XYZ_TILES_SQL).all();
    return {
      tiles: new Map(rows.map((row) => [getTileKey(row), { contentType, bytes: row.bytes }])),
      minZoom: ranges[0]!.z,
      maxZoom: deepestRange.z,
      bounds: computeTileRangeBbox(deepestRange),
    };
  } catch (error) {
    throw new ContractError(
      'invalid_basemap',
      `body: Not a raster MBTiles file (${(error as Error).message})`,
    );
  } finally {
    database?.close();
  }
}

function storeBasemap(context: RouteContext, trialId: string): Basemap {
  const organisation = authenticateAdmin(context);
  const stored = getTrial(organisation, trialId);
  const { tiles, ...extent } = readMbtiles(context.body);
  const offlineBytes = listTiles(computeOfflineTileRanges(stored.trial.bbox, extent)).reduce(
    (total, tile) => total + (tiles.get(getTileKey(tile))?.bytes.length ?? 0),
    0,
  );
  if (offlineBytes === 0) {
    throw new ContractError(
      'invalid_basemap',
      `body: No tile is within ${OFFLINE_BUFFER_M} m of the trial`,
    );
  }
  const basemap = { version: context.createId(), ...extent, offlineBytes };
  stored.tiles = tiles;
  stored.trial = { ...stored.trial, basemap, updatedAt: formatTimestamp(context.nowMs) };
  stored.sequence = ++organisation.trialSequence;
  return basemap;
}

export const TILE_ROUTES: Route[] = [
  { method: 'PUT', path: '/admin/trials/{id}/basemap', handle: storeBasemap },
  {
    method: 'GET',
    path: '/tiles/{trialId}/style.json',
    handle(context, trialId) {
      const { basemap } = getTrial(authenticateDevice(context).organisation, trialId).trial;
      if (!basemap) return throwNotFound('trialId', 'base map', trialId);
      return createBasemapStyle(context.origin, trialId, basemap);
    },
  },
  {
    method: 'GET',
    path: '/tiles/{trialId}/{z}/{x}/{y}',
    handle(context, trialId, ...coordinates) {
      const { tiles } = getTrial(authenticateDevice(context).organisation, trialId);
      const key = coordinates.join('/');
      const { contentType, bytes } = tiles.get(key) ?? throwNotFound('z/x/y', 'tile', key);
      return new BinaryBody(contentType, bytes);
    },
  },
];
