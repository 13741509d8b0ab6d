import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useOrganisation, usePositionServices } from '../../hooks/useServices';
import { TrialPositionServiceProvider } from '../../hooks/useTrialPosition';
import {
  createTrialPositionService,
  type TrialPositionOptions,
} from '../../services/position/trial-position.service';

interface TrialPositionProviderProps extends Pick<TrialPositionOptions, 'trial' | 'getPlotIndex'> {
  children: ReactNode;
}

/** Keeps the phone's GPS and the receiver running for as long as it is mounted. */
export function TrialPositionProvider({
  trial,
  getPlotIndex,
  children,
}: TrialPositionProviderProps): ReactElement {
  const { clock } = useAdapters();
  const { preferences } = useOrganisation();
  const { position } = usePositionServices();
  const service = useMemo(
    () => createTrialPositionService({ clock, position, preferences, trial, getPlotIndex }),
    [clock, position, preferences, trial, getPlotIndex],
  );
  useEffect(() => service.start(), [service]);
  // Keeps the receiver connected while a republished trial replaces the service.
  useEffect(() => position.subscribeToUpdates(), [position]);
  return <TrialPositionServiceProvider value={service}>{children}</TrialPositionServiceProvider>;
}
