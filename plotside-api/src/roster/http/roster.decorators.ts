import {
  applyDecorators,
  Catch,
  Controller,
  StreamableFile,
  UseFilters,
  UseInterceptors,
  type ArgumentsHost,
  type CallHandler,
  type ExceptionFilter,
  type ExecutionContext,
  type NestInterceptor,
} from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';
import { map, type Observable } from 'rxjs';
import { RequireSession } from '../../auth/auth.decorators.ts';
import { sendErrorPage } from './error-page.tsx';
import { createPath } from './paths.ts';
import { applyResponse, type RosterResponse } from './responses.tsx';

@Catch()
class ErrorPageFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    sendErrorPage(host.switchToHttp().getResponse<FastifyReply>(), error);
  }
}

class PageInterceptor implements NestInterceptor {
  intercept(
    context: ExecutionContext,
    next: CallHandler<RosterResponse | StreamableFile>,
  ): Observable<string | StreamableFile> {
    const reply = context.switchToHttp().getResponse<FastifyReply>();
    return next
      .handle()
      .pipe(
        map((result) => (result instanceof StreamableFile ? result : applyResponse(reply, result))),
      );
  }
}

/** A controller for signed-in administrators, whose handlers return a `RosterResponse` or a file. */
export function RosterController(...pathSegments: string[]): ClassDecorator {
  return applyDecorators(
    Controller(createPath(...pathSegments)),
    ApiExcludeController(),
    RequireSession(),
    UseFilters(ErrorPageFilter),
    UseInterceptors(PageInterceptor),
  );
}
