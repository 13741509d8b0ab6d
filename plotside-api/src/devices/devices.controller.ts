import { Body, Controller, Get, Param, Post } from '@nestjs/common';
import {
  deviceCodeRequestSchema,
  deviceListSchema,
  deviceSummarySchema,
  type DeviceCodeRequest,
  type DeviceList,
  type DeviceSummary,
} from '@plotside/core';
import { CurrentPrincipal, RequireApiKey } from '../auth/auth.decorators.ts';
import type { Actor } from '../auth/principal.ts';
import { DescribeRoute } from '../http/openapi.ts';
import { LimitCodeEntryRate } from '../rate-limit/rate-limit.decorators.ts';
import { DevicesService } from './devices.service.ts';
import { EnrolmentService } from './enrolment.service.ts';

@Controller('admin/devices')
@RequireApiKey()
export class DevicesController {
  constructor(
    private readonly devices: DevicesService,
    private readonly enrolment: EnrolmentService,
  ) {}

  @Get()
  @DescribeRoute('List devices', deviceListSchema)
  async listDevices(@CurrentPrincipal() { orgId }: Actor): Promise<DeviceList> {
    return { devices: await this.devices.listDevices(orgId) };
  }

  @Post('approve')
  @LimitCodeEntryRate()
  @DescribeRoute('Approve a device code', deviceSummarySchema)
  approveDevice(
    @CurrentPrincipal() actor: Actor,
    @Body({ schema: deviceCodeRequestSchema }) { code }: DeviceCodeRequest,
  ): Promise<DeviceSummary> {
    return this.enrolment.approveDevice(actor, code);
  }

  @Post('deny')
  @LimitCodeEntryRate()
  @DescribeRoute('Deny a device code', deviceSummarySchema)
  denyDevice(
    @CurrentPrincipal() actor: Actor,
    @Body({ schema: deviceCodeRequestSchema }) { code }: DeviceCodeRequest,
  ): Promise<DeviceSummary> {
    return this.enrolment.denyDevice(actor, code);
  }

  @Post(':id/revoke')
  @DescribeRoute('Revoke a device', deviceSummarySchema)
  revokeDevice(@CurrentPrincipal() actor: Actor, @Param('id') id: string): Promise<DeviceSummary> {
    return this.devices.revokeDevice(actor, id);
  }
}
