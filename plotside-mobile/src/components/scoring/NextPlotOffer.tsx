import type { Plot } from '@plotside/core';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { scoringStrings } from '../../constants/strings/scoring';
import { useMapFocusService } from '../../hooks/useMapFocus';
import { useTarget } from '../../hooks/useTarget';
import { ActionButton } from '../ui/ActionButton';

/** Selects the next plot in one tap, until the recorder has moved on by other means. */
export function NextPlotOffer({ plot }: { plot: Plot }): ReactElement | null {
  const { showPlot } = useMapFocusService();
  const hasMovedOn = useTarget(
    ({ target, savedPlots }) => !!target && target.plots[0] !== savedPlots[0],
  );
  if (hasMovedOn) return null;
  return (
    <ActionButton
      variant="secondary"
      isCompact
      icon={Footprints}
      label={scoringStrings.formatNextPlot(plot.label)}
      onPress={() => showPlot(plot)}
    />
  );
}
