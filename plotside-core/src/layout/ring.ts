import { computeCrossProduct, type LocalPoint } from '../geometry/index.ts';

interface Edge {
  index: number;
  /** The endpoint with the lesser x. */
  start: LocalPoint;
  end: LocalPoint;
}

/** Positive for a counter-clockwise ring. `ring` may be open or closed. */
export function computeSignedArea(ring: readonly LocalPoint[]): number {
  let doubledArea = 0;
  for (let index = 2; index < ring.length; index++) {
    doubledArea += computeCrossProduct(ring[0]!, ring[index - 1]!, ring[index]!);
  }
  return doubledArea / 2;
}

function isStraddling(edge: Edge, line: Edge): boolean {
  const startSide = computeCrossProduct(line.start, line.end, edge.start);
  return startSide * computeCrossProduct(line.start, line.end, edge.end) <= 0;
}

function isAbove(edge: Edge, other: Edge): boolean {
  return Math.min(edge.start[1], edge.end[1]) > Math.max(other.start[1], other.end[1]);
}

/** Whether two non-adjacent edges of a closed ring cross or touch. Sweeps along x. */
export function hasSelfIntersection(ring: readonly LocalPoint[]): boolean {
  const edges = ring.slice(1).map((end, index): Edge => {
    const start = ring[index]!;
    return start[0] <= end[0] ? { index, start, end } : { index, start: end, end: start };
  });
  edges.sort((left, right) => left.start[0] - right.start[0]);
  return edges.some((edge, sortedIndex) => {
    for (let otherIndex = sortedIndex + 1; otherIndex < edges.length; otherIndex++) {
      const other = edges[otherIndex]!;
      if (other.start[0] > edge.end[0]) break;
      const indexDistance = Math.abs(edge.index - other.index);
      if (indexDistance === 1 || indexDistance === edges.length - 1) continue;
      if (isAbove(edge, other) || isAbove(other, edge)) continue;
      if (isStraddling(edge, other) && isStraddling(other, edge)) return true;
    }
    return false;
  });
}

/** One Sutherland-Hodgman step: the part of `ring` that is left of `start` → `end`. */
function clipRing(ring: readonly LocalPoint[], start: LocalPoint, end: LocalPoint): LocalPoint[] {
  const clippedRing: LocalPoint[] = [];
  ring.forEach((point, index) => {
    const next = ring[(index + 1) % ring.length]!;
    const side = computeCrossProduct(start, end, point);
    const nextSide = computeCrossProduct(start, end, next);
    if (side >= 0) clippedRing.push(point);
    if (side * nextSide < 0) {
      const fraction = side / (side - nextSide);
      clippedRing.push([
        point[0] + (next[0] - point[0]) * fraction,
        point[1] + (next[1] - point[1]) * fraction,
      ]);
    }
  });
  return clippedRing;
}

/**
 * The area common to two closed rings, negative if their windings differ. `clip` is split into a
 * fan of signed triangles, so either ring may be concave.
 */
export function computeIntersectionArea(
  subject: readonly LocalPoint[],
  clip: readonly LocalPoint[],
): number {
  let area = 0;
  for (let index = 2; index < clip.length - 1; index++) {
    const triangle = [clip[0]!, clip[index - 1]!, clip[index]!];
    const sign = Math.sign(computeSignedArea(triangle));
    if (sign < 0) triangle.reverse();
    const clippedRing = triangle.reduce(
      (ring, vertex, vertexIndex) => clipRing(ring, vertex, triangle[(vertexIndex + 1) % 3]!),
      subject,
    );
    area += sign * computeSignedArea(clippedRing);
  }
  return area;
}
