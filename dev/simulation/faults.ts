import { ContractError, type ErrorCode } from '@plotside/core';
import type { BackendResponse } from '../backend/route.ts';
import type { Interceptor, RequestHandler } from '../headless/network.ts';
import type { HeadlessPhone } from '../headless/phone.ts';
import { drawEvent, type EventTable, type Simulation } from './simulation-state.ts';

const DAY_MS = 86_400_000;

export function createErrorResponse(code: ErrorCode, message = 'Injected fault'): BackendResponse {
  const error = new ContractError(code, message);
  return { status: error.status, headers: {}, body: error.toJSON() };
}

/** A response from a proxy or a captive portal. */
export function createHtmlResponse(status: number): BackendResponse {
  return { status, headers: { 'content-type': 'text/html' }, body: '<html>Sign in</html>' };
}

export function createFaultyNetwork(simulation: Simulation): Interceptor {
  const { clock, random, ledger } = simulation;
  const sleepRandomly = (): Promise<void> => clock.sleep(random.drawInteger(1, 45_000));
  const loseConnection = (): Promise<never> =>
    new Promise(
      (_resolve, reject) => random.drawBoolean(0.6) && reject(new Error('Connection reset')),
    );
  const passRequest: Interceptor = async (request, forward) => {
    const response = await forward(request);
    await clock.sleep(random.drawInteger(10, 1_500));
    return response;
  };
  const faults: EventTable<Interceptor> = {
    'dropped request': [3, loseConnection],
    'dropped response': [5, (request, forward) => forward(request).then(loseConnection)],
    'delayed request': [3, (request, forward) => sleepRandomly().then(() => forward(request))],
    'delayed response': [3, (request, forward) => forward(request).finally(sleepRandomly)],
    'repeated request': [
      3,
      (request, forward) => {
        sleepRandomly()
          .then(() => forward(request))
          .catch((error: unknown) => simulation.errors.push(error));
        return forward(request);
      },
    ],
    'repeated response': [
      3,
      async (request, forward) => lastResponses.get(getReplayKey(request.url)) ?? forward(request),
    ],
    '500 before storing': [2, async () => createErrorResponse('internal_error')],
    '502 after storing': [
      2,
      (request, forward) => forward(request).then(() => createHtmlResponse(502)),
    ],
    '503': [1, async () => createErrorResponse('service_unavailable')],
    '429': [2, async () => createErrorResponse('rate_limited')],
    'captive portal': [3, async () => createHtmlResponse(200)],
    'proxy 4xx': [2, async () => createHtmlResponse(random.drawItem([400, 401, 403, 413]))],
  };
  const faultProbability = random.drawItem([0.05, 0.25, 0.6]);
  const lastResponses = new Map<string, BackendResponse>();
  /** The key under which an earlier response is replayed. No response outlives a restore. */
  const getReplayKey = (url: string): string =>
    `${simulation.eventCounts.get('backup restored')} ${url.startsWith('/media') ? '/media' : url}`;

  return (request, forwardRequest) => {
    const forward: RequestHandler = async () => {
      const response = await forwardRequest(request);
      ledger.recordExchange(request, response);
      if (response.status === 200 && !request.url.startsWith('/devices')) {
        lastResponses.set(getReplayKey(request.url), {
          ...response,
          body: JSON.stringify(response.body),
        });
      }
      return response;
    };
    if (!simulation.isFaultPhase) return forward(request);
    const interceptor = random.drawBoolean(faultProbability)
      ? drawEvent(simulation, faults)
      : passRequest;
    return interceptor(request, forward);
  };
}

/** Applies one fault to `phone`. A lasting fault ends by itself. */
export function injectPhoneFault(simulation: Simulation, phone: HeadlessPhone): void {
  const { clock, random } = simulation;
  const applyTemporarily = (setFault: (isActive: boolean) => void, maxDurationMs: number): void => {
    setFault(true);
    clock.startTimer(() => setFault(false), random.drawInteger(1, maxDurationMs));
  };
  drawEvent<() => void>(simulation, {
    'app killed while idle': [1, () => phone.process.kill()],
    'app killed between writes': [5, () => (phone.disk.killCountdown = random.drawInteger(1, 40))],
    'disk full': [2, () => applyTemporarily((isFull) => (phone.disk.isFull = isFull), 60_000)],
    offline: [
      3,
      () => applyTemporarily((isOffline) => phone.connectivity.setOnline(!isOffline), 150_000),
    ],
    background: [
      1,
      () => applyTemporarily((isHidden) => phone.lifecycle.setForeground(!isHidden), 30_000),
    ],
    'clock jump': [2, () => (phone.clockOffsetMs = random.drawInteger(-DAY_MS, DAY_MS))],
  })();
}

export function clearPhoneFaults(phone: HeadlessPhone): void {
  Object.assign(phone.disk, { isFull: false, killCountdown: Infinity, waitForDisk: undefined });
  phone.connectivity.setOnline(true);
}
