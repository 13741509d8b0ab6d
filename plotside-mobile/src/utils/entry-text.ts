import type { EntryValue, Plot, Revision, Trait } from '@plotside/core';
import { commonStrings } from '../constants/strings/common';
import { entryStrings } from '../constants/strings/entries';
import { formatDate } from './format';

/** Formats a value with its trait's unit: `87.5 cm`, `12 Jun 2027`. */
export function formatTraitValue(trait: Trait | undefined, value: EntryValue): string {
  if (trait?.type === 'date') return formatDate(value);
  return trait?.type === 'numeric' && trait.unit ? `${value} ${trait.unit}` : String(value);
}

/** Names one plot by its label, and several by their count. */
export function formatPlots(
  plotIds: readonly string[],
  getPlot: (plotId: string) => Plot | undefined,
): string {
  const plot = plotIds.length === 1 ? getPlot(plotIds[0]!) : undefined;
  return plot
    ? entryStrings.formatPlotLabel(plot.label)
    : commonStrings.formatPlotCount(plotIds.length);
}

/** One line for an entry, without its free text: `Height: 87.5 cm`, `Sample KT-0004`, `Note`. */
export function formatEntryTitle(
  { kind, traitId, value, missingReason, sample }: Revision,
  getTrait: (traitId: string) => Trait | undefined,
): string {
  if (sample) return `${entryStrings.kinds.sample} ${sample.sampleCode}`;
  if (kind !== 'measurement') return entryStrings.kinds[kind];
  const trait = getTrait(traitId ?? '');
  const valueText =
    value === undefined
      ? entryStrings.formatMissingValue(missingReason ?? '')
      : formatTraitValue(trait, value);
  return `${trait?.name ?? entryStrings.kinds.measurement}: ${valueText}`;
}
