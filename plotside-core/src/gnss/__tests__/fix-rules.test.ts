import { describe, expect, it } from 'vitest';
import { isFixCached, selectFix } from '../index.ts';

describe('selectFix', () => {
  const fresh = { isStale: false, receivedAtMs: 20_000 };
  const newerFresh = { isStale: false, receivedAtMs: 25_000 };
  const stale = { isStale: true, receivedAtMs: 1_000 };
  const newerStale = { isStale: true, receivedAtMs: 2_000 };

  it.each([
    ['a fresh receiver fix over a newer phone fix', fresh, newerFresh, fresh],
    ['a fresh phone fix over a stale receiver fix', stale, fresh, fresh],
    ['the newer of two stale fixes', newerStale, stale, newerStale],
    ['a stale receiver fix over none', stale, null, stale],
    ['the phone fix without a receiver', null, fresh, fresh],
  ])('selects %s', (_description, receiverFix, phoneFix, expected) => {
    expect(selectFix(receiverFix, phoneFix)).toBe(expected);
  });
});

describe('isFixCached', () => {
  it.each([
    ['a first fix taken after the subscription', -100, null, 500, false],
    ['a first fix taken before the subscription', -600, null, 500, true],
    ['a first fix from the future of a slow clock', 60_000, null, 500, true],
    ['a second old fix in the initial burst', -30_000, -60_000, 100, true],
    ['a repeat of an old fix', -60_000, -60_000, 5_000, true],
    ['an advancing stream on a fast clock', -300_000, -301_000, 2_000, false],
    ['an advancing stream on a slow clock', 300_000, 299_000, 2_000, false],
  ])(
    'classifies %s',
    (_description, timestampMs, previousTimestampMs, subscriptionAgeMs, expected) => {
      expect(isFixCached({ timestampMs, previousTimestampMs, subscriptionAgeMs, nowMs: 0 })).toBe(
        expected,
      );
    },
  );
});
