import {
  formatCount,
  type GridAxis,
  type Reading,
  type ScoringRefusal,
  type ShiftDirection,
  type Trait,
} from '@plotside/core';
import { formatTraitValue } from '../../utils/entry-text';
import { abbreviateLabel } from '../../utils/label-text';
import { entryStrings } from './entries';

const MAX_INLINE_LABEL_LENGTH = 14;

const fitLabel = (label: string): string => abbreviateLabel(label, MAX_INLINE_LABEL_LENGTH);

export const scoringStrings = {
  startScoring: 'Start scoring',
  formatNextPlot: (label: string): string => `Next: ${fitLabel(label)}`,
  getItemName: (
    item: { kind: 'measurement'; trait: Trait } | { kind: 'photo' | 'sample' },
  ): string => (item.kind === 'measurement' ? item.trait.name : entryStrings.kinds[item.kind]),
  formatReading: (trait: Trait | undefined, { value, missingReason }: Reading): string =>
    value === null
      ? entryStrings.formatMissingValue(missingReason ?? '')
      : formatTraitValue(trait, value),

  setup: {
    title: 'Set up scoring',
    nextPlot: 'Next plot',
    modes: { range: 'Along ranges', row: 'Along rows', position: 'Follow my position' },
    serpentine: 'Serpentine',
    oneWay: 'One-way',
    reverse: 'Reverse',
    otherSide: 'Other side',
    skipRecorded: 'Skip recorded',
    orderHint: 'Tap a plot on the map to start there.',
    positionHint: 'Scores the plot you have stood in for a second. Narrow plots need a receiver.',
    start: 'Start',
    formatStartAt: (label: string): string => `Start at ${fitLabel(label)}`,
  },

  options: {
    title: 'Traits and options',
    items: 'On each plot, in the order you choose',
    chooseItem: 'Choose at least one',
    done: 'Done',
    section: 'Options',
    isSingleKey: { title: 'Single key', subtitle: 'On a 0 to 9 scale, a digit saves at once.' },
    isReadingBack: { title: 'Read back', subtitle: 'Speaks each value and the next plot.' },
    isKeyboardValue: {
      title: 'Callipers or balance',
      subtitle: 'A keyboard device enters numbers, instead of finding stakes.',
    },
    isRevealing: {
      title: 'Show treatment and other values',
      subtitle: 'Earlier rounds’ and colleagues’. They can bias a score.',
    },
  },

  panel: {
    name: 'Scoring panel',
    stop: 'Stop scoring',
    previous: 'Previous',
    undo: 'Undo',
    skip: 'Skip',
    capture: { photo: 'Take photo', sample: 'Collect sample' },
    formatSubsample: (number: number, count: number): string => `${number} of ${count}`,
    formatRecorded: (reading: string): string => `Recorded ${reading}`,
    formatRecordedBy: (recorderName: string): string => `Already recorded by ${recorderName}`,
    formatEarlierRound: (value: string): string => `Earlier round: ${value}`,
    formatSaved: (reading: string, label: string): string =>
      `Saved ${reading} on ${fitLabel(label)}`,
    needsPlot: 'Waiting for a plot',
    ready: 'Ready',
    formatSkipped: (label: string, isPartial: boolean): string =>
      isPartial ? `Finished early on ${fitLabel(label)}` : `Skipped ${fitLabel(label)}`,
    refusals: {
      'half-typed': 'Save or undo the typed value first',
      'turn-pending': 'Not saved: confirm the plot first',
      held: 'Confirm the plot to save what you tapped',
      'not-a-number': 'Not saved: that isn’t a number',
      'no-target': 'Your last tap wasn’t saved: it had no plot',
      'other-trait': 'Your last tap wasn’t saved: the trait changed',
    } satisfies Record<ScoringRefusal, string>,
  },

  failure: {
    formatNotSaved: (reading: string, label: string): string => `Not saved: ${reading} on ${label}`,
    formatNotUndone: (label: string): string => `Couldn’t undo the entry on ${label}`,
    formatLaterTaps: (count: number): string =>
      `${formatCount(count, 'later tap is', 'later taps are')} waiting too.`,
    discard: 'Discard',
  },

  turn: {
    formatTitle: (label: string): string => `Are you at ${label}?`,
    formatLastScore: (label: string): string =>
      `Say yes only if your last score was for ${fitLabel(label)}.`,
    alreadyScored: 'You scored this plot today. If you are further on, tap your plot on the map.',
    confirm: 'Yes, I’m here',
    deny: 'No, out of step',
  },

  end: {
    title: 'End of the walk',
    formatLastPlot: (label: string): string => `You should be at ${label}.`,
    nothingLeft: 'Every plot from here on is already recorded.',
    formatScoreRemaining: (count: number): string =>
      `Score the ${formatCount(count, 'plot', 'plots')} left`,
    deny: 'I’m out of step',
  },

  position: {
    walkOn: { title: 'Walk to the next plot', reason: 'The keys return after a second there.' },
    settling: { title: 'Stand still', reason: 'Confirming the plot you are in.' },
  },

  review: {
    formatTitle: (axis: GridAxis, number: number): string => `Review ${axis} ${number}`,
    cause: 'What happened',
    directions: { forward: 'I missed a plot', back: 'I scored one twice' } satisfies Record<
      ShiftDirection,
      string
    >,
    hint: 'Tap the first value that is on the wrong plot. If all are right, close this and tap your plot on the map.',
    formatEarlierPass: (axis: GridAxis): string => `Include the ${axis} before`,
    noValue: 'No value',
    hasOtherValues: 'Has a value from elsewhere',
    merges: 'Keeps both values',
    formatChange: (before: string, after: string): string => `${before} → ${after}`,
    formatApply: (count: number, direction: ShiftDirection): string =>
      `Move ${formatCount(count, 'value', 'values')} one plot ${direction}`,
    applying: 'Moving…',
    noPlotBeyond: 'No plot lies that way',
    keepValues: 'The values are right',
  },

  spoken: {
    formatPlot: (label: string): string => `Plot ${label}`,
    formatTurn: (label: string): string => `Confirm plot ${label}`,
    formatFlagged: (value: string): string => `${value}, outside expected range`,
    undone: 'Undone',
    finished: 'End of the walk',
    notSaved: 'Not saved',
  },
};
