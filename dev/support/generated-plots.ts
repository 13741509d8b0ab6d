import type { Plot } from '@plotside/core';
import { generateLayout, type LayoutOptions } from '../seed/layout-generator.ts';

/** The plots of a generated layout as a phone holds them, without a server in between. */
export function generatePlots(options: LayoutOptions): Plot[] {
  return generateLayout(options).features.map(
    ({ geometry, properties: { label, row, range } }) => ({
      id: label,
      trialId: 'generated',
      label,
      row,
      range,
      polygon: geometry,
      minWidthM: Math.min(options.plotWidthM, options.plotLengthM),
      attributes: {},
      archived: false,
    }),
  );
}
