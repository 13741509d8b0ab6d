import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { DevicesModule } from '../devices/devices.module.ts';
import { MembersModule } from '../members/members.module.ts';
import { AccountController } from './account/account.controller.tsx';
import { PasswordVerifier } from './account/password-verifier.ts';
import { AdministratorPagesController } from './administrators/administrators.controller.tsx';
import { ApiKeyPagesController } from './api-keys/api-keys.controller.tsx';
import { AssetsController } from './assets/assets.controller.tsx';
import { DevicePagesController } from './devices/devices.controller.tsx';
import { EnrolmentPagesController } from './devices/enrolment.controller.tsx';
import { NotFoundController } from './http/not-found.controller.ts';
import { MemberPagesController } from './members/members.controller.tsx';
import { ProgressService } from './trials/progress.service.ts';
import { TrialPagesController } from './trials/trials.controller.tsx';

@Module({
  imports: [AuthModule, DevicesModule, MembersModule],
  controllers: [
    AccountController,
    AdministratorPagesController,
    ApiKeyPagesController,
    AssetsController,
    DevicePagesController,
    EnrolmentPagesController,
    MemberPagesController,
    TrialPagesController,
    NotFoundController,
  ],
  providers: [PasswordVerifier, ProgressService],
})
export class RosterModule {}
