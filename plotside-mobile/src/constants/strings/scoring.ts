import type {
  GridAxis,
  Reading,
  ScoringRefusal,
  ScoringSession,
  ShiftDirection,
  Trait,
  VisitItem,
} from '@plotside/core';
import { formatTraitValue } from '../../utils/entry-text';
import { formatCount } from '../../utils/format';
import { entryStrings } from './entries';

export const scoringStrings = {
  startScoring: 'Start scoring',
  formatNextPlot: (label: string): string => `Next: ${label}`,
  getItemName: (item: VisitItem): string =>
    item.kind === 'measurement' ? item.trait.name : entryStrings.kinds[item.kind],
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
    formatStartAt: (label: string): string => `Start at ${label}`,
  },

  options: {
    title: 'Traits and options',
    items: 'On each plot, in the order you choose',
    formatPosition: (position: number): string => `Step ${position}`,
    chooseItem: 'Choose at least one',
    done: 'Done',
    section: 'Options',
    isSingleKey: { title: 'Single key', subtitle: 'On a 0 to 9 scale, a digit saves at once.' },
    isReadingBack: { title: 'Read back', subtitle: 'Speaks each value and the next plot.' },
    isRevealing: {
      title: 'Show treatment and earlier rounds',
      subtitle: 'Knowing them can bias a score.',
    },
  },

  panel: {
    name: 'Scoring panel',
    stop: 'Stop scoring',
    sources: {
      order: 'Next in order',
      tapped: 'Selected',
      position: 'Your position',
    } satisfies Record<ScoringSession['source'], string>,
    previous: 'Previous',
    undo: 'Undo',
    skip: 'Skip',
    finishEarly: 'Finish',
    save: 'Save',
    scanValue: 'Scan a barcode',
    capture: { photo: 'Take photo', sample: 'Collect sample' },
    formatSubsample: (number: number, count: number): string => `${number} of ${count}`,
    formatMean: (mean: string): string => `Mean ${mean}`,
    formatRecorded: (reading: string, recorderName: string | null): string =>
      recorderName ? `Recorded ${reading} by ${recorderName}` : `Recorded ${reading}`,
    formatEarlierRound: (value: string): string => `Earlier round: ${value}`,
    formatSaved: (reading: string, label: string): string => `Saved ${reading} on ${label}`,
    formatSkipped: (label: string): string => `Skipped ${label}`,
    formatFlagged: (reading: string, label: string): string => `${reading} on ${label}`,
    refusals: {
      'half-typed': 'Save or undo the typed value first',
      'turn-pending': 'Your last tap is saved here if you confirm',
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
    hint: 'Check the stake. One missed tap puts every later score on the wrong plot.',
    confirm: 'Yes, I’m here',
    deny: 'No, I’m out of step',
  },

  end: {
    title: 'End of the walk',
    formatLastPlot: (label: string): string => `You should be at ${label}.`,
    nothingLeft: 'Every plot from here on is already recorded.',
    progress: 'Before leaving the field',
    deny: 'I’m out of step',
  },

  position: {
    walkOn: { title: 'Walk to the next plot', reason: 'The keys return after a second there.' },
    settling: { title: 'Stand still', reason: 'Confirming the plot you are in.' },
    outside: { title: 'Step into a plot', reason: 'Or tap a plot on the map.' },
    uncertain: {
      title: 'Position uncertain — tap a plot',
      reason: 'The keys return with a better fix.',
    },
  },

  review: {
    open: 'Out of step?',
    openHint: 'Review this pass and shift its values.',
    formatTitle: (axis: GridAxis, number: number): string => `Review ${axis} ${number}`,
    cause: 'What happened',
    directions: { forward: 'I missed a plot', back: 'I scored one twice' } satisfies Record<
      ShiftDirection,
      string
    >,
    chooseFirst: 'Tap the first value that is on the wrong plot.',
    chooseLast: 'To move fewer values, tap the last wrong one.',
    formatEarlierPass: (axis: GridAxis): string => `Include the ${axis} before`,
    noValue: 'No value',
    hasOtherValues: 'Keeps another value',
    merges: 'Both stay in its history',
    formatChange: (before: string, after: string): string => `${before} → ${after}`,
    formatApply: (count: number, direction: ShiftDirection): string =>
      `Move ${formatCount(count, 'value', 'values')} one plot ${direction}`,
    applying: 'Moving…',
    noPlotBeyond: 'No plot lies that way',
    keepValues: 'The values are right',
    afterKeeping: 'If they are right, tap your plot on the map.',
  },

  spoken: {
    formatPlot: (label: string): string => `Plot ${label}`,
    formatTurn: (label: string): string => `Turn. Are you at plot ${label}?`,
    formatFlagged: (value: string): string => `${value}, outside expected range`,
    undone: 'Undone',
    finished: 'End of the walk',
    notSaved: 'Not saved',
  },
};
