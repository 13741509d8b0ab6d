import type { EntryValue, Trait } from '../contract/index.ts';

/** Whether `value` lies outside a numeric trait's expected range. The bounds are inclusive. */
export function isOutOfRange(
  trait: Pick<Trait, 'type' | 'expectedMin' | 'expectedMax'>,
  value: EntryValue | undefined,
): boolean {
  if (trait.type !== 'numeric' || typeof value !== 'number') return false;
  return value < (trait.expectedMin ?? -Infinity) || value > (trait.expectedMax ?? Infinity);
}
