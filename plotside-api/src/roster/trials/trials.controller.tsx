import { Get, Header, Param, Query, StreamableFile } from '@nestjs/common';
import { idSchema } from '@plotside/core';
import { desc, eq } from 'drizzle-orm';
import type { VNode } from 'preact';
import { z } from 'zod';
import { CurrentPrincipal } from '../../auth/auth.decorators.ts';
import type { Actor } from '../../auth/principal.ts';
import { Database } from '../../database/database.ts';
import { trials } from '../../database/schema/index.ts';
import { getTrialRow, toTrial, type TrialRow } from '../../trials/trial-queries.ts';
import { RosterController } from '../http/roster.decorators.ts';
import { renderLayoutPicture } from './layout-picture.tsx';
import { ProgressService } from './progress.service.ts';
import { TrialListPage, TrialPage, type TrialOverview } from './trials.pages.tsx';

const TRIALS_PER_PAGE = 12;
const pageNumberSchema = z.coerce.number().int().min(1).catch(1);
const traitIdSchema = idSchema.optional();

@RosterController('trials')
export class TrialPagesController {
  constructor(
    private readonly database: Database,
    private readonly progress: ProgressService,
  ) {}

  /** Newest first, with archived trials last. */
  @Get()
  async showTrials(
    @CurrentPrincipal() { orgId }: Actor,
    @Query('page', { schema: pageNumberSchema }) requestedPageNumber: number,
  ): Promise<VNode> {
    const { orm } = this.database;
    const pageCount =
      Math.ceil((await orm.$count(trials, eq(trials.orgId, orgId))) / TRIALS_PER_PAGE) || 1;
    const pageNumber = Math.min(requestedPageNumber, pageCount);
    const rows = await orm
      .select()
      .from(trials)
      .where(eq(trials.orgId, orgId))
      .orderBy(trials.archived, desc(trials.createdAt), trials.id)
      .limit(TRIALS_PER_PAGE)
      .offset((pageNumber - 1) * TRIALS_PER_PAGE);
    // One query at a time, so that a page leaves the connection pool to the phones.
    const overviews: TrialOverview[] = [];
    for (const row of rows) overviews.push(await this.readOverview(row));
    return <TrialListPage overviews={overviews} pageNumber={pageNumber} pageCount={pageCount} />;
  }

  @Get(':id')
  async showTrial(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') trialId: string,
    @Query('traitId', { schema: traitIdSchema }) traitId?: string,
  ): Promise<VNode> {
    const key = { orgId, trialId };
    const [overview, traits, entryTotals] = await Promise.all([
      this.readOverview(await getTrialRow(this.database.orm, key)),
      this.progress.listTraitProgress(key),
      this.progress.listEntryTotals(key),
    ]);
    return (
      <TrialPage
        overview={overview}
        traits={traits}
        entryTotals={entryTotals}
        selectedTraitId={traitId}
      />
    );
  }

  @Get(':id/layout.svg')
  @Header('cache-control', 'private, max-age=3600')
  async getLayoutPicture(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') trialId: string,
    @Query('traitId', { schema: traitIdSchema }) traitId?: string,
  ): Promise<StreamableFile> {
    const key = { orgId, trialId };
    const { bbox } = await getTrialRow(this.database.orm, key);
    const picture = renderLayoutPicture(bbox, await this.progress.listPlotShapes(key, traitId));
    return new StreamableFile(Buffer.from(picture), { type: 'image/svg+xml' });
  }

  private async readOverview(row: TrialRow): Promise<TrialOverview> {
    return {
      trial: toTrial(row),
      recordedPlotCount: await this.progress.countRecordedPlots({
        orgId: row.orgId,
        trialId: row.id,
      }),
      pictureVersion: `${row.updatedAt.getTime()}-${row.entrySequence}`,
    };
  }
}
