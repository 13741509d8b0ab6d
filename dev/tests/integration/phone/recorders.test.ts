import { describe, expect, test } from 'vitest';
import { HEADLESS_PIN } from '../../../headless/environment.ts';
import { getAccessLevel, getRejectionCode, MINUTE_MS, setUpPhone } from './phone-fixture.ts';

const getRecorders = (phone) => phone.organisation.recorders.store.getState().recorders;
const enterPin = (phone, pin) => phone.organisation.session.unlock(getRecorders(phone)[0].id, pin);
const enterWrongPins = (phone, count) =>
  Promise.all(Array.from({ length: count }, () => enterPin(phone, '0000')));

describe('PINs', () => {
  test('five wrong ones lock the profile for 60 s, across restarts', async () => {
    const { phone, clock } = await setUpPhone();
    expect((await enterWrongPins(phone, 4)).map((result) => result.remainingAttemptCount)).toEqual([
      4, 3, 2, 1,
    ]);
    await phone.launchApp();
    const lockedOut = { status: 'locked-out', lockedUntilMs: clock.getTimeMs() + MINUTE_MS };
    expect(await enterWrongPins(phone, 1)).toEqual([lockedOut]);
    await phone.launchApp();
    await clock.advanceTime(MINUTE_MS - 1);
    expect(await enterPin(phone, HEADLESS_PIN)).toEqual(lockedOut);
    expect(getAccessLevel(phone)).toBe('locked');
    await clock.advanceTime(1);
    await enterPin(phone, HEADLESS_PIN);
    expect(getAccessLevel(phone)).toBe('unlocked');
  });

  test('the right one resets the count of wrong ones', async () => {
    const { phone } = await setUpPhone();
    await enterWrongPins(phone, 4);
    await enterPin(phone, HEADLESS_PIN);
    expect(await enterWrongPins(phone, 1)).toMatchObject([{ remainingAttemptCount: 4 }]);
  });

  test.each([false, true])(
    'a clock that moves back does not extend the lock (restart: %s)',
    async (isRestarted) => {
      const { phone, clock } = await setUpPhone();
      await enterWrongPins(phone, 5);
      phone.clockOffsetMs = -600 * MINUTE_MS;
      if (isRestarted) await phone.launchApp();
      await clock.advanceTime(MINUTE_MS);
      expect(await enterPin(phone, HEADLESS_PIN)).toEqual({ status: 'accepted' });
    },
  );

  test('a full disk neither lifts the limit nor prevents unlocking', async () => {
    const { phone, clock } = await setUpPhone();
    phone.disk.isFull = true;
    expect((await enterWrongPins(phone, 5)).at(-1).status).toBe('locked-out');
    await clock.advanceTime(MINUTE_MS);
    expect(await enterPin(phone, HEADLESS_PIN)).toEqual({ status: 'accepted' });
  });

  test('equal ones are stored as different bcrypt hashes', async () => {
    const { phone, members, signIn } = await setUpPhone();
    await signIn(phone, members[1]);
    const [database] = phone.sqlite.databases.values();
    const hashes = database.prepare('select distinct pin_hash from recorders').pluck().all();
    expect(hashes).toEqual(Array(2).fill(expect.stringMatching(/^\$2b\$.{56}$/)));
  });

  test.each(['123', '1234567', '12a4', '1234\n'])('%j is not a valid one', async (pin) => {
    const { phone, members } = await setUpPhone();
    const request = { memberId: members[1].id, pin, holderPin: HEADLESS_PIN };
    expect(await phone.organisation.recorders.addRecorder(request)).toEqual({
      status: 'invalid-pin',
    });
  });
});

