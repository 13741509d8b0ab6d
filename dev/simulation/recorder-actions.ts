import type { EntryValue, Revision, Trait } from '@plotside/core';
import type {
  EntryChange,
  EntryEdit,
  NewEntry,
  SavedChange,
} from '@plotside/mobile/src/services/entries/revision-builder';
import type { HeadlessPhone } from '../headless/phone.ts';
import { createCheckedWriter } from './checked-writer.ts';
import { drawEvent, type Simulation } from './simulation-state.ts';

/** Performs one action of the recorder who is signed in on `phone`. */
export async function performRecorderAction(
  simulation: Simulation,
  phone: HeadlessPhone,
): Promise<void> {
  const { random, ledger } = simulation;
  const { trials, entries, drafts, photos, samples, observations, session, sync } =
    phone.organisation;
  const { saveChanges, undoChanges } = createCheckedWriter(simulation, phone);
  const trialId = random.drawItem(trials.store.getState().trials).id;
  const { plots, traits, getTrait } = await trials.openTrial(trialId);

  const drawText = (): string => `Text "ü/%" ${random.drawInteger(0, 1_000_000)}`;
  const drawPlotIds = (): string[] => [
    ...new Set(Array.from({ length: random.drawItem([1, 1, 3]) }, () => random.drawItem(plots).id)),
  ];

  function drawValue({ type, categories }: Trait): EntryValue {
    if (type === 'numeric') return random.drawInteger(-100, 1_500) / 10;
    if (type === 'date') return `2026-06-${random.drawInteger(10, 30)}`;
    return categories ? random.drawItem(categories) : drawText();
  }

  function createEntry(fields: Partial<NewEntry> & Pick<NewEntry, 'kind'>): Promise<SavedChange[]> {
    const entry = { id: entries.createEntryId(), trialId, plotIds: drawPlotIds(), ...fields };
    return saveChanges([{ type: 'create', entry }]);
  }

  async function saveMeasurement(): Promise<SavedChange[]> {
    const trait = random.drawItem(traits);
    await observations.loadObservations({ trialId, kind: 'measurement', traitId: trait.id });
    const result = random.drawBoolean(0.1)
      ? { missingReason: 'Lodged' }
      : { value: drawValue(trait) };
    return createEntry({ kind: 'measurement', traitId: trait.id, ...result });
  }

  async function saveSample(): Promise<void> {
    const sampleCode = await samples.generateSampleCode();
    await createEntry({
      kind: 'sample',
      sample: { sampleCode, sampleType: 'Leaf', status: 'collected' },
    });
  }

  async function finishDraft(): Promise<void> {
    const [draft] = drafts.store.getState().drafts;
    if (!draft || draft.isAwaitingCamera) return;
    const { entryId: id, plotIds, mediaIds } = draft;
    if (mediaIds.length === 0) await drafts.discardDraft(id);
    else await createEntry({ id, trialId: draft.trialId, plotIds, mediaIds, kind: 'photo' });
  }

  async function takePhoto(isKilled: boolean): Promise<void> {
    const entryId = entries.createEntryId();
    const plotIds = drawPlotIds();
    const recorderId = session.requireRecorder().id;
    phone.media.onCapture = (bytes) => {
      ledger.photos.set(entryId, { bytes, plotIds, recorderId });
      if (isKilled) phone.process.kill();
      return true;
    };
    await photos.capturePhoto({ entryId, trialId, plotIds, kind: 'photo', values: {} });
    await finishDraft();
  }

  async function readOwnEntries(): Promise<Revision[]> {
    const query = entries.getPlotHistoryQuery(trialId, random.drawItem(plots).id);
    const history = await phone.services.queryClient.query(query);
    for (const { revision, syncState } of history)
      if (syncState === 'sent') ledger.assertStored(revision);
    const { id } = session.requireRecorder();
    return history.map(({ revision }) => revision).filter(({ recorderId }) => recorderId === id);
  }

  function drawEdit({ traitId }: Revision): EntryEdit {
    const trait = traitId && getTrait(traitId);
    return trait ? { value: drawValue(trait) } : { text: drawText() };
  }

  async function changeEntries(
    maxCount: number,
    createChange: (revision: Revision) => EntryChange,
  ): Promise<SavedChange[]> {
    return saveChanges((await readOwnEntries()).slice(0, maxCount).map(createChange));
  }

  const editEntry = (): Promise<SavedChange[]> =>
    changeEntries(1, (revision) => ({
      type: 'edit',
      entryId: revision.id,
      edit: drawEdit(revision),
    }));

  await drawEvent<() => Promise<unknown>>(simulation, {
    measurement: [8, saveMeasurement],
    note: [2, () => createEntry({ kind: 'note', text: drawText() })],
    sample: [2, saveSample],
    photo: [4, () => takePhoto(false)],
    'app killed with the camera open': [1, () => takePhoto(true)],
    'draft resumed': [2, finishDraft],
    edit: [7, editEntry],
    deletion: [2, () => changeEntries(1, ({ id }) => ({ type: 'delete', entryId: id }))],
    move: [
      2,
      () =>
        changeEntries(3, ({ id }) => ({
          type: 'edit',
          entryId: id,
          edit: { plotIds: drawPlotIds() },
        })),
    ],
    undo: [2, async () => undoChanges(await random.drawItem([saveMeasurement, editEntry])())],
    'retry now': [1, sync.retryNow],
    'recorder switched': [1, async () => session.lock()],
  })();
}
