import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Transaction } from '../database/database';
import {
  selectPreferences,
  upsertPreferences,
  type PreferenceRow,
} from '../database/device-queries';
import type { Unsubscribe } from '../types/subscription';
import type { OrganisationContext } from './service-context';

/** A typed setting of this phone. A stored value that fails `schema` reads as `defaultValue`. */
export interface Preference<Value> {
  /** A name followed by the scope, such as `['sticky-trait', recorderId, trialId]`. */
  key: readonly string[];
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface PreferenceWrite extends PreferenceRow {
  /** Orders the writes, so that a slow commit cannot replace a newer value in memory. */
  sequence: number;
}

export interface PreferenceService {
  /** Returns the same object until the preference is written. */
  getValue<Value>(preference: Preference<Value>): Value;
  /** Takes effect at once. Resolves when the value is stored, or the failure is reported. */
  setValue<Value>(preference: Preference<Value>, value: Value): Promise<void>;
  /** Prepares a write for `entries.applyChanges`. It takes effect only if that save commits. */
  createWrite<Value>(preference: Preference<Value>, value: Value): PreferenceWrite;
  storeWrites(transaction: Transaction, writes: readonly PreferenceWrite[]): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

export async function createPreferenceService({
  database,
  reportError,
}: OrganisationContext): Promise<PreferenceService> {
  const rows = await database.read(selectPreferences);
  const latestWrites = new Map(rows.map((row) => [row.key, { ...row, sequence: 0 }]));
  const parsedValues = new Map<string, unknown>();
  const versionStore = createStore(() => 0);
  let lastSequence = 0;

  function applyWrites(writes: readonly PreferenceWrite[]): void {
    for (const write of writes) {
      const latestWrite = latestWrites.get(write.key);
      if (latestWrite && latestWrite.sequence > write.sequence) continue;
      latestWrites.set(write.key, write);
      if (latestWrite?.json !== write.json) parsedValues.delete(write.key);
    }
    versionStore.setState((version) => version + 1);
  }

  function createWrite<Value>({ key }: Preference<Value>, value: Value): PreferenceWrite {
    return {
      key: JSON.stringify(key),
      json: JSON.stringify(value ?? null),
      sequence: ++lastSequence,
    };
  }

  return {
    createWrite,
    subscribe: versionStore.subscribe,
    getValue: <Value>(preference: Preference<Value>) => {
      const key = JSON.stringify(preference.key);
      if (!parsedValues.has(key)) {
        const write = latestWrites.get(key);
        const result = write && preference.schema.safeParse(JSON.parse(write.json));
        parsedValues.set(key, result?.success ? result.data : preference.defaultValue);
      }
      return parsedValues.get(key) as Value;
    },
    setValue: (preference, value) => {
      const writes = [createWrite(preference, value)];
      const storing = database.write(({ executor }) => upsertPreferences(executor, writes));
      applyWrites(writes);
      return storing.catch(reportError);
    },
    storeWrites: async ({ executor, onCommit }, writes) => {
      if (writes.length === 0) return;
      await upsertPreferences(executor, writes);
      onCommit(() => applyWrites(writes));
    },
  };
}
