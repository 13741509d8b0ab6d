import { ContractError } from '@plotside/core';
import { createAdminClient } from '../support/admin-client.ts';
import { createOrganisation } from '../support/api-process.ts';
import { queryRows } from '../support/temporary-database.ts';
import type { DevOrganisation } from './dev-backend.ts';

/** The API keeps only hashes. The test logins are kept in the same database, to share its lifetime. */
const CREATE_TABLE_SQL = `
  CREATE SCHEMA IF NOT EXISTS plotside_dev;
  CREATE TABLE IF NOT EXISTS plotside_dev.logins (organisation jsonb NOT NULL)`;

async function isApiKeyValid(baseUrl: string, apiKey: string): Promise<boolean> {
  try {
    await createAdminClient({ baseUrl, apiKey }).listMembers();
    return true;
  } catch (error) {
    if (error instanceof ContractError && error.code === 'invalid_credential') return false;
    throw error;
  }
}

/** Returns the stored organisation whose API key the API at `apiUrl` accepts, or creates one. */
export async function findOrCreateOrganisation(
  databaseUrl: string,
  apiUrl: string,
  name: string,
): Promise<DevOrganisation> {
  await queryRows(databaseUrl, CREATE_TABLE_SQL);
  const rows = await queryRows<{ organisation: DevOrganisation }>(
    databaseUrl,
    'SELECT organisation FROM plotside_dev.logins',
  );
  for (const { organisation } of rows) {
    if (await isApiKeyValid(apiUrl, organisation.apiKey)) return organisation;
  }
  // An organisation whose key was revoked still holds its administrator's address.
  const adminEmail = `admin${rows.length === 0 ? '' : rows.length + 1}@fenmoor.example`;
  const organisation = await createOrganisation(databaseUrl, { name, adminEmail });
  await queryRows(databaseUrl, 'INSERT INTO plotside_dev.logins VALUES ($1)', [organisation]);
  return organisation;
}
