import { hash } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { Injectable } from '@nestjs/common';
import {
  ContractError,
  createNotFoundError,
  MAX_BASEMAP_BYTES,
  OFFLINE_BUFFER_M,
  type Basemap,
  type TileCoordinate,
} from '@plotside/core';
import { sql } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { getDatabaseTime } from '../database/query-helpers.ts';
import { trials } from '../database/schema/index.ts';
import { FileStorage } from '../storage/file-storage.ts';
import { receiveUpload, type UploadFormat } from '../storage/upload.ts';
import {
  getTrialRow,
  issueTrialSequence,
  matchTrial,
  type TrialKey,
} from '../trials/trial-queries.ts';
import { importMbtiles } from './mbtiles-import.ts';
import { getBasemapKey, measureOfflineBytes, readTile, type Tile } from './mbtiles.ts';

export const MBTILES_FORMAT: UploadFormat = {
  name: 'MBTiles',
  contentType: 'application/octet-stream',
  signature: Buffer.from('SQLite format 3\0'),
  maxBytes: MAX_BASEMAP_BYTES,
  errorCode: 'invalid_basemap',
};

@Injectable()
export class TilesService {
  private readonly basemapQuery;

  constructor(
    private readonly database: Database,
    private readonly storage: FileStorage,
  ) {
    this.basemapQuery = database.preparedOrm
      .select({ basemap: trials.basemap })
      .from(trials)
      .where(matchTrial({ orgId: sql.placeholder('orgId'), trialId: sql.placeholder('trialId') }))
      .prepare('select_basemap');
  }

  async storeBasemap(key: TrialKey, request: IncomingMessage): Promise<Basemap> {
    const { bbox } = await getTrialRow(this.database.orm, key);
    return this.storage.useTemporaryPath(async (importPath) => {
      const { sha256, extent } = await this.storage.useTemporaryPath(async (uploadPath) => ({
        ...(await receiveUpload(request, MBTILES_FORMAT, uploadPath)),
        extent: await importMbtiles(uploadPath, importPath),
      }));
      const offlineBytes = measureOfflineBytes(importPath, bbox, extent);
      if (offlineBytes === 0) {
        const bounds = extent.bounds.map((degrees) => degrees.toFixed(5)).join(', ');
        const message = `body: No tile is within ${OFFLINE_BUFFER_M} m of the trial (bounds: ${bounds})`;
        throw new ContractError('invalid_basemap', message);
      }
      // The same file keeps its version, so phones keep their download. Trials share no file.
      const version = hash('sha256', sha256 + key.trialId).slice(0, 32);
      const basemap = { version, ...extent, offlineBytes };
      const previous = await this.replaceBasemap(key, basemap, importPath);
      if (previous) await this.deleteUnusedFile(key, previous.version);
      return basemap;
    });
  }

  async getBasemap(key: TrialKey): Promise<Basemap> {
    const [trial] = await this.basemapQuery.execute({ ...key });
    if (!trial?.basemap)
      throw createNotFoundError('trialId', trial ? 'base map' : 'trial', key.trialId);
    return trial.basemap;
  }

  async getTile(key: TrialKey, { z, x, y }: TileCoordinate): Promise<Tile & { version: string }> {
    const { version } = await this.getBasemap(key);
    const tile = readTile(this.storage.getPath(getBasemapKey(key.orgId, version)), { z, x, y });
    if (!tile) throw createNotFoundError('z/x/y', 'tile', `${z}/${x}/${y}`);
    return { ...tile, version };
  }

  /** Returns the trial's previous base map. */
  private replaceBasemap(
    key: TrialKey,
    basemap: Basemap,
    importPath: string,
  ): Promise<Basemap | null> {
    return this.database.runTransaction(async (transaction) => {
      const sequence = await issueTrialSequence(transaction, key.orgId);
      const previousRow = await getTrialRow(transaction, key);
      await this.storage.commitFile(importPath, getBasemapKey(key.orgId, basemap.version));
      await transaction
        .update(trials)
        .set({ basemap, sequence, updatedAt: getDatabaseTime() })
        .where(matchTrial(key));
      return previousRow.basemap;
    });
  }

  private deleteUnusedFile(key: TrialKey, version: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      // Takes the lock of `replaceBasemap`, because a concurrent upload can reinstate `version`.
      await issueTrialSequence(transaction, key.orgId);
      const { basemap } = await getTrialRow(transaction, key);
      if (basemap?.version !== version)
        await this.storage.deleteFile(getBasemapKey(key.orgId, version));
    });
  }
}
