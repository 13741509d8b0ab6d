import { Body, Controller, Get, Param, Patch, Query } from '@nestjs/common';
import {
  entryPageQuerySchema,
  entryPageSchema,
  parseCursor,
  revisionListSchema,
  sampleStatusRequestSchema,
  sampleStatusResponseSchema,
  uuidSchema,
  type EntryPage,
  type EntryPageQuery,
  type RevisionList,
  type SampleStatusRequest,
  type SampleStatusResponse,
} from '@plotside/core';
import { CurrentPrincipal, RequireApiKey } from '../auth/auth.decorators.ts';
import type { Actor } from '../auth/principal.ts';
import { DescribeRoute } from '../http/openapi.ts';
import { EntriesService } from './entries.service.ts';

@Controller('admin')
@RequireApiKey()
export class EntriesController {
  constructor(private readonly entries: EntriesService) {}

  @Get('trials/:id/entries')
  @DescribeRoute("List a trial's current, undeleted revisions", entryPageSchema)
  listCurrentEntries(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') trialId: string,
    @Query({ schema: entryPageQuerySchema }) { cursor }: EntryPageQuery,
  ): Promise<EntryPage> {
    return this.entries.listCurrentEntries({ orgId, trialId }, parseCursor('cursor', cursor));
  }

  @Get('entries/:id/revisions')
  @DescribeRoute('List all revisions of an entry', revisionListSchema)
  async listRevisions(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<RevisionList> {
    return { revisions: await this.entries.listRevisions(orgId, id) };
  }

  @Patch('samples/:entryId')
  @DescribeRoute("Set a sample's status", sampleStatusResponseSchema)
  async setSampleStatus(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('entryId', { schema: uuidSchema }) entryId: string,
    @Body({ schema: sampleStatusRequestSchema }) { status }: SampleStatusRequest,
  ): Promise<SampleStatusResponse> {
    await this.entries.setSampleStatus(orgId, entryId, status);
    return { entryId, status };
  }
}
