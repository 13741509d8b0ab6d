import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { recorderStrings } from '../../constants/strings/recorders';
import { useOrganisation } from '../../hooks/useServices';
import type { Recorder } from '../../services/device/recorder.service';
import { navigateBack } from '../../utils/navigation';
import { AppText } from '../ui/AppText';
import { RowGroup } from '../ui/RowGroup';
import { ScreenLayout } from '../ui/ScreenLayout';
import { RecorderRow } from './RecorderRow';
import { VerifyPinScreen } from './VerifyPinScreen';

export function RemoveRecorderScreen(): ReactElement {
  const { store, removeRecorder } = useOrganisation().recorders;
  const recorders = useStore(store, (state) => state.recorders);
  const holder = recorders.find(({ isHolder }) => isHolder);
  const [selectedRecorder, setSelectedRecorder] = useState<Recorder | null>(null);

  if (holder && selectedRecorder) {
    return (
      <VerifyPinScreen
        title={recorderStrings.formatRemoveTitle(selectedRecorder.displayName)}
        onBack={() => setSelectedRecorder(null)}
        recorder={holder}
        prompt={recorderStrings.formatHolderPrompt(holder.displayName)}
        submitLabel={recorderStrings.remove}
        verifyPin={(pin) => removeRecorder(selectedRecorder.id, pin)}
        onAccepted={navigateBack}
      />
    );
  }
  return (
    <ScreenLayout title={recorderStrings.removeRecorder} onBack={navigateBack}>
      <AppText tone="secondary">{recorderStrings.removeExplanation}</AppText>
      <RowGroup>
        {recorders.map((recorder) =>
          recorder.isHolder && recorders.length > 1 ? (
            <RecorderRow
              key={recorder.id}
              recorder={recorder}
              subtitle={recorderStrings.holderRemovedLast}
            />
          ) : (
            <RecorderRow
              key={recorder.id}
              recorder={recorder}
              onPress={() => setSelectedRecorder(recorder)}
            />
          ),
        )}
      </RowGroup>
    </ScreenLayout>
  );
}
