import { setImmediate } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { QueryCoalescer } from '../query-coalescer.ts';

function createFixture() {
  const coalescer = new QueryCoalescer(2);
  const queries = [];
  const enqueueItem = (key, item) =>
    coalescer.enqueueItem(
      key,
      item,
      (items) => new Promise((resolve, reject) => queries.push({ items, resolve, reject })),
    );
  return { queries, enqueueItem };
}

it('merges the items that arrive during a query, up to the group size', async () => {
  const { queries, enqueueItem } = createFixture();
  const results = [enqueueItem('a', 1)];
  await setImmediate();
  results.push(enqueueItem('a', 2), enqueueItem('a', 3), enqueueItem('a', 4));
  for (const index of [0, 1, 2]) {
    await setImmediate();
    expect(queries).toHaveLength(index + 1);
    queries[index].resolve(queries[index].items);
  }
  expect(await Promise.all(results)).toEqual([[1], [2, 3], [2, 3], [4]]);
});

it('runs the queries of different keys concurrently', async () => {
  const { queries, enqueueItem } = createFixture();
  enqueueItem('a', 1);
  enqueueItem('b', 2);
  await setImmediate();
  expect(queries.map(({ items }) => items)).toEqual([[1], [2]]);
});

it('continues with the next group after a failed query', async () => {
  const { queries, enqueueItem } = createFixture();
  const firstResult = enqueueItem('a', 1);
  await setImmediate();
  const secondResult = enqueueItem('a', 2);
  queries[0].reject(new Error('Connection lost'));
  await expect(firstResult).rejects.toThrow('Connection lost');
  await setImmediate();
  queries[1].resolve('stored');
  expect(await secondResult).toBe('stored');
});
