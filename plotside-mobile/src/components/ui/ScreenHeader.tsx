import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { commonStrings } from '../../constants/strings/common';
import type { FontSize } from '../../constants/typography';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

export interface ScreenHeaderProps {
  title: string;
  titleSize?: FontSize;
  subtitle?: string;
  /** Shows the back button. */
  onBack?(): void;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  onBack,
  titleSize = onBack ? 'title' : 'heading',
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-page py-2">
      {onBack && <RoundButton icon={ChevronLeft} label={commonStrings.back} onPress={onBack} />}
      <View className="flex-1">
        <AppText role="heading" size={titleSize} weight="bold" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText size="footnote" tone="secondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
