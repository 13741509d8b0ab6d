import type { ReactElement } from 'react';
import { View } from 'react-native';
import { positionStrings } from '../../constants/strings/position';
import { ActionButton, type ActionButtonProps } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { SurfaceCard } from '../ui/SurfaceCard';

interface PromptCardProps {
  title: string;
  message: string;
  action?: ActionButtonProps;
  onDismiss?(): void;
}

export function PromptCard({ title, message, action, onDismiss }: PromptCardProps): ReactElement {
  return (
    <SurfaceCard role="status" className="gap-0.5 border border-divider p-3">
      <AppText weight="bold">{title}</AppText>
      <AppText size="footnote" tone="secondary">
        {message}
      </AppText>
      <View className="mt-1.5 flex-row flex-wrap justify-end gap-2">
        {onDismiss && (
          <ActionButton
            variant="text"
            isCompact
            label={positionStrings.notNow}
            onPress={onDismiss}
          />
        )}
        {action && <ActionButton variant="secondary" isCompact {...action} />}
      </View>
    </SurfaceCard>
  );
}
