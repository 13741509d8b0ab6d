import type { ThrottlerStorage } from '@nestjs/throttler';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import { getDatabaseTime, getSingleRow } from '../database/query-helpers.ts';
import { rateLimits } from '../database/schema/index.ts';

/** Counts requests in PostgreSQL, so that a limit holds across processes and restarts. */
export class RateLimitStorage implements ThrottlerStorage {
  constructor(private readonly database: Database) {}

  async resetCounter(key: string): Promise<void> {
    await this.database.orm.delete(rateLimits).where(eq(rateLimits.key, key));
  }

  async increment(
    key: string,
    windowMs: number,
    limit: number,
  ): ReturnType<ThrottlerStorage['increment']> {
    const isExpired = sql`${rateLimits.expiresAt} <= now()`;
    const rows = await this.database.orm
      .insert(rateLimits)
      .values({ key, hitCount: 1, expiresAt: getDatabaseTime(windowMs) })
      .onConflictDoUpdate({
        target: rateLimits.key,
        set: {
          hitCount: sql`case when ${isExpired} then 1 else ${rateLimits.hitCount} + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
        },
      })
      .returning({
        hitCount: rateLimits.hitCount,
        remainingS: sql<number>`ceil(extract(epoch from ${rateLimits.expiresAt} - now()))::integer`,
      });
    const { hitCount, remainingS } = getSingleRow(rows);
    return {
      totalHits: hitCount,
      isBlocked: hitCount > limit,
      timeToExpire: remainingS,
      timeToBlockExpire: remainingS,
    };
  }
}
