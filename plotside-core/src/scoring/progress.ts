import type { Plot, Trait } from '../contract/index.ts';
import type { Observation, ObservationsByPlot } from '../entries/index.ts';
import { findDisputedObservations, summarisePlot } from './plot-summary.ts';

/** The reasons to look at a plot again before leaving the field. */
export const FINDING_KINDS = ['missed', 'incomplete', 'flagged', 'disputed', 'unscorable'] as const;
export type FindingKind = (typeof FINDING_KINDS)[number];

export interface PlotFinding {
  kind: FindingKind;
  plot: Plot;
  /** The observations that the finding is about. */
  observations: readonly Observation[];
}

export interface TraitProgress {
  plotCount: number;
  /** The plots that are neither missed nor incomplete. */
  completeCount: number;
  findings: Record<FindingKind, PlotFinding[]>;
}

/** Counts the plots that are not archived. Each list of findings keeps the order of `plots`. */
export function computeProgress(
  plots: readonly Plot[],
  trait: Pick<Trait, 'subsampleCount'>,
  observationsByPlot: ObservationsByPlot,
  roundStartAt: string,
): TraitProgress {
  const findings: TraitProgress['findings'] = {
    missed: [],
    incomplete: [],
    flagged: [],
    disputed: [],
    unscorable: [],
  };
  function addFinding(kind: FindingKind, plot: Plot, observations: readonly Observation[]): void {
    findings[kind].push({ kind, plot, observations });
  }

  const activePlots = plots.filter((plot) => !plot.archived);
  for (const plot of activePlots) {
    const history = observationsByPlot.get(plot.id) ?? [];
    const { status, observations, isComplete } = summarisePlot(trait, history, roundStartAt);
    if (status === 'unrecorded') {
      addFinding('missed', plot, observations);
      continue;
    }
    const flagged = observations.filter(({ outOfRange }) => outOfRange);
    const disputed = findDisputedObservations(history, roundStartAt);
    if (!isComplete) addFinding('incomplete', plot, observations);
    if (flagged.length > 0) addFinding('flagged', plot, flagged);
    if (disputed.length > 0) addFinding('disputed', plot, disputed);
    if (status === 'unscorable') addFinding('unscorable', plot, observations);
  }
  const plotCount = activePlots.length;
  const completeCount = plotCount - findings.missed.length - findings.incomplete.length;
  return { plotCount, completeCount, findings };
}