describe('the device holder', () => {
  test('is the first recorder, and authorises adding and removing the others', async () => {
    const { phone, members } = await setUpPhone();
    const { addRecorder, removeRecorder, store } = phone.organisation.recorders;
    const request = { memberId: members[1].id, pin: '001122' };
    expect((await addRecorder({ ...request, holderPin: '001122' })).status).toBe('wrong-pin');
    expect((await addRecorder({ ...request, holderPin: HEADLESS_PIN })).status).toBe('accepted');
    expect(getRecorders(phone).map(({ isHolder }) => isHolder)).toEqual([true, false]);
    expect(store.getState().availableMembers).toEqual([members[2]]);
    expect((await removeRecorder(members[0].id, HEADLESS_PIN)).status).toBe('holder-required');
    expect((await removeRecorder(members[1].id, '001122')).status).toBe('wrong-pin');
    expect((await removeRecorder(members[1].id, HEADLESS_PIN)).status).toBe('accepted');
    await phone.launchApp();
    expect(getRecorders(phone)).toHaveLength(1);
  });

  test('mends a forgotten PIN by re-adding the recorder, who keeps their entries', async () => {
    const { phone, members, signIn } = await setUpPhone();
    await signIn(phone, members[1]);
    const { id } = await phone.saveHeight(1);
    await phone.organisation.recorders.removeRecorder(members[1].id, HEADLESS_PIN);
    expect(getAccessLevel(phone)).toBe('locked');
    await signIn(phone, members[1]);
    const { revision } = await phone.organisation.entries.editEntry(id, { value: 2 });
    expect(revision.revision).toBe(2);
  });
});

test('a deactivated member is signed out, and can neither sign in nor authorise', async () => {
  const { phone, members, admin, clock } = await setUpPhone();
  await admin.updateMember(members[0].id, { active: false });
  await clock.advanceTime(MINUTE_MS);
  expect(getAccessLevel(phone)).toBe('locked');
  expect(await enterPin(phone, HEADLESS_PIN)).toEqual({ status: 'inactive' });
  const request = { memberId: members[1].id, pin: '1111', holderPin: HEADLESS_PIN };
  expect(await phone.organisation.recorders.addRecorder(request)).toEqual({ status: 'inactive' });
});

test("a renamed member's new entries carry the new name", async () => {
  const { phone, members, admin, clock } = await setUpPhone();
  await admin.updateMember(members[0].id, { displayName: 'Amara Whitlock' });
  await clock.advanceTime(MINUTE_MS);
  expect((await phone.saveHeight(1)).recorderName).toBe('Amara Whitlock');
});

describe('the inactivity lock', () => {
  test('falls 10 min after the last activity, and stops saves', async () => {
    const { phone, clock } = await setUpPhone();
    await clock.advanceTime(9 * MINUTE_MS);
    phone.organisation.session.recordActivity();
    await clock.advanceTime(10 * MINUTE_MS - 1);
    expect(getAccessLevel(phone)).toBe('unlocked');
    await clock.advanceTime(1);
    expect(getAccessLevel(phone)).toBe('locked');
    expect(await getRejectionCode(phone.saveHeight(1))).toBe('locked');
  });

  test.each([
    ['10 min of sleep, during which no timer ran', 10 * MINUTE_MS, 'locked'],
    ['9 min of sleep', 9 * MINUTE_MS, 'unlocked'],
    ['a clock that moved back', -MINUTE_MS, 'locked'],
    ['a small time correction', -500, 'unlocked'],
  ])('on return after %s (%d ms), leaves the app %s', async (_name, offsetMs, level) => {
    const { phone } = await setUpPhone();
    phone.lifecycle.setForeground(false);
    phone.clockOffsetMs = offsetMs;
    phone.lifecycle.setForeground(true);
    expect(getAccessLevel(phone)).toBe(level);
  });

  test('is not postponed by a touch that comes too late', async () => {
    const { phone } = await setUpPhone();
    phone.clockOffsetMs = 11 * MINUTE_MS;
    phone.organisation.session.recordActivity();
    expect(getAccessLevel(phone)).toBe('locked');
  });
});
