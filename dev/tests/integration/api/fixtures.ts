import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { computeTileRanges, listTiles } from '@plotside/core';
import { createMbtiles } from '../../../seed/basemap.ts';
import { createOrganisation } from '../../../support/api-process.ts';
import {
  createJpeg,
  createSender,
  createTestOrganisation,
  createTrialBody,
} from '../contract/fixtures.ts';

export const POLL_OPTIONS = { timeout: 60_000 };
export const SERVER_FIXTURES_DIRECTORY = path.join(import.meta.dirname, '../../../fixtures/server');

/** Creates an organisation with a member, a phone and a trial on `api`, which has `url` and `database`. */
export async function createTenant(api, name = 'Fenmoor') {
  const organisation = await createTestOrganisation(
    { url: api.url, createOrganisation: () => createOrganisation(api.database.url, { name }) },
    name,
  );
  return { ...organisation, trial: await organisation.publishTrial() };
}

export async function findTrialTile({ admin, trial }) {
  const { bbox } = (await admin.getTrial(trial.id)).trial;
  return listTiles(computeTileRanges(bbox, 20, 20))[0];
}

/** Adds one object of every kind to `tenant`, each with `marker` in its content. */
export async function populateTenant(tenant, marker) {
  const { admin, phone, trial, member } = tenant;
  await admin.publishTrial(
    trial.id,
    createTrialBody({ name: marker, season: marker, crop: marker }),
  );
  await admin.updateMember(member.id, { displayName: marker });
  const bytes = Buffer.concat([createJpeg(), Buffer.from(marker)]);
  const tile = await findTrialTile(tenant);
  await admin.uploadBasemap(trial.id, createMbtiles({}, [{ ...tile, bytes }]));
  const mediaId = randomUUID();
  await phone.uploadMedia(mediaId, bytes);
  const entries = [
    { kind: 'sample', sample: { sampleCode: marker, sampleType: 'Leaf', status: 'collected' } },
    { kind: 'photo', mediaIds: [mediaId], text: marker },
    { kind: 'note', text: marker },
    {},
  ].map((fields) => trial.createRevision({ ...fields, recorderName: marker }));
  await phone.uploadRevisions(entries);
  await admin.setSampleStatus(entries[0].id, 'dispatched');
  return { tile, mediaId, entries };
}

export function listStoredFiles(directory) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .sort();
}

/** Sends a request's headers and leaves its body to the caller. */
export function openRequest(baseUrl, route, credential, headers) {
  const [method, urlPath] = route.split(' ');
  const stream = request(baseUrl + urlPath, {
    method,
    headers: { authorization: `Bearer ${credential}`, ...headers },
  });
  // Tests destroy unfinished requests, which emits an error.
  stream.on('error', () => {}).flushHeaders();
  const response = new Promise((resolve) => stream.on('response', resolve)).then(
    async (message) => ({
      status: message.statusCode,
      body: await json(message),
    }),
  );
  return { stream, response };
}

/** One body that passes the validation of every route, since each ignores unknown fields. */
export function createUniversalBody(trial) {
  return {
    ...createTrialBody(),
    ...trial.createRevision(),
    entries: [trial.createRevision()],
    displayName: 'Changed name',
    active: false,
    status: 'received',
    code: 'AAAAAAAA',
    email: 'someone@example.org',
    password: 'a sufficiently long password',
  };
}

/** Maps each of `urlPaths` to its response body, in base64 if it is binary. */
export async function readResponses(baseUrl, { apiKey, deviceToken }, urlPaths) {
  const responses = {};
  for (const urlPath of urlPaths) {
    const send = createSender(baseUrl, urlPath.startsWith('/admin') ? apiKey : deviceToken);
    const { body } = await send(`GET ${urlPath}`);
    responses[urlPath] = Buffer.isBuffer(body) ? body.toString('base64') : body;
  }
  return responses;
}
