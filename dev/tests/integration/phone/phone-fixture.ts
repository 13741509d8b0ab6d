import { getServiceErrorCode } from '@plotside/mobile/src/services/service-error';
import { onTestFinished } from 'vitest';
import { createGridTrial, createHeadlessEnvironment } from '../../../headless/environment.ts';

export const TRIAL_ID = 'wheat';
export const HEIGHT = { trialId: TRIAL_ID, kind: 'measurement', traitId: 'height' };
export const MINUTE_MS = 60_000;

export const dropRequest = () => Promise.reject(new Error('Connection reset'));
export const hangRequest = () => new Promise(() => undefined);
export const getRejectionCode = (promise) => promise.then(() => 'resolved', getServiceErrorCode);
export const getAccessLevel = (phone) => phone.services.accessStore.getState().level;

/** An organisation with a published trial of 12 plots. */
export async function setUpOrganisation(options) {
  const environment = await createHeadlessEnvironment(options);
  onTestFinished(environment.dispose);
  const trialInput = createGridTrial(4, 3);
  await environment.admin.publishTrial(TRIAL_ID, trialInput);
  const plotIds = (await environment.admin.getTrial(TRIAL_ID)).plots.map(({ id }) => id);

  /** An unlocked phone, with shorthands for what its screens do. */
  async function addPhone(member, phoneOptions) {
    const phone = await environment.createUnlockedPhone(member, phoneOptions);
    const runQuery = (query) => phone.services.queryClient.query(query);
    const createDraft = (fields) => ({
      entryId: environment.random.createUuid(),
      trialId: TRIAL_ID,
      plotIds: [plotIds[0]],
      kind: 'photo',
      values: {},
      ...fields,
    });
    async function saveEntry(fields) {
      const { entries } = phone.organisation;
      const entry = {
        id: entries.createEntryId(),
        trialId: TRIAL_ID,
        plotIds: [plotIds[0]],
        ...fields,
      };
      return (await entries.saveEntry(entry)).revision;
    }
    return Object.assign(phone, {
      runQuery,
      createDraft,
      saveEntry,
      saveHeight: (value, fields) => saveEntry({ ...HEIGHT, value, ...fields }),
      saveSample: (sampleCode, sampleType = 'Leaf') =>
        saveEntry({ kind: 'sample', sample: { sampleCode, sampleType, status: 'collected' } }),
      savePhoto: async (fields) => {
        const draft = createDraft(fields);
        const mediaId = await phone.organisation.photos.capturePhoto(draft);
        return saveEntry({ id: draft.entryId, kind: 'photo', mediaIds: [mediaId], ...fields });
      },
      getHistory: (plotId = plotIds[0]) =>
        runQuery(phone.organisation.entries.getPlotHistoryQuery(TRIAL_ID, plotId)),
      getDrafts: () => phone.organisation.drafts.store.getState().drafts,
      getStatus: () => phone.organisation.sync.store.getState(),
      getCounts: () => {
        const { sentCount, waitingCount, failedCount } = phone.getStatus();
        return { sent: sentCount, waiting: waitingCount, failed: failedCount };
      },
      getUnsent: async () =>
        (await phone.organisation.sync.unsentEntriesQuery.queryFn({ pageParam: 0 })).entries,
      getUploads: () =>
        phone.requests.filter(({ method, url }) => method !== 'GET' && url !== '/devices'),
      getBatchSizes: () =>
        phone.requests
          .filter(({ url }) => url.startsWith('/entries'))
          .map(({ body }) => JSON.parse(body).entries?.length ?? 1),
      interceptRoute: (urlPrefix, interceptor) => {
        phone.interceptor = (request, forward) =>
          (request.url.startsWith(urlPrefix) ? interceptor : forward)(request, forward);
      },
      restartApp: async () => {
        await phone.launchApp();
        await environment.signIn(phone, member);
      },
    });
  }

  return { ...environment, trialInput, plotIds, addPhone };
}

export async function setUpPhone() {
  const organisation = await setUpOrganisation();
  return { ...organisation, phone: await organisation.addPhone() };
}
