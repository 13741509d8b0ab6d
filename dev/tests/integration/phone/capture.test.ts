import { describe, expect, test } from 'vitest';
import { createHtmlResponse } from '../../../simulation/faults.ts';
import { getRejectionCode, MINUTE_MS, setUpPhone } from './phone-fixture.ts';

describe('a draft', () => {
  test('keeps its first plots and its latest values over a restart, for its recorder only', async () => {
    const { phone, plotIds, members, signIn } = await setUpPhone();
    const draft = phone.createDraft({ kind: 'note', values: { text: 'Slu' } });
    void phone.organisation.drafts.saveDraft(draft);
    await phone.organisation.drafts.saveDraft({
      ...draft,
      plotIds: [plotIds[1]],
      values: { text: 'Slugs' },
    });
    await phone.restartApp();
    expect(phone.getDrafts()).toMatchObject([{ ...draft, values: { text: 'Slugs' } }]);
    await signIn(phone, members[1]);
    expect(phone.getDrafts()).toEqual([]);
    expect(await getRejectionCode(phone.organisation.drafts.discardDraft(draft.entryId))).toBe(
      'not-owner',
    );
  });

  test('does not return when the form writes it during or after the save', async () => {
    const { phone } = await setUpPhone();
    const { saveDraft } = phone.organisation.drafts;
    const draft = phone.createDraft({ kind: 'measurement' });
    await Promise.all([phone.saveHeight(1, { id: draft.entryId }), saveDraft(draft)]);
    await saveDraft(draft);
    await phone.restartApp();
    expect(phone.getDrafts()).toEqual([]);
  });

  test('of an edit is kept until the edit is saved', async () => {
    const { phone } = await setUpPhone();
    const { id } = await phone.saveHeight(1);
    await phone.organisation.drafts.saveDraft(phone.createDraft({ entryId: id, baseRevision: 1 }));
    expect(phone.getDrafts()).toHaveLength(1);
    await phone.organisation.entries.editEntry(id, { value: 2 });
    expect(phone.getDrafts()).toEqual([]);
  });

  test('of an edit follows its entry to another plot, and is deleted with it', async () => {
    const { phone, plotIds, clock } = await setUpPhone();
    const { id } = await phone.savePhoto();
    const draft = phone.createDraft({ entryId: id, baseRevision: 1, values: { text: 'Rust' } });
    const mediaId = await phone.organisation.photos.capturePhoto(draft);
    await phone.organisation.entries.editEntry(id, { plotIds: [plotIds[1]] });
    const expectedDrafts = [{ plotIds: [plotIds[1]], values: draft.values, mediaIds: [mediaId] }];
    expect(phone.getDrafts()).toMatchObject(expectedDrafts);
    await phone.restartApp();
    expect(phone.getDrafts()).toMatchObject(expectedDrafts);

    await phone.organisation.entries.deleteEntry(id);
    await clock.advanceTime(0);
    expect(phone.getDrafts()).toEqual([]);
    expect(phone.media.documents.size).toBe(1);
  });

  test("of an edit is kept when another phone's later edit has a lower revision number", async () => {
    const { phone, clock, addPhone } = await setUpPhone();
    const { id } = await phone.savePhoto();
    const otherPhone = await addPhone();
    await phone.organisation.entries.editEntry(id, { text: 'Rust' });
    await phone.organisation.entries.editEntry(id, { text: 'Leaf rust' });
    await clock.advanceTime(1_000);
    await otherPhone.organisation.entries.editEntry(id, { text: 'Stripe rust' });
    await clock.advanceTime(MINUTE_MS);
    expect(await phone.getHistory()).toMatchObject([{ revision: { revision: 2 } }]);

    const draft = phone.createDraft({ entryId: id, baseRevision: 2 });
    const mediaId = await phone.organisation.photos.capturePhoto(draft);
    expect(phone.getDrafts()).toMatchObject([{ mediaIds: [mediaId] }]);
  });
});

