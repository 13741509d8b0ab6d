import { DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const mockSettings = new Map();
jest.mock('react-native/Libraries/Settings/Settings', () => ({
  default: {
    get: (key) => mockSettings.get(key),
    set: (values) => Object.entries(values).forEach(([key, value]) => mockSettings.set(key, value)),
  },
}));

const HM10_SERVICE_UUID = '0000ffe0-0000-1000-8000-00805f9b34fb';

/** Replaces only the native module, so that the library's own JavaScript runs. */
const nativeModule = (NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createClient: jest.fn(),
  state: jest.fn(),
  startDeviceScan: jest.fn(),
  stopDeviceScan: jest.fn(),
  connectToDevice: async (id) => ({ id }),
  discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
  servicesForDevice: async () => [{ uuid: 'FFE0' }],
  monitorCharacteristicForDevice: jest.fn(() => new Promise(() => {})),
});
const { createNativeBluetooth } = jest.requireActual('../bluetooth');

beforeEach(() => {
  Platform.OS = 'ios';
});

it('on iOS creates the manager, which prompts, only when permission is requested', async () => {
  const bluetooth = createNativeBluetooth();
  expect(await bluetooth.getPermission()).toEqual({ isGranted: false, canRequest: true });
  expect(nativeModule.createClient).not.toHaveBeenCalled();

  nativeModule.state.mockResolvedValue('Unknown');
  const request = bluetooth.requestPermission();
  DeviceEventEmitter.emit('StateChangeEvent', 'Unauthorized');
  expect(await request).toEqual({ isGranted: false, canRequest: false });
  expect(nativeModule.createClient).toHaveBeenCalledWith(expect.any(String));

  nativeModule.state.mockResolvedValue('PoweredOn');
  expect(await createNativeBluetooth().getPermission()).toMatchObject({ isGranted: true });
});

it.each([
  [30, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION']],
  [31, ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION', 'BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
])('on Android API level %i requests %j', async (apiLevel, names) => {
  Platform.OS = 'android';
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const permissions = names.map((name) => `android.permission.${name}`);
  const requestMultiple = jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockResolvedValue({ [permissions[0]]: 'never_ask_again', [permissions[1]]: 'granted' });
  expect(await createNativeBluetooth().requestPermission()).toEqual({
    isGranted: false,
    canRequest: false,
  });
  expect(requestMultiple).toHaveBeenLastCalledWith(permissions);
});

it('scans without a filter or a null argument, and expands short UUIDs', () => {
  const onDevice = jest.fn();
  const stopScan = createNativeBluetooth().startScan(onDevice, jest.fn());
  const device = { id: 'rover', name: null, localName: 'Rover', rssi: -50, serviceUUIDs: ['FFE0'] };
  DeviceEventEmitter.emit('ScanEvent', [null, device]);
  stopScan();
  DeviceEventEmitter.emit('ScanEvent', [null, device]);
  expect(nativeModule.startDeviceScan).toHaveBeenCalledWith([], { scanMode: 2 });
  expect(onDevice.mock.calls).toEqual([
    [{ id: 'rover', name: 'Rover', rssi: -50, serviceUuids: [HM10_SERVICE_UUID] }],
  ]);
});

it('delivers notifications as bytes, and reports a disconnection', async () => {
  const [onBytes, onDisconnect] = [jest.fn(), jest.fn()];
  const connection = await createNativeBluetooth().connectDevice('rover');
  expect(connection.serviceUuids).toEqual([HM10_SERVICE_UUID]);
  connection.monitorCharacteristic(HM10_SERVICE_UUID, 'ffe1', onBytes);
  connection.subscribeToDisconnect(onDisconnect);

  const transactionId = nativeModule.monitorCharacteristicForDevice.mock.lastCall[3];
  DeviceEventEmitter.emit('ReadEvent', [null, { value: 'JLVi' }, transactionId]);
  DeviceEventEmitter.emit('DisconnectionEvent', [null, { id: 'rover' }]);
  expect([...onBytes.mock.lastCall[0]]).toEqual([0x24, 0xb5, 0x62]);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});
