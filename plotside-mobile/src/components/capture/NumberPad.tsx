import type { DigitKey, KeypadKey } from '@plotside/core';
import Delete from 'lucide-react-native/icons/delete';
import Dot from 'lucide-react-native/icons/dot';
import Minus from 'lucide-react-native/icons/minus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { KeyButton, type KeyButtonProps } from '../ui/KeyButton';
import { KeyGrid } from '../ui/KeyGrid';

const DIGIT_ROWS: DigitKey[][] = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface NumberPadProps {
  submitLabel: string;
  onKeyPress(key: KeypadKey): void;
  onSubmit(): void;
}

/** The app's own keypad, because a system keyboard may lack a decimal or a minus key. */
export const NumberPad = memo(function NumberPad({
  submitLabel,
  onKeyPress,
  onSubmit,
}: NumberPadProps): ReactElement {
  const createDigitKey = (digit: DigitKey): KeyButtonProps => ({
    label: digit,
    onPress: () => onKeyPress(digit),
  });
  const rows = [
    ...DIGIT_ROWS.map((digits) => digits.map(createDigitKey)),
    [
      { label: captureStrings.minusKey, icon: Minus, onPress: () => onKeyPress('sign') },
      createDigitKey('0'),
      { label: captureStrings.decimalKey, icon: Dot, onPress: () => onKeyPress('decimal') },
    ],
  ];
  return (
    <View className="flex-row gap-1.5">
      <View className="w-[74.5%]">
        <KeyGrid rows={rows} />
      </View>
      <View className="flex-1 gap-1.5">
        <View className="flex-row">
          <KeyButton
            label={captureStrings.deleteKey}
            icon={Delete}
            onPress={() => onKeyPress('backspace')}
          />
        </View>
        <KeyButton label={submitLabel} isPrimary onPress={onSubmit} />
      </View>
    </View>
  );
});
