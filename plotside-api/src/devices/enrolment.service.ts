import { Injectable } from '@nestjs/common';
import {
  ContractError,
  createNotFoundError,
  DEVICE_CODE_LENGTH,
  ENROLMENT_LIFETIME_MS,
  quoteValue,
  SAMPLE_PREFIX_LENGTH,
  type DeviceStatus,
  type DeviceSummary,
  type EnrolmentRequest,
  type EnrolmentResponse,
} from '@plotside/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Actor } from '../auth/principal.ts';
import { deriveDeviceToken, generateCode, generateSecret, hashSecret } from '../auth/secrets.ts';
import { Database, type QueryExecutor } from '../database/database.ts';
import { retryOnWriteConflict } from '../database/database-errors.ts';
import { getDatabaseTime, getSingleRow } from '../database/query-helpers.ts';
import { devices, organisations } from '../database/schema/index.ts';
import { toDeviceSummary, type DeviceRow } from './device-summary.ts';
import { createRevocation } from './devices.service.ts';

const IS_EXPIRED = sql<boolean>`${devices.state} = 'pending' and ${devices.expiresAt} <= now()`;

function createExpiryError({ code, expiresAt }: DeviceRow): ContractError {
  const message = `code: Expired at ${expiresAt.toISOString()} (value: ${quoteValue(code)})`;
  return new ContractError('enrolment_expired', message);
}

async function lockPendingDevice(executor: QueryExecutor, code: string): Promise<DeviceRow> {
  const [row] = await executor
    .select({ device: devices, isExpired: IS_EXPIRED })
    .from(devices)
    .where(and(eq(devices.state, 'pending'), eq(devices.code, code)))
    .for('update');
  if (!row) throw createNotFoundError('code', 'pending device', code);
  if (row.isExpired) throw createExpiryError(row.device);
  return row.device;
}

/** Each `code` parameter is an output of `deviceCodeRequestSchema`. */
@Injectable()
export class EnrolmentService {
  constructor(private readonly database: Database) {}

  async createEnrolment(
    request: EnrolmentRequest,
    previousDeviceId?: string,
  ): Promise<EnrolmentResponse> {
    const enrolmentSecret = generateSecret('enrolmentSecret');
    const rows = await retryOnWriteConflict(() =>
      this.database.orm
        .insert(devices)
        .values({
          ...request,
          previousDeviceId,
          code: generateCode(DEVICE_CODE_LENGTH),
          expiresAt: getDatabaseTime(ENROLMENT_LIFETIME_MS),
          secretHash: hashSecret(enrolmentSecret),
          tokenHash: hashSecret(deriveDeviceToken(enrolmentSecret)),
        })
        .returning(),
    );
    const { id, code, expiresAt } = getSingleRow(rows);
    return { id, code, expiresAt: expiresAt.toISOString(), enrolmentSecret };
  }

  /** Includes `token` only if the device is approved. */
  async getDeviceStatus(id: string, token?: string): Promise<DeviceStatus> {
    const [row] = await this.database.orm
      .select({ device: devices, organisation: organisations, isExpired: IS_EXPIRED })
      .from(devices)
      .leftJoin(organisations, eq(organisations.id, devices.orgId))
      .where(eq(devices.id, id));
    if (!row) throw createNotFoundError('id', 'device', id);
    if (row.isExpired) throw createExpiryError(row.device);
    const { state, approvedAt, samplePrefix } = toDeviceSummary(row.device);
    if (state !== 'approved') return { id, state, approvedAt };
    if (!row.organisation || !approvedAt || !samplePrefix) {
      throw new Error(`Approved device ${id} lacks orgId, approvedAt or samplePrefix`);
    }
    const { id: orgId, name: orgName } = row.organisation;
    return { id, state, approvedAt, orgId, orgName, samplePrefix, token };
  }

  /** Shows which device is asking, before the code is approved or denied. */
  async getPendingDevice(code: string): Promise<DeviceSummary> {
    return toDeviceSummary(await lockPendingDevice(this.database.orm, code));
  }

  approveDevice({ orgId, actorName }: Actor, code: string): Promise<DeviceSummary> {
    return retryOnWriteConflict(() =>
      this.database.runTransaction(async (transaction) => {
        const { id, previousDeviceId } = await lockPendingDevice(transaction, code);
        if (previousDeviceId) {
          await transaction
            .update(devices)
            .set(createRevocation(actorName))
            .where(and(eq(devices.orgId, orgId), eq(devices.id, previousDeviceId)));
        }
        const rows = await transaction
          .update(devices)
          .set({
            orgId,
            state: 'approved',
            approvedAt: getDatabaseTime(),
            approvedBy: actorName,
            samplePrefix: generateCode(SAMPLE_PREFIX_LENGTH),
          })
          .where(eq(devices.id, id))
          .returning();
        return toDeviceSummary(getSingleRow(rows));
      }),
    );
  }

  denyDevice({ orgId, actorName }: Actor, code: string): Promise<DeviceSummary> {
    return this.database.runTransaction(async (transaction) => {
      const { id } = await lockPendingDevice(transaction, code);
      const rows = await transaction
        .update(devices)
        .set({ orgId, ...createRevocation(actorName) })
        .where(eq(devices.id, id))
        .returning();
      return toDeviceSummary(getSingleRow(rows));
    });
  }
}
