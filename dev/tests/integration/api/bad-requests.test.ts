import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { createTenant, createUniversalBody, populateTenant } from './fixtures.ts';
import {
  createBearerCredential,
  getExpectedCredentialKind,
  startInventoriedApi,
} from './route-inventory.ts';

const FUZZ_OPTIONS = { seed: Number(process.env.SEED ?? 1), numRuns: 60, endOnFailure: true };
const EDGE_STRINGS = [
  '',
  ' ',
  '\0',
  'a\uD800',
  '"\'\\{},',
  '__proto__',
  'constructor',
  'NULL',
  '-1',
  '2147483648',
  '9007199254740991',
  '1e400',
  '0000-01-01T00:00:00Z',
  '2026-02-30T00:00:00Z',
  '😀'.repeat(50),
  'x'.repeat(3_000),
];
const EDGE_VALUES = [
  ...EDGE_STRINGS,
  null,
  true,
  -1,
  0.5,
  5e-324,
  2 ** 31,
  1e308,
  [],
  {},
  [null],
  ['\0'],
  { '\0': 1 },
];
const CONTENT_TYPES = [
  'application/json',
  'application/x-www-form-urlencoded',
  'application/octet-stream',
  'image/jpeg',
  'multipart/form-data',
  'text/plain',
  ';',
  '',
];

const api = await startInventoriedApi();
afterAll(api.dispose);
const tenant = await createTenant(api);
const { tile, mediaId, entries } = await populateTenant(tenant, 'Sample');
const spareDevice = await tenant.enrolPhone();
const knownIds = [tenant.trial.id, tenant.member.id, spareDevice.deviceId, entries[0].id, mediaId];
const { paths } = await (await fetch(`${api.url}/openapi.json`)).json();

const createBody = () => ({
  ...createUniversalBody(tenant.trial),
  position: { lat: 52, lon: 0.1, accuracyM: 1, source: 'phone' },
  sample: entries[0].sample,
  text: 'Text',
  subsampleNumber: 1,
  crop: 'Wheat',
  platform: 'android',
  propertyNames: { label: 'label' },
  allowGeometryChange: true,
});

/** The path of every field of `value`, through the first item of each array. */
function listFieldPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return (Array.isArray(value) ? [0] : Object.keys(value)).flatMap((key) => [
    [key],
    ...listFieldPaths(value[key]).map((fieldPath) => [key, ...fieldPath]),
  ]);
}

function createMutatedBody(fieldPath, value) {
  const body = structuredClone(createBody());
  fieldPath.slice(0, -1).reduce((parent, key) => parent[key], body)[fieldPath.at(-1)] = value;
  return body;
}

async function createCredential(route) {
  // A 429 would hide the route's handling of the request.
  await api.database.queryRows('DELETE FROM rate_limits');
  const kind = getExpectedCredentialKind(route);
  if (kind === 'session') return api.createSessionCredential(tenant.orgId);
  return createBearerCredential(kind === 'apiKey' ? tenant.apiKey : tenant.phone.token);
}

const encodeText = (text) => encodeURIComponent(text.toWellFormed());
const urlTextArbitrary = fc.oneof(
  fc.constantFrom(...knownIds, ...Object.values(tile)),
  fc.oneof(fc.constantFrom(...EDGE_STRINGS), fc.string({ unit: 'binary' })).map(encodeText),
  fc.constantFrom('%', '%ff', '%ED%A0%80'),
);
const fieldsArbitrary = fc
  .tuple(
    fc.constantFrom(...listFieldPaths(createBody())),
    fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue()),
  )
  .map(([fieldPath, value]) => createMutatedBody(fieldPath, value));
const bytesArbitrary = fc.oneof(
  fc.uint8Array(),
  fc
    .oneof(fc.json(), fc.constantFrom('{"id":', '['.repeat(50_000) + ']'.repeat(50_000)))
    .map((text) => Buffer.from(text)),
);

describe.each(api.routes)('$name', (route) => {
  const operation = paths[route.url.replace(/:(\w+)/g, '{$1}')]?.[route.method.toLowerCase()];
  const queryNames = (operation?.parameters ?? [])
    .filter((parameter) => parameter.in === 'query')
    .map(({ name }) => name);
  const bodyFields = operation?.requestBody?.content['application/json']?.schema.properties ?? {};

  test('answers generated requests without a server error', async () => {
    const credential = await createCredential(route);
    const queryArbitrary = fc
      .array(fc.tuple(fc.constantFrom('page', 'code', ...queryNames), urlTextArbitrary), {
        maxLength: 3,
      })
      .map((pairs) => pairs.map((pair) => pair.join('=')).join('&'));
    const contentArbitrary = fc.oneof(
      fc.record({ body: fieldsArbitrary }),
      fc.record({ body: bytesArbitrary, contentType: fc.constantFrom(...CONTENT_TYPES) }),
    );
    await fc.assert(
      fc.asyncProperty(
        fc.func(urlTextArbitrary),
        queryArbitrary,
        contentArbitrary,
        async (getParameter, query, content) => {
          const { status, text } = await api.callRoute(route, credential, {
            getParameter,
            query,
            ...content,
          });
          expect(status, text).toBeLessThan(500);
          if (status >= 400 && !/^\/(roster|brapi)/.test(route.url)) {
            expect(JSON.parse(text)).toEqual({
              code: expect.any(String),
              message: expect.any(String),
            });
          }
        },
      ),
      FUZZ_OPTIONS,
    );
  });

  const fieldPaths = listFieldPaths(createBody()).filter(([field]) => field in bodyFields);
  if (fieldPaths.length + queryNames.length === 0) return;

  test('answers each edge value in each documented field without a server error', async () => {
    const credential = await createCredential(route);
    const ids = { ...tile, entryId: entries[0].id };
    const getParameter = (name) =>
      ids[name] ?? (route.url.includes('members') ? tenant.member.id : tenant.trial.id);
    const expectNoServerError = async (request, description) => {
      const { status } = await api.callRoute(route, credential, { getParameter, ...request });
      expect(status, JSON.stringify(description)).toBeLessThan(500);
    };
    for (const fieldPath of fieldPaths) {
      await Promise.all(
        EDGE_VALUES.map((value) =>
          expectNoServerError({ body: createMutatedBody(fieldPath, value) }, [fieldPath, value]),
        ),
      );
    }
    const trialFilter = queryNames.find((name) => ['trialId', 'studyDbId'].includes(name));
    for (const name of queryNames) {
      const queries = EDGE_STRINGS.map((text) =>
        String(
          new URLSearchParams({
            ...(trialFilter && { [trialFilter]: tenant.trial.id }),
            [name]: text,
          }),
        ),
      );
      await Promise.all(queries.map((query) => expectNoServerError({ query }, query)));
    }
  });
});
