import { expect, test } from 'vitest';
import { createStandInBackend } from '../../../backend/stand-in-backend.ts';
import { createSeededRandom } from '../../../seed/random.ts';

test('the same clock and randomness give the same responses', () => {
  function requestCode(seed) {
    const getRandom = createSeededRandom(seed);
    return createStandInBackend({
      getNowMs: () => Date.UTC(2026, 5, 1),
      createRandomBytes: (length) => Uint8Array.from({ length }, () => getRandom() * 256),
    }).handleRequest({ method: 'POST', url: '/devices' });
  }

  expect(requestCode(1)).toEqual(requestCode(1));
  expect(requestCode(1).body.code).not.toBe(requestCode(2).body.code);
  expect(requestCode(1).headers.date).toBe('Mon, 01 Jun 2026 00:00:00 GMT');
});

test('restoring a snapshot discards later writes, each time', () => {
  const backend = createStandInBackend();
  const headers = { Authorization: `Bearer ${backend.createOrganisation('Fenmoor').apiKey}` };
  const requestMembers = (method, body) =>
    backend.handleRequest({ method, url: '/admin/members', headers, body }).body;
  const member = requestMembers('POST', { displayName: 'Amara Okafor' });
  const snapshot = backend.createSnapshot();

  for (const displayName of ['Li Wei', 'Tom Whitlock']) {
    requestMembers('POST', { displayName });
    backend.restoreSnapshot(snapshot);
    expect(requestMembers('GET')).toEqual({ members: [member] });
  }
});
