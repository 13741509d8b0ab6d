import axios, { AxiosError, type AxiosInstance } from 'axios';
import type { Connectivity } from '@plotside/mobile/src/adapters/connectivity';
import type { SimulatedPhone } from './simulated-phone.ts';

export interface SimulatedNetwork {
  connectivity: Connectivity;
  /** Fails with a network error while the phone is offline. */
  http: AxiosInstance;
}

/** The phone is offline in airplane mode, and while the browser itself is offline. */
export function createSimulatedNetwork(phone: SimulatedPhone, baseURL: string): SimulatedNetwork {
  const isOnline = (): boolean => navigator.onLine && !phone.getState().isAirplaneMode;

  const http = axios.create({ baseURL });
  http.interceptors.request.use((config) => {
    if (!isOnline()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    return config;
  });

  const subscribe: Connectivity['subscribe'] = (listener) => {
    const notifyListener = (): void => listener(isOnline());
    const controller = new AbortController();
    addEventListener('online', notifyListener, { signal: controller.signal });
    addEventListener('offline', notifyListener, { signal: controller.signal });
    const unsubscribe = phone.subscribe((state, previousState) => {
      if (state.isAirplaneMode !== previousState.isAirplaneMode) notifyListener();
    });
    notifyListener();
    return () => {
      controller.abort();
      unsubscribe();
    };
  };

  return { http, connectivity: { subscribe } };
}
