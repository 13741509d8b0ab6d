import type { Member } from '@plotside/core';
import { Mutex } from 'async-mutex';
import { compareSync } from 'bcryptjs';
import { createStore } from 'zustand/vanilla';
import type { Transaction } from '../../database/database';
import {
  deleteRecorder,
  insertRecorder,
  selectRecorders,
  updateDeviceState,
  updateRecorder,
  type RecorderRow,
} from '../../database/device-queries';
import type { Unsubscribe } from '../../types/subscription';
import type { OrganisationContext, ReadonlyStore } from '../service-context';
import { hashPin, pinSchema } from './pin';

const MAX_FAILED_ATTEMPTS = 5;
const PIN_LOCK_DURATION_MS = 60_000;

export interface Recorder {
  /** The member id, which entries carry as `recorderId`. */
  id: string;
  displayName: string;
  isHolder: boolean;
  /** False once the office deactivates the member. */
  isActive: boolean;
  /** Wall-clock time until which PINs are refused. It may be in the past. */
  lockedUntilMs: number | null;
}

export interface RecorderState {
  /** Sorted by name. */
  recorders: Recorder[];
  /** Active members without a profile on this phone, sorted by name. */
  availableMembers: Member[];
}

export type PinResult =
  | { status: 'accepted' }
  | { status: 'wrong-pin'; remainingAttemptCount: number }
  | { status: 'locked-out'; lockedUntilMs: number }
  | { status: 'inactive' };

export interface RecorderService {
  store: ReadonlyStore<RecorderState>;
  /** A wrong PIN counts towards the recorder's lock. */
  verifyPin(recorderId: string, pin: string): Promise<PinResult>;
  /** The first recorder becomes the device holder; each later one needs `holderPin`. */
  addRecorder(request: {
    memberId: string;
    pin: string;
    holderPin?: string;
  }): Promise<PinResult | { status: 'invalid-pin' | 'member-unavailable' }>;
  /** The holder's own profile can be removed only when it is the last. */
  removeRecorder(
    recorderId: string,
    holderPin: string,
  ): Promise<PinResult | { status: 'holder-required' }>;
  hasSameMembers(members: readonly Member[]): boolean;
  storeMembers(transaction: Transaction, members: Member[]): Promise<void>;
  stop(): void;
}

function sortByName<Item extends { displayName: string }>(items: Item[]): Item[] {
  return items.sort((left, right) => left.displayName.localeCompare(right.displayName));
}

