import type { Plot, Revision } from '@plotside/core';
import { BARLEY_TRIAL, BEAN_TRIAL, COVER_CROP_TRIAL } from './trials.ts';

export type EntryFields = Pick<
  Revision,
  'kind' | 'traitId' | 'value' | 'missingReason' | 'subsampleNumber' | 'text' | 'sample'
>;

/** One recorder's walk through a trial on an earlier day. */
export interface SeedVisit {
  daysAgo: number;
  /** Index into `SEED_MEMBERS`. */
  memberIndex: number;
  secondsPerEntry: number;
  createEntries(plot: Plot, getRandom: () => number): EntryFields[];
}

function createMeasurement(traitId: string, value: string | number): EntryFields {
  return { kind: 'measurement', traitId, value };
}

/** An integer from a triangular distribution. */
function sampleInteger(getRandom: () => number, min: number, max: number): number {
  return Math.round(min + ((getRandom() + getRandom()) / 2) * (max - min));
}

function selectByLabel(entriesByLabel: Record<string, EntryFields[]>): SeedVisit['createEntries'] {
  return (plot) => entriesByLabel[plot.label] ?? [];
}

const BARLEY_VISITS: SeedVisit[] = [
  {
    daysAgo: 8,
    memberIndex: 1,
    secondsPerEntry: 9,
    createEntries({ row, range, label }, getRandom) {
      if (range === 20 && row > 18) return [];
      if (label === '101' || label === '102') {
        return [{ kind: 'measurement', traitId: 'net-blotch', missingReason: 'Grazed' }];
      }
      // The infection spreads from the side of row 30.
      return [createMeasurement('net-blotch', sampleInteger(getRandom, row / 10, 4 + row / 6))];
    },
  },
  {
    daysAgo: 3,
    memberIndex: 3,
    secondsPerEntry: 240,
    createEntries: selectByLabel({
      101: [
        { kind: 'note', text: 'Rabbits have grazed this corner. The fence is down by the hedge.' },
        { kind: 'photo', text: 'Grazing damage' },
      ],
      715: [{ kind: 'note', text: 'Blocked coulter: the third drill row is missing.' }],
    }),
  },
  {
    daysAgo: 1,
    memberIndex: 2,
    secondsPerEntry: 7,
    createEntries: ({ range }, getRandom) =>
      range > 7 ? [] : [createMeasurement('lodging', String(1 + Math.floor(getRandom() ** 3 * 7)))],
  },
];

const BEAN_VISITS: SeedVisit[] = [
  {
    daysAgo: 12,
    memberIndex: 4,
    secondsPerEntry: 35,
    createEntries: ({ label }, getRandom) =>
      [1, 2, 3].map((subsampleNumber) => ({
        ...createMeasurement(
          'plant-count',
          label === 'H9' ? sampleInteger(getRandom, 6, 13) : sampleInteger(getRandom, 18, 52),
        ),
        subsampleNumber,
      })),
  },
  {
    daysAgo: 5,
    memberIndex: 6,
    secondsPerEntry: 90,
    createEntries: selectByLabel({
      H9: [
        { kind: 'note', text: 'Standing water at the far end, and poor emergence.' },
        { kind: 'photo', text: 'Thin stand next to the wet corner' },
      ],
    }),
  },
];

const COVER_CROP_VISITS: SeedVisit[] = [
  {
    daysAgo: 6,
    memberIndex: 5,
    secondsPerEntry: 300,
    createEntries: ({ row, treatment }, getRandom) => [
      createMeasurement(
        'ground-cover',
        5 *
          (treatment === 'Bare stubble'
            ? sampleInteger(getRandom, 1, 4)
            : sampleInteger(getRandom, 11, 19)),
      ),
      {
        kind: 'sample',
        sample: {
          sampleCode: `LDF-${String(row).padStart(4, '0')}`,
          sampleType: 'Soil, 0–30 cm',
          labRequest: 'Soil mineral nitrogen',
          status: 'collected',
        },
      },
    ],
  },
];

/** By trial id. The first trial has none, so that a newcomer starts on an empty one. */
export const SEED_VISITS: Record<string, SeedVisit[]> = {
  [BARLEY_TRIAL.id]: BARLEY_VISITS,
  [BEAN_TRIAL.id]: BEAN_VISITS,
  [COVER_CROP_TRIAL.id]: COVER_CROP_VISITS,
};
