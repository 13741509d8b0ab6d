import { entryKindSchema, type EntryKind, type Target } from '@plotside/core';
import { colors } from '@plotside/core/tokens';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ENTRY_KIND_ICONS } from '../../constants/entry-icons';
import { mapStrings } from '../../constants/strings/map';
import { TONE_COLORS } from '../../constants/tones';
import { CONTROL_MAX_FONT_SCALE } from '../../constants/typography';
import { useOpenTrial } from '../../hooks/useOpenTrial';
import { useTargetService } from '../../hooks/useTarget';
import { openCapture } from '../../utils/capture-routes';
import { AppText } from '../ui/AppText';

/** Opens Entry capture on `target`, which is the one that the card shows. */
export function CaptureActions({ target }: { target: Target | null }): ReactElement {
  const { trial, traits } = useOpenTrial();
  const { setFrozenTarget } = useTargetService();

  function startCapture(kind: EntryKind): void {
    setFrozenTarget(target);
    openCapture(trial.id, { kind });
  }

  return (
    <View className="flex-row gap-2">
      {entryKindSchema.options.map((kind) => {
        const Icon = ENTRY_KIND_ICONS[kind];
        const isDisabled = !target || (kind === 'measurement' && traits.length === 0);
        return (
          <Pressable
            key={kind}
            role="button"
            disabled={isDisabled}
            className={`min-h-key flex-1 items-center justify-center gap-0.5 rounded-button py-1.5 active:bg-divider ${isDisabled ? 'bg-input' : 'bg-brand-tint'}`}
            onPress={() => startCapture(kind)}
          >
            <Icon color={isDisabled ? colors.outline : TONE_COLORS.brand.text} size={22} />
            <AppText
              size="footnote"
              weight="medium"
              tone={isDisabled ? 'tertiary' : 'brand'}
              maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}
              numberOfLines={1}
            >
              {mapStrings.captureActions[kind]}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
