import type { Plot } from '../contract/index.ts';

export type TargetSource = 'gathered' | 'tapped' | 'order' | 'proposal';

/** The plots that the next entry lands on, and how they were reached. `plots` is never empty. */
export interface Target {
  source: TargetSource;
  plots: readonly Plot[];
}

export interface TargetCandidates {
  /** Held by Entry capture, or by a walking order, which releases it for a tap or a gathered set. */
  frozenTarget: Target | null;
  gatheredPlots: readonly Plot[];
  /** Chosen by a tap, a search or a scan. */
  tappedPlot: Plot | null;
  proposedPlot: Plot | null;
}

/** Precedence: frozen target, gathered set, tapped plot, proposal. */
export function resolveTarget(candidates: TargetCandidates): Target | null {
  const { frozenTarget, gatheredPlots, tappedPlot, proposedPlot } = candidates;
  if (frozenTarget) return frozenTarget;
  if (gatheredPlots.length > 0) return { source: 'gathered', plots: gatheredPlots };
  if (tappedPlot) return { source: 'tapped', plots: [tappedPlot] };
  return proposedPlot && { source: 'proposal', plots: [proposedPlot] };
}

export function isSameTarget(left: Target | null, right: Target | null): boolean {
  if (!left || !right) return left === right;
  return (
    left.source === right.source &&
    left.plots.length === right.plots.length &&
    left.plots.every((plot, index) => plot === right.plots[index])
  );
}
