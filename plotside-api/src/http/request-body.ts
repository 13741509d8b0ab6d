import { RouteConfig, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyRequest } from 'fastify';
import { Authenticator, createCredentialError } from '../auth/authenticator.ts';
import { parseJsonBytes } from './json.ts';

const PARSER_CONTENT_TYPES = {
  json: 'application/json',
  form: 'application/x-www-form-urlencoded',
  stream: 'application/octet-stream',
} as const;

declare module 'fastify' {
  interface FastifyContextConfig {
    maxBodyBytes?: number;
    bodyFormat?: keyof typeof PARSER_CONTENT_TYPES;
  }
}

/** Raises a route's limit on JSON bodies above Fastify's 1 MB. */
export function AllowLargeBody(maxBodyBytes: number): MethodDecorator {
  return RouteConfig({ maxBodyBytes });
}

/** Leaves a route's body unread, for `receiveUpload`. */
export function StreamBody(): MethodDecorator {
  return RouteConfig({ bodyFormat: 'stream' });
}

export function registerBodyParsers(application: NestFastifyApplication): void {
  const server = application.getHttpAdapter().getInstance();
  const authenticator = application.get(Authenticator);
  server.removeAllContentTypeParsers();
  application.useBodyParser(PARSER_CONTENT_TYPES.form);
  server.addContentTypeParser(
    PARSER_CONTENT_TYPES.json,
    { parseAs: 'buffer' },
    async (_request: FastifyRequest, body: Buffer) =>
      body.length === 0 ? undefined : parseJsonBytes(body, 'body'),
  );
  server.addContentTypeParser(PARSER_CONTENT_TYPES.stream, (_request, _payload, done) =>
    done(null),
  );

  // The route selects the parser, because by default curl labels any body a form, and fetch text.
  server.addHook('onRequest', (request, _reply, done) => {
    if (request.method === 'GET') return done();
    const bodyFormat = request.is404 ? 'stream' : request.routeOptions.config.bodyFormat;
    const contentType = PARSER_CONTENT_TYPES[bodyFormat ?? 'json'];
    if (request.headers['content-type'] !== contentType) {
      request.headers = { 'content-type': contentType };
    }
    done();
  });

  server.addHook('onRoute', (route) => {
    if (!route.config?.maxBodyBytes) return;
    route.bodyLimit = route.config.maxBodyBytes;
    // Guards run after the body is parsed, which would let anyone make the server buffer it.
    route.onRequest = [route.onRequest ?? []].flat().concat(async (request: FastifyRequest) => {
      const principal = await authenticator.identifyBearer(request);
      if (!principal || principal.kind === 'enrolment') throw createCredentialError();
    });
  });
}
