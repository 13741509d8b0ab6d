import type { Plot } from '../contract/index.ts';
import { computePolygonCentre, createLocalProjection, type GridAxis } from '../geometry/index.ts';
import { computeWalkingPasses, type WalkingOrderOptions } from './walking-order.ts';

/** A walking order with constant-time lookup. */
export interface WalkingRoute {
  plots: readonly Plot[];
  passes: readonly (readonly Plot[])[];
  /** The plot `offset` steps after the given one, if both are on the route. */
  getNeighbour(plotId: string, offset: number): Plot | undefined;
  getPass(plotId: string): readonly Plot[] | undefined;
}

export function createWalkingRoute(
  allPlots: readonly Plot[],
  options: WalkingOrderOptions,
): WalkingRoute {
  const passes = computeWalkingPasses(allPlots, options);
  const plots: Plot[] = [];
  const stops = new Map<string, { index: number; pass: Plot[] }>();
  for (const pass of passes) {
    for (const plot of pass) stops.set(plot.id, { index: plots.push(plot) - 1, pass });
  }
  return {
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
