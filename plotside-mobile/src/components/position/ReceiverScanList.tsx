import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Satellite from 'lucide-react-native/icons/satellite';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { receiverStrings } from '../../constants/strings/position';
import { usePositionServices } from '../../hooks/useServices';
import type { ScannedDevice } from '../../services/position/receiver-scan.service';
import { ListRow } from '../ui/ListRow';
import { MessageView } from '../ui/MessageView';
import { RowGroup } from '../ui/RowGroup';
import { RowSkeletons } from '../ui/RowSkeletons';
import { SectionLabel } from '../ui/SectionLabel';

const MIN_STRONG_RSSI_DBM = -70;

function describeDevice({ rssi, advertisesSerialService }: ScannedDevice): string {
  const { likelyReceiver, strongSignal, weakSignal } = receiverStrings;
  const details = advertisesSerialService ? [likelyReceiver] : [];
  if (rssi !== null) details.push(rssi >= MIN_STRONG_RSSI_DBM ? strongSignal : weakSignal);
  return details.join(' · ');
}

/** Starts a scan when it mounts. */
export function ReceiverScanList(): ReactElement {
  const { receiver, receiverScan } = usePositionServices();
  const { status, devices } = useStore(receiverScan.store);

  useEffect(() => {
    receiverScan.startScan();
    return receiverScan.stopScan;
  }, [receiverScan]);

  if (status === 'failed')
    return <MessageView icon={CircleAlert} tone="danger" {...receiverStrings.scanFailed} />;
  if (status === 'finished' && devices.length === 0) {
    return <MessageView icon={BluetoothSearching} {...receiverStrings.nothingFound} />;
  }
  return (
    <>
      <SectionLabel>{receiverStrings.nearbyDevices}</SectionLabel>
      {devices.length === 0 ? (
        <RowSkeletons rowCount={2} />
      ) : (
        <RowGroup>
          {devices.map((device) => (
            <ListRow
              key={device.id}
              icon={device.advertisesSerialService ? Satellite : Bluetooth}
              iconTone={device.advertisesSerialService ? 'brand' : 'neutral'}
              title={device.name ?? receiverStrings.unnamedDevice}
              subtitle={describeDevice(device)}
              onPress={() => receiver.connectReceiver(device)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
