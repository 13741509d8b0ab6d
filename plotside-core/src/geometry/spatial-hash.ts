import type { LonLat } from '../contract/index.ts';

const CELL_ROW_HASH_FACTOR = 92_837_111;

/** A stable counting sort. Bucket `n` occupies `sortedValues` from `starts[n]` to `starts[n + 1]`. */
function sortByBucket(
  values: readonly number[],
  bucketIndexes: readonly number[],
  bucketCount: number,
): { starts: Uint32Array; sortedValues: Uint32Array } {
  const starts = new Uint32Array(bucketCount + 1);
  for (const bucketIndex of bucketIndexes) starts[bucketIndex]!++;
  for (let index = 1; index <= bucketCount; index++) starts[index]! += starts[index - 1]!;
  const sortedValues = new Uint32Array(values.length);
  for (let index = values.length - 1; index >= 0; index--) {
    sortedValues[--starts[bucketIndexes[index]!]!] = values[index]!;
  }
  return { starts, sortedValues };
}

/**
 * Creates a lookup of the boxes that contain a point. Unlike an R-tree's, its cost does not grow
 * with their number. `bounds` holds `west, south, east, north` for each of at least one box.
 */
export function createSpatialHash(bounds: Float64Array): (point: LonLat) => number[] {
  const boxCount = bounds.length / 4;
  let squaredWidthSum = 0;
  let squaredHeightSum = 0;
  for (let offset = 0; offset < bounds.length; offset += 4) {
    squaredWidthSum += (bounds[offset + 2]! - bounds[offset]!) ** 2;
    squaredHeightSum += (bounds[offset + 3]! - bounds[offset + 1]!) ** 2;
  }
  // With root-mean-square cells, boxes of any mix of sizes cover at most 9 cells each on average.
  const cellWidth = Math.sqrt(squaredWidthSum / boxCount) || 1;
  const cellHeight = Math.sqrt(squaredHeightSum / boxCount) || 1;
  const bucketMask = 2 ** Math.ceil(Math.log2(boxCount)) - 1;
  const getBucketIndex = (cellX: number, cellY: number): number =>
    (cellX + Math.imul(cellY, CELL_ROW_HASH_FACTOR)) & bucketMask;

  const bucketIndexes: number[] = [];
  const boxIndexes: number[] = [];
  for (let offset = 0; offset < bounds.length; offset += 4) {
    const minCellX = Math.floor(bounds[offset]! / cellWidth);
    const minCellY = Math.floor(bounds[offset + 1]! / cellHeight);
    const maxCellX = bounds[offset + 2]! / cellWidth;
    const maxCellY = bounds[offset + 3]! / cellHeight;
    for (let cellY = minCellY; cellY <= maxCellY; cellY++) {
      for (let cellX = minCellX; cellX <= maxCellX; cellX++) {
        bucketIndexes.push(getBucketIndex(cellX, cellY));
        boxIndexes.push(offset / 4);
      }
    }
  }
  const { starts, sortedValues } = sortByBucket(boxIndexes, bucketIndexes, bucketMask + 1);

  return ([lon, lat]) => {
    const bucketIndex = getBucketIndex(Math.floor(lon / cellWidth), Math.floor(lat / cellHeight));
    const matches: number[] = [];
    for (let index = starts[bucketIndex]!; index < starts[bucketIndex + 1]!; index++) {
      const boxIndex = sortedValues[index]!;
      const offset = boxIndex * 4;
      const isInside =
        lon >= bounds[offset]! &&
        lat >= bounds[offset + 1]! &&
        lon <= bounds[offset + 2]! &&
        lat <= bounds[offset + 3]!;
      // Two cells of one box can share a bucket.
      if (isInside && matches.at(-1) !== boxIndex) matches.push(boxIndex);
    }
    return matches;
  };
}
