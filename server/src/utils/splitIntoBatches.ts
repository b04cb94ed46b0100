const MAX_BATCH_LENGTH = 100;
const MAX_BATCH_BYTES = 512 * 1024;

/** Yields runs of `items` small enough to process without stalling the event loop. A larger item is yielded alone. */
export function* splitIntoBatches<Item>(
  items: Iterable<Item>,
  getSizeBytes: (item: Item) => number,
): Generator<Item[]> {
  let batch: Item[] = [];
  let batchBytes = 0;
  for (const item of items) {
    const sizeBytes = getSizeBytes(item);
    const isFull =
      batch.length === MAX_BATCH_LENGTH ||
      batchBytes + sizeBytes > MAX_BATCH_BYTES;
    if (isFull && batch.length > 0) {
      yield batch;
      batch = [];
      batchBytes = 0;
    }
    batch.push(item);
    batchBytes += sizeBytes;
  }
  if (batch.length > 0) {
    yield batch;
  }
}
