import type { AppLifecycle } from '@plotside/mobile/src/adapters/lifecycle';
import { createStore } from 'zustand/vanilla';

export interface MemoryLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createMemoryLifecycle(): MemoryLifecycle {
  const store = createStore<boolean>(() => true);
  return {
    isForeground: store.getState,
    setForeground: (isForeground) => store.setState(isForeground),
    subscribe: store.subscribe,
    openSettings: async () => store.setState(false),
  };
}
