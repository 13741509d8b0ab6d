import type { Revision } from '@plotside/core';
import { selectEntriesById } from '../../database/revision-queries';
import { getEntryQueryKey } from '../query-client';
import type { OrganisationContext } from '../service-context';
import type { OpenTrial, TrialService } from '../trial.service';
import type { EntrySyncStatus, UploadQueue } from './upload-queue';

const PAGE_SIZE = 100;

export interface UnsentEntry extends EntrySyncStatus {
  /** The current revision, which may be a deletion. */
  revision: Revision;
  openTrial: OpenTrial;
}

export interface UnsentPage {
  entries: UnsentEntry[];
  nextOffset: number | null;
}

/** Options for `useInfiniteQuery`. */
export interface UnsentEntriesQuery {
  queryKey: readonly unknown[];
  queryFn: (context: { pageParam: number }) => Promise<UnsentPage>;
  initialPageParam: number;
  getNextPageParam: (page: UnsentPage) => number | null;
  structuralSharing: false;
}

export function createUnsentEntriesQuery(
  context: OrganisationContext,
  { queue, trials }: { queue: UploadQueue; trials: TrialService },
): UnsentEntriesQuery {
  return {
    queryKey: getEntryQueryKey(context, 'unsent'),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    structuralSharing: false,
    queryFn: async ({ pageParam: offset }) => {
      const endOffset = offset + PAGE_SIZE;
      const unsentIds = queue.listUnsentIds();
      const pageIds = unsentIds.slice(offset, endOffset);
      const storedEntries = await context.database.read((executor) =>
        selectEntriesById(executor, pageIds),
      );
      const revisions = new Map(storedEntries.map(({ revision }) => [revision.id, revision]));
      const openTrials = new Map<string, OpenTrial>();
      for (const { trialId } of revisions.values()) {
        if (!openTrials.has(trialId)) openTrials.set(trialId, await trials.openTrial(trialId));
      }
      const entries = pageIds.map((entryId) => {
        const revision = revisions.get(entryId)!;
        return {
          ...queue.getEntryStatus(entryId),
          revision,
          openTrial: openTrials.get(revision.trialId)!,
        };
      });
      return {
        entries: entries.filter((entry) => entry.syncState !== 'sent'),
        nextOffset: endOffset < unsentIds.length ? endOffset : null,
      };
    },
  };
}
