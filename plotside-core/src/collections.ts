/** Equivalent to `Map.groupBy`, which Node 20 lacks. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item, index: number) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  items.forEach((item, index) => {
    const key = getKey(item, index);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  });
  return groups;
}

/** The upper median, which is always one of `values`. NaN if `values` is empty. */
export function computeMedian(values: readonly number[]): number {
  return new Float64Array(values).sort()[values.length >> 1] ?? NaN;
}
