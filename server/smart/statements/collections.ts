export function countWhere<Item>(items: readonly Item[], predicate: (item: Item, index: number) => unknown): number {
  return items.reduce((count, item, index) => (predicate(item, index) ? count + 1 : count), 0);
}

/** Returns the fraction of `items` that satisfy `predicate`; 0 for no items. */
export function getFraction<Item>(items: readonly Item[], predicate: (item: Item, index: number) => unknown): number {
  return items.length === 0 ? 0 : countWhere(items, predicate) / items.length;
}

/** Returns the first of the items with the highest score. */
export function findMaxBy<Item>(items: readonly Item[], getScore: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

export function memoize<Result extends object | string | null>(
  compute: (key: string) => Result
): (key: string) => Result {
  const cache = new Map<string, Result>();
  return (key) => {
    const cachedResult = cache.get(key);
    if (cachedResult !== undefined) return cachedResult;
    const result = compute(key);
    cache.set(key, result);
    return result;
  };
}
