import { formatCount, formatInteger, type EntryKind } from '@plotside/core';

export const plotStrings = {
  unknownPlotTitle: 'This plot isn’t in the trial',
  unknownPlotReason: 'Go back and choose a plot on the map.',
  archivedPlot: 'This plot was removed from the layout. Its entries are kept.',
  treatment: 'Treatment',
  formatBoolean: (value: boolean): string => (value ? 'Yes' : 'No'),
  formatShowAll: (count: number): string => `Show all ${formatInteger(count)}`,
  history: 'History',
  noEntriesTitle: 'Nothing recorded here yet',
  noEntriesReason:
    'Your entries on this plot appear here, and your colleagues’ once they have synced.',

  outOfRange: 'Out of range',
  edited: 'Edited',
  formatGathered: (kind: EntryKind, plotCount: number): string =>
    `${kind === 'sample' ? 'Composite of' : 'On'} ${formatInteger(plotCount)} plots`,
  formatLabRequest: (labRequest: string): string => `Lab request: ${labRequest}`,

  changeEntry: 'Edit, move or delete',
  edit: 'Edit',
  move: 'Move to another plot',
  delete: 'Delete',
  undo: 'Undo',
  changeFailedTitle: 'Not changed',
  formatDeleteTitle: (kind: EntryKind): string => `Delete this ${kind}?`,
  deleteReason: 'It is removed for everyone once this phone syncs.',
  formatMoveTitle: (label: string): string => `Move to plot ${label}?`,
  formatMoveReason: (label: string, otherPlotCount: number): string =>
    otherPlotCount > 0
      ? `It leaves plot ${label}, and stays on its ${formatCount(otherPlotCount, 'other plot', 'other plots')}.`
      : `It leaves plot ${label}, and keeps its time and your name.`,
  alreadyOnPlot: 'It is already on that plot',
  confirmMove: 'Move',
  deleted: 'Entry deleted',
  formatMoved: (label: string): string => `Moved to plot ${label}`,

  viewPhoto: 'View photo',
  photoUnavailable: 'Needs signal to download',
};
