export interface SerialProfile {
  serviceUuid: string;
  /** The characteristic whose notifications carry the receiver's output. */
  characteristicUuid: string;
}

/** Bluetooth LE has no standard serial port, so each radio module defines its own service. */
export const SERIAL_PROFILES = {
  nordicUart: {
    serviceUuid: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    characteristicUuid: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
  },
  microchip: {
    serviceUuid: '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    characteristicUuid: '49535343-1e4d-4bd9-ba61-23c647249616',
  },
  ubloxSps: {
    serviceUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d701',
    characteristicUuid: '2456e1b9-26e2-8f83-e744-f34f01e9d703',
  },
  hm10: {
    serviceUuid: '0000ffe0-0000-1000-8000-00805f9b34fb',
    characteristicUuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
  },
} satisfies Record<string, SerialProfile>;

export function findSerialProfile(serviceUuids: readonly string[]): SerialProfile | undefined {
  return Object.values(SERIAL_PROFILES).find(({ serviceUuid }) =>
    serviceUuids.includes(serviceUuid),
  );
}
