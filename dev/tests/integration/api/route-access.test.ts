import { afterAll, describe, expect, test } from 'vitest';
import { createMbtiles } from '../../../seed/basemap.ts';
import { createJpeg, createSender } from '../contract/fixtures.ts';
import { createTenant, createUniversalBody, populateTenant } from './fixtures.ts';
import {
  createBearerCredential,
  getExpectedCredentialKind,
  startInventoriedApi,
} from './route-inventory.ts';

const PUBLIC_ROUTES = [
  /^GET \/health$/,
  /^GET \/openapi\.json$/,
  /^POST \/devices$/,
  /^(GET|POST) \/roster\/sign-in$/,
  /^GET \/roster\/assets\//,
];
const MARKER = 'Confidential';

const api = await startInventoriedApi();
afterAll(api.dispose);

const [owner, outsider] = await Promise.all([createTenant(api, MARKER), createTenant(api)]);
const { tile, mediaId, entries } = await populateTenant(owner, MARKER);
const { basemap } = (await owner.admin.getTrial(owner.trial.id)).trial;
const ownerContentPattern = new RegExp(`${MARKER}|${basemap.version}`);
const revokedPhone = await owner.enrolPhone();
await owner.admin.revokeDevice(revokedPhone.deviceId);
const { body: enrolment } = await createSender(api.url)('POST /devices', {});
await owner.admin.approveDevice(enrolment.code);
const ownerRows = await api.database.queryRows(
  `WITH device AS (UPDATE devices SET name = $2 WHERE org_id = $1),
    api_key AS (UPDATE api_keys SET name = $2 WHERE org_id = $1 RETURNING id),
    administrator AS (UPDATE administrators SET email = $2 WHERE org_id = $1 RETURNING id)
  SELECT id FROM api_key UNION SELECT id FROM administrator`,
  [owner.orgId, MARKER],
);
const ownerIds = [
  owner.orgId,
  owner.trial.id,
  owner.trial.plots[0].id,
  owner.member.id,
  owner.phone.deviceId,
  entries[0].id,
  mediaId,
  ...ownerRows.map(({ id }) => id),
];
const revokedKeyTenant = await createTenant(api);
await api.database.queryRows('UPDATE api_keys SET revoked_at = now() WHERE org_id = $1', [
  revokedKeyTenant.orgId,
]);

const FILE_BODIES = {
  'PUT /media/:id': { body: createJpeg(), contentType: 'image/jpeg' },
  'PUT /admin/trials/:id/basemap': {
    body: createMbtiles({}, [{ ...tile, bytes: createJpeg() }]),
    contentType: 'application/octet-stream',
  },
};

/** Calls `route` with a valid body, with `id` in its path and the owner's trial in its query. */
function callWithId(route, credential, id) {
  return api.callRoute(route, credential, {
    getParameter: (name) => tile[name] ?? id,
    query: `${route.url.startsWith('/brapi') ? 'studyDbId' : 'trialId'}=${owner.trial.id}`,
    body: createUniversalBody(owner.trial),
    ...FILE_BODIES[route.name],
  });
}

async function createCredentials(tenant) {
  return {
    device: createBearerCredential(tenant.phone.token),
    apiKey: createBearerCredential(tenant.apiKey),
    session: await api.createSessionCredential(tenant.orgId),
  };
}

function isDenied({ status, location }) {
  return status === 401 || Boolean(location?.startsWith('/roster/sign-in'));
}

const tables = await api.database.queryRows(
  "SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'org_id'",
);

function readOwnerRows() {
  const selects = tables.map(({ name }) => `SELECT ${name}::text FROM ${name} WHERE org_id = $1`);
  return api.database.queryRows(`${selects.join(' UNION ALL ')} ORDER BY 1`, [owner.orgId]);
}

const protectedRoutes = api.routes.filter(
  ({ name }) => !PUBLIC_ROUTES.some((pattern) => pattern.test(name)),
);
const ownerCredentials = await createCredentials(owner);

describe.each(protectedRoutes)('$name', (route) => {
  const expectedKind = getExpectedCredentialKind(route);

  test('is closed to a missing, revoked or wrong kind of credential', async () => {
    const { [expectedKind]: expectedCredential, ...otherKinds } = ownerCredentials;
    const { session } = ownerCredentials;
    const credentials = {
      ...otherKinds,
      none: {},
      unknownToken: createBearerCredential(`${owner.phone.token}x`),
      sessionAsBearer: createBearerCredential(session.token),
      revokedKey: createBearerCredential(revokedKeyTenant.apiKey),
      revokedDevice: createBearerCredential(revokedPhone.token),
      enrolmentSecret: createBearerCredential(enrolment.enrolmentSecret),
    };
    // A valid CSRF token, so that only authentication can be what refuses a form.
    const csrfCookie = session.headers.cookie.replace(session.token, '');
    for (const [name, { headers }] of Object.entries(credentials)) {
      const credential = { fields: session.fields, headers: { cookie: csrfCookie, ...headers } };
      const response = await callWithId(route, credential, owner.phone.deviceId);
      // These two may read their own device's state, and find no other device.
      if (route.url === '/devices/:id' && ['revokedDevice', 'enrolmentSecret'].includes(name)) {
        expect(response.status, name).toBe(404);
      } else {
        expect(response, name).toSatisfy(isDenied);
      }
    }
  });

  test('neither reveals nor changes another organisation’s data', async () => {
    const credential = (await createCredentials(outsider))[expectedKind];
    const rowsBefore = await readOwnerRows();
    for (const id of route.url.includes(':') ? ownerIds : ['']) {
      const { status, text } = await callWithId(route, credential, id);
      expect(status).toBeLessThan(500);
      expect([401, 403]).not.toContain(status);
      expect(text).not.toMatch(ownerContentPattern);
    }
    expect(await readOwnerRows()).toEqual(rowsBefore);
  });
});

test('the same requests reveal the data to its owner', async () => {
  const readRoutes = protectedRoutes.filter(({ name }) => /^GET \/(?!roster|brapi)/.test(name));
  expect(readRoutes.length).toBeGreaterThan(10);
  for (const route of readRoutes) {
    const credential = ownerCredentials[getExpectedCredentialKind(route)];
    const responses = await Promise.all(ownerIds.map((id) => callWithId(route, credential, id)));
    expect(responses.map(({ text }) => text).join(), route.name).toMatch(ownerContentPattern);
  }
});
