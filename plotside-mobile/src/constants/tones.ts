import { colors } from '@plotside/core/tokens';

export type Tone = 'neutral' | 'brand' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { text: string; background: string }> = {
  neutral: { text: colors.ink.secondary, background: colors.divider },
  brand: { text: colors.brand.pressed, background: colors.brand.tint },
  success: colors.success,
  warning: colors.warning,
  danger: colors.danger,
};
