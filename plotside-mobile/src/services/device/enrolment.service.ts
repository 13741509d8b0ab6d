import { ENROLMENT_POLL_INTERVAL_MS, type EnrolmentResponse } from '@plotside/core';
import { createStore } from 'zustand/vanilla';
import { createApiService } from '../api.service';
import { createBackgroundTask } from '../background-task';
import type { AppContext, ReadonlyStore } from '../service-context';
import { createDeviceStorage, type DeviceRecord } from './device-storage';

export interface EnrolmentState {
  status: 'idle' | 'requesting' | 'pending' | 'expired' | 'denied';
  code: string | null;
  /** Why the last attempt failed. Attempts continue. */
  problem: 'unreachable' | 'storage-failed' | null;
}

export interface EnrolmentService {
  store: ReadonlyStore<EnrolmentState>;
  /** "New code" and "Enrol again". An existing enrolment stands until this one is approved. */
  requestCode(): void;
  /** Abandons "Enrol again". */
  cancelEnrolment(): Promise<void>;
  /** Continues a stored enrolment, or begins one if the phone has no device. */
  resumeEnrolment(): Promise<void>;
  stop(): void;
}

interface EnrolmentTarget {
  getDevice(): DeviceRecord | undefined;
  installDevice(device: DeviceRecord): Promise<void>;
}

export function createEnrolmentService(
  context: AppContext,
  { getDevice, installDevice }: EnrolmentTarget,
): EnrolmentService {
  const api = createApiService(context);
  const { pendingEnrolment } = createDeviceStorage(context.secureStorage);
  const store = createStore<EnrolmentState>(() => ({ status: 'idle', code: null, problem: null }));
  let enrolment: EnrolmentResponse | null = null;

  function setStatus(status: EnrolmentState['status'], nextEnrolment = enrolment): void {
    enrolment = nextEnrolment;
    store.setState({ status, code: enrolment?.code ?? null, problem: null });
  }

  async function clearEnrolment(): Promise<void> {
    api.abortRequests();
    setStatus('idle', null);
    await pendingEnrolment.delete().catch(context.reportError);
  }

  async function fetchCode(): Promise<void> {
    const result = await api.requestEnrolment(getDevice()?.token);
    if (result.isOk) {
      await pendingEnrolment.write(result.data);
      if (store.getState().status === 'requesting') setStatus('pending', result.data);
      else await clearEnrolment();
    } else if (result.failure) store.setState({ problem: 'unreachable' });
  }

  async function pollStatus({ id, enrolmentSecret }: EnrolmentResponse): Promise<void> {
    const result = await api.fetchDeviceStatus(enrolmentSecret, id);
    if (enrolment?.id !== id) return;
    if (!result.isOk) {
      const status = result.failure?.status;
      if (status === 401 || status === 410) setStatus('expired');
      else if (result.failure) store.setState({ problem: 'unreachable' });
      return;
    }
    if (result.data.state !== 'approved') {
      return setStatus(result.data.state === 'pending' ? 'pending' : 'denied');
    }
    const { orgId, orgName, samplePrefix, approvedAt, token } = result.data;
    // The server stops returning a token once it has been used, here by an earlier installation.
    if (!token) return setStatus('expired');
    await installDevice({
      deviceId: id,
      orgId,
      orgName,
      samplePrefix,
      approvedAt,
      token,
      isRemoved: false,
    });
    await clearEnrolment();
  }

  const task = createBackgroundTask(context, async () => {
    const startedAtMs = context.clock.getMonotonicMs();
    const { status } = store.getState();
    try {
      if (status === 'requesting') await fetchCode();
      else if (status === 'pending' && enrolment) await pollStatus(enrolment);
      else return Infinity;
    } catch (error) {
      context.reportError(error);
      store.setState({ problem: 'storage-failed' });
    }
    return startedAtMs + ENROLMENT_POLL_INTERVAL_MS - context.clock.getMonotonicMs();
  });

  function requestCode(): void {
    api.abortRequests();
    setStatus('requesting', null);
    task.scheduleRun();
  }

  return {
    store,
    requestCode,
    cancelEnrolment: async () => {
      if (getDevice()) await clearEnrolment();
    },
    resumeEnrolment: async () => {
      const storedEnrolment = await pendingEnrolment.read();
      const device = getDevice();
      if (!storedEnrolment) {
        if (!device) requestCode();
      } else if (storedEnrolment.id === device?.deviceId) {
        await clearEnrolment();
      } else {
        setStatus('pending', storedEnrolment);
        task.scheduleRun();
      }
    },
    stop: () => {
      task.stop();
      api.abortRequests();
    },
  };
}
