import { computePolygonCentre } from '@plotside/core';
import { listTrials } from '@plotside/mobile/src/services/trial.service';
import { describe, expect, test } from 'vitest';
import { createGridTrial } from '../../../headless/environment.ts';
import {
  dropRequest,
  MINUTE_MS,
  setUpOrganisation,
  setUpPhone,
  TRIAL_ID,
} from './phone-fixture.ts';

const openTrial = (phone) => phone.organisation.trials.openTrial(TRIAL_ID);

describe('a trial', () => {
  test('opens offline exactly as the server holds it', async () => {
    const { phone, admin } = await setUpPhone();
    phone.connectivity.setOnline(false);
    await phone.restartApp();
    const { trial, plots, traits, getPlotIndex } = await openTrial(phone);
    expect({ trial, plots, traits }).toEqual(await admin.getTrial(TRIAL_ID));
    expect(getPlotIndex().findPlotsAt(computePolygonCentre(plots[5].polygon))).toEqual([plots[5]]);
  });

  test('keeps its identity until it is republished, and then hides what was archived', async () => {
    const { phone, admin, clock, trialInput, plotIds } = await setUpPhone();
    const original = await openTrial(phone);
    await phone.saveHeight(1);
    await clock.advanceTime(2 * MINUTE_MS);
    expect(await openTrial(phone)).toBe(original);
    await admin.publishTrial(TRIAL_ID, {
      ...createGridTrial(4, 1),
      traits: trialInput.traits.slice(1, 2),
    });
    await clock.advanceTime(MINUTE_MS);
    const { plots, traits, getPlot, getTrait } = await openTrial(phone);
    expect([plots.length, traits.length]).toEqual([4, 1]);
    expect([getPlot(plotIds.at(-1)).archived, getTrait('height').archived]).toEqual([true, true]);
  });

  test('that is archived stays listed while it has unsent entries', async () => {
    const { phone, admin, clock, trialInput } = await setUpPhone();
    const getList = () =>
      listTrials(
        phone.organisation.trials.store.getState().trials,
        phone.getStatus().unsentCountByTrial,
      );
    phone.interceptRoute('/entries', dropRequest);
    await phone.saveHeight(1);
    await admin.publishTrial(TRIAL_ID, { ...trialInput, archived: true });
    await clock.advanceTime(MINUTE_MS);
    expect(getList()).toMatchObject([{ trial: { archived: true }, unsentCount: 1 }]);
    expect(await admin.listDevices()).toMatchObject([{ unsentEntryCount: 1 }]);
    phone.interceptor = null;
    await clock.advanceTime(2 * MINUTE_MS);
    expect(getList()).toEqual([]);
  });

  test('stays whole when a download of 5,000 plots is cut off, and the next attempt completes', async () => {
    const { phone, admin, clock } = await setUpPhone();
    await admin.publishTrial(TRIAL_ID, createGridTrial(50, 100));
    phone.interceptRoute('/sync/trials', async (request, forward) => {
      const response = await forward(request);
      return { ...response, body: JSON.stringify(response.body).slice(0, 500_000) };
    });
    await clock.advanceTime(MINUTE_MS);
    expect(phone.getStatus().downloadFailure).toBe('unreachable');
    expect((await openTrial(phone)).plots).toHaveLength(12);
    phone.interceptor = null;
    await clock.advanceTime(5_000);
    expect((await openTrial(phone)).plots).toHaveLength(5_000);
    expect(phone.getStatus()).toMatchObject({
      downloadFailure: null,
      lastSuccessAtMs: clock.getTimeMs(),
    });
  });
});

test('queued values keep their meaning when the office renames a trait and changes its categories', async () => {
  const { phone, admin, clock, trialInput } = await setUpPhone();
  await phone.saveEntry({ kind: 'measurement', traitId: 'lodging', value: '2' });
  const traits = [
    { id: 'lodging', name: 'Standing', type: 'categorical', categories: ['9', '5', '1'] },
  ];
  await admin.publishTrial(TRIAL_ID, { ...trialInput, traits });
  await clock.advanceTime(MINUTE_MS);
  expect(await admin.listEntries(TRIAL_ID)).toMatchObject([{ traitId: 'lodging', value: '2' }]);
});

describe('two phones', () => {
  test('that score the same plot offline both show both values, with names', async () => {
    const { phone, members, clock, addPhone } = await setUpPhone();
    const phones = [phone, await addPhone(members[1])];
    for (const [index, { connectivity, saveHeight }] of phones.entries()) {
      connectivity.setOnline(false);
      await saveHeight(index);
      await clock.advanceTime(1_000);
    }
    phones.forEach(({ connectivity }) => connectivity.setOnline(true));
    await clock.advanceTime(MINUTE_MS);
    for (const { getHistory } of phones) {
      expect(await getHistory()).toMatchObject(
        [1, 0].map((value) => ({
          syncState: 'sent',
          revision: { value, recorderName: members[value].displayName },
        })),
      );
    }
  });

  test('whose edits get the same identity, because both clocks are behind, keep both edits', async () => {
    const { phone, admin, clock, addPhone } = await setUpPhone();
    const { id } = await phone.saveHeight(1);
    const phones = [phone, await addPhone()];
    for (const [index, editingPhone] of phones.entries()) {
      editingPhone.clockOffsetMs = -MINUTE_MS;
      await editingPhone.organisation.entries.editEntry(id, { value: index + 2 });
    }
    await clock.advanceTime(2 * MINUTE_MS);
    expect((await admin.listRevisions(id)).map(({ value }) => value)).toEqual([1, 2, 3]);
    for (const { getHistory } of phones) {
      expect(await getHistory()).toMatchObject([{ syncState: 'sent', revision: { value: 3 } }]);
    }
  });
});

