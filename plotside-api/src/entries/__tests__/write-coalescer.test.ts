import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { WriteCoalescer } from '../write-coalescer.ts';

function createFixture() {
  const coalescer = new WriteCoalescer(2);
  const writes = [];
  const enqueueItem = (key, item) =>
    coalescer.enqueueItem(
      key,
      item,
      (items) => new Promise((resolve, reject) => writes.push({ items, resolve, reject })),
    );
  return { writes, enqueueItem };
}

it('merges the items that arrive during a write, up to the group size', async () => {
  const { writes, enqueueItem } = createFixture();
  const results = [enqueueItem('a', 1)];
  await setImmediate();
  results.push(enqueueItem('a', 2), enqueueItem('a', 3), enqueueItem('a', 4));
  for (const index of [0, 1, 2]) {
    await setImmediate();
    expect(writes).toHaveLength(index + 1);
    writes[index].resolve(writes[index].items);
  }
  expect(await Promise.all(results)).toEqual([[1], [2, 3], [2, 3], [4]]);
});

it('runs the writes of different keys concurrently', async () => {
  const { writes, enqueueItem } = createFixture();
  enqueueItem('a', 1);
  enqueueItem('b', 2);
  await setImmediate();
  expect(writes.map(({ items }) => items)).toEqual([[1], [2]]);
});

it('continues with the next group after a failed write', async () => {
  const { writes, enqueueItem } = createFixture();
  const firstResult = enqueueItem('a', 1);
  await setImmediate();
  const secondResult = enqueueItem('a', 2);
  writes[0].reject(new Error('Connection lost'));
  await expect(firstResult).rejects.toThrow('Connection lost');
  await setImmediate();
  writes[1].resolve('stored');
  expect(await secondResult).toBe('stored');
});
