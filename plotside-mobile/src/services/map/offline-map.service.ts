import { bboxSchema, getBasemapStyleUrl, getTileUrlPrefix, type Trial } from '@plotside/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { TileCredentials } from '../../adapters/map-view';
import type { OfflinePacks } from '../../adapters/offline-packs';
import {
  computeRequiredCoverage,
  type DownloadFailure,
  type OfflineMapState,
  type PackCoverage,
  type TrialPack,
} from './offline-map-status';

/** A download leaves at least this much free, so that it cannot stop entries from being saved. */
const RESERVED_BYTES = 100_000_000;

const packMetadataSchema = z.object({
  orgId: z.string(),
  trialId: z.string(),
  basemapVersion: z.string(),
  bounds: bboxSchema,
});

/** One organisation's downloaded imagery. No method rejects. */
export interface OfflineMapService {
  store: StoreApi<OfflineMapState>;
  /** Reads the stored packs. Deletes interrupted ones, and those of trials that need none. */
  loadPacks(trials: readonly Trial[]): Promise<void>;
  /** An outdated pack is kept until its replacement is complete. */
  downloadMap(trial: Trial): Promise<void>;
  cancelDownload(trialId: string): void;
  removeMap(trialId: string): Promise<void>;
}

interface OfflineMapOptions {
  offlinePacks: OfflinePacks;
  apiUrl: string;
  device: { orgId: string; token: string };
  getFreeBytes(): Promise<number>;
  reportError(error: unknown): void;
}

type DownloadOutcome = { storedBytes: number } | DownloadFailure | 'cancelled';

export function createTileCredentials(apiUrl: string, token: string): TileCredentials {
  return { urlPrefix: getTileUrlPrefix(apiUrl), token };
}

/** Returns a copy of `map` with `key` set to `value`, or without it if `value` is null. */
function updateEntry<Value>(
  map: ReadonlyMap<string, Value>,
  key: string,
  value: Value | null,
): Map<string, Value> {
  const copy = new Map(map);
  if (value === null) copy.delete(key);
  else copy.set(key, value);
  return copy;
}

export function createOfflineMapService(options: OfflineMapOptions): OfflineMapService {
  const { offlinePacks, apiUrl, device, reportError } = options;
  const store = createStore<OfflineMapState>(() => ({
    isLoaded: false,
    packs: new Map(),
    downloadRatios: new Map(),
    failures: new Map(),
  }));
  /** The function that ends each running download, by trial id. */
  const outcomeResolvers = new Map<string, (outcome: DownloadOutcome) => void>();

  async function replacePack(trialId: string, pack: TrialPack | null): Promise<void> {
    const previousPack = store.getState().packs.get(trialId);
    store.setState(({ packs }) => ({ packs: updateEntry(packs, trialId, pack) }));
    if (previousPack && previousPack.id !== pack?.id)
      await offlinePacks.deletePack(previousPack.id);
  }

  function setDownloadState(
    trialId: string,
    ratio: number | null,
    failure: DownloadFailure | null,
  ): void {
    store.setState(({ downloadRatios, failures }) => ({
      downloadRatios: updateEntry(downloadRatios, trialId, ratio),
      failures: updateEntry(failures, trialId, failure),
    }));
  }

  async function loadPacks(trials: readonly Trial[]): Promise<void> {
    for (const { id, metadata, isComplete, storedBytes } of await offlinePacks.listPacks()) {
      const { data } = packMetadataSchema.safeParse(metadata);
      if (data?.orgId !== device.orgId || outcomeResolvers.has(data.trialId)) continue;
      const isNeeded = trials.some(
        (trial) => trial.id === data.trialId && trial.basemap && !trial.archived,
      );
      if (isComplete && isNeeded) await replacePack(data.trialId, { ...data, id, storedBytes });
      else await offlinePacks.deletePack(id);
    }
  }

  async function downloadPack(
    trial: Trial,
    coverage: PackCoverage,
  ): Promise<DownloadFailure | null> {
    const pendingOutcome = new Promise<DownloadOutcome>((resolve) =>
      outcomeResolvers.set(trial.id, resolve),
    );
    const resolveOutcome = outcomeResolvers.get(trial.id)!;
    const requiredBytes = (trial.basemap?.offlineBytes ?? 0) + RESERVED_BYTES;
    if ((await options.getFreeBytes()) < requiredBytes) return 'storage';

    const id = await offlinePacks.createPack({
      // MapLibre reuses a stored style for the same URL, which would name the previous imagery.
      styleUrl: `${getBasemapStyleUrl(apiUrl, trial.id)}?version=${encodeURIComponent(coverage.basemapVersion)}`,
      credentials: createTileCredentials(apiUrl, device.token),
      bounds: coverage.bounds,
      metadata: { orgId: device.orgId, trialId: trial.id, ...coverage },
      onProgress({ completedRatio, storedBytes, isComplete }) {
        if (outcomeResolvers.get(trial.id) !== resolveOutcome) return;
        setDownloadState(trial.id, completedRatio, null);
        // A captive portal's page in place of the style gives a complete pack without tiles.
        if (isComplete) resolveOutcome(storedBytes > 0 ? { storedBytes } : 'network');
      },
      onError: () => resolveOutcome('network'),
    });
    const outcome = await pendingOutcome;
    if (typeof outcome === 'object') {
      await replacePack(trial.id, { id, ...coverage, ...outcome });
      return null;
    }
    await offlinePacks.deletePack(id);
    return outcome === 'cancelled' ? null : outcome;
  }

  return {
    store,
    async loadPacks(trials) {
      await loadPacks(trials).catch(reportError);
      store.setState({ isLoaded: true });
    },
    async downloadMap(trial) {
      const coverage = computeRequiredCoverage(trial);
      if (!coverage || outcomeResolvers.has(trial.id)) return;
      setDownloadState(trial.id, 0, null);
      const failure = await downloadPack(trial, coverage).catch((error: unknown) => {
        reportError(error);
        return 'storage' as const;
      });
      outcomeResolvers.delete(trial.id);
      setDownloadState(trial.id, null, failure);
    },
    cancelDownload: (trialId) => outcomeResolvers.get(trialId)?.('cancelled'),
    removeMap: (trialId) => replacePack(trialId, null).catch(reportError),
  };
}
