import { randomBytes } from 'node:crypto';
import { ContractError, quoteValue } from '@plotside/core';
import { v4 as createUuid } from 'uuid';
import {
  BinaryBody,
  throwNotFound,
  type BackendRequest,
  type BackendResponse,
  type Route,
} from './route.ts';
import { DEVICE_ROUTES } from './routes/devices.ts';
import { ENTRY_ROUTES } from './routes/entries.ts';
import { MEDIA_ROUTES } from './routes/media.ts';
import { MEMBER_ROUTES } from './routes/members.ts';
import { TILE_ROUTES } from './routes/tiles.ts';
import { TRIAL_ROUTES } from './routes/trials.ts';
import type { BackendState } from './state.ts';

export interface StandInBackendOptions {
  getNowMs?: () => number;
  createRandomBytes?: (byteCount: number) => Uint8Array;
}

export interface StandInBackend {
  handleRequest(request: BackendRequest): BackendResponse;
  createOrganisation(name: string): { orgId: string; apiKey: string };
  rotateServerEpoch(): void;
  /** Copies all data, as a backup does. */
  createSnapshot(): BackendState;
  /** Replaces all data. As on the real server, `rotateServerEpoch` completes a restore. */
  restoreSnapshot(snapshot: BackendState): void;
}

const HEALTH_ROUTE: Route = { method: 'GET', path: '/health', handle: () => ({ status: 'ok' }) };

const ROUTES = [
  ...ENTRY_ROUTES,
  ...TRIAL_ROUTES,
  ...DEVICE_ROUTES,
  ...MEDIA_ROUTES,
  ...MEMBER_ROUTES,
  ...TILE_ROUTES,
  HEALTH_ROUTE,
].map((route) => ({
  route,
  pattern: new RegExp(`^${route.path.replace(/\{\w+\}/g, '([^/]+)')}$`),
}));

function decodePathParameter(segment: string): string {
  try {
    return decodeURIComponent(segment);
  } catch {
    const message = `url: Invalid percent-encoding (value: ${quoteValue(segment)})`;
    throw new ContractError('malformed_request', message);
  }
}

function matchRoute(method: string, pathname: string): { route: Route; pathParameters: string[] } {
  for (const { route, pattern } of ROUTES) {
    const match = route.method === method && pattern.exec(pathname);
    if (match) return { route, pathParameters: match.slice(1).map(decodePathParameter) };
  }
  return throwNotFound('url', 'route', `${method} ${pathname}`);
}

function assertBodySize(body: unknown, maxBodyBytes = Infinity): void {
  if (!(body instanceof Uint8Array) || body.length <= maxBodyBytes) return;
  throw new ContractError('payload_too_large', `body: Larger than ${maxBodyBytes} bytes`);
}

function getHeader({ headers = {} }: BackendRequest, name: string): string | undefined {
  const key = Object.keys(headers).find((candidate) => candidate.toLowerCase() === name);
  return key && headers[key]?.toString();
}

function createResponse(status: number, result: unknown, nowMs: number): BackendResponse {
  const isBinary = result instanceof BinaryBody;
  return {
    status,
    headers: {
      'content-type': isBinary ? result.contentType : 'application/json; charset=utf-8',
      date: new Date(nowMs).toUTCString(),
    },
    body: isBinary ? result.bytes : result,
  };
}

/** Creates an in-memory implementation of the HTTP contract. It uses no sockets and no timers. */
export function createStandInBackend({
  getNowMs = Date.now,
  createRandomBytes = randomBytes,
}: StandInBackendOptions = {}): StandInBackend {
  const createId = (): string => createUuid({ random: createRandomBytes(16) });
  let state: BackendState = { serverEpoch: createId(), organisations: new Map(), devices: [] };

  return {
    handleRequest(request) {
      const nowMs = getNowMs();
      const url = new URL(request.url, `http://${getHeader(request, 'host') ?? 'localhost'}`);
      try {
        const { route, pathParameters } = matchRoute(request.method.toUpperCase(), url.pathname);
        assertBodySize(request.body, route.maxBodyBytes);
        const context = {
          state,
          nowMs,
          createRandomBytes,
          createId,
          origin: url.origin,
          query: Object.fromEntries(url.searchParams),
          credential: getHeader(request, 'authorization')?.match(/^Bearer +(\S+)$/i)?.[1],
          contentType: getHeader(request, 'content-type'),
          body: request.body,
        };
        return createResponse(route.status ?? 200, route.handle(context, ...pathParameters), nowMs);
      } catch (error) {
        if (!(error instanceof ContractError)) throw error;
        return createResponse(error.status, error.toJSON(), nowMs);
      }
    },

    createOrganisation(name) {
      const orgId = createId();
      const apiKey = createId();
      state.organisations.set(orgId, {
        id: orgId,
        name,
        apiKey,
        trialSequence: 0,
        members: new Map(),
        trials: new Map(),
        entries: new Map(),
        media: new Map(),
      });
      return { orgId, apiKey };
    },

    rotateServerEpoch() {
      state.serverEpoch = createId();
    },

    createSnapshot: () => structuredClone(state),

    restoreSnapshot(snapshot) {
      state = structuredClone(snapshot);
    },
  };
}
