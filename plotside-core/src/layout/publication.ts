import {
  quoteValue,
  type Plot,
  type PublishTrialRequest,
  type Trait,
  type Trial,
} from '../contract/index.ts';
import { computePlotsBbox } from '../geometry/index.ts';
import { formatCount } from '../text/counts.ts';
import { alignPlots } from './alignment.ts';
import { readFeatures } from './features.ts';
import { resolveGridNumbers } from './grid-inference.ts';
import { deriveLayoutVersion, derivePlotId, deriveProtocolId } from './identifiers.ts';
import { listExamples } from './messages.ts';
import {
  hasSameOutline,
  matchById,
  validatePlotMoves,
  validateTraitChanges,
} from './republishing.ts';
import {
  describeExcessiveExtent,
  describeOverlaps,
  describeRepeatedPairs,
  describeSlivers,
} from './warnings.ts';

export interface TrialPublicationInput {
  orgId: string;
  trialId: string;
  request: PublishTrialRequest;
  /** What is stored, archived plots and traits included. Absent for a new trial. */
  previous?: {
    trial: Pick<Trial, 'layoutVersion'>;
    plots: readonly Plot[];
    traits: readonly Trait[];
  };
}

export interface TrialPublication {
  trial: Omit<Trial, 'updatedAt' | 'basemap'>;
  /** The layout's plots in file order, then the archived ones. */
  plots: Plot[];
  /** The request's traits in list order, then the archived ones. */
  traits: Trait[];
  warnings: string[];
}

function readPlots(
  trialId: string,
  { layout, propertyNames = {} }: PublishTrialRequest,
): Pick<TrialPublication, 'plots' | 'warnings'> {
  const alignedPlots = alignPlots(readFeatures(layout, propertyNames));
  const gridNumbers = resolveGridNumbers(alignedPlots);
  const plots = alignedPlots.map(({ label, polygon, minWidthM, properties }, index) => ({
    id: derivePlotId(trialId, label),
    trialId,
    label,
    row: gridNumbers.row[index]!,
    range: gridNumbers.range[index]!,
    treatment: properties.treatment,
    polygon,
    minWidthM,
    attributes: properties.attributes,
    archived: false,
  }));
  const warnings = [
    ...gridNumbers.warnings,
    ...describeOverlaps(alignedPlots),
    ...describeSlivers(plots),
    ...describeRepeatedPairs(plots),
  ];
  return { plots, warnings };
}

function archiveItem<Item extends Plot | Trait>(item: Item): Item {
  return { ...item, archived: true };
}

function describeArchiving(absentItems: readonly (Plot | Trait)[], noun: string): string[] {
  const items = absentItems.filter((item) => !item.archived);
  if (items.length === 0) return [];
  const names = listExamples(items, (item) => quoteValue('label' in item ? item.label : item.name));
  return [`Archived ${formatCount(items.length, noun)} absent from this publication: ${names}.`];
}

/** Computes all that `PUT /admin/trials/{id}` stores, or throws the `ContractError` refusing it. */
export function planTrialPublication(input: TrialPublicationInput): TrialPublication {
  const { orgId, trialId, request, previous } = input;
  const protocolId = deriveProtocolId(trialId);
  const traits = request.traits.map((trait, index): Trait => ({
    ...trait,
    protocolId,
    order: trait.order ?? index + 1,
    archived: false,
  }));
  const traitChanges = matchById(traits, previous?.traits ?? []);
  validateTraitChanges(traitChanges.matches);

  const { plots, warnings } = readPlots(trialId, request);
  const plotChanges = matchById(plots, previous?.plots ?? []);
  if (!request.allowGeometryChange) validatePlotMoves(plotChanges.matches);
  const isLayoutUnchanged =
    previous !== undefined &&
    plotChanges.matches.length === plots.length &&
    plotChanges.absentItems.every((plot) => plot.archived) &&
    plotChanges.matches.every(
      ({ item, stored }) => !stored.archived && hasSameOutline(item, stored),
    );
  const bbox = computePlotsBbox(plots);

  return {
    trial: {
      id: trialId,
      orgId,
      name: request.name,
      season: request.season,
      crop: request.crop,
      protocolId,
      bbox,
      plotCount: plots.length,
      layoutVersion: isLayoutUnchanged
        ? previous.trial.layoutVersion
        : deriveLayoutVersion(plots, previous?.trial.layoutVersion),
      archived: request.archived,
    },
    plots: [...plots, ...plotChanges.absentItems.map(archiveItem)],
    traits: [...traits, ...traitChanges.absentItems.map(archiveItem)],
    warnings: [
      ...warnings,
      ...describeExcessiveExtent(bbox),
      ...describeArchiving(plotChanges.absentItems, 'plot'),
      ...describeArchiving(traitChanges.absentItems, 'trait'),
    ],
  };
}
