import { expect, test } from 'vitest';
import {
  classifyHttpFailure,
  getRetryDelayMs,
  getUnsentState,
  shouldHalveBatch,
} from '../index.ts';

const createApiError = (status, code) => ({ status, body: { code, message: 'field: problem' } });
const createPage = (status) => ({ status, body: '<html></html>' });

test.each([
  ['a timeout', 'timeout', 'timeout', true],
  ['a network error', 'network', 'network', false],
  ["a captive portal's 200", 'network', createPage(200), false],
  ["a captive portal's redirect", 'network', createPage(302), false],
  ["a proxy's 401", 'unauthorised', createPage(401), false],
  ["a proxy's 403", 'server', createPage(403), false],
  ["a proxy's 413", 'server', createPage(413), true],
  ["a proxy's JSON error", 'server', createApiError(400, 'constructor'), true],
  ['a cut-off request', 'server', createApiError(400, 'malformed_request'), true],
  ['a rate limit', 'server', createApiError(429, 'rate_limited'), false],
  ['a 500', 'server', createApiError(500, 'internal_error'), true],
  ['a 503', 'server', createApiError(503, 'service_unavailable'), false],
  ['an unknown plot', 'refused', createApiError(400, 'unknown_plot'), true],
  ['a conflict', 'refused', createApiError(409, 'media_conflict'), false],
])('%s is classified as %s', (_name, kind, outcome, isHalved) => {
  const failure = classifyHttpFailure(outcome);
  expect(failure.kind).toBe(kind);
  expect(shouldHalveBatch(failure)).toBe(isHalved);
});

test('retries wait 5 s, 30 s, 2 min, and then 10 min each', () => {
  expect([1, 2, 3, 4, 50].map(getRetryDelayMs)).toEqual([5_000, 30_000, 120_000, 600_000, 600_000]);
});

test('an entry has failed after five failures or one refusal', () => {
  expect(getUnsentState({ failureCount: 4, failure: { kind: 'timeout' } })).toBe('queued');
  expect(getUnsentState({ failureCount: 5, failure: { kind: 'timeout' } })).toBe('failed');
  expect(getUnsentState({ failureCount: 0, failure: { kind: 'refused' } })).toBe('failed');
});
