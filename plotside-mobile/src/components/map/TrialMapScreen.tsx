import { spacing } from '@plotside/core/tokens';
import { useFocusEffect } from 'expo-router';
import {
  useCallback,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMapFocusService } from '../../hooks/useMapFocus';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTarget, useTargetService } from '../../hooks/useTarget';
import { AccuracyChip } from '../position/AccuracyChip';
import { LocationNotice } from '../position/LocationNotice';
import { PositionCheckOffer } from '../position/PositionCheckOffer';
import { MapControls } from './MapControls';
import { MapHeader } from './MapHeader';
import { PlotFinder } from './PlotFinder';
import type { PlotMapProps } from './PlotMap';
import { TargetCard, type TargetCardProps } from './TargetCard';
import { TraitBar } from './TraitBar';
import { TrialMap } from './TrialMap';

/** A row of controls over the map, with its margin. */
const CONTROL_ROW_HEIGHT = spacing.touch + 8;

interface TrialMapScreenProps
  extends TargetCardProps, Pick<PlotMapProps, 'focus' | 'getPlotFill' | 'route'> {
  /** Takes the place of the card and the controls, except while plots are gathered. */
  panel?: ReactNode;
}

/** Selects the plot that the route's `plotId` parameter names. */
function useLinkedPlot(): void {
  const { plotId } = useRouteParams<{ plotId?: string }>();
  const { getPlot } = useOpenTrial();
  const { showPlot } = useMapFocusService();
  const showLinkedPlot = useEffectEvent((linkedPlotId: string) => {
    const plot = getPlot(linkedPlotId);
    if (plot && !plot.archived) showPlot(plot);
  });
  useLayoutEffect(() => {
    if (plotId) showLinkedPlot(plotId);
  }, [plotId]);
}

/** Above a panel the map is small, so this shows only while the position chooses the plot. */
function PanelPositionStatus(): ReactElement | null {
  const isPositionUsed = useTarget(({ target }) => !target || target.source === 'proposal');
  return isPositionUsed ? (
    <>
      <AccuracyChip />
      <PositionCheckOffer />
    </>
  ) : null;
}

export function TrialMapScreen({
  panel,
  focus,
  getPlotFill,
  route,
  cardOffer,
  primaryAction,
}: TrialMapScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { setFrozenTarget } = useTargetService();
  const isGathering = useTarget((state) => state.gatheredPlots.length > 0);
  const [bottomHeight, setBottomHeight] = useState(0);
  const hasPanel = Boolean(panel) && !isGathering;
  const controlInset = hasPanel ? 0 : CONTROL_ROW_HEIGHT;

  useLinkedPlot();
  // Entry capture may have been left without saving.
  useFocusEffect(useCallback(() => setFrozenTarget(null), [setFrozenTarget]));

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      {!hasPanel && <MapHeader />}
      <View className="flex-1 overflow-hidden bg-outline">
        <View className="absolute inset-0">
          {bottomHeight > 0 && (
            <TrialMap
              focus={focus}
              getPlotFill={getPlotFill}
              route={route}
              isTargetTracked={hasPanel}
              insetTop={controlInset}
              insetBottom={bottomHeight + controlInset}
            />
          )}
        </View>
        <View pointerEvents="box-none" className="flex-1 gap-2 px-3 py-2">
          {hasPanel ? (
            !focus && <PanelPositionStatus />
          ) : (
            <>
              <View pointerEvents="box-none" className="flex-row items-center gap-2">
                <TraitBar />
                <PlotFinder />
              </View>
              <LocationNotice />
              <PositionCheckOffer />
              <MapControls />
            </>
          )}
        </View>
        <View
          className="shrink"
          onLayout={({ nativeEvent: { layout } }) =>
            layout.height > 0 && setBottomHeight(layout.height)
          }
        >
          {hasPanel ? panel : <TargetCard cardOffer={cardOffer} primaryAction={primaryAction} />}
        </View>
      </View>
    </View>
  );
}
