import { beforeEach, expect, it, vi } from 'vitest';
import { SIMULATED_RECEIVER } from '../../../stand-ins/position';
import { createPositionFixture } from './position-fixture';

let phone;
const getScan = () => phone.receiverScan.store.getState();

async function startScan() {
  await phone.startUpdates();
  phone.receiverScan.startScan();
  await phone.clock.advanceTime(1_000);
}

beforeEach(() => {
  phone = createPositionFixture();
});

it('lists each device once and stops after 10 s', async () => {
  await startScan();
  await phone.clock.advanceTime(9_000);
  expect(getScan()).toMatchObject({
    status: 'finished',
    devices: [
      { name: 'RTK Rover 4F2A', advertisesSerialService: true },
      { name: 'Fitness Watch', advertisesSerialService: false },
    ],
  });
  expect(phone.bluetooth.store.getState().isScanning).toBe(false);
});

it('merges the advertising packets of a device, and omits anonymous beacons', async () => {
  const devices = [
    { ...SIMULATED_RECEIVER, name: null },
    { ...SIMULATED_RECEIVER, serviceUuids: [] },
    { id: 'beacon', name: null, rssi: -80, serviceUuids: [] },
  ];
  phone.bluetooth.store.setState({ devices });
  await startScan();
  expect(getScan().devices).toMatchObject([
    { name: 'RTK Rover 4F2A', advertisesSerialService: true },
  ]);
});

it('stops in the background', async () => {
  await startScan();
  phone.lifecycle.setForeground(false);
  expect(phone.bluetooth.store.getState().isScanning).toBe(false);
});

it('reports a scan that the system fails', async () => {
  vi.spyOn(phone.bluetooth, 'startScan').mockImplementation((_onDevice, onError) =>
    phone.clock.startTimer(() => onError(new Error('Scanning too frequently')), 0),
  );
  await startScan();
  expect(getScan().status).toBe('failed');
});

it.each([
  ['granted', 'on'],
  ['denied', 'unauthorised'],
])(
  'does not scan before the prompt; once it is %s, access is %s',
  async (promptAnswer, expected) => {
    phone.bluetooth.store.setState({ permission: 'undetermined', promptAnswer });
    await startScan();
    expect(phone.bluetoothAccess.store.getState().access).toBe('requestable');
    expect(phone.bluetooth.store.getState()).toMatchObject({
      permission: 'undetermined',
      isScanning: false,
    });
    await phone.bluetoothAccess.requestPermission();
    expect(phone.bluetoothAccess.store.getState().access).toBe(expected);
  },
);
