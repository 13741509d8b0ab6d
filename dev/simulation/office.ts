import type { PublishTrialInput } from '@plotside/core';
import type { BackendState } from '../backend/state.ts';
import { createGridTrial } from '../headless/environment.ts';
import { drawEvent, TRIAL_IDS, type EventTable, type Simulation } from './simulation-state.ts';

/** Publishes the trials. Returns a function that performs one action of an administrator. */
export async function createOffice(simulation: Simulation): Promise<() => Promise<unknown>> {
  const { admin, backend, random, members, ledger } = simulation;
  const publications: [trialId: string, trial: PublishTrialInput][] = [];
  let backup: { state: BackendState; publicationCount: number } | undefined;

  /** Each version adds or archives plots, archives or renames traits, and reorders categories. */
  async function publishTrial(trialId: string): Promise<void> {
    const trial = createGridTrial(random.drawInteger(2, 4), 2);
    const traits = trial.traits
      .filter((_trait, index) => index === 0 || random.drawBoolean(0.7))
      .map((trait) => ({
        ...trait,
        name: `${trait.name} ${publications.length}`,
        categories: trait.categories?.slice(random.drawInteger(0, 3)).reverse(),
      }));
    publications.push([trialId, { ...trial, traits }]);
    await admin.publishTrial(trialId, { ...trial, traits });
  }

  async function revokeDevice(): Promise<void> {
    const { organisation } = random.drawItem(simulation.phones).services.accessStore.getState();
    const device = (await admin.listDevices()).find(
      ({ id }) => id === organisation?.device.deviceId,
    );
    if (device?.state === 'approved') await admin.revokeDevice(device.id);
  }

  async function setSampleStatus(): Promise<void> {
    const entries = await admin.listEntries(random.drawItem(TRIAL_IDS));
    const sample = entries.findLast(({ kind }) => kind === 'sample');
    if (sample) await admin.setSampleStatus(sample.id, random.drawItem(['dispatched', 'received']));
  }

  function createBackup(): void {
    backup = { state: backend.createSnapshot(), publicationCount: publications.length };
  }

  async function restoreBackup(): Promise<void> {
    backend.restoreSnapshot(backup!.state);
    backend.rotateServerEpoch();
    for (const publication of publications.slice(backup!.publicationCount)) {
      await admin.publishTrial(...publication);
    }
  }

  const backupWeight = simulation.canRestoreBackup ? 2 : 0;
  const actions: EventTable<() => Promise<unknown>> = {
    'trial republished': [4, () => publishTrial(random.drawItem(TRIAL_IDS))],
    'device revoked': [2, revokeDevice],
    'sample status set': [2, setSampleStatus],
    'member renamed': [
      1,
      () =>
        admin.updateMember(random.drawItem(members).id, {
          displayName: `Member ${ledger.confirmedSaves.size}`,
        }),
    ],
    'backup created': [backupWeight, async () => createBackup()],
    'backup restored': [backupWeight, restoreBackup],
  };

  for (const trialId of TRIAL_IDS) await publishTrial(trialId);
  if (simulation.canRestoreBackup) createBackup();
  return () => drawEvent(simulation, actions)();
}
