import * as queueQueries from '@plotside/mobile/src/database/queue-queries';
import * as apiService from '@plotside/mobile/src/services/api.service';
import * as revisionBuilder from '@plotside/mobile/src/services/entries/revision-builder';
import { afterEach, expect, test, vi } from 'vitest';
import { runSimulation } from '../../simulation/run-simulation.ts';

const MAX_RUN_COUNT = 50;

function replaceFunction(module, name, createReplacement) {
  const replacement = createReplacement(module[name]);
  vi.spyOn(module, name).mockImplementation(replacement);
}

function replaceUpload(createReplacement) {
  replaceFunction(apiService, 'createApiService', (createApiService) => (context) => {
    const api = createApiService(context);
    return { ...api, uploadRevisions: createReplacement(api.uploadRevisions, context) };
  });
}

const MUTATIONS = {
  'a queue that is kept only in memory': () =>
    replaceFunction(queueQueries, 'upsertQueueRows', () => async () => undefined),
  'a network error that counts as sent': () =>
    replaceUpload((upload) => async (token, revisions) => {
      const result = await upload(token, revisions);
      if (result.failure?.kind !== 'network') return result;
      return { isOk: true, data: revisions.map(() => ({ status: 'stored' })) };
    }),
  'a retry that copies an entry under a new id': () =>
    replaceUpload((upload, { random }) => async (token, revisions) => {
      const result = await upload(token, revisions);
      if (!result.isOk && revisions[0].kind === 'measurement') {
        await upload(token, [{ ...revisions[0], id: random.createUuid() }]);
      }
      return result;
    }),
  'an edit that drops gathered plots': () =>
    replaceFunction(revisionBuilder, 'buildRevision', (buildRevision) => (change, ...rest) => {
      const revision = buildRevision(change, ...rest);
      if (change.type !== 'edit' || change.edit.plotIds) return revision;
      return { ...revision, plotIds: revision.plotIds.slice(0, 1) };
    }),
};

async function runSeeds() {
  for (let seed = 1; seed <= MAX_RUN_COUNT; seed++) await runSimulation(seed);
}

afterEach(() => vi.restoreAllMocks());

test.each(Object.entries(MUTATIONS))('the simulation detects %s', async (_name, applyMutation) => {
  applyMutation();
  await expect(runSeeds()).rejects.toMatchObject({
    message: expect.stringMatching(/SEED=\d+/),
    cause: { name: 'AssertionError' },
  });
});
