import { Module } from '@nestjs/common';
import { TilesController } from './tiles.controller.ts';
import { TilesService } from './tiles.service.ts';

@Module({ controllers: [TilesController], providers: [TilesService] })
export class TilesModule {}
