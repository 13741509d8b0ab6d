import { computeOfflineArea, type LonLat, type Plot, type Target } from '@plotside/core';
import { useCallback, useMemo, type ReactElement } from 'react';
import { useAdapters } from '../../hooks/useAdapters';
import { useMapFocus, useMapFocusService } from '../../hooks/useMapFocus';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useStickyTrait } from '../../hooks/useStickyTrait';
import { useTarget, useTargetService } from '../../hooks/useTarget';
import { useTraitProgress } from '../../hooks/useTraitProgress';
import { useTrialPosition } from '../../hooks/useTrialPosition';
import type { MapFocus } from '../../services/map/camera-controller';
import { containsBbox } from '../../services/map/map-window';
import { STATUS_FILLS } from '../../services/map/status-fills';
import { PlotMap, type PlotMapProps } from './PlotMap';

interface TrialMapProps extends Pick<
  PlotMapProps,
  'focus' | 'getPlotFill' | 'route' | 'insetTop' | 'insetBottom'
> {
  /** Keeps the target plot in view, even where follow-me would show another. */
  isTargetTracked: boolean;
}

/** Null while the user is far from the trial, where following would show an empty map. */
function useFollowFocus(): MapFocus | null {
  const { bbox } = useOpenTrial().trial;
  const isFollowing = useMapFocus((state) => state.followMode === 'on');
  const fix = useTrialPosition((state) => (isFollowing ? state.fix : null));
  return useMemo(() => {
    if (!fix) return null;
    const point: LonLat = [fix.lon, fix.lat];
    return containsBbox(computeOfflineArea(bbox), [...point, ...point])
      ? { kind: 'follow', point }
      : null;
  }, [bbox, fix]);
}

function useAutomaticFocus(trackedTarget: Target | null): MapFocus | null {
  const followFocus = useFollowFocus();
  const requestedFocus = useMapFocus((state) => state.requestedFocus);
  const plot = trackedTarget?.plots[0];
  const revealFocus = useMemo(() => plot && { kind: 'reveal' as const, plot }, [plot]);
  if (trackedTarget?.source === 'proposal' && followFocus) return followFocus;
  return revealFocus ?? followFocus ?? requestedFocus;
}

/** The plot map, connected to the target, follow-me and the current trait. */
export function TrialMap({
  isTargetTracked,
  focus,
  getPlotFill,
  ...mapProps
}: TrialMapProps): ReactElement {
  const { haptics } = useAdapters();
  const { tapPlot, gatherPlots } = useTargetService();
  const { pauseFollowing } = useMapFocusService();
  const target = useTarget((state) => state.target);
  const automaticFocus = useAutomaticFocus(isTargetTracked ? target : null);
  const getSummary = useTraitProgress(useStickyTrait().trait)?.getSummary;
  const getStatusFill = useCallback(
    (plot: Plot) => STATUS_FILLS[getSummary?.(plot.id).status ?? 'unrecorded'],
    [getSummary],
  );
  const outlines = useMemo(() => (target ? [target] : []), [target]);

  return (
    <PlotMap
      {...mapProps}
      focus={focus ?? automaticFocus}
      getPlotFill={getPlotFill ?? getStatusFill}
      outlines={outlines}
      onTap={(plot) => {
        if (plot) haptics.playHaptic('selection');
        tapPlot(plot);
      }}
      onLongPress={(plot) => {
        haptics.playHaptic('selection');
        gatherPlots([plot]);
      }}
      onDrag={pauseFollowing}
    />
  );
}
