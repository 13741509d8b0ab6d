import { OfflineManager, type OfflinePackStatus } from '@maplibre/maplibre-react-native';
import { MAX_MAP_ZOOM } from '@plotside/core';
import type { OfflinePacks, PackStatus } from '../offline-packs';
import { setTileCredentials } from './tile-credentials';

function toPackStatus(status: OfflinePackStatus): PackStatus {
  return {
    completedRatio: status.completedResourceCount / Math.max(1, status.requiredResourceCount),
    storedBytes: status.completedTileSize,
    isComplete: status.state === 'complete',
  };
}

export function createNativeOfflinePacks(): OfflinePacks {
  return {
    async listPacks() {
      const packs = await OfflineManager.getPacks();
      return Promise.all(
        packs.map(async (pack) => ({
          id: pack.id,
          metadata: pack.metadata,
          ...toPackStatus(await pack.status()),
        })),
      );
    },
    async createPack({ styleUrl, credentials, bounds, metadata, onProgress, onError }) {
      setTileCredentials(credentials);
      // MapLibre limits the zoom range to that of the style's source.
      const pack = await OfflineManager.createPack(
        { mapStyle: styleUrl, bounds, minZoom: 0, maxZoom: MAX_MAP_ZOOM, metadata },
        (_pack, status) => onProgress(toPackStatus(status)),
        (_pack, error) => onError(new Error(error.message)),
      );
      // The download starts before the listeners are attached, and cached tiles can complete it.
      onProgress(toPackStatus(await pack.status()));
      return pack.id;
    },
    async deletePack(packId) {
      OfflineManager.removeListener(packId);
      await OfflineManager.deletePack(packId);
    },
  };
}
