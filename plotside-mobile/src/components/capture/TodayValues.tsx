import {
  getRoundStartAt,
  summarisePlot,
  type Observation,
  type ObservationsByPlot,
  type Trait,
} from '@plotside/core';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { entryStrings } from '../../constants/strings/entries';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import type { MeasurementVisit } from '../../services/capture/subsample-numbers';
import { formatTraitValue } from '../../utils/entry-text';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';

const MAX_VISIBLE_SLOT_COUNT = 5;

interface TodayValuesProps extends MeasurementVisit {
  byPlot: ObservationsByPlot | undefined;
  subsampleNumber: number;
  onSelectSubsample(subsampleNumber: number): void;
}

function formatObservation(trait: Trait, { value, missingReason }: Observation): string {
  return value === null
    ? entryStrings.formatMissingValue(missingReason ?? '')
    : formatTraitValue(trait, value);
}

/** The subsample numbers around `selectedNumber` that fit on one line. */
function listVisibleNumbers(selectedNumber: number, subsampleCount: number): number[] {
  const length = Math.min(subsampleCount, MAX_VISIBLE_SLOT_COUNT);
  const firstNumber = Math.min(
    Math.max(selectedNumber - (length >> 1), 1),
    subsampleCount - length + 1,
  );
  return Array.from({ length }, (_slot, index) => firstNumber + index);
}

/** What the plot already has for `trait` today: its one value, or a slot for each subsample. */
export function TodayValues({
  trait,
  plotIds,
  today,
  byPlot,
  subsampleNumber,
  onSelectSubsample,
}: TodayValuesProps): ReactElement | null {
  const sharedObservations = byPlot
    ?.get(plotIds[0]!)
    ?.filter(({ entryId }) =>
      plotIds.every((plotId) => byPlot.get(plotId)?.some((other) => other.entryId === entryId)),
    );
  const { observations, value: mean } = summarisePlot(
    trait,
    sharedObservations,
    getRoundStartAt(today),
  );

  if (trait.subsampleCount === 1) {
    const [latest] = observations;
    if (!latest) return null;
    return (
      <View className="px-card pb-3">
        <Notice
          tone="neutral"
          message={captureStrings.formatRecordedToday(
            formatObservation(trait, latest),
            latest.recorderName,
          )}
        />
      </View>
    );
  }

  function renderSlot(number: number): ReactElement {
    const observation = observations.find((candidate) => candidate.subsampleNumber === number);
    const label = captureStrings.formatSubsample(number, trait.subsampleCount);
    const isSelected = number === subsampleNumber;
    return (
      <Pressable
        key={number}
        role="radio"
        aria-label={observation ? `${label}: ${formatObservation(trait, observation)}` : label}
        aria-checked={isSelected}
        onPress={() => onSelectSubsample(number)}
        className={`h-touch flex-1 items-center justify-center rounded-chip border-2 active:opacity-60 ${isSelected ? 'border-brand-fill bg-brand-tint' : 'border-input bg-input'}`}
      >
        <AppText size="caption" tone="secondary" maxFontSizeMultiplier={1}>
          {number}
        </AppText>
        {observation && (
          <AppText
            weight="bold"
            tone={observation.outOfRange ? 'warning' : 'primary'}
            numberOfLines={1}
            maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          >
            {observation.value ?? '–'}
            {observation.outOfRange && '!'}
          </AppText>
        )}
      </Pressable>
    );
  }

  return (
    <View className="gap-1.5 px-card pb-3">
      <View className="flex-row justify-between gap-2">
        <AppText size="footnote" weight="bold" tone="brand">
          {captureStrings.formatSubsample(subsampleNumber, trait.subsampleCount)}
        </AppText>
        {typeof mean === 'number' && (
          <AppText size="footnote" tone="secondary" className="shrink">
            {captureStrings.formatMean(formatTraitValue(trait, mean))}
          </AppText>
        )}
      </View>
      <View role="radiogroup" aria-label={captureStrings.subsamples} className="flex-row gap-1.5">
        {listVisibleNumbers(subsampleNumber, trait.subsampleCount).map(renderSlot)}
      </View>
    </View>
  );
}
