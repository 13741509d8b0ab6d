import { QueryClient } from '@tanstack/react-query';
import type { OrganisationContext } from './service-context';

/** Options for `useQuery` or `queryClient.query`. The services invalidate the result. */
export interface LocalQuery<Data> {
  queryKey: readonly unknown[];
  queryFn: () => Promise<Data>;
  structuralSharing?: false;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

/** The key of a query whose result depends on stored entries or on the queue. */
export function getEntryQueryKey({ device }: OrganisationContext, ...parts: string[]): string[] {
  return [device.deviceId, 'entries', ...parts];
}

export function invalidateEntryQueries(context: OrganisationContext): void {
  void context.queryClient.invalidateQueries({ queryKey: getEntryQueryKey(context) });
}
