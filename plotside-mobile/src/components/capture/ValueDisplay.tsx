import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../ui/AppText';

const MAX_LARGE_TEXT_LENGTH = 8;

interface ValueDisplayProps {
  text: string;
  unit?: string;
  /** Shown while `text` is empty. */
  placeholder?: string;
  isFlagged?: boolean;
}

/** The value that the keys have entered. It fills the width that its row leaves. */
export function ValueDisplay({
  text,
  unit,
  placeholder,
  isFlagged,
}: ValueDisplayProps): ReactElement {
  const textSize = text.length > MAX_LARGE_TEXT_LENGTH ? 'headline' : 'display';
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className={`min-h-touch flex-1 flex-row items-center gap-2 rounded-input border-2 bg-card px-3 ${isFlagged ? 'border-warning-fill' : 'border-brand-fill'}`}
    >
      <AppText
        size={text ? textSize : 'body'}
        weight={text ? 'bold' : 'regular'}
        tone={text ? 'primary' : 'tertiary'}
        numberOfLines={2}
        maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
        className="flex-1"
      >
        {text || placeholder}
      </AppText>
      {unit ? (
        <AppText
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
          className="max-w-[35%]"
        >
          {unit}
        </AppText>
      ) : null}
    </View>
  );
}
