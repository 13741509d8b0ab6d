import type { Unsubscribe } from '../types/subscription';
import type { PermissionProvider } from './permission';

export type BluetoothState = 'on' | 'off' | 'unauthorised' | 'unsupported' | 'unknown';

export interface BluetoothDevice {
  id: string;
  name: string | null;
  rssi: number | null;
  /** Advertised services. Every UUID in this module is 128-bit and lower case. */
  serviceUuids: string[];
}

export interface BluetoothConnection {
  /** The services that discovery found. */
  serviceUuids: string[];
  monitorCharacteristic(
    serviceUuid: string,
    characteristicUuid: string,
    listener: (bytes: Uint8Array) => void,
  ): Unsubscribe;
  subscribeToDisconnect(listener: () => void): Unsubscribe;
}

/** Bluetooth Low Energy, as a central. */
export interface Bluetooth extends PermissionProvider {
  /** Calls `listener` with the current state, possibly asynchronously, and then on each change. */
  subscribeToState(listener: (state: BluetoothState) => void): Unsubscribe;
  /** Scans without a service filter. A device may be reported repeatedly. */
  startScan(
    onDevice: (device: BluetoothDevice) => void,
    onError: (error: Error) => void,
  ): Unsubscribe;
  /** Connects and discovers services. It has no timeout; `disconnectDevice` cancels it. */
  connectDevice(deviceId: string): Promise<BluetoothConnection>;
  /** Ends a connection or an attempt. May reject if there is neither. */
  disconnectDevice(deviceId: string): Promise<void>;
}
