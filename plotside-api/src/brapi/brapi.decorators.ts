import {
  applyDecorators,
  Catch,
  Controller,
  Get,
  HttpStatus,
  Param,
  Query,
  UseFilters,
  UseGuards,
  type ArgumentsHost,
  type CanActivate,
  type ExceptionFilter,
  type ExecutionContext,
} from '@nestjs/common';
import { ApiOperation, ApiResponse, ApiTags } from '@nestjs/swagger';
import { parseInput } from '@plotside/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { RequireApiKey } from '../auth/auth.decorators.ts';
import { convertToContractError, sendContractError } from '../http/errors.ts';
import { createQuerySchema, dbIdSchema, type BrapiQuery } from './brapi-query.ts';
import { brapiResponseSchema } from './brapi-response.ts';

const EMPTY_QUERY_SCHEMA = createQuerySchema();

/** BrAPI specifies an error body as one JSON string. */
@Catch()
class BrapiErrorFilter implements ExceptionFilter {
  catch(thrownValue: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    const error = convertToContractError(thrownValue, reply.request);
    const text = `ERROR - ${new Date().toISOString()} - ${error.message}`;
    sendContractError(reply, error, JSON.stringify(text));
  }
}

class EmptyQueryGuard implements CanActivate {
  canActivate(context: ExecutionContext): boolean {
    parseInput(EMPTY_QUERY_SCHEMA, context.switchToHttp().getRequest<FastifyRequest>().query);
    return true;
  }
}

export function BrapiController(): ClassDecorator {
  return applyDecorators(
    Controller('brapi/v2'),
    ApiTags('BrAPI'),
    RequireApiKey(),
    UseFilters(BrapiErrorFilter),
  );
}

export function BrapiCall(path: string, summary: string): MethodDecorator {
  return applyDecorators(
    Get(path),
    ApiOperation({ summary }),
    ApiResponse({
      status: HttpStatus.OK,
      description: 'Success',
      standardSchema: brapiResponseSchema,
    }),
    ApiResponse({ status: 'default', description: 'Error', schema: { type: 'string' } }),
  );
}

/** A call for one record, which takes no query parameter. */
export function BrapiRecordCall(path: string, summary: string): MethodDecorator {
  return applyDecorators(BrapiCall(`${path}/:id`, summary), UseGuards(EmptyQueryGuard));
}

export function RecordId(): ParameterDecorator {
  return Param('id', { schema: dbIdSchema });
}

export function ListQuery(...filterNames: (keyof BrapiQuery)[]): ParameterDecorator {
  return Query({ schema: createQuerySchema(...filterNames, 'page', 'pageSize') });
}
