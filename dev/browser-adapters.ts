import type { AppAdapters } from '@plotside/mobile/src/adapters/app-adapters';
import { createNativeClock } from '@plotside/mobile/src/adapters/native/clock';
import { createNativeImageEncoder } from '@plotside/mobile/src/adapters/native/image-encoder';
import { createNativeRandom } from '@plotside/mobile/src/adapters/native/random';
import { createNativeSpeech } from '@plotside/mobile/src/adapters/native/speech';
import { createNativeSqlite } from '@plotside/mobile/src/adapters/native/sqlite';
import { version } from './package.json';
import {
  createSimulatedBarcodeScanner,
  type SimulatedBarcodeScanner,
} from './stand-ins/barcode-scanner.tsx';
import { createSimulatedCamera, type SimulatedCamera } from './stand-ins/camera.ts';
import { createSimulatedDictation, type SimulatedDictation } from './stand-ins/dictation.ts';
import { createBrowserMapView } from './stand-ins/map/map-view.tsx';
import { createBrowserOfflinePacks } from './stand-ins/map/offline-packs.ts';
import { createBrowserMediaFiles } from './stand-ins/media-files.ts';
import { createSimulatedNetwork } from './stand-ins/network.ts';
import { persistState } from './stand-ins/persist-state.ts';
import {
  createSimulatedBluetooth,
  createSimulatedLocation,
  createSimulatedPosition,
  type SimulatedBluetooth,
  type SimulatedLocation,
  type SimulatedPosition,
} from './stand-ins/position/index.ts';
import { createSimulatedScreenWake, createSimulatedSpeech } from './stand-ins/scoring-aids.ts';
import { createSimulatedPhone, type SimulatedPhone } from './stand-ins/simulated-phone.ts';
import { createBrowserSecureStorage, createSimulatedSqlite } from './stand-ins/storage.ts';
import {
  createConsoleCrashReporter,
  createSimulatedClock,
  createSimulatedHaptics,
  createSimulatedLifecycle,
} from './stand-ins/system.ts';

/** The stand-ins' state, which the control panel and the browser tests change. */
export interface StandInStores {
  barcodeScanner: SimulatedBarcodeScanner['store'];
  bluetooth: SimulatedBluetooth['store'];
  camera: SimulatedCamera['store'];
  dictation: SimulatedDictation['store'];
  location: SimulatedLocation['store'];
  phone: SimulatedPhone;
  position: SimulatedPosition;
}

/** Uses each native adapter whose library also runs in a browser, and stand-ins for the rest. */
export function createBrowserAdapters(backendUrl: string): {
  adapters: AppAdapters;
  stores: StandInStores;
} {
  const phone = createSimulatedPhone();
  const clock = createSimulatedClock(phone, createNativeClock());
  const { http, connectivity } = createSimulatedNetwork(phone, backendUrl);
  const position = createSimulatedPosition();
  const bluetooth = createSimulatedBluetooth(clock, position);
  const camera = createSimulatedCamera(phone);
  const barcodeScanner = createSimulatedBarcodeScanner();
  const dictation = createSimulatedDictation(phone, clock);
  const location = createSimulatedLocation(clock, position);
  // Accurate enough to propose the 3 m plots of the first seeded trial.
  location.store.setState({ accuracyM: 1 });

  persistState('bluetooth', bluetooth.store, ['permission']);
  persistState('camera', camera.store, ['permission', 'hasPendingPhoto']);
  persistState('dictation', dictation.store, ['permission']);
  persistState('location', location.store, ['permission', 'accuracyM']);
  persistState('phone', phone, ['isAirplaneMode', 'clockOffsetMs']);
  persistState('position', position, ['point']);

  return {
    stores: {
      barcodeScanner: barcodeScanner.store,
      bluetooth: bluetooth.store,
      camera: camera.store,
      dictation: dictation.store,
      location: location.store,
      phone,
      position,
    },
    adapters: {
      BarcodeView: barcodeScanner.BarcodeView,
      bluetooth,
      camera,
      clock,
      connectivity,
      crashReporter: createConsoleCrashReporter(),
      deviceInfo: { name: 'Browser phone', platform: 'web', appVersion: version },
      dictation,
      haptics: createSimulatedHaptics(phone),
      http,
      imageEncoder: createNativeImageEncoder(),
      lifecycle: createSimulatedLifecycle(phone),
      location,
      MapView: createBrowserMapView(http),
      mediaFiles: createBrowserMediaFiles(phone, http),
      offlinePacks: createBrowserOfflinePacks(http),
      random: createNativeRandom(),
      screenWake: createSimulatedScreenWake(phone),
      secureStorage: createBrowserSecureStorage(),
      speech: createSimulatedSpeech(phone, createNativeSpeech()),
      sqlite: createSimulatedSqlite(phone, createNativeSqlite()),
    },
  };
}
