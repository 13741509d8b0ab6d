import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Bluetooth, BluetoothState } from '../../adapters/bluetooth';
import type { Unsubscribe } from '../../types/subscription';

export type BluetoothAccess = BluetoothState | 'requestable';

export interface BluetoothAccessService {
  /** `access` is `unknown` while the service is stopped, which ends scans and connections. */
  store: StoreApi<{ access: BluetoothAccess }>;
  /** Follows the permission and the radio until stopped. Never shows the system's prompt. */
  start(): Unsubscribe;
  requestPermission(): Promise<void>;
}

export function createBluetoothAccessService(bluetooth: Bluetooth): BluetoothAccessService {
  const store = createStore<{ access: BluetoothAccess }>(() => ({ access: 'unknown' }));
  let isStarted = false;
  let wasPromptDeclined = false;
  let unsubscribeFromState: Unsubscribe | undefined;

  function setAccess(access: BluetoothAccess): void {
    if (access !== store.getState().access) store.setState({ access });
  }

  async function refreshAccess(): Promise<void> {
    const { isGranted, canRequest } = await bluetooth.getPermission();
    if (!isStarted) return;
    if (isGranted) unsubscribeFromState ??= bluetooth.subscribeToState(setAccess);
    else setAccess(canRequest && !wasPromptDeclined ? 'requestable' : 'unauthorised');
  }

  return {
    store,
    start() {
      isStarted = true;
      refreshAccess().catch(() => setAccess('unsupported'));
      return () => {
        isStarted = false;
        unsubscribeFromState?.();
        unsubscribeFromState = undefined;
        setAccess('unknown');
      };
    },
    async requestPermission() {
      wasPromptDeclined = !(await bluetooth.requestPermission()).isGranted;
      await refreshAccess();
    },
  };
}
