import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { AdministratorsService } from './administrators.service.ts';
import { ApiKeysService } from './api-keys.service.ts';
import { AuthGuard } from './auth.guard.ts';
import { Authenticator } from './authenticator.ts';
import { DeviceCredentialsService } from './device-credentials.service.ts';
import { SessionsService } from './sessions.service.ts';

@Module({
  providers: [
    AdministratorsService,
    ApiKeysService,
    Authenticator,
    DeviceCredentialsService,
    SessionsService,
    { provide: APP_GUARD, useClass: AuthGuard },
  ],
  exports: [AdministratorsService, ApiKeysService, Authenticator, SessionsService],
})
export class AuthModule {}
