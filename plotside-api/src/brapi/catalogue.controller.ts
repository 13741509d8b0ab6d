import { Query } from '@nestjs/common';
import { CurrentPrincipal } from '../auth/auth.decorators.ts';
import type { Actor } from '../auth/principal.ts';
import { createQuerySchema, matchesFilter, STUDY_FILTERS, type BrapiQuery } from './brapi-query.ts';
import { createResponse, extractRecord, type BrapiResponse } from './brapi-response.ts';
import {
  BrapiCall,
  BrapiController,
  BrapiRecordCall,
  ListQuery,
  RecordId,
} from './brapi.decorators.ts';
import { BrapiService } from './brapi.service.ts';
import { createServerInfo } from './resources/server-info.ts';
import { PLOT_LEVEL, toBrapiTrial, toSeason, toStudy, toVariable } from './resources/studies.ts';
import { listVariables, type StudyScope } from './study-queries.ts';

function listDistinctValues({ studies }: StudyScope, field: 'crop' | 'season'): string[] {
  return [...new Set([...studies.values()].flatMap(({ trial }) => trial[field] ?? []))];
}

/** The calls that describe an organisation's trials and protocols. */
@BrapiController()
export class CatalogueController {
  constructor(private readonly brapi: BrapiService) {}

  @BrapiCall('serverinfo', 'List the supported BrAPI calls')
  getServerInfo(
    @Query({ schema: createQuerySchema('contentType', 'dataType') }) query: BrapiQuery,
  ): BrapiResponse {
    return createResponse(createServerInfo(query));
  }

  @BrapiCall('commoncropnames', 'List crops')
  listCrops(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery() query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listCatalogueItems(orgId, query, (scope) =>
      listDistinctValues(scope, 'crop'),
    );
  }

  @BrapiCall('programs', 'List the organisation as a program')
  listPrograms(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery('commonCropName', 'programDbId', 'programName') query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listCatalogueItems(orgId, query, ({ programName, studies }) => {
      const { commonCropName } = query;
      const isSelected =
        matchesFilter(query.programDbId, orgId) &&
        matchesFilter(query.programName, programName) &&
        (commonCropName === undefined || studies.size > 0);
      return isSelected ? [{ programDbId: orgId, programName, commonCropName }] : [];
    });
  }

  @BrapiRecordCall('programs', 'Get the program')
  async getProgram(
    @CurrentPrincipal() actor: Actor,
    @RecordId() id: string,
  ): Promise<BrapiResponse> {
    return extractRecord(await this.listPrograms(actor, { programDbId: id }), 'programDbId', id);
  }

  @BrapiCall('seasons', 'List seasons')
  listSeasons(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery('seasonDbId', 'seasonName', 'year') query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listCatalogueItems(orgId, query, (scope) =>
      listDistinctValues(scope, 'season').map(toSeason),
    );
  }

  @BrapiRecordCall('seasons', 'Get a season')
  async getSeason(
    @CurrentPrincipal() actor: Actor,
    @RecordId() id: string,
  ): Promise<BrapiResponse> {
    return extractRecord(await this.listSeasons(actor, { seasonDbId: id }), 'seasonDbId', id);
  }

  @BrapiCall('trials', 'List BrAPI trials')
  listTrials(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery(...STUDY_FILTERS, 'trialName', 'active') query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listCatalogueItems(orgId, query, ({ studies }) =>
      Array.from(studies.values(), toBrapiTrial),
    );
  }

  @BrapiRecordCall('trials', 'Get a BrAPI trial')
  async getTrial(@CurrentPrincipal() actor: Actor, @RecordId() id: string): Promise<BrapiResponse> {
    return extractRecord(await this.listTrials(actor, { trialDbId: id }), 'trialDbId', id);
  }

  @BrapiCall('studies', 'List trials as studies')
  listStudies(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery(...STUDY_FILTERS, 'studyName', 'active', 'observationVariableDbId')
    query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listCatalogueItems(orgId, query, ({ studies }) =>
      Array.from(studies.values(), toStudy),
    );
  }

  @BrapiRecordCall('studies', 'Get a study')
  async getStudy(@CurrentPrincipal() actor: Actor, @RecordId() id: string): Promise<BrapiResponse> {
    return extractRecord(await this.listStudies(actor, { studyDbId: id }), 'studyDbId', id);
  }

  @BrapiCall('observationlevels', 'List observation levels')
  listLevels(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery(...STUDY_FILTERS) query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listCatalogueItems(orgId, query, ({ studies }) =>
      studies.size > 0 ? [PLOT_LEVEL] : [],
    );
  }

  @BrapiCall('variables', 'List traits as variables')
  listVariables(
    @CurrentPrincipal() { orgId }: Actor,
    @ListQuery(
      ...STUDY_FILTERS,
      'observationVariableDbId',
      'observationVariableName',
      'traitDbId',
      'traitName',
    )
    query: BrapiQuery,
  ): Promise<BrapiResponse> {
    return this.brapi.listCatalogueItems(orgId, query, (scope) =>
      listVariables(scope, query).map(({ trial, trait }) => toVariable(trial, trait)),
    );
  }

  @BrapiRecordCall('variables', 'Get a variable')
  async getVariable(
    @CurrentPrincipal() actor: Actor,
    @RecordId() id: string,
  ): Promise<BrapiResponse> {
    return extractRecord(
      await this.listVariables(actor, { observationVariableDbId: id }),
      'observationVariableDbId',
      id,
    );
  }
}
