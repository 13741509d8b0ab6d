import { toByteArray } from 'base64-js';
import { PermissionsAndroid, Platform, Settings } from 'react-native';
import { BleManager, fullUUID, ScanMode, State } from 'react-native-ble-plx';
import type { Bluetooth, BluetoothState } from '../bluetooth';
import type { PermissionProvider, PermissionStatus } from '../permission';

/** Gives notifications of 244 bytes. iOS negotiates its own MTU. */
const REQUESTED_MTU = 247;
const ANDROID_12_API_LEVEL = 31;
const IOS_PERMISSION_REQUESTED_KEY = 'plotside.bluetoothPermissionRequested';

const BLUETOOTH_STATES: Record<State, BluetoothState> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorised',
  [State.Unsupported]: 'unsupported',
  [State.Resetting]: 'unknown',
  [State.Unknown]: 'unknown',
};

function createAndroidPermission(): PermissionProvider {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  // A scan finds nothing without fine location, because the manifest omits `neverForLocation`.
  const permissions = [PERMISSIONS.ACCESS_FINE_LOCATION, PERMISSIONS.ACCESS_COARSE_LOCATION];
  if (Number(Platform.Version) >= ANDROID_12_API_LEVEL) {
    permissions.push(PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT);
  }
  return {
    async getPermission() {
      const grants = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
      return { isGranted: grants.every(Boolean), canRequest: true };
    },
    async requestPermission() {
      const results = Object.values(await PermissionsAndroid.requestMultiple(permissions));
      return {
        isGranted: results.every((result) => result === RESULTS.GRANTED),
        canRequest: !results.includes(RESULTS.NEVER_ASK_AGAIN),
      };
    },
  };
}

/** iOS prompts when the manager is first created, and reports the answer as the manager's state. */
function createIosPermission(getManager: () => BleManager): PermissionProvider {
  function requestPermission(): Promise<PermissionStatus> {
    Settings.set({ [IOS_PERMISSION_REQUESTED_KEY]: true });
    return new Promise((resolve) => {
      const subscription = getManager().onStateChange((state) => {
        if (BLUETOOTH_STATES[state] === 'unknown') return;
        subscription.remove();
        resolve({ isGranted: state !== State.Unauthorized, canRequest: false });
      }, true);
    });
  }
  return {
    requestPermission,
    getPermission: async () =>
      Settings.get(IOS_PERMISSION_REQUESTED_KEY)
        ? requestPermission()
        : { isGranted: false, canRequest: true },
  };
}

/**
 * No argument to the manager is null, because that crashes iOS release builds:
 * https://github.com/dotintent/react-native-ble-plx/issues/1278. iOS accepts the restore identifier
 * only from an app that declares the `bluetooth-central` background mode.
 */
export function createNativeBluetooth(): Bluetooth {
  let manager: BleManager | undefined;
  const getManager = (): BleManager =>
    (manager ??= new BleManager({ restoreStateIdentifier: 'plotside-receiver' }));

  return {
    ...(Platform.OS === 'ios' ? createIosPermission(getManager) : createAndroidPermission()),
    subscribeToState(listener) {
      const subscription = getManager().onStateChange(
        (state) => listener(BLUETOOTH_STATES[state]),
        true,
      );
      return () => subscription.remove();
    },
    startScan(onDevice, onError) {
      getManager()
        .startDeviceScan([], { scanMode: ScanMode.LowLatency }, (error, device) => {
          if (error) onError(error);
          if (!device) return;
          onDevice({
            id: device.id,
            name: device.localName ?? device.name,
            rssi: device.rssi,
            serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
          });
        })
        .catch(onError);
      return () => void getManager().stopDeviceScan().catch(onError);
    },
    async connectDevice(deviceId) {
      const device = await getManager().connectToDevice(deviceId, { requestMTU: REQUESTED_MTU });
      const { serviceUUIDs } = await device.discoverAllServicesAndCharacteristics();
      return {
        serviceUuids: (serviceUUIDs ?? []).map(fullUUID),
        monitorCharacteristic(serviceUuid, characteristicUuid, listener) {
          const subscription = device.monitorCharacteristicForService(
            serviceUuid,
            characteristicUuid,
            (_error, characteristic) => {
              if (characteristic?.value) listener(toByteArray(characteristic.value));
            },
          );
          return () => subscription.remove();
        },
        subscribeToDisconnect(listener) {
          const subscription = device.onDisconnected(() => listener());
          return () => subscription.remove();
        },
      };
    },
    async disconnectDevice(deviceId) {
      await getManager().cancelDeviceConnection(deviceId);
    },
  };
}
