import { Body, Controller, Get, Param, Put } from '@nestjs/common';
import {
  MAX_TRIAL_BODY_BYTES,
  publishTrialRequestSchema,
  publishTrialResponseSchema,
  trialDetailSchema,
  trialListSchema,
  type PublishTrialRequest,
  type PublishTrialResponse,
  type TrialDetail,
  type TrialList,
} from '@plotside/core';
import { CurrentPrincipal, RequireApiKey } from '../auth/auth.decorators.ts';
import type { Actor } from '../auth/principal.ts';
import { DescribeRoute } from '../http/openapi.ts';
import { AllowLargeBody } from '../http/request-body.ts';
import { TrialsService } from './trials.service.ts';

@Controller('admin/trials')
@RequireApiKey()
export class TrialsController {
  constructor(private readonly trials: TrialsService) {}

  @Get()
  @DescribeRoute('List trials', trialListSchema)
  async listTrials(@CurrentPrincipal() { orgId }: Actor): Promise<TrialList> {
    return { trials: await this.trials.listTrials(orgId) };
  }

  @Get(':id')
  @DescribeRoute('Read a trial with its plots and traits', trialDetailSchema)
  getTrial(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') trialId: string,
  ): Promise<TrialDetail> {
    return this.trials.getTrialDetail({ orgId, trialId });
  }

  @Put(':id')
  @AllowLargeBody(MAX_TRIAL_BODY_BYTES)
  @DescribeRoute('Publish or republish a trial', publishTrialResponseSchema)
  publishTrial(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') trialId: string,
    @Body({ schema: publishTrialRequestSchema }) body: PublishTrialRequest,
  ): Promise<PublishTrialResponse> {
    return this.trials.publishTrial({ orgId, trialId }, body);
  }
}