describe('a photo', () => {
  test.each([
    [4032, 3024, 2048, 1536],
    [3000, 4000, 1536, 2048],
    [800, 600, 800, 600],
  ])('of %d × %d px is stored at %d × %d px', async (sensorWidth, sensorHeight, width, height) => {
    const { phone } = await setUpPhone();
    phone.media.sensorSize = { width: sensorWidth, height: sensorHeight };
    await phone.savePhoto();
    expect(phone.media.lastEncodedSize).toEqual({ width, height });
  });

  test('returns with its draft and plot after the system kills the app while the camera is open', async () => {
    const { phone, plotIds, clock } = await setUpPhone();
    const draft = phone.createDraft({ plotIds: [plotIds[4]], values: { caption: 'Rust' } });
    phone.media.onCapture = () => (phone.process.kill(), true);
    void phone.organisation.photos.capturePhoto(draft);
    await phone.process.exited;
    await phone.restartApp();
    await clock.advanceTime(0);
    expect(phone.getDrafts()).toMatchObject([
      { ...draft, mediaIds: [expect.any(String)], isAwaitingCamera: false },
    ]);
    expect([...phone.media.documents.values()]).toEqual([...phone.media.cache.values()]);
  });

  test('recovered after a kill never goes to a draft whose capture a full disk interrupted', async () => {
    const { phone, plotIds, clock } = await setUpPhone();
    const { photos, drafts } = phone.organisation;
    const [first, second] = plotIds.map((plotId) => phone.createDraft({ plotIds: [plotId] }));
    await drafts.saveDraft(second);
    phone.media.onCapture = () => (phone.disk.isFull = true);
    expect(await getRejectionCode(photos.capturePhoto(first))).toBe('storage-full');
    phone.disk.isFull = false;
    phone.clockOffsetMs = -1_000;
    phone.media.onCapture = () => (phone.process.kill(), true);
    void photos.capturePhoto(second);
    await phone.process.exited;
    await phone.restartApp();
    await clock.advanceTime(0);
    expect(phone.getDrafts().filter(({ mediaIds }) => mediaIds.length > 0)).toMatchObject([second]);
  });

  test('is replaced by a retake, kept after a cancelled one, and deleted with its draft', async () => {
    const { phone, clock } = await setUpPhone();
    const { photos, drafts } = phone.organisation;
    const draft = phone.createDraft();
    await photos.capturePhoto(draft);
    const mediaId = await photos.capturePhoto(draft);
    phone.media.onCapture = () => false;
    expect(await photos.capturePhoto(draft)).toBeNull();
    expect(phone.getDrafts()).toMatchObject([{ mediaIds: [mediaId], isAwaitingCamera: false }]);
    expect(phone.media.documents.size).toBe(1);
    await drafts.discardDraft(draft.entryId);
    await clock.advanceTime(0);
    expect(phone.media.documents.size).toBe(0);
  });

  test('survives a discard that follows its save', async () => {
    const { phone, clock } = await setUpPhone();
    const draft = phone.createDraft();
    const mediaIds = [await phone.organisation.photos.capturePhoto(draft)];
    void phone.saveEntry({ id: draft.entryId, kind: 'photo', mediaIds });
    await phone.organisation.drafts.discardDraft(draft.entryId);
    await clock.advanceTime(1_000);
    expect(phone.getCounts()).toEqual({ sent: 1, waiting: 0, failed: 0 });
  });

  test('uploads after an update moves the document directory and clears the cache', async () => {
    const { phone, clock, admin } = await setUpPhone();
    const [mediaId] = (await phone.savePhoto()).mediaIds;
    const [bytes] = phone.media.cache.values();
    phone.media.cache.clear();
    phone.media.documentDirectory = 'file:///moved';
    await phone.restartApp();
    await clock.advanceTime(0);
    expect(await admin.getMedia(mediaId)).toEqual(bytes);
    expect(await phone.runQuery(phone.organisation.photos.getPhotoUriQuery(mediaId))).toMatch(
      'file:///moved/',
    );
  });

  test('saves and uploads when ids, labels and names hold / % " and ü', async () => {
    const { phone, clock, admin, trialInput } = await setUpPhone();
    const name = '1/2 50% "grün"';
    trialInput.layout.features[0].properties.label = name;
    await admin.publishTrial(name, { ...trialInput, traits: [{ id: name, name, type: 'text' }] });
    await clock.advanceTime(MINUTE_MS);
    const { plots, traits } = await phone.organisation.trials.openTrial(name);
    expect(traits[0].name).toBe(name);
    const revision = await phone.savePhoto({
      trialId: name,
      plotIds: [plots.find(({ label }) => label === name).id],
    });
    await clock.advanceTime(1_000);
    expect(await admin.listEntries(name)).toEqual([revision]);
  });

  test("from another phone is downloaded once, and a captive portal's page is not kept", async () => {
    const { phone, clock, addPhone } = await setUpPhone();
    const otherPhone = await addPhone();
    const [mediaId] = (await otherPhone.savePhoto()).mediaIds;
    await clock.advanceTime(MINUTE_MS);
    const getUri = () => phone.runQuery(phone.organisation.photos.getPhotoUriQuery(mediaId));
    phone.interceptor = async () => createHtmlResponse(200);
    expect(await getRejectionCode(getUri())).toBe('photo-unavailable');
    phone.interceptor = null;
    const uri = await getUri();
    expect(phone.media.documents).toEqual(otherPhone.media.documents);
    phone.connectivity.setOnline(false);
    await phone.restartApp();
    expect(await getUri()).toBe(uri);
  });
});

