import type { FastifyPluginAsync } from 'fastify';
import { createStandInPlugin } from '../backend/fastify-plugin.ts';
import { createStandInBackend } from '../backend/stand-in-backend.ts';
import type { DevState, OrganisationLogins } from './dev-state.ts';

export interface DevOrganisation extends OrganisationLogins {
  orgId: string;
}

/** What the dev server needs of the stand-in or of the real API. */
export interface DevBackend {
  kind: DevState['backendKind'];
  /** Serves the routes of the HTTP contract. */
  plugin: FastifyPluginAsync;
  /** Whether the backend started without any photo or base map files. */
  isStorageNew: boolean;
  createOrganisation(name: string): Promise<DevOrganisation>;
  /** Returns the organisation that an earlier start created, if the backend still has it. */
  findOrCreateOrganisation(name: string): Promise<DevOrganisation>;
  stop(): Promise<void>;
}

export function createStandInDevBackend(): DevBackend {
  const backend = createStandInBackend();
  const createOrganisation = async (name: string): Promise<DevOrganisation> =>
    backend.createOrganisation(name);
  return {
    kind: 'stand-in',
    plugin: createStandInPlugin(backend),
    isStorageNew: true,
    createOrganisation,
    findOrCreateOrganisation: createOrganisation,
    stop: async () => {},
  };
}
