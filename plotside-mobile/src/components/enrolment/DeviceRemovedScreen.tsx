import ShieldX from 'lucide-react-native/icons/shield-x';
import type { ReactElement } from 'react';
import { commonStrings } from '../../constants/strings/common';
import { enrolmentStrings } from '../../constants/strings/enrolment';
import { useAppServices, useOrganisation } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { getUnsentCount } from '../../services/sync/sync-status';
import { UnsentEntryList } from '../sync/UnsentEntryList';
import { ActionButton } from '../ui/ActionButton';
import { MessageView } from '../ui/MessageView';
import { ScreenLayout } from '../ui/ScreenLayout';

export function DeviceRemovedScreen(): ReactElement {
  const { enrolment } = useAppServices();
  const { device } = useOrganisation();
  const unsentCount = useSyncStatus(getUnsentCount);
  return (
    <ScreenLayout
      title={commonStrings.appName}
      subtitle={device.orgName}
      isScrollable={false}
      footer={<ActionButton label={enrolmentStrings.enrolAgain} onPress={enrolment.requestCode} />}
    >
      <UnsentEntryList
        header={
          <MessageView
            icon={ShieldX}
            tone="danger"
            title={enrolmentStrings.removedTitle}
            reason={enrolmentStrings.formatRemovedReason(unsentCount)}
          />
        }
      />
    </ScreenLayout>
  );
}
