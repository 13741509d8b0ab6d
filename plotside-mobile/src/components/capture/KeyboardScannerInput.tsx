import { useFocusEffect } from 'expo-router';
import { memo, use, useCallback, useRef, type ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { TypingListenerContext } from '../ui/TextField';

const HIDDEN_STYLE = { position: 'absolute', width: 1, height: 1, opacity: 0 } as const;

/** With `value` and `onChangeText`, the owner holds the text; without, each Enter clears it. */
interface KeyboardScannerInputProps extends Pick<TextInputProps, 'value' | 'onChangeText'> {
  /** Called on Enter with the input's own text, which can be ahead of React's state. */
  onScan(text: string): void;
  /** False while another input needs the focus. */
  isEnabled?: boolean;
}

/**
 * Receives what a hardware keyboard types: a barcode scanner, a calliper or a balance. Such keys
 * reach only a focused text input, so this invisible one holds the focus, without a soft keyboard.
 */
export const KeyboardScannerInput = memo(function KeyboardScannerInput({
  onScan,
  isEnabled = true,
  ...inputProps
}: KeyboardScannerInputProps): ReactElement | null {
  const inputRef = useRef<TextInput>(null);
  const onTyping = use(TypingListenerContext);
  useFocusEffect(
    useCallback(() => {
      if (isEnabled) inputRef.current?.focus();
      return () => inputRef.current?.blur();
    }, [isEnabled]),
  );

  if (!isEnabled) return null;
  return (
    <TextInput
      {...inputProps}
      ref={inputRef}
      aria-label={captureStrings.keyboardScanner}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      caretHidden
      selectTextOnFocus
      inputMode="none"
      submitBehavior="submit"
      // react-native-web reads this predecessor of `submitBehavior`.
      blurOnSubmit={false}
      style={HIDDEN_STYLE}
      onChange={onTyping}
      onSubmitEditing={({ nativeEvent }) => {
        const text = nativeEvent.text.trim();
        if (inputProps.value === undefined) inputRef.current?.clear();
        if (text) onScan(text);
      }}
    />
  );
});
