import { getFixMode, type ReceiverReport, type SourcedFix, type TrackedFix } from '@plotside/core';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bluetooth } from '../../adapters/bluetooth';
import type { Clock } from '../../adapters/clock';
import type { SecureStorage } from '../../adapters/secure-storage';
import type { Unsubscribe } from '../../types/subscription';
import type { BluetoothAccessService } from './bluetooth-access.service';
import { createFixTracker } from './fix-tracker';
import { createReceiverConnector, type ConnectionEvent } from './receiver-connection';

const STORAGE_KEY = 'plotside.receiver';
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 8_000;

const receiverDeviceSchema = z.object({ id: z.string(), name: z.string().nullable() });
export type ReceiverDevice = z.output<typeof receiverDeviceSchema>;

export type ReceiverStatus =
  /** No receiver is chosen, or Bluetooth is stopped or unavailable. */
  | 'idle'
  | 'connecting'
  /** Connected, before the first report. */
  | 'awaiting-data'
  | 'streaming'
  /** Connected, but the reports have stopped. */
  | 'silent'
  /** Connected, but no report has arrived. */
  | 'no-nmea'
  | 'no-serial-service'
  /** The remembered receiver is unreachable, and is being retried. */
  | 'reconnecting'
  /** A newly chosen device is unreachable, and is not retried. */
  | 'failed';

export interface ReceiverState {
  device: ReceiverDevice | null;
  /** A device is remembered from its first report, which shows that it is a receiver. */
  isRemembered: boolean;
  status: ReceiverStatus;
  /** Null unless `status` is `streaming`. */
  report: ReceiverReport | null;
  fix: TrackedFix | null;
}

export interface ReceiverService {
  store: StoreApi<ReceiverState>;
  connectReceiver(device: ReceiverDevice): void;
  /** Disconnects and forgets the receiver. */
  disconnectReceiver(): void;
}

export interface ReceiverDependencies {
  clock: Clock;
  bluetooth: Bluetooth;
  secureStorage: SecureStorage;
}

function convertReport(report: ReceiverReport, receiverId: string): SourcedFix | null {
  const { lat, lon, accuracyM, isAccuracyEstimated } = report;
  const fixMode = getFixMode(report.fixQuality);
  if (!fixMode || lat === null || lon === null) return null;
  return { source: 'external', receiverId, fixMode, lat, lon, accuracyM, isAccuracyEstimated };
}

/** A storage failure costs only the automatic connection after the next restart. */
function ignoreStorageError(): void {}

export function createReceiverService(
  { clock, bluetooth, secureStorage }: ReceiverDependencies,
  accessStore: BluetoothAccessService['store'],
): ReceiverService {
  const store = createStore<ReceiverState>(() => ({
    device: null,
    isRemembered: false,
    status: 'idle',
    report: null,
    fix: null,
  }));
  const trackFix = createFixTracker(clock, (fix) => store.setState({ fix }));
  const connector = createReceiverConnector(clock, bluetooth);
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let cancelReconnect: Unsubscribe | undefined;

  function closeConnection(status: ReceiverStatus): void {
    cancelReconnect?.();
    connector.closeConnection();
    store.setState({ status, report: null, fix: trackFix(null) });
  }

  /** Connects to the chosen device if Bluetooth is available, and otherwise disconnects. */
  function resetConnection(status: 'connecting' | 'reconnecting' = 'connecting'): void {
    const { device } = store.getState();
    if (!device || accessStore.getState().access !== 'on') return closeConnection('idle');
    if (status === 'connecting') reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    closeConnection(status);
    connector.openConnection(device.id, (event) => handleEvent(device, event));
  }

  function scheduleReconnect(): void {
    closeConnection('reconnecting');
    cancelReconnect = clock.startTimer(() => resetConnection('reconnecting'), reconnectDelayMs);
    reconnectDelayMs = Math.min(2 * reconnectDelayMs, MAX_RECONNECT_DELAY_MS);
  }

  function handleReport(device: ReceiverDevice, report: ReceiverReport): void {
    reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
    if (!store.getState().isRemembered) {
      secureStorage.setItem(STORAGE_KEY, JSON.stringify(device)).catch(ignoreStorageError);
    }
    const fix = trackFix(convertReport(report, device.id));
    store.setState({ isRemembered: true, status: 'streaming', report, fix });
  }

  function handleEvent(device: ReceiverDevice, event: ConnectionEvent): void {
    const { isRemembered, report } = store.getState();
    switch (event.type) {
      case 'connected':
        return store.setState({ status: 'awaiting-data' });
      case 'report':
        return handleReport(device, event.report);
      case 'report-timeout':
        return store.setState({ status: report ? 'silent' : 'no-nmea', report: null });
      case 'no-serial-service':
        // Discovery on a known receiver can be incomplete while it is starting up.
        return isRemembered ? scheduleReconnect() : closeConnection('no-serial-service');
      case 'disconnected':
        return isRemembered ? scheduleReconnect() : closeConnection('failed');
    }
  }

  function setDevice(device: ReceiverDevice | null, isRemembered: boolean): void {
    if (!isRemembered) secureStorage.deleteItem(STORAGE_KEY).catch(ignoreStorageError);
    store.setState({ device, isRemembered });
    resetConnection();
  }

  async function restoreDevice(): Promise<void> {
    const json = await secureStorage.getItem(STORAGE_KEY);
    if (json && !store.getState().device) {
      setDevice(receiverDeviceSchema.parse(JSON.parse(json)), true);
    }
  }

  accessStore.subscribe(() => resetConnection());
  restoreDevice().catch(ignoreStorageError);

  return {
    store,
    connectReceiver({ id, name }) {
      const { device, isRemembered } = store.getState();
      setDevice({ id, name }, isRemembered && device?.id === id);
    },
    disconnectReceiver: () => setDevice(null, false),
  };
}
