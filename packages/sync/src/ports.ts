/** Durable string storage: MMKV on phones, IndexedDB in browsers. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  /** Returns the entries whose key starts with `prefix`, in key order. */
  getEntries(prefix: string): Promise<[key: string, value: string][]>;
  /** Writes in order, also across overlapping calls; `null` deletes the key. Atomic in IndexedDB, but not in MMKV. */
  writeEntries(
    entries: readonly (readonly [key: string, value: string | null])[],
  ): Promise<void>;
  /** Erases overwritten and deleted values from the underlying file. */
  compactStorage(): Promise<void>;
  clearStorage(): Promise<void>;
}

export type Unsubscribe = () => void;

/** Coordinates the browser tabs that share one replica. A phone has a single instance. */
export interface TabCoordinator {
  runExclusive<Result>(
    lockName: string,
    task: () => Promise<Result>,
  ): Promise<Result>;
  /** Makes a browser ask before it reloads or closes this tab. Settles with `completion`. */
  blockUnloadUntil(completion: Promise<void>): Promise<void>;
  /** Delivers `message` to every other tab. */
  postMessage(message: string): void;
  subscribe(listener: (message: string) => void): Unsubscribe;
}

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface ApiRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** The path and query, starting with a slash. */
  path: string;
  body?: unknown;
}

export interface SocketHandlers {
  onOpen(): void;
  onMessage(data: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(data: string): void;
  close(): void;
}

/** The connection to one server as one user. */
export interface Transport {
  getToken(): string | null;
  /** Rejects with `ApiError` when the server refuses and with `NetworkError` when it is unreachable. */
  sendRequest<Response>(request: ApiRequest): Promise<Response>;
  openSocket(path: string, handlers: SocketHandlers): Socket;
}
