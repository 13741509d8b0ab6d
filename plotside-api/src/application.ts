import 'reflect-metadata';
import { randomUUID } from 'node:crypto';
import { constants } from 'node:zlib';
import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { ContractError } from '@plotside/core';
import {
  LogController,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
} from 'fastify';
import { AppModule } from './app.module.ts';
import type { ServerConfig } from './config/config.ts';
import { ContractErrorFilter, sendContractError } from './http/errors.ts';
import { registerOpenApi } from './http/openapi.ts';
import { registerBodyParsers } from './http/request-body.ts';
import { SchemaValidationPipe } from './http/validation.pipe.ts';
import { createLogger, createNestLogger } from './operations/logger.ts';
import { registerRosterSecurity } from './roster/http/security.ts';

const SOCKET_IDLE_TIMEOUT_MS = 5 * 60_000;
/** Node's limit on a request's headers. Longer parameters are thus refused by name, not by a 404. */
const MAX_PARAMETER_LENGTH = 16_384;

/** Any origin may call the bearer routes, since a browser never adds that credential by itself. */
const BEARER_CORS_OPTIONS = {
  origin: '*',
  methods: ['GET', 'POST', 'PUT', 'PATCH'],
  exposedHeaders: ['Date', 'Retry-After'],
  maxAge: 7_200,
};

/** Logs the route's pattern instead of the URL, which can hold users' text. */
function logResponse(request: FastifyRequest, reply: FastifyReply): void {
  const { principal, method, routeOptions } = request;
  request.log.info(
    {
      method,
      route: routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      orgId: principal && 'orgId' in principal ? principal.orgId : undefined,
      deviceId: principal && 'deviceId' in principal ? principal.deviceId : undefined,
    },
    'request completed',
  );
}

/** Creates the server. `init` or `listen` then applies the migrations and registers the routes. */
export async function createApplication(config: ServerConfig): Promise<NestFastifyApplication> {
  const logger = createLogger(config.logLevel);
  const serverOptions: FastifyServerOptions = {
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies,
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    return503OnClosing: false,
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH, ignoreTrailingSlash: true },
    frameworkErrors: (error, _request, reply) =>
      sendContractError(reply, new ContractError('malformed_request', error.message)),
  };
  const application = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(config),
    new FastifyAdapter(serverOptions),
    { logger: createNestLogger(logger), abortOnError: false, bodyParser: false },
  );
  const server = application.getHttpAdapter().getInstance();
  server.decorateRequest('principal');
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  server.addHook('onResponse', (request, reply, done) => {
    logResponse(request, reply);
    done();
  });
  registerBodyParsers(application);
  application.enableCors({
    delegator: (request, callback) =>
      callback(null, request.url.startsWith('/roster') ? { origin: false } : BEARER_CORS_OPTIONS),
  });
  await application.register(fastifyCookie);
  await registerRosterSecurity(server);
  await application.register(fastifyCompress, {
    encodings: ['gzip'],
    zlibOptions: { level: constants.Z_BEST_SPEED },
    globalDecompression: false,
  });
  application.useGlobalPipes(new SchemaValidationPipe());
  application.useGlobalFilters(new ContractErrorFilter());
  registerOpenApi(application);
  return application;
}
