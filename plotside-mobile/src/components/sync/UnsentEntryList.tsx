import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { syncStrings } from '../../constants/strings/sync';
import { useOrganisation } from '../../hooks/useServices';
import { QueryView } from '../ui/QueryView';
import { RowList } from '../ui/RowList';
import { SectionLabel } from '../ui/SectionLabel';
import { UnsentEntryRow } from './UnsentEntryRow';

interface UnsentEntryListProps {
  header: ReactNode;
  empty?: ReactNode;
}

export function UnsentEntryList({ header, empty }: UnsentEntryListProps): ReactElement {
  const query = useInfiniteQuery(useOrganisation().sync.unsentEntriesQuery);
  const entries = query.data?.pages.flatMap((page) => page.entries) ?? [];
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
      empty={<QueryView query={query}>{() => empty}</QueryView>}
    />
  );
}
