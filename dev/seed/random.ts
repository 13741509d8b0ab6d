import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';

const RESOLUTION = 2 ** 24;

/** Creates a repeatable replacement for `Math.random`. */
export function createSeededRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  // The first outputs of small seeds are correlated.
  generator.unsafeJump?.();
  return () => unsafeUniformIntDistribution(0, RESOLUTION - 1, generator) / RESOLUTION;
}

export function shuffleItems<Item>(items: readonly Item[], seed: number): Item[] {
  const getRandom = createSeededRandom(seed);
  return items
    .map((item) => ({ item, sortKey: getRandom() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
