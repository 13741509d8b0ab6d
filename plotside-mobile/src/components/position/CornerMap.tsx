import {
  compareStrings,
  findCandidatePlots,
  findNearestCorner,
  getExteriorRing,
  type PlotCorner,
  type PositionCheck,
} from '@plotside/core';
import { useMemo, useState, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useTrialPosition } from '../../hooks/useTrialPosition';
import type { TrialPositionState } from '../../services/position/trial-position.service';
import { PlotMap } from '../map/PlotMap';

interface CornerMapProps {
  check: PositionCheck;
  selectedCorner: PlotCorner | null;
  onSelectCorner?(corner: PlotCorner | null): void;
}

/** Shows the plots around the user. A drag holds the camera until the next step of `check`. */
export function CornerMap({ check, selectedCorner, onSelectCorner }: CornerMapProps): ReactElement {
  const plotIndex = useOpenTrial().getPlotIndex();
  const [checkAtDrag, setCheckAtDrag] = useState<PositionCheck>();
  const nearbyPlots = useTrialPosition(
    useShallow(({ fix }: TrialPositionState) =>
      (fix ? findCandidatePlots(plotIndex, [fix.lon, fix.lat]) : []).sort((left, right) =>
        compareStrings(left.id, right.id),
      ),
    ),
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
