import { seedOrganisation } from '../../../seed/seed-organisation.ts';
import { BASEMAP_CACHE_DIRECTORY } from '../../../server/dev-server.ts';
import { createAdminClient } from '../../../support/admin-client.ts';

/** Creates an organisation with the seed's members and the seed trials `trials`. */
export async function createTestOrganisation(server, { trials, hasBasemaps = false }) {
  const logins = await server.createOrganisation('Fenmoor Crop Research');
  const connection = { baseUrl: server.url, apiKey: logins.apiKey };
  const admin = createAdminClient(connection);
  const basemapCacheDirectory = hasBasemaps ? BASEMAP_CACHE_DIRECTORY : undefined;
  await seedOrganisation({ ...connection, trials, basemapCacheDirectory });

  /** The trial's current entries in PostgreSQL, each with the `labels` of its plots. */
  async function listEntries(trialId = trials[0].id) {
    const { plots } = await admin.getTrial(trialId);
    const labelsById = new Map(plots.map((plot) => [plot.id, plot.label]));
    return (await admin.listEntries(trialId)).map((entry) => ({
      ...entry,
      labels: entry.plotIds.map((plotId) => labelsById.get(plotId)),
    }));
  }

  return { ...logins, admin, listEntries };
}