export async function createRecorderService(
  { database, clock, random, reportError }: OrganisationContext,
  storedMembers: Member[],
): Promise<RecorderService> {
  const rows = new Map((await database.read(selectRecorders)).map((row) => [row.memberId, row]));
  const mutex = new Mutex();
  const lockTimers = new Map<string, Unsubscribe>();
  let members = storedMembers;
  const store = createStore(computeState);
  const publishState = (): void => store.setState(computeState());
  const findHolderId = (): string | undefined =>
    store.getState().recorders.find((recorder) => recorder.isHolder)?.id;

  function findMember(memberId: string): Member | undefined {
    return members.find((member) => member.id === memberId);
  }

  function computeState(): RecorderState {
    const recorders = Array.from(rows.values(), (row) => {
      const member = findMember(row.memberId);
      return {
        id: row.memberId,
        displayName: member?.displayName ?? row.displayName,
        isHolder: row.isHolder,
        isActive: member?.active ?? false,
        lockedUntilMs: row.lockedUntilMs,
      };
    });
    const availableMembers = members.filter((member) => member.active && !rows.has(member.id));
    return { recorders: sortByName(recorders), availableMembers: sortByName(availableMembers) };
  }

  /** Memory is updated first, so that a full disk neither lifts the limit nor blocks unlocking. */
  async function setAttempts(
    row: RecorderRow,
    failedAttempts: number,
    lockedUntilMs: number | null,
  ): Promise<void> {
    if (row.failedAttempts === failedAttempts && row.lockedUntilMs === lockedUntilMs) return;
    const changes = { failedAttempts, lockedUntilMs };
    Object.assign(row, changes);
    await database
      .write(({ executor }) => updateRecorder(executor, row.memberId, changes))
      .catch(reportError);
    publishState();
  }

  /** The timer ends the lock on time even if the wall clock moves back meanwhile. */
  async function startLock(row: RecorderRow, durationMs: number): Promise<number> {
    const lockedUntilMs = clock.getTimeMs() + durationMs;
    const endLock = (): void => void setAttempts(row, row.failedAttempts, null);
    lockTimers.get(row.memberId)?.();
    lockTimers.set(row.memberId, clock.startTimer(endLock, Math.max(durationMs, 0)));
    await setAttempts(row, 0, lockedUntilMs);
    return lockedUntilMs;
  }

  async function verifyPin(recorderId: string, pin: string): Promise<PinResult> {
    const row = rows.get(recorderId);
    if (!row || !findMember(recorderId)?.active) return { status: 'inactive' };
    if (row.lockedUntilMs !== null && row.lockedUntilMs > clock.getTimeMs()) {
      return { status: 'locked-out', lockedUntilMs: row.lockedUntilMs };
    }
    if (compareSync(pin, row.pinHash)) {
      await setAttempts(row, 0, null);
      return { status: 'accepted' };
    }
    const remainingAttemptCount = MAX_FAILED_ATTEMPTS - row.failedAttempts - 1;
    if (remainingAttemptCount > 0) {
      await setAttempts(row, row.failedAttempts + 1, null);
      return { status: 'wrong-pin', remainingAttemptCount };
    }
    return { status: 'locked-out', lockedUntilMs: await startLock(row, PIN_LOCK_DURATION_MS) };
  }

  for (const row of rows.values()) {
    if (row.lockedUntilMs === null) continue;
    await startLock(row, Math.min(row.lockedUntilMs - clock.getTimeMs(), PIN_LOCK_DURATION_MS));
  }

  return {
    store,
    verifyPin: (recorderId, pin) => mutex.runExclusive(() => verifyPin(recorderId, pin)),
    addRecorder: ({ memberId, pin, holderPin = '' }) =>
      mutex.runExclusive(async () => {
        if (!pinSchema.safeParse(pin).success) return { status: 'invalid-pin' };
        const member = findMember(memberId);
        if (!member?.active || rows.has(memberId)) return { status: 'member-unavailable' };
        const holderId = findHolderId();
        const authorisation = holderId ? await verifyPin(holderId, holderPin) : undefined;
        if (authorisation && authorisation.status !== 'accepted') return authorisation;
        const row = {
          memberId,
          displayName: member.displayName,
          ...hashPin(pin, random),
          failedAttempts: 0,
          lockedUntilMs: null,
          isHolder: !holderId,
        };
        await database.write(({ executor }) => insertRecorder(executor, row));
        rows.set(memberId, row);
        publishState();
        return { status: 'accepted' };
      }),
    removeRecorder: (recorderId, holderPin) =>
      mutex.runExclusive(async () => {
        const holderId = findHolderId();
        if (!holderId || (recorderId === holderId && rows.size > 1))
          return { status: 'holder-required' };
        const authorisation = await verifyPin(holderId, holderPin);
        if (authorisation.status !== 'accepted') return authorisation;
        await database.write(({ executor }) => deleteRecorder(executor, recorderId));
        rows.delete(recorderId);
        publishState();
        return authorisation;
      }),
    stop: () => lockTimers.forEach((cancelTimer) => cancelTimer()),
    hasSameMembers: (otherMembers) => JSON.stringify(otherMembers) === JSON.stringify(members),
    storeMembers: async ({ executor, onCommit }, downloadedMembers) => {
      await updateDeviceState(executor, { members: downloadedMembers });
      onCommit(() => {
        members = downloadedMembers;
        publishState();
      });
    },
  };
}
