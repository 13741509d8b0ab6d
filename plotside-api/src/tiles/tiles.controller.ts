import { Controller, Get, Param, Put, Query, Req, Res } from '@nestjs/common';
import { basemapSchema, createBasemapStyle, type Basemap, type BasemapStyle } from '@plotside/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { CurrentPrincipal, RequireApiKey, RequireDeviceToken } from '../auth/auth.decorators.ts';
import type { Actor, DevicePrincipal } from '../auth/principal.ts';
import { DescribeBinaryBody, DescribeBinaryRoute, DescribeRoute } from '../http/openapi.ts';
import { StreamBody } from '../http/request-body.ts';
import { MBTILES_FORMAT, TilesService } from './tiles.service.ts';

const tileIndexSchema = z.coerce.number().pipe(z.int().nonnegative());
const styleSchema = z.looseObject({}).describe('A MapLibre style');

@Controller()
export class TilesController {
  constructor(private readonly tiles: TilesService) {}

  @Put('admin/trials/:id/basemap')
  @RequireApiKey()
  @DescribeRoute("Replace a trial's base map with a raster MBTiles file", basemapSchema)
  @StreamBody()
  @DescribeBinaryBody(MBTILES_FORMAT.contentType)
  storeBasemap(
    @CurrentPrincipal() { orgId }: Actor,
    @Param('id') trialId: string,
    @Req() request: FastifyRequest,
  ): Promise<Basemap> {
    return this.tiles.storeBasemap({ orgId, trialId }, request.raw);
  }

  @Get('tiles/:trialId/style.json')
  @RequireDeviceToken()
  @DescribeRoute("Read the style of a trial's base map", styleSchema)
  async getStyle(
    @CurrentPrincipal() { orgId }: DevicePrincipal,
    @Param('trialId') trialId: string,
    @Req() request: FastifyRequest,
  ): Promise<BasemapStyle> {
    const basemap = await this.tiles.getBasemap({ orgId, trialId });
    return createBasemapStyle(`${request.protocol}://${request.host}`, trialId, basemap);
  }

  @Get('tiles/:trialId/:z/:x/:y')
  @RequireDeviceToken()
  @DescribeBinaryRoute('Download a tile', 'image/*')
  async getTile(
    @CurrentPrincipal() { orgId }: DevicePrincipal,
    @Param('trialId') trialId: string,
    @Param('z', { schema: tileIndexSchema }) zoom: number,
    @Param('x', { schema: tileIndexSchema }) x: number,
    @Param('y', { schema: tileIndexSchema }) y: number,
    @Query({ schema: basemapSchema.pick({ version: true }).partial() }) query: { version?: string },
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<Buffer> {
    const tile = await this.tiles.getTile({ orgId, trialId }, { z: zoom, x, y });
    reply.type(tile.contentType);
    if (query.version === tile.version)
      reply.header('cache-control', 'private, max-age=31536000, immutable');
    return tile.bytes;
  }
}
