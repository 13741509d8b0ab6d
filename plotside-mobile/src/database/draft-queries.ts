import { desc, eq, sql } from 'drizzle-orm';
import type { Executor } from './database';
import { isInList } from './json-sql';
import { drafts, media } from './schema';

export type DraftRow = typeof drafts.$inferSelect;

export function selectDrafts(executor: Executor): Promise<DraftRow[]> {
  return executor.select().from(drafts).orderBy(desc(drafts.updatedAtMs));
}

export async function upsertDraft(executor: Executor, draft: DraftRow): Promise<void> {
  await executor
    .insert(drafts)
    .values(draft)
    .onConflictDoUpdate({ target: drafts.entryId, set: draft });
}

/** One statement, so that no two drafts can both claim the camera's photo. */
export async function updateCameraDraft(executor: Executor, entryId: string | null): Promise<void> {
  await executor.update(drafts).set({ isAwaitingCamera: sql`${drafts.entryId} is ${entryId}` });
}

export async function deleteDraftRow(executor: Executor, entryId: string): Promise<void> {
  await executor.delete(drafts).where(eq(drafts.entryId, entryId));
}

export async function insertMedia(
  executor: Executor,
  row: { id: string; entryId: string; bytes: number },
): Promise<void> {
  await executor.insert(media).values({ ...row, uploadState: 'pending' });
}

export async function deleteMedia(executor: Executor, mediaIds: readonly string[]): Promise<void> {
  await executor.delete(media).where(isInList(media.id, mediaIds));
}
