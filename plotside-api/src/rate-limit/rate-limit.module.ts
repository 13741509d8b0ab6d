import { Module } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { ServerConfig } from '../config/config.ts';
import { Database } from '../database/database.ts';
import { RateLimitStorage } from './rate-limit.storage.ts';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [ServerConfig, Database],
      useFactory: (config: ServerConfig, database: Database) => ({
        throttlers: [{ limit: config.enrolmentsPerMinute, ttl: minutes(1) }],
        storage: new RateLimitStorage(database),
      }),
    }),
  ],
})
export class RateLimitModule {}
