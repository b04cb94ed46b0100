import type {SyncEvents} from '../events';
import type {KeyValueStore, TabCoordinator, Unsubscribe} from '../ports';
import type {SyncClientOptions} from '../types';
import {Timer} from '../util/timers';

const WRITE_RETRY_DELAY_MS = 5_000;

/**
 * One user's JSON values in the key-value store. The writes of one tick form a batch, which starts
 * in that tick, so it survives a closing tab. It repeats every earlier write that has not succeeded
 * yet, so a failure never leaves a gap in the store; until then those values are read from memory.
 */
export class DeviceStore {
  private readonly store: KeyValueStore;
  private readonly tabs: TabCoordinator;
  private readonly keyPrefix: string;
  private readonly unwrittenValues = new Map<string, {json: string | null}>();
  private readonly retryTimer = new Timer(() => this.scheduleBatch());
  private lastBatch = Promise.resolve();
  private isBatchScheduled = false;
  private isCompactionRequested = false;
  private hasFailed = false;
  private isClosed = false;

  constructor(
    {store, tabs, user}: SyncClientOptions,
    private readonly events: SyncEvents,
  ) {
    this.store = store;
    this.tabs = tabs;
    this.keyPrefix = `sync/${user.id}/`;
  }

  async readValue<Value>(key: string): Promise<Value | undefined> {
    const unwrittenValue = this.unwrittenValues.get(key);
    const json = unwrittenValue
      ? unwrittenValue.json
      : await this.store.getItem(this.keyPrefix + key);
    return json ? (JSON.parse(json) as Value) : undefined;
  }

  async readKeys<Value>(
    keys: readonly string[],
  ): Promise<Map<string, Value | undefined>> {
    const readEntry = async (key: string) =>
      [key, await this.readValue<Value>(key)] as const;
    return new Map(await Promise.all(keys.map(readEntry)));
  }

  /** Returns the durable values whose key starts with `prefix`, in key order. */
  async readPrefix<Value>(prefix: string): Promise<Map<string, Value>> {
    const entries = await this.store.getEntries(this.keyPrefix + prefix);
    return new Map(
      entries.map(([key, json]) => [
        key.slice(this.keyPrefix.length),
        JSON.parse(json) as Value,
      ]),
    );
  }

  /** `null` deletes the key. */
  writeValue(key: string, value: object | null): void {
    this.unwrittenValues.delete(key);
    this.unwrittenValues.set(key, {json: value && JSON.stringify(value)});
    this.scheduleBatch();
  }

  /** Erases overwritten values from the underlying file after the next batch. */
  requestCompaction(): void {
    this.isCompactionRequested = true;
    this.scheduleBatch();
  }

  /** Resolves when the earlier writes are durable or have failed. Never rejects. */
  flushWrites(): Promise<void> {
    return this.lastBatch;
  }

  /** Runs `task` under a lock shared by all tabs, and holds the lock until its writes are durable. */
  runExclusive<Result>(
    lockName: 'replica' | 'feed' | 'mutations',
    task: () => Promise<Result>,
  ): Promise<Result> {
    return this.tabs.runExclusive(this.keyPrefix + lockName, async () => {
      const result = await task();
      await this.flushWrites();
      return result;
    });
  }

  /** Reports the keys that other tabs have written. */
  subscribeToWrites(listener: (keys: string[]) => void): Unsubscribe {
    return this.tabs.subscribe(message => {
      if (message.startsWith(this.keyPrefix)) {
        listener(JSON.parse(message.slice(this.keyPrefix.length)) as string[]);
      }
    });
  }

  /** Emits `storageFailed` once for a run of failures. */
  reportFailure(): void {
    if (!this.isClosed) {
      this.retryTimer.schedule(WRITE_RETRY_DELAY_MS);
    }
    if (!this.hasFailed) {
      this.hasFailed = true;
      this.events.emit('notice', {type: 'storageFailed'});
    }
  }

  /** Later writes are ignored, so a late response cannot refill a store that sign-out has cleared. */
  close(): Promise<void> {
    this.scheduleBatch();
    this.isClosed = true;
    this.retryTimer.cancel();
    return this.lastBatch;
  }

  private scheduleBatch(): void {
    if (!this.isBatchScheduled && !this.isClosed) {
      this.isBatchScheduled = true;
      this.lastBatch = Promise.resolve()
        .then(() => this.writeBatch())
        .catch(() => this.reportFailure());
    }
  }

  private async writeBatch(): Promise<void> {
    this.isBatchScheduled = false;
    const batch = [...this.unwrittenValues];
    if (batch.length > 0) {
      await this.store.writeEntries(
        batch.map(([key, {json}]) => [this.keyPrefix + key, json]),
      );
      this.hasFailed = false;
      for (const [key, value] of batch) {
        if (this.unwrittenValues.get(key) === value) {
          this.unwrittenValues.delete(key);
        }
      }
      const keys = batch.map(([key]) => key);
      this.tabs.postMessage(this.keyPrefix + JSON.stringify(keys));
    }
    if (this.isCompactionRequested && this.unwrittenValues.size === 0) {
      this.isCompactionRequested = false;
      await this.store.compactStorage();
    }
  }
}
