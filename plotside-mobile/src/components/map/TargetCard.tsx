import { colors } from '@plotside/core/tokens';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { mapStrings } from '../../constants/strings/map';
import { useMapFocus, useMapFocusService } from '../../hooks/useMapFocus';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useTarget, useTargetService } from '../../hooks/useTarget';
import { useTrialPosition } from '../../hooks/useTrialPosition';
import { WrongPlotNotice } from '../position/WrongPlotNotice';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { CaptureActions } from './CaptureActions';
import { GatherButton } from './GatherButton';
import { SwipeableCard } from './SwipeableCard';
import { TargetSummary } from './TargetSummary';

export interface TargetCardProps {
  /** A suggestion above the actions, such as the next plot. */
  cardOffer?: ReactNode;
  primaryAction?: ReactNode;
}

function NoTargetSummary(): ReactElement {
  const isFollowOff = useMapFocus((state) => state.followMode === 'off');
  const reason = useTrialPosition((state) => state.noProposalReason) ?? 'no-fix';
  const hasSavedPlots = useTarget((state) => state.savedPlots.length > 0);
  return (
    <View className="flex-1">
      <AppText size={hasSavedPlots ? 'body' : 'headline'} weight="bold">
        {isFollowOff ? mapStrings.tapPlot : mapStrings.positionUncertain}
      </AppText>
      <AppText size="footnote" tone="secondary">
        {isFollowOff ? mapStrings.tapPlotHint : mapStrings.noProposalHints[reason]}
      </AppText>
    </View>
  );
}

/** Confirms the latest save, and selects its plots again. */
function SavedPlotsButton(): ReactElement | null {
  const { gatherPlots } = useTargetService();
  const { showPlot } = useMapFocusService();
  const plots = useTarget((state) => state.savedPlots);
  const [plot, otherPlot] = plots;
  if (!plot) return null;
  const text = otherPlot ? commonStrings.formatPlotCount(plots.length) : plot.label;
  return (
    <Pressable
      role="button"
      aria-label={mapStrings.formatSavedButton(text)}
      className="min-h-touch max-w-[30%] items-center justify-center rounded-button bg-success-background px-2 active:opacity-60"
      onPress={() => (otherPlot ? gatherPlots(plots) : showPlot(plot))}
    >
      <View className="flex-row items-center gap-1">
        <CircleCheck color={colors.success.text} size={13} />
        <AppText size="caption" weight="medium" tone="success">
          {mapStrings.saved}
        </AppText>
      </View>
      <AppText weight="bold" tone="success" numberOfLines={1} ellipsizeMode="head">
        {text}
      </AppText>
    </Pressable>
  );
}

/** The bottom card. Swiping up opens the target, and swiping down clears the selection. */
export function TargetCard({ cardOffer, primaryAction }: TargetCardProps): ReactElement {
  const trialId = useOpenTrial().trial.id;
  const { clearSelection, selectPlot, store } = useTargetService();
  const { showPlots } = useMapFocusService();
  const target = useTarget((state) => state.target);
  const isSelection = target?.source === 'tapped' || target?.source === 'gathered';
  const guardedPlot =
    target?.plots.length === 1 && target.source !== 'proposal' ? target.plots[0] : null;

  function openTarget(): void {
    const plotId = target?.plots[0]?.id;
    if (target?.source === 'gathered') showPlots(target.plots);
    else if (plotId)
      router.navigate({
        pathname: '/trials/[trialId]/plots/[plotId]',
        params: { trialId, plotId },
      });
  }

  return (
    <SwipeableCard
      label={mapStrings.targetCard}
      onSwipeUp={openTarget}
      onSwipeDown={clearSelection}
    >
      <View aria-live="polite" className="min-h-touch flex-row items-center gap-2">
        {target ? <TargetSummary target={target} onPress={openTarget} /> : <NoTargetSummary />}
        {isSelection ? (
          <RoundButton icon={X} label={mapStrings.clearSelection} onPress={clearSelection} />
        ) : (
          <SavedPlotsButton />
        )}
      </View>
      {guardedPlot && (
        <WrongPlotNotice
          targetPlot={guardedPlot}
          onSwitchPlot={(plot) =>
            plot === store.getState().proposedPlot ? clearSelection() : selectPlot(plot)
          }
        />
      )}
      {cardOffer}
      <CaptureActions target={target} />
      <View className="flex-row gap-2">
        <GatherButton />
        <View className="flex-1">{primaryAction}</View>
      </View>
    </SwipeableCard>
  );
}
