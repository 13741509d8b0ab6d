import {
  computeDistanceM,
  findCandidatePlots,
  findNearestCorner,
  getExteriorRing,
  type LonLat,
  type PlotCorner,
  type PositionCheck,
} from '@plotside/core';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useTrialPositionService } from '../../hooks/useTrialPosition';
import { PlotMap } from '../map/PlotMap';

const MIN_MOVEMENT_M = 0.3;

interface CornerMapProps {
  check: PositionCheck;
  selectedCorner: PlotCorner | null;
  onSelectCorner?(corner: PlotCorner | null): void;
}

/** The user's position, ignoring the sway of an antenna so that the map holds still for a tap. */
function useSteadyPoint(): LonLat | null {
  const { store } = useTrialPositionService();
  const [steadyPoint, setSteadyPoint] = useState<LonLat | null>(null);
  useEffect(() => {
    function updatePoint(): void {
      const { fix } = store.getState();
      if (!fix) return;
      const point: LonLat = [fix.lon, fix.lat];
      setSteadyPoint((previous) =>
        previous && computeDistanceM(previous, point) < MIN_MOVEMENT_M ? previous : point,
      );
    }
    updatePoint();
    return store.subscribe(updatePoint);
  }, [store]);
  return steadyPoint;
}

/** Shows the plots around the user. A drag holds the camera until the next step of `check`. */
export function CornerMap({ check, selectedCorner, onSelectCorner }: CornerMapProps): ReactElement {
  const plotIndex = useOpenTrial().getPlotIndex();
  const [checkAtDrag, setCheckAtDrag] = useState<PositionCheck>();
  const userPoint = useSteadyPoint();
  const nearbyPlots = useMemo(
    () => (userPoint ? findCandidatePlots(plotIndex, userPoint) : []),
    [plotIndex, userPoint],
  );
  const focus = useMemo(() => ({ kind: 'fit' as const, plots: nearbyPlots }), [nearbyPlots]);
  const isSelectable = onSelectCorner !== undefined;
  const markers = useMemo(() => {
    const optionPoints = isSelectable
      ? nearbyPlots.flatMap((plot) => getExteriorRing(plot.polygon).slice(1))
      : [];
    const measurements = [
      ...('first' in check ? [check.first] : []),
      ...('second' in check ? [check.second] : []),
    ];
    return [
      ...optionPoints.map((point) => ({ point, kind: 'option' as const })),
      ...measurements.map(({ corner }) => ({ point: corner.point, kind: 'done' as const })),
      ...(selectedCorner ? [{ point: selectedCorner.point, kind: 'selected' as const }] : []),
    ];
  }, [check, isSelectable, nearbyPlots, selectedCorner]);
  const outlines = useMemo(
    () => (selectedCorner ? [{ source: 'tapped' as const, plots: [selectedCorner.plot] }] : []),
    [selectedCorner],
  );

  return (
    <PlotMap
      focus={nearbyPlots.length > 0 && checkAtDrag !== check ? focus : null}
      markers={markers}
      outlines={outlines}
      onTap={(_plot, point) => onSelectCorner?.(findNearestCorner(plotIndex, point))}
      onDrag={() => setCheckAtDrag(check)}
    />
  );
}
