import { AdministratorsService, generatePassword } from '../auth/administrators.service.ts';
import { ApiKeysService } from '../auth/api-keys.service.ts';
import type { Database } from '../database/database.ts';
import { getSingleRow } from '../database/query-helpers.ts';
import { organisations } from '../database/schema/index.ts';

interface CreatedOrganisation {
  orgId: string;
  apiKey: string;
  adminPassword: string;
}

export function createOrganisation(
  database: Database,
  name: string,
  adminEmail: string,
): Promise<CreatedOrganisation> {
  const administrators = new AdministratorsService(database);
  const apiKeys = new ApiKeysService(database);
  return database.runTransaction(async (transaction) => {
    const rows = await transaction.insert(organisations).values({ name }).returning();
    const orgId = getSingleRow(rows).id;
    const adminPassword = generatePassword();
    await administrators.createAdministrator(orgId, adminEmail, adminPassword, transaction);
    const { apiKey } = await apiKeys.createKey(orgId, 'Initial key', transaction);
    return { orgId, apiKey, adminPassword };
  });
}
