interface QueuedItem<Item, Result> {
  readonly item: Item;
  readonly resolve: (result: Result) => void;
  readonly reject: (error: unknown) => void;
}

/**
 * Returns a function that submits an item under a key. One batch runs per key at a time, and
 * items submitted meanwhile form the next one. `processBatch` returns one result per item.
 */
export function createBatcher<Item, Result>(
  maxBatchSize: number,
  processBatch: (key: string, items: Item[]) => Promise<Result[]>,
) {
  const queues = new Map<string, QueuedItem<Item, Result>[]>();

  async function drainQueue(key: string, queue: QueuedItem<Item, Result>[]) {
    while (queue.length > 0) {
      const batch = queue.splice(0, maxBatchSize);
      try {
        const results = await processBatch(
          key,
          batch.map(({ item }) => item),
        );
        results.forEach((result, index) => batch[index]?.resolve(result));
      } catch (error) {
        // Also fails the waiting items, so that none is applied ahead of a failed one.
        for (const { reject } of [...batch, ...queue.splice(0)]) reject(error);
      }
    }
    queues.delete(key);
  }

  return function submitItem(key: string, item: Item): Promise<Result> {
    return new Promise((resolve, reject) => {
      const queue = queues.get(key) ?? [];
      queue.push({ item, resolve, reject });
      if (queues.has(key)) return;
      queues.set(key, queue);
      // Deferred, so that items submitted synchronously after this one join its batch.
      queueMicrotask(() => void drainQueue(key, queue));
    });
  };
}
