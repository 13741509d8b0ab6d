import type { Plot } from '../contract/index.ts';
import type { GridAxis } from '../geometry/index.ts';
import { arrangePasses } from './pass-arrangement.ts';

export interface WalkingOrderOptions {
  /** With `range`, each pass covers one range. */
  axis: GridAxis;
  isSerpentine: boolean;
  /**
   * The first plot. The plots before it follow at the end. If it is absent, unknown or archived,
   * the order starts at the corner that the two flags select.
   */
  startPlotId?: string;
  /** Walks the first pass towards falling numbers. Default: whether the start plot ends its pass. */
  isFirstPassReversed?: boolean;
  /** Takes the passes by falling numbers. Default: whether the start plot is in the last pass. */
  isPassOrderReversed?: boolean;
}

export interface WalkingPlan {
  passes: Plot[][];
  /** The options without defaults, which would change when plots are added to the layout. */
  options: WalkingOrderOptions;
}

/**
 * Splits the plots that are not archived into passes, in walking order; the recorder turns between
 * two passes. A start in mid-pass splits that pass, and its remainder comes last.
 */
export function computeWalkingPlan(
  plots: readonly Plot[],
  options: WalkingOrderOptions,
): WalkingPlan {
  const activePlots = plots.filter((plot) => !plot.archived);
  if (activePlots.length === 0) return { passes: [], options };
  const passes = arrangePasses(activePlots, options.axis);
  const isStartPlot = (plot: Plot): boolean => plot.id === options.startPlotId;
  const startPass = options.startPlotId ? passes.find((pass) => pass.some(isStartPlot)) : undefined;
  const {
    isPassOrderReversed = startPass === passes.at(-1),
    isFirstPassReversed = startPass !== undefined && isStartPlot(startPass.at(-1)!),
  } = options;

  if (isPassOrderReversed) passes.reverse();
  const startPassIndex = startPass ? passes.indexOf(startPass) : 0;
  passes.forEach((pass, index) => {
    const isReturnPass = options.isSerpentine && (index - startPassIndex) % 2 !== 0;
    if (isReturnPass !== isFirstPassReversed) pass.reverse();
  });
  const startPlotId = startPass ? options.startPlotId : passes[0]![0]!.id;
  const resolvedOptions = { ...options, startPlotId, isPassOrderReversed, isFirstPassReversed };
  if (!startPass) return { passes, options: resolvedOptions };

  const startPlotIndex = startPass.findIndex(isStartPlot);
  const rotatedPasses = [
    startPass.slice(startPlotIndex),
    ...passes.slice(startPassIndex + 1),
    ...passes.slice(0, startPassIndex),
    startPass.slice(0, startPlotIndex),
  ].filter((pass) => pass.length > 0);
  return { passes: rotatedPasses, options: resolvedOptions };
}

export function computeWalkingPasses(
  plots: readonly Plot[],
  options: WalkingOrderOptions,
): Plot[][] {
  return computeWalkingPlan(plots, options).passes;
}

/** Every plot that is not archived, exactly once, in walking order. */
export function computeWalkingOrder(plots: readonly Plot[], options: WalkingOrderOptions): Plot[] {
  const order: Plot[] = [];
  for (const pass of computeWalkingPasses(plots, options)) {
    for (const plot of pass) order.push(plot);
  }
  return order;
}
