import { Injectable } from '@nestjs/common';
import { createNotFoundError } from '@plotside/core';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import { Database, type QueryExecutor } from '../database/database.ts';
import { getSingleRow } from '../database/query-helpers.ts';
import { apiKeys } from '../database/schema/index.ts';
import type { ApiKeyPrincipal } from './principal.ts';
import { generateSecret, hashSecret } from './secrets.ts';

const SUMMARY_COLUMNS = {
  id: apiKeys.id,
  name: apiKeys.name,
  createdAt: apiKeys.createdAt,
  revokedAt: apiKeys.revokedAt,
};

export type ApiKeySummary = Pick<typeof apiKeys.$inferSelect, keyof typeof SUMMARY_COLUMNS>;

@Injectable()
export class ApiKeysService {
  constructor(private readonly database: Database) {}

  listKeys(orgId: string): Promise<ApiKeySummary[]> {
    return this.database.orm
      .select(SUMMARY_COLUMNS)
      .from(apiKeys)
      .where(eq(apiKeys.orgId, orgId))
      .orderBy(desc(apiKeys.createdAt));
  }

  /** The result is the only copy of `apiKey`. */
  async createKey(
    orgId: string,
    name: string,
    executor: QueryExecutor = this.database.orm,
  ): Promise<ApiKeySummary & { apiKey: string }> {
    const apiKey = generateSecret('apiKey');
    const rows = await executor
      .insert(apiKeys)
      .values({ orgId, name, keyHash: hashSecret(apiKey) })
      .returning(SUMMARY_COLUMNS);
    return { ...getSingleRow(rows), apiKey };
  }

  async revokeKey(orgId: string, id: string): Promise<ApiKeySummary> {
    const [key] = await this.database.orm
      .update(apiKeys)
      .set({ revokedAt: sql`coalesce(${apiKeys.revokedAt}, now())` })
      .where(and(eq(apiKeys.orgId, orgId), eq(apiKeys.id, id)))
      .returning(SUMMARY_COLUMNS);
    if (!key) throw createNotFoundError('id', 'API key', id);
    return key;
  }

  async verifyKey(apiKey: string): Promise<ApiKeyPrincipal | undefined> {
    const [key] = await this.database.orm
      .select({ orgId: apiKeys.orgId, name: apiKeys.name })
      .from(apiKeys)
      .where(and(eq(apiKeys.keyHash, hashSecret(apiKey)), isNull(apiKeys.revokedAt)));
    return key && { kind: 'apiKey', orgId: key.orgId, actorName: `API key “${key.name}”` };
  }
}
