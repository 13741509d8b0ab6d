import { router } from 'expo-router';
import RotateCcwKey from 'lucide-react-native/icons/rotate-ccw-key';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState, type ReactElement } from 'react';
import { enrolmentStrings } from '../../constants/strings/enrolment';
import { recorderStrings } from '../../constants/strings/recorders';
import { useAppServices } from '../../hooks/useServices';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SheetDialog } from '../ui/SheetDialog';

interface ManagePhoneSheetProps {
  hasRecorders: boolean;
  onClose(): void;
}

export function ManagePhoneSheet({ hasRecorders, onClose }: ManagePhoneSheetProps): ReactElement {
  const { enrolment } = useAppServices();
  const [isConfirming, setIsConfirming] = useState(false);

  function openRemoval(): void {
    onClose();
    router.push('/recorders/remove');
  }

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={enrolmentStrings.enrolAgainTitle}
        message={enrolmentStrings.enrolAgainMessage}
        action={{ label: enrolmentStrings.newCode, onPress: enrolment.requestCode }}
        onClose={onClose}
      />
    );
  }
  return (
    <SheetDialog title={recorderStrings.manage} onClose={onClose}>
      <RowGroup>
        {hasRecorders && (
          <ListRow
            icon={UserMinus}
            title={recorderStrings.removeRecorder}
            subtitle={recorderStrings.removeHint}
            onPress={openRemoval}
          />
        )}
        <ListRow
          icon={RotateCcwKey}
          title={enrolmentStrings.enrolAgain}
          subtitle={enrolmentStrings.enrolAgainHint}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
    </SheetDialog>
  );
}
