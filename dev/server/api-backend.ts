import { existsSync } from 'node:fs';
import path from 'node:path';
import replyFrom from '@fastify/reply-from';
import type { FastifyPluginAsync } from 'fastify';
import { createOrganisation, startApiProcess } from '../support/api-process.ts';
import type { DevBackend } from './dev-backend.ts';
import { findOrCreateOrganisation } from './stored-logins.ts';

function createProxyPlugin(apiUrl: string): FastifyPluginAsync {
  return async (server) => {
    await server.register(replyFrom, { base: apiUrl, destroyAgent: true, retryMethods: [] });
    server.removeAllContentTypeParsers();
    server.addContentTypeParser('*', (_request, stream, done) => done(null, stream));
    server.route({
      method: ['GET', 'POST', 'PUT', 'PATCH'],
      url: '/*',
      handler: (request, reply) =>
        reply.from(undefined, {
          // The API derives tile URLs from the Host header.
          rewriteRequestHeaders: (_request, headers) => ({ ...headers, host: request.host }),
        }),
    });
  };
}

/** Starts the built API, which applies its migrations to the database. */
export async function startApiBackend(
  databaseUrl: string,
  dataDirectory: string,
): Promise<DevBackend> {
  const storageDirectory = path.join(dataDirectory, 'storage', new URL(databaseUrl).pathname);
  const isStorageNew = !existsSync(storageDirectory);
  const api = await startApiProcess({ databaseUrl, storageDirectory });
  return {
    kind: 'api',
    plugin: createProxyPlugin(api.url),
    isStorageNew,
    createOrganisation: (name) => createOrganisation(databaseUrl, { name }),
    findOrCreateOrganisation: (name) => findOrCreateOrganisation(databaseUrl, api.url, name),
    stop: async () => void (await api.stop()),
  };
}
