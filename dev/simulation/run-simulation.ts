import { MAX_RETRY_DELAY_MS } from '@plotside/core';
import { getUnsentCount } from '@plotside/mobile/src/services/sync/sync-status';
import { createHeadlessEnvironment, type EnvironmentOptions } from '../headless/environment.ts';
import type { HeadlessPhone } from '../headless/phone.ts';
import { clearPhoneFaults, createFaultyNetwork, injectPhoneFault } from './faults.ts';
import { assertFinalState } from './invariants.ts';
import { createLedger } from './ledger.ts';
import { createOffice } from './office.ts';
import { launchObservedApp, performUserStep } from './phone-user.ts';
import type { Simulation } from './simulation-state.ts';

const PHONE_COUNT = 3;
const FAULT_PHASE_DURATION_MS = 150_000;
/** Longer than a request's timeout plus the interval between downloads. */
const SYNC_ROUND_MS = 95_000;

function hasEmptyQueue({ services, process }: HeadlessPhone): boolean {
  const { level, organisation } = services.accessStore.getState();
  if (!process.isAlive() || !organisation || level === 'removed') return false;
  return getUnsentCount(organisation.sync.store.getState()) === 0;
}

async function runFaultPhase(simulation: Simulation): Promise<void> {
  const { clock, random } = simulation;
  const repeatStep = (maxPauseMs: number, runStep: () => unknown): void => {
    clock
      .sleep(random.drawInteger(1, maxPauseMs))
      .then(runStep)
      .then(
        () => repeatStep(maxPauseMs, runStep),
        (error: unknown) => simulation.errors.push(error),
      );
  };
  const performOfficeAction = await createOffice(simulation);
  repeatStep(50_000, () => simulation.isFaultPhase && performOfficeAction());
  for (const phone of simulation.phones) {
    await launchObservedApp(simulation, phone);
    phone.interceptor = createFaultyNetwork(simulation);
    phone.disk.waitForDisk = () =>
      random.drawBoolean(0.05) ? clock.sleep(random.drawInteger(1, 400)) : undefined;
    repeatStep(random.drawItem([8_000, 16_000]), () => performUserStep(simulation, phone));
    repeatStep(60_000, () => simulation.isFaultPhase && injectPhoneFault(simulation, phone));
  }
  await clock.advanceTime(FAULT_PHASE_DURATION_MS);
}

/** Users restart the app and enrol again; the queues have to drain by themselves. */
async function runRecoveryPhase(simulation: Simulation): Promise<void> {
  const { clock, phones, eventCounts } = simulation;
  simulation.isFaultPhase = false;
  phones.forEach(clearPhoneFaults);
  const deadlineMs = clock.getMonotonicMs() + MAX_RETRY_DELAY_MS + 2 * SYNC_ROUND_MS;
  await clock.advanceTime(SYNC_ROUND_MS);
  do {
    await clock.advanceTime(SYNC_ROUND_MS);
    // A restored server refuses an edit of a photo that another phone has yet to upload again.
    if (eventCounts.has('backup restored')) {
      for (const phone of phones) await phone.organisation.sync.retryNow();
    }
  } while (!phones.every(hasEmptyQueue) && clock.getMonotonicMs() < deadlineMs);
  await clock.advanceTime(SYNC_ROUND_MS);
}

/** Runs three phones under faults, then checks that nothing was lost. An error names the seed. */
export async function runSimulation(
  seed: number,
  api?: EnvironmentOptions['api'],
): Promise<{ confirmedSaveCount: number }> {
  const environment = await createHeadlessEnvironment({ seed, api });
  const simulation: Simulation = {
    ...environment,
    phones: Array.from({ length: PHONE_COUNT }, () => environment.createPhone()),
    ledger: createLedger(),
    isFaultPhase: true,
    // A restore uploads everything again, which would hide a loss, so most runs have none.
    canRestoreBackup: !api && environment.random.drawBoolean(0.25),
    eventCounts: new Map(),
    errors: [],
  };
  try {
    await runFaultPhase(simulation);
    await runRecoveryPhase(simulation);
    if (simulation.errors.length > 0) throw simulation.errors[0];
    await assertFinalState(simulation);
    return { confirmedSaveCount: simulation.ledger.confirmedSaves.size };
  } catch (error) {
    const message = `Seed ${seed} failed. Repeat it with: SEED=${seed} npm run test:simulation`;
    throw new Error(message, { cause: simulation.errors[0] ?? error });
  } finally {
    environment.dispose();
  }
}
