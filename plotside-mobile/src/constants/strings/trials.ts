import { formatInteger } from '../../utils/format';

export const trialStrings = {
  title: 'Trials',
  emptyTitle: 'No trials yet',
  emptyReason: 'No trials assigned to this organisation yet — create them in the desktop tool.',
  archived: 'Archived',
  formatUnsentCount: (count: number): string => `${formatInteger(count)} unsent`,
};
