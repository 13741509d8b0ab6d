import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PROPERTY_OPTIONS } from '../../__tests__/fixtures.ts';
import { createHeatScale } from '../index.ts';
import { HEIGHT, LODGING } from './scoring-fixtures.ts';

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5].map(
    (index) => (parseInt(color.slice(index, index + 2), 16) / 255) ** 2.2,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function expectDarkening({ classes }) {
  const luminances = classes.map(({ color }) => computeLuminance(color));
  luminances
    .slice(1)
    .forEach((luminance, index) => expect(luminance).toBeLessThan(luminances[index]));
}

const getBreaks = ({ classes }) => classes.slice(1).map(({ from }) => from);

describe('a heat scale', () => {
  it('breaks at round numbers, and a mistyped value does not stretch it', () => {
    const scale = createHeatScale(HEIGHT, [62, 66, 71, 74, 78, 83, 88, 880]);
    expect(getBreaks(scale)).toEqual([65, 70, 75, 80, 85]);
    expect(scale.getColor(880)).toBe(scale.getColor(88));
  });

  it('gives each of a few values its own colour', () => {
    expect(getBreaks(createHeatScale(HEIGHT, [3, 1, 2, 1]))).toEqual([2, 3]);
  });

  it('breaks dates at whole days', () => {
    const days = [1, 2, 3, 4, 5, 6, 7].map((day) => `2027-06-0${day}`);
    expect(getBreaks(createHeatScale({ type: 'date' }, days))).toEqual(days.slice(1));
  });

  it('follows the protocol’s order of categories, with a class for removed ones', () => {
    expect(createHeatScale(LODGING, ['9']).classes.flatMap(({ values }) => values)).toEqual(
      LODGING.categories,
    );
    const scale = createHeatScale({ type: 'categorical', categories: ['Low', 'High'] }, ['Old']);
    expect(scale.classes).toMatchObject([
      { values: ['Low'] },
      { values: ['High'] },
      { kind: 'other', color: scale.getColor('Old') },
    ]);
  });

  it('names the five most frequent texts', () => {
    const { classes } = createHeatScale({ type: 'text' }, [...'gggffabcde']);
    expect(classes.map(({ values, kind }) => values?.[0] ?? kind)).toEqual([...'gfabc', 'other']);
  });

  it('colours every number as its legend says, from light to dark', () => {
    const valueArbitrary = fc.integer({ min: -1e6, max: 1e6 }).map((value) => value / 1000);
    const property = fc.property(fc.array(valueArbitrary), valueArbitrary, (values, laterValue) => {
      const scale = createHeatScale({ type: 'numeric' }, values);
      expectDarkening(scale);
      for (const value of [...values, laterValue]) {
        const matches = scale.classes.filter(
          ({ from, below }) => value >= (from ?? -Infinity) && value < (below ?? Infinity),
        );
        expect(matches.map(({ color }) => color)).toEqual([scale.getColor(value)]);
      }
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('colours every category as its legend says, from light to dark', () => {
    const property = fc.property(
      fc.integer({ min: 1, max: 100 }),
      fc.boolean(),
      (length, hasRemoved) => {
        const categories = Array.from({ length }, (_item, index) => `c${index}`);
        const scale = createHeatScale(
          { type: 'categorical', categories },
          hasRemoved ? ['old'] : [],
        );
        expectDarkening(scale);
        for (const category of categories) {
          const heatClass = scale.classes.find(({ values }) => values?.includes(category));
          expect(scale.getColor(category)).toBe(heatClass.color);
        }
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
