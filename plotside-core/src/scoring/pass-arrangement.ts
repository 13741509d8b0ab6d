import { computeMedian, groupItems } from '../collections.ts';
import { hasUniqueItems, type Plot } from '../contract/index.ts';
import {
  computePolygonCentre,
  createLocalProjection,
  getExteriorRing,
  type GridAxis,
  type LocalPoint,
} from '../geometry/index.ts';
import {
  computeMeanPoint,
  computePathLengthM,
  fitDirection,
  orientByNumbers,
  sortOnGround,
  type Waypoint,
} from './ground-order.ts';

/** Plots whose centres are more plot extents apart than this, across a pass, are in two blocks. */
const MAX_SUBPLOT_SPACING = 2.5;

interface PlotWaypoint extends Waypoint {
  plot: Plot;
}

function groupByAscendingNumber<Item>(
  items: readonly Item[],
  getNumber: (item: Item) => number,
): Item[][] {
  return [...groupItems(items, getNumber)]
    .sort((left, right) => left[0] - right[0])
    .map((group) => group[1]);
}

/**
 * Steps from one number to the nearest plot with the next. They follow the passes even where blocks
 * repeat each other's numbers. The longer ones are dropped, since they may cross between blocks.
 */
function findShortSteps(lines: readonly Waypoint[][]): Waypoint[][] {
  const steps = lines.flatMap((line) => {
    const cells = groupByAscendingNumber(line, (waypoint) => waypoint.gridNumber);
    return cells
      .slice(1)
      .map((cell, index) =>
        cell
          .map((waypoint) => [cells[index]![0]!, waypoint])
          .reduce((shortest, step) =>
            computePathLengthM(step) < computePathLengthM(shortest) ? step : shortest,
          ),
      );
  });
  const maxLengthM = 1.5 * computeMedian(steps.map(computePathLengthM));
  return steps.filter((step) => computePathLengthM(step) <= maxLengthM);
}

function hasRepeatedNumbers(line: readonly Waypoint[]): boolean {
  return !hasUniqueItems(line.map((waypoint) => waypoint.gridNumber));
}

/** Separates the parallel lines of blocks that repeat each other's numbers; subplots stay joined. */
function splitByBlock(line: PlotWaypoint[], [east, north]: LocalPoint): PlotWaypoint[][] {
  if (!hasRepeatedNumbers(line)) return [line];
  const computeOffsetM = ({ eastM, northM }: Waypoint): number => eastM * east + northM * north;
  const { projectPoint } = createLocalProjection(computePolygonCentre(line[0]!.plot.polygon));
  const extentsM = line.map(({ plot }) => {
    const offsetsM = getExteriorRing(plot.polygon)
      .map(projectPoint)
      .map((point) => point[0] * east + point[1] * north);
    return Math.max(...offsetsM) - Math.min(...offsetsM);
  });
  const maxGapM = MAX_SUBPLOT_SPACING * computeMedian(extentsM);
  const blocks: PlotWaypoint[][] = [];
  let previousOffsetM = -Infinity;
  for (const waypoint of [...line].sort(
    (left, right) => computeOffsetM(left) - computeOffsetM(right),
  )) {
    if (computeOffsetM(waypoint) - previousOffsetM > maxGapM) blocks.push([]);
    blocks.at(-1)!.push(waypoint);
    previousOffsetM = computeOffsetM(waypoint);
  }
  return blocks;
}

/** The rows or ranges in their order on the ground, all pointing one way. `plots` is not empty. */
export function arrangePasses(plots: readonly Plot[], axis: GridAxis): Plot[][] {
  const crossAxis = axis === 'row' ? 'range' : 'row';
  const { projectPoint } = createLocalProjection(computePolygonCentre(plots[0]!.polygon));
  const waypoints = plots.map((plot): PlotWaypoint => {
    const centre = projectPoint(computePolygonCentre(plot.polygon));
    return { gridNumber: plot[crossAxis], eastM: centre[0], northM: centre[1], plot };
  });
  const lines = groupByAscendingNumber(waypoints, ({ plot }) => plot[axis]);
  const steps = lines.some(hasRepeatedNumbers) ? findShortSteps(lines) : [];
  const passDirection = orientByNumbers(fitDirection(steps.length > 0 ? steps : lines), lines);
  const normal: LocalPoint = [-passDirection[1], passDirection[0]];
  const passes = (
    steps.length > 0 ? lines.flatMap((line) => splitByBlock(line, normal)) : lines
  ).map((line) => {
    const [eastM, northM] = computeMeanPoint(line);
    const orderedPlots = sortOnGround(line, passDirection).map(({ plot }) => plot);
    return { gridNumber: orderedPlots[0]![axis], eastM, northM, orderedPlots };
  });
  // Passes of one plot each have no direction, and so no normal.
  const advanceDirection = lines.length === plots.length ? fitDirection([passes]) : normal;
  return sortOnGround(passes, orientByNumbers(advanceDirection, [passes])).map(
    ({ orderedPlots }) => orderedPlots,
  );
}
