import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/tones';
import { AppText } from './AppText';

interface StatusTagProps {
  label: string;
  tone: Tone;
  icon?: LucideIcon;
  numberOfLines?: number;
}

export function StatusTag({
  label,
  tone,
  icon: Icon,
  numberOfLines,
}: StatusTagProps): ReactElement {
  const { text, background } = TONE_COLORS[tone];
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-chip px-2 py-1"
      style={{ backgroundColor: background }}
    >
      {Icon && <Icon color={text} size={14} />}
      <AppText
        size="caption"
        weight="medium"
        tone={tone}
        numberOfLines={numberOfLines}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  );
}
