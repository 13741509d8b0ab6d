import {
  ContractError,
  DEVICE_CODE_ALPHABET,
  DEVICE_CODE_LENGTH,
  deviceCodeRequestSchema,
  deviceSummarySchema,
  ENROLMENT_LIFETIME_MS,
  enrolmentRequestSchema,
  formatTimestamp,
  SAMPLE_PREFIX_LENGTH,
  type DeviceStatus,
  type DeviceSummary,
  type EnrolmentResponse,
} from '@plotside/core';
import {
  authenticateAdmin,
  authenticateDevice,
  parseBody,
  throwInvalidCredential,
  throwNotFound,
  type Route,
  type RouteContext,
} from '../route.ts';
import type { StoredDevice } from '../state.ts';

const ACTOR_NAME = 'API key';

function createUniqueCode(
  context: RouteContext,
  field: 'code' | 'samplePrefix',
  length: number,
): string {
  const code = Array.from(
    context.createRandomBytes(length),
    (byte) => DEVICE_CODE_ALPHABET[byte % DEVICE_CODE_ALPHABET.length],
  ).join('');
  const isTaken = context.state.devices.some((device) => device[field] === code);
  return isTaken ? createUniqueCode(context, field, length) : code;
}

function assertNotExpired({ state, expiresAtMs }: StoredDevice, nowMs: number): void {
  if (state !== 'pending' || nowMs < expiresAtMs) return;
  throw new ContractError('enrolment_expired', `code: Expired at ${formatTimestamp(expiresAtMs)}`);
}

function summariseDevice(device: StoredDevice): DeviceSummary {
  return deviceSummarySchema.parse(device);
}

function createEnrolment(context: RouteContext): EnrolmentResponse {
  const { devices } = context.state;
  const request = parseBody(enrolmentRequestSchema, context);
  const device: StoredDevice = {
    id: context.createId(),
    name: request.name ?? null,
    platform: request.platform ?? null,
    appVersion: request.appVersion ?? null,
    code: createUniqueCode(context, 'code', DEVICE_CODE_LENGTH),
    state: 'pending',
    expiresAtMs: context.nowMs + ENROLMENT_LIFETIME_MS,
    enrolmentSecret: context.createId(),
    token: context.createId(),
    isTokenUsed: false,
    previousDeviceId: devices.find(({ token }) => token === context.credential)?.id,
    samplePrefix: null,
    createdAt: formatTimestamp(context.nowMs),
    approvedAt: null,
    approvedBy: null,
    revokedAt: null,
    revokedBy: null,
    lastContactAt: null,
    unsentEntryCount: null,
  };
  devices.push(device);
  const { id, code, enrolmentSecret } = device;
  return { id, code, enrolmentSecret, expiresAt: formatTimestamp(device.expiresAtMs) };
}

function getDeviceStatus(context: RouteContext, id: string): DeviceStatus {
  const { credential } = context;
  const device = context.state.devices.find(
    ({ token, enrolmentSecret, isTokenUsed }) =>
      token === credential || (enrolmentSecret === credential && !isTokenUsed),
  );
  if (!device) return throwInvalidCredential('enrolment secret or device token');
  if (device.id !== id) return throwNotFound('id', 'device', id);
  const isSecret = device.enrolmentSecret === credential;
  assertNotExpired(device, context.nowMs);
  const { state, approvedAt } = device;
  if (state !== 'approved') return { id, state, approvedAt };
  if (!isSecret) authenticateDevice(context);
  const organisation = context.state.organisations.get(device.orgId!)!;
  return {
    id,
    state,
    approvedAt: approvedAt!,
    orgId: organisation.id,
    orgName: organisation.name,
    samplePrefix: device.samplePrefix!,
    ...(isSecret && { token: device.token }),
  };
}

/** Assigns the pending device with the request's code to the caller's organisation. */
function claimPendingDevice(context: RouteContext): StoredDevice {
  const organisation = authenticateAdmin(context);
  const { code } = parseBody(deviceCodeRequestSchema, context);
  const device = context.state.devices.find((candidate) => candidate.code === code);
  if (device?.state !== 'pending') return throwNotFound('code', 'pending device', code);
  assertNotExpired(device, context.nowMs);
  device.orgId = organisation.id;
  return device;
}

function approveDevice(context: RouteContext): DeviceSummary {
  const device = claimPendingDevice(context);
  device.state = 'approved';
  device.approvedAt = formatTimestamp(context.nowMs);
  device.approvedBy = ACTOR_NAME;
  device.samplePrefix = createUniqueCode(context, 'samplePrefix', SAMPLE_PREFIX_LENGTH);
  const previousDevice = listDevices(context).find(({ id }) => id === device.previousDeviceId);
  if (previousDevice) revokeDevice(context, previousDevice);
  return summariseDevice(device);
}

function revokeDevice({ nowMs }: RouteContext, device: StoredDevice): DeviceSummary {
  device.state = 'revoked';
  device.revokedAt ??= formatTimestamp(nowMs);
  device.revokedBy = ACTOR_NAME;
  return summariseDevice(device);
}

function listDevices(context: RouteContext): StoredDevice[] {
  const organisation = authenticateAdmin(context);
  return context.state.devices.filter(({ orgId }) => orgId === organisation.id);
}

export const DEVICE_ROUTES: Route[] = [
  { method: 'POST', path: '/devices', status: 201, handle: createEnrolment },
  { method: 'GET', path: '/devices/{id}', handle: getDeviceStatus },
  {
    method: 'GET',
    path: '/admin/devices',
    handle: (context) => ({ devices: listDevices(context).map(summariseDevice) }),
  },
  { method: 'POST', path: '/admin/devices/approve', handle: approveDevice },
  {
    method: 'POST',
    path: '/admin/devices/deny',
    handle: (context) => revokeDevice(context, claimPendingDevice(context)),
  },
  {
    method: 'POST',
    path: '/admin/devices/{id}/revoke',
    handle: (context, id) =>
      revokeDevice(
        context,
        listDevices(context).find((device) => device.id === id) ??
          throwNotFound('id', 'device', id),
      ),
  },
];
