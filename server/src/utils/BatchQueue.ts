import {setImmediate} from 'node:timers/promises';

/** Collects distinct items and processes one batch at a time. `processBatch` must not reject. */
export class BatchQueue<Item> {
  private readonly items = new Set<Item>();
  private processing?: Promise<void>;

  constructor(
    private readonly processBatch: (items: Item[]) => Promise<void>,
  ) {}

  addItem(item: Item): void {
    this.items.add(item);
    this.processing ??= this.processItems();
  }

  async waitUntilIdle(): Promise<void> {
    await this.processing;
  }

  private async processItems(): Promise<void> {
    await setImmediate();
    while (this.items.size > 0) {
      const batch = [...this.items];
      this.items.clear();
      await this.processBatch(batch);
    }
    this.processing = undefined;
  }
}
