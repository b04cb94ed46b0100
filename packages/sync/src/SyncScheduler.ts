import type {
  EventsClientMessage,
  EventsServerMessage,
} from '@inkleaf/model/protocol';
import type {SyncContext} from './context';
import {ApiError, hasStatus} from './errors';
import {FeedPageFetcher} from './feed/FeedPageFetcher';
import {pullFeed} from './feed/pullFeed';
import {ReconnectingSocket} from './live/ReconnectingSocket';
import type {NetworkMonitor, Unsubscribe} from './ports';
import {QueueSender} from './queue/QueueSender';
import type {SyncStatus} from './types';
import {Emitter} from './util/Emitter';
import {RerunnableTask} from './util/RerunnableTask';
import {getRetryDelayMs, Timer} from './util/timers';

const PULL_DELAY_MS = 50;
/** The tab that queued an entry sends it; another tab sends it if it is still queued after this delay. */
const TAKEOVER_DELAY_MS = 4_000;

/** Decides when to pull and when to send. After any failure it pulls before it sends again. */
export class SyncScheduler extends Emitter<{connectionChanged: []}> {
  private readonly sender: QueueSender;
  private readonly fetcher: FeedPageFetcher;
  private readonly eventsSocket: ReconnectingSocket<
    EventsClientMessage,
    EventsServerMessage
  >;
  private readonly unsubscribeFromNetwork: Unsubscribe;
  private readonly pullTask = new RerunnableTask(() =>
    this.pullChanges().catch(error => this.handleFailure(error)),
  );
  private readonly sendTask = new RerunnableTask(() =>
    this.sendQueue().catch(error => this.handleFailure(error)),
  );
  private readonly pullTimer = new Timer(() => void this.pullTask.run());
  private readonly takeoverTimer = new Timer(() => this.requestSend());
  private hasPulled = false;
  private isReachable = true;
  private isSessionExpired = false;
  private isClosed = false;
  private failureCount = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly network: NetworkMonitor,
  ) {
    super();
    this.sender = new QueueSender(context, this);
    this.fetcher = new FeedPageFetcher(context);
    this.eventsSocket = new ReconnectingSocket<
      EventsClientMessage,
      EventsServerMessage
    >({
      transport: context.transport,
      path: '/events',
      createJoinMessage: token => ({type: 'join', token}),
      onMessage: message => message.type !== 'pong' && this.requestPull(),
      // The pull finds out whether the server is reachable, and polls where sockets are blocked.
      onDisconnect: () => this.requestPull(),
    });
    this.unsubscribeFromNetwork = network.subscribe(isOnline => {
      if (isOnline) {
        this.failureCount = 0;
        void this.syncNow();
      } else {
        this.setConnection({isReachable: false, hasPulled: false});
      }
    });
  }

  isConnected(): boolean {
    return this.hasPulled && this.canSendRequests();
  }

  getStatus(noteId?: string): SyncStatus {
    if (!this.isReachable || !this.canSendRequests()) {
      return 'offline';
    }
    const {queue, sealedEdits} = this.context;
    return queue.getUnsentCount(noteId) + sealedEdits.getPendingCount(noteId) >
      0
      ? 'syncing'
      : 'saved';
  }

  async syncNow(): Promise<void> {
    this.isSessionExpired = false;
    this.sender.cancelBackoff();
    await this.pullTask.run();
    await this.sendTask.run();
    if (this.isConnected() && this.context.queue.mutations.length > 0) {
      await this.pullTask.run();
      await this.sendTask.run();
    }
  }

  /** While disconnected, the pull that the backoff has scheduled serves the request. */
  requestPull(): void {
    if (this.isConnected()) {
      this.pullTimer.schedule(PULL_DELAY_MS);
    }
  }

  requestSend(): void {
    void this.sendTask.run();
  }

  scheduleTakeover(): void {
    if (this.isConnected()) {
      this.takeoverTimer.cancel();
      this.takeoverTimer.schedule(TAKEOVER_DELAY_MS);
    }
  }

  close(): void {
    this.isClosed = true;
    this.unsubscribeFromNetwork();
    this.setConnection({isReachable: false, hasPulled: false});
  }

  private canSendRequests(): boolean {
    return !this.isClosed && !this.isSessionExpired && this.network.isOnline();
  }

  private async pullChanges(): Promise<void> {
    this.pullTimer.cancel();
    if (!this.canSendRequests()) {
      return;
    }
    const hasPulled = await pullFeed(this.context, this.fetcher, () => {
      this.setConnection({isReachable: true, hasPulled: this.hasPulled});
      return this.canSendRequests();
    });
    if (hasPulled) {
      this.setConnection({isReachable: true, hasPulled});
      this.requestSend();
    }
  }

  private async sendQueue(): Promise<void> {
    await this.sender.sendQueue();
    if (this.isConnected()) {
      this.failureCount = 0;
    }
  }

  private handleFailure(error: unknown): void {
    const isExpiry = hasStatus(error, 401) && this.canSendRequests();
    this.isSessionExpired ||= isExpiry;
    const isReachable = error instanceof ApiError && !this.isSessionExpired;
    this.setConnection({isReachable, hasPulled: false});
    if (isExpiry) {
      this.context.events.emit('notice', {type: 'sessionExpired'});
    } else if (this.canSendRequests()) {
      this.pullTimer.schedule(getRetryDelayMs(this.failureCount++));
    }
  }

  private setConnection(connection: {
    isReachable: boolean;
    hasPulled: boolean;
  }): void {
    this.isReachable = connection.isReachable;
    this.hasPulled = connection.hasPulled && this.canSendRequests();
    if (!this.hasPulled) {
      this.pullTimer.cancel();
      this.takeoverTimer.cancel();
      this.sender.cancelBackoff();
    }
    this.eventsSocket.setEnabled(this.hasPulled);
    this.emit('connectionChanged');
    this.context.events.emit('status');
  }
}
