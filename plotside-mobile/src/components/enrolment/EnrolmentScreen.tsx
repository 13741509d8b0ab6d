import { colors } from '@plotside/core/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import ShieldX from 'lucide-react-native/icons/shield-x';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { commonStrings } from '../../constants/strings/common';
import { enrolmentStrings } from '../../constants/strings/enrolment';
import { useAppServices } from '../../hooks/useServices';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { MessageView } from '../ui/MessageView';
import { SurfaceCard } from '../ui/SurfaceCard';
import { BrandMark } from './BrandMark';
import { DeviceCodeCard } from './DeviceCodeCard';

const ENDED_APPEARANCES = {
  expired: { icon: TimerOff, tone: 'warning' },
  denied: { icon: ShieldX, tone: 'danger' },
} as const;

export function EnrolmentScreen(): ReactElement {
  const insets = useSafeAreaInsets();
  const { enrolment, accessStore } = useAppServices();
  const state = useStore(enrolment.store);
  const isAlreadyEnrolled = useStore(accessStore, ({ organisation }) => organisation !== null);
  const { status } = state;
  const hasEnded = status === 'expired' || status === 'denied';
  return (
    <View className="flex-1 bg-page" style={{ paddingBottom: insets.bottom }}>
      <StatusBar style="light" />
      <ScrollView tabIndex={0} bounces={false} contentContainerClassName="grow pb-page">
        <LinearGradient
          colors={[colors.brand.pressed, colors.brand.fill]}
          style={{ flexGrow: 1, justifyContent: 'center', paddingTop: insets.top }}
        >
          <View className="items-center gap-2 px-10 pb-24 pt-8">
            <BrandMark color={colors.ink.inverse} size={64} />
            <AppText size="display" weight="bold" tone="inverse">
              {commonStrings.appName}
            </AppText>
            <AppText tone="inverse" className="max-w-64 text-center">
              {enrolmentStrings.tagline}
            </AppText>
          </View>
        </LinearGradient>
        <View className="grow">
          <SurfaceCard className="mx-page -mt-16">
            {hasEnded ? (
              <MessageView {...ENDED_APPEARANCES[status]} {...enrolmentStrings[status]} />
            ) : (
              <DeviceCodeCard {...state} />
            )}
          </SurfaceCard>
        </View>
      </ScrollView>
      <View className="gap-2 px-page pb-3">
        {hasEnded && (
          <ActionButton label={enrolmentStrings.newCode} onPress={enrolment.requestCode} />
        )}
        {isAlreadyEnrolled && (
          <ActionButton
            variant="text"
            isCompact
            label={commonStrings.cancel}
            onPress={enrolment.cancelEnrolment}
          />
        )}
      </View>
    </View>
  );
}
