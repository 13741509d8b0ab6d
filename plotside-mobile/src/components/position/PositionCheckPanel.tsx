import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';
import { AppText, type TextTone } from '../ui/AppText';

interface PositionCheckPanelProps {
  title: string;
  tone?: TextTone;
  message: string;
  action: ActionButtonProps;
}

/** Its minimum height keeps the map above it from resizing as the message changes. */
export function PositionCheckPanel({
  title,
  tone,
  message,
  action,
}: PositionCheckPanelProps): ReactElement {
  return (
    <View className="max-h-[60%] gap-2 px-page py-3">
      <ScrollView contentContainerClassName="min-h-28 gap-1">
        <AppText role="heading" size="headline" weight="bold" tone={tone}>
          {title}
        </AppText>
        <AppText tone="secondary">{message}</AppText>
      </ScrollView>
      <ActionButton {...action} />
    </View>
  );
}
