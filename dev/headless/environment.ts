import { setImmediate } from 'node:timers/promises';
import { ENROLMENT_POLL_INTERVAL_MS, type Member, type PublishTrialInput } from '@plotside/core';
import { createStandInBackend, type StandInBackend } from '../backend/stand-in-backend.ts';
import { SEED_MEMBERS, SEED_ORGANISATION_NAME } from '../seed/members.ts';
import { createTrialInput, WHEAT_TRIAL } from '../seed/trials.ts';
import { createAdminClient, type AdminClient } from '../support/admin-client.ts';
import {
  createAxiosAdapter,
  createHttpHandler,
  HEADLESS_BASE_URL,
  type RequestHandler,
} from './network.ts';
import { createHeadlessPhone, type HeadlessPhone, type HeadlessPhoneOptions } from './phone.ts';
import { createSeededRandom, type SeededRandom } from './random.ts';
import { createVirtualClock, type VirtualClock } from './virtual-clock.ts';

export const HEADLESS_PIN = '2468';
const MEMBER_COUNT = 3;

export interface EnvironmentOptions {
  seed?: number;
  /** An API process and an empty organisation on it. Defaults to the stand-in backend. */
  api?: { url: string; apiKey: string };
}

/** An organisation with three members, and any number of phones, on one virtual clock. */
export interface HeadlessEnvironment {
  clock: VirtualClock;
  random: SeededRandom;
  /** Unused when `api` is given. */
  backend: StandInBackend;
  admin: AdminClient;
  members: Member[];
  createAdmin(apiKey: string): AdminClient;
  /** Creates a phone on which the app has never run. */
  createPhone(options?: Partial<HeadlessPhoneOptions>): HeadlessPhone;
  /** Approves the code that `phone` shows, and waits for its next poll. */
  approvePhone(phone: HeadlessPhone, approver?: AdminClient): Promise<void>;
  /** Adds `member` as a recorder unless they are one, and unlocks. */
  signIn(phone: HeadlessPhone, member?: Member): Promise<void>;
  createUnlockedPhone(
    member?: Member,
    options?: Partial<HeadlessPhoneOptions>,
  ): Promise<HeadlessPhone>;
  dispose(): void;
}

/** The seed data's wheat trial, on a grid of another size. */
export function createGridTrial(rowCount: number, rangeCount: number): PublishTrialInput {
  return createTrialInput({
    ...WHEAT_TRIAL,
    layoutOptions: { ...WHEAT_TRIAL.layoutOptions, rowCount, rangeCount },
  });
}

export async function createHeadlessEnvironment({
  seed = 1,
  api,
}: EnvironmentOptions = {}): Promise<HeadlessEnvironment> {
  const random = createSeededRandom(seed);
  const pendingResponses = new Set<Promise<unknown>>();
  // Virtual time stands still while the API process answers.
  const clock = createVirtualClock(undefined, async () => {
    do {
      await Promise.allSettled(pendingResponses);
      await setImmediate();
    } while (pendingResponses.size > 0);
  });
  const backend = createStandInBackend({
    getNowMs: clock.getTimeMs,
    createRandomBytes: random.getRandomBytes,
  });
  const handleRequest: RequestHandler = async (request) => {
    if (!api) return backend.handleRequest(request);
    const response = createHttpHandler(api.url)(request);
    pendingResponses.add(response);
    return response.finally(() => pendingResponses.delete(response));
  };
  const createAdmin = (apiKey: string): AdminClient =>
    createAdminClient({
      baseUrl: HEADLESS_BASE_URL,
      apiKey,
      adapter: createAxiosAdapter(handleRequest),
    });
  const admin = createAdmin((api ?? backend.createOrganisation(SEED_ORGANISATION_NAME)).apiKey);
  const members: Member[] = [];
  for (const member of SEED_MEMBERS.slice(0, MEMBER_COUNT))
    members.push(await admin.createMember(member));
  const phones: HeadlessPhone[] = [];

  const environment: HeadlessEnvironment = {
    clock,
    random,
    backend,
    admin,
    members,
    createAdmin,
    createPhone: (options) => {
      const phone = createHeadlessPhone({ clock, random, handleRequest, ...options });
      phones.push(phone);
      return phone;
    },
    approvePhone: async (phone, approver = admin) => {
      await clock.advanceTime(0);
      await approver.approveDevice(phone.services.enrolment.store.getState().code!);
      await clock.advanceTime(ENROLMENT_POLL_INTERVAL_MS);
    },
    signIn: async ({ organisation }, { id } = members[0]!) => {
      await organisation.recorders.addRecorder({
        memberId: id,
        pin: HEADLESS_PIN,
        holderPin: HEADLESS_PIN,
      });
      const { status } = await organisation.session.unlock(id, HEADLESS_PIN);
      if (status !== 'accepted') throw new Error(`Unlocking returned status ${status}`);
    },
    createUnlockedPhone: async (member, options) => {
      const phone = environment.createPhone(options);
      await phone.launchApp();
      await environment.approvePhone(phone);
      await environment.signIn(phone, member);
      return phone;
    },
    dispose: () => phones.forEach((phone) => phone.dispose()),
  };
  return environment;
}
