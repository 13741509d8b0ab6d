import axios from 'axios';
import type { DevState } from '../server/dev-state.ts';

const POLL_INTERVAL_MS = 3_000;

export async function fetchDevState(backendUrl: string): Promise<DevState> {
  return (await axios.get<DevState>(`${backendUrl}/dev/state`)).data;
}

/** Reloads the page once a backend with new data, which knows neither phone nor panel, answers. */
export function watchBackendInstance(backendUrl: string, instanceId: string): void {
  setInterval(async () => {
    const state = await fetchDevState(backendUrl).catch(() => null);
    if (!state || state.instanceId === instanceId) return;
    // The bundler starts after the backend.
    if (await axios.get('/').catch(() => null)) location.replace('/');
  }, POLL_INTERVAL_MS);
}
