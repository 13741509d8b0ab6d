import { DEVICE_CODE_LENGTH } from '@plotside/core';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { enrolmentStrings } from '../../constants/strings/enrolment';
import type { EnrolmentState } from '../../services/device/enrolment.service';
import { AppText } from '../ui/AppText';
import { BusyIndicator } from '../ui/BusyIndicator';
import { Notice } from '../ui/Notice';

const GROUP_LENGTH = DEVICE_CODE_LENGTH / 2;

export function DeviceCodeCard({ code, problem }: EnrolmentState): ReactElement {
  return (
    <View className="gap-3 p-page">
      <AppText role="heading" size="heading" weight="bold">
        {enrolmentStrings.title}
      </AppText>
      <AppText tone="secondary">{enrolmentStrings.instruction}</AppText>
      <View className="items-center rounded-input bg-brand-tint py-3">
        <AppText size="footnote" weight="medium" tone="secondary">
          {enrolmentStrings.codeLabel}
        </AppText>
        {code ? (
          <AppText
            testID="device-code"
            selectable
            size="hero"
            weight="bold"
            style={{ letterSpacing: 3 }}
          >
            {code.slice(0, GROUP_LENGTH)} {code.slice(GROUP_LENGTH)}
          </AppText>
        ) : (
          <View className="my-2 h-7 w-3/5 rounded-full bg-card" />
        )}
      </View>
      <View className="flex-row items-center justify-center gap-2 py-1">
        <BusyIndicator />
        <AppText tone="secondary">
          {code ? enrolmentStrings.waiting : enrolmentStrings.requesting}
        </AppText>
      </View>
      {problem && (
        <Notice
          {...enrolmentStrings.problems[problem]}
          {...(problem === 'unreachable' ? { tone: 'neutral', icon: WifiOff } : { tone: 'danger' })}
        />
      )}
    </View>
  );
}
