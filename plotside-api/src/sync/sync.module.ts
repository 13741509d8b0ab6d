import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module.ts';
import { EntriesModule } from '../entries/entries.module.ts';
import { MembersModule } from '../members/members.module.ts';
import { TrialsModule } from '../trials/trials.module.ts';
import { SyncController } from './sync.controller.ts';

@Module({
  imports: [DevicesModule, EntriesModule, MembersModule, TrialsModule],
  controllers: [SyncController],
})
export class SyncModule {}
