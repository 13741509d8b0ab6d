import { tmpdir } from 'node:os';
import {
  computeDistanceM,
  computePolygonCentre,
  computeTileRangeBbox,
  computeTileRanges,
  measurePolygon,
} from '@plotside/core';
import Database from 'better-sqlite3';
import dayjs from 'dayjs';
import jpeg from 'jpeg-js';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { generateBasemap } from '../../../seed/basemap.ts';
import { generateLayout } from '../../../seed/layout-generator.ts';
import { seedOrganisation } from '../../../seed/seed-organisation.ts';
import { createTrialInput, SEED_TRIALS } from '../../../seed/trials.ts';
import { startDevServer } from '../../../server/dev-server.ts';
import { createAdminClient } from '../../../support/admin-client.ts';

const GRID = {
  rowCount: 3,
  rangeCount: 2,
  plotWidthM: 3,
  plotLengthM: 6,
  rowGapM: 0.5,
  alleyWidthM: 2,
  rotationDeg: 30,
};
const isGap = ({ row, range }) => row === range;

describe('generated fields', () => {
  test('plots have the requested size, spacing and rotation on the ground', () => {
    const { features } = generateLayout(GRID);
    const centres = features.map(({ geometry }) => computePolygonCentre(geometry));

    expect(measurePolygon(features[5].geometry)).toMatchObject({
      minWidthM: expect.closeTo(3, 3),
      longAxisBearingDeg: expect.closeTo(30, 2),
    });
    expect(computeDistanceM(centres[0], centres[1])).toBeCloseTo(3.5, 3);
    expect(computeDistanceM(centres[0], centres[3])).toBeCloseTo(8, 3);
  });

  test('gaps leave the other plots’ labels unchanged', () => {
    const { features } = generateLayout({ ...GRID, isGap });

    expect(features.map(({ properties }) => properties.label)).toEqual([
      '102',
      '103',
      '201',
      '203',
    ]);
  });

  test('the labels of 50,000 plots are unique', () => {
    const { features } = generateLayout({ ...GRID, rowCount: 250, rangeCount: 200 });

    expect(new Set(features.map(({ properties }) => properties.label)).size).toBe(50_000);
  });

  test('the base map shows crop under the plots and soil in the gaps', () => {
    const database = new Database(generateBasemap({ ...GRID, isGap }, 18));
    onTestFinished(() => database.close());
    const selectTile = database
      .prepare(
        'SELECT tile_data FROM tiles WHERE zoom_level = 18 AND tile_column = ? AND tile_row = ?',
      )
      .pluck();

    for (const { geometry, properties } of generateLayout(GRID).features) {
      const [lon, lat] = computePolygonCentre(geometry);
      const [range] = computeTileRanges([lon, lat, lon, lat], 18, 18);
      const [west, south, east, north] = computeTileRangeBbox(range);
      const { data, width } = jpeg.decode(selectTile.get(range.minX, 2 ** 18 - 1 - range.minY));
      const x = Math.floor((width * (lon - west)) / (east - west));
      const y = Math.floor((width * (north - lat)) / (north - south));
      const [red, green] = data.subarray((y * width + x) * 4);
      expect(green > red, properties.label).toBe(!isGap(properties));
    }
  });
});

describe('the seed data', () => {
  let server, options, admin;
  beforeAll(async () => {
    server = await startDevServer({ dataDirectory: tmpdir(), shouldSeed: false });
    options = { baseUrl: server.url, apiKey: server.getState().apiKey };
    admin = createAdminClient(options);
    await seedOrganisation(options);
  });
  afterAll(() => server.stop());

  test('starts with an empty wheat trial whose plot 101 is 3 m wide', async () => {
    const { plots, traits } = await admin.getTrial('wheat-nitrogen');

    expect(plots).toHaveLength(60);
    expect(plots[0]).toMatchObject({ label: '101', minWidthM: expect.closeTo(3, 2) });
    expect(traits[0]).toMatchObject({
      name: 'Height',
      unit: 'cm',
      expectedMin: 0,
      expectedMax: 100,
    });
    expect(await admin.listEntries('wheat-nitrogen')).toEqual([]);
  });

  test.each(SEED_TRIALS)(
    '$id publishes without warnings and repeats no treatment within a block',
    async (seedTrial) => {
      const { plots } = await admin.getTrial(seedTrial.id);
      const pairs = plots.map(({ treatment, attributes }) => `${attributes.block}/${treatment}`);

      expect(new Set(pairs).size).toBe(plots.length);
      expect(
        (await admin.publishTrial(seedTrial.id, createTrialInput(seedTrial))).warnings,
      ).toEqual([]);
    },
  );

  test('has strips with 46-character labels', async () => {
    const { plots } = await admin.getTrial('cover-crop-strips');

    expect(new Set(plots.map(({ label }) => label.length))).toEqual(new Set([46]));
  });

  test('holds entries of every kind, all from earlier days', async () => {
    const entries = (await Promise.all(SEED_TRIALS.map(({ id }) => admin.listEntries(id)))).flat();

    expect(new Set(entries.map(({ kind }) => kind)).size).toBe(4);
    expect(entries.some(({ outOfRange }) => outOfRange)).toBe(true);
    expect(entries.filter(({ recordedAt }) => !dayjs().isAfter(recordedAt, 'day'))).toEqual([]);
  });

  test('changes nothing when loaded again on a later day', async () => {
    const readEverything = () =>
      Promise.all([
        admin.listMembers(),
        admin.listTrials(),
        admin.listDevices(),
        ...SEED_TRIALS.map(({ id }) => admin.listEntries(id)),
      ]);
    const expected = await readEverything();
    vi.setSystemTime(dayjs().add(2, 'day').toDate());
    onTestFinished(() => vi.useRealTimers());

    await seedOrganisation(options);

    expect(await readEverything()).toEqual(expected);
  });
});
