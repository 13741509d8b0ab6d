import type { Connectivity } from '@plotside/mobile/src/adapters/connectivity';
import { createStore } from 'zustand/vanilla';

export interface MemoryConnectivity extends Connectivity {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createMemoryConnectivity(): MemoryConnectivity {
  const store = createStore<boolean>(() => true);
  return {
    isOnline: store.getState,
    setOnline: (isOnline) => store.setState(isOnline),
    subscribe: (listener) => {
      listener(store.getState());
      return store.subscribe(listener);
    },
  };
}
