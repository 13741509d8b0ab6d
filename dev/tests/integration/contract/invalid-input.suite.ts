import { MAX_ENTRY_BODY_BYTES } from '@plotside/core';
import { beforeAll, expect, test } from 'vitest';
import { createSender, createTrialBody, expectError, TRAITS } from './fixtures.ts';

const UNKNOWN_UUID = '00000000-0000-4000-8000-000000000000';
const [FEATURE] = createTrialBody().layout.features;
const createLayout = (features) => ({ layout: { type: 'FeatureCollection', features } });

export function defineInvalidInputTests({ backend, organisation }) {
  let trial;
  beforeAll(async () => {
    trial = await organisation.publishTrial();
  });

  test.each([
    [{ id: 'entry-1' }, 400, 'invalid_input', ['id', 'entry-1']],
    [{ plotIds: [] }, 400, 'invalid_input', ['plotIds']],
    [{ plotIds: ['a', 'a'] }, 400, 'invalid_input', ['plotIds']],
    [{ kind: 'video' }, 400, 'invalid_input', ['kind', 'video']],
    [{ revision: 0 }, 400, 'invalid_input', ['revision', '0']],
    [{ revision: 2 ** 31 }, 400, 'invalid_input', ['revision', '2147483648']],
    [{ recordedAt: '2026-06-01 09:30' }, 400, 'invalid_input', ['recordedAt', '2026-06-01 09:30']],
    [{ revisedAt: '0000-01-01T00:00:00Z' }, 400, 'invalid_input', ['revisedAt']],
    [{ recorderName: ' ' }, 400, 'invalid_input', ['recorderName']],
    [{ text: 'a\0b' }, 400, 'invalid_input', ['text']],
    [{ text: 'a\ud83c' }, 400, 'invalid_input', ['text']],
    [{ subsampleNumber: 0 }, 400, 'invalid_input', ['subsampleNumber']],
    [
      { position: { lat: 91, lon: 0, accuracyM: 1, source: 'phone' } },
      400,
      'invalid_input',
      ['position.lat', '91'],
    ],
    [{ traitId: null }, 400, 'invalid_input', ['traitId']],
    [{ kind: 'note' }, 400, 'invalid_input', ['text']],
    [{ kind: 'photo' }, 400, 'invalid_input', ['mediaIds']],
    [{ kind: 'sample' }, 400, 'invalid_input', ['sample']],
    [{ value: '12' }, 400, 'invalid_value', ['value', '"12"']],
    [{ value: null }, 400, 'invalid_value', ['value']],
    [{ missingReason: 'Grazed' }, 400, 'invalid_value', ['value', 'missingReason']],
    [{ traitId: 'stage', value: 12 }, 400, 'invalid_value', ['value', '12']],
    [{ traitId: 'heading', value: '2026-02-30' }, 400, 'invalid_value', ['value', '2026-02-30']],
    [{ traitId: 'remark', value: '' }, 400, 'invalid_value', ['value']],
    [{ trialId: 'oats' }, 404, 'unknown_trial', ['trialId', 'oats']],
    [{ plotIds: ['101'] }, 400, 'unknown_plot', ['plotIds', '101']],
    [{ traitId: 'yield' }, 400, 'unknown_trait', ['traitId', 'yield']],
    [{ recorderId: 'amara' }, 400, 'unknown_member', ['recorderId', 'amara']],
    [{ recorderId: UNKNOWN_UUID }, 400, 'unknown_member', ['recorderId', UNKNOWN_UUID]],
    [{ kind: 'photo', mediaIds: [UNKNOWN_UUID] }, 400, 'unknown_media', ['mediaIds', UNKNOWN_UUID]],
  ])(
    'a revision with %j is refused, alone and in a batch',
    async (fields, status, code, fragments) => {
      const revision = trial.createRevision(fields);
      const response = await organisation.phone.send('POST /entries', revision);
      const batchResponse = await organisation.phone.send('POST /entries/batch', {
        entries: [revision],
      });

      expectError(response, status, code, ...fragments);
      expect(batchResponse.body.results).toMatchObject([
        { id: revision.id, status: 'rejected', ...response.body },
      ]);
      expect((await trial.downloadEntries()).entries).toEqual([]);
    },
  );

  test('a plot of another trial is unknown', async () => {
    const { plots } = await organisation.publishTrial();
    const revision = trial.createRevision({ plotIds: [trial.plots[0].id, plots[0].id] });

    expectError(
      await organisation.phone.send('POST /entries', revision),
      400,
      'unknown_plot',
      plots[0].id,
    );
  });

  test.each(['/entries', '/entries/batch'])('an oversized body for %s is refused', async (path) => {
    const text = ' '.repeat(MAX_ENTRY_BODY_BYTES + 1);

    expectError(await organisation.phone.send(`POST ${path}`, text), 413, 'payload_too_large');
  });

  test('truncated JSON is a malformed request, which the phone retries', async () => {
    const text = JSON.stringify(trial.createRevision()).slice(0, -10);

    expectError(await organisation.phone.send('POST /entries', text), 400, 'malformed_request');
  });

  test.each([
    ['no name', { name: undefined }, 'invalid_input', ['name']],
    [
      'a duplicate trait id',
      { traits: [TRAITS[0], TRAITS[0]] },
      'invalid_input',
      ['traits[1].id', 'height'],
    ],
    [
      'no categories',
      { traits: [{ ...TRAITS[1], categories: [] }] },
      'invalid_input',
      ['traits[0].categories'],
    ],
    [
      'an inverted range',
      { traits: [{ ...TRAITS[0], expectedMin: 101 }] },
      'invalid_input',
      ['traits[0].expected'],
    ],
    ['no plots', createLayout([]), 'invalid_layout', ['layout']],
    ['a duplicate label', createLayout([FEATURE, FEATURE]), 'invalid_layout', ['101']],
  ])(
    'a trial with %s is refused and changes nothing',
    async (_name, overrides, code, fragments) => {
      const storedTrials = await organisation.admin.listTrials();
      const storedDetail = await organisation.admin.getTrial(trial.id);
      const body = createTrialBody({ name: 'Renamed', ...overrides });

      for (const trialId of [trial.id, 'new-trial']) {
        expectError(
          await organisation.sendAsAdmin(`PUT /admin/trials/${trialId}`, body),
          400,
          code,
          ...fragments,
        );
      }
      expect(await organisation.admin.listTrials()).toEqual(storedTrials);
      expect(await organisation.admin.getTrial(trial.id)).toEqual(storedDetail);
    },
  );

  test.each([
    ['/sync/trials?since=yesterday', ['since', 'yesterday']],
    ['/sync/trials?unsentEntryCount=-1', ['unsentEntryCount', '-1']],
    ['/sync/entries', ['trialId']],
    ['/sync/entries?trialId={id}&since=yesterday', ['since', 'yesterday']],
  ])('GET %s names the invalid parameter', async (path, fragments) => {
    const response = await organisation.phone.send(`GET ${path.replace('{id}', trial.id)}`);

    expectError(response, 400, 'invalid_input', ...fragments);
  });

  test.each([
    ['GET /admin/trials/{id}/entries?cursor=yesterday', undefined, ['cursor', 'yesterday']],
    ['POST /admin/members', { displayName: ' ' }, ['displayName']],
    ['POST /admin/members', { displayName: 'Li Wei', active: 'yes' }, ['active', 'yes']],
    ['PUT /admin/trials/a%00b', createTrialBody(), ['NUL']],
    [`PATCH /admin/samples/${UNKNOWN_UUID}`, { status: 'lost' }, ['status', 'lost']],
  ])('%s names the invalid field', async (route, body, fragments) => {
    const response = await organisation.sendAsAdmin(route.replace('{id}', trial.id), body);

    expectError(response, 400, 'invalid_input', ...fragments);
  });

  test('an unknown route answers in the error format', async () => {
    expectError(await createSender(backend.url)('GET /fields'), 404, 'not_found', '/fields');
  });
}
