interface Group<Item, Result> {
  items: Item[];
  isStarted: boolean;
  result: Promise<Result>;
}

/**
 * Runs one write per key at a time, and merges the items that arrive meanwhile into the next one.
 * Writers that would queue on a row lock thus share one connection and one commit.
 */
export class WriteCoalescer<Item, Result> {
  private readonly lastGroups = new Map<string, Group<Item, Result>>();

  constructor(private readonly maxGroupSize: number) {}

  /** Resolves with the result of the group that includes `item`. `write` depends only on `key`. */
  enqueueItem(key: string, item: Item, write: (items: Item[]) => Promise<Result>): Promise<Result> {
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
          return write(group.items);
        })
        .finally(() => {
          if (this.lastGroups.get(key) === group) this.lastGroups.delete(key);
        }),
    };
    this.lastGroups.set(key, group);
    return group.result;
  }
}
