import { createPlotSearch } from '@plotside/mobile/src/services/map/plot-search';
import { describe, expect, it } from 'vitest';

const search = createPlotSearch([
  ...['217', '170', '17', '07', '007', 'Žito/ü'].map((label) => ({ label, attributes: {} })),
  { label: 'A1', attributes: { Barcode: 5012345, entry: 88 } },
]);

describe('plot search', () => {
  it('lists the exact label, then those that start with the query, then the rest', () => {
    expect(search.searchPlots('17').map(({ label }) => label)).toEqual(['17', '170', '217']);
  });

  it.each([
    ['007', '007'],
    ['000217', '217'],
    [' zito/U ', 'Žito/ü'],
    ['5012345', 'A1'],
  ])('resolves the scan "%s" to plot %s', (code, expectedLabel) => {
    expect(search.findScannedPlot(code).label).toBe(expectedLabel);
  });

  it.each([
    ['is ambiguous', '7'],
    ['is only part of a label', '21'],
    ['matches a column that holds no barcodes', '88'],
  ])('selects nothing for a scan that %s', (_description, code) => {
    expect(search.findScannedPlot(code)).toBeNull();
  });
});
