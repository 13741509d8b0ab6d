import type { LocalPoint } from '../geometry/index.ts';

/** Two waypoints are abreast if their offset along the line is under this fraction of that across. */
const MAX_ABREAST_SLOPE = 0.1;

/** A plot within a pass, or a pass within a trial. */
export interface Waypoint {
  /** Its row or range number. */
  gridNumber: number;
  eastM: number;
  northM: number;
}

type Line = readonly Waypoint[];

export function computeMeanPoint(waypoints: readonly Waypoint[]): LocalPoint {
  let eastSumM = 0;
  let northSumM = 0;
  for (const waypoint of waypoints) {
    eastSumM += waypoint.eastM;
    northSumM += waypoint.northM;
  }
  return [eastSumM / waypoints.length, northSumM / waypoints.length];
}

/** 1 if the numbers on `line` rise along the given direction, and -1 if they fall. */
function computeNumberTrend(line: Line, [east, north]: LocalPoint): number {
  const [meanEastM, meanNorthM] = computeMeanPoint(line);
  const covariance = line.reduce(
    (sum, { gridNumber, eastM, northM }) =>
      sum + gridNumber * ((eastM - meanEastM) * east + (northM - meanNorthM) * north),
    0,
  );
  return covariance < 0 ? -1 : 1;
}

/**
 * Returns `direction` or its opposite: the one in which the numbers rise on the first of `lines`
 * that has several. One line decides, since serpentine numbering cancels out over all.
 */
export function orientByNumbers(direction: LocalPoint, lines: readonly Line[]): LocalPoint {
  const line = lines.find((items) =>
    items.some((item) => item.gridNumber !== items[0]!.gridNumber),
  );
  const trend = line ? computeNumberTrend(line, direction) : 1;
  return [direction[0] * trend, direction[1] * trend];
}

/** The unit vector that best fits all `lines` (their principal axis), with an arbitrary sign. */
export function fitDirection(lines: readonly Line[]): LocalPoint {
  let varianceDifference = 0;
  let covariance = 0;
  for (const line of lines) {
    const [meanEastM, meanNorthM] = computeMeanPoint(line);
    for (const waypoint of line) {
      const eastM = waypoint.eastM - meanEastM;
      const northM = waypoint.northM - meanNorthM;
      varianceDifference += eastM * eastM - northM * northM;
      covariance += eastM * northM;
    }
  }
  const angleRad = Math.atan2(2 * covariance, varianceDifference) / 2;
  return [Math.cos(angleRad), Math.sin(angleRad)];
}

export function computePathLengthM(waypoints: readonly Waypoint[]): number {
  return waypoints.reduce((lengthM, waypoint, index) => {
    const previous = waypoints[index - 1] ?? waypoint;
    return lengthM + Math.hypot(waypoint.eastM - previous.eastM, waypoint.northM - previous.northM);
  }, 0);
}

/**
 * Orders `waypoints` along `direction`. Their numbers decide instead if that path is no longer:
 * round a curve, over blocks that lie side by side, or where plots coincide.
 */
export function sortOnGround<Item extends Waypoint>(
  waypoints: readonly Item[],
  [east, north]: LocalPoint,
): Item[] {
  function compareWaypoints(left: Item, right: Item): number {
    const eastM = left.eastM - right.eastM;
    const northM = left.northM - right.northM;
    const alongM = eastM * east + northM * north;
    if (left.gridNumber !== right.gridNumber) return alongM;
    // Subplots abreast keep one order throughout, whatever the noise in their coordinates.
    const acrossM = eastM * north - northM * east;
    return Math.abs(alongM) < Math.abs(acrossM) * MAX_ABREAST_SLOPE ? acrossM : alongM;
  }

  const groundOrder = [...waypoints].sort(compareWaypoints);
  const trend = computeNumberTrend(groundOrder, [east, north]);
  const compareNumbers = (left: Item, right: Item): number =>
    trend * (left.gridNumber - right.gridNumber);
  if (
    groundOrder.every(
      (item, index) => index === 0 || compareNumbers(groundOrder[index - 1]!, item) <= 0,
    )
  ) {
    return groundOrder;
  }
  const numberOrder = [...groundOrder].sort(compareNumbers);
  return computePathLengthM(numberOrder) <= computePathLengthM(groundOrder)
    ? numberOrder
    : groundOrder;
}
