import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import { captureStrings } from '../../constants/strings/capture';
import { errorStrings } from '../../constants/strings/errors';
import { useAdapters } from '../../hooks/useAdapters';
import { useDraft } from '../../hooks/useDraft';
import { useEntryForm } from '../../hooks/useEntryForm';
import { usePermission } from '../../hooks/usePermission';
import { useOrganisation } from '../../hooks/useServices';
import type { CaptureSession } from '../../services/capture/capture-session';
import { photoFormSchema } from '../../services/capture/form-schemas';
import { getServiceErrorCode } from '../../services/service-error';
import { navigateBack } from '../../utils/navigation';
import { LowStorageWarning } from '../sync/DeviceWarnings';
import { ActionButton } from '../ui/ActionButton';
import { Notice } from '../ui/Notice';
import { PermissionNotice } from '../ui/PermissionNotice';
import { CaptureLayout } from './CaptureLayout';
import { FormTextField } from './FormTextField';
import { PhotoPreview } from './PhotoPreview';
import { SaveButton } from './SaveButton';

export function PhotoForm({ session }: { session: CaptureSession<'photo'> }): ReactElement {
  const { entryId, original } = session;
  const { photos } = useOrganisation();
  const entryForm = useEntryForm({ session, schema: photoFormSchema });
  const { status, requestPermission } = usePermission(useAdapters().camera);
  const capture = useMutation({ mutationFn: () => photos.capturePhoto(entryForm.getDraftInput()) });
  const mediaId =
    useDraft(entryId, (draft) => draft?.mediaIds[0]) ?? original?.revision.mediaIds[0];
  const isBusy = useDraft(entryId, (draft) => draft?.isAwaitingCamera) || capture.isPending;
  const isGranted = status?.isGranted;

  // The camera is the form's first step, so cancelling it cancels the form.
  const takeFirstPhoto = useEffectEvent(() => {
    if (mediaId || isBusy) return;
    capture.mutate(undefined, {
      onSuccess: (newMediaId) => {
        if (newMediaId === null && !entryForm.form.getValues('text')) navigateBack();
      },
    });
  });
  useEffect(() => {
    if (isGranted) takeFirstPhoto();
  }, [isGranted]);

  return (
    <CaptureLayout
      session={session}
      status={entryForm}
      footer={
        <>
          {mediaId !== undefined && (
            <FormTextField
              control={entryForm.form.control}
              name="text"
              label={captureStrings.caption}
            />
          )}
          <View className="flex-row gap-2">
            <ActionButton
              variant={mediaId ? 'secondary' : 'primary'}
              icon={Camera}
              label={mediaId ? captureStrings.retake : captureStrings.takePhoto}
              busyLabel={isBusy && captureStrings.preparingPhoto}
              disabledReason={
                !isGranted && status?.canRequest === false && captureStrings.cameraRequired
              }
              onPress={isGranted ? capture.mutate : requestPermission}
              className="flex-1"
            />
            {mediaId !== undefined && !isBusy && (
              <SaveButton entryForm={entryForm} className="flex-1" />
            )}
          </View>
        </>
      }
    >
      {status && (
        <PermissionNotice
          icon={Camera}
          status={status}
          explanation={captureStrings.cameraExplanation}
          deniedExplanation={captureStrings.cameraDenied}
          requestLabel={captureStrings.allowCamera}
          onRequest={requestPermission}
        />
      )}
      {capture.isError ? (
        <Notice
          tone="danger"
          title={captureStrings.photoFailedTitle}
          message={errorStrings.reasons[getServiceErrorCode(capture.error)]}
        />
      ) : (
        <LowStorageWarning />
      )}
      <PhotoPreview mediaId={mediaId} />
    </CaptureLayout>
  );
}
