import type { PublishTrialInput } from '@plotside/core';
import { generateLayout, type GridCell, type LayoutOptions } from './layout-generator.ts';
import { shuffleItems } from './random.ts';
import {
  BARLEY_TRAITS,
  BEAN_TRAITS,
  COVER_CROP_TRAITS,
  WHEAT_TRAITS,
  type SeedTrait,
} from './traits.ts';

export interface SeedTrial {
  id: string;
  name: string;
  crop: string;
  traits: SeedTrait[];
  layoutOptions: LayoutOptions;
  /** Absent for a trial without a base map. */
  basemapMaxZoom?: number;
}

/** A randomised complete block design whose blocks are consecutive plots, range by range. */
function createBlockDesign(
  treatments: string[],
  rowCount: number,
): (cell: GridCell) => { treatment: string; block: string; replicate: number } {
  const blocks: string[][] = [];
  return ({ row, range }) => {
    const plotIndex = (range - 1) * rowCount + row - 1;
    const blockIndex = Math.floor(plotIndex / treatments.length);
    const block = (blocks[blockIndex] ??= shuffleItems(treatments, blockIndex));
    return {
      treatment: block[plotIndex % treatments.length]!,
      block: `B${blockIndex + 1}`,
      replicate: blockIndex + 1,
    };
  };
}

const NITROGEN_TREATMENTS = ['Ashby', 'Corran'].flatMap((variety) =>
  [0, 80, 160, 220, 280].map((rate) => `${variety}, ${rate} kg N/ha`),
);
const BARLEY_LINES = Array.from({ length: 200 }, (_, index) => `FCR-${4101 + index}`);
const SEED_RATE_TREATMENTS = ['Early', 'Late'].flatMap((sowing) =>
  [25, 30, 35, 40, 45, 50].map((rate) => `${sowing} sown, ${rate} seeds/m²`),
);
const COVER_MIXES = ['Oat and vetch', 'Radish and phacelia', 'Rye and clover', 'Bare stubble'];

export const WHEAT_TRIAL: SeedTrial = {
  id: 'wheat-nitrogen',
  name: 'Wheat nitrogen response',
  crop: 'Wheat',
  traits: WHEAT_TRAITS,
  basemapMaxZoom: 21,
  layoutOptions: {
    rowCount: 10,
    rangeCount: 6,
    plotWidthM: 3,
    plotLengthM: 8,
    rowGapM: 0.4,
    alleyWidthM: 1.5,
    getProperties: createBlockDesign(NITROGEN_TREATMENTS, 10),
  },
};

export const BARLEY_TRIAL: SeedTrial = {
  id: 'barley-lines',
  name: 'Winter barley breeding lines',
  crop: 'Barley',
  traits: BARLEY_TRAITS,
  basemapMaxZoom: 20,
  layoutOptions: {
    origin: [0.1054, 52.2468],
    rowCount: 30,
    rangeCount: 20,
    plotWidthM: 1.5,
    plotLengthM: 4,
    rowGapM: 0.3,
    alleyWidthM: 1,
    getProperties: createBlockDesign(BARLEY_LINES, 30),
  },
};

export const BEAN_TRIAL: SeedTrial = {
  id: 'bean-seed-rates',
  name: 'Winter bean seed rates',
  crop: 'Faba bean',
  traits: BEAN_TRAITS,
  layoutOptions: {
    origin: [0.0871, 52.2389],
    rowCount: 12,
    rangeCount: 8,
    plotWidthM: 2,
    plotLengthM: 6,
    rowGapM: 0.5,
    alleyWidthM: 2,
    rotationDeg: 32,
    // A wet corner and the base of a pylon were not sown.
    isGap: ({ row, range }) => row + range > 17 || (range === 4 && (row === 5 || row === 6)),
    formatLabel: ({ row, range }) => `${'ABCDEFGH'[range - 1]}${row}`,
    getProperties: createBlockDesign(SEED_RATE_TREATMENTS, 12),
  },
};

export const COVER_CROP_TRIAL: SeedTrial = {
  id: 'cover-crop-strips',
  name: 'Winter cover crop strips, Long Drove Farm',
  crop: 'Cover crops',
  traits: COVER_CROP_TRAITS,
  layoutOptions: {
    origin: [0.1423, 52.2915],
    rowCount: 12,
    rangeCount: 1,
    plotWidthM: 24,
    plotLengthM: 260,
    rotationDeg: -8,
    formatLabel: ({ row }) =>
      `LongDroveFarm_NorthField_CoverCrops_Strip_No${String(row).padStart(2, '0')}`,
    getProperties: createBlockDesign(COVER_MIXES, 12),
  },
};

/** Also in alphabetical order of name, so that a list sorted by name starts with the same trial. */
export const SEED_TRIALS: SeedTrial[] = [WHEAT_TRIAL, BARLEY_TRIAL, BEAN_TRIAL, COVER_CROP_TRIAL];

/** Creates the body of `PUT /admin/trials/{id}`, in the current year's season. */
export function createTrialInput({
  name,
  crop,
  traits,
  layoutOptions,
}: SeedTrial): PublishTrialInput {
  const season = String(new Date().getFullYear());
  return { name, season, crop, traits, layout: generateLayout(layoutOptions) };
}
