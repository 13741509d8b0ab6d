import type { AxiosInstance } from 'axios';
import type { BarcodeView } from './barcode-scanner';
import type { Bluetooth } from './bluetooth';
import type { Camera } from './camera';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { DeviceInfo } from './device-info';
import type { Dictation } from './dictation';
import type { Haptics } from './haptics';
import type { ImageEncoder } from './image-encoder';
import type { AppLifecycle } from './lifecycle';
import type { LocationProvider } from './location';
import type { MapView } from './map-view';
import type { MediaFiles } from './media-files';
import type { OfflinePacks } from './offline-packs';
import type { RandomSource } from './random';
import type { ScreenWake } from './screen-wake';
import type { SecureStorage } from './secure-storage';
import type { Speech } from './speech';
import type { SqliteDriver } from './sqlite';

/** Everything that an entry point hands to `createApp`. */
export interface AppAdapters {
  BarcodeView: BarcodeView;
  bluetooth: Bluetooth;
  camera: Camera;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  deviceInfo: DeviceInfo;
  dictation: Dictation;
  haptics: Haptics;
  /** Its `baseURL` is the API's address. */
  http: AxiosInstance;
  imageEncoder: ImageEncoder;
  lifecycle: AppLifecycle;
  location: LocationProvider;
  MapView: MapView;
  mediaFiles: MediaFiles;
  offlinePacks: OfflinePacks;
  random: RandomSource;
  screenWake: ScreenWake;
  secureStorage: SecureStorage;
  speech: Speech;
  sqlite: SqliteDriver;
}
