import {
  batchRequestSchema,
  compareRevisions,
  ContractError,
  createRejectedResult,
  entrySyncQuerySchema,
  getRevisionKey,
  MAX_ENTRY_BODY_BYTES,
  parseCursor,
  parseInput,
  revisionSchema,
  sampleStatusRequestSchema,
  validateRevision,
  type BatchResult,
  type EntryPage,
  type EntrySyncPage,
  type Revision,
  type RevisionIdentity,
  type SampleStatusResponse,
} from '@plotside/core';
import {
  authenticateAdmin,
  authenticateDevice,
  getTrial,
  parseBody,
  throwNotFound,
  type Route,
  type RouteContext,
} from '../route.ts';
import type { StoredEntry, StoredOrganisation } from '../state.ts';

const PAGE_SIZE = 1000;

function storeRevision(organisation: StoredOrganisation, revision: Revision): RevisionIdentity {
  const entry = organisation.entries.get(revision.id);
  const identity = { id: revision.id, revision: revision.revision, revisedAt: revision.revisedAt };
  validateRevision(revision, {
    trial: organisation.trials.get(revision.trialId)?.references,
    memberIds: organisation.members,
    mediaIds: organisation.media,
    storedEntry: entry?.current,
  });

  const key = getRevisionKey(identity);
  const storedRevision = entry?.revisions.find((candidate) => getRevisionKey(candidate) === key);
  if (storedRevision) {
    // Parsing fixes the order of keys.
    if (JSON.stringify(storedRevision) === JSON.stringify(revision)) return identity;
    throw new ContractError(
      'revision_conflict',
      `revision: Stored with other content (value: ${key})`,
    );
  }

  getTrial(organisation, revision.trialId).entryChanges.push({ revision });
  if (entry) {
    entry.revisions.push(revision);
    if (compareRevisions(revision, entry.current) > 0) entry.current = revision;
  } else {
    organisation.entries.set(revision.id, { revisions: [revision], current: revision });
  }
  return identity;
}

function storeBatchItem(organisation: StoredOrganisation, item: unknown): BatchResult {
  try {
    return { ...storeRevision(organisation, parseInput(revisionSchema, item)), status: 'stored' };
  } catch (error) {
    if (!(error instanceof ContractError)) throw error;
    return createRejectedResult(item, error);
  }
}

function slicePage<Item>(
  items: Item[],
  startIndex: number,
): { items: Item[]; cursor: string; hasMore: boolean } {
  const endIndex = Math.min(items.length, startIndex + PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    cursor: String(endIndex),
    hasMore: endIndex < items.length,
  };
}

function getSyncPage(context: RouteContext): EntrySyncPage {
  const { organisation } = authenticateDevice(context);
  const { trialId, since } = parseInput(entrySyncQuerySchema, context.query);
  const { entryChanges } = getTrial(organisation, trialId);
  const { items, ...paging } = slicePage(entryChanges, parseCursor('since', since));
  return {
    entries: items.flatMap((change) => ('revision' in change ? change.revision : [])),
    sampleStatuses: items.flatMap((change) =>
      'sampleStatus' in change ? change.sampleStatus : [],
    ),
    ...paging,
  };
}

function applySampleStatus({ current, sampleStatus }: StoredEntry): Revision {
  if (!sampleStatus || !current.sample) return current;
  return { ...current, sample: { ...current.sample, status: sampleStatus } };
}

function getCurrentEntryPage(context: RouteContext, trialId: string): EntryPage {
  const organisation = authenticateAdmin(context);
  const { entryChanges } = getTrial(organisation, trialId);
  const { items, ...paging } = slicePage(entryChanges, parseCursor('cursor', context.query.cursor));
  return {
    entries: items.flatMap((change) => {
      if (!('revision' in change) || change.revision.deleted) return [];
      const entry = organisation.entries.get(change.revision.id)!;
      return entry.current === change.revision ? applySampleStatus(entry) : [];
    }),
    ...paging,
  };
}

function setSampleStatus(context: RouteContext, entryId: string): SampleStatusResponse {
  const organisation = authenticateAdmin(context);
  const { status } = parseBody(sampleStatusRequestSchema, context);
  const entry = organisation.entries.get(entryId.toLowerCase());
  if (entry?.current.kind !== 'sample') return throwNotFound('entryId', 'sample', entryId);
  entry.sampleStatus = status;
  const sampleStatus = { entryId: entry.current.id, status };
  getTrial(organisation, entry.current.trialId).entryChanges.push({ sampleStatus });
  return sampleStatus;
}

export const ENTRY_ROUTES: Route[] = [
  {
    method: 'POST',
    path: '/entries',
    maxBodyBytes: MAX_ENTRY_BODY_BYTES,
    handle: (context) =>
      storeRevision(authenticateDevice(context).organisation, parseBody(revisionSchema, context)),
  },
  {
    method: 'POST',
    path: '/entries/batch',
    maxBodyBytes: MAX_ENTRY_BODY_BYTES,
    handle(context) {
      const { organisation } = authenticateDevice(context);
      const { entries } = parseBody(batchRequestSchema, context);
      return { results: entries.map((item) => storeBatchItem(organisation, item)) };
    },
  },
  { method: 'GET', path: '/sync/entries', handle: getSyncPage },
  { method: 'GET', path: '/admin/trials/{id}/entries', handle: getCurrentEntryPage },
  {
    method: 'GET',
    path: '/admin/entries/{id}/revisions',
    handle(context, id) {
      const entry = authenticateAdmin(context).entries.get(id.toLowerCase());
      if (!entry) return throwNotFound('id', 'entry', id);
      return { revisions: [...entry.revisions].sort(compareRevisions) };
    },
  },
  { method: 'PATCH', path: '/admin/samples/{entryId}', handle: setSampleStatus },
];
