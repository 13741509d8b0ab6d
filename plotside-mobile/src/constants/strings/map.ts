import {
  formatInteger,
  type EntryKind,
  type NoProposalReason,
  type TargetSource,
} from '@plotside/core';
import { formatBytes } from '../../utils/format';
import { commonStrings } from './common';
import { entryStrings } from './entries';

export const mapStrings = {
  unknownTrialHeading: 'Trial',
  unknownTrialTitle: 'This trial isn’t on the phone',
  unknownTrialReason: 'Go back to the trial list. New trials arrive there when you have signal.',

  followMe: 'Follow me',
  showWholeTrial: 'Show whole trial',
  noTraits: 'No traits in this trial’s protocol',
  formatTraitButton: (traitName: string): string => `Trait: ${traitName}`,
  formatProgress: (completeCount: number, plotCount: number): string =>
    `${formatInteger(completeCount)} of ${formatInteger(plotCount)}`,
  formatProgressButton: (progress: string): string => `Progress: ${progress}`,

  targetCard: 'Target plot',
  positionUncertain: 'Position uncertain — tap a plot',
  tapPlot: 'Tap a plot',
  tapPlotHint: 'Press and hold to gather several',
  noProposalHints: {
    'no-fix': 'No position yet',
    stale: 'The last position is too old',
    'unknown-accuracy': 'The accuracy is unknown',
    outside: 'You are not inside a plot',
    overlap: 'Two plots overlap here',
    inaccurate: 'Accuracy is too low for these plots',
  } satisfies Record<NoProposalReason | 'no-fix', string>,
  targetSources: {
    gathered: 'Gathered',
    tapped: 'Selected',
    order: 'Next in order',
    proposal: 'You are here',
  } satisfies Record<TargetSource, string>,
  formatSelectedCount: (count: number): string =>
    `${commonStrings.formatPlotCount(count)} selected`,
  plotDetailHint: 'Opens the plot’s history',
  gatheredHint: 'Shows these plots on the map',
  clearSelection: 'Clear selection',
  saved: 'Saved',
  formatSavedButton: (plots: string): string => `Saved: ${plots}`,
  cannotScore: 'Can’t score',
  captureActions: { ...entryStrings.kinds, measurement: 'Measure' } satisfies Record<
    EntryKind,
    string
  >,

  gather: 'Gather',
  gatherTitle: 'Gather plots',
  gatherHint: 'One entry lands on every gathered plot. Tap plots on the map to add or remove them.',
  gatherNeedsPlot:
    'Tap a plot first to gather its row, range or treatment. To gather plots one by one, press and hold one on the map.',
  formatWholeRow: (row: number): string => `Row ${row}`,
  formatWholeRange: (range: number): string => `Range ${range}`,
  formatSameTreatment: (label: string): string => `Same treatment as ${label}`,

  findPlot: 'Find a plot',
  plotLabel: 'Plot label',
  scanStake: 'Scan a stake',
  noMatchTitle: 'No plot matches',
  formatNoMatchReason: (query: string): string =>
    `No plot in this trial is labelled “${query}”. Check the label, and that this is the right trial.`,
};

export const offlineMapStrings = {
  download: 'Download map for this trial',
  cancel: 'Cancel download',
  remove: 'Remove downloaded map',
  removeTitle: 'Remove this map?',
  removeMessage: 'The imagery will need signal again. Plots and entries stay on the phone.',
  confirmRemoval: 'Remove map',
  progress: 'Map download',
  checking: 'Checking…',
  noImagery: 'No imagery to download. The plots show without signal.',
  formatMissing: (estimatedBytes: number): string =>
    `Not downloaded · about ${formatBytes(estimatedBytes)} for the plots and 200 m around them`,
  formatDownloading: (ratio: number, estimatedBytes: number): string =>
    `Downloading · ${Math.floor(ratio * 100)}% of about ${formatBytes(estimatedBytes)}`,
  formatOutdated: (storedBytes: number, estimatedBytes: number): string =>
    `Out of date · ${formatBytes(storedBytes)} stored. The new map is about ${formatBytes(estimatedBytes)}.`,
  formatReady: (storedBytes: number): string => `Downloaded · ${formatBytes(storedBytes)}`,
  failures: {
    network: 'The download stopped. Try again when you have signal.',
    storage: 'There isn’t enough room on this phone. Free some storage and try again.',
  },
};
