import { RouteConfig, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyRequest } from 'fastify';
import { Authenticator, createCredentialError } from '../auth/authenticator.ts';
import { parseJsonBytes } from './json.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    maxBodyBytes?: number;
  }
}

/** Raises a route's limit on JSON bodies above Fastify's 1 MB. */
export function AllowLargeBody(maxBodyBytes: number): MethodDecorator {
  return RouteConfig({ maxBodyBytes });
}

export function registerBodyParsers(application: NestFastifyApplication): void {
  const server = application.getHttpAdapter().getInstance();
  const authenticator = application.get(Authenticator);
  server.removeAllContentTypeParsers();
  application.useBodyParser('application/x-www-form-urlencoded');
  server.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (_request: FastifyRequest, body: Buffer) =>
      body.length === 0 ? undefined : parseJsonBytes(body, 'body'),
  );
  // Any other body stays unread, for `receiveUpload` to stream.
  server.addContentTypeParser('*', (_request, _payload, done) => done(null));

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
