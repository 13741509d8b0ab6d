import type { RandomSource } from '@plotside/mobile/src/adapters/random';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { v4 } from 'uuid';

export interface SeededRandom extends RandomSource {
  /** Both bounds are inclusive. */
  drawInteger(minimum: number, maximum: number): number;
  drawBoolean(probability: number): boolean;
  drawItem<Item>(items: readonly Item[]): Item;
}

export function createSeededRandom(seed: number): SeededRandom {
  // The jump decorrelates the first outputs of consecutive seeds.
  const generator = xoroshiro128plus(seed).jump!();
  const drawInteger = (minimum: number, maximum: number): number =>
    unsafeUniformIntDistribution(minimum, maximum, generator);
  const getRandomBytes = (byteCount: number): Uint8Array =>
    Uint8Array.from({ length: byteCount }, () => drawInteger(0, 255));
  return {
    drawInteger,
    getRandomBytes,
    drawBoolean: (probability) => drawInteger(0, 999_999) < probability * 1_000_000,
    drawItem: (items) => items[drawInteger(0, items.length - 1)]!,
    createUuid: () => v4({ random: getRandomBytes(16) }),
  };
}
