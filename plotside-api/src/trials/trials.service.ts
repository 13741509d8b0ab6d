import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import type {
  Basemap,
  Bbox,
  PublishTrialRequest,
  PublishTrialResponse,
  Trial,
  TrialDetail,
  TrialSyncPage,
} from '@plotside/core';
import { planTrialPublication } from '@plotside/core/layout';
import { and, eq, gt } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { getDatabaseTime } from '../database/query-helpers.ts';
import { trials } from '../database/schema/index.ts';
import { FileStorage } from '../storage/file-storage.ts';
import { getBasemapKey, measureOfflineBytes } from '../tiles/mbtiles.ts';
import {
  findTrialRow,
  getTrialRow,
  issueTrialSequence,
  readTrialDetail,
  replacePlotsAndTraits,
  toTrial,
  type TrialKey,
} from './trial-queries.ts';

const MAX_PAGE_TRIAL_COUNT = 50;
/** A page ends with the trial that takes it to this many plots. */
const PAGE_PLOT_COUNT = 5_000;

@Injectable()
export class TrialsService {
  constructor(
    private readonly database: Database,
    private readonly storage: FileStorage,
  ) {}

  /** In order of first publication, which republishing does not change. */
  async listTrials(orgId: string): Promise<Trial[]> {
    const rows = await this.database.orm
      .select()
      .from(trials)
      .where(eq(trials.orgId, orgId))
      .orderBy(trials.createdAt, trials.id);
    return rows.map(toTrial);
  }

  getTrialDetail(key: TrialKey): Promise<TrialDetail> {
    return this.database.readSnapshot(async (snapshot) =>
      readTrialDetail(snapshot, await getTrialRow(snapshot, key)),
    );
  }

  listChangedTrials(
    orgId: string,
    afterSequence: number,
  ): Promise<Omit<TrialSyncPage, 'members' | 'serverEpoch'>> {
    return this.database.readSnapshot(async (snapshot) => {
      const rows = await snapshot
        .select()
        .from(trials)
        .where(and(eq(trials.orgId, orgId), gt(trials.sequence, afterSequence)))
        .orderBy(trials.sequence)
        .limit(MAX_PAGE_TRIAL_COUNT + 1);
      const details: TrialDetail[] = [];
      let plotCount = 0;
      for (const row of rows.slice(0, MAX_PAGE_TRIAL_COUNT)) {
        const detail = await readTrialDetail(snapshot, row);
        details.push(detail);
        plotCount += detail.plots.length;
        if (plotCount >= PAGE_PLOT_COUNT) break;
      }
      return {
        trials: details.map((detail) => detail.trial),
        plots: details.flatMap((detail) => detail.plots),
        traits: details.flatMap((detail) => detail.traits),
        cursor: String(rows[details.length - 1]?.sequence ?? afterSequence),
        hasMore: details.length < rows.length,
      };
    });
  }

  publishTrial(key: TrialKey, request: PublishTrialRequest): Promise<PublishTrialResponse> {
    return this.database.runTransaction(async (transaction) => {
      const sequence = await issueTrialSequence(transaction, key.orgId);
      const previousRow = await findTrialRow(transaction, key);
      const previous = previousRow && (await readTrialDetail(transaction, previousRow));
      const publication = planTrialPublication({ ...key, request, previous });
      const { trial, warnings } = publication;
      const basemap = previous && this.remeasureBasemap(previous.trial, trial.bbox);
      const row = {
        ...trial,
        crop: trial.crop ?? null,
        basemap,
        sequence,
        updatedAt: getDatabaseTime(),
      };
      await transaction
        .insert(trials)
        .values(row)
        .onConflictDoUpdate({ target: [trials.orgId, trials.id], set: row });
      await replacePlotsAndTraits(transaction, key, publication);
      return { id: trial.id, plotCount: trial.plotCount, warnings };
    });
  }

  /** The base map's `offlineBytes` depends on the trial's bounding box. */
  private remeasureBasemap({ orgId, basemap, bbox }: Trial, newBbox: Bbox): Basemap | undefined {
    if (!basemap || isDeepStrictEqual(bbox, newBbox)) return basemap;
    const filePath = this.storage.getPath(getBasemapKey(orgId, basemap.version));
    return { ...basemap, offlineBytes: measureOfflineBytes(filePath, newBbox, basemap) };
  }
}
