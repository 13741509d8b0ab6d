import { colors } from '@plotside/core/tokens';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/tones';
import { getFontStyle, type FontSize, type FontWeight } from '../../constants/typography';

export type TextTone = keyof typeof colors.ink | Tone;

const TEXT_COLORS: Record<TextTone, string> = {
  ...colors.ink,
  neutral: TONE_COLORS.neutral.text,
  brand: TONE_COLORS.brand.text,
  success: TONE_COLORS.success.text,
  warning: TONE_COLORS.warning.text,
  danger: TONE_COLORS.danger.text,
};

interface AppTextProps extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  tone?: TextTone;
}

/** All text in the app. `className` is for layout and alignment only. */
export function AppText({
  size = 'body',
  weight = 'regular',
  tone = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      {...textProps}
      style={[getFontStyle(size, weight), { color: TEXT_COLORS[tone] }, style]}
    />
  );
}
