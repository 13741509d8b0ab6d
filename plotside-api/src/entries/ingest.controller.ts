import { Body, Controller, Post } from '@nestjs/common';
import {
  batchRequestSchema,
  batchResponseSchema,
  MAX_ENTRY_BODY_BYTES,
  revisionIdentitySchema,
  type BatchRequest,
  type BatchResponse,
  type Revision,
  type RevisionIdentity,
} from '@plotside/core';
import { CurrentPrincipal, RequireDeviceToken } from '../auth/auth.decorators.ts';
import type { DevicePrincipal } from '../auth/principal.ts';
import { DescribeRoute } from '../http/openapi.ts';
import { AllowLargeBody } from '../http/request-body.ts';
import { compiledRevisionSchema, IngestService } from './ingest.service.ts';

@Controller('entries')
@RequireDeviceToken()
export class IngestController {
  constructor(private readonly ingest: IngestService) {}

  @Post()
  @AllowLargeBody(MAX_ENTRY_BODY_BYTES)
  @DescribeRoute('Store one revision', revisionIdentitySchema)
  storeRevision(
    @CurrentPrincipal() device: DevicePrincipal,
    @Body({ schema: compiledRevisionSchema }) revision: Revision,
  ): Promise<RevisionIdentity> {
    return this.ingest.storeRevision(device, revision);
  }

  @Post('batch')
  @AllowLargeBody(MAX_ENTRY_BODY_BYTES)
  @DescribeRoute('Store several revisions', batchResponseSchema)
  async storeBatch(
    @CurrentPrincipal() device: DevicePrincipal,
    @Body({ schema: batchRequestSchema }) { entries }: BatchRequest,
  ): Promise<BatchResponse> {
    return { results: await this.ingest.storeBatch(device, entries) };
  }
}
