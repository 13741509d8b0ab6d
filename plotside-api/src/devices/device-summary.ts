import type { DeviceSummary } from '@plotside/core';
import type { devices } from '../database/schema/index.ts';

export type DeviceRow = typeof devices.$inferSelect;

export function toDeviceSummary(row: DeviceRow): DeviceSummary {
  return {
    id: row.id,
    name: row.name,
    platform: row.platform,
    appVersion: row.appVersion,
    state: row.state,
    samplePrefix: row.samplePrefix,
    createdAt: row.createdAt.toISOString(),
    approvedAt: row.approvedAt?.toISOString() ?? null,
    approvedBy: row.approvedBy,
    revokedAt: row.revokedAt?.toISOString() ?? null,
    revokedBy: row.revokedBy,
    lastContactAt: row.lastContactAt?.toISOString() ?? null,
    unsentEntryCount: row.unsentEntryCount,
  };
}
