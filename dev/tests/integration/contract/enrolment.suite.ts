import { randomUUID } from 'node:crypto';
import { DEVICE_CODE_ALPHABET, deviceStatusSchema, enrolmentResponseSchema } from '@plotside/core';
import { expect, test } from 'vitest';
import { createSender, expectError } from './fixtures.ts';

export function defineEnrolmentTests({ backend, organisation, otherOrganisation }) {
  async function requestCode(body = {}, previousToken = undefined) {
    const response = await createSender(backend.url, previousToken)('POST /devices', body);
    expect(response.status).toBe(201);
    const enrolment = enrolmentResponseSchema.parse(response.body);
    const pollState = (credential = enrolment.enrolmentSecret) =>
      createSender(backend.url, credential)(`GET /devices/${enrolment.id}`);
    return { ...enrolment, pollState };
  }

  async function findListedDevice(id) {
    return (await organisation.admin.listDevices()).find((device) => device.id === id);
  }

  test('a new code has 8 unambiguous characters and lasts 15 minutes', async () => {
    const startMs = Date.now();
    const { code, expiresAt } = await requestCode();
    const issuedAtMs = Date.parse(expiresAt) - 15 * 60_000;

    expect(code).toMatch(new RegExp(`^[${DEVICE_CODE_ALPHABET}]{8}$`));
    expect(issuedAtMs).toBeGreaterThan(startMs - 5_000);
    expect(issuedAtMs).toBeLessThan(Date.now() + 5_000);
  });

  test('a code can be requested without a body', async () => {
    expect((await createSender(backend.url)('POST /devices')).status).toBe(201);
  });

  test('a pending device has no token and is not listed', async () => {
    const { id, pollState } = await requestCode();

    expect((await pollState()).body).toEqual({ id, state: 'pending', approvedAt: null });
    expect(await findListedDevice(id)).toBeUndefined();
  });

  test('approval gives the device its organisation and lists it there', async () => {
    const details = { name: 'Zuzana’s <Pixel>', platform: 'android', appVersion: '1.2.0' };
    const { id, code, pollState } = await requestCode(details);
    await organisation.admin.approveDevice(code);

    const status = deviceStatusSchema.parse((await pollState()).body);
    expect(status).toMatchObject({
      state: 'approved',
      orgId: organisation.orgId,
      orgName: 'Fenmoor',
    });
    expect(await findListedDevice(id)).toMatchObject({
      ...details,
      state: 'approved',
      approvedAt: status.approvedAt,
    });
  });

  test('case, spaces and hyphens in a typed code are ignored', async () => {
    const { code, pollState } = await requestCode();
    await organisation.admin.approveDevice(` ${code.slice(0, 4)} - ${code.slice(4)}`.toLowerCase());

    expect((await pollState()).body.state).toBe('approved');
  });

  test.each(['/sync/trials', '/devices/{id}'])(
    'the secret yields one token until that token is used on %s',
    async (path) => {
      const { id, code, enrolmentSecret, pollState } = await requestCode();
      await organisation.admin.approveDevice(code);
      const { token } = (await pollState()).body;
      expect(token).not.toBe(enrolmentSecret);
      expect((await pollState()).body.token).toBe(token);

      const response = await createSender(backend.url, token)(`GET ${path.replace('{id}', id)}`);

      expect(response.status).toBe(200);
      expectError(await pollState(), 401, 'invalid_credential');
      const { body } = await pollState(token);
      expect(body.state).toBe('approved');
      expect(body).not.toHaveProperty('token');
    },
  );

  test('the secret opens no other route, even after approval', async () => {
    const { code, enrolmentSecret } = await requestCode();
    await organisation.admin.approveDevice(code);

    expectError(
      await createSender(backend.url, enrolmentSecret)('GET /sync/trials'),
      401,
      'invalid_credential',
    );
  });

  test('a device’s state is closed to every credential but its own', async () => {
    const { id, code, pollState } = await requestCode();
    await organisation.admin.approveDevice(code);
    const otherSecret = (await requestCode()).enrolmentSecret;

    for (const credential of [otherSecret, organisation.phone.token]) {
      expectError(await pollState(credential), 404, 'not_found');
    }
    for (const credential of ['', id, code, organisation.apiKey]) {
      expectError(await pollState(credential), 401, 'invalid_credential');
    }
  });

  test('a denied device is revoked without an approval time, for good', async () => {
    const { id, code, pollState } = await requestCode();
    await organisation.admin.denyDevice(code);

    expectError(
      await organisation.sendAsAdmin('POST /admin/devices/approve', { code }),
      404,
      'not_found',
    );
    expect((await pollState()).body).toEqual({ id, state: 'revoked', approvedAt: null });
  });

  test('an expired code can be neither polled nor approved', async () => {
    const { code, pollState } = await requestCode();
    await backend.expireEnrolments();

    expectError(await pollState(), 410, 'enrolment_expired');
    expectError(
      await organisation.sendAsAdmin('POST /admin/devices/approve', { code }),
      410,
      'enrolment_expired',
    );
  });

  test('a device approved in time collects its token after the code’s expiry', async () => {
    const { code, pollState } = await requestCode();
    await organisation.admin.approveDevice(code);
    await backend.expireEnrolments();

    expect((await pollState()).body).toMatchObject({
      state: 'approved',
      token: expect.any(String),
    });
  });

  test('only one of two organisations that approve a code at once gets the device', async () => {
    const { code, pollState } = await requestCode();
    const organisations = [organisation, otherOrganisation];
    const responses = await Promise.all(
      organisations.map(({ sendAsAdmin }) => sendAsAdmin('POST /admin/devices/approve', { code })),
    );

    const statuses = responses.map(({ status }) => status);
    expect(statuses.toSorted()).toEqual([200, 404]);
    expect((await pollState()).body.orgId).toBe(organisations[statuses.indexOf(200)].orgId);
  });

  test('an unknown or malformed code is named in the error', async () => {
    const approveCode = (code) => organisation.sendAsAdmin('POST /admin/devices/approve', { code });

    expectError(await approveCode('AAAAAAAA'), 404, 'not_found', 'code', 'AAAAAAAA');
    expectError(await approveCode('AAA'), 400, 'invalid_input', 'code', 'AAA');
  });

  test('a revoked device can read its state and nothing else', async () => {
    const { deviceId, send } = await organisation.enrolPhone();
    await organisation.admin.revokeDevice(deviceId);

    expectError(await send('GET /sync/trials'), 401, 'invalid_credential');
    expect((await send(`GET /devices/${deviceId}`)).body).toEqual({
      id: deviceId,
      state: 'revoked',
      approvedAt: expect.any(String),
    });
  });

  test('revoking is repeatable, and 404 for an unknown device', async () => {
    const { deviceId } = await organisation.enrolPhone();
    await organisation.admin.revokeDevice(deviceId);

    expect((await organisation.sendAsAdmin(`POST /admin/devices/${deviceId}/revoke`)).status).toBe(
      200,
    );
    expectError(
      await organisation.sendAsAdmin(`POST /admin/devices/${randomUUID()}/revoke`),
      404,
      'not_found',
    );
  });

  test('enrolling again retires the old device only once the same organisation approves', async () => {
    const oldPhone = await organisation.enrolPhone();
    await organisation.admin.denyDevice((await requestCode({}, oldPhone.token)).code);
    await otherOrganisation.admin.approveDevice((await requestCode({}, oldPhone.token)).code);
    const { code } = await requestCode({}, oldPhone.token);
    expect((await oldPhone.send('GET /sync/trials')).status).toBe(200);

    await organisation.admin.approveDevice(code);

    expectError(await oldPhone.send('GET /sync/trials'), 401, 'invalid_credential');
  });

  test('a revoked or unknown token does not prevent enrolling again', async () => {
    const oldPhone = await organisation.enrolPhone();
    await organisation.admin.revokeDevice(oldPhone.deviceId);

    for (const token of [oldPhone.token, 'unknown-token']) {
      const { pollState } = await requestCode({}, token);
      expect((await pollState()).body.state).toBe('pending');
    }
  });

  test('devices approved at once get distinct sample prefixes', async () => {
    const prefixes = await Promise.all(
      Array.from({ length: 6 }, async () => {
        const { deviceId, send } = await organisation.enrolPhone();
        return (await send(`GET /devices/${deviceId}`)).body.samplePrefix;
      }),
    );

    expect(new Set(prefixes).size).toBe(6);
  });

  test('the device list keeps the unsent count that a phone last reported', async () => {
    const { deviceId, send } = await organisation.enrolPhone();
    await send('GET /sync/trials?unsentEntryCount=7');
    await send('GET /sync/trials');
    expect((await send('GET /sync/trials?since=&unsentEntryCount=')).status).toBe(200);
    expect(await findListedDevice(deviceId)).toMatchObject({
      unsentEntryCount: 7,
      lastContactAt: expect.any(String),
    });

    await send('GET /sync/trials?unsentEntryCount=0');
    expect((await findListedDevice(deviceId)).unsentEntryCount).toBe(0);
  });
}
