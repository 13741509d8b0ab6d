import { isOutOfRange, parseDecimal, type Plot, type Trait, type TraitItem } from '@plotside/core';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { captureStrings } from '../../constants/strings/capture';
import { scoringStrings } from '../../constants/strings/scoring';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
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

/** What the plot already has in this round: the step's own value, and the running mean. */
function describeRecorded(
  item: TraitItem,
  plot: Plot,
  subsampleNumber: number,
  recorderId: string,
): string[] {
  const { observations, value } = item.getSummary(plot.id);
  const current = observations.find((other) => other.subsampleNumber === subsampleNumber);
  const details: string[] = [];
  if (item.trait.subsampleCount > 1 && typeof value === 'number') {
    details.push(captureStrings.formatMean(formatTraitValue(item.trait, value)));
  }
  if (current) {
    const recorderName = current.recorderId === recorderId ? null : current.recorderName;
    details.push(
      strings.formatRecorded(scoringStrings.formatReading(item.trait, current), recorderName),
    );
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
  const details = useStore(item.live.store, () => {
    if (!plot) return '';
    const recorded =
      item.kind === 'measurement' ? describeRecorded(item, plot, subsampleNumber, recorderId) : [];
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
