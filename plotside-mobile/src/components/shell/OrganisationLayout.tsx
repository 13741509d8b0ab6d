import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';
import { OrganisationProvider, useAppServices } from '../../hooks/useServices';

/** Provides the open organisation. Renders nothing while the router leaves a closed one. */
export function OrganisationLayout({ children }: { children: ReactNode }): ReactElement | null {
  const organisation = useStore(useAppServices().accessStore, (state) => state.organisation);
  return (
    organisation && <OrganisationProvider value={organisation}>{children}</OrganisationProvider>
  );
}
