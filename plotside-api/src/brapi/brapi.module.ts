import { Module } from '@nestjs/common';
import { BrapiService } from './brapi.service.ts';
import { CatalogueController } from './catalogue.controller.ts';
import { RecordsController } from './records.controller.ts';

@Module({ controllers: [CatalogueController, RecordsController], providers: [BrapiService] })
export class BrapiModule {}
