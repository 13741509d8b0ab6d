import { createNotFoundError } from '@plotside/core';

/** Returns the item with `id` from an organisation's list, or throws a 404 error. */
export function getItemById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw createNotFoundError('id', 'record', id);
  return item;
}
