import { computeDistanceM } from '@plotside/core';
import { computeOfflineMapStatus } from '@plotside/mobile/src/services/map/offline-map-status';
import { createOfflineMapService } from '@plotside/mobile/src/services/map/offline-map.service';
import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, expect, it } from 'vitest';

const BASEMAP = {
  version: 'a',
  minZoom: 16,
  maxZoom: 20,
  bounds: [-1, 51, 1, 53],
  offlineBytes: 900,
};
const TRIAL = { id: 'wheat', bbox: [0, 52, 0.001, 52.001], basemap: BASEMAP, archived: false };
const COMPLETE_STATUS = { completedRatio: 1, storedBytes: 900, isComplete: true };

let packs;
let packCount;

async function createService({ orgId = 'org', freeBytes = 1e9, trials = [TRIAL] } = {}) {
  const service = createOfflineMapService({
    apiUrl: 'https://api.test',
    device: { orgId, token: 'token' },
    getFreeBytes: async () => freeBytes,
    reportError: (error) => expect.unreachable(String(error)),
    offlinePacks: {
      listPacks: async () => [...packs.values()],
      deletePack: async (id) => void packs.delete(id),
      async createPack(request) {
        const id = String(++packCount);
        packs.set(id, { id, request, metadata: request.metadata, isComplete: false });
        return id;
      },
    },
  });
  await service.loadPacks(trials);
  return {
    ...service,
    getStatus: (trial = TRIAL) => computeOfflineMapStatus(service.store.getState(), trial),
  };
}

async function startDownload(service, trial = TRIAL) {
  const completion = service.downloadMap(trial);
  await setImmediate();
  const pack = packs.get(String(packCount));
  const reportStatus = (status) => pack.request.onProgress(Object.assign(pack, status));
  return { request: pack.request, reportStatus, completion };
}

async function completeDownload(service, trial = TRIAL) {
  const { reportStatus, completion } = await startDownload(service, trial);
  reportStatus(COMPLETE_STATUS);
  await completion;
}

beforeEach(() => {
  packs = new Map();
  packCount = 0;
});

describe('a map download', () => {
  it('covers the trial plus 200 m, with the token limited to the tile routes', async () => {
    const { request } = await startDownload(await createService());
    expect(computeDistanceM([0, 52], [0, request.bounds[1]])).toBeCloseTo(200);
    expect(request.credentials).toEqual({ urlPrefix: 'https://api.test/tiles/', token: 'token' });
  });

  it('reports progress, and leaves nothing behind when cancelled', async () => {
    const service = await createService();
    const { reportStatus, completion } = await startDownload(service);
    reportStatus({ completedRatio: 0.4, storedBytes: 300, isComplete: false });
    expect(service.getStatus()).toMatchObject({ kind: 'downloading', downloadRatio: 0.4 });
    service.cancelDownload(TRIAL.id);
    await completion;
    reportStatus({ completedRatio: 0.5, storedBytes: 400, isComplete: false });
    expect(service.getStatus()).toMatchObject({ kind: 'missing', failure: null });
    expect(packs.size).toBe(0);
  });

  it('is not ready if it completed without tiles, as behind a captive portal', async () => {
    const service = await createService();
    const { reportStatus, completion } = await startDownload(service);
    reportStatus({ ...COMPLETE_STATUS, storedBytes: 0 });
    await completion;
    expect(service.getStatus()).toMatchObject({ kind: 'missing', failure: 'network' });
  });

  it('is refused when it would leave no room for entries', async () => {
    const service = await createService({ freeBytes: 50e6 });
    await service.downloadMap(TRIAL);
    expect(service.getStatus()).toMatchObject({ kind: 'missing', failure: 'storage' });
    expect(packCount).toBe(0);
  });

  it('is discarded on the next start if the app died during it', async () => {
    await startDownload(await createService());
    expect((await createService()).getStatus().kind).toBe('missing');
    expect(packs.size).toBe(0);
  });
});

describe('a downloaded map', () => {
  it('is visible only to its organisation, and survives the other one', async () => {
    await completeDownload(await createService());
    expect((await createService({ orgId: 'other' })).getStatus().kind).toBe('missing');
    expect((await createService()).getStatus()).toMatchObject({ kind: 'ready', storedBytes: 900 });
  });

  it.each([
    ['the imagery is replaced', { basemap: { ...BASEMAP, version: 'b' } }],
    ['the trial grows', { bbox: [0, 52, 0.002, 52.001] }],
  ])('is outdated when %s, and is kept until a new download completes', async (_change, fields) => {
    const changedTrial = { ...TRIAL, ...fields };
    const service = await createService();
    await completeDownload(service);
    const { request, completion } = await startDownload(service, changedTrial);
    request.onError(new Error('Connection reset'));
    await completion;
    expect(service.getStatus(changedTrial)).toMatchObject({ kind: 'outdated', failure: 'network' });
    expect([...packs.keys()]).toEqual(['1']);

    await completeDownload(service, changedTrial);
    expect(service.getStatus(changedTrial).kind).toBe('ready');
    expect([...packs.keys()]).toEqual(['3']);
  });

  it('frees its storage once its trial is archived', async () => {
    await completeDownload(await createService());
    await createService({ trials: [{ ...TRIAL, archived: true }] });
    expect(packs.size).toBe(0);
  });
});
