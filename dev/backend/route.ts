import { ContractError, createNotFoundError, parseInput } from '@plotside/core';
import type { BackendState, StoredDevice, StoredOrganisation, StoredTrial } from './state.ts';

export interface BackendRequest {
  method: string;
  /** A path with its query, or an absolute URL. */
  url: string;
  headers?: Record<string, string | string[] | undefined>;
  /** Bytes, JSON text or a parsed JSON value. */
  body?: unknown;
}

export interface BackendResponse {
  status: number;
  headers: Record<string, string>;
  /** Bytes or a JSON value. It may share objects with the backend's state: do not mutate it. */
  body: unknown;
}

export interface RouteContext {
  state: BackendState;
  nowMs: number;
  createRandomBytes(byteCount: number): Uint8Array;
  createId(): string;
  origin: string;
  query: Record<string, string>;
  credential: string | undefined;
  contentType: string | undefined;
  body: unknown;
}

export interface Route {
  method: string;
  /** Each `{name}` segment is passed to `handle` as a further argument. */
  path: string;
  /** Defaults to 200. */
  status?: number;
  /** Applies to a body that arrives as bytes. */
  maxBodyBytes?: number;
  /** Returns a JSON value or a `BinaryBody`, or throws a `ContractError`. */
  handle(context: RouteContext, ...pathParameters: string[]): unknown;
}

export class BinaryBody {
  readonly contentType: string;
  readonly bytes: Uint8Array;

  constructor(contentType: string, bytes: Uint8Array) {
    this.contentType = contentType;
    this.bytes = bytes;
  }
}

function readJson(body: unknown): unknown {
  const text = body instanceof Uint8Array ? new TextDecoder().decode(body) : body;
  if (text === undefined || text === '') return {};
  if (typeof text !== 'string') return text;
  try {
    return JSON.parse(text);
  } catch {
    throw new ContractError('malformed_request', 'body: Not valid JSON');
  }
}

export function parseBody<Output>(
  schema: Parameters<typeof parseInput<Output>>[0],
  { body }: RouteContext,
): Output {
  return parseInput(schema, readJson(body));
}

export function throwNotFound(field: string, objectName: string, value: string): never {
  throw createNotFoundError(field, objectName, value);
}

export function throwInvalidCredential(credentialName: string): never {
  throw new ContractError(
    'invalid_credential',
    `Authorization: Expected a valid ${credentialName}`,
  );
}

export function authenticateAdmin({ state, credential }: RouteContext): StoredOrganisation {
  for (const organisation of state.organisations.values()) {
    if (organisation.apiKey === credential) return organisation;
  }
  return throwInvalidCredential('API key');
}

export function authenticateDevice({ state, credential, nowMs }: RouteContext): {
  device: StoredDevice;
  organisation: StoredOrganisation;
} {
  const device = state.devices.find(({ token }) => token === credential);
  const organisation = state.organisations.get(device?.orgId ?? '');
  if (device?.state !== 'approved' || !organisation) return throwInvalidCredential('device token');
  device.isTokenUsed = true;
  device.lastContactAt = new Date(nowMs).toISOString();
  return { device, organisation };
}

export function getTrial({ trials }: StoredOrganisation, trialId: string): StoredTrial {
  return trials.get(trialId) ?? throwNotFound('trialId', 'trial', trialId);
}
