import {
  formatTimestamp,
  type ImmutableEntryFields,
  type Revision,
  type RevisionIdentity,
} from '../contract/index.ts';

type RevisionOrderFields = Pick<Revision, 'recordedAt' | 'revisedAt' | 'revision'>;

/** The fields that an edit, a move or a deletion may set. */
export type RevisionChanges = Partial<
  Omit<Revision, keyof RevisionIdentity | keyof ImmutableEntryFields | 'recordedAt'>
>;

/** Compares by UTF-16 code unit, which is chronological order for the contract's timestamps. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Orders revisions by `(recordedAt, revisedAt, revision)`. An entry's greatest is current. */
export function compareRevisions(left: RevisionOrderFields, right: RevisionOrderFields): number {
  return (
    compareStrings(left.recordedAt, right.recordedAt) ||
    compareStrings(left.revisedAt, right.revisedAt) ||
    left.revision - right.revision
  );
}

/** Serialises a revision's identity for use as a map key. */
export function getRevisionKey({ id, revision, revisedAt }: RevisionIdentity): string {
  return `${id}/${revision}/${revisedAt}`;
}

/** Creates the revision that supersedes `previous`, even if the clock (`nowMs`) moved back. */
export function createNextRevision(
  previous: Revision,
  changes: RevisionChanges,
  nowMs: number,
): Revision {
  return {
    ...previous,
    ...changes,
    revision: previous.revision + 1,
    revisedAt: formatTimestamp(Math.max(nowMs, Date.parse(previous.revisedAt) + 1)),
  };
}
