import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { DevicesController } from './devices.controller.ts';
import { DevicesService } from './devices.service.ts';
import { EnrolmentController } from './enrolment.controller.ts';
import { EnrolmentService } from './enrolment.service.ts';

@Module({
  imports: [AuthModule],
  controllers: [DevicesController, EnrolmentController],
  providers: [DevicesService, EnrolmentService],
  exports: [DevicesService, EnrolmentService],
})
export class DevicesModule {}
