import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import type { Camera } from '../adapters/camera';
import type { Clock } from '../adapters/clock';
import type { Connectivity } from '../adapters/connectivity';
import type { CrashReporter } from '../adapters/crash-reporter';
import type { DeviceInfo } from '../adapters/device-info';
import type { ImageEncoder } from '../adapters/image-encoder';
import type { AppLifecycle } from '../adapters/lifecycle';
import type { MediaFiles } from '../adapters/media-files';
import type { RandomSource } from '../adapters/random';
import type { SecureStorage } from '../adapters/secure-storage';
import type { SqliteDriver } from '../adapters/sqlite';
import type { Database } from '../database/database';
import type { DeviceRecord } from './device/device-storage';

export type ReadonlyStore<State> = Omit<StoreApi<State>, 'setState'>;

export interface ServiceAdapters {
  clock: Clock;
  random: RandomSource;
  sqlite: SqliteDriver;
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  crashReporter: CrashReporter;
  deviceInfo: DeviceInfo;
  mediaFiles: MediaFiles;
  camera: Camera;
  imageEncoder: ImageEncoder;
  /** Its `baseURL` is the API's address. */
  http: AxiosInstance;
}

export interface AppContext extends ServiceAdapters {
  queryClient: QueryClient;
  reportError(error: unknown): void;
}

export interface OrganisationContext extends AppContext {
  device: DeviceRecord;
  database: Database;
  /** The path of a photo, relative to the document directory. */
  getMediaPath(mediaId: string): string;
}
