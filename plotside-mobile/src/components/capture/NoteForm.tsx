import AudioLines from 'lucide-react-native/icons/audio-lines';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { useAdapters } from '../../hooks/useAdapters';
import { useDictation } from '../../hooks/useDictation';
import { useEntryForm } from '../../hooks/useEntryForm';
import { usePermission } from '../../hooks/usePermission';
import { useOrganisation } from '../../hooks/useServices';
import type { CaptureSession } from '../../services/capture/capture-session';
import { noteFormSchema } from '../../services/capture/form-schemas';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { PermissionNotice } from '../ui/PermissionNotice';
import { CaptureLayout } from './CaptureLayout';
import { FormTextField } from './FormTextField';
import { SaveButton } from './SaveButton';

const FIELD_STYLE = { minHeight: 168 };

export function NoteForm({ session }: { session: CaptureSession<'note'> }): ReactElement {
  const entryForm = useEntryForm({ session, schema: noteFormSchema });
  const { control, getValues, setValue } = entryForm.form;
  const { recordActivity } = useOrganisation().session;
  const { status, requestPermission } = usePermission(useAdapters().dictation);
  const [isPermissionShown, setIsPermissionShown] = useState(false);
  const { isListening, failure, startListening, stopListening, abortListening } = useDictation({
    getText: () => getValues('text'),
    setText: (text) => {
      recordActivity();
      setValue('text', text, { shouldValidate: true });
    },
  });

  function toggleDictation(): void {
    Keyboard.dismiss();
    if (isListening) stopListening();
    else if (status?.isGranted) void startListening();
    else setIsPermissionShown(true);
  }

  async function requestAndListen(): Promise<void> {
    if ((await requestPermission()).isGranted) await startListening();
  }

  return (
    <CaptureLayout
      session={session}
      status={entryForm}
      footer={
        <>
          {isListening && (
            <Notice tone="brand" icon={AudioLines} message={captureStrings.listening} />
          )}
          {failure && (
            <Notice
              tone="warning"
              icon={MicOff}
              message={captureStrings.dictationFailures[failure]}
            />
          )}
          {isPermissionShown && status && (
            <PermissionNotice
              icon={Mic}
              status={status}
              explanation={captureStrings.microphoneExplanation}
              deniedExplanation={captureStrings.microphoneDenied}
              requestLabel={captureStrings.allowMicrophone}
              onRequest={requestAndListen}
            />
          )}
          <View className="flex-row gap-2">
            <ActionButton
              variant="secondary"
              icon={isListening ? CircleStop : Mic}
              label={isListening ? captureStrings.stopDictation : captureStrings.dictate}
              onPress={toggleDictation}
              className="flex-1"
            />
            <SaveButton entryForm={entryForm} className="flex-1" />
          </View>
        </>
      }
    >
      <FormTextField
        autoFocus
        multiline
        control={control}
        name="text"
        label={captureStrings.note}
        placeholder={captureStrings.notePlaceholder}
        style={FIELD_STYLE}
        onChangeText={() => {
          abortListening();
          setIsPermissionShown(false);
        }}
      />
    </CaptureLayout>
  );
}
