const MAX_BATCH_LENGTH = 100;
/** Small enough to process without stalling the event loop. */
const DEFAULT_BATCH_BYTES = 512 * 1024;

/** Yields runs of `items` of at most `maxBatchBytes`. A larger item is yielded alone. */
export function* splitIntoBatches<Item>(
  items: Iterable<Item>,
  getSizeBytes: (item: Item) => number,
  maxBatchBytes = DEFAULT_BATCH_BYTES,
): Generator<Item[]> {
  let batch: Item[] = [];
  let batchBytes = 0;
  for (const item of items) {
    const sizeBytes = getSizeBytes(item);
    const isFull =
      batch.length === MAX_BATCH_LENGTH ||
      batchBytes + sizeBytes > maxBatchBytes;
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
