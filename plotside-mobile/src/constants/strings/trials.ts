import { formatInteger } from '@plotside/core';

export const trialStrings = {
  title: 'Trials',
  emptyTitle: 'No trials yet',
  emptyReason: 'No trials assigned to this organisation yet — create them in the desktop tool.',
  archived: 'Archived',
  continueVisit: 'Continue',
  formatContinueDraft: (kind: string): string => `Continue unsaved ${kind.toLowerCase()}`,
  readyOffline: 'Ready without signal',
  mapMissing: 'Map not downloaded',
  mapDownloading: 'Downloading map',
  mapOutdated: 'Map out of date',
  formatUnsentCount: (count: number): string => `${formatInteger(count)} unsent`,
};
