import { Module } from '@nestjs/common';
import { CleanupService } from './cleanup.service.ts';
import { HealthController } from './health.controller.ts';

@Module({ controllers: [HealthController], providers: [CleanupService] })
export class OperationsModule {}
