import { fontSizes } from '@plotside/core/tokens';
import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'GoogleSans_400Regular',
  medium: 'GoogleSans_500Medium',
  bold: 'GoogleSans_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;
export type FontSize = keyof typeof fontSizes;

/** Caps the system font scale for text in controls of a fixed size, such as keys. */
export const CONTROL_MAX_FONT_SCALE = 1.3;

const LINE_HEIGHT_RATIO = 1.3;

export function getFontStyle(size: FontSize, weight: FontWeight): TextStyle {
  return {
    fontFamily: FONT_FAMILIES[weight],
    fontSize: fontSizes[size],
    lineHeight: Math.round(fontSizes[size] * LINE_HEIGHT_RATIO),
    fontVariant: ['tabular-nums'],
  };
}
