import { groupItems } from '../collections.ts';
import type { EntryValue, Trait } from '../contract/index.ts';
import { heatRamp } from '../design/tokens.ts';
import { compareStrings, isOutOfRange } from '../entries/index.ts';

const MAX_INTERVAL_COUNT = 6;
const MAX_TEXT_CLASS_COUNT = 5;
const MS_PER_DAY = 86_400_000;

/** An interval includes `from` and excludes `below`; null leaves that end open. */
export type HeatClassExtent =
  | { kind: 'values'; values: readonly EntryValue[] }
  | { kind: 'interval'; from: EntryValue | null; below: EntryValue | null }
  | { kind: 'other' };

export type HeatClass = HeatClassExtent & { color: string };

export interface HeatScale {
  /** The legend, from the lightest colour to the darkest. */
  classes: readonly HeatClass[];
  /** Takes any value, also one that was recorded after the scale was created. */
  getColor(value: EntryValue): string;
}

function createScale(
  extents: readonly HeatClassExtent[],
  getClassIndex: (value: EntryValue) => number,
): HeatScale {
  const classes = extents.map((extent, index) => {
    const fraction = extents.length === 1 ? 0.5 : index / (extents.length - 1);
    return { ...extent, color: heatRamp[Math.round(fraction * (heatRamp.length - 1))]! };
  });
  return { classes, getColor: (value) => classes[getClassIndex(value)]!.color };
}

/** Multiples of 1, 2 or 5 times a power of ten that split `sorted` into a few intervals. */
function computeBreaks(sorted: readonly number[]): number[] {
  if (sorted.length <= MAX_INTERVAL_COUNT) return sorted.slice(sorted.length > 1 ? 1 : 0);
  const min = sorted[0]!;
  const max = sorted.at(-1)!;
  const minStep = max / MAX_INTERVAL_COUNT - min / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  const multiples = Array.from({ length: MAX_INTERVAL_COUNT + 1 }, (_, index) =>
    Number(((Math.floor(min / step) + index + 1) * step).toPrecision(15)),
  );
  return [...new Set(multiples)].filter((multiple) => multiple > min && multiple <= max);
}

function createIntervalScale(
  values: readonly EntryValue[],
  convertToNumber: (value: EntryValue) => number,
  convertToValue: (number: number) => EntryValue,
): HeatScale {
  const numbers = [...new Set(values)].map(convertToNumber).sort((left, right) => left - right);
  const breaks = computeBreaks(numbers);
  const bounds = [null, ...breaks.map(convertToValue), null];
  return createScale(
    bounds.slice(1).map((below, index) => ({ kind: 'interval', from: bounds[index]!, below })),
    (value) => {
      const number = convertToNumber(value);
      return breaks.filter((bound) => bound <= number).length;
    },
  );
}

/** Neighbours in `namedValues` share a class if there are more of them than the ramp has colours. */
function createNamedScale(
  namedValues: readonly EntryValue[],
  values: readonly EntryValue[],
): HeatScale {
  const indexByValue = new Map(namedValues.map((value, index) => [value, index]));
  const hasOthers = namedValues.length === 0 || values.some((value) => !indexByValue.has(value));
  const classSize = Math.ceil(namedValues.length / (heatRamp.length - Number(hasOthers)));
  const groups = groupItems(namedValues, (_, index) => Math.floor(index / classSize));
  const extents = [...groups.values()].map((group): HeatClassExtent => ({
    kind: 'values',
    values: group,
  }));
  if (hasOthers) extents.push({ kind: 'other' });
  return createScale(extents, (value) => {
    const index = indexByValue.get(value);
    return index === undefined ? extents.length - 1 : Math.floor(index / classSize);
  });
}

function findFrequentValues(values: readonly EntryValue[]): EntryValue[] {
  return [...groupItems(values, String)]
    .sort((left, right) => right[1].length - left[1].length || compareStrings(left[0], right[0]))
    .slice(0, MAX_TEXT_CLASS_COUNT)
    .map(([value]) => value);
}

/** `values` are the plots' displayed values. Flagged numbers do not stretch the scale. */
export function createHeatScale(
  trait: Pick<Trait, 'type' | 'categories' | 'expectedMin' | 'expectedMax'>,
  values: readonly EntryValue[],
): HeatScale {
  switch (trait.type) {
    case 'numeric': {
      const expected = values.filter((value) => !isOutOfRange(trait, value));
      // When most values are flagged, the expected range is at fault and the values are not.
      const isRangeApt = expected.length * 2 > values.length;
      return createIntervalScale(isRangeApt ? expected : values, Number, Number);
    }
    case 'date':
      return createIntervalScale(
        values,
        (value) => Date.parse(String(value)) / MS_PER_DAY,
        (dayNumber) => new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10),
      );
    case 'categorical':
      return createNamedScale(trait.categories ?? [], values);
    case 'text':
      return createNamedScale(findFrequentValues(values), values);
  }
}
