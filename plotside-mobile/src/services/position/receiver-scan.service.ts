import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bluetooth, BluetoothDevice } from '../../adapters/bluetooth';
import type { Clock } from '../../adapters/clock';
import type { Unsubscribe } from '../../types/subscription';
import type { BluetoothAccessService } from './bluetooth-access.service';
import { findSerialProfile } from './serial-profiles';

const SCAN_DURATION_MS = 10_000;

export interface ScannedDevice extends Pick<BluetoothDevice, 'id' | 'name' | 'rssi'> {
  /** Some receivers advertise no service, so false does not rule a device out. */
  advertisesSerialService: boolean;
}

export interface ReceiverScanState {
  status: 'idle' | 'scanning' | 'finished' | 'failed';
  /** In order of discovery, so that no row moves under a finger. */
  devices: ScannedDevice[];
}

export interface ReceiverScanService {
  store: StoreApi<ReceiverScanState>;
  startScan(): void;
  stopScan(): void;
}

export function createReceiverScanService(
  { clock, bluetooth }: { clock: Clock; bluetooth: Bluetooth },
  accessStore: BluetoothAccessService['store'],
): ReceiverScanService {
  const store = createStore<ReceiverScanState>(() => ({ status: 'idle', devices: [] }));
  const subscriptions: Unsubscribe[] = [];

  function addDevice({ id, name, rssi, serviceUuids }: BluetoothDevice): void {
    const { devices } = store.getState();
    const knownDevice = devices.find((device) => device.id === id);
    // The name and the services may arrive in separate advertising packets.
    const device: ScannedDevice = {
      id,
      rssi,
      name: name || knownDevice?.name || null,
      advertisesSerialService:
        knownDevice?.advertisesSerialService || findSerialProfile(serviceUuids) !== undefined,
    };
    if (!device.name && !device.advertisesSerialService) return;
    if (!knownDevice) {
      store.setState({ devices: [...devices, device] });
    } else if (
      device.name !== knownDevice.name ||
      device.advertisesSerialService !== knownDevice.advertisesSerialService
    ) {
      store.setState({ devices: devices.map((other) => (other.id === id ? device : other)) });
    }
  }

  function endScan(status: ReceiverScanState['status']): void {
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    store.setState({ status });
  }

  accessStore.subscribe(({ access }) => {
    if (access !== 'on') endScan('idle');
  });

  return {
    store,
    startScan() {
      if (accessStore.getState().access !== 'on' || store.getState().status === 'scanning') return;
      store.setState({ status: 'scanning', devices: [] });
      subscriptions.push(
        clock.startTimer(() => endScan('finished'), SCAN_DURATION_MS),
        bluetooth.startScan(addDevice, () => endScan('failed')),
      );
    },
    stopScan: () => endScan('idle'),
  };
}
