import { getCalendarDay } from '@plotside/core';
import { loadCaptureSession } from '@plotside/mobile/src/services/capture/capture-session';
import { findNextSubsampleNumber } from '@plotside/mobile/src/services/capture/subsample-numbers';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { createGridTrial, createHeadlessEnvironment } from '../../../headless/environment.ts';

const trialId = 'wheat';
let environment, phone, openTrial, plotIds;

beforeEach(async () => {
  environment = await createHeadlessEnvironment();
  await environment.admin.publishTrial(trialId, createGridTrial(3, 1));
  phone = await environment.createUnlockedPhone();
  openTrial = await phone.organisation.trials.openTrial(trialId);
  plotIds = openTrial.plots.map((plot) => plot.id);
});
afterEach(() => environment.dispose());

function loadSession(request) {
  const { organisation } = phone;
  const context = {
    organisation,
    trialId,
    recorderId: organisation.session.store.getState().recorder.id,
    stickyTrait: openTrial.getTrait('ear-length'),
    today: getCalendarDay(phone.clock.getTimeMs()),
  };
  return loadCaptureSession(context, request);
}

async function saveEntry(fields) {
  const { entries } = phone.organisation;
  const { revision } = await entries.saveEntry({
    id: entries.createEntryId(),
    trialId,
    plotIds,
    ...fields,
  });
  return revision.id;
}

test('a draft is resumed only for its own kind, plots and recorder', async () => {
  const entryId = phone.organisation.entries.createEntryId();
  const values = { text: 'Hail' };
  await phone.organisation.drafts.saveDraft({ entryId, trialId, plotIds, kind: 'note', values });

  expect(await loadSession({ kind: 'note', plotIds: plotIds.toReversed() })).toMatchObject({
    entryId,
    draftValues: values,
  });
  expect((await loadSession({ kind: 'note', plotIds: plotIds.slice(1) })).entryId).not.toBe(
    entryId,
  );
  expect((await loadSession({ kind: 'photo', plotIds })).entryId).not.toBe(entryId);
  await environment.signIn(phone, environment.members[1]);
  expect((await loadSession({ kind: 'note', plotIds })).entryId).not.toBe(entryId);
  expect(await loadSession({ entryId })).toBeNull();
});

test('a measurement draft is not resumed in place of the chosen trait', async () => {
  const entryId = phone.organisation.entries.createEntryId();
  const draft = { entryId, trialId, plotIds, kind: 'measurement' };
  const request = { kind: 'measurement', plotIds };

  await phone.organisation.drafts.saveDraft({ ...draft, values: { traitId: 'height' } });
  expect((await loadSession(request)).entryId).not.toBe(entryId);
  await phone.organisation.drafts.saveDraft({ ...draft, values: { traitId: 'ear-length' } });
  expect((await loadSession(request)).entryId).toBe(entryId);
});

test('an untouched sample form keeps its generated code over a restart', async () => {
  const { entryId, initialValues } = await loadSession({ kind: 'sample', plotIds });
  await phone.launchApp();
  await environment.signIn(phone);
  expect(await loadSession({ kind: 'sample', plotIds })).toMatchObject({
    entryId,
    draftValues: initialValues,
  });
});

test('the draft of an entry that another phone moved and deleted names the plot that it saves to', async () => {
  const entryId = await saveEntry({ kind: 'note', text: 'Hail' });
  const draft = { entryId, trialId, plotIds, kind: 'note', values: {}, baseRevision: 1 };
  await phone.organisation.drafts.saveDraft(draft);
  const { entries } = (await environment.createUnlockedPhone()).organisation;
  await entries.editEntry(entryId, { plotIds: [plotIds[1]] });
  await entries.deleteEntry(entryId);
  await environment.clock.advanceTime(60_000);
  expect((await loadSession({ entryId })).plotIds).toEqual([plotIds[1]]);
});

test('the draft of an edit never takes the place of a new entry', async () => {
  const entryId = await saveEntry({ kind: 'note', text: 'Hail' });
  const values = { text: 'Hail damage' };
  await phone.organisation.drafts.saveDraft({
    entryId,
    trialId,
    plotIds,
    kind: 'note',
    values,
    baseRevision: 1,
  });

  expect(await loadSession({ kind: 'note', plotIds })).toMatchObject({
    original: null,
    draftValues: undefined,
  });
  expect(await loadSession({ entryId })).toMatchObject({
    initialValues: { text: 'Hail' },
    draftValues: values,
  });
});

test('no form opens without a plot, for a deleted entry or for a colleague’s', async () => {
  const entryId = await saveEntry({ kind: 'note', text: 'Hail' });
  const deletedEntryId = await saveEntry({ kind: 'note', text: 'Frost' });
  await phone.organisation.entries.deleteEntry(deletedEntryId);

  expect(await loadSession({ kind: 'note', plotIds: [] })).toBeNull();
  expect(await loadSession({ entryId: deletedEntryId })).toBeNull();
  await environment.signIn(phone, environment.members[1]);
  expect(await loadSession({ entryId })).toBeNull();
});

test('a measurement starts at the first subsample that is missing today', async () => {
  const getSubsampleNumber = async (targetPlotIds) =>
    (await loadSession({ kind: 'measurement', plotIds: targetPlotIds })).initialValues
      .subsampleNumber;
  for (const subsampleNumber of [1, 2, 4]) {
    await saveEntry({
      kind: 'measurement',
      plotIds: [plotIds[0]],
      traitId: 'ear-length',
      value: 90,
      subsampleNumber,
    });
  }

  expect(await getSubsampleNumber([plotIds[0]])).toBe(3);
  expect(await getSubsampleNumber(plotIds)).toBe(1);
  phone.clockOffsetMs = 2 * 24 * 3600_000;
  expect(await getSubsampleNumber([plotIds[0]])).toBe(1);
});

test.each([
  { recordedNumbers: [], currentNumber: 1, expectedNumber: 2 },
  { recordedNumbers: [1, 2, 3], currentNumber: 2, expectedNumber: 4 },
  { recordedNumbers: [1, 2, 4, 5], currentNumber: 3, expectedNumber: null },
  { recordedNumbers: [1, 2, 3, 4, 5], currentNumber: 1, expectedNumber: 2 },
  { recordedNumbers: [1, 2, 3, 4, 5], currentNumber: 5, expectedNumber: null },
])(
  'with subsamples $recordedNumbers recorded, the one after $currentNumber is $expectedNumber',
  async ({ recordedNumbers, currentNumber, expectedNumber }) => {
    const subject = { trialId, kind: 'measurement', traitId: 'ear-length' };
    for (const subsampleNumber of recordedNumbers) {
      await saveEntry({ ...subject, value: 90, subsampleNumber });
    }
    const { byPlot } = await phone.organisation.observations.loadObservations(subject);
    const visit = {
      trait: openTrial.getTrait(subject.traitId),
      plotIds,
      today: getCalendarDay(phone.clock.getTimeMs()),
    };
    expect(findNextSubsampleNumber(byPlot, visit, currentNumber)).toBe(expectedNumber);
  },
);

test('the sample form still opens on a full disk, without a generated code', async () => {
  phone.disk.isFull = true;
  expect((await loadSession({ kind: 'sample', plotIds })).initialValues).toEqual({
    sampleCode: '',
    sampleType: '',
    labRequest: '',
    status: 'collected',
  });
});
