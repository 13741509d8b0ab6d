import type { Clock } from '@plotside/mobile/src/adapters/clock';
import type { RandomSource } from '@plotside/mobile/src/adapters/random';
import type { SecureStorage } from '@plotside/mobile/src/adapters/secure-storage';
import { createAppServices, type AppServices } from '@plotside/mobile/src/services/app-services';
import type { OrganisationServices } from '@plotside/mobile/src/services/organisation-services';
import type { ServiceAdapters } from '@plotside/mobile/src/services/service-context';
import axios from 'axios';
import { createAppProcess, type AppProcess, type DiskFaults } from './app-process.ts';
import { createMemoryConnectivity, type MemoryConnectivity } from './connectivity.ts';
import { createMemoryLifecycle, type MemoryLifecycle } from './lifecycle.ts';
import { createMemoryMedia, type MemoryMedia } from './media.ts';
import {
  createAxiosAdapter,
  HEADLESS_BASE_URL,
  type HeadlessRequest,
  type Interceptor,
  type RequestHandler,
} from './network.ts';
import { createMemorySecureStorage } from './secure-storage.ts';
import { createNodeSqliteDriver, type NodeSqliteDriver } from './sqlite.ts';

export interface HeadlessPhoneOptions {
  clock: Clock;
  random: RandomSource;
  handleRequest: RequestHandler;
  /** Keeps the databases in files there instead of in memory. */
  databaseDirectory?: string;
}

/** The app's real services on stand-in hardware, which keeps its data when the app is killed. */
export interface HeadlessPhone {
  clock: Clock;
  /** How far the phone's wall clock is ahead. */
  clockOffsetMs: number;
  connectivity: MemoryConnectivity;
  lifecycle: MemoryLifecycle;
  secureStorage: SecureStorage;
  sqlite: NodeSqliteDriver;
  media: MemoryMedia;
  disk: DiskFaults;
  interceptor: Interceptor | null;
  requests: (HeadlessRequest & { sentAtMs: number })[];
  crashReports: { deviceId: string | undefined; error: Error }[];
  /** The stand-ins, for a caller that starts the app itself. */
  readonly adapters: ServiceAdapters;
  readonly process: AppProcess;
  readonly services: AppServices;
  /** Throws while no organisation is open. */
  readonly organisation: OrganisationServices;
  /** Kills the app if it is running, and starts it. */
  launchApp(): Promise<void>;
  dispose(): void;
}

export function createHeadlessPhone({
  clock,
  random,
  handleRequest,
  databaseDirectory,
}: HeadlessPhoneOptions): HeadlessPhone {
  let appProcess: AppProcess | undefined;
  let services: AppServices | undefined;
  let deviceId: string | undefined;

  const sendRequest: RequestHandler = async (request) => {
    phone.requests.push({ ...request, sentAtMs: clock.getMonotonicMs() });
    if (!phone.connectivity.isOnline()) throw new Error('The phone is offline');
    return phone.interceptor ? phone.interceptor(request, handleRequest) : handleRequest(request);
  };

  const phone: HeadlessPhone = {
    clock: { ...clock, getTimeMs: () => clock.getTimeMs() + phone.clockOffsetMs },
    clockOffsetMs: 0,
    connectivity: createMemoryConnectivity(),
    lifecycle: createMemoryLifecycle(),
    secureStorage: createMemorySecureStorage(),
    sqlite: createNodeSqliteDriver(databaseDirectory),
    media: createMemoryMedia(random, sendRequest),
    disk: { isFull: false, killCountdown: Infinity },
    interceptor: null,
    requests: [],
    crashReports: [],
    get adapters() {
      return adapters;
    },
    get process() {
      return appProcess!;
    },
    get services() {
      return services!;
    },
    get organisation() {
      const { level, organisation } = phone.services.accessStore.getState();
      if (!organisation) throw new Error(`No organisation is open at access level ${level}`);
      return organisation;
    },
    launchApp: () => {
      appProcess?.kill();
      appProcess = createAppProcess(adapters, phone.disk, phone.sqlite.rollBackTransactions);
      services = createAppServices(appProcess.adapters);
      return Promise.race([services.start(), appProcess.exited]);
    },
    dispose: () => {
      appProcess?.kill();
      phone.sqlite.dispose();
    },
  };

  const adapters: ServiceAdapters = {
    ...phone.media.adapters,
    random,
    clock: phone.clock,
    sqlite: phone.sqlite,
    secureStorage: phone.secureStorage,
    connectivity: phone.connectivity,
    lifecycle: phone.lifecycle,
    deviceInfo: { name: 'Headless phone', platform: 'node', appVersion: '0.1.0' },
    http: axios.create({ baseURL: HEADLESS_BASE_URL, adapter: createAxiosAdapter(sendRequest) }),
    crashReporter: {
      setDeviceId: (id) => (deviceId = id),
      recordError: (error) => phone.crashReports.push({ deviceId, error }),
      interceptUncaughtErrors: () => () => undefined,
    },
  };

  return phone;
}
