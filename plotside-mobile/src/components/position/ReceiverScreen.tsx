import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Satellite from 'lucide-react-native/icons/satellite';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { commonStrings } from '../../constants/strings/common';
import { positionCheckStrings, receiverStrings } from '../../constants/strings/position';
import { useAdapters } from '../../hooks/useAdapters';
import { useLocationProblem } from '../../hooks/useLocationProblem';
import { usePositionServices } from '../../hooks/useServices';
import type { ReceiverStatus } from '../../services/position/receiver.service';
import { navigateBack } from '../../utils/navigation';
import { ActionButton } from '../ui/ActionButton';
import { ListRow } from '../ui/ListRow';
import { MessageView } from '../ui/MessageView';
import { RowSkeletons } from '../ui/RowSkeletons';
import { ScreenLayout } from '../ui/ScreenLayout';
import { SurfaceCard } from '../ui/SurfaceCard';
import { openPositionCheck } from './position-check-route';
import { PromptCard } from './PromptCard';
import { ReceiverCard } from './ReceiverCard';
import { ReceiverScanList } from './ReceiverScanList';

const ACCESS_APPEARANCES = {
  requestable: { icon: Satellite, tone: 'brand' },
  unauthorised: { icon: BluetoothOff, tone: 'warning' },
  off: { icon: BluetoothOff, tone: 'neutral' },
  unsupported: { icon: BluetoothOff, tone: 'neutral' },
} as const;

const DISCONNECT_LABELS: Partial<Record<ReceiverStatus, string>> = {
  idle: receiverStrings.forgetReceiver,
  reconnecting: receiverStrings.forgetReceiver,
  connecting: commonStrings.cancel,
};

/** `trialId` is the trial whose map opened the screen, if any. */
export function ReceiverScreen({ trialId }: { trialId?: string }): ReactElement {
  const { lifecycle } = useAdapters();
  const { position, bluetoothAccess, receiver, receiverScan } = usePositionServices();
  const access = useStore(bluetoothAccess.store, (state) => state.access);
  const device = useStore(receiver.store, (state) => state.device);
  const status = useStore(receiver.store, (state) => state.status);
  const isScanning = useStore(receiverScan.store, (state) => state.status === 'scanning');
  const locationProblem = useLocationProblem();
  const needsDevice = !device || status === 'failed' || status === 'no-serial-service';

  useEffect(() => position.subscribeToUpdates(), [position]);

  const footer = (
    <>
      {access === 'requestable' && (
        <ActionButton
          label={receiverStrings.allowBluetooth}
          onPress={bluetoothAccess.requestPermission}
        />
      )}
      {access === 'unauthorised' && (
        <ActionButton label={commonStrings.openSettings} onPress={lifecycle.openSettings} />
      )}
      {access === 'on' && needsDevice && (
        <ActionButton
          label={receiverStrings.scanAgain}
          busyLabel={isScanning && receiverStrings.scanning}
          onPress={receiverScan.startScan}
        />
      )}
      {!needsDevice && (
        <ActionButton
          variant="secondary"
          label={DISCONNECT_LABELS[status] ?? receiverStrings.disconnect}
          onPress={receiver.disconnectReceiver}
        />
      )}
    </>
  );

  return (
    <ScreenLayout title={receiverStrings.title} onBack={navigateBack} footer={footer}>
      {locationProblem && <PromptCard {...locationProblem} />}
      {device && <ReceiverCard device={device} status={status} />}
      {access === 'unknown' && <RowSkeletons rowCount={2} />}
      {access === 'on' && needsDevice && <ReceiverScanList />}
      {access !== 'unknown' && access !== 'on' && (
        <MessageView {...ACCESS_APPEARANCES[access]} {...receiverStrings.accessProblems[access]} />
      )}
      {trialId && status === 'streaming' ? (
        <SurfaceCard>
          <ListRow
            icon={Crosshair}
            title={positionCheckStrings.title}
            subtitle={positionCheckStrings.summary}
            onPress={() => {
              // Returning to the open trial first avoids mounting a second copy of its layout.
              navigateBack();
              openPositionCheck(trialId);
            }}
          />
        </SurfaceCard>
      ) : null}
    </ScreenLayout>
  );
}
