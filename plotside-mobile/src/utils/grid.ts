/** Splits `items` into rows of `columnCount` cells. Null fills the rest of the last row. */
export function splitIntoRows<Item>(
  items: readonly Item[],
  columnCount: number,
): (Item | null)[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_row, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_cell, columnIndex) => items[rowIndex * columnCount + columnIndex] ?? null,
    ),
  );
}
