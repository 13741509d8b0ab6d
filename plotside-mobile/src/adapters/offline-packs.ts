import type { Bbox } from '@plotside/core';
import type { TileCredentials } from './map-view';

export interface PackStatus {
  /** From 0 to 1. */
  completedRatio: number;
  /** Size of the tiles alone. */
  storedBytes: number;
  isComplete: boolean;
}

export interface StoredPack extends PackStatus {
  id: string;
  metadata: unknown;
}

export interface PackRequest {
  styleUrl: string;
  credentials: TileCredentials;
  bounds: Bbox;
  /** Stored with the pack as JSON. */
  metadata: Record<string, unknown>;
  onProgress(status: PackStatus): void;
  /** A request failed. The pack stays incomplete, and may go on retrying until it is deleted. */
  onError(error: Error): void;
}

/** Tiles that the map view finds by URL without a network. */
export interface OfflinePacks {
  /** Includes packs whose download was interrupted. */
  listPacks(): Promise<StoredPack[]>;
  /** Starts downloading every zoom level of the style's tiles within `bounds`. Returns the pack id. */
  createPack(request: PackRequest): Promise<string>;
  /** Stops any download and frees the pack's storage. */
  deletePack(packId: string): Promise<void>;
}
