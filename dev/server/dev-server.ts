import path from 'node:path';
import cors from '@fastify/cors';
import { ContractError, parseInput } from '@plotside/core';
import Fastify from 'fastify';
import { SEED_ORGANISATION_NAME } from '../seed/members.ts';
import { seedOrganisation } from '../seed/seed-organisation.ts';
import { startApiBackend } from './api-backend.ts';
import { createStandInDevBackend, type DevBackend } from './dev-backend.ts';
import { NO_FAULTS, type DevState, type Faults } from './dev-state.ts';
import { createFaultHook, faultChangesSchema } from './faults.ts';

/** Shared by all dev servers, so that each base map is generated once. */
export const BASEMAP_CACHE_DIRECTORY: string = path.join(import.meta.dirname, '../.data/basemaps');

/** `/dev/state` holds credentials, so only pages of this machine may read responses. */
const LOOPBACK_ORIGIN_PATTERN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export interface DevServerOptions {
  /** Runs the real API on this database. Without it, the stand-in backend is served. */
  databaseUrl?: string;
  /** Holds the real API's storage directory. */
  dataDirectory: string;
  /** Defaults to a free port. */
  port?: number;
  /** If false, the organisation is left empty. */
  shouldSeed?: boolean;
}

export interface DevServer extends Pick<DevBackend, 'createOrganisation' | 'stop'> {
  url: string;
  getState(): DevState;
  setFaults(changes: Partial<Faults>): Faults;
}

/** Serves one backend on the loopback interface, behind CORS and the fault switches. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, dataDirectory, port = 0, shouldSeed = true } = options;
  const backend = databaseUrl
    ? await startApiBackend(databaseUrl, dataDirectory)
    : createStandInDevBackend();
  const server = Fastify({ forceCloseConnections: true });
  const stop = async (): Promise<void> => {
    await server.close();
    await backend.stop();
  };

  try {
    const { orgId, ...logins } = await backend.findOrCreateOrganisation(SEED_ORGANISATION_NAME);
    let faults = NO_FAULTS;
    const setFaults = (changes: Partial<Faults>): Faults => (faults = { ...faults, ...changes });
    const getState = (): DevState => ({
      backendKind: backend.kind,
      instanceId: orgId,
      ...logins,
      ...(backend.kind === 'api' && { rosterUrl: `${server.listeningOrigin}/roster` }),
      faults,
    });

    server.setErrorHandler((error, _request, reply) =>
      error instanceof ContractError
        ? reply.code(error.status).send(error.toJSON())
        : reply.send(error),
    );
    await server.register(cors, {
      origin: LOOPBACK_ORIGIN_PATTERN,
      methods: ['GET', 'POST', 'PUT', 'PATCH'],
      exposedHeaders: ['Date'],
    });
    server.addHook(
      'onRequest',
      createFaultHook(() => faults),
    );
    server.get('/dev/state', getState);
    server.put('/dev/faults', (request) => setFaults(parseInput(faultChangesSchema, request.body)));
    await server.register(backend.plugin);

    const url = await server.listen({ host: '127.0.0.1', port });
    if (shouldSeed) {
      await seedOrganisation({
        baseUrl: url,
        apiKey: logins.apiKey,
        basemapCacheDirectory: BASEMAP_CACHE_DIRECTORY,
        shouldRestoreFiles: backend.isStorageNew,
      });
    }
    return { url, getState, setFaults, createOrganisation: backend.createOrganisation, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
