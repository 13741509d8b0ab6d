import {
  findRevisableObservations,
  getCalendarDay,
  getRoundStartAt,
  isOutOfRange,
  parseDecimal,
  summarisePlot,
  type Observation,
  type Plot,
  type ScoringStep,
  type Trait,
  type TraitItem,
} from '@plotside/core';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { captureStrings } from '../../constants/strings/capture';
import { scoringStrings } from '../../constants/strings/scoring';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { useAdapters } from '../../hooks/useAdapters';
import { useRunnerState, useScoringOptions } from '../../hooks/useScoring';
import { useRecorder } from '../../hooks/useServices';
import type { LiveVisitItem } from '../../services/scoring/visit-items';
import { formatTraitValue } from '../../utils/entry-text';
import { ValueDisplay } from '../capture/ValueDisplay';
import { AppText } from '../ui/AppText';
import type { ShowSheetProps } from './PanelSheet';
import { VisitButton } from './VisitButton';

const strings = scoringStrings.panel;

const TypedValue = memo(function TypedValue({ trait }: { trait: Trait }): ReactElement {
  const text = useRunnerState(({ session }) => session.typedText);
  return (
    <View className="w-[38%] flex-row">
      <ValueDisplay
        text={text}
        unit={trait.unit}
        isFlagged={isOutOfRange(trait, parseDecimal(text) ?? undefined)}
      />
    </View>
  );
});

interface Viewer {
  recorderId: string;
  today: string;
  isRevealing: boolean;
}

/** The running mean and the step's own value. A colleague's value would bias a second opinion. */
function describeRecorded(
  item: TraitItem,
  { plotId, subsampleNumber }: Omit<ScoringStep, 'itemKey'>,
  viewer: Viewer,
): string[] {
  const isOfStep = (other: Observation): boolean => other.subsampleNumber === subsampleNumber;
  const displayed = item.getSummary(plotId).observations;
  const visible = displayed
    .filter(({ recorderId }) => viewer.isRevealing || recorderId === viewer.recorderId)
    .concat(findRevisableObservations(item, plotId, viewer));
  const { observations, value } = summarisePlot(item.trait, visible, getRoundStartAt(null));
  const current = observations.find(isOfStep);
  const hidden = displayed.find(isOfStep);
  const details: string[] = [];
  if (item.trait.subsampleCount > 1 && typeof value === 'number') {
    details.push(captureStrings.formatMean(formatTraitValue(item.trait, value)));
  }
  if (current) {
    details.push(strings.formatRecorded(scoringStrings.formatReading(item.trait, current)));
  } else if (hidden) {
    details.push(strings.formatRecordedBy(hidden.recorderName));
  }
  return details;
}

function describeBackground(item: LiveVisitItem, plot: Plot): string[] {
  const details = plot.treatment ? [plot.treatment] : [];
  if (item.kind !== 'measurement') return details;
  const { value } = item.getEarlierSummary(plot.id);
  return value === null
    ? details
    : [...details, strings.formatEarlierRound(formatTraitValue(item.trait, value))];
}

interface StepSummaryProps extends ShowSheetProps {
  item: LiveVisitItem;
  plot: Plot | null;
}

export function StepSummary({ item, plot, onShowSheet }: StepSummaryProps): ReactElement {
  const recorderId = useRecorder().id;
  const [{ isRevealing }] = useScoringOptions();
  const subsampleNumber = useRunnerState(({ session }) => session.step?.subsampleNumber ?? 1);
  const today = getCalendarDay(useAdapters().clock.getTimeMs());
  const viewer = { recorderId, today, isRevealing };
  const details = useStore(item.live.store, () => {
    if (!plot) return '';
    const recorded =
      item.kind === 'measurement'
        ? describeRecorded(item, { plotId: plot.id, subsampleNumber }, viewer)
        : [];
    return [...recorded, ...(isRevealing ? describeBackground(item, plot) : [])].join(' · ');
  });
  const showVisitSheet = useCallback(() => onShowSheet('visit'), [onShowSheet]);
  const trait = item.kind === 'measurement' ? item.trait : undefined;
  const subsampleCount = trait?.subsampleCount ?? 1;

  return (
    <View>
      <View className="flex-row items-center gap-2">
        <VisitButton
          title={scoringStrings.getItemName(item)}
          counter={
            subsampleCount > 1
              ? strings.formatSubsample(subsampleNumber, subsampleCount)
              : undefined
          }
          description={trait?.description}
          onPress={showVisitSheet}
        />
        {trait?.type === 'numeric' && <TypedValue trait={trait} />}
      </View>
      {details ? (
        <AppText
          size="footnote"
          weight="medium"
          numberOfLines={2}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          className="px-1 pt-0.5"
        >
          {details}
        </AppText>
      ) : null}
    </View>
  );
}
