import { computeDistanceM, createPlotIndex, proposePlot } from '@plotside/core';
import { describe, expect, it } from 'vitest';
import { listCorpusLayouts, readCorpusJson } from '../support/corpus.ts';
import { planCorpusLayout, SOURCE_FILES } from './layout-files.ts';

describe.each(listCorpusLayouts())('%s/plots.geojson', (name) => {
  const expected = readCorpusJson('trials', name, 'expected.json');
  const layout = readCorpusJson('trials', name, 'plots.geojson');
  const { trial, plots, warnings } = planCorpusLayout(layout);

  it('keeps every plot with its properties and polygon', () => {
    expect(trial).toMatchObject({ plotCount: expected.plotCount, bbox: expected.bbox });
    expect(plots).toMatchObject(
      layout.features.map(({ properties, geometry }) => ({
        ...properties,
        treatment: properties.treatment?.trim(),
        polygon: geometry,
      })),
    );
  });

  it('measures every width to within 0.5%', () => {
    const errors = plots.map((plot) =>
      Math.abs(plot.minWidthM / expected.minWidthM[plot.label] - 1),
    );
    expect(Math.max(...errors)).toBeLessThan(0.005);
  });

  it('proposes the expected plot for all 300 probes', () => {
    const plotIndex = createPlotIndex(plots);
    const labels = expected.probes.map(
      (probe) => proposePlot(plotIndex, { ...probe, ageMs: 0 }).plot?.label ?? null,
    );
    expect(labels).toHaveLength(300);
    expect(labels).toEqual(expected.probes.map((probe) => probe.expectedLabel));
  });

  it('warns of overlaps exactly if the layout has them', () => {
    expect(warnings.some((warning) => warning.includes('overlap'))).toBe(
      expected.probes.some((probe) => probe.kind === 'overlap'),
    );
  });
});

describe.each(SOURCE_FILES)('$name/$fileName', ({ name, fileName, propertyNames }) => {
  const expectedFeatures = readCorpusJson('trials', name, 'plots.geojson').features;
  const layout = readCorpusJson('trials', name, fileName);

  it('gives the labels and, to 1 mm, the vertices of plots.geojson', () => {
    const { plots } = planCorpusLayout(layout, propertyNames);
    expect(plots.map((plot) => plot.label)).toEqual(
      expectedFeatures.map((feature) => feature.properties.label),
    );
    const distancesM = expectedFeatures.flatMap(({ geometry }, plotIndex) =>
      geometry.coordinates[0].map((vertex, index) =>
        computeDistanceM(vertex, plots[plotIndex].polygon.coordinates[0][index]),
      ),
    );
    expect(Math.max(...distancesM)).toBeLessThan(0.001);
  });

  it.each(['row', 'range'])('recovers each %s from the geometry alone', (axis) => {
    const features = layout.features.map((feature, label) => ({
      ...feature,
      properties: { label },
    }));
    const { plots, warnings } = planCorpusLayout({ ...layout, features });
    const expectedNumbers = expectedFeatures.map((feature) => feature.properties[axis]);
    // The numbers may start elsewhere and run from either end.
    const offsetCounts = [1, -1].map(
      (sign) =>
        new Set(plots.map((plot, index) => plot[axis] + sign * expectedNumbers[index])).size,
    );
    expect(offsetCounts).toContain(1);
    expect(warnings).toContainEqual(expect.stringContaining(`no ${axis} numbers`));
  });
});

describe('import samples', () => {
  it('refuses metres declared as degrees', () => {
    const layout = readCorpusJson('trials', 'sample-mislabelled-crs.geojson');
    expect(() => planCorpusLayout(layout, { label: 'PlotID' })).toThrow(
      /metres.*degrees.*220 features: features\[0\] "1001"/,
    );
  });

  it('refuses multi-part plots', () => {
    const layout = readCorpusJson('trials', 'sample-multipart.geojson');
    expect(() => planCorpusLayout(layout, { label: 'id' })).toThrow(
      /multi-part.*26 features: features\[393\] "ID394"/,
    );
  });

  it('accepts Z coordinates once labels are added', () => {
    const layout = readCorpusJson('trials', 'sample-z-coordinates.geojson');
    expect(() => planCorpusLayout(layout)).toThrow(/column "label".*"row", "col"/);
    layout.features.forEach((feature, index) => (feature.properties.label = `Z${index}`));
    const { plots } = planCorpusLayout(layout);
    expect(plots).toMatchObject(
      layout.features.map(({ properties: { row, col } }) => ({ row, range: col })),
    );
    expect(plots.flatMap((plot) => plot.polygon.coordinates.flat(2))).toHaveLength(20 * 5 * 2);
  });
});
