import type { Member } from '@plotside/core';
import { useState, type ReactElement } from 'react';
import { recorderStrings } from '../../constants/strings/recorders';
import { useOrganisation } from '../../hooks/useServices';
import { navigateBack } from '../../utils/navigation';
import { PinScreen } from './PinScreen';

interface ChoosePinScreenProps {
  member: Member;
  /** Absent for the first recorder, who becomes the holder. */
  holderPin?: string;
  onBack(): void;
}

export function ChoosePinScreen({ member, holderPin, onBack }: ChoosePinScreenProps): ReactElement {
  const { recorders } = useOrganisation();
  const [firstPin, setFirstPin] = useState<string | null>(null);

  async function handleSubmit(pin: string): Promise<string | void> {
    if (firstPin === null) return setFirstPin(pin);
    if (pin !== firstPin) {
      setFirstPin(null);
      return recorderStrings.pinMismatch;
    }
    const { status } = await recorders.addRecorder({ memberId: member.id, pin, holderPin });
    return status === 'accepted' ? navigateBack() : recorderStrings.notAdded;
  }

  return (
    <PinScreen
      title={member.displayName}
      onBack={onBack}
      prompt={firstPin === null ? recorderStrings.choosePin : recorderStrings.repeatPin}
      submitLabel={firstPin === null ? recorderStrings.next : recorderStrings.savePin}
      hint={holderPin === undefined ? recorderStrings.holderNotice : undefined}
      onSubmit={handleSubmit}
    />
  );
}