describe('a sample', () => {
  test("gets the device's prefix and a number that never repeats", async () => {
    const { phone } = await setUpPhone();
    const { samplePrefix } = phone.organisation.device;
    expect(await phone.organisation.samples.generateSampleCode()).toBe(`${samplePrefix}-0001`);
    await phone.saveSample(`${samplePrefix}-0002`);
    await phone.restartApp();
    expect(await phone.organisation.samples.generateSampleCode()).toBe(`${samplePrefix}-0003`);
  });

  test('with a duplicate code is reported, in any letter case, and still saves', async () => {
    const { phone } = await setUpPhone();
    const { samples, entries } = phone.organisation;
    const findDuplicate = (entryId) =>
      phone.runQuery(samples.getDuplicateQuery(' bag-ü7 ', entryId));
    const first = await phone.saveSample('BAG-Ü7');
    expect(await findDuplicate(first.id)).toBeNull();
    const second = await phone.saveSample('bag-ü7');
    expect(await findDuplicate(second.id)).toEqual(first);
    await entries.deleteEntry(first.id);
    expect(await findDuplicate(second.id)).toBeNull();
  });

  test("has its type remembered for its recorder's next sample", async () => {
    const { phone, members, signIn } = await setUpPhone();
    await phone.saveSample('A1', 'Soil core');
    await phone.restartApp();
    expect(phone.organisation.samples.getLastSampleType()).toBe('Soil core');
    await signIn(phone, members[1]);
    expect(phone.organisation.samples.getLastSampleType()).toBe('');
  });

  test('shows the status that the office set, also after an edit', async () => {
    const { phone, clock, admin } = await setUpPhone();
    const { id, sample } = await phone.saveSample('A1');
    const getEntry = () => phone.runQuery(phone.organisation.entries.getEntryQuery(id));
    await clock.advanceTime(1_000);
    expect((await getEntry()).sampleStatus).toBe('collected');
    await admin.setSampleStatus(id, 'received');
    await clock.advanceTime(MINUTE_MS);
    await phone.organisation.entries.editEntry(id, { sample: { ...sample, labRequest: 'N' } });
    expect((await getEntry()).sampleStatus).toBe('received');
  });
});
