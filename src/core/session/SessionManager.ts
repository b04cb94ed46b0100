import type {AuthResponse} from '@inkleaf/model/protocol';
import {createSyncClient} from '@inkleaf/sync/createSyncClient';
import type {TabCoordinator, Transport, Unsubscribe} from '@inkleaf/sync/ports';
import type {SyncClient} from '@inkleaf/sync/types';
import type {PlatformServices} from '../../platform/PlatformServices';
import {signOut} from '../../services/auth.api';
import {createSessionTransport} from '../../services/createSessionTransport';
import type {AppFeature} from '../AppFeature';
import {
  readStoredSession,
  writeStoredSession,
  type ExpiredSession,
  type StoredSession,
} from './storedSession';

export interface ActiveSession {
  token: string;
  userId: string;
  transport: Transport;
  syncClient: SyncClient;
}

export interface SignedOutState {
  status: 'signedOut';
  expiredSession: ExpiredSession | null;
  /** True when the user signed out since the app started. */
  isAfterSignOut: boolean;
}

export type SessionState =
  | {status: 'loading'}
  | {status: 'failed'; error: unknown}
  | SignedOutState
  | {status: 'signedIn'; session: ActiveSession};

interface SessionManagerOptions {
  platform: PlatformServices;
  features: readonly AppFeature[];
  getServerUrl(): string;
  resetUserState(): void;
}

const CHANNEL_NAME = 'session';

function getReplicaName(userId: string): string {
  return `replica.${userId}`;
}

/**
 * Owns the token and the sync client. The secure store is the source of truth: every change is
 * written there under a lock, and then each browser tab adopts what is stored.
 */
export class SessionManager {
  private state: SessionState = {status: 'loading'};
  /** The user whose data this tab last held. */
  private lastUserId: string | undefined;
  private readonly listeners = new Set<() => void>();
  private readonly tabs: TabCoordinator;

  constructor(private readonly options: SessionManagerOptions) {
    this.tabs = options.platform.openTabCoordinator(CHANNEL_NAME);
  }

  readonly getState = (): SessionState => this.state;

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Loads the stored session and follows the other tabs until the returned function is called. */
  start(): Unsubscribe {
    const unsubscribe = this.tabs.subscribe(() => void this.loadSession());
    void this.loadSession();
    return () => {
      unsubscribe();
      void this.tabs.runExclusive(CHANNEL_NAME, () => this.closeSession());
    };
  }

  loadSession(): Promise<void> {
    return this.updateSession(async stored => stored);
  }

  /** Another user's expired session is removed from the device, unless it has unsent changes. */
  signIn({token, user}: AuthResponse): Promise<void> {
    return this.updateSession(async stored => {
      if (
        stored?.token === null &&
        stored.user.id !== user.id &&
        stored.unsentChangeCount === 0
      ) {
        await this.clearDeviceData(stored.user.id);
      }
      return {token, user};
    });
  }

  /** Removes the user's data from the device, unsent changes included. Works offline. */
  signOut(): Promise<void> {
    return this.updateSession(async stored => {
      if (this.state.status === 'signedIn') {
        // If the request fails, the device has still discarded its only copy of the token.
        signOut(this.state.session.transport).catch(() => {});
      }
      await this.closeSession();
      // The data goes before the token, so that an interruption leaves no data without an owner.
      if (stored) {
        await this.clearDeviceData(stored.user.id);
      }
      return null;
    });
  }

  /** Counts what exists only on this device: queued changes and recovered edits. */
  async countUnsentChanges(): Promise<number> {
    const {state} = this;
    if (state.status !== 'signedIn') {
      return state.status === 'signedOut'
        ? (state.expiredSession?.unsentChangeCount ?? 0)
        : 0;
    }
    const {platform, features} = this.options;
    const {syncClient, userId} = state.session;
    let count =
      syncClient.getUnsentChangeCount() + syncClient.getRecoveredEdits().length;
    for (const feature of features) {
      count += (await feature.countUnsentChanges?.(platform, userId)) ?? 0;
    }
    return count;
  }

  /** Keeps the replica and its queue, which resume when the same user signs in again. */
  private expireSession(token: string): Promise<void> {
    return this.updateSession(async stored =>
      stored?.token === token && this.state.status === 'signedIn'
        ? {
            token: null,
            user: this.state.session.syncClient.getUser(),
            unsentChangeCount: await this.countUnsentChanges(),
          }
        : stored,
    );
  }

  /** Never rejects: a storage error becomes the `failed` state. */
  private updateSession(
    getNextSession: (
      stored: StoredSession | null,
    ) => Promise<StoredSession | null>,
  ): Promise<void> {
    const {secureStore} = this.options.platform;
    return this.tabs
      .runExclusive(CHANNEL_NAME, async () => {
        try {
          const stored = await readStoredSession(secureStore);
          const next = await getNextSession(stored);
          if (next !== stored) {
            await writeStoredSession(secureStore, next);
            this.tabs.postMessage('changed');
          }
          await this.adoptSession(next);
        } catch (error) {
          await this.closeSession();
          throw error;
        }
      })
      .catch(error => this.setState({status: 'failed', error}));
  }

  private async adoptSession(stored: StoredSession | null): Promise<void> {
    if (
      this.state.status === 'signedIn' &&
      this.state.session.token === stored?.token
    ) {
      return;
    }
    const wasSignedIn = this.state.status === 'signedIn';
    await this.closeSession();
    const {lastUserId} = this;
    const hasUserLeft =
      lastUserId !== undefined && lastUserId !== stored?.user.id;
    if (hasUserLeft) {
      this.options.resetUserState();
      // This tab may have written to the replica after the tab that signed out cleared it.
      if (wasSignedIn && !stored) {
        await this.clearDeviceData(lastUserId);
      }
    }
    this.lastUserId = stored?.user.id;
    this.setState(
      stored && stored.token !== null
        ? {status: 'signedIn', session: await this.openSession(stored)}
        : {
            status: 'signedOut',
            expiredSession: stored,
            isAfterSignOut: hasUserLeft,
          },
    );
  }

  private async openSession({
    token,
    user,
  }: AuthResponse): Promise<ActiveSession> {
    const {platform, getServerUrl} = this.options;
    const handleExpiry = () => void this.expireSession(token);
    const transport = createSessionTransport(
      platform.server.createTransport(getServerUrl(), () => token),
      handleExpiry,
    );
    const syncClient = await createSyncClient({
      user,
      transport,
      store: platform.openStore(getReplicaName(user.id)),
      network: platform.network,
      tabs: platform.openTabCoordinator(getReplicaName(user.id)),
    });
    syncClient.subscribeToNotices(notice => {
      if (notice.type === 'sessionExpired') {
        handleExpiry();
      }
    });
    return {token, userId: user.id, transport, syncClient};
  }

  private async closeSession(): Promise<void> {
    if (this.state.status === 'signedIn') {
      const {syncClient} = this.state.session;
      this.setState({status: 'loading'});
      // Let React unmount the screens, which submit their last edits, before the client closes.
      await Promise.resolve();
      await syncClient.close();
    }
  }

  private async clearDeviceData(userId: string): Promise<void> {
    const {platform, features} = this.options;
    const replicaStore = platform.openStore(getReplicaName(userId));
    await replicaStore.clearStorage();
    await replicaStore.compactStorage();
    await Promise.all(
      features.map(feature => feature.clearDeviceData?.(platform, userId)),
    );
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach(listener => listener());
  }
}
