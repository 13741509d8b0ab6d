import type { DeviceState } from '@plotside/core';
import type { AxiosInstance } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { persistState } from '../stand-ins/persist-state.ts';

export interface ObservedEnrolment {
  pendingCode: string | null;
  approvedDeviceId: string | null;
}

/** Learns the phone's code and device id from its traffic, so that nobody has to type them. */
export function observeEnrolment(phoneHttp: AxiosInstance): StoreApi<ObservedEnrolment> {
  const store = createStore<ObservedEnrolment>(() => ({
    pendingCode: null,
    approvedDeviceId: null,
  }));
  persistState('enrolment', store, ['pendingCode', 'approvedDeviceId']);
  phoneHttp.interceptors.response.use((response) => {
    if (response.status < 300 && response.config.url?.startsWith('/devices')) {
      const { id, code, state } = response.data as {
        id: string;
        code?: string;
        state?: DeviceState;
      };
      if (code) store.setState({ pendingCode: code });
      if (state === 'approved') store.setState({ approvedDeviceId: id });
    }
    return response;
  });
  return store;
}
