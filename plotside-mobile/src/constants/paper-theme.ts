import { colors } from '@plotside/core/tokens';
import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { FONT_FAMILIES } from './typography';

/** Omits `animation`, so that Paper derives it from the reduce-motion setting. */
export const PAPER_THEME: Pick<MD3Theme, 'dark' | 'version' | 'colors' | 'fonts'> = {
  dark: false,
  version: 3,
  fonts: configureFonts({
    config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.brand.fill,
    onPrimary: colors.ink.inverse,
    primaryContainer: colors.brand.tint,
    onPrimaryContainer: colors.brand.pressed,
    secondaryContainer: colors.brand.tint,
    onSecondaryContainer: colors.brand.pressed,
    background: colors.page,
    onBackground: colors.ink.primary,
    surface: colors.card,
    onSurface: colors.ink.primary,
    surfaceVariant: colors.divider,
    onSurfaceVariant: colors.ink.secondary,
    surfaceDisabled: colors.divider,
    onSurfaceDisabled: colors.ink.secondary,
    outline: colors.outline,
    outlineVariant: colors.divider,
    error: colors.danger.text,
    backdrop: colors.scrim,
  },
};
