import { Injectable } from '@nestjs/common';
import { createNotFoundError, type DeviceSummary } from '@plotside/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Actor } from '../auth/principal.ts';
import { Database } from '../database/database.ts';
import { devices } from '../database/schema/index.ts';
import { toDeviceSummary } from './device-summary.ts';

type DeviceChanges = PgUpdateSetSource<typeof devices>;

/** The changes that revoke a device. A repeated revocation keeps the first one's actor and time. */
export function createRevocation(actorName: string): DeviceChanges {
  return {
    state: 'revoked',
    revokedAt: sql`coalesce(${devices.revokedAt}, now())`,
    revokedBy: sql`coalesce(${devices.revokedBy}, ${actorName})`,
  };
}

@Injectable()
export class DevicesService {
  constructor(private readonly database: Database) {}

  /** Approved, revoked and denied devices, newest first. */
  async listDevices(orgId: string): Promise<DeviceSummary[]> {
    const rows = await this.database.orm
      .select()
      .from(devices)
      .where(eq(devices.orgId, orgId))
      .orderBy(desc(devices.createdAt), devices.id);
    return rows.map(toDeviceSummary);
  }

  /** Finds the device whose `code` this organisation has already approved or denied. */
  async findDeviceByCode(orgId: string, code: string): Promise<DeviceSummary | undefined> {
    const [row] = await this.database.orm
      .select()
      .from(devices)
      .where(and(eq(devices.orgId, orgId), eq(devices.code, code)));
    return row && toDeviceSummary(row);
  }

  renameDevice(orgId: string, id: string, name: string): Promise<DeviceSummary> {
    return this.updateDevice(orgId, id, { name });
  }

  revokeDevice({ orgId, actorName }: Actor, id: string): Promise<DeviceSummary> {
    return this.updateDevice(orgId, id, createRevocation(actorName));
  }

  async setUnsentEntryCount(orgId: string, id: string, unsentEntryCount: number): Promise<void> {
    await this.updateDevice(orgId, id, { unsentEntryCount });
  }

  private async updateDevice(
    orgId: string,
    id: string,
    changes: DeviceChanges,
  ): Promise<DeviceSummary> {
    const [row] = await this.database.orm
      .update(devices)
      .set(changes)
      .where(and(eq(devices.orgId, orgId), eq(devices.id, id)))
      .returning();
    if (!row) throw createNotFoundError('id', 'device', id);
    return toDeviceSummary(row);
  }
}
