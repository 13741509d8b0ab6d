import type { SecureStorage } from '@plotside/mobile/src/adapters/secure-storage';
import type { SqliteDriver } from '@plotside/mobile/src/adapters/sqlite';
import { assertFreeSpace, type SimulatedPhone } from './simulated-phone.ts';

const INSTANCE_ID_KEY = 'backend-instance';
const WRITE_STATEMENT_PATTERN = /^\s*(insert|update|replace)\b/i;

export function createBrowserSecureStorage(): SecureStorage {
  const getStorageKey = (key: string): string => `secure/${key}`;
  return {
    getItem: async (key) => localStorage.getItem(getStorageKey(key)),
    setItem: async (key, value) => localStorage.setItem(getStorageKey(key), value),
    deleteItem: async (key) => localStorage.removeItem(getStorageKey(key)),
  };
}

/** Makes the writes of `driver` fail while the simulated disk is full. */
export function createSimulatedSqlite(phone: SimulatedPhone, driver: SqliteDriver): SqliteDriver {
  return {
    openDatabase: async (fileName) => {
      const connection = await driver.openDatabase(fileName);
      return {
        ...connection,
        runQuery: async (sql, parameters) => {
          if (WRITE_STATEMENT_PATTERN.test(sql)) assertFreeSpace(phone);
          return connection.runQuery(sql, parameters);
        },
      };
    },
  };
}

/** Erases the phone unless it last ran against `instanceId`: a new backend does not know it. */
export async function preparePhoneStorage(instanceId: string): Promise<void> {
  if (localStorage.getItem(INSTANCE_ID_KEY) === instanceId) return;
  const directory = await navigator.storage.getDirectory();
  for await (const name of directory.keys()) await directory.removeEntry(name, { recursive: true });
  for (const name of await caches.keys()) await caches.delete(name);
  localStorage.clear();
  localStorage.setItem(INSTANCE_ID_KEY, instanceId);
}

/** Restarts the app as a fresh install. */
export function resetPhone(): void {
  localStorage.removeItem(INSTANCE_ID_KEY);
  location.assign('/');
}
