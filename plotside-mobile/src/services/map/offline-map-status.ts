import { computeOfflineArea, intersectBboxes, type Bbox, type Trial } from '@plotside/core';
import { containsBbox } from './map-window';

/** What a pack must hold for a trial's imagery to show without a network. */
export interface PackCoverage {
  basemapVersion: string;
  bounds: Bbox;
}

export interface TrialPack extends PackCoverage {
  id: string;
  storedBytes: number;
}

export type DownloadFailure = 'network' | 'storage';

/** Each map is keyed by trial id. */
export interface OfflineMapState {
  isLoaded: boolean;
  packs: ReadonlyMap<string, TrialPack>;
  downloadRatios: ReadonlyMap<string, number>;
  failures: ReadonlyMap<string, DownloadFailure>;
}

export interface OfflineMapStatus {
  kind: 'loading' | 'no-imagery' | 'missing' | 'downloading' | 'outdated' | 'ready';
  estimatedBytes: number;
  storedBytes: number;
  /** From 0 to 1 while downloading. */
  downloadRatio: number;
  /** Why the last download stopped, unless it was cancelled. */
  failure: DownloadFailure | null;
}

/** Null when the trial has no imagery within its offline area. */
export function computeRequiredCoverage({ bbox, basemap }: Trial): PackCoverage | null {
  if (!basemap || basemap.offlineBytes === 0) return null;
  const bounds = intersectBboxes(computeOfflineArea(bbox), basemap.bounds);
  return bounds && { basemapVersion: basemap.version, bounds };
}

function computeStatusKind(state: OfflineMapState, trial: Trial): OfflineMapStatus['kind'] {
  const required = computeRequiredCoverage(trial);
  const pack = state.packs.get(trial.id);
  if (state.downloadRatios.has(trial.id)) return 'downloading';
  if (!required) return 'no-imagery';
  if (!state.isLoaded) return 'loading';
  if (!pack) return 'missing';
  const isCurrent =
    pack.basemapVersion === required.basemapVersion && containsBbox(pack.bounds, required.bounds);
  return isCurrent ? 'ready' : 'outdated';
}

export function computeOfflineMapStatus(state: OfflineMapState, trial: Trial): OfflineMapStatus {
  return {
    kind: computeStatusKind(state, trial),
    estimatedBytes: trial.basemap?.offlineBytes ?? 0,
    storedBytes: state.packs.get(trial.id)?.storedBytes ?? 0,
    downloadRatio: state.downloadRatios.get(trial.id) ?? 0,
    failure: state.failures.get(trial.id) ?? null,
  };
}
