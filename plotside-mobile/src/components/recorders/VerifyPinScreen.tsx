import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState, type ReactElement } from 'react';
import { recorderStrings } from '../../constants/strings/recorders';
import { useRemainingSeconds } from '../../hooks/useRemainingSeconds';
import type { PinResult, Recorder } from '../../services/device/recorder.service';
import { AppText } from '../ui/AppText';
import { RoundButton } from '../ui/RoundButton';
import { SheetDialog } from '../ui/SheetDialog';
import { PinScreen, type PinScreenProps } from './PinScreen';

interface VerifyPinScreenProps extends Pick<
  PinScreenProps,
  'title' | 'prompt' | 'submitLabel' | 'onBack'
> {
  /** Whose PIN is asked for. */
  recorder: Recorder;
  verifyPin(pin: string): Promise<PinResult | { status: 'holder-required' }>;
  onAccepted?(pin: string): void;
}

export function VerifyPinScreen({
  recorder,
  verifyPin,
  onAccepted,
  ...screenProps
}: VerifyPinScreenProps): ReactElement {
  const lockSeconds = useRemainingSeconds(recorder.lockedUntilMs);
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const lockMessage = lockSeconds > 0 ? recorderStrings.formatLocked(lockSeconds) : undefined;

  async function handleSubmit(pin: string): Promise<string | void> {
    const result = await verifyPin(pin);
    if (result.status === 'wrong-pin')
      return recorderStrings.formatWrongPin(result.remainingAttemptCount);
    if (result.status === 'accepted') onAccepted?.(pin);
  }

  return (
    <>
      <PinScreen
        {...screenProps}
        trailing={
          <RoundButton
            icon={CircleQuestionMark}
            label={recorderStrings.forgotPin}
            onPress={() => setIsHelpOpen(true)}
          />
        }
        disabledReason={recorder.isActive ? lockMessage : recorderStrings.inactiveRecorder}
        onSubmit={handleSubmit}
      />
      {isHelpOpen && (
        <SheetDialog title={recorderStrings.forgotPin} onClose={() => setIsHelpOpen(false)}>
          <AppText tone="secondary">
            {recorder.isHolder
              ? recorderStrings.forgotHolderPin
              : recorderStrings.forgotRecorderPin}
          </AppText>
        </SheetDialog>
      )}
    </>
  );
}
