import { ContractError, quoteValue, type Plot, type Trait } from '../contract/index.ts';
import { computeDistanceM, computePolygonCentre, getExteriorRing } from '../geometry/index.ts';
import { formatCount } from '../text/counts.ts';
import { listExamples } from './messages.ts';

const FIXED_TRAIT_FIELDS = ['type', 'unit'] as const;
/** Covers a layout saved again with 7 decimals, or through a projection. */
const VERTEX_TOLERANCE_M = 0.01;

/** Pairs each item that was published before with its stored version. */
export function matchById<Item extends { id: string }>(
  items: readonly Item[],
  storedItems: readonly Item[],
): { matches: { item: Item; stored: Item }[]; absentItems: Item[] } {
  const unmatchedItems = new Map(storedItems.map((item) => [item.id, item]));
  const matches = [];
  for (const item of items) {
    const stored = unmatchedItems.get(item.id);
    if (stored) matches.push({ item, stored });
    unmatchedItems.delete(item.id);
  }
  return { matches, absentItems: [...unmatchedItems.values()] };
}

export function validateTraitChanges(matches: readonly { item: Trait; stored: Trait }[]): void {
  const changes = matches.flatMap(({ item, stored }) =>
    FIXED_TRAIT_FIELDS.filter((field) => (item[field] ?? '') !== (stored[field] ?? '')).map(
      (field) =>
        `${field} of ${quoteValue(item.id)} from ${quoteValue(stored[field] ?? '')} ` +
        `to ${quoteValue(item[field] ?? '')}`,
    ),
  );
  if (changes.length === 0) return;
  throw new ContractError(
    'trait_conflict',
    `traits: Changing the ${listExamples(changes, String)} would alter the meaning of recorded ` +
      'values. Publish a changed trait under a new id.',
  );
}

export function validatePlotMoves(matches: readonly { item: Plot; stored: Plot }[]): void {
  const moves = matches
    .map(({ item, stored }) => ({
      stored,
      distanceM: computeDistanceM(
        computePolygonCentre(stored.polygon),
        computePolygonCentre(item.polygon),
      ),
    }))
    .filter(({ stored, distanceM }) => distanceM > stored.minWidthM / 2);
  if (moves.length === 0) return;
  const examples = listExamples(
    moves,
    ({ stored, distanceM }) => `${quoteValue(stored.label)} (${distanceM.toFixed(2)} m)`,
  );
  throw new ContractError(
    'geometry_conflict',
    `layout: ${formatCount(moves.length, 'plot')} moved by more than half a plot's width: ` +
      `${examples}. Recorded values follow the label. If that is right, set allowGeometryChange.`,
  );
}

/** Compares the exterior rings, whichever vertex each starts from. */
export function hasSameOutline(plot: Plot, stored: Plot): boolean {
  const vertices = getExteriorRing(plot.polygon).slice(1);
  const storedVertices = getExteriorRing(stored.polygon).slice(1);
  const vertexCount = vertices.length;
  if (vertexCount !== storedVertices.length) return false;
  return storedVertices.some((_vertex, offset) =>
    vertices.every(
      (vertex, index) =>
        computeDistanceM(vertex, storedVertices[(index + offset) % vertexCount]!) <=
        VERTEX_TOLERANCE_M,
    ),
  );
}
