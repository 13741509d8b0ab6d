import { Controller, Get, Param, Put, Req, type StreamableFile } from '@nestjs/common';
import { mediaResponseSchema, uuidSchema, type MediaResponse } from '@plotside/core';
import type { FastifyRequest } from 'fastify';
import { CurrentPrincipal, RequireApiKey, RequireDeviceToken } from '../auth/auth.decorators.ts';
import type { Actor, DevicePrincipal } from '../auth/principal.ts';
import { DescribeBinaryBody, DescribeBinaryRoute, DescribeRoute } from '../http/openapi.ts';
import { StreamBody } from '../http/request-body.ts';
import { JPEG_FORMAT, MediaService } from './media.service.ts';

@Controller()
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Put('media/:id')
  @RequireDeviceToken()
  @DescribeRoute('Upload a photo', mediaResponseSchema)
  @StreamBody()
  @DescribeBinaryBody(JPEG_FORMAT.contentType)
  storeMedia(
    @CurrentPrincipal() { orgId }: DevicePrincipal,
    @Param('id', { schema: uuidSchema }) id: string,
    @Req() request: FastifyRequest,
  ): Promise<MediaResponse> {
    return this.media.storeMedia(orgId, id, request.raw);
  }

  @Get('media/:id')
  @RequireDeviceToken()
  @DescribeBinaryRoute('Download a photo to a device', JPEG_FORMAT.contentType)
  getMediaForDevice(
    @CurrentPrincipal() { orgId }: DevicePrincipal,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<StreamableFile> {
    return this.media.openMedia(orgId, id);
  }

  @Get('admin/media/:id')
  @RequireApiKey()
  @DescribeBinaryRoute('Download a photo', JPEG_FORMAT.contentType)
  getMedia(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id', { schema: uuidSchema }) id: string,
  ): Promise<StreamableFile> {
    return this.media.openMedia(orgId, id);
  }
}
