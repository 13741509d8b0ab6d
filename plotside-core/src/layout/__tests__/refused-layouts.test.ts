import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  captureError,
  createFeature,
  createGridFeatures,
  createPolygon,
  createRectangle,
  mapProperties,
  PROPERTY_OPTIONS,
  publishFeatures,
} from '../../__tests__/fixtures.ts';
import { ContractError, MAX_PLOT_COUNT, plotSchema } from '../../contract/index.ts';

const features = createGridFeatures();
const ring = createRectangle().coordinates[0];
const wrapRings = (...coordinates) => ({ type: 'Polygon', coordinates });
const createTriangle = (x, y, size) =>
  wrapRings([
    [x, y],
    [x + size, y],
    [x, y + size],
    [x, y],
  ]);
const createCircle = (vertexCount) =>
  createPolygon(
    Array.from({ length: vertexCount }, (_item, index) => [
      Math.cos((2 * Math.PI * index) / vertexCount),
      Math.sin((2 * Math.PI * index) / vertexCount),
    ]),
  );

function getRefusalMessage(invalidFeatures, fields) {
  const error = captureError(() => publishFeatures(invalidFeatures, fields));
  expect(error).toMatchObject({ code: 'invalid_layout', status: 400 });
  return error.message;
}

describe('a refused layout', () => {
  it.each([
    ['no geometry', null, 'not a Polygon'],
    ['a point', { type: 'Point', coordinates: ring[0] }, '"Point"'],
    ['two parts', { type: 'MultiPolygon', coordinates: [[ring], [ring]] }, 'multi-part'],
    ['no parts', { type: 'MultiPolygon', coordinates: [] }, 'not an array of rings'],
    ['an open ring', wrapRings(ring.slice(0, 4)), 'not closed'],
    ['an empty ring', wrapRings([]), 'fewer than 3'],
    ['two vertices', wrapRings([ring[0], ring[1], ring[1], ring[0]]), 'fewer than 3'],
    [
      'collinear vertices',
      createPolygon([
        [0, 0],
        [1, 1],
        [3, 3],
      ]),
      'no area',
    ],
    ['crossing edges', wrapRings([ring[0], ring[2], ring[1], ring[3], ring[0]]), 'self-intersects'],
    [
      'a spike',
      createPolygon([
        [0, 0],
        [5, 0],
        [2, 0],
        [2, 2],
        [0, 2],
      ]),
      'self-intersects',
    ],
    ['a hole outside', wrapRings(ring, createRectangle({ x: 9 }).coordinates[0]), 'hole'],
    ['a null coordinate', wrapRings(ring.with(1, [null, 51])), 'not a pair of numbers'],
    ['projected metres', createTriangle(755_757, 5_176_791, 2), 'metres'],
    ['a local grid in metres', createTriangle(0, 0, 2), 'metres'],
    ['latitude first', createTriangle(33.07, -111.97, 1e-5), '[longitude, latitude]'],
    ['a million vertices', wrapRings(Array(1_000_000).fill(ring[0])), 'at most 1,000 positions'],
  ])('names the feature that has %s', (_name, geometry, expectedCause) => {
    const message = getRefusalMessage(
      features.with(1, createFeature(features[1].properties, geometry)),
    );
    expect(message).toContain(expectedCause);
    expect(message).toContain('1 feature: features[1] "102"');
  });

  it.each([
    ['a duplicate label', { label: ' 101' }, /Duplicate label.*"101" \(same as features\[0\]\)/],
    ['a blank label', { label: ' ' }, /label.* is missing/],
    ['an object as label', { label: {} }, /neither text nor a number/],
    ['a rounded numeric label', { label: 2 ** 60 }, /Save it as text/],
    ['a long label', { label: 'x'.repeat(201) }, /over 200 characters/],
    ['a NUL character', { label: 'a\0b' }, /NUL/],
    ['a lone surrogate', { note: '\ud800' }, /"note" contains .*lone surrogate/],
    ['a fractional row', { row: 2.5 }, /"row" is not a whole number.*2\.5/],
    ['a lettered range', { range: 'B' }, /"range" is not a whole number.*"B"/],
    ['ambiguous digit grouping', { row: '1,000' }, /digit grouping/],
    ['a row of 2³¹', { row: 2 ** 31 }, /"row" is beyond/],
    ['an overflowed number', JSON.parse('{"yield":1e999}'), /not a finite number/],
    ['a long attribute', { note: 'x'.repeat(10_001) }, /over 10000 characters/],
    ['a deep attribute', { tree: JSON.parse('['.repeat(100_000) + ']'.repeat(100_000)) }, /"tree"/],
  ])('names the feature that has %s', (_name, record, expectedCause) => {
    const message = getRefusalMessage(
      mapProperties(features, (original, index) =>
        index === 1 ? { ...original, ...record } : original,
      ),
    );
    expect(message).toMatch(expectedCause);
    expect(message).toContain('1 feature: features[1]');
  });

  it('reports each cause once, with a count and the first features', () => {
    const invalidFeatures = Array.from({ length: 2_000 }, () =>
      createFeature({ label: 'A' }, null),
    );
    const lines = getRefusalMessage(invalidFeatures).split('\n');
    expect(lines).toEqual([
      expect.stringMatching(/Duplicate label.* 1,999 features.* and 1,994 more/),
      expect.stringMatching(/not a Polygon.* 2,000 features.* and 1,995 more/),
    ]);
  });

  it.each(['EPSG:27700', 'urn:ogc:def:crs:EPSG::26915', 'EPSG:4269', 'EPSG:3857', 'EPSG:32661'])(
    'says how to save %s as WGS84',
    (name) => {
      const message = getRefusalMessage(features, { crs: { type: 'name', properties: { name } } });
      expect(message).toContain(name);
      expect(message).toContain('ogr2ogr -t_srs EPSG:4326');
    },
  );

  it('detects degrees declared as UTM', () => {
    expect(getRefusalMessage(features, { crs: { properties: { name: 'EPSG:32630' } } })).toContain(
      'not metres in the declared UTM zone 30',
    );
  });

  it('lists the columns when a named one is absent', () => {
    expect(getRefusalMessage(features, { propertyNames: { row: 'Pass' } })).toMatch(
      /^propertyNames\.row: .*"Pass".*"label", "row", "range"/,
    );
  });

  it('does not choose between two columns that differ only in case', () => {
    expect(getRefusalMessage([createFeature({ Label: 'A', LABEL: 'B' })])).toMatch(
      /Several columns.*"Label", "LABEL"/,
    );
  });

  it.each(['__proto__', 'a\0', '\udc00', 'x'.repeat(201)])('asks to rename column %#', (name) => {
    expect(getRefusalMessage([createFeature({ label: 'A', [name]: 1 })])).toContain(
      'Rename the column',
    );
  });

  it.each([
    [features[0], 'Expected a GeoJSON FeatureCollection (value: "Feature")'],
    [{ type: 'FeatureCollection', features: [] }, 'at least one plot'],
    [{ type: 'FeatureCollection', features: [null] }, 'features[0]'],
  ])('is not a collection of plots (%#)', (layout, expectedCause) => {
    expect(getRefusalMessage([], { layout })).toContain(expectedCause);
  });
});

