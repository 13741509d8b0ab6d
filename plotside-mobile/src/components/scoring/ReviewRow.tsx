import type { Revision } from '@plotside/core';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { entryStrings } from '../../constants/strings/entries';
import { scoringStrings } from '../../constants/strings/scoring';
import type { ReviewedPlot } from '../../services/scoring/pass-review';
import { AppText } from '../ui/AppText';

const strings = scoringStrings.review;

function formatEntries(entries: readonly Revision[]): string {
  const texts = entries.map(
    ({ kind, value, missingReason, sample }) =>
      value ?? missingReason ?? sample?.sampleCode ?? entryStrings.kinds[kind],
  );
  return texts.join(' · ') || strings.noValue;
}

interface ReviewRowProps {
  plot: ReviewedPlot;
  /** The plot's entries after the shift. */
  shiftedEntries: readonly Revision[];
  isInRun: boolean;
  onPress(): void;
}

/** A plot's values and, if the shift changes them, what they become. */
export function ReviewRow({
  plot,
  shiftedEntries,
  isInRun,
  onPress,
}: ReviewRowProps): ReactElement {
  const { entries, isInPass, hasOtherValues } = plot;
  const isReceiving = shiftedEntries.some((entry) => !entries.includes(entry));
  const isChanged = isReceiving || shiftedEntries.length !== entries.length;
  const isMerging = isReceiving && (hasOtherValues || (!isInRun && entries.length > 0));
  const valueText = formatEntries(entries);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isInRun}
      disabled={!isInPass || entries.length === 0}
      className={`min-h-touch flex-row items-center gap-3 border-l-4 px-3 py-1.5 active:bg-divider ${isInRun ? 'border-brand-fill bg-brand-tint' : 'border-transparent'}`}
      onPress={onPress}
    >
      <View className="flex-1">
        <AppText weight="bold" tone={isInPass ? 'primary' : 'tertiary'}>
          {plot.plot.label}
        </AppText>
        {(isMerging || hasOtherValues) && (
          <AppText size="caption" tone={isMerging ? 'warning' : 'secondary'}>
            {isMerging ? strings.merges : strings.hasOtherValues}
          </AppText>
        )}
      </View>
      <AppText
        size="headline"
        weight={isChanged ? 'bold' : 'regular'}
        tone={isChanged ? 'brand' : 'secondary'}
        numberOfLines={4}
        className="max-w-[60%] text-right"
      >
        {isChanged ? strings.formatChange(valueText, formatEntries(shiftedEntries)) : valueText}
      </AppText>
    </Pressable>
  );
}
