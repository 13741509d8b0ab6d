import { colors } from '@plotside/core/tokens';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import type { Tone } from '../../constants/tones';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

const ROW_CLASSES = 'min-h-key flex-row items-center gap-3 px-card py-3';

export interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  /** A tag at the end of the title's line. */
  titleAccessory?: ReactNode;
  subtitle?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  /** Content below the subtitle. */
  children?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  titleAccessory,
  subtitle,
  icon,
  iconTone,
  onPress,
  leading = icon && <IconCircle icon={icon} tone={iconTone} />,
  trailing = onPress && <ChevronRight color={colors.ink.tertiary} size={20} />,
  children,
  ...accessibilityProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <AppText size="headline" weight="medium" className="flex-1">
            {title}
          </AppText>
          {titleAccessory}
        </View>
        {subtitle ? (
          <AppText size="footnote" tone="secondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      {...accessibilityProps}
      onPress={() => onPress()}
      className={`${ROW_CLASSES} active:bg-divider`}
    >
      {content}
    </Pressable>
  );
}
