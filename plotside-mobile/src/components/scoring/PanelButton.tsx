import { colors } from '@plotside/core/tokens';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';
import { TONE_COLORS } from '../../constants/tones';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../ui/AppText';

const TYPICAL_LABEL_LENGTH = 10;

interface PanelButtonProps {
  icon: LucideIcon;
  label: string;
  /** Makes the button a switch. */
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

/** An icon above its label. The buttons of a row share its width, a long label taking more. */
export const PanelButton = memo(function PanelButton({
  icon: Icon,
  label,
  isChecked,
  isDisabled,
  onPress,
}: PanelButtonProps): ReactElement {
  const stateClasses = isChecked
    ? 'border-brand-fill bg-brand-tint'
    : 'border-transparent bg-input';
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      disabled={isDisabled}
      className={`min-h-key items-center justify-center gap-0.5 rounded-input border active:bg-outline ${stateClasses}`}
      style={{
        flex: Math.max(label.length / TYPICAL_LABEL_LENGTH, 1),
        opacity: isDisabled ? 0.4 : 1,
      }}
      onPress={() => onPress()}
    >
      <Icon color={isChecked ? TONE_COLORS.brand.text : colors.ink.primary} size={20} />
      <AppText
        size="caption"
        weight="medium"
        tone={isChecked ? 'brand' : 'primary'}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="select-none text-center"
      >
        {label}
      </AppText>
    </Pressable>
  );
});
