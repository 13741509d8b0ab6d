import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Unsubscribe } from '../types/subscription';
import { createErrorReporter, redactError } from './crash-report.service';
import { createDeviceStorage, type DeviceRecord } from './device/device-storage';
import { createEnrolmentService, type EnrolmentService } from './device/enrolment.service';
import {
  initialiseOrganisation,
  openOrganisation,
  type OrganisationServices,
} from './organisation-services';
import { createQueryClient } from './query-client';
import type { ReadonlyStore, ServiceAdapters } from './service-context';
import { getServiceErrorCode, type ServiceErrorCode } from './service-error';

export type AccessState =
  | { level: 'starting' | 'unenrolled'; organisation: null }
  | { level: 'failed'; organisation: null; errorCode: ServiceErrorCode }
  | { level: 'removed' | 'locked' | 'unlocked'; organisation: OrganisationServices };

export interface AppServices {
  accessStore: ReadonlyStore<AccessState>;
  queryClient: QueryClient;
  enrolment: EnrolmentService;
  /** Sends `error` to the crash reporter, without entry content. */
  reportError(error: unknown): void;
  /** Never rejects: a failure sets the level `failed`, and calling it again retries. */
  start(): Promise<void>;
  /** Ends all background work and closes the database, for good. */
  stop(): Promise<void>;
}

export function createAppServices(adapters: ServiceAdapters): AppServices {
  const { crashReporter, secureStorage } = adapters;
  const queryClient = createQueryClient();
  const reportError = createErrorReporter(crashReporter);
  const context = { ...adapters, queryClient, reportError };
  const deviceRecord = createDeviceStorage(secureStorage).device;
  const accessStore = createStore<AccessState>(() => ({ level: 'starting', organisation: null }));
  const setAccess = (state: AccessState): void => accessStore.setState(state, true);
  const getDevice = (): DeviceRecord | undefined => accessStore.getState().organisation?.device;
  const enrolment = createEnrolmentService(context, { getDevice, installDevice });
  const stopIntercepting = crashReporter.interceptUncaughtErrors(redactError);
  /** Serialises changes of the device record and of the open organisation. */
  const mutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];

  function publishAccess(organisation: OrganisationServices): void {
    const { isDeviceRemoved } = organisation.sync.store.getState();
    if (isDeviceRemoved) organisation.session.lock();
    const sessionLevel = organisation.session.store.getState().recorder ? 'unlocked' : 'locked';
    const level = isDeviceRemoved ? 'removed' : sessionLevel;
    if (level !== accessStore.getState().level) setAccess({ level, organisation });
  }

  function storeRemoval(device: DeviceRecord, isRemoved: boolean): Promise<void> {
    return mutex.runExclusive(async () => {
      if (getDevice() === device) await deviceRecord.write({ ...device, isRemoved });
    });
  }

  async function openStoredDevice(): Promise<void> {
    const device = await deviceRecord.read();
    if (device) crashReporter.setDeviceId(device.deviceId);
    const organisation = device && (await openOrganisation(context, device));
    if (!organisation) {
      if (device) await deviceRecord.delete();
      return setAccess({ level: 'unenrolled', organisation: null });
    }
    subscriptions = [
      organisation.session.store.subscribe(() => publishAccess(organisation)),
      organisation.sync.store.subscribe(({ isDeviceRemoved }, previous) => {
        if (isDeviceRemoved === previous.isDeviceRemoved) return;
        storeRemoval(organisation.device, isDeviceRemoved).catch(reportError);
        publishAccess(organisation);
      }),
    ];
    publishAccess(organisation);
  }

  async function closeOrganisation(nextState: AccessState): Promise<void> {
    const { organisation } = accessStore.getState();
    subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    setAccess(nextState);
    await organisation?.close().catch(reportError);
  }

  function failStart(error: unknown): Promise<void> {
    reportError(error);
    return closeOrganisation({
      level: 'failed',
      organisation: null,
      errorCode: getServiceErrorCode(error),
    });
  }

  /** The database exists before the record does, and the record before its token is used. */
  function installDevice(device: DeviceRecord): Promise<void> {
    return mutex.runExclusive(async () => {
      await closeOrganisation({ level: 'unenrolled', organisation: null });
      try {
        await initialiseOrganisation(context, device);
        await deviceRecord.write(device);
      } finally {
        await openStoredDevice().catch(failStart);
      }
    });
  }

  return {
    accessStore,
    queryClient,
    enrolment,
    reportError,
    start: () =>
      mutex.runExclusive(async () => {
        if (!['starting', 'failed'].includes(accessStore.getState().level)) return;
        setAccess({ level: 'starting', organisation: null });
        await openStoredDevice().then(enrolment.resumeEnrolment).catch(failStart);
      }),
    stop: () =>
      mutex.runExclusive(async () => {
        enrolment.stop();
        stopIntercepting();
        await closeOrganisation({ level: 'starting', organisation: null });
        queryClient.clear();
      }),
  };
}
