/** `forward` is the direction of walking. It mends a missed tap; `back` mends an extra one. */
export type ShiftDirection = 'forward' | 'back';

export interface PlotEntries<Item> {
  plotId: string;
  entries: readonly Item[];
}

/** The run's indices are inclusive and may be given in either order. */
export interface Shift {
  firstIndex: number;
  lastIndex: number;
  direction: ShiftDirection;
}

export interface ShiftPlan<Item> {
  moves: { entry: Item; plotId: string }[];
  /** Every plot with the entries that it has afterwards. No entry is dropped. */
  preview: PlotEntries<Item>[];
}

/**
 * Moves the entries of a run of `plots`, which are in walking order, to each one's neighbour.
 * Returns null if that would move an entry past either end of `plots`.
 */
export function planShift<Item>(
  plots: readonly PlotEntries<Item>[],
  { firstIndex, lastIndex, direction }: Shift,
): ShiftPlan<Item> | null {
  const offset = direction === 'forward' ? 1 : -1;
  const isInRun = (index: number): boolean =>
    index >= Math.min(firstIndex, lastIndex) && index <= Math.max(firstIndex, lastIndex);
  const getMovedEntries = (index: number): readonly Item[] =>
    (isInRun(index) && plots[index]?.entries) || [];

  if (getMovedEntries(direction === 'forward' ? plots.length - 1 : 0).length > 0) return null;
  return {
    moves: plots.flatMap(({ plotId }, index) =>
      getMovedEntries(index - offset).map((entry) => ({ entry, plotId })),
    ),
    preview: plots.map(({ plotId, entries }, index) => ({
      plotId,
      entries: [...(isInRun(index) ? [] : entries), ...getMovedEntries(index - offset)],
    })),
  };
}
