import { describe, expect, it } from 'vitest';
import {
  captureError,
  createFeature,
  createGridFeatures,
  createRectangle,
  mapProperties,
  publishFeatures,
} from '../../__tests__/fixtures.ts';
import { derivePlotId } from '../index.ts';

const features = createGridFeatures();
const height = { id: 'height', name: 'Height', type: 'numeric', unit: 'cm' };
const awns = { id: 'awns', name: 'Awns', type: 'categorical', categories: ['Absent', 'Present'] };
const previous = publishFeatures(features, { traits: [height, awns] });

function republishFeatures(nextFeatures, fields) {
  return publishFeatures(nextFeatures, { previous, traits: [height, awns], ...fields });
}

describe('publishing', () => {
  it('derives a plot id from the trial and the label, identically in every release', () => {
    expect(previous.plots[0].id).toBe(derivePlotId('trial', '101'));
    expect(derivePlotId('trial', '101')).toBe('cd51f5d9-5391-5dbd-97b2-d75c9ea62b4a');
    expect(derivePlotId('a/b', 'c')).not.toBe(derivePlotId('a', 'b/c'));
  });

  it('numbers traits in list order and ties them to the protocol', () => {
    const { protocolId } = previous.trial;
    expect(previous.traits).toMatchObject([
      { ...height, protocolId, order: 1, subsampleCount: 1, archived: false },
      { ...awns, protocolId, order: 2 },
    ]);
  });
});

describe('republishing', () => {
  it('changes nothing for the same request', () => {
    expect(republishFeatures(features)).toEqual(previous);
  });

  it('archives absent plots and traits, and restores them when they return', () => {
    const reduced = republishFeatures(features.slice(3), { traits: [awns] });
    expect(reduced.plots.slice(3)).toEqual(
      previous.plots.slice(0, 3).map((plot) => ({ ...plot, archived: true })),
    );
    expect(reduced.traits).toMatchObject([
      { id: 'awns', archived: false },
      { id: 'height', archived: true },
    ]);
    expect(reduced.trial).toMatchObject({
      plotCount: 3,
      bbox: publishFeatures(features.slice(3)).trial.bbox,
    });
    expect(reduced.warnings).toEqual([
      expect.stringMatching(/^Archived 3 plots.*"101"/),
      expect.stringMatching(/^Archived 1 trait.*"Height"/),
    ]);
    expect(republishFeatures(features.slice(3), { previous: reduced, traits: [awns] })).toEqual({
      ...reduced,
      warnings: [],
    });

    const restored = republishFeatures(features, { previous: reduced });
    expect(restored).toMatchObject({ plots: previous.plots, traits: previous.traits });
    expect(restored.trial.layoutVersion).not.toBe(reduced.trial.layoutVersion);
  });

  it('allows a new name, range and categories, and reads an empty unit as none', () => {
    const traits = [
      { ...height, name: 'Canopy', expectedMax: 150 },
      { ...awns, unit: '', categories: ['Long'] },
    ];
    expect(republishFeatures(features, { traits }).traits).toMatchObject([
      traits[0],
      { categories: ['Long'] },
    ]);
  });

  it.each([
    [{ unit: 'mm' }, 'unit of "height" from "cm" to "mm"'],
    [{ unit: null }, 'unit of "height" from "cm" to ""'],
    [{ type: 'text' }, 'type of "height" from "numeric" to "text"'],
  ])('refuses the trait change %j, also after archiving', (change, expectedText) => {
    for (const stored of [previous, republishFeatures(features, { traits: [] })]) {
      const fields = {
        previous: stored,
        traits: [{ ...height, ...change }],
        allowGeometryChange: true,
      };
      expect(captureError(() => republishFeatures(features, fields))).toMatchObject({
        code: 'trait_conflict',
        status: 409,
        message: expect.stringContaining(expectedText),
      });
    }
  });

  it('refuses a move of over half the width unless allowGeometryChange is set', () => {
    const movedFeatures = createGridFeatures({ x: 1.01 });
    expect(captureError(() => republishFeatures(movedFeatures))).toMatchObject({
      code: 'geometry_conflict',
      status: 409,
      message: expect.stringMatching(/6 plots moved.*"101" \(1\.01 m\).*allowGeometryChange/),
    });
    expect(republishFeatures(movedFeatures, { allowGeometryChange: true }).plots[0]).toMatchObject({
      id: previous.plots[0].id,
      polygon: movedFeatures[0].geometry,
    });
  });

  it('refuses an archived label that returns elsewhere', () => {
    const reduced = republishFeatures(features.slice(1));
    const movedFeature = createFeature(features[0].properties, createRectangle({ x: 30 }));
    expect(() => republishFeatures([movedFeature], { previous: reduced })).toThrow(
      '"101" (30.00 m)',
    );
  });

  it.each([
    ['added', createGridFeatures({ rangeCount: 3 })],
    ['archived', features.slice(1)],
    ['moved by under half its width', createGridFeatures({ x: 0.99 })],
  ])('changes layoutVersion when a plot is %s', (_name, nextFeatures) => {
    expect(republishFeatures(nextFeatures).trial.layoutVersion).not.toBe(
      previous.trial.layoutVersion,
    );
  });

  it.each([
    ['feature order', features.toReversed()],
    [
      'treatments and numbering',
      mapProperties(features, (record) => ({ ...record, row: record.row + 1, treatment: 'N' })),
    ],
    ['rounding', createGridFeatures({ x: 0.004 })],
    [
      'first vertices',
      features.map(
        ({
          properties,
          geometry: {
            type,
            coordinates: [ring],
          },
        }) => createFeature(properties, { type, coordinates: [[...ring.slice(1), ring[1]]] }),
      ),
    ],
  ])('keeps layoutVersion when only the %s changed', (_name, nextFeatures) => {
    expect(republishFeatures(nextFeatures, { name: 'Renamed' }).trial.layoutVersion).toBe(
      previous.trial.layoutVersion,
    );
  });
});
