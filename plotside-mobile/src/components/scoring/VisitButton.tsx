import { colors } from '@plotside/core/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { scoringStrings } from '../../constants/strings/scoring';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../ui/AppText';

interface VisitButtonProps {
  title: string;
  /** Shown beside the title, such as "3 of 5". */
  counter?: string;
  description?: string;
  onPress(): void;
}

/** Names what is being recorded, and opens the traits and options. */
export const VisitButton = memo(function VisitButton({
  title,
  counter,
  description,
  onPress,
}: VisitButtonProps): ReactElement {
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: CONTROL_MAX_FONT_SCALE };
  return (
    <Pressable
      role="button"
      testID="visit-button"
      accessibilityHint={scoringStrings.options.title}
      className="min-h-touch flex-1 justify-center pl-1 active:opacity-60"
      onPress={() => onPress()}
    >
      <View className="flex-row items-center gap-1">
        <AppText {...textProps} size="headline" weight="bold" className="shrink">
          {title}
        </AppText>
        <ChevronDown color={colors.ink.secondary} size={18} />
        {counter ? (
          <AppText {...textProps} weight="bold" tone="brand" className="shrink-0">
            {counter}
          </AppText>
        ) : null}
      </View>
      {description ? (
        <AppText {...textProps} size="caption" tone="secondary" numberOfLines={2}>
          {description}
        </AppText>
      ) : null}
    </Pressable>
  );
});
