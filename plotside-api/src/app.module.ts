import { Module, type DynamicModule } from '@nestjs/common';
import { AuthModule } from './auth/auth.module.ts';
import { BrapiModule } from './brapi/brapi.module.ts';
import type { ServerConfig } from './config/config.ts';
import { DevicesModule } from './devices/devices.module.ts';
import { EntriesModule } from './entries/entries.module.ts';
import { InfrastructureModule } from './infrastructure.module.ts';
import { MediaModule } from './media/media.module.ts';
import { MembersModule } from './members/members.module.ts';
import { OperationsModule } from './operations/operations.module.ts';
import { RateLimitModule } from './rate-limit/rate-limit.module.ts';
import { RosterModule } from './roster/roster.module.ts';
import { SyncModule } from './sync/sync.module.ts';
import { TilesModule } from './tiles/tiles.module.ts';
import { TrialsModule } from './trials/trials.module.ts';

@Module({
  imports: [
    AuthModule,
    BrapiModule,
    DevicesModule,
    EntriesModule,
    MediaModule,
    MembersModule,
    OperationsModule,
    RateLimitModule,
    RosterModule,
    SyncModule,
    TilesModule,
    TrialsModule,
  ],
})
export class AppModule {
  static forRoot(config: ServerConfig): DynamicModule {
    return { module: AppModule, imports: [InfrastructureModule.forRoot(config)] };
  }
}
