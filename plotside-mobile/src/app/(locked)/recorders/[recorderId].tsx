import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { VerifyPinScreen } from '../../../components/recorders/VerifyPinScreen';
import { recorderStrings } from '../../../constants/strings/recorders';
import { useRouteParams } from '../../../hooks/useRouteParams';
import { useOrganisation } from '../../../hooks/useServices';
import { navigateBack } from '../../../utils/navigation';

export default function UnlockRoute(): ReactElement {
  const { recorderId } = useRouteParams<{ recorderId: string }>();
  const { recorders, session } = useOrganisation();
  const recorder = useStore(recorders.store, (state) =>
    state.recorders.find(({ id }) => id === recorderId),
  );
  if (!recorder) return <Redirect href="/recorders" />;
  return (
    <VerifyPinScreen
      title={recorder.displayName}
      onBack={navigateBack}
      recorder={recorder}
      prompt={recorderStrings.enterPin}
      submitLabel={recorderStrings.unlock}
      verifyPin={(pin) => session.unlock(recorder.id, pin)}
    />
  );
}
