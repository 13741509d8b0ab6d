import type { Plot, VisitItem } from '@plotside/core';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { entryStrings } from '../../constants/strings/entries';
import { mapStrings } from '../../constants/strings/map';
import { scoringStrings } from '../../constants/strings/scoring';
import { CONTROL_MAX_FONT_SCALE, type FontSize } from '../../constants/typography';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useRunnerState, useScoringOptions, useScoringService } from '../../hooks/useScoring';
import { useTrialPosition } from '../../hooks/useTrialPosition';
import type { ActiveRun } from '../../services/scoring/scoring.service';
import { isKeyboardItem } from '../../services/scoring/visit-items';
import { PlotFinder } from '../map/PlotFinder';
import { TargetSourceLine } from '../map/TargetSummary';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

/** The longest title that each size fits beside the buttons on a 360 dp screen. */
const TITLE_SIZES: [maxLength: number, size: FontSize][] = [
  [12, 'display'],
  [18, 'heading'],
  [40, 'body'],
];

function PanelTitle({ children: title }: { children: string }): ReactElement {
  const size = TITLE_SIZES.find(([maxLength]) => title.length <= maxLength)?.[1] ?? 'footnote';
  return (
    <AppText
      role="heading"
      size={size}
      weight="bold"
      maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
    >
      {title}
    </AppText>
  );
}

function PlotHeading({ plot }: { plot: Plot }): ReactElement {
  const source = useRunnerState(({ session }) => session.source);
  const isTurnPending = useRunnerState(({ session }) => session.isTurnPending);
  const formatTitle = isTurnPending
    ? scoringStrings.turn.formatTitle
    : entryStrings.formatPlotLabel;
  return (
    <>
      <PanelTitle>{formatTitle(plot.label)}</PanelTitle>
      <TargetSourceLine source={source} detail={commonStrings.formatPlotPosition(plot)} />
    </>
  );
}

function NoPlotHeading({ isFollowingPosition }: { isFollowingPosition: boolean }): ReactElement {
  const { getPlot } = useOpenTrial();
  const lastPlot = useRunnerState(({ session }) => getPlot(session.lastPlotId ?? ''));
  const proposedPlot = useTrialPosition((state) => state.proposedPlot);
  const noProposalReason = useTrialPosition((state) => state.noProposalReason);
  const { end, position } = scoringStrings;

  function describeState(): { title: string; reason: string } {
    if (!isFollowingPosition) {
      return {
        title: end.title,
        reason: lastPlot ? end.formatLastPlot(lastPlot.label) : end.nothingLeft,
      };
    }
    if (noProposalReason) {
      return {
        title: mapStrings.positionUncertain,
        reason: mapStrings.noProposalHints[noProposalReason],
      };
    }
    return proposedPlot === lastPlot ? position.walkOn : position.settling;
  }

  const { title, reason } = describeState();
  return (
    <>
      <PanelTitle>{title}</PanelTitle>
      <AppText size="footnote" tone="secondary" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
        {reason}
      </AppText>
    </>
  );
}

const HeaderButtons = memo(function HeaderButtons({
  isScannerEnabled,
}: {
  isScannerEnabled: boolean;
}): ReactElement {
  const { stopScoring } = useScoringService();
  const hasFailed = useRunnerState(({ failure }) => failure !== null);
  return (
    <>
      {!hasFailed && <PlotFinder isScannerEnabled={isScannerEnabled} />}
      <RoundButton
        icon={X}
        label={scoringStrings.panel.stop}
        isDisabled={hasFailed}
        onPress={stopScoring}
      />
    </>
  );
});

interface PanelHeaderProps {
  run: ActiveRun;
  item: VisitItem;
  plot: Plot | null;
  isKeyboardEnabled: boolean;
}

export function PanelHeader({
  run,
  item,
  plot,
  isKeyboardEnabled,
}: PanelHeaderProps): ReactElement {
  const [options] = useScoringOptions();
  return (
    <View className="min-h-key flex-row items-center gap-1.5">
      <View aria-live="polite" className="flex-1 pl-1">
        {plot ? (
          <PlotHeading plot={plot} />
        ) : (
          <NoPlotHeading isFollowingPosition={run.plan.isFollowingPosition} />
        )}
      </View>
      <HeaderButtons isScannerEnabled={isKeyboardEnabled && !isKeyboardItem(item, options)} />
    </View>
  );
}
