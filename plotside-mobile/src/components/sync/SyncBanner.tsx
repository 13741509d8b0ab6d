import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { syncStrings } from '../../constants/strings/sync';
import { TONE_COLORS } from '../../constants/tones';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { AppText } from '../ui/AppText';
import { summariseSyncStatus } from './sync-summary';

export function SyncBanner({ onPress }: { onPress?(): void }): ReactElement {
  const { icon: Icon, tone, message } = useSyncStatus(summariseSyncStatus);
  const { text, background } = TONE_COLORS[tone];
  const content = (
    <View
      className="min-h-touch flex-row items-center gap-2.5 rounded-input px-3 py-2"
      style={{ backgroundColor: background }}
    >
      <Icon color={text} size={20} />
      <AppText weight="medium" tone={tone} className="flex-1">
        {message}
      </AppText>
      {onPress && <ChevronRight color={text} size={20} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <Pressable
      role="button"
      aria-label={`${syncStrings.title}: ${message}`}
      onPress={onPress}
      className="active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
