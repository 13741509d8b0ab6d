interface Group<Item, Result> {
  items: Item[];
  isStarted: boolean;
  result: Promise<Result>;
}

/**
 * Runs one query per key at a time, and merges the items that arrive meanwhile into the next one.
 * Concurrent requests thus share one round trip and, if they write, one commit. No item joins a
 * query that has started, so no result is older than its request.
 */
export class QueryCoalescer<Item, Result> {
  private readonly lastGroups = new Map<string, Group<Item, Result>>();

  constructor(private readonly maxGroupSize: number) {}

  /** Resolves with the result of the group that includes `item`. `run` depends only on `key`. */
  enqueueItem(key: string, item: Item, run: (items: Item[]) => Promise<Result>): Promise<Result> {
    const lastGroup = this.lastGroups.get(key);
    if (lastGroup && !lastGroup.isStarted && lastGroup.items.length < this.maxGroupSize) {
      lastGroup.items.push(item);
      return lastGroup.result;
    }
    const group: Group<Item, Result> = {
      items: [item],
      isStarted: false,
      result: Promise.allSettled([lastGroup?.result])
        .then(() => {
          group.isStarted = true;
          return run(group.items);
        })
        .finally(() => {
          if (this.lastGroups.get(key) === group) this.lastGroups.delete(key);
        }),
    };
    this.lastGroups.set(key, group);
    return group.result;
  }
}
