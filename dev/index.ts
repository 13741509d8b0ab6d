import '@expo/metro-runtime';
import { createApp } from '@plotside/mobile/src/create-app';
import { registerRootComponent } from 'expo';
import { createBrowserAdapters, type StandInStores } from './browser-adapters.ts';
import { fetchDevState } from './panel/backend-watcher.ts';
import { renderControlPanel } from './panel/ControlPanel.tsx';
import { preparePhoneStorage } from './stand-ins/storage.ts';

declare global {
  /** Set by the browser tests and benchmarks before the page loads. */
  var devOptions: { backendUrl: string; isPanelHidden: boolean } | undefined;
  var standInStores: StandInStores;
}

async function startBrowserPhone(): Promise<void> {
  const backendUrl = globalThis.devOptions?.backendUrl ?? process.env.EXPO_PUBLIC_BACKEND_URL!;
  const devState = globalThis.devOptions?.isPanelHidden ? null : await fetchDevState(backendUrl);
  if (devState) await preparePhoneStorage(devState.instanceId);

  const { adapters, stores } = createBrowserAdapters(backendUrl);
  globalThis.standInStores = stores;
  if (devState) renderControlPanel({ backendUrl, devState, stores, phoneHttp: adapters.http });
  registerRootComponent(createApp(adapters));
}

void startBrowserPhone();
