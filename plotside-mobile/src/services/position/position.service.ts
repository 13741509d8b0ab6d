import {
  addFixAge,
  isAccuracyKnown,
  isFixStale,
  selectFix,
  type Position,
  type TrackedFix,
} from '@plotside/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Clock } from '../../adapters/clock';
import type { AppLifecycle } from '../../adapters/lifecycle';
import type { Unsubscribe } from '../../types/subscription';
import type { BluetoothAccessService } from './bluetooth-access.service';
import type { PhoneLocationService } from './phone-location.service';
import type { ReceiverService, ReceiverState } from './receiver.service';

export type ReceiverOutage = 'connecting' | 'disconnected' | 'stale' | 'no-fix';

export interface PositionState {
  /** The raw fix of the best source. */
  fix: TrackedFix | null;
  /** Why the remembered receiver has no fresh fix. Null if it has one, or none is remembered. */
  receiverOutage: ReceiverOutage | null;
}

export interface PositionService {
  store: StoreApi<PositionState>;
  /** The GPS and Bluetooth run while any such subscription is held and the app is in front. */
  subscribeToUpdates(): Unsubscribe;
  /** The raw position to store on an entry; undefined if the fix is stale or has no accuracy. */
  getEntryPosition(): Position | undefined;
}

interface PositionSources {
  phoneLocation: PhoneLocationService;
  bluetoothAccess: BluetoothAccessService;
  receiver: ReceiverService;
}

function getReceiverOutage({ isRemembered, status, fix }: ReceiverState): ReceiverOutage | null {
  if (!isRemembered) return null;
  if (fix) return fix.isStale ? 'stale' : null;
  switch (status) {
    case 'connecting':
    case 'awaiting-data':
      return 'connecting';
    case 'streaming':
    case 'silent':
    case 'no-nmea':
      return 'no-fix';
    default:
      return 'disconnected';
  }
}

export function createPositionService(
  { clock, lifecycle }: { clock: Clock; lifecycle: AppLifecycle },
  { phoneLocation, bluetoothAccess, receiver }: PositionSources,
): PositionService {
  const store = createStore<PositionState>(() => ({ fix: null, receiverOutage: null }));
  const subscriptions = new Set<symbol>();
  const stopCallbacks: Unsubscribe[] = [];

  function updateState(): void {
    const receiverState = receiver.store.getState();
    const state = {
      fix: selectFix(receiverState.fix, phoneLocation.store.getState().fix),
      receiverOutage: getReceiverOutage(receiverState),
    };
    if (!shallow(state, store.getState())) store.setState(state);
  }

  function updateSources(isForeground = lifecycle.isForeground()): void {
    if (!isForeground || subscriptions.size === 0) {
      stopCallbacks.splice(0).forEach((stopSource) => stopSource());
    } else if (stopCallbacks.length === 0) {
      stopCallbacks.push(phoneLocation.start(), bluetoothAccess.start());
    }
  }

  phoneLocation.store.subscribe(updateState);
  receiver.store.subscribe(updateState);
  lifecycle.subscribe(updateSources);

  return {
    store,
    subscribeToUpdates() {
      const subscription = Symbol();
      subscriptions.add(subscription);
      updateSources();
      return () => {
        subscriptions.delete(subscription);
        updateSources();
      };
    },
    getEntryPosition() {
      const { fix } = store.getState();
      if (!fix || isFixStale(addFixAge(fix, clock.getMonotonicMs()))) return undefined;
      const { lat, lon, accuracyM, source } = fix;
      return isAccuracyKnown(accuracyM) ? { lat, lon, accuracyM, source } : undefined;
    },
  };
}
