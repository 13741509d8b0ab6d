import { enrolmentResponseSchema, type EnrolmentResponse } from '@plotside/core';
import { z } from 'zod';
import type { SecureStorage } from '../../adapters/secure-storage';

const deviceRecordSchema = z.object({
  deviceId: z.string(),
  orgId: z.string(),
  token: z.string(),
  orgName: z.string(),
  samplePrefix: z.string(),
  approvedAt: z.string(),
  /** Stored, so that restarting without signal does not unblock a removed device. */
  isRemoved: z.boolean(),
});
export type DeviceRecord = z.output<typeof deviceRecordSchema>;

interface SecureRecord<Value> {
  read(): Promise<Value | null>;
  write(value: Value): Promise<void>;
  delete(): Promise<void>;
}

export interface DeviceStorage {
  device: SecureRecord<DeviceRecord>;
  pendingEnrolment: SecureRecord<EnrolmentResponse>;
}

export function createDeviceStorage(secureStorage: SecureStorage): DeviceStorage {
  const createRecord = <Value>(key: string, schema: z.ZodType<Value>): SecureRecord<Value> => ({
    read: async () =>
      schema.nullable().parse(JSON.parse((await secureStorage.getItem(key)) ?? 'null')),
    write: (value) => secureStorage.setItem(key, JSON.stringify(value)),
    delete: () => secureStorage.deleteItem(key),
  });
  return {
    device: createRecord('device', deviceRecordSchema),
    pendingEnrolment: createRecord('pending-enrolment', enrolmentResponseSchema),
  };
}

/** Names an organisation's database file and media directory. Distinct ids give distinct names. */
export function getStorageName(orgId: string): string {
  const escapedId = orgId.replace(/[^a-z0-9-]/g, (character) => `_${character.charCodeAt(0)}_`);
  return `org-${escapedId}`;
}
