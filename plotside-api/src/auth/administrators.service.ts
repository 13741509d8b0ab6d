import { Injectable } from '@nestjs/common';
import { hash, verify } from '@node-rs/argon2';
import {
  ContractError,
  createNotFoundError,
  createStringSchema,
  MAX_NAME_LENGTH,
  quoteValue,
} from '@plotside/core';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import { Database, type QueryExecutor } from '../database/database.ts';
import { administrators, sessions } from '../database/schema/index.ts';
import { generateCode } from './secrets.ts';

/** Every `email` parameter of `AdministratorsService` is an output of this schema. */
export const emailSchema = createStringSchema(MAX_NAME_LENGTH)
  .trim()
  .toLowerCase()
  .regex(z.regexes.unicodeEmail, 'Invalid email address');

const SUMMARY_COLUMNS = {
  id: administrators.id,
  email: administrators.email,
  createdAt: administrators.createdAt,
};

export type Administrator = Pick<typeof administrators.$inferSelect, keyof typeof SUMMARY_COLUMNS>;

/** Has 90 random bits. */
export function generatePassword(): string {
  return Array.from({ length: 4 }, () => generateCode(5))
    .join('-')
    .toLowerCase();
}

@Injectable()
export class AdministratorsService {
  constructor(private readonly database: Database) {}

  listAdministrators(orgId: string): Promise<Administrator[]> {
    return this.database.orm
      .select(SUMMARY_COLUMNS)
      .from(administrators)
      .where(eq(administrators.orgId, orgId))
      .orderBy(administrators.email);
  }

  async createAdministrator(
    orgId: string,
    email: string,
    password: string,
    executor: QueryExecutor = this.database.orm,
  ): Promise<Administrator> {
    const [administrator] = await executor
      .insert(administrators)
      .values({ orgId, email, passwordHash: await hash(password) })
      .onConflictDoNothing()
      .returning(SUMMARY_COLUMNS);
    if (administrator) return administrator;
    const message = `email: An administrator with this address exists (value: ${quoteValue(email)})`;
    throw new ContractError('invalid_input', message);
  }

  /** Also ends their sessions. The row locks stop two administrators from removing each other. */
  removeAdministrator(orgId: string, id: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const rows = await transaction
        .select({ id: administrators.id })
        .from(administrators)
        .where(eq(administrators.orgId, orgId))
        .orderBy(administrators.id)
        .for('update');
      if (!rows.some((row) => row.id === id)) throw createNotFoundError('id', 'administrator', id);
      if (rows.length === 1) {
        const message = `id: The last administrator cannot be removed (value: ${quoteValue(id)})`;
        throw new ContractError('invalid_input', message);
      }
      await transaction.delete(administrators).where(eq(administrators.id, id));
    });
  }

  /** Returns the administrator's id, or undefined if `email` or `password` is wrong. */
  async verifyPassword(email: string, password: string): Promise<string | undefined> {
    const [administrator] = await this.database.orm
      .select()
      .from(administrators)
      .where(eq(administrators.email, email));
    if (administrator) {
      return (await verify(administrator.passwordHash, password)) ? administrator.id : undefined;
    }
    // Takes as long as a verification, so the response time does not reveal which addresses exist.
    await hash(password);
    return undefined;
  }

  /** Also ends all of the administrator's sessions. */
  async setPassword(email: string, password: string): Promise<void> {
    const passwordHash = await hash(password);
    await this.database.runTransaction(async (transaction) => {
      const [administrator] = await transaction
        .update(administrators)
        .set({ passwordHash })
        .where(eq(administrators.email, email))
        .returning({ id: administrators.id });
      if (!administrator) throw createNotFoundError('email', 'administrator', email);
      await transaction.delete(sessions).where(eq(sessions.administratorId, administrator.id));
    });
  }
}