test('an entry that arrives before its trait can be edited', async () => {
  const { phone, admin, clock, trialInput, addPhone } = await setUpPhone();
  phone.interceptRoute('/sync/entries', (request, forward) =>
    clock.sleep(10_000).then(() => forward(request)),
  );
  await clock.advanceTime(MINUTE_MS);
  await admin.publishTrial(TRIAL_ID, {
    ...trialInput,
    traits: [{ id: 'new', name: 'New', type: 'numeric' }],
  });
  const { id } = await (await addPhone()).saveHeight(1, { traitId: 'new' });
  await clock.advanceTime(5_000);
  expect((await openTrial(phone)).getTrait('new')).toBeUndefined();
  await phone.organisation.entries.editEntry(id, { value: 2 });
  await clock.advanceTime(1_000);
  expect(await admin.listEntries(TRIAL_ID)).toMatchObject([{ value: 2 }]);
});

test('a later server may add fields to every object of its responses', async () => {
  const { admin, backend, clock, addPhone } = await setUpOrganisation();
  const addField = (key, value) =>
    value?.constructor === Object && key !== 'attributes' ? { ...value, newField: [1] } : value;
  const handleRequest = async (request) => {
    const response = await backend.handleRequest(request);
    return { ...response, body: JSON.stringify(response.body, addField) };
  };
  const phone = await addPhone(undefined, { handleRequest });
  await phone.savePhoto();
  await phone.saveSample('A1');
  await clock.advanceTime(1_000);
  await phone.saveHeight(1);
  const otherPhone = await addPhone(undefined, { handleRequest });
  expect(phone.getCounts()).toEqual({ sent: 3, waiting: 0, failed: 0 });
  expect(new Set((await otherPhone.getHistory()).map(({ revision }) => revision))).toEqual(
    new Set(await admin.listEntries(TRIAL_ID)),
  );
});

test('a download neither confirms nor replaces a queued revision', async () => {
  const { phone, clock } = await setUpPhone();
  const { id } = await phone.saveHeight(1);
  await clock.advanceTime(1_000);
  phone.interceptRoute('/entries', dropRequest);
  await phone.organisation.entries.editEntry(id, { value: 2 });
  await clock.advanceTime(MINUTE_MS);
  expect(await phone.getHistory()).toMatchObject([{ syncState: 'queued', revision: { value: 2 } }]);
});

test('a confirmation from before a restore does not dequeue the entry afterwards', async () => {
  const { phone, clock, admin, backend } = await setUpPhone();
  const backup = backend.createSnapshot();
  phone.interceptRoute('/entries', (request, forward) =>
    forward(request).finally(() => clock.sleep(10_000)),
  );
  await phone.saveHeight(1);
  await clock.advanceTime(1_000);
  backend.restoreSnapshot(backup);
  backend.rotateServerEpoch();
  await phone.organisation.sync.retryNow();
  await clock.advanceTime(MINUTE_MS);
  expect(await admin.listEntries(TRIAL_ID)).toHaveLength(1);
});

test.each([
  [4, null],
  [6, 6 * MINUTE_MS],
  [-6, -6 * MINUTE_MS],
])(
  "a clock %d min from the server's is reported as a skew of %s",
  async (minuteCount, clockSkewMs) => {
    const { phone, clock } = await setUpPhone();
    phone.clockOffsetMs = minuteCount * MINUTE_MS;
    await clock.advanceTime(MINUTE_MS);
    expect(phone.getStatus().clockSkewMs).toBe(clockSkewMs);
  },
);

test('free storage below 500 MB is reported after a photo, also offline', async () => {
  const { phone, clock } = await setUpPhone();
  phone.connectivity.setOnline(false);
  phone.media.freeBytes = 500_000_000;
  await clock.advanceTime(MINUTE_MS);
  expect(phone.getStatus().isStorageLow).toBe(false);
  phone.media.freeBytes -= 1;
  await phone.savePhoto();
  await clock.advanceTime(0);
  expect(phone.getStatus().isStorageLow).toBe(true);
});

test('a preloaded trial opens from memory, unless the preload was aborted', async () => {
  const { phone } = await setUpPhone();
  await phone.launchApp();
  const { trials } = phone.organisation;
  const getCachedTrial = () =>
    phone.services.queryClient.getQueryData(trials.getTrialQuery(TRIAL_ID).queryKey);
  await trials.preloadTrials(AbortSignal.abort());
  expect(getCachedTrial()).toBeUndefined();
  await trials.preloadTrials(new AbortController().signal);
  expect(getCachedTrial()).toBe(await trials.openTrial(TRIAL_ID));
});
