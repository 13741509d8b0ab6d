import type {
  Bluetooth,
  BluetoothConnection,
  BluetoothDevice,
  BluetoothState,
} from '@plotside/mobile/src/adapters/bluetooth';
import type { Clock } from '@plotside/mobile/src/adapters/clock';
import {
  findSerialProfile,
  SERIAL_PROFILES,
} from '@plotside/mobile/src/services/position/serial-profiles';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSimulatedPermission, type SimulatedPermissionState } from './simulated-permission';
import { startInterval, type SimulatedPosition } from './simulated-position';
import { createEpochReader, type ReceiverSettings } from './simulated-receiver';

const ADVERTISING_INTERVAL_MS = 500;
const HEART_RATE_SERVICE_UUID = '0000180d-0000-1000-8000-00805f9b34fb';

export const SIMULATED_RECEIVER: BluetoothDevice = {
  id: 'C4:DE:E2:10:4F:2A',
  name: 'RTK Rover 4F2A',
  rssi: -48,
  serviceUuids: [SERIAL_PROFILES.nordicUart.serviceUuid],
};

export const DEVICE_WITHOUT_SERIAL_SERVICE: BluetoothDevice = {
  id: 'F0:99:19:63:07:B1',
  name: 'Fitness Watch',
  rssi: -71,
  serviceUuids: [HEART_RATE_SERVICE_UUID],
};

export interface SimulatedBluetoothState extends SimulatedPermissionState, ReceiverSettings {
  radioState: BluetoothState;
  devices: BluetoothDevice[];
  /** While false, no device is found and none stays connected. */
  isInRange: boolean;
  connectedDeviceId: string | null;
  isScanning: boolean;
}

export interface SimulatedBluetooth extends Bluetooth {
  store: StoreApi<SimulatedBluetoothState>;
}

function getReachableDevices(state: SimulatedBluetoothState): BluetoothDevice[] {
  const { permission, radioState, isInRange, devices } = state;
  return permission === 'granted' && radioState === 'on' && isInRange ? devices : [];
}

export function createSimulatedBluetooth(
  clock: Clock,
  position: SimulatedPosition,
): SimulatedBluetooth {
  const store = createStore<SimulatedBluetoothState>(() => ({
    permission: 'undetermined',
    promptAnswer: 'granted',
    radioState: 'on',
    devices: [SIMULATED_RECEIVER, DEVICE_WITHOUT_SERIAL_SERVICE],
    isInRange: true,
    connectedDeviceId: null,
    isScanning: false,
    mode: 'rtk-fix',
    sendsGst: true,
    rateHz: 1,
    datumShift: [0, 0],
    capture: null,
  }));

  function findReachableDevice(deviceId: string): BluetoothDevice | undefined {
    return getReachableDevices(store.getState()).find(({ id }) => id === deviceId);
  }

  store.subscribe(({ connectedDeviceId }) => {
    if (connectedDeviceId && !findReachableDevice(connectedDeviceId)) {
      store.setState({ connectedDeviceId: null });
    }
  });

  function createConnection({ id, serviceUuids }: BluetoothDevice): BluetoothConnection {
    return {
      serviceUuids,
      monitorCharacteristic(serviceUuid, characteristicUuid, listener) {
        const isSerial =
          findSerialProfile([serviceUuid])?.characteristicUuid === characteristicUuid;
        const readEpoch = createEpochReader();
        function emitEpoch(): void {
          const state = store.getState();
          if (!isSerial || state.connectedDeviceId !== id) return;
          const chunks = readEpoch(state, position.getState().point, clock.getTimeMs());
          chunks.forEach((chunk) => listener(chunk));
        }
        return startInterval(clock, emitEpoch, () => 1_000 / store.getState().rateHz);
      },
      subscribeToDisconnect: (listener) =>
        store.subscribe((state, previousState) => {
          if (previousState.connectedDeviceId === id && state.connectedDeviceId !== id) listener();
        }),
    };
  }

  return {
    store,
    ...createSimulatedPermission(store),
    subscribeToState(listener) {
      listener(store.getState().radioState);
      return store.subscribe(({ radioState }, previousState) => {
        if (radioState !== previousState.radioState) listener(radioState);
      });
    },
    startScan(onDevice) {
      store.setState({ isScanning: true });
      const stopAdvertising = startInterval(
        clock,
        () => getReachableDevices(store.getState()).forEach((device) => onDevice(device)),
        () => ADVERTISING_INTERVAL_MS,
      );
      return () => {
        stopAdvertising();
        store.setState({ isScanning: false });
      };
    },
    async connectDevice(deviceId) {
      const device = findReachableDevice(deviceId);
      if (!device) throw new Error(`Device ${deviceId} is not reachable`);
      store.setState({ connectedDeviceId: deviceId });
      return createConnection(device);
    },
    async disconnectDevice(deviceId) {
      if (store.getState().connectedDeviceId !== deviceId) {
        throw new Error(`Device ${deviceId} is not connected`);
      }
      store.setState({ connectedDeviceId: null });
    },
  };
}
