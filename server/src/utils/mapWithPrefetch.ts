/** Yields `mapItem` of each item in order, and starts at most `prefetchCount` calls ahead of the consumer. */
export async function* mapWithPrefetch<Item, Result>(
  items: Iterable<Item>,
  prefetchCount: number,
  mapItem: (item: Item) => Promise<Result>,
): AsyncGenerator<Result> {
  const pendingResults: Promise<Result>[] = [];
  for (const item of items) {
    const result = mapItem(item);
    // A rejection is thrown at its position, or never if the consumer stops before it.
    result.catch(() => {});
    if (pendingResults.push(result) > prefetchCount) {
      yield* pendingResults.splice(0, 1);
    }
  }
  yield* pendingResults;
}
