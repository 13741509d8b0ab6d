import { isDeepStrictEqual } from 'node:util';
import {
  compareRevisions,
  ContractError,
  getRevisionKey,
  validateRevision,
  type Revision,
  type RevisionReferences,
} from '@plotside/core';

export interface Upload {
  deviceId: string;
  revision: Revision;
}

export interface StoredRevision {
  content: Revision;
  sequence: number;
  firstSequence: number;
  isCurrent: boolean;
}

/**
 * A row to append. Its sequence is issued when it is written, so until then `sequence` is its
 * negated position in the plan, from -1. `firstSequence` is negative if it refers to such a row.
 */
export interface PlannedRevision extends StoredRevision {
  deviceId: string;
  ordinal: number;
}

export interface AppendPlan {
  rows: PlannedRevision[];
  /** The entries whose stored current revision stops being current. */
  supersededEntryIds: string[];
  rejections: Map<Upload, ContractError>;
}

/** Whether `revision` is already in `history`. Throws if its identity is there with other content. */
function isReplay(revision: Revision, history: StoredRevision[]): boolean {
  const key = getRevisionKey(revision);
  const stored = history.find(({ content }) => getRevisionKey(content) === key);
  if (!stored) return false;
  const normalise = (value: Revision): unknown => JSON.parse(JSON.stringify(value));
  if (isDeepStrictEqual(normalise(stored.content), normalise(revision))) return true;
  throw new ContractError(
    'revision_conflict',
    `id, revision, revisedAt: Already stored with other content (value: ${key})`,
  );
}

/** Decides which of one trial's `uploads` to append. Each sees the ones before it as stored. */
export function planAppend(
  uploads: Upload[],
  references: RevisionReferences,
  storedRevisions: StoredRevision[],
): AppendPlan {
  const histories = new Map<string, StoredRevision[]>();
  const getHistory = (entryId: string): StoredRevision[] => {
    const history = histories.get(entryId) ?? [];
    histories.set(entryId, history);
    return history;
  };
  for (const stored of storedRevisions) getHistory(stored.content.id).push({ ...stored });

  const plan: AppendPlan = { rows: [], supersededEntryIds: [], rejections: new Map() };
  for (const upload of uploads) {
    const { revision, deviceId } = upload;
    const history = getHistory(revision.id);
    const current = history.find((stored) => stored.isCurrent);
    try {
      if (current && isReplay(revision, history)) continue;
      validateRevision(
        revision,
        current ? { ...references, storedEntry: current.content } : references,
      );
    } catch (error) {
      if (!(error instanceof ContractError)) throw error;
      plan.rejections.set(upload, error);
      continue;
    }
    const isCurrent = !current || compareRevisions(revision, current.content) > 0;
    if (current && isCurrent) {
      current.isCurrent = false;
      if (current.sequence > 0) plan.supersededEntryIds.push(revision.id);
    }
    const sequence = -(plan.rows.length + 1);
    const firstSequence = current?.firstSequence ?? sequence;
    const row = {
      content: revision,
      sequence,
      firstSequence,
      isCurrent,
      deviceId,
      ordinal: history.length + 1,
    };
    history.push(row);
    plan.rows.push(row);
  }
  return plan;
}
