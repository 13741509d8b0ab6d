import type { LonLat, Plot } from '../contract/index.ts';
import {
  computeDistanceToPolygonM,
  computePolygonCentre,
  createLocalProjection,
  type GridAxis,
} from '../geometry/index.ts';
import {
  computeWalkingOrder,
  computeWalkingPlan,
  type WalkingOrderOptions,
} from './walking-order.ts';

/** A walking order with constant-time lookup. */
export interface WalkingRoute {
  /** States the start plot and both directions. */
  options: WalkingOrderOptions;
  plots: readonly Plot[];
  passes: readonly (readonly Plot[])[];
  /** The plot `offset` steps after the given one, if both are on the route. */
  getNeighbour(plotId: string, offset: number): Plot | undefined;
  getPass(plotId: string): readonly Plot[] | undefined;
}

export function createWalkingRoute(
  allPlots: readonly Plot[],
  requestedOptions: WalkingOrderOptions,
): WalkingRoute {
  const { passes, options } = computeWalkingPlan(allPlots, requestedOptions);
  const plots: Plot[] = [];
  const stops = new Map<string, { index: number; pass: Plot[] }>();
  for (const pass of passes) {
    for (const plot of pass) stops.set(plot.id, { index: plots.push(plot) - 1, pass });
  }
  return {
    options,
    plots,
    passes,
    getNeighbour(plotId, offset) {
      const stop = stops.get(plotId);
      return stop && plots[stop.index + offset];
    },
    getPass: (plotId) => stops.get(plotId)?.pass,
  };
}

/** The axis on which the next plot is the shorter walk, judged at the middle of `plots`. */
export function chooseWalkingAxis(plots: readonly Plot[]): GridAxis {
  const origin = plots[plots.length >> 1];
  if (!origin) return 'range';
  const { projectPoint } = createLocalProjection(computePolygonCentre(origin.polygon));
  const computeStepM = (axis: GridAxis): number =>
    plots
      .filter((plot) => plot !== origin && plot[axis] === origin[axis])
      .filter((plot) => plot.row !== origin.row || plot.range !== origin.range)
      .map((plot) => Math.hypot(...projectPoint(computePolygonCentre(plot.polygon))))
      .reduce((minM, distanceM) => Math.min(minM, distanceM), Infinity);
  return computeStepM('row') < computeStepM('range') ? 'row' : 'range';
}

/** The options, with both directions stated, that walk on from `plot` as `route` does. */
export function computeOrderFrom(
  plots: readonly Plot[],
  { options, getPass }: WalkingRoute,
  plot: Plot,
): WalkingOrderOptions {
  if (plot.id === options.startPlotId) return options;
  const risingOrder = computeWalkingOrder(plots, { axis: options.axis, isSerpentine: false });
  const isFalling = ([first, second]: readonly Plot[] = []): boolean =>
    !!first && !!second && risingOrder.indexOf(first) > risingOrder.indexOf(second);
  return { ...options, startPlotId: plot.id, isFirstPassReversed: isFalling(getPass(plot.id)) };
}

/** The end of the first or last pass that is nearest to `point`. */
export function findCornerPlot({ passes }: WalkingRoute, point: LonLat): Plot | undefined {
  const computeDistanceM = (plot: Plot): number => computeDistanceToPolygonM(point, plot.polygon);
  return [passes[0], passes.at(-1)]
    .flatMap((pass) => (pass ? [pass[0]!, pass.at(-1)!] : []))
    .sort((left, right) => computeDistanceM(left) - computeDistanceM(right))[0];
}

/**
 * The route that a recorder who saved on `previousPlot` and then on `plot` appears to be walking.
 * It is `route` itself for as long as they keep to it.
 */
export function predictWalkingRoute(
  plots: readonly Plot[],
  route: WalkingRoute,
  previousPlot: Plot | undefined,
  plot: Plot,
): WalkingRoute {
  if (previousPlot === plot || route.getNeighbour(plot.id, -1) === previousPlot) return route;
  const { axis, isSerpentine } = route.options;
  const sharedAxis = ([axis, 'range', 'row'] as const).find(
    (candidate) => previousPlot?.[candidate] === plot[candidate],
  );
  if (!previousPlot || !sharedAxis) {
    return createWalkingRoute(plots, { axis, isSerpentine, startPlotId: plot.id });
  }
  const options = { axis: sharedAxis, isSerpentine, startPlotId: previousPlot.id };
  const rising = createWalkingRoute(plots, { ...options, isFirstPassReversed: false });
  return rising.passes[0]?.includes(plot)
    ? rising
    : createWalkingRoute(plots, { ...options, isFirstPassReversed: true });
}

/** The plots of the `passCount` passes that end with the one holding `plotId`. */
export function findPassPlots(route: WalkingRoute, plotId: string, passCount: number): Plot[] {
  const endIndex = route.passes.indexOf(route.getPass(plotId) ?? []) + 1;
  return route.passes.slice(Math.max(endIndex - passCount, 0), endIndex).flat();
}
