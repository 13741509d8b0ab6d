import type { EntryValue, HeatClass, Trait } from '@plotside/core';
import dayjs from 'dayjs';
import { progressStrings } from '../constants/strings/progress';

const { heatMap } = progressStrings;

/** A value short enough for a plot or a legend: without its unit, or its year. */
export function formatHeatValue(trait: Trait, value: EntryValue): string {
  return trait.type === 'date' ? dayjs(value).format('D MMM') : String(value);
}

export function formatHeatClass(trait: Trait, heatClass: HeatClass): string {
  switch (heatClass.kind) {
    case 'other':
      return heatMap.other;
    case 'values': {
      const { values } = heatClass;
      return values.length > 1 ? `${values[0]} – ${values.at(-1)}` : String(values[0]);
    }
    case 'interval': {
      const { from, below } = heatClass;
      const isDate = trait.type === 'date';
      if (from !== null) return heatMap.formatFrom(formatHeatValue(trait, from), isDate);
      return below === null
        ? heatMap.all
        : heatMap.formatBelow(formatHeatValue(trait, below), isDate);
    }
  }
}
