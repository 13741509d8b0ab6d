import type { FastifyPluginAsync } from 'fastify';
import type { StandInBackend } from './stand-in-backend.ts';

/** Above every limit of the contract, so that the routes refuse oversized bodies themselves. */
const BODY_LIMIT_BYTES = 1024 ** 3;

/** Serves `backend` on every path that the Fastify instance has no other route for. */
export function createStandInPlugin(backend: StandInBackend): FastifyPluginAsync {
  return async (server) => {
    server.removeAllContentTypeParsers();
    server.addContentTypeParser(
      '*',
      { parseAs: 'buffer', bodyLimit: BODY_LIMIT_BYTES },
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
