import type { EntryKind, SyncState } from '@plotside/core';

export const entryStrings = {
  kinds: {
    note: 'Note',
    measurement: 'Measurement',
    photo: 'Photo',
    sample: 'Sample',
  } satisfies Record<EntryKind, string>,
  syncStates: { queued: 'Waiting', sent: 'Sent', failed: 'Failed' } satisfies Record<
    SyncState,
    string
  >,
  formatMissingValue: (reason: string): string => `Can’t score (${reason})`,
  formatPlotLabel: (label: string): string => `Plot ${label}`,
};
