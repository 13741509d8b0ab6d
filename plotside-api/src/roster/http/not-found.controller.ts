import { Get, NotFoundException } from '@nestjs/common';
import { RosterController } from './roster.decorators.ts';

/** Answers an unknown roster address with a page instead of JSON. */
@RosterController()
export class NotFoundController {
  @Get('*')
  rejectPath(): never {
    throw new NotFoundException();
  }
}
