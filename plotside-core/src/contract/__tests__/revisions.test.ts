import { describe, expect, it } from 'vitest';
import { captureError, createRevisionInput } from '../../__tests__/fixtures.ts';
import { parseInput, revisionSchema, validateRevision } from '../index.ts';

const MEDIA_ID = '11111111-1111-4111-8111-111111111111';
const UNKNOWN_MEDIA_ID = '22222222-2222-4222-8222-222222222222';
const parseRevision = (fields) => parseInput(revisionSchema, createRevisionInput(fields));

function validateFields(fields, overrides) {
  const traitTypes = new Map(
    ['numeric', 'categorical', 'date', 'text'].map((type) => [type, type]),
  );
  validateRevision(parseRevision(fields), {
    trial: { plotIds: new Set(['plot']), traitTypes },
    memberIds: new Set(['member']),
    mediaIds: new Set([MEDIA_ID]),
    ...overrides,
  });
}

describe('revisionSchema', () => {
  it.each([
    { revisedAt: '2027-06-01T10:00:00Z' },
    { recordedAt: '2027-06-01T12:00:00+02:00' },
    { recordedAt: '2027-06-01T05:00:00-0500' },
    { recordedAt: '2027-06-01T10:00:00.000400+00:00' },
    { text: null, position: null, sample: null, revisedAt: null },
    { id: createRevisionInput().id.toUpperCase(), syncState: 'queued' },
  ])('parses a replay with %j to the same revision', (fields) => {
    expect(parseRevision(fields)).toEqual(parseRevision());
  });

  it('keeps a category that looks like a number as text', () => {
    expect(parseRevision({ value: '012' }).value).toBe('012');
  });

  it.each([
    ['id', 'not-a-uuid'],
    ['plotIds', []],
    ['plotIds', ['plot', 'plot']],
    ['text', 'a\0'],
    ['recorderName', '\ud800'],
    ['revision', 0],
    ['revision', 2 ** 31],
    ['value', Infinity],
    ['subsampleNumber', 0],
    ['recordedAt', '2027-02-30T10:00:00Z'],
    ['recordedAt', '0000-01-01T00:00:00Z'],
    ['recordedAt', '2027-06-01T10:00:00'],
    ['position', { lat: 91, lon: 0, accuracyM: 1, source: 'phone' }],
  ])('names %s when it is %j', (field, value) => {
    expect(captureError(() => parseRevision({ [field]: value }))).toMatchObject({
      code: 'invalid_input',
      message: expect.stringMatching(`^${field}.*\\(value: `),
    });
  });
});

describe('validateRevision', () => {
  it.each([
    { value: 0 },
    { traitId: 'categorical', value: 'A removed category' },
    { traitId: 'date', value: '2028-02-29' },
    { value: null, missingReason: 'Grazed' },
    { kind: 'note', text: 'Lodged 🌾' },
    { kind: 'photo', mediaIds: [MEDIA_ID] },
    { deleted: true, value: 'tall', mediaIds: [UNKNOWN_MEDIA_ID] },
  ])('accepts %j', (fields) => {
    expect(() => validateFields(fields)).not.toThrow();
  });

  it.each([
    [{ plotIds: ['plot', 'other'] }, 'unknown_plot'],
    [{ traitId: 'other' }, 'unknown_trait'],
    [{ recorderId: 'other' }, 'unknown_member'],
    [{ kind: 'photo', mediaIds: [UNKNOWN_MEDIA_ID] }, 'unknown_media'],
    [{ value: '12' }, 'invalid_value'],
    [{ value: null }, 'invalid_value'],
    [{ value: 0, missingReason: 'Grazed' }, 'invalid_value'],
    [{ traitId: 'categorical', value: 3 }, 'invalid_value'],
    [{ traitId: 'date', value: '2027-02-29' }, 'invalid_value'],
    [{ traitId: null }, 'invalid_input'],
    [{ kind: 'note' }, 'invalid_input'],
    [{ kind: 'photo' }, 'invalid_input'],
    [{ kind: 'sample' }, 'invalid_input'],
  ])('refuses %j as %s', (fields, expectedCode) => {
    expect(captureError(() => validateFields(fields)).code).toBe(expectedCode);
  });

  it('answers an unknown trial with 404', () => {
    expect(captureError(() => validateFields({}, { trial: undefined })).status).toBe(404);
  });

  it.each(['trialId', 'kind', 'recorderId'])('refuses a revision that changes %s', (field) => {
    const storedEntry = { ...parseRevision(), [field]: 'note' };
    expect(captureError(() => validateFields({}, { storedEntry }))).toMatchObject({
      status: 409,
      message: expect.stringContaining(field),
    });
  });
});
