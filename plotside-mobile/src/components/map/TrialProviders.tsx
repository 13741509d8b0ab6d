import { useEffect, useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { MapFocusServiceProvider } from '../../hooks/useMapFocus';
import { OpenTrialProvider, useOpenTrial } from '../../hooks/useOpenTrial';
import { useOrganisation, useRecorder } from '../../hooks/useServices';
import { TargetServiceProvider } from '../../hooks/useTarget';
import { useTrialPositionService } from '../../hooks/useTrialPosition';
import { createMapFocusService } from '../../services/map/map-focus.service';
import { trackLastVisit } from '../../services/map/map-preferences';
import { createTargetService } from '../../services/map/target.service';
import type { OpenTrial } from '../../services/trial.service';
import { TrialPositionProvider } from '../position/TrialPositionProvider';

function TargetProviders({ children }: { children: ReactNode }): ReactElement {
  const { trial, getPlot } = useOpenTrial();
  const { preferences } = useOrganisation();
  const recorderId = useRecorder().id;
  const positionStore = useTrialPositionService().store;
  const [target] = useState(createTargetService);
  const [mapFocus] = useState(() => createMapFocusService(target));

  useLayoutEffect(() => target.refreshPlots(getPlot), [target, getPlot]);
  useLayoutEffect(() => mapFocus.connectPosition(positionStore), [mapFocus, positionStore]);
  useEffect(
    () => trackLastVisit(preferences, target, { recorderId, trialId: trial.id }),
    [preferences, target, recorderId, trial.id],
  );

  return (
    <TargetServiceProvider value={target}>
      <MapFocusServiceProvider value={mapFocus}>{children}</MapFocusServiceProvider>
    </TargetServiceProvider>
  );
}

interface TrialProvidersProps {
  openTrial: OpenTrial;
  children: ReactNode;
}

/** The state that the screens of one trial share. It ends when the recorder leaves or is locked out. */
export function TrialProviders({ openTrial, children }: TrialProvidersProps): ReactElement {
  return (
    <OpenTrialProvider value={openTrial}>
      <TrialPositionProvider trial={openTrial.trial} getPlotIndex={openTrial.getPlotIndex}>
        <TargetProviders>{children}</TargetProviders>
      </TrialPositionProvider>
    </OpenTrialProvider>
  );
}
