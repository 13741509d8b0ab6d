import type { Plot, Trait, Trial } from '@plotside/core';
import { and, eq } from 'drizzle-orm';
import type { Executor } from './database';
import { decodeLayout, encodeLayout } from './layout-codec';
import { layouts, sampleStatuses, trials } from './schema';

export interface StoredTrial {
  trial: Trial;
  traits: Trait[];
}

export function selectTrials(executor: Executor): Promise<StoredTrial[]> {
  return executor.select({ trial: trials.trial, traits: trials.traits }).from(trials);
}

export async function selectPlots(executor: Executor, trialId: string): Promise<Plot[]> {
  const [layout] = await executor.select().from(layouts).where(eq(layouts.trialId, trialId));
  return layout ? decodeLayout(trialId, layout) : [];
}

export async function upsertTrial(
  executor: Executor,
  storedTrial: StoredTrial,
  plots: readonly Plot[],
): Promise<void> {
  const { id } = storedTrial.trial;
  await executor
    .insert(trials)
    .values({ id, ...storedTrial })
    .onConflictDoUpdate({ target: trials.id, set: storedTrial });
  await executor.delete(layouts).where(eq(layouts.trialId, id));
  await executor.insert(layouts).values({ trialId: id, ...encodeLayout(plots) });
}

export async function selectEntryCursor(executor: Executor, trialId: string): Promise<string> {
  const [row] = await executor
    .select({ cursor: trials.entryCursor })
    .from(trials)
    .where(eq(trials.id, trialId));
  return row!.cursor;
}

/** Does nothing if the cursor was reset after `previousCursor` was read. */
export async function advanceEntryCursor(
  executor: Executor,
  trialId: string,
  previousCursor: string,
  entryCursor: string,
): Promise<void> {
  await executor
    .update(trials)
    .set({ entryCursor })
    .where(and(eq(trials.id, trialId), eq(trials.entryCursor, previousCursor)));
}

/** Also forgets the office's sample statuses, which the downloads bring back. */
export async function resetEntryCursors(executor: Executor): Promise<void> {
  await executor.delete(sampleStatuses);
  await executor.update(trials).set({ entryCursor: '' });
}
