import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import { settingsStrings } from '../../constants/strings/settings';
import { syncStrings } from '../../constants/strings/sync';
import { TONE_COLORS } from '../../constants/tones';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { navigateBack } from '../../utils/navigation';
import { summariseSyncStatus } from '../sync/sync-summary';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';

function TrialTitle({ name }: { name: string }): ReactElement {
  const { icon: Icon, tone, message } = useSyncStatus(summariseSyncStatus);
  return (
    <View className="min-h-touch flex-1 justify-center">
      <AppText role="heading" size="headline" weight="bold" numberOfLines={1}>
        {name}
      </AppText>
      <View aria-hidden className="flex-row items-center gap-1">
        <Icon color={TONE_COLORS[tone].text} size={16} />
        <AppText size="footnote" weight="medium" tone={tone} numberOfLines={1} className="shrink">
          {message}
        </AppText>
      </View>
      {/* The status line alone is too low for a thumb, so its button covers the title too. */}
      <Pressable
        role="button"
        aria-label={`${syncStrings.title}: ${message}`}
        className="absolute inset-0 rounded-chip active:bg-page/50"
        onPress={() => router.navigate('/sync')}
      />
    </View>
  );
}

export const MapHeader = memo(function MapHeader(): ReactElement {
  const { id: trialId, name } = useOpenTrial().trial;
  return (
    <View className="flex-row items-center gap-3 bg-page px-3 py-1.5">
      <RoundButton icon={ChevronLeft} label={commonStrings.back} onPress={navigateBack} />
      <TrialTitle name={name} />
      <RoundButton
        icon={Settings}
        label={settingsStrings.title}
        onPress={() => router.navigate({ pathname: '/settings', params: { trialId } })}
      />
    </View>
  );
});
