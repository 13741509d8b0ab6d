import type { Plot } from '@plotside/core';
import { normaliseSearchText } from '../../utils/search';

const BARCODE_COLUMN_NAME = /barcode|^qr/i;

export interface PlotSearch {
  /** The plots whose label contains `query`: exact matches, then those that start with it. */
  searchPlots(query: string): Plot[];
  /** The one plot whose label or barcode column is `code`. Null if there is none, or several. */
  findScannedPlot(code: string): Plot | null;
}

function stripLeadingZeros(text: string): string {
  return text.replace(/^0+(?=\d)/, '');
}

function hasBarcode({ attributes }: Plot, code: string): boolean {
  return Object.entries(attributes).some(
    ([name, value]) => String(value) === code && BARCODE_COLUMN_NAME.test(name),
  );
}

export function createPlotSearch(plots: readonly Plot[]): PlotSearch {
  let labels: string[] | undefined;

  function filterByLabel(isMatch: (label: string) => boolean): Plot[] {
    const normalisedLabels = (labels ??= plots.map((plot) => normaliseSearchText(plot.label)));
    return plots.filter((_plot, index) => isMatch(normalisedLabels[index]!));
  }

  /** The matches of the strictest comparison that finds one. */
  function findExactMatches(query: string): Plot[] {
    const code = query.trim();
    const matches = plots.filter((plot) => plot.label === code || hasBarcode(plot, code));
    if (matches.length > 0) return matches;
    const text = stripLeadingZeros(normaliseSearchText(code));
    return filterByLabel((label) => stripLeadingZeros(label) === text);
  }

  return {
    searchPlots(query) {
      const text = normaliseSearchText(query);
      if (!text) return [...plots];
      return [
        ...new Set([
          ...findExactMatches(query),
          ...filterByLabel((label) => label.startsWith(text)),
          ...filterByLabel((label) => label.includes(text)),
        ]),
      ];
    },
    findScannedPlot(code) {
      const [plot = null, otherPlot] = findExactMatches(code);
      return otherPlot ? null : plot;
    },
  };
}
