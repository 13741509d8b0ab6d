import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../../constants/tones';
import { AppText } from './AppText';

const TONE_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  brand: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

/** A status line with at most one action. Screen readers announce warnings and errors. */
export function Notice({
  tone,
  message,
  title,
  icon: Icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { text, background } = TONE_COLORS[tone];
  return (
    <View
      role={tone === 'warning' || tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className="flex-row items-center rounded-input pl-3"
      style={{ backgroundColor: background }}
    >
      <Icon color={text} size={18} />
      <View className="flex-1 p-2.5">
        {title ? (
          <AppText weight="bold" tone={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText
          size={title ? 'footnote' : 'body'}
          weight={title ? 'regular' : 'medium'}
          tone={tone}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="m-1 min-h-touch max-w-[40%] justify-center rounded-chip bg-card px-3 active:bg-divider"
        >
          <AppText weight="bold" tone={tone} numberOfLines={2} className="text-center">
            {action.label}
          </AppText>
        </Pressable>
      )}
    </View>
  );
}
