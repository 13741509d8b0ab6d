import '@expo/metro-runtime';
import axios from 'axios';
import { registerRootComponent } from 'expo';
import { NativeBarcodeView } from './src/adapters/native/barcode-scanner';
import { createNativeBluetooth } from './src/adapters/native/bluetooth';
import { createNativeCamera } from './src/adapters/native/camera';
import { createNativeClock } from './src/adapters/native/clock';
import { createNativeConnectivity } from './src/adapters/native/connectivity';
import { createNativeCrashReporter } from './src/adapters/native/crash-reporter';
import { getNativeDeviceInfo } from './src/adapters/native/device-info';
import { createNativeDictation } from './src/adapters/native/dictation';
import { createNativeHaptics } from './src/adapters/native/haptics';
import { createNativeImageEncoder } from './src/adapters/native/image-encoder';
import { createNativeLifecycle } from './src/adapters/native/lifecycle';
import { createNativeLocation } from './src/adapters/native/location';
import { NativeMapView } from './src/adapters/native/map-view';
import { createNativeMediaFiles } from './src/adapters/native/media-files';
import { createNativeOfflinePacks } from './src/adapters/native/offline-packs';
import { createNativeRandom } from './src/adapters/native/random';
import { createNativeScreenWake } from './src/adapters/native/screen-wake';
import { createNativeSecureStorage } from './src/adapters/native/secure-storage';
import { createNativeSpeech } from './src/adapters/native/speech';
import { createNativeSqlite } from './src/adapters/native/sqlite';
import { createApp } from './src/create-app';

registerRootComponent(
  createApp({
    BarcodeView: NativeBarcodeView,
    bluetooth: createNativeBluetooth(),
    camera: createNativeCamera(),
    clock: createNativeClock(),
    connectivity: createNativeConnectivity(),
    crashReporter: createNativeCrashReporter(),
    deviceInfo: getNativeDeviceInfo(),
    dictation: createNativeDictation(),
    haptics: createNativeHaptics(),
    http: axios.create({ baseURL: process.env.EXPO_PUBLIC_API_URL }),
    imageEncoder: createNativeImageEncoder(),
    lifecycle: createNativeLifecycle(),
    location: createNativeLocation(),
    MapView: NativeMapView,
    mediaFiles: createNativeMediaFiles(),
    offlinePacks: createNativeOfflinePacks(),
    random: createNativeRandom(),
    screenWake: createNativeScreenWake(),
    secureStorage: createNativeSecureStorage(),
    speech: createNativeSpeech(),
    sqlite: createNativeSqlite(),
  }),
);
