import { readdirSync } from 'node:fs';
import { computeDistanceM, computePolygonCentre } from '@plotside/core';
import { describe, expect, it } from 'vitest';
import { countSourceBytes, createSceneSession } from '../../../benchmarks/map/scene-session.ts';
import { generatePlots } from '../../../support/generated-plots.ts';

function openScene(options = {}) {
  const plots = generatePlots({
    rowCount: 4,
    rangeCount: 2,
    plotWidthM: 2,
    plotLengthM: 6,
    ...options,
  });
  const session = createSceneSession(plots);
  return { plots, session, sources: session.updateContent({}) };
}

function getFeatures(sources, idPrefix) {
  return sources.filter(({ id }) => id.startsWith(idPrefix)).flatMap(({ data }) => data.features);
}

function getLabelTexts(sources) {
  return getFeatures(sources, 'labels').map(({ properties }) => properties.text);
}

function drawLabel(label) {
  return getLabelTexts(
    openScene({ rowCount: 1, rangeCount: 1, formatLabel: () => label }).sources,
  )[0].replaceAll('\n', '');
}

describe('what the map view is handed', () => {
  it.each([
    [30, 20],
    [100, 100],
  ])(
    'stays under 100 kB for a save in an overview of %d × %d recorded plots',
    (rowCount, rangeCount) => {
      const { plots, session } = openScene({ rowCount, rangeCount, plotLengthM: 10 });
      session.recordPlots(plots.slice(1));
      const sources = session.recordPlots([plots[0]]);
      expect(getFeatures(sources, 'fills').map(({ geometry }) => geometry)).toContain(
        plots[0].polygon,
      );
      expect(countSourceBytes(sources)).toBeLessThan(100_000);
    },
  );

  it('is only the position, with a circle true to scale, for a position update', () => {
    const { plots, session } = openScene();
    const point = computePolygonCentre(plots[0].polygon);
    const sources = session.updateContent({ position: { point, accuracyM: 3.2, isStale: false } });
    expect(sources.map(({ id }) => id)).toEqual(['position']);
    for (const vertex of getFeatures(sources, 'position')[0].geometry.coordinates[0]) {
      expect(computeDistanceM(point, vertex)).toBeCloseTo(3.2, 3);
    }
  });

  it('is an unbroken route in lines that fit MapLibre’s vertex limit', () => {
    const { plots, session } = openScene({ rowCount: 100, rangeCount: 70 });
    const [first, second] = getFeatures(session.updateContent({ route: plots }), 'route')
      .slice(1)
      .map(({ geometry }) => geometry.coordinates);
    expect([first.length, second.length]).toEqual([5001, 2000]);
    expect(second[0]).toEqual(first.at(-1));
  });

  it('includes a fill that changed out of view once the camera arrives there', () => {
    const { plots, session } = openScene({ rowCount: 100, rangeCount: 40 });
    session.setFocus({ kind: 'reveal', plot: plots[0] });
    expect(getFeatures(session.recordPlots([plots.at(-1)]), 'fills')).toEqual([]);
    const sources = session.setFocus({ kind: 'reveal', plot: plots.at(-1) });
    expect(getFeatures(sources, 'fills')).toMatchObject([{ geometry: plots.at(-1).polygon }]);
  });
});

describe('plot labels', () => {
  it('carry a mark, so that status does not rest on colour', () => {
    const { plots, session } = openScene();
    expect(getLabelTexts(session.recordPlots([plots[0]]))).toEqual(
      expect.arrayContaining(['101\n✓', '102']),
    );
  });

  it('repeat along a strip, so that one is near the recorder', () => {
    const { plots, session } = openScene({ rowCount: 1, rangeCount: 1, plotLengthM: 300 });
    const [corner] = plots[0].polygon.coordinates[0];
    const [label] = getFeatures(session.setFocus({ kind: 'follow', point: corner }), 'labels');
    expect(computeDistanceM(corner, label.geometry.coordinates)).toBeLessThan(10);
  });

  it('wrap in a wide plot, and keep both ends in a narrow one', () => {
    const label = 'LongDroveFarm_NorthField_CoverCrops_Strip_No07';
    const { sources } = openScene({ rowCount: 8, formatLabel: () => label });
    expect(drawLabel(label)).toBe(label);
    expect(getLabelTexts(sources)[0]).toMatch(/^Long.*….*_No07$/);
  });

  it.each(['Žďár/ü%"', 'Ωμέγα', 'Делянка №5', 'Lúa mạch'])('draw %s as typed', (label) => {
    expect(drawLabel(label)).toBe(label);
  });

  it('need exactly the glyph files that are bundled', () => {
    const bundledStarts = readdirSync('plotside-mobile/assets/glyphs')
      .flatMap((fileName) => /-(\d+)-\d+\.pbf$/.exec(fileName)?.[1] ?? [])
      .map(Number);
    const rangeStartsBeforeCjk = Array.from({ length: 0x30 }, (_, index) => index * 256);
    const drawnStarts = rangeStartsBeforeCjk.filter(
      (start) => !drawLabel(String.fromCodePoint(start + 0x41)).includes('?'),
    );
    expect(new Set(drawnStarts)).toEqual(new Set(bundledStarts));
  });
});
