import { MAX_BASEMAP_BYTES } from '@plotside/core';
import type { FastifyPluginAsync } from 'fastify';
import type { StandInBackend } from './stand-in-backend.ts';

/** Serves `backend` on every path that the Fastify instance has no other route for. */
export function createStandInPlugin(backend: StandInBackend): FastifyPluginAsync {
  return async (server) => {
    server.removeAllContentTypeParsers();
    server.addContentTypeParser(
      '*',
      { parseAs: 'buffer', bodyLimit: MAX_BASEMAP_BYTES },
      (_request, body, done) => done(null, body),
    );
    server.route({
      method: ['GET', 'POST', 'PUT', 'PATCH'],
      url: '/*',
      handler(request, reply) {
        const { status, headers, body } = backend.handleRequest(request);
        return reply.code(status).headers(headers).send(body);
      },
    });
  };
}
