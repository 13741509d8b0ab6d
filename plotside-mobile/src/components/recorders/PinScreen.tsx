import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { errorStrings } from '../../constants/strings/errors';
import { recorderStrings } from '../../constants/strings/recorders';
import { useAdapters } from '../../hooks/useAdapters';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../services/device/pin';
import { getServiceErrorCode } from '../../services/service-error';
import { AppText } from '../ui/AppText';
import type { KeyButtonProps } from '../ui/KeyButton';
import { KeyGrid } from '../ui/KeyGrid';
import { Notice } from '../ui/Notice';
import type { ScreenHeaderProps } from '../ui/ScreenHeader';
import { ScreenLayout } from '../ui/ScreenLayout';

export interface PinScreenProps extends ScreenHeaderProps {
  prompt: string;
  submitLabel: string;
  hint?: string;
  /** Disables the keys. */
  disabledReason?: string;
  /** Returns the message to show if `pin` is refused. */
  onSubmit(pin: string): Promise<string | void>;
}

export function PinScreen({
  prompt,
  submitLabel,
  hint,
  disabledReason,
  onSubmit,
  ...headerProps
}: PinScreenProps): ReactElement {
  const { haptics } = useAdapters();
  const [pin, setPin] = useState('');
  const [refusal, setRefusal] = useState<string | void>();
  const errorMessage = disabledReason ?? refusal;

  async function submitPin(): Promise<void> {
    setPin('');
    const message = await onSubmit(pin).catch(
      (error: unknown) => errorStrings.reasons[getServiceErrorCode(error)],
    );
    setRefusal(message);
    if (message) haptics.playHaptic('error');
  }

  const createDigitKey = (digit: string): KeyButtonProps => ({
    label: digit,
    isDisabled: disabledReason !== undefined,
    onPress: () => setPin((current) => (current + digit).slice(0, MAX_PIN_LENGTH)),
  });
  const rows = [
    ...['123', '456', '789'].map((digits) => [...digits].map(createDigitKey)),
    [
      {
        label: recorderStrings.deleteDigit,
        icon: Delete,
        isDisabled: pin === '',
        onPress: () => setPin((current) => current.slice(0, -1)),
      },
      createDigitKey('0'),
      {
        label: submitLabel,
        isPrimary: true,
        isDisabled: pin.length < MIN_PIN_LENGTH,
        onPress: submitPin,
      },
    ],
  ];

  return (
    <ScreenLayout {...headerProps} footer={<KeyGrid rows={rows} />}>
      <View className="grow items-center justify-center gap-6 py-4">
        <AppText size="headline" weight="medium" className="text-center">
          {prompt}
        </AppText>
        <View
          accessible
          role="img"
          aria-label={recorderStrings.formatDigitCount(pin.length)}
          className="flex-row gap-4"
        >
          {Array.from({ length: Math.max(pin.length, MIN_PIN_LENGTH) }, (_, index) => (
            <View
              key={index}
              className={`h-5 w-5 rounded-full border-2 ${index < pin.length ? 'border-brand-fill bg-brand-fill' : 'border-ink-tertiary'}`}
            />
          ))}
        </View>
      </View>
      <View className="min-h-16 justify-end">
        {errorMessage ? (
          <Notice tone="danger" message={errorMessage} />
        ) : (
          hint !== undefined && <Notice tone="brand" message={hint} />
        )}
      </View>
    </ScreenLayout>
  );
}
