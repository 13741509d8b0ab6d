import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createPositionFixture, FIRST_PLOT_CENTRE } from './position-fixture';

let phone;
const getSubscriptionCount = () => phone.location.store.getState().subscriptionCount;
const getAccess = () => phone.phoneLocation.store.getState().access;

beforeEach(() => {
  phone = createPositionFixture();
});

describe('the location subscription', () => {
  it('exists only while a screen needs it, once for all screens', async () => {
    await phone.clock.advanceTime(5_000);
    expect(getSubscriptionCount()).toBe(0);
    const stopFirst = await phone.startUpdates();
    const stopSecond = await phone.startUpdates();
    stopFirst();
    stopFirst();
    expect(getSubscriptionCount()).toBe(1);
    stopSecond();
    expect(getSubscriptionCount()).toBe(0);
    expect(phone.clock.getTimerCount()).toBe(0);
  });

  it('ends in the background, discarding the fix, and resumes in the foreground', async () => {
    await phone.startUpdates();
    phone.lifecycle.setForeground(false);
    expect(phone.getFix()).toBeNull();
    await phone.clock.advanceTime(5_000);
    expect(getSubscriptionCount()).toBe(0);
    phone.lifecycle.setForeground(true);
    await phone.clock.advanceTime(0);
    expect(phone.getFix()).toMatchObject({ source: 'phone', isStale: false });
  });

  it('ends when the screen locks while the system is still starting it', async () => {
    const { watchPosition } = phone.location;
    vi.spyOn(phone.location, 'watchPosition').mockImplementation((listener) => {
      phone.lifecycle.setForeground(false);
      return watchPosition(listener);
    });
    await phone.startUpdates();
    expect(phone.location.watchPosition).toHaveBeenCalledOnce();
    expect(getSubscriptionCount()).toBe(0);
    expect(phone.getFix()).toBeNull();
  });

  it('is not duplicated by rapid changes between background and foreground', async () => {
    phone.position.subscribeToUpdates();
    for (const isForeground of [false, true, false, true])
      phone.lifecycle.setForeground(isForeground);
    await phone.clock.advanceTime(5_000);
    expect(getSubscriptionCount()).toBe(1);
  });

  it('is retried when the system rejects it', async () => {
    vi.spyOn(phone.location, 'watchPosition').mockRejectedValueOnce(
      new Error('Provider unavailable'),
    );
    await phone.startUpdates();
    expect(phone.getFix()).toBeNull();
    await phone.clock.advanceTime(2_000);
    expect(phone.getFix()).toMatchObject({ source: 'phone' });
  });
});

describe('freshness', () => {
  it('gives an entry the fix for 10 s, and then marks it stale', async () => {
    const [lon, lat] = FIRST_PLOT_CENTRE;
    await phone.startUpdates();
    phone.simulatedPosition.setState({ point: null });
    await phone.clock.advanceTime(10_000);
    expect(phone.position.getEntryPosition()).toEqual({
      lat,
      lon,
      accuracyM: 3.2,
      source: 'phone',
    });
    await phone.clock.advanceTime(1);
    expect(phone.getFix().isStale).toBe(true);
    expect(phone.position.getEntryPosition()).toBeUndefined();
  });

  it.each([-3_600_000, 3_600_000])(
    'is unaffected by a wall-clock jump of %i ms',
    async (jumpMs) => {
      await phone.startUpdates();
      phone.simulatedPosition.setState({ point: null });
      phone.clock.setTimeMs(phone.clock.getTimeMs() + jumpMs);
      await phone.clock.advanceTime(9_000);
      expect(phone.position.getEntryPosition()).toBeDefined();
      await phone.clock.advanceTime(2_000);
      expect(phone.position.getEntryPosition()).toBeUndefined();
    },
  );

  async function startManualUpdates() {
    const watchPosition = vi.spyOn(phone.location, 'watchPosition').mockResolvedValue(() => {});
    await phone.startUpdates();
    const [listener] = watchPosition.mock.calls[0];
    return (ageMs) =>
      listener({ lat: 1, lon: 2, accuracyM: 1, timestampMs: phone.clock.getTimeMs() - ageMs });
  }

  it('ignores a cached fix from before the subscription', async () => {
    const emitFix = await startManualUpdates();
    emitFix(3_000);
    expect(phone.getFix()).toBeNull();
    emitFix(0);
    expect(phone.getFix()).toMatchObject({ lat: 1, isStale: false });
  });

  it('accepts live fixes on a phone whose clock is 10 min fast', async () => {
    const emitFix = await startManualUpdates();
    emitFix(600_000);
    await phone.clock.advanceTime(2_000);
    emitFix(600_000);
    expect(phone.getFix()).toMatchObject({ lat: 1, isStale: false });
  });

  it.each([null, 0, -1])(
    'proposes nothing and stores no position at an accuracy of %s',
    async (accuracyM) => {
      phone.location.store.setState({ accuracyM });
      const trial = phone.openTrial();
      await phone.startUpdates();
      expect(trial.store.getState()).toMatchObject({
        fix: { accuracyM: null },
        noProposalReason: 'unknown-accuracy',
      });
      expect(phone.position.getEntryPosition()).toBeUndefined();
    },
  );
});

describe('access', () => {
  it('shows no system prompt until the recorder asks for it', async () => {
    phone.location.store.setState({ permission: 'undetermined' });
    await phone.startUpdates();
    expect(getAccess()).toBe('requestable');
    expect(phone.location.store.getState().permission).toBe('undetermined');
    await phone.phoneLocation.requestPermission();
    expect(getAccess()).toBe('precise');
    expect(getSubscriptionCount()).toBe(1);
  });

  it('is denied after a refusal, until the permission is granted in settings', async () => {
    phone.location.store.setState({ permission: 'undetermined', promptAnswer: 'denied' });
    await phone.startUpdates();
    await phone.phoneLocation.requestPermission();
    expect(getAccess()).toBe('denied');
    await phone.lifecycle.openSettings();
    phone.location.store.setState({ permission: 'granted' });
    phone.lifecycle.setForeground(true);
    await phone.clock.advanceTime(0);
    expect(phone.getFix()).toMatchObject({ source: 'phone' });
  });

  it('is approximate when precise location is off', async () => {
    phone.location.store.setState({ isPrecise: false });
    await phone.startUpdates();
    expect(getAccess()).toBe('approximate');
  });

  it('follows the location switch while the app stays in front', async () => {
    await phone.startUpdates();
    phone.location.store.setState({ isServiceEnabled: false });
    await phone.clock.advanceTime(2_000);
    expect([getAccess(), phone.getFix(), getSubscriptionCount()]).toEqual(['off', null, 0]);
    phone.location.store.setState({ isServiceEnabled: true });
    await phone.clock.advanceTime(2_000);
    expect([getAccess(), getSubscriptionCount()]).toEqual(['precise', 1]);
  });
});
