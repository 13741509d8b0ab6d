import { describe, expect, test } from 'vitest';
import { createHtmlResponse } from '../../../simulation/faults.ts';
import {
  dropRequest,
  getAccessLevel,
  hangRequest,
  MINUTE_MS,
  setUpOrganisation,
  setUpPhone,
  TRIAL_ID,
} from './phone-fixture.ts';

const getEnrolment = (phone) => phone.services.enrolment.store.getState();

async function setUpNewPhone() {
  const organisation = await setUpOrganisation();
  const phone = organisation.createPhone();
  await phone.launchApp();
  await organisation.clock.advanceTime(0);
  return { ...organisation, phone, code: getEnrolment(phone).code };
}

describe('a new installation', () => {
  test('shows a code, polls every 5 s and is locked after approval', async () => {
    const { phone, clock, admin, code } = await setUpNewPhone();
    expect(code).toHaveLength(8);
    await clock.advanceTime(15_000);
    expect(phone.requests.map(({ sentAtMs }) => sentAtMs)).toEqual([0, 5_000, 10_000, 15_000]);
    expect(getAccessLevel(phone)).toBe('unenrolled');
    await admin.approveDevice(code);
    await clock.advanceTime(5_000);
    expect(getAccessLevel(phone)).toBe('locked');
    expect(getEnrolment(phone).status).toBe('idle');
  });

  test('keeps its code over a restart', async () => {
    const { phone, code, approvePhone } = await setUpNewPhone();
    await phone.launchApp();
    expect(getEnrolment(phone)).toMatchObject({ status: 'pending', code });
    await approvePhone(phone);
    expect(getAccessLevel(phone)).toBe('locked');
  });

  test("expires by the server's clock, and then gets a new code", async () => {
    const { phone, clock, code } = await setUpNewPhone();
    phone.clockOffsetMs = 60 * MINUTE_MS;
    await clock.advanceTime(14 * MINUTE_MS);
    expect(getEnrolment(phone).status).toBe('pending');
    await clock.advanceTime(MINUTE_MS);
    expect(getEnrolment(phone).status).toBe('expired');
    phone.services.enrolment.requestCode();
    await clock.advanceTime(0);
    expect(getEnrolment(phone).status).toBe('pending');
    expect(getEnrolment(phone).code).not.toBe(code);
  });

  test('reports a denial', async () => {
    const { phone, clock, admin, code } = await setUpNewPhone();
    await admin.denyDevice(code);
    await clock.advanceTime(5_000);
    expect(getEnrolment(phone).status).toBe('denied');
  });

  test.each([
    ['lost', (request, forward) => forward(request).then(dropRequest)],
    ['slow', hangRequest],
  ])('keeps polling while responses are %s', async (_name, interceptor) => {
    const { phone, clock, admin, code } = await setUpNewPhone();
    phone.interceptor = interceptor;
    await admin.approveDevice(code);
    await clock.advanceTime(20_000);
    expect(getEnrolment(phone)).toEqual({ status: 'pending', code, problem: 'unreachable' });
    phone.interceptor = null;
    await clock.advanceTime(10_000);
    expect(getAccessLevel(phone)).toBe('locked');
  });

  test('completes its enrolment after dying at any write', async () => {
    for (let killCountdown = 1, wasKilled = true; wasKilled; killCountdown++) {
      const { phone, clock, admin, approvePhone } = await setUpNewPhone();
      phone.disk.killCountdown = killCountdown;
      await approvePhone(phone);
      wasKilled = !phone.process.isAlive();
      phone.disk.killCountdown = Infinity;
      await phone.launchApp();
      await clock.advanceTime(0);
      expect([getAccessLevel(phone), getEnrolment(phone).status]).toEqual(['locked', 'idle']);
      expect(await admin.listDevices()).toHaveLength(1);
    }
  });

  test('discards a keychain record whose database a reinstall removed', async () => {
    const { phone } = await setUpPhone();
    phone.sqlite.dispose();
    phone.sqlite.databases.clear();
    await phone.launchApp();
    expect(getAccessLevel(phone)).toBe('unenrolled');
    expect(await phone.secureStorage.getItem('device')).toBeNull();
  });
});

