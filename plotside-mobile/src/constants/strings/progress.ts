import type { FindingKind } from '@plotside/core';
import { formatDate } from '../../utils/format';

export const progressStrings = {
  title: 'Before leaving the field',
  recorded: 'Plots recorded',
  changeTrait: 'Change trait',
  noTraitsReason: 'Add them in the desktop tool. Notes, photos and samples still work.',
  completeTitle: 'Nothing left to check',
  completeReason: 'Every plot is recorded, none is flagged, and no two recorders differ.',
  findingFilter: 'Plots to check',
  findings: {
    missed: 'Missed',
    incomplete: 'Incomplete',
    flagged: 'Flagged',
    disputed: 'Recorders differ',
    unscorable: 'Couldn’t score',
  } satisfies Record<FindingKind, string>,
  formatSubsamples: (count: number, total: number): string => `${count} of ${total} subsamples`,

  round: {
    title: 'Round',
    formatStart: (startDay: string | null): string =>
      startDay ? `Counting from ${formatDate(startDay)}` : 'Counting from the beginning',
    explanation:
      'Only values from the round’s first day on are counted and shown. Earlier ones stay in each plot’s history. Choose the same day on every phone.',
    fromBeginning: 'From the beginning',
    fromToday: 'New round from today',
    fromOtherDay: 'From another day',
    firstDay: 'First day of the round',
    formatQuestion: (traitName: string): string => `New round of ${traitName}?`,
    questionReason: 'It has older values. They are kept either way.',
    continueRound: 'Continue round',
    startRound: 'New round',
  },

  heatMap: {
    show: 'Show heat map',
    hide: 'Hide',
    noValues: 'No values for a heat map yet',
    legend: 'Heat map legend',
    all: 'Any value',
    other: 'Other',
    formatBelow: (value: string, isDate: boolean): string =>
      isDate ? `Before ${value}` : `< ${value}`,
    formatFrom: (value: string, isDate: boolean): string =>
      isDate ? `From ${value}` : `≥ ${value}`,
  },
};
