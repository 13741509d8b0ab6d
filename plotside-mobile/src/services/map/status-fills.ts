import type { PlotStatus } from '@plotside/core';
import { colors } from '@plotside/core/tokens';
import type { PlotFill } from './plot-fills';

export const STATUS_FILLS: Record<PlotStatus, PlotFill | null> = {
  unrecorded: null,
  partial: { color: colors.success.background, opacity: 0.85, mark: '½' },
  recorded: { color: colors.success.fill, opacity: 0.7, mark: '✓' },
  flagged: { color: colors.warning.fill, opacity: 0.8, mark: '!' },
  unscorable: { color: colors.ink.tertiary, opacity: 0.6, mark: '×' },
};
