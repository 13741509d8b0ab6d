import type { Clock } from '@plotside/mobile/src/adapters/clock';
import type {
  LocationPermissionStatus,
  LocationProvider,
} from '@plotside/mobile/src/adapters/location';
import type { PermissionStatus } from '@plotside/mobile/src/adapters/permission';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createSimulatedPermission, type SimulatedPermissionState } from './simulated-permission';
import { startInterval, type SimulatedPosition } from './simulated-position';

const UPDATE_INTERVAL_MS = 1_000;
const APPROXIMATE_ACCURACY_M = 2_000;

export interface SimulatedLocationState extends SimulatedPermissionState {
  accuracyM: number | null;
  isPrecise: boolean;
  isServiceEnabled: boolean;
  /** Above 0 while a phone would show its location indicator. */
  subscriptionCount: number;
}

export interface SimulatedLocation extends LocationProvider {
  store: StoreApi<SimulatedLocationState>;
}

/** Reports `position` once a second and on each change, unless its `point` is null. */
export function createSimulatedLocation(
  clock: Clock,
  position: SimulatedPosition,
): SimulatedLocation {
  const store = createStore<SimulatedLocationState>(() => ({
    accuracyM: 3.2,
    permission: 'granted',
    promptAnswer: 'granted',
    isPrecise: true,
    isServiceEnabled: true,
    subscriptionCount: 0,
  }));
  const permission = createSimulatedPermission(store);
  let subscriptionCount = 0;

  function addPrecision(status: PermissionStatus): LocationPermissionStatus {
    return { ...status, isPrecise: store.getState().isPrecise };
  }

  return {
    store,
    getPermission: () => permission.getPermission().then(addPrecision),
    requestPermission: () => permission.requestPermission().then(addPrecision),
    isServiceEnabled: async () => store.getState().isServiceEnabled,
    async watchPosition(listener) {
      if (store.getState().permission !== 'granted') {
        throw new Error('watchPosition requires the location permission');
      }
      function emitUpdate(): void {
        const { point } = position.getState();
        const state = store.getState();
        if (!point || !state.isServiceEnabled || state.permission !== 'granted') return;
        const accuracyM = state.isPrecise ? state.accuracyM : APPROXIMATE_ACCURACY_M;
        listener({ lon: point[0], lat: point[1], accuracyM, timestampMs: clock.getTimeMs() });
      }
      store.setState({ subscriptionCount: ++subscriptionCount });
      const subscriptions = [
        startInterval(clock, emitUpdate, () => UPDATE_INTERVAL_MS),
        position.subscribe(emitUpdate),
        store.subscribe(emitUpdate),
      ];
      return () => {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        store.setState({ subscriptionCount: --subscriptionCount });
      };
    },
  };
}
