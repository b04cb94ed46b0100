import type {
  KeyValueStore,
  NetworkMonitor,
  TabCoordinator,
} from '@inkleaf/sync/ports';
import {createSingleTabCoordinator} from '@inkleaf/sync/singleTabCoordinator';
import {Emitter} from '@inkleaf/sync/util/Emitter';

export class MemoryStore implements KeyValueStore {
  /** While true, every write rejects, as on a full disk. */
  isFull = false;
  writtenByteCount = 0;
  compactionCount = 0;

  constructor(readonly values = new Map<string, string>()) {}

  async getItem(key: string) {
    return this.values.get(key) ?? null;
  }

  async getEntries(prefix: string) {
    return [...this.values]
      .filter(([key]) => key.startsWith(prefix))
      .sort(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
  }

  async writeEntries(entries: Parameters<KeyValueStore['writeEntries']>[0]) {
    if (this.isFull) {
      throw new Error('storage quota exceeded');
    }
    for (const [key, value] of entries) {
      if (value === null) {
        this.values.delete(key);
      } else {
        this.values.set(key, value);
        this.writtenByteCount += value.length;
      }
    }
  }

  async compactStorage() {
    this.compactionCount++;
  }

  async clearStorage() {
    this.values.clear();
  }
}

export class MemoryNetwork implements NetworkMonitor {
  private readonly events = new Emitter<{changed: [isOnline: boolean]}>();

  constructor(private isNetworkUp = true) {}

  isOnline() {
    return this.isNetworkUp;
  }

  setOnline(isOnline: boolean) {
    this.isNetworkUp = isOnline;
    this.events.emit('changed', isOnline);
  }

  subscribe(listener: (isOnline: boolean) => void) {
    return this.events.subscribe('changed', listener);
  }
}

/** Returns a function that creates the coordinator of one more tab in the same browser. */
export function createTabGroup(): () => TabCoordinator {
  const {runExclusive, blockUnloadUntil} = createSingleTabCoordinator();
  const channel = new Emitter<{
    message: [sender: TabCoordinator, message: string];
  }>();
  return () => {
    const tab: TabCoordinator = {
      runExclusive,
      blockUnloadUntil,
      postMessage: message =>
        void setImmediate(() => channel.emit('message', tab, message)),
      subscribe: listener =>
        channel.subscribe(
          'message',
          (sender, message) => sender !== tab && listener(message),
        ),
    };
    return tab;
  };
}
