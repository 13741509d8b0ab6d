import { SERIAL_PROFILES } from '@plotside/mobile/src/services/position/serial-profiles';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DEVICE_WITHOUT_SERIAL_SERVICE, SIMULATED_RECEIVER } from '../../../stand-ins/position';
import { encodeGga } from '../../../stand-ins/position/nmea-encoder';
import { createPositionFixture } from './position-fixture';

let phone;
const getConnectedDeviceId = () => phone.bluetooth.store.getState().connectedDeviceId;

async function restartApp() {
  phone = createPositionFixture(phone.secureStorage);
  await phone.startUpdates();
}

beforeEach(() => {
  phone = createPositionFixture();
});

describe('connecting', () => {
  it.each(Object.keys(SERIAL_PROFILES))(
    'reads reports over the %s profile',
    async (profileName) => {
      const device = {
        ...SIMULATED_RECEIVER,
        serviceUuids: [SERIAL_PROFILES[profileName].serviceUuid],
      };
      phone.bluetooth.store.setState({ devices: [device] });
      await phone.connectReceiver(device);
      expect(phone.receiver.store.getState()).toMatchObject({
        status: 'streaming',
        report: { fixQuality: 4, accuracyM: 0.02, satelliteCount: 24, correctionAgeS: 1 },
      });
    },
  );

  it('disconnects from a device without a serial service', async () => {
    await phone.connectReceiver(DEVICE_WITHOUT_SERIAL_SERVICE);
    expect([phone.getReceiverStatus(), getConnectedDeviceId()]).toEqual([
      'no-serial-service',
      null,
    ]);
  });

  it('reports a connection without NMEA, and recovers when sentences begin', async () => {
    phone.bluetooth.store.setState({ capture: Uint8Array.of(0xb5, 0x62, 0x01, 0x07) });
    await phone.connectReceiver();
    expect(phone.getReceiverStatus()).toBe('awaiting-data');
    await phone.clock.advanceTime(11_000);
    expect(phone.getReceiverStatus()).toBe('no-nmea');
    phone.bluetooth.store.setState({ capture: null });
    await phone.clock.advanceTime(1_000);
    expect(phone.getReceiverStatus()).toBe('streaming');
  });

  it('times out, and closes a connection that completes afterwards', async () => {
    const { connectDevice } = phone.bluetooth;
    vi.spyOn(phone.bluetooth, 'connectDevice').mockImplementation(async (deviceId) => {
      await new Promise((resolve) => phone.clock.startTimer(resolve, 20_000));
      return connectDevice(deviceId);
    });
    await phone.connectReceiver();
    await phone.clock.advanceTime(15_000);
    expect(phone.getReceiverStatus()).toBe('failed');
    await phone.clock.advanceTime(60_000);
    expect([phone.getReceiverStatus(), getConnectedDeviceId()]).toEqual(['failed', null]);
  });

  it('replays a capture one epoch at a time, in a loop', async () => {
    const sentences = [10, 20].map((lat) =>
      encodeGga({ timeMs: lat * 100, point: [5, lat], fixQuality: 1, satelliteCount: 9, hdop: 1 }),
    );
    phone.bluetooth.store.setState({ capture: Buffer.from(sentences.join('').trimEnd()) });
    await phone.connectReceiver();
    for (const lat of [10, 20, 10]) {
      expect(phone.getFix()).toMatchObject({ lat, lon: 5 });
      await phone.clock.advanceTime(1_000);
    }
  });
});

describe('reconnecting', () => {
  it('reconnects by itself after the camera has been open', async () => {
    await phone.connectReceiver();
    phone.lifecycle.setForeground(false);
    expect([phone.getFix(), getConnectedDeviceId()]).toEqual([null, null]);
    expect(phone.clock.getTimerCount()).toBe(0);
    await phone.clock.advanceTime(60_000);
    phone.lifecycle.setForeground(true);
    await phone.clock.advanceTime(0);
    expect(phone.getFix()).toMatchObject({ source: 'external', isStale: false });
  });

  it('waits for a slow disconnection before connecting again', async () => {
    await phone.connectReceiver();
    const { disconnectDevice } = phone.bluetooth;
    vi.spyOn(phone.bluetooth, 'disconnectDevice').mockImplementationOnce(async (deviceId) => {
      await new Promise((resolve) => phone.clock.startTimer(resolve, 500));
      return disconnectDevice(deviceId);
    });
    phone.lifecycle.setForeground(false);
    phone.lifecycle.setForeground(true);
    await phone.clock.advanceTime(500);
    expect(phone.getReceiverStatus()).toBe('streaming');
  });

  it.each([
    ['the receiver is back in range', { isInRange: false }, { isInRange: true }],
    ['Bluetooth is on again', { radioState: 'off' }, { radioState: 'on' }],
  ])("uses the phone's GPS until %s", async (_description, outage, recovery) => {
    await phone.connectReceiver();
    phone.bluetooth.store.setState(outage);
    expect(phone.position.store.getState()).toMatchObject({
      fix: { source: 'phone' },
      receiverOutage: 'disconnected',
    });
    await phone.clock.advanceTime(120_000);
    phone.bluetooth.store.setState(recovery);
    await phone.clock.advanceTime(8_000);
    expect(phone.position.store.getState()).toMatchObject({
      fix: { source: 'external' },
      receiverOutage: null,
    });
  });

  it('connects to the remembered receiver after a restart', async () => {
    await phone.connectReceiver();
    await restartApp();
    expect(phone.getFix()).toMatchObject({ receiverId: SIMULATED_RECEIVER.id });
  });

  it('forgets a receiver that the recorder disconnects', async () => {
    await phone.connectReceiver();
    phone.receiver.disconnectReceiver();
    await phone.clock.advanceTime(30_000);
    expect(getConnectedDeviceId()).toBeNull();
    expect(phone.position.store.getState()).toMatchObject({
      fix: { source: 'phone' },
      receiverOutage: null,
    });
    await restartApp();
    expect(phone.receiver.store.getState().device).toBeNull();
  });

  it('does not remember a device that never sent NMEA', async () => {
    phone.bluetooth.store.setState({ mode: 'silent' });
    await phone.connectReceiver();
    await restartApp();
    expect(phone.receiver.store.getState().device).toBeNull();
  });
});