test('a start that fails keeps the enrolment, and can be retried', async () => {
  const { phone } = await setUpPhone();
  const { openDatabase } = phone.sqlite;
  phone.sqlite.openDatabase = () => Promise.reject(new Error('database is locked'));
  await phone.launchApp();
  expect(phone.services.accessStore.getState()).toMatchObject({
    level: 'failed',
    errorCode: 'storage-failed',
  });
  phone.sqlite.openDatabase = openDatabase;
  await phone.services.start();
  expect(getAccessLevel(phone)).toBe('locked');
});

test('stopping the services leaves no timer', async () => {
  const { phone, clock } = await setUpPhone();
  phone.interceptor = hangRequest;
  await phone.saveHeight(1);
  await clock.advanceTime(1_000);
  await phone.services.stop();
  await clock.advanceTime(0);
  expect(clock.getTimerCount()).toBe(0);
  expect(phone.crashReports).toEqual([]);
});

describe('a removed device', () => {
  async function setUpRemovedPhone() {
    const setup = await setUpPhone();
    const { phone, admin, clock } = setup;
    await admin.revokeDevice(phone.organisation.device.deviceId);
    await phone.organisation.drafts.saveDraft(phone.createDraft({ kind: 'note' }));
    await phone.savePhoto();
    await clock.advanceTime(1_000);
    return setup;
  }

  test('is blocked, also after a restart without signal, and lists its unsent entries', async () => {
    const { phone, clock } = await setUpRemovedPhone();
    await clock.advanceTime(30 * MINUTE_MS);
    expect(getAccessLevel(phone)).toBe('removed');
    expect(phone.getUploads()).toHaveLength(1);
    phone.connectivity.setOnline(false);
    await phone.launchApp();
    expect(getAccessLevel(phone)).toBe('removed');
    expect(await phone.getUnsent()).toMatchObject([{ syncState: 'queued', failure: null }]);
  });

  test("recovers by itself from a proxy's stray 401", async () => {
    const { phone, clock } = await setUpPhone();
    phone.interceptor = async () => createHtmlResponse(401);
    await phone.saveHeight(1);
    await clock.advanceTime(1_000);
    expect(getAccessLevel(phone)).toBe('removed');
    phone.interceptor = null;
    await clock.advanceTime(5_000);
    expect(getAccessLevel(phone)).toBe('locked');
    expect(phone.getCounts()).toEqual({ sent: 1, waiting: 0, failed: 0 });
  });

  test('enrolled again, loses its profiles and keeps its queue and drafts', async () => {
    const { phone, admin, approvePhone, signIn } = await setUpRemovedPhone();
    phone.services.enrolment.requestCode();
    await approvePhone(phone);
    expect(phone.organisation.recorders.store.getState().recorders).toEqual([]);
    expect(await admin.listEntries(TRIAL_ID)).toHaveLength(1);
    await signIn(phone);
    expect(phone.getDrafts()).toHaveLength(1);
  });

  test('shows and sends nothing to another organisation, and keeps it for the first', async () => {
    const { phone, admin, backend, createAdmin, approvePhone } = await setUpRemovedPhone();
    phone.services.enrolment.requestCode();
    await approvePhone(phone, createAdmin(backend.createOrganisation('Other').apiKey));
    expect(phone.organisation.device.orgName).toBe('Other');
    expect(phone.organisation.trials.store.getState().trials).toEqual([]);
    expect(await phone.getUnsent()).toEqual([]);
    expect(phone.getUploads()).toHaveLength(1);

    phone.services.enrolment.requestCode();
    await approvePhone(phone);
    expect(await admin.listEntries(TRIAL_ID)).toHaveLength(1);
  });
});

describe('"Enrol again" on an approved device', () => {
  test('leaves the old enrolment working, and can be cancelled', async () => {
    const { phone, clock } = await setUpPhone();
    await phone.saveHeight(1);
    phone.services.enrolment.requestCode();
    await clock.advanceTime(1_000);
    expect(getEnrolment(phone).status).toBe('pending');
    expect(phone.getCounts().sent).toBe(1);
    await phone.services.enrolment.cancelEnrolment();
    await phone.launchApp();
    expect(getEnrolment(phone).status).toBe('idle');
    expect(phone.organisation.recorders.store.getState().recorders).toHaveLength(1);
  });

  test('retires the old device on approval', async () => {
    const { phone, admin, approvePhone } = await setUpPhone();
    phone.services.enrolment.requestCode();
    await approvePhone(phone);
    expect((await admin.listDevices()).map(({ state }) => state)).toEqual(['revoked', 'approved']);
    expect(getAccessLevel(phone)).toBe('locked');
  });
});
