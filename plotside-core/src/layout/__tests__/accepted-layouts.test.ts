import { describe, expect, it } from 'vitest';
import {
  createFeature,
  createGridFeatures,
  createPolygon,
  createRectangle,
  getLabels,
  mapProperties,
  publishFeatures,
} from '../../__tests__/fixtures.ts';
import { plotSchema } from '../../contract/index.ts';

const features = createGridFeatures();
const expected = publishFeatures(features);

function mapRings(transformRing) {
  return features.map(({ properties, geometry }) =>
    createFeature(properties, {
      ...geometry,
      coordinates: geometry.coordinates.map(transformRing),
    }),
  );
}

describe('a layout as GIS tools save it', () => {
  it('yields plots that satisfy the contract, without warnings', () => {
    expect(expected.warnings).toEqual([]);
    expect(plotSchema.parse(expected.plots[5])).toMatchObject({
      label: '203',
      row: 3,
      range: 2,
      polygon: features[5].geometry,
      minWidthM: expect.closeTo(2, 4),
      attributes: {},
      archived: false,
    });
    expect(expected.trial.bbox).toEqual([
      ...features[0].geometry.coordinates[0][0],
      ...features[5].geometry.coordinates[0][2],
    ]);
  });

  it.each(
    Object.entries({
      'any letter case and padding in column names': mapProperties(
        features,
        ({ label, row, range }) => ({ LABEL: label, Row: row, 'range ': range }),
      ),
      'merged layers that spell a column differently': mapProperties(
        features,
        ({ label, ...others }, index) => ({
          ...others,
          Label: index < 3 ? label : null,
          LABEL: index < 3 ? null : label,
        }),
      ),
      'numeric labels': mapProperties(features, (record) => ({
        ...record,
        label: Number(record.label),
      })),
      'numbers as padded strings': mapProperties(features, ({ label, row, range }) => ({
        label: ` ${label}\u00a0`,
        row: `0${row}`,
        range: ` ${range}`,
      })),
      'real numbers as strings': mapProperties(features, ({ label, row, range }) => ({
        label: `${label}.0`,
        row: `${row}.000`,
        range: `${range},0`,
      })),
      'blank treatments and null attributes': mapProperties(features, (record) => ({
        ...record,
        treatment: ' ',
        block: null,
      })),
      'clockwise rings': mapRings((ring) => ring.toReversed()),
      'Z and M values': mapRings((ring) => ring.map((point, index) => [...point, index, null])),
      'repeated vertices': mapRings((ring) => ring.flatMap((point) => [point, point])),
      'coordinates as strings': mapRings((ring) => ring.map((point) => point.map(String))),
      'single-part MultiPolygons': features.map(({ properties, geometry }) =>
        createFeature(properties, { type: 'MultiPolygon', coordinates: [geometry.coordinates] }),
      ),
    }),
  )('gives the same result with %s', (_name, variant) => {
    expect(publishFeatures(variant)).toEqual(expected);
  });

  it.each([
    null,
    { type: 'name', properties: { name: 'urn:ogc:def:crs:OGC:1.3:CRS84' } },
    { type: 'name', properties: { name: 'epsg:4326' } },
    { type: 'name', properties: { name: 'urn:ogc:def:crs:EPSG:6.6:4326' } },
    { type: 'name', properties: { name: 'http://www.opengis.net/def/crs/EPSG/0/4979' } },
    { type: 'EPSG', properties: { code: 4326 } },
  ])('gives the same result with the crs member %j', (crs) => {
    expect(publishFeatures(features, { crs })).toEqual(expected);
  });

  // On the central meridian, the northing of 45° is 0.9996 × the meridian arc of 4,984,944.378 m.
  it.each([
    ['urn:ogc:def:crs:EPSG::32631', 4_982_950.4, [3, 45]],
    ['EPSG:32759', 10_000_000 - 4_982_950.4, [171, -45]],
  ])('reprojects %s', (name, y, [lon, lat]) => {
    const ring = [
      [500_000, y],
      [500_002, y],
      [500_002, y + 6],
      [500_000, y + 6],
      [500_000, y],
    ];
    const feature = createFeature(features[0].properties, { type: 'Polygon', coordinates: [ring] });
    const [plot] = publishFeatures([feature], {
      crs: { type: 'name', properties: { name } },
    }).plots;
    expect(plot.polygon.coordinates[0][0]).toEqual([
      expect.closeTo(lon, 7),
      expect.closeTo(lat, 7),
    ]);
    expect(plot.minWidthM).toBeCloseTo(2 / 0.9996, 4);
  });

  it('keeps leading zeros, fractions, case and punctuation in labels', () => {
    const labels = ['007', '7', '7.0', 'a/1 "ü" 5%', 'A/1 "ü" 5%', '<script>🌾'];
    const variant = mapProperties(features, (record, index) => ({
      ...record,
      label: labels[index],
    }));
    const { plots } = publishFeatures(variant);
    expect(getLabels(plots)).toEqual(labels);
    expect(new Set(plots.map((plot) => plot.id)).size).toBe(labels.length);
  });

  it('gives labels that differ invisibly the same plot', () => {
    const publishLabel = (label) => publishFeatures([createFeature({ label })]);
    expect(publishLabel('Su\u0308d\u00a01\u200b')).toEqual(publishLabel('S\u00fcd 1'));
  });

  it('maps columns by propertyNames, prefers the exact spelling and keeps the others', () => {
    const record = {
      ID: 'P1',
      id: 9,
      Col: 4,
      Pass: 5,
      N: 120,
      check: true,
      barcode: 2 ** 40,
      rep: '01',
      tags: ['a', { b: 1 }],
      constructor: 'text',
    };
    const propertyNames = { label: 'ID', row: 'col', range: 'PASS', treatment: 'n' };
    const [plot] = publishFeatures([createFeature(record)], { propertyNames }).plots;
    expect(plot).toMatchObject({ label: 'P1', row: 4, range: 5, treatment: '120' });
    expect(plot.attributes).toEqual({
      id: 9,
      check: true,
      barcode: 2 ** 40,
      rep: '01',
      tags: '["a",{"b":1}]',
      constructor: 'text',
    });
  });

  it('does not modify its input', () => {
    const variant = mapRings((ring) => ring.toReversed());
    const original = structuredClone(variant);
    publishFeatures(variant);
    expect(variant).toEqual(original);
  });
});

