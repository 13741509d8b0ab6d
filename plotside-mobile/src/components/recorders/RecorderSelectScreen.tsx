import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { recorderStrings } from '../../constants/strings/recorders';
import { useOrganisation } from '../../hooks/useServices';
import { SyncBanner } from '../sync/SyncBanner';
import { ActionButton } from '../ui/ActionButton';
import { MessageView } from '../ui/MessageView';
import { RoundButton } from '../ui/RoundButton';
import { RowGroup } from '../ui/RowGroup';
import { ScreenLayout } from '../ui/ScreenLayout';
import { ManagePhoneSheet } from './ManagePhoneSheet';
import { RecorderRow } from './RecorderRow';

export function RecorderSelectScreen(): ReactElement {
  const organisation = useOrganisation();
  const recorders = useStore(organisation.recorders.store, (state) => state.recorders);
  const [isManaging, setIsManaging] = useState(false);
  const hasRecorders = recorders.length > 0;
  return (
    <ScreenLayout
      title={recorderStrings.selectTitle}
      subtitle={organisation.device.orgName}
      trailing={
        <RoundButton
          icon={Ellipsis}
          label={recorderStrings.manage}
          onPress={() => setIsManaging(true)}
        />
      }
      footer={
        <ActionButton
          variant={hasRecorders ? 'secondary' : 'primary'}
          icon={UserPlus}
          label={recorderStrings.addRecorder}
          onPress={() => router.navigate('/recorders/add')}
        />
      }
    >
      {hasRecorders ? (
        <>
          <SyncBanner />
          <RowGroup>
            {recorders.map((recorder) => (
              <RecorderRow
                key={recorder.id}
                recorder={recorder}
                onPress={
                  recorder.isActive ? () => router.navigate(`/recorders/${recorder.id}`) : undefined
                }
              />
            ))}
          </RowGroup>
        </>
      ) : (
        <MessageView
          icon={Users}
          title={recorderStrings.emptyTitle}
          reason={recorderStrings.emptyReason}
        />
      )}
      {isManaging && (
        <ManagePhoneSheet hasRecorders={hasRecorders} onClose={() => setIsManaging(false)} />
      )}
    </ScreenLayout>
  );
}
