import { colors, shadows, spacing } from '@plotside/core/tokens';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

interface RoundButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress(): void;
  /** Makes the button a switch, filled while it is on. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function RoundButton({
  icon: Icon,
  label,
  onPress,
  isChecked,
  isDisabled,
}: RoundButtonProps): ReactElement {
  const fillClasses = isChecked
    ? 'border-brand-fill bg-brand-fill active:bg-brand-pressed'
    : 'border-divider bg-card active:bg-divider';
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full border ${fillClasses}`}
      style={{
        width: spacing.touch,
        height: spacing.touch,
        boxShadow: shadows.card,
        opacity: isDisabled ? 0.4 : 1,
      }}
    >
      <Icon color={isChecked ? colors.ink.inverse : colors.ink.primary} size={22} />
    </Pressable>
  );
}