describe('layout warnings', () => {
  function getWarnings(...geometries) {
    return publishFeatures(
      geometries.map((geometry, row) =>
        createFeature({ label: `P${row}`, row, range: 1 }, geometry),
      ),
    ).warnings;
  }

  it('summarises any number of overlaps in one warning', () => {
    const rectangles = Array.from({ length: 40 }, (_item, index) =>
      createRectangle({ x: index * 1.9, bearingDeg: 30 }),
    );
    expect(getWarnings(...rectangles)).toEqual([
      expect.stringMatching(/^40 plots overlap.*"P0" \(with "P1"\).* and 35 more\.$/),
    ]);
  });

  it('reports identical and nested plots as overlapping', () => {
    const nestedRectangle = createRectangle({ x: 0.5, y: 1, widthM: 1, lengthM: 2 });
    expect(getWarnings(createRectangle(), createRectangle())).toEqual([
      expect.stringMatching(/^2 plots overlap/),
    ]);
    expect(getWarnings(createRectangle(), nestedRectangle)).toEqual([
      expect.stringMatching(/^2 plots overlap/),
    ]);
  });

  it('does not report touching plots whose coordinates were rounded to 7 decimals', () => {
    const json = JSON.stringify(
      createGridFeatures({ rowCount: 20, widthM: 0.4, bearingDeg: 17 }),
      (_key, value) => (typeof value === 'number' ? Number(value.toFixed(7)) : value),
    );
    expect(publishFeatures(JSON.parse(json)).warnings).toEqual([]);
  });

  it('does not report a plot in the notch or the hole of another', () => {
    const innerSquare = createRectangle({ x: 2, y: 2, widthM: 2, lengthM: 2 });
    const notchedPolygon = createPolygon([
      [4, 2],
      [2, 2],
      [2, 4],
      [0, 4],
      [0, 0],
      [4, 0],
    ]);
    const frame = {
      type: 'Polygon',
      coordinates: [...createRectangle({ widthM: 6 }).coordinates, ...innerSquare.coordinates],
    };
    expect(getWarnings(notchedPolygon, innerSquare)).toEqual([]);
    expect(getWarnings(frame, innerSquare)).toEqual([]);
  });

  it('names slivers', () => {
    expect(
      getWarnings(
        createRectangle(),
        createRectangle({ x: 2 }),
        createRectangle({ x: 4, widthM: 0.2 }),
      ),
    ).toEqual([expect.stringMatching(/1 sliver under 0\.50 m.*"P2"/)]);
  });

  it('names repeated row and range pairs', () => {
    const variant = mapProperties(features, (record) => ({
      ...record,
      row: Math.min(record.row, 2),
    }));
    expect(publishFeatures(variant).warnings).toEqual([
      expect.stringContaining('2 repeated row and range pairs: row 2 range 1 ("102", "103")'),
    ]);
  });

  it('reports a plot far from the others', () => {
    expect(getWarnings(createRectangle(), createRectangle({ y: 80_000 }))).toEqual([
      expect.stringContaining('spans 80 km'),
    ]);
  });
});
