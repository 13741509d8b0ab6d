import { ENROLMENT_LIFETIME_MS } from '@plotside/core';
import Fastify from 'fastify';
import { afterAll, beforeAll, describe } from 'vitest';
import { createStandInPlugin } from '../../../backend/fastify-plugin.ts';
import { createStandInBackend } from '../../../backend/stand-in-backend.ts';
import { createOrganisation, runCli } from '../../../support/api-process.ts';
import { startTemporaryApi } from '../../../support/api-temporary.ts';
import { defineAccessTests } from './access.suite.ts';
import { defineClientTests } from './clients.suite.ts';
import { defineEnrolmentTests } from './enrolment.suite.ts';
import { defineEntryTests } from './entries.suite.ts';
import { defineEntrySyncTests } from './entry-sync.suite.ts';
import { defineFileTests } from './files.suite.ts';
import { defineInvalidInputTests } from './invalid-input.suite.ts';
import { defineTrialTests } from './trials.suite.ts';
import { createTestOrganisation } from './fixtures.ts';

async function startStandIn() {
  let clockOffsetMs = 0;
  const backend = createStandInBackend({ getNowMs: () => Date.now() + clockOffsetMs });
  const server = Fastify({ forceCloseConnections: true });
  await server.register(createStandInPlugin(backend));
  return {
    ...backend,
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    expireEnrolments: () => (clockOffsetMs += ENROLMENT_LIFETIME_MS),
    dispose: () => server.close(),
  };
}

async function startApi() {
  const { url, database, dispose } = await startTemporaryApi();
  return {
    url,
    createOrganisation: (name) => createOrganisation(database.url, { name }),
    rotateServerEpoch: () => runCli(['rotate-server-epoch'], { DATABASE_URL: database.url }),
    expireEnrolments: () =>
      database.queryRows("UPDATE devices SET expires_at = expires_at - interval '15 minutes'"),
    dispose,
  };
}

describe.each([
  ['the stand-in', startStandIn],
  ['the real API', startApi],
])('%s', (_backendName, startBackend) => {
  // The suites destructure these objects when they are defined, so `beforeAll` fills them in place.
  const context = { backend: {}, organisation: {}, otherOrganisation: {} };

  beforeAll(async () => {
    const backend = Object.assign(context.backend, await startBackend());
    Object.assign(context.organisation, await createTestOrganisation(backend, 'Fenmoor'));
    Object.assign(context.otherOrganisation, await createTestOrganisation(backend, 'Highfield'));
  });
  afterAll(() => context.backend.dispose?.());

  describe('access', () => defineAccessTests(context));
  describe('enrolment', () => defineEnrolmentTests(context));
  describe('entries', () => defineEntryTests(context));
  describe('entry download', () => defineEntrySyncTests(context));
  describe('media and tiles', () => defineFileTests(context));
  describe('invalid input', () => defineInvalidInputTests(context));
  describe('trials and members', () => defineTrialTests(context));
  describe('other HTTP clients', () => defineClientTests(context));
});