describe('layout limits', () => {
  const repeatGeometry = (length, geometry) =>
    Array.from({ length }, (_item, label) => createFeature({ label }, geometry));

  it('accepts 50,000 stacked plots by bounding the overlap search, and refuses one more', () => {
    const stackedFeatures = repeatGeometry(MAX_PLOT_COUNT + 1, createRectangle());
    const { trial, warnings } = publishFeatures(stackedFeatures.slice(1));
    expect(trial.plotCount).toBe(MAX_PLOT_COUNT);
    expect(warnings).toContainEqual(expect.stringContaining('50,000 plots overlap'));
    expect(warnings.join().length).toBeLessThan(1_000);
    expect(captureError(() => publishFeatures(stackedFeatures))).toMatchObject({
      status: 413,
      message: expect.stringContaining('50,000 plots'),
    });
  });

  it('limits the columns and the positions of a whole layout', () => {
    const wideFeatures = mapProperties(repeatGeometry(300), (record, index) => ({
      ...record,
      [`column${index}`]: 1,
    }));
    expect(getRefusalMessage(wideFeatures)).toContain('at most 255 columns');
    expect(getRefusalMessage(repeatGeometry(1_001, createCircle(999)))).toContain(
      'at most 1,000,000 positions',
    );
  });

  it('says so when the overlap search is cut short', () => {
    expect(publishFeatures(repeatGeometry(40, createCircle(999))).warnings).toContainEqual(
      expect.stringContaining('too intricate'),
    );
  });

  it('turns arbitrary JSON into storable plots or a catalogued error', () => {
    const valueArbitrary = fc.oneof(
      fc.jsonValue(),
      fc.constantFrom('\0', '\ud83c', 2 ** 31, { toString: 1 }),
    );
    const keyArbitrary = fc.constantFrom('label', 'ROW', 'range', 'treatment', 'toString', 'other');
    const geometryArbitrary = fc.oneof(
      { weight: 5, arbitrary: fc.constant(wrapRings(ring)) },
      valueArbitrary.map((value) => wrapRings(ring.with(2, value))),
    );
    const crsArbitrary = fc.oneof(
      { weight: 5, arbitrary: fc.constant(null) },
      valueArbitrary.map((name) => ({ properties: { name } })),
    );
    const property = fc.property(
      fc.dictionary(keyArbitrary, valueArbitrary, { maxKeys: 2 }),
      geometryArbitrary,
      crsArbitrary,
      (record, geometry, crs) => {
        let plot;
        try {
          [plot] = publishFeatures([createFeature({ label: 'A', ...record }, geometry)], {
            crs,
          }).plots;
        } catch (error) {
          return error instanceof ContractError;
        }
        expect(plotSchema.safeParse(JSON.parse(JSON.stringify(plot))).success).toBe(true);
        const text = [plot.label, plot.treatment, ...Object.values(plot.attributes)].join();
        return (
          text.isWellFormed() &&
          !text.includes('\0') &&
          (plot.row | 0) === plot.row &&
          (plot.range | 0) === plot.range
        );
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 1_000 });
  });
});
