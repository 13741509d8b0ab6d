import {
  Catch,
  HttpException,
  HttpStatus,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { ContractError, createNotFoundError } from '@plotside/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable } from '../database/database-errors.ts';

export function createPayloadTooLargeError(maxBytes: number): ContractError {
  return new ContractError(
    'payload_too_large',
    `body: Larger than the limit of ${maxBytes / 2 ** 20} MB`,
  );
}

function convertHttpException(error: HttpException, request: FastifyRequest): ContractError {
  switch (error.getStatus()) {
    case HttpStatus.NOT_FOUND:
      return createNotFoundError('url', `${request.method} route`, request.url);
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return createPayloadTooLargeError(request.routeOptions.bodyLimit);
    case HttpStatus.TOO_MANY_REQUESTS:
      return new ContractError('rate_limited', 'Too many requests: see the Retry-After header');
    default:
      return new ContractError('malformed_request', error.message);
  }
}

/** Maps any thrown value to the error catalogue, and logs it if the server is at fault. */
export function convertToContractError(error: unknown, request: FastifyRequest): ContractError {
  if (error instanceof ContractError) return error;
  if (error instanceof HttpException && error.getStatus() < 500) {
    return convertHttpException(error, request);
  }
  request.log.error({ err: error }, 'request failed');
  return isDatabaseUnavailable(error)
    ? new ContractError('service_unavailable', 'The database is unavailable')
    : new ContractError('internal_error', `Internal server error (request id: ${request.id})`);
}

export function sendContractError(
  reply: FastifyReply,
  error: ContractError,
  body = JSON.stringify(error),
  contentType = 'application/json',
): void {
  // Discards the unread body. Closing the socket instead can reset it before the client has read
  // the response, and a phone would retry that for ever as a network error.
  reply.request.raw.resume();
  reply.removeHeader('connection');
  if (error.status === HttpStatus.UNAUTHORIZED) reply.header('www-authenticate', 'Bearer');
  reply.status(error.status).type(contentType).header('cache-control', 'no-store').send(body);
}

@Catch()
export class ContractErrorFilter implements ExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const reply = host.switchToHttp().getResponse<FastifyReply>();
    sendContractError(reply, convertToContractError(error, reply.request));
  }
}
