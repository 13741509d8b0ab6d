import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';
import { afterAll, expect, test } from 'vitest';
import { startTemporaryApi } from '../../support/api-temporary.ts';
import { createBrapiFixture } from '../integration/brapi/fixture.ts';
import { createSender } from '../integration/contract/fixtures.ts';
import { readCorpusJson } from '../support/corpus.ts';

// The generated document has three faults, which are corrected here. It writes a nullable reference
// as `{type: 'null', $ref}`, which no value satisfies, so it would forbid every `additionalInfo`.
const specification = JSON.parse(
  JSON.stringify(readCorpusJson('brapi', 'brapi_openapi.json')),
  (_key, value) =>
    value?.$ref && value.type === 'null'
      ? { anyOf: [{ type: 'null' }, { $ref: value.$ref }] }
      : value,
);
const resolveReference = (node) =>
  node.$ref
    ?.split('/')
    .slice(1)
    .reduce((parent, key) => parent[key], specification) ?? node;
const getResponseSchema = (service, status) =>
  resolveReference(specification.paths[`/${service}`].get.responses[status]).content[
    'application/json'
  ].schema;
// It nests the list of observation levels in a second array.
const levelsResult = getResponseSchema('observationlevels', 200).properties.result.properties;
levelsResult.data = levelsResult.data.items;
// And it refers the table's result to `Observation` instead of `ObservationTable`.
getResponseSchema('observations/table', 200).properties.result.$ref += 'Table';

const ajv = addFormats(new Ajv({ strict: false, allErrors: true }));

function listViolations(schema, value) {
  const validate = ajv.compile({ ...schema, components: specification.components });
  return validate(value) ? [] : validate.errors;
}

function expectValidResponse(service, { status, body }, expectedStatus) {
  expect(status).toBe(expectedStatus);
  expect(listViolations(getResponseSchema(service, status), body)).toEqual([]);
}

const api = await startTemporaryApi();
afterAll(api.dispose);
const { callBrapi, listRecords } = await createBrapiFixture(api);
const services = (await callBrapi('serverinfo')).body.result.calls.map(({ service }) => service);
const listServices = services.filter((service) => !service.includes('{'));

test.each(listServices)('%s and its errors match the specification', async (service) => {
  const response = await callBrapi(service);
  expectValidResponse(service, response, 200);
  expect(response.body.result.data).not.toEqual([]);
  expectValidResponse(service, await callBrapi(service, { unknown: 1 }), 400);
  expectValidResponse(service, await createSender(api.url)(`GET /brapi/v2/${service}`), 401);
});

test.each(services.filter((service) => service.includes('{')))(
  '%s matches the specification',
  async (service) => {
    const [listService, idField] = service.split(/[/{}]+/);
    for (const record of await listRecords(listService)) {
      expectValidResponse(
        service,
        await callBrapi(`${listService}/${encodeURIComponent(record[idField])}`),
        200,
      );
    }
    expectValidResponse(service, await callBrapi(`${listService}/absent`), 404);
  },
);

test.each(listServices)(
  '%s applies or refuses each parameter of the specification',
  async (service) => {
    const parameters = specification.paths[`/${service}`].get.parameters.map(resolveReference);
    for (const { name } of parameters.filter((parameter) => parameter.in === 'query')) {
      const { status, body } = await callBrapi(service, { [name]: 'unmatched' });
      if (status === 400) expect(body).toContain(name);
      else expect(body.result.data ?? body.result.calls, name).toEqual([]);
    }
  },
);

test('the validator rejects a wrong value inside a nullable reference', async () => {
  const { body } = await callBrapi('observationunits');
  body.result.data[0].observationUnitPosition.positionCoordinateXType = 'RANGE';
  expect(listViolations(getResponseSchema('observationunits', 200), body)).not.toEqual([]);
});
