import { eq, sql } from 'drizzle-orm';
import type { Executor } from './database';
import { selectJsonRows } from './json-sql';
import { deviceState, preferences, recorders } from './schema';

export type DeviceStateRow = typeof deviceState.$inferSelect;
export type RecorderRow = typeof recorders.$inferSelect;
export type PreferenceRow = typeof preferences.$inferSelect;

/** Returns undefined for a database that no enrolment has initialised. */
export function selectDeviceState(executor: Executor): Promise<DeviceStateRow | undefined> {
  return executor.select().from(deviceState).get();
}

export async function updateDeviceState(
  executor: Executor,
  changes: Partial<DeviceStateRow>,
): Promise<void> {
  await executor.update(deviceState).set(changes);
}

/** Assigns the database to a newly approved device. Only the recorder profiles are cleared. */
export async function assignDevice(executor: Executor, deviceId: string): Promise<void> {
  await executor.delete(recorders);
  if (await selectDeviceState(executor)) await updateDeviceState(executor, { deviceId });
  else await executor.insert(deviceState).values({ deviceId });
}

export function selectRecorders(executor: Executor): Promise<RecorderRow[]> {
  return executor.select().from(recorders);
}

export async function insertRecorder(executor: Executor, row: RecorderRow): Promise<void> {
  await executor.insert(recorders).values(row);
}

export async function updateRecorder(
  executor: Executor,
  memberId: string,
  changes: Partial<RecorderRow>,
): Promise<void> {
  await executor.update(recorders).set(changes).where(eq(recorders.memberId, memberId));
}

export async function deleteRecorder(executor: Executor, memberId: string): Promise<void> {
  await executor.delete(recorders).where(eq(recorders.memberId, memberId));
}

export function selectPreferences(executor: Executor): Promise<PreferenceRow[]> {
  return executor.select().from(preferences);
}

export async function upsertPreferences(
  executor: Executor,
  rows: readonly PreferenceRow[],
): Promise<void> {
  await executor
    .insert(preferences)
    .select(selectJsonRows(preferences, rows))
    .onConflictDoUpdate({ target: preferences.key, set: { json: sql`excluded.json` } });
}
