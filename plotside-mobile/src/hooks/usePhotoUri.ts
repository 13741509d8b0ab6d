import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useOrganisation } from './useServices';
import { useSyncStatus } from './useSyncStatus';

/** A photo's URI. A failed download is tried again when the signal returns, and after each sync. */
export function usePhotoUri(mediaId: string): UseQueryResult<string> {
  const query = useQuery(useOrganisation().photos.getPhotoUriQuery(mediaId));
  const syncedAtMs = useSyncStatus(({ isOnline, lastSuccessAtMs }) =>
    isOnline ? lastSuccessAtMs : null,
  );
  const retryDownload = useEffectEvent(() => {
    if (query.isError) void query.refetch({ cancelRefetch: false });
  });
  useEffect(() => {
    if (syncedAtMs !== null) retryDownload();
  }, [syncedAtMs]);
  return query;
}
