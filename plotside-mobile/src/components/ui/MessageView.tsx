import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../constants/tones';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

interface MessageViewProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  reason: string;
  action?: ActionButtonProps;
}

/** An empty, failed or denied state: a headline, the reason and at most one next step. */
export function MessageView({ icon, tone, title, reason, action }: MessageViewProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-card py-8">
      <IconCircle icon={icon} tone={tone} diameter={64} />
      <AppText role="heading" size="title" weight="bold" className="mt-2 text-center">
        {title}
      </AppText>
      <AppText tone="secondary" className="text-center">
        {reason}
      </AppText>
      {action && <ActionButton variant="secondary" isCompact className="mt-3" {...action} />}
    </View>
  );
}
