import { colors, radii } from '@plotside/core/tokens';
import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonStrings } from '../../constants/strings/common';
import { AppText } from './AppText';
import { KeyboardOverlay } from './KeyboardOverlay';
import { RoundButton } from './RoundButton';

interface SheetDialogProps {
  title: string;
  onClose(): void;
  children: ReactNode;
  footer?: ReactNode;
  /** When false, the sheet takes its full height, and `children` fill it without margins. */
  isScrollable?: boolean;
}

/**
 * `KeyboardOverlay` misses a keyboard that opened before it mounted, which would cover the sheet.
 * On iOS a keyboard without height belongs to a scanner's input, which must keep the focus.
 */
function dismissSoftKeyboard(): void {
  if (Keyboard.isVisible() && Keyboard.metrics()?.height) Keyboard.dismiss();
}

/**
 * A modal sheet, open while it is mounted. The portal re-renders `children` one commit after their
 * owner, so the state of a text input must live in a component among `children`.
 */
export function SheetDialog({
  title,
  onClose,
  children,
  footer,
  isScrollable = true,
}: SheetDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  useLayoutEffect(dismissSoftKeyboard, []);
  return (
    <Portal>
      <KeyboardOverlay>
        <Modal
          visible
          onDismiss={onClose}
          overlayAccessibilityLabel={commonStrings.dismissSheet}
          style={{ marginTop: insets.top + 24, marginBottom: 0, justifyContent: 'flex-end' }}
          contentContainerStyle={{
            // On iOS, Paper's surface stretches its content for `height` but not for `flex`.
            ...(isScrollable ? { maxHeight: '100%' } : { height: '100%' }),
            backgroundColor: colors.page,
            borderTopLeftRadius: radii.sheet,
            borderTopRightRadius: radii.sheet,
          }}
        >
          <View
            role="dialog"
            aria-label={title}
            className={isScrollable ? 'shrink' : 'flex-1'}
            style={{ paddingBottom: insets.bottom }}
          >
            <View className="flex-row items-center gap-3 px-page pb-2 pt-3">
              <AppText role="heading" size="title" weight="bold" className="flex-1">
                {title}
              </AppText>
              <RoundButton icon={X} label={commonStrings.close} onPress={onClose} />
            </View>
            {isScrollable ? (
              <ScrollView
                tabIndex={0}
                contentContainerClassName="gap-3 px-page pb-card pt-1"
                keyboardShouldPersistTaps="handled"
              >
                {children}
              </ScrollView>
            ) : (
              <View className="flex-1">{children}</View>
            )}
            {footer ? <View className="gap-2 px-page pb-3 pt-1">{footer}</View> : null}
          </View>
        </Modal>
      </KeyboardOverlay>
    </Portal>
  );
}
