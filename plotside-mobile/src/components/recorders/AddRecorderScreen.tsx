import type { Member } from '@plotside/core';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { recorderStrings } from '../../constants/strings/recorders';
import { useOrganisation } from '../../hooks/useServices';
import { navigateBack } from '../../utils/navigation';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ChoosePinScreen } from './ChoosePinScreen';
import { MemberPicker } from './MemberPicker';
import { VerifyPinScreen } from './VerifyPinScreen';

export function AddRecorderScreen(): ReactElement {
  const { recorders } = useOrganisation();
  const holder = useStore(recorders.store, (state) =>
    state.recorders.find(({ isHolder }) => isHolder),
  );
  const [holderPin, setHolderPin] = useState<string>();
  const [member, setMember] = useState<Member | null>(null);

  if (member)
    return <ChoosePinScreen member={member} holderPin={holderPin} onBack={() => setMember(null)} />;
  if (holder && holderPin === undefined) {
    return (
      <VerifyPinScreen
        title={recorderStrings.addRecorder}
        onBack={navigateBack}
        recorder={holder}
        prompt={recorderStrings.formatHolderPrompt(holder.displayName)}
        submitLabel={recorderStrings.next}
        verifyPin={(pin) => recorders.verifyPin(holder.id, pin)}
        onAccepted={setHolderPin}
      />
    );
  }
  return (
    <ScreenLayout
      title={recorderStrings.addRecorder}
      subtitle={recorderStrings.chooseName}
      onBack={navigateBack}
      isScrollable={false}
    >
      <MemberPicker onSelect={setMember} />
    </ScreenLayout>
  );
}
