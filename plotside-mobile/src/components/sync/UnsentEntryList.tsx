import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { syncStrings } from '../../constants/strings/sync';
import { useOrganisation } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getUnsentCount } from '../../services/sync/sync-status';
import { QueryView } from '../ui/QueryView';
import { RowList } from '../ui/RowList';
import { RowSkeletons } from '../ui/RowSkeletons';
import { SectionLabel } from '../ui/SectionLabel';
import { UnsentEntryRow } from './UnsentEntryRow';

interface UnsentEntryListProps {
  header: ReactNode;
  empty?: ReactNode;
}

export function UnsentEntryList({ header, empty }: UnsentEntryListProps): ReactElement {
  const query = useInfiniteQuery(useOrganisation().sync.unsentEntriesQuery);
  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];
  // The query yields its cached result while it refetches; the count is always current.
  const unsentCount = useSyncStatus(getUnsentCount);
  return (
    <RowList
      items={entries}
      getKey={(entry) => entry.revision.id}
      renderRow={(entry) => <UnsentEntryRow entry={entry} />}
      onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
      header={
        <>
          {header}
          {entries.length > 0 && <SectionLabel>{syncStrings.unsentSection}</SectionLabel>}
        </>
      }
      empty={
        <QueryView query={query}>{() => (unsentCount === 0 ? empty : <RowSkeletons />)}</QueryView>
      }
    />
  );
}
