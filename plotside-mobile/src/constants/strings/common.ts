import { formatCount } from '@plotside/core';

export const commonStrings = {
  appName: 'Plotside',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismissSheet: 'Dismiss',
  loading: 'Loading',
  tryAgain: 'Try again',
  openSettings: 'Open settings',
  readFailedTitle: 'Couldn’t read this from the phone',
  readFailedReason: 'Your entries are safe. If it happens again, restart the app.',
  formatPlotCount: (count: number): string => formatCount(count, 'plot', 'plots'),
  formatEntryCount: (count: number): string => formatCount(count, 'entry', 'entries'),
  formatPlotPosition: (plot: { row: number; range: number }): string =>
    `Row ${plot.row} · Range ${plot.range}`,
};
