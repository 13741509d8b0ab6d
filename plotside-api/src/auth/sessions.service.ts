import { Injectable } from '@nestjs/common';
import { and, eq, gt } from 'drizzle-orm';
import { Database } from '../database/database.ts';
import { getDatabaseTime } from '../database/query-helpers.ts';
import { administrators, organisations, sessions } from '../database/schema/index.ts';
import type { SessionPrincipal } from './principal.ts';
import { generateSecret, hashSecret } from './secrets.ts';

export const SESSION_COOKIE_NAME = 'plotside_session';
export const SESSION_LIFETIME_MS = 12 * 60 * 60_000;

@Injectable()
export class SessionsService {
  constructor(private readonly database: Database) {}

  /** Returns the token, which is the value of the session cookie. */
  async createSession(administratorId: string): Promise<string> {
    const token = generateSecret('sessionToken');
    await this.database.orm.insert(sessions).values({
      tokenHash: hashSecret(token),
      administratorId,
      expiresAt: getDatabaseTime(SESSION_LIFETIME_MS),
    });
    return token;
  }

  async deleteSession(token: string): Promise<void> {
    await this.database.orm.delete(sessions).where(eq(sessions.tokenHash, hashSecret(token)));
  }

  async verifyToken(token: string): Promise<SessionPrincipal | undefined> {
    const [session] = await this.database.orm
      .select({
        administratorId: administrators.id,
        actorName: administrators.email,
        orgId: organisations.id,
        orgName: organisations.name,
      })
      .from(sessions)
      .innerJoin(administrators, eq(administrators.id, sessions.administratorId))
      .innerJoin(organisations, eq(organisations.id, administrators.orgId))
      .where(
        and(eq(sessions.tokenHash, hashSecret(token)), gt(sessions.expiresAt, getDatabaseTime())),
      );
    return session && { kind: 'session', ...session };
  }
}
