import { computeTileRanges, listTiles, type BasemapStyle } from '@plotside/core';
import type { AxiosInstance } from 'axios';
import type {
  OfflinePacks,
  PackRequest,
  StoredPack,
} from '@plotside/mobile/src/adapters/offline-packs';
import { createTileHeaders, fetchTile } from './tile-requests.ts';

const CACHE_NAME_PREFIX = 'plotside-pack-';
const PACK_RECORD_URL = '/pack.json';
const CONCURRENT_REQUEST_COUNT = 6;

/** Keeps each pack in a cache of the Cache API, where the browser's map view looks first. */
export function createBrowserOfflinePacks(http: AxiosInstance): OfflinePacks {
  const controllers = new Map<string, AbortController>();

  async function downloadTiles(
    pack: StoredPack,
    cache: Cache,
    request: PackRequest,
    signal: AbortSignal,
  ): Promise<void> {
    const { styleUrl, credentials, bounds } = request;
    const headers = createTileHeaders(styleUrl, credentials);
    const style = (await http.get<BasemapStyle>(styleUrl, { headers, signal })).data;
    const { tiles, minzoom, maxzoom } = style.sources.basemap;
    const pendingUrls = listTiles(computeTileRanges(bounds, minzoom, maxzoom)).map(({ z, x, y }) =>
      tiles[0].replace('{z}/{x}/{y}', `${z}/${x}/${y}`),
    );
    const tileCount = pendingUrls.length;
    let completedCount = 0;
    let storedBytes = 0;

    async function downloadPendingTiles(): Promise<void> {
      for (let url = pendingUrls.pop(); url; url = pendingUrls.pop()) {
        const bytes = await fetchTile(http, url, {
          headers: createTileHeaders(url, credentials),
          signal,
        });
        await cache.put(url, new Response(bytes));
        storedBytes += bytes.byteLength;
        request.onProgress({
          completedRatio: ++completedCount / tileCount,
          storedBytes,
          isComplete: false,
        });
      }
    }

    await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, downloadPendingTiles));
    const status = { completedRatio: 1, storedBytes, isComplete: true };
    await cache.put(PACK_RECORD_URL, Response.json({ ...pack, ...status }));
    request.onProgress(status);
  }

  return {
    async listPacks() {
      const records = await Promise.all(
        (await caches.keys())
          .filter((cacheName) => cacheName.startsWith(CACHE_NAME_PREFIX))
          .map((cacheName) => caches.match(PACK_RECORD_URL, { cacheName })),
      );
      return Promise.all(
        records.flatMap((record) => (record?.json() as Promise<StoredPack>) ?? []),
      );
    },
    async createPack(request) {
      const id = `${CACHE_NAME_PREFIX}${crypto.randomUUID()}`;
      const { metadata } = request;
      const pack = { id, metadata, completedRatio: 0, storedBytes: 0, isComplete: false };
      const cache = await caches.open(id);
      await cache.put(PACK_RECORD_URL, Response.json(pack));
      const controller = new AbortController();
      controllers.set(id, controller);
      downloadTiles(pack, cache, request, controller.signal).catch(request.onError);
      return id;
    },
    async deletePack(packId) {
      controllers.get(packId)?.abort();
      controllers.delete(packId);
      await caches.delete(packId);
    },
  };
}
