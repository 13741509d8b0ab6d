import { Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { CurrentPrincipal } from '../auth/auth.decorators.ts';
import type { Actor } from '../auth/principal.ts';
import { STUDY_FILTERS, type BrapiQuery } from './brapi-query.ts';
import { extractRecord, type BrapiResponse } from './brapi-response.ts';
import {
  BrapiCall,
  BrapiController,
  BrapiRecordCall,
  ListQuery,
  RecordId,
} from './brapi.decorators.ts';
import { BrapiService } from './brapi.service.ts';
import {
  createTableResponse,
  formatDelimitedTable,
  TABLE_DELIMITERS,
} from './observation-table.ts';
import { toImage, toObservation } from './resources/entries.ts';

const UNIT_FILTERS = [...STUDY_FILTERS, 'observationUnitDbId', 'observationUnitLevelName'] as const;
const OBSERVATION_FILTERS = [
  ...UNIT_FILTERS,
  'observationVariableDbId',
  'observationTimeStampRangeStart',
  'observationTimeStampRangeEnd',
] as const;

/** The calls for plots and what was recorded on them. */
@BrapiController()
export class RecordsController {
  constructor(private readonly brapi: BrapiService) {}

  @BrapiCall('observationunits', 'List plots as observation units')
  listUnits(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery(...UNIT_FILTERS, 'observationUnitName', 'includeObservations') query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listUnits(orgId, query);
  }

  @BrapiRecordCall('observationunits', 'Get an observation unit')
  async getUnit(@CurrentPrincipal() actor: Actor, @RecordId() id: string): Promise<BrapiResponse> {
    return extractRecord(
      await this.listUnits(actor, { observationUnitDbId: id }),
      'observationUnitDbId',
      id,
    );
  }

  @BrapiCall('observations', 'List measurements as observations')
  listObservations(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery(...OBSERVATION_FILTERS, 'observationDbId') query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listPlotRecords(orgId, query, 'measurement', toObservation);
  }

  @BrapiCall('observations/table', 'Get observations as a table in JSON, CSV or TSV')
  async getTable(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery(...OBSERVATION_FILTERS, 'observationLevel') query: BrapiQuery,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<BrapiResponse | string> {
    const table = await this.brapi.readTable(orgId, query);
    const { accept = '' } = reply.request.headers;
    const contentType = Object.keys(TABLE_DELIMITERS).find((type) => accept.startsWith(type));
    if (!contentType) return createTableResponse(table);
    reply.type(`${contentType}; charset=utf-8`);
    return formatDelimitedTable(table, contentType);
  }

  @BrapiRecordCall('observations', 'Get an observation')
  async getObservation(
    @CurrentPrincipal() actor: Actor,
    @RecordId() id: string,
  ): Promise<BrapiResponse> {
    return extractRecord(
      await this.listObservations(actor, { observationDbId: id }),
      'observationDbId',
      id,
    );
  }

  @BrapiCall('images', 'List photos as images')
  listImages(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery(...UNIT_FILTERS, 'imageDbId') query: BrapiQuery,
    @Req() request: FastifyRequest,
  ): Promise<BrapiResponse> {
    const origin = `${request.protocol}://${request.host}`;
    return this.brapi.listPlotRecords(orgId, query, 'photo', (record) => toImage(record, origin));
  }

  @BrapiRecordCall('images', 'Get an image')
  async getImage(
    @CurrentPrincipal() actor: Actor,
    @RecordId() id: string,
    @Req() request: FastifyRequest,
  ): Promise<BrapiResponse> {
    return extractRecord(await this.listImages(actor, { imageDbId: id }, request), 'imageDbId', id);
  }

  @BrapiCall('samples', 'List samples')
  listSamples(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery(...UNIT_FILTERS, 'sampleDbId', 'sampleName') query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listSamples(orgId, query);
  }

  @BrapiRecordCall('samples', 'Get a sample')
  async getSample(
    @CurrentPrincipal() actor: Actor,
    @RecordId() id: string,
  ): Promise<BrapiResponse> {
    return extractRecord(await this.listSamples(actor, { sampleDbId: id }), 'sampleDbId', id);
  }
}
