import { Body, Controller, Get, HttpStatus, Param, Post, Req } from '@nestjs/common';
import {
  createNotFoundError,
  deviceStatusSchema,
  enrolmentRequestSchema,
  enrolmentResponseSchema,
  type DeviceStatus,
  type EnrolmentRequest,
  type EnrolmentResponse,
} from '@plotside/core';
import type { FastifyRequest } from 'fastify';
import { AllowPublic, CurrentPrincipal, RequireEnrolment } from '../auth/auth.decorators.ts';
import { Authenticator } from '../auth/authenticator.ts';
import type { DevicePrincipal, EnrolmentPrincipal } from '../auth/principal.ts';
import { DescribeRoute } from '../http/openapi.ts';
import { LimitEnrolmentRate } from '../rate-limit/rate-limit.decorators.ts';
import { EnrolmentService } from './enrolment.service.ts';

@Controller('devices')
export class EnrolmentController {
  constructor(
    private readonly enrolment: EnrolmentService,
    private readonly authenticator: Authenticator,
  ) {}

  @Post()
  @AllowPublic()
  @LimitEnrolmentRate()
  @DescribeRoute('Request a device code', enrolmentResponseSchema, HttpStatus.CREATED)
  async createEnrolment(
    @Req() request: FastifyRequest,
    @Body({ schema: enrolmentRequestSchema.prefault({}) }) body: EnrolmentRequest,
  ): Promise<EnrolmentResponse> {
    const principal = await this.authenticator.identifyBearer(request);
    const previousDeviceId = principal && 'deviceId' in principal ? principal.deviceId : undefined;
    return this.enrolment.createEnrolment(body, previousDeviceId);
  }

  @Get(':id')
  @RequireEnrolment()
  @DescribeRoute("Read the calling device's state", deviceStatusSchema)
  getDeviceStatus(
    @CurrentPrincipal() principal: DevicePrincipal | EnrolmentPrincipal,
    @Param('id') id: string,
  ): Promise<DeviceStatus> {
    if (id !== principal.deviceId) throw createNotFoundError('id', 'device', id);
    return this.enrolment.getDeviceStatus(
      id,
      principal.kind === 'enrolment' ? principal.token : undefined,
    );
  }
}
