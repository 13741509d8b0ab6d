import assert from 'node:assert/strict';
import { groupItems, type Revision } from '@plotside/core';
import type { HeadlessPhone } from '../headless/phone.ts';
import { getContentKey } from './ledger.ts';
import { TRIAL_IDS, type Simulation } from './simulation-state.ts';

function indexById<Item extends { id: string }>(items: readonly Item[]): Record<string, Item> {
  // The round trip through JSON drops undefined fields.
  return JSON.parse(JSON.stringify(Object.fromEntries(items.map((item) => [item.id, item]))));
}

async function assertSavesStoredOnce({ admin, ledger, eventCounts }: Simulation): Promise<void> {
  const savesByEntry = groupItems([...ledger.confirmedSaves], ([, { revision }]) => revision.id);
  for (const [entryId, saves] of savesByEntry) {
    const storedRevisions = await admin
      .listRevisions(entryId)
      .catch((error: unknown) =>
        assert.fail(`Confirmed entry ${entryId} is not on the server: ${error}`),
      );
    const storedKeys = storedRevisions.map(getContentKey);
    for (const [key, { revision, phones }] of saves) {
      // After a restore, an edit is refused until another phone has uploaded its photo again,
      // and confirming a later revision dequeues a refused one.
      const isSuperseded =
        eventCounts.has('backup restored') &&
        revision.kind === 'photo' &&
        revision.revision > 1 &&
        storedRevisions.some(({ revisedAt }) => revisedAt > revision.revisedAt);
      const copyCount = storedKeys.filter((storedKey) => storedKey === key).length;
      assert(
        (copyCount >= 1 || isSuperseded) && copyCount <= phones.size,
        `The server has ${copyCount} copies of ${key}`,
      );
    }
    const [mediaId] = storedRevisions[0]!.mediaIds;
    assert.deepEqual(
      mediaId && (await admin.getMedia(mediaId)),
      ledger.photos.get(entryId)?.bytes,
      `Entry ${entryId} has other photo bytes`,
    );
  }
}

/** A rejected save, or the second of a double tap, must not reach the server. */
function assertNoUnexpectedRevision({ ledger }: Simulation): void {
  const unconfirmedRevisions = [...ledger.storedRevisions].filter(
    ([key]) => !ledger.confirmedSaves.has(key),
  );
  for (const [entryId, revisions] of groupItems(unconfirmedRevisions, ([, { id }]) => id)) {
    assert(
      revisions.length <= (ledger.unsettledCounts.get(entryId) ?? 0),
      `The server stored a revision that no recorder saved: ${revisions[0]![0]}`,
    );
  }
}

async function assertEntriesShown(
  { organisation, services }: HeadlessPhone,
  trialId: string,
  serverEntries: Revision[],
  plotIds: string[],
): Promise<void> {
  for (const plotId of plotIds) {
    const history = await services.queryClient.query(
      organisation.entries.getPlotHistoryQuery(trialId, plotId),
    );
    const shownEntries = history.map(({ revision, sampleStatus }) => ({
      ...revision,
      sample: revision.sample && { ...revision.sample, status: sampleStatus },
    }));
    assert.deepEqual(
      indexById(shownEntries),
      indexById(serverEntries.filter((entry) => entry.plotIds.includes(plotId))),
    );
  }
  for (const { id: traitId } of organisation.trials.getTraits(trialId)!) {
    const { byPlot } = await organisation.observations.loadObservations({
      trialId,
      kind: 'measurement',
      traitId,
    });
    const observed = [...byPlot].flatMap(([plotId, list]) =>
      list.map(({ entryId, value }) => `${plotId} ${entryId} ${value}`),
    );
    const expected = serverEntries
      .filter((entry) => entry.traitId === traitId)
      .flatMap((entry) =>
        entry.plotIds.map((plotId) => `${plotId} ${entry.id} ${entry.value ?? null}`),
      );
    assert.deepEqual(observed.sort(), expected.sort());
  }
}

async function assertPhonesAgree({ admin, phones }: Simulation): Promise<void> {
  const sampleCodes: string[] = [];
  for (const trialId of TRIAL_IDS) {
    const { plots, traits } = await admin.getTrial(trialId);
    const serverEntries = await admin.listEntries(trialId);
    sampleCodes.push(...serverEntries.flatMap(({ sample }) => sample?.sampleCode ?? []));
    for (const phone of phones) {
      const openTrial = await phone.organisation.trials.openTrial(trialId);
      assert.deepEqual(
        indexById(openTrial.plots),
        indexById(plots.filter((plot) => !plot.archived)),
      );
      assert.deepEqual(
        indexById(openTrial.traits),
        indexById(traits.filter((trait) => !trait.archived)),
      );
      await assertEntriesShown(
        phone,
        trialId,
        serverEntries,
        plots.map(({ id }) => id),
      );
    }
  }
  assert.equal(new Set(sampleCodes).size, sampleCodes.length, 'A generated sample code repeats');
}

export async function assertFinalState(simulation: Simulation): Promise<void> {
  for (const phone of simulation.phones) {
    const report = phone.crashReports.find(({ error }) => !error.message.includes('ENOSPC'));
    if (report) throw report.error;
    const { waitingCount, failedCount } = phone.organisation.sync.store.getState();
    assert.deepEqual({ waitingCount, failedCount }, { waitingCount: 0, failedCount: 0 });
  }
  await assertSavesStoredOnce(simulation);
  assertNoUnexpectedRevision(simulation);
  await assertPhonesAgree(simulation);
}
