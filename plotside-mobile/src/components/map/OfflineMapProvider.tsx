import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAdapters } from '../../hooks/useAdapters';
import { OfflineMapServiceProvider } from '../../hooks/useOfflineMap';
import { useAppServices } from '../../hooks/useServices';
import { createOfflineMapService } from '../../services/map/offline-map.service';

/** Sits above the router, so that a download goes on while the app is locked. */
export function OfflineMapProvider({ children }: { children: ReactNode }): ReactElement {
  const { offlinePacks, http, mediaFiles } = useAdapters();
  const { accessStore, reportError } = useAppServices();
  const organisation = useStore(accessStore, (state) => state.organisation);
  const service = useMemo(
    () =>
      organisation &&
      createOfflineMapService({
        offlinePacks,
        apiUrl: http.getUri(),
        device: organisation.device,
        getFreeBytes: () => mediaFiles.getFreeBytes(),
        reportError,
      }),
    [organisation, offlinePacks, http, mediaFiles, reportError],
  );

  useEffect(() => {
    if (organisation) void service?.loadPacks(organisation.trials.store.getState().trials);
  }, [organisation, service]);

  return <OfflineMapServiceProvider value={service}>{children}</OfflineMapServiceProvider>;
}
