import { shadows } from '@plotside/core/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/tones';
import { AppText } from '../ui/AppText';

interface MapChipProps extends Pick<PressableProps, 'accessibilityHint' | 'onPress'> {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  warning?: string;
}

export function MapChip({
  icon: Icon,
  tone,
  label,
  warning,
  ...pressableProps
}: MapChipProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      className="min-h-touch max-w-full shrink flex-row items-center gap-2 self-start rounded-full border border-divider bg-card py-1 pl-3 pr-4 active:bg-divider"
      style={{ boxShadow: shadows.card }}
    >
      <Icon color={TONE_COLORS[tone].text} size={18} />
      <View className="shrink">
        <AppText size="footnote" weight="medium">
          {label}
        </AppText>
        {warning ? (
          <AppText size="caption" weight="medium" tone="warning">
            {warning}
          </AppText>
        ) : null}
      </View>
    </Pressable>
  );
}
