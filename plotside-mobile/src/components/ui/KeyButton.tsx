import { colors } from '@plotside/core/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { AppText } from './AppText';

const MAX_LARGE_LABEL_LENGTH = 3;

export interface KeyButtonProps {
  /** The key's text, or its accessible name when it has an `icon`. */
  label: string;
  icon?: LucideIcon;
  /** Fills the key with the brand colour. */
  isPrimary?: boolean;
  /** Marks the chosen key of a set. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** A key that is large enough for a gloved thumb. Keys in a row share its width equally. */
export function KeyButton({
  label,
  icon: Icon,
  isPrimary,
  isSelected,
  isDisabled,
  onPress,
}: KeyButtonProps): ReactElement {
  const outlineClasses = isSelected
    ? 'border-[3px] border-brand-fill bg-brand-tint'
    : 'border border-outline bg-card';
  const fillClasses = isPrimary
    ? 'border border-brand-fill bg-brand-fill active:bg-brand-pressed'
    : `${outlineClasses} active:bg-brand-tint`;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-key flex-1 items-center justify-center rounded-input ${isSelected ? 'px-0.5' : 'px-1'} ${fillClasses}`}
      style={{ opacity: isDisabled ? 0.4 : 1 }}
    >
      {Icon ? (
        <Icon color={isPrimary ? colors.ink.inverse : colors.ink.primary} size={24} />
      ) : (
        <AppText
          size={label.length > MAX_LARGE_LABEL_LENGTH ? 'body' : 'heading'}
          weight="medium"
          tone={isPrimary ? 'inverse' : isSelected ? 'brand' : 'primary'}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          className="max-w-full select-none text-center"
        >
          {label}
        </AppText>
      )}
    </Pressable>
  );
}
