import type {KeyValueStore} from '@inkleaf/sync/ports';

const PATH_KEY = 'pendingPath';

/** A storage failure must not prevent sign-in; the path then lasts until the next reload. */
function ignoreStorageError() {
  return null;
}

/** The path that the app opens once the user has signed in. */
export class PendingLink {
  private path: string | undefined;

  constructor(private readonly store: KeyValueStore) {}

  getPath(): string | undefined {
    return this.path;
  }

  setPath(path: string): void {
    this.path = path;
    this.storePath(path);
  }

  /** Recovers the path that was set before a reload, unless another has been set since. */
  async restorePath(): Promise<void> {
    const storedPath = await this.store
      .getItem(PATH_KEY)
      .catch(ignoreStorageError);
    this.path ??= storedPath ?? undefined;
  }

  deleteStoredPath(): void {
    this.storePath(null);
  }

  private storePath(path: string | null): void {
    this.store.writeEntries([[PATH_KEY, path]]).catch(ignoreStorageError);
  }
}
