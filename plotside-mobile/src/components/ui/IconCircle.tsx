import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/tones';

interface IconCircleProps {
  icon: LucideIcon;
  tone?: Tone;
  diameter?: number;
}

export function IconCircle({
  icon: Icon,
  tone = 'brand',
  diameter = 40,
}: IconCircleProps): ReactElement {
  const { text, background } = TONE_COLORS[tone];
  return (
    <View
      className="items-center justify-center rounded-full"
      style={{ width: diameter, height: diameter, backgroundColor: background }}
    >
      <Icon color={text} size={diameter / 2} />
    </View>
  );
}
