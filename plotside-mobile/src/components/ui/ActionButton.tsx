import { colors, radii, spacing } from '@plotside/core/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from 'react-native-paper';
import { TONE_COLORS } from '../../constants/tones';
import { CONTROL_MAX_FONT_SCALE, getFontStyle } from '../../constants/typography';
import { BusyIndicator } from './BusyIndicator';

const VARIANT_COLORS = {
  primary: { text: colors.ink.inverse, background: colors.brand.fill },
  secondary: TONE_COLORS.brand,
  text: { text: TONE_COLORS.brand.text, background: 'transparent' },
  danger: TONE_COLORS.danger,
};

export interface ActionButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  /** Replaces `label` while the action runs, and ignores presses. */
  busyLabel?: string | false;
  /** Disables the button and replaces `label`. */
  disabledReason?: string | false;
  isCompact?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon: Icon,
  busyLabel,
  disabledReason,
  isCompact = false,
  className,
}: ActionButtonProps): ReactElement {
  const { text, background } = VARIANT_COLORS[variant];
  const outlineHeight = variant === 'secondary' ? 2 : 0;
  const hasIcon = Boolean(busyLabel || (Icon && !disabledReason));
  const renderIcon = ({ color }: { color: string }): ReactElement | undefined =>
    busyLabel ? <BusyIndicator color={color} /> : Icon && <Icon color={color} size={20} />;
  return (
    <View className={className}>
      <Button
        mode={variant === 'secondary' ? 'outlined' : 'contained'}
        buttonColor={background}
        textColor={text}
        icon={hasIcon ? renderIcon : undefined}
        disabled={Boolean(busyLabel || disabledReason)}
        onPress={() => onPress()}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        style={{ borderRadius: radii.button }}
        contentStyle={{ minHeight: (isCompact ? spacing.touch : spacing.key) - outlineHeight }}
        labelStyle={[
          getFontStyle(isCompact || disabledReason ? 'body' : 'headline', 'medium'),
          { marginLeft: hasIcon ? 24 : 14, marginRight: 14 },
        ]}
      >
        {busyLabel || disabledReason || label}
      </Button>
    </View>
  );
}
