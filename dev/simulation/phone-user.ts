import type { AppServices } from '@plotside/mobile/src/services/app-services';
import type { OrganisationServices } from '@plotside/mobile/src/services/organisation-services';
import { getServiceErrorCode } from '@plotside/mobile/src/services/service-error';
import { HEADLESS_PIN } from '../headless/environment.ts';
import type { HeadlessPhone } from '../headless/phone.ts';
import { performRecorderAction } from './recorder-actions.ts';
import { drawEvent, type Simulation } from './simulation-state.ts';

/** Starts the app, and checks each Sent count that it publishes. */
export function launchObservedApp(
  { ledger, errors }: Simulation,
  phone: HeadlessPhone,
): Promise<void> {
  const launching = phone.launchApp();
  phone.services.accessStore.subscribe(({ organisation }, previous) => {
    if (organisation === previous.organisation) return;
    organisation?.sync.store.subscribe(({ sentCount }) => {
      try {
        ledger.assertSentCount(phone, sentCount);
      } catch (error) {
        if (phone.services.accessStore.getState().organisation === organisation) errors.push(error);
      }
    });
  });
  return launching;
}

async function advanceEnrolment(simulation: Simulation, { enrolment }: AppServices): Promise<void> {
  const { admin, isFaultPhase } = simulation;
  const { status, code } = enrolment.store.getState();
  if (status === 'requesting') return;
  if (status !== 'pending') return enrolment.requestCode();
  const faultWeight = isFaultPhase ? 1 : 0;
  const answerCode = drawEvent<() => Promise<unknown>>(simulation, {
    'enrolment approved': [10, () => admin.approveDevice(code!)],
    'enrolment denied': [faultWeight, () => admin.denyDevice(code!)],
    'enrolment cancelled': [faultWeight, enrolment.cancelEnrolment],
  });
  await answerCode().catch((error: unknown) => {
    // The phone still shows a code that has been answered, until a poll gets through.
    if (!/HTTP (404|410)/.test(String(error))) throw error;
  });
}

async function signIn(
  { random, members }: Simulation,
  { recorders, session }: OrganisationServices,
): Promise<void> {
  // The first member works on every phone, so that their edits are concurrent.
  const { id } = random.drawBoolean(0.6) ? members[0]! : random.drawItem(members);
  await recorders.addRecorder({ memberId: id, pin: HEADLESS_PIN, holderPin: HEADLESS_PIN });
  await session.unlock(id, HEADLESS_PIN);
}

async function operateApp(simulation: Simulation, phone: HeadlessPhone): Promise<void> {
  const { services } = phone;
  const { level, organisation } = services.accessStore.getState();
  if (level === 'failed') return services.start();
  if (
    !organisation ||
    level === 'removed' ||
    services.enrolment.store.getState().status !== 'idle'
  ) {
    return advanceEnrolment(simulation, services);
  }
  if (!simulation.isFaultPhase) return;
  if (simulation.random.drawBoolean(0.01)) return services.enrolment.requestCode();
  try {
    const { session, trials } = organisation;
    session.recordActivity();
    if (!session.store.getState().recorder) await signIn(simulation, organisation);
    if (session.store.getState().recorder && trials.store.getState().trials.length > 0) {
      await performRecorderAction(simulation, phone);
    }
  } catch (error) {
    const isClosed = services.accessStore.getState().organisation !== organisation;
    if (!isClosed && !['storage-full', 'locked'].includes(getServiceErrorCode(error))) throw error;
  }
}

/** Does the next thing that the phone's screen allows. After the faults, it records nothing. */
export async function performUserStep(simulation: Simulation, phone: HeadlessPhone): Promise<void> {
  if (!phone.process.isAlive()) await launchObservedApp(simulation, phone);
  if (phone.process.isAlive())
    await Promise.race([operateApp(simulation, phone), phone.process.exited]);
}
