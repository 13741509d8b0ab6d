import { describe, expect, it } from 'vitest';
import {
  deviceCodeRequestSchema,
  parseInput,
  publishTrialRequestSchema,
  quoteValue,
  replaceUnstorableCharacters,
} from '../index.ts';

describe('deviceCodeRequestSchema', () => {
  it.each(['acde-3467', ' ACDE 3467\n', 'ACDE\u20133467'])('reads %j', (code) => {
    expect(parseInput(deviceCodeRequestSchema, { code })).toEqual({ code: 'ACDE3467' });
  });
});

describe('publishTrialRequestSchema', () => {
  const trait = { id: 'height', name: 'Height', type: 'numeric' };
  const parseRequest = (fields) =>
    parseInput(publishTrialRequestSchema, {
      name: ' Wheat ',
      season: 2027,
      traits: [trait],
      layout: {},
      ...fields,
    });

  it('trims names, reads a numeric season and applies defaults', () => {
    expect(parseRequest()).toMatchObject({
      name: 'Wheat',
      season: '2027',
      archived: false,
      allowGeometryChange: false,
      traits: [{ subsampleCount: 1 }],
    });
  });

  it('reads a file converted from a spreadsheet like a clean one', () => {
    const scoreTrait = { id: '7', name: 'Vigour é', type: 'categorical', categories: ['1', '2.5'] };
    const cleanRequest = parseRequest({
      archived: true,
      traits: [{ ...trait, expectedMin: 0.125, expectedMax: 130, subsampleCount: 3 }, scoreTrait],
    });
    const request = parseRequest({
      archived: 'TRUE',
      allowGeometryChange: null,
      crop: '',
      traits: [
        {
          ...trait,
          id: 'height ',
          type: 'NUMERIC',
          expectedMin: '0,125',
          expectedMax: ' 130',
          subsampleCount: '3.0',
          categories: '',
          unit: ' ',
        },
        {
          id: 7,
          name: 'Vigour e\u0301',
          type: 'Categorical',
          categories: [1, 2.5],
          expectedMin: '',
          order: null,
          ontology: 'CO_321',
        },
      ],
    });
    expect(request).toEqual(cleanRequest);
    expect(request.traits[0].expectedMin).toBe(0.125);
  });

  it.each([
    [{ traits: [{ ...trait, expectedMax: '12,000' }] }, 'without digit grouping (value: "12,000")'],
    [{ traits: [{ ...trait, expectedMax: '130 cm' }] }, 'traits[0].expectedMax'],
    [{ traits: [{ ...trait, expected_min: 4 }] }, 'expected_min: Name this field "expectedMin"'],
    [{ traits: [{ ...trait, Max: 4 }] }, 'Max: Name this field "expectedMax" (value: 4)'],
    [{ property_names: {} }, 'property_names: Name this field "propertyNames"'],
    [{ traits: [trait, trait] }, 'traits[1].id: Duplicate trait id (value: "height")'],
    [{ traits: [{ ...trait, type: 'categorical' }] }, 'traits[0].categories'],
    [{ traits: [{ ...trait, categories: ['1', ' 1'] }] }, 'Duplicate category'],
    [{ traits: [{ ...trait, expectedMin: 5, expectedMax: 1 }] }, 'traits[0].expectedMin'],
    [{ propertyNames: { column: 'X' } }, 'propertyNames'],
  ])('names the fault in %j', (fields, expectedText) => {
    expect(() => parseRequest(fields)).toThrow(expectedText);
  });
});

describe('untrusted text', () => {
  it('replaces only what PostgreSQL cannot store', () => {
    expect(replaceUnstorableCharacters('a\0🌾\ud83c ü')).toBe('a\ufffd🌾\ufffd ü');
  });

  it('quotes a long value briefly, without leaving half a surrogate pair', () => {
    const quotedText = quoteValue(`x${'🌾'.repeat(10_000)}`);
    expect(quotedText.length).toBeLessThan(100);
    expect(quotedText.isWellFormed()).toBe(true);
  });
});
