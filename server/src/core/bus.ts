import {EventEmitter} from 'node:events';
import {sql} from 'kysely';
import pg from 'pg';
import type {Logger} from 'pino';
import type {Queryable} from './database';

/** Payloads by channel. Features add theirs with `declare module '../core/bus'`. */
export interface BusMessages {
  /** Subscribers close the sockets of these sessions. */
  sessionsRevoked: {userId: string; sessionIds: string[]};
}

/** SQL triggers also publish here, with the same `[channel, payload]` JSON. */
const POSTGRES_CHANNEL = 'inkleaf';
const RECONNECT_EVENT = Symbol('reconnect');
const RECONNECT_DELAY_MS = 500;
const CONNECTION_TIMEOUT_MS = 10_000;

/** Delivers messages to every server process, the sender included, through LISTEN and NOTIFY. */
export class Bus {
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client?: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private isStopped = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** In a transaction, delivers on commit. The message must be under 8,000 bytes as JSON. */
  async publish<Channel extends keyof BusMessages>(
    queryable: Queryable,
    channel: Channel,
    payload: BusMessages[Channel],
  ): Promise<void> {
    const message = JSON.stringify([channel, payload]);
    await sql`SELECT pg_notify(${POSTGRES_CHANNEL}, ${message})`.execute(
      queryable,
    );
  }

  /** Returns a function that unsubscribes. */
  subscribe<Channel extends keyof BusMessages>(
    channel: Channel,
    handler: (payload: BusMessages[Channel]) => unknown,
  ): () => void {
    return this.addListener(channel, handler);
  }

  /** Messages published while the connection was down are lost: `handler` must reread its state. */
  onReconnect(handler: () => unknown): () => void {
    return this.addListener(RECONNECT_EVENT, handler);
  }

  async start(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    });
    this.client = client;
    client.on('error', error =>
      this.logger.warn({err: error}, 'bus connection lost'),
    );
    client.once('end', () => this.scheduleReconnect());
    client.on('notification', ({payload: message = '[]'}) => {
      const [channel, payload] = JSON.parse(message) as [string, unknown];
      this.emitter.emit(channel, payload);
    });
    await client.connect();
    await client.query(`LISTEN ${POSTGRES_CHANNEL}`);
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    await this.client?.end();
  }

  private scheduleReconnect(): void {
    if (!this.isStopped) {
      this.reconnectTimer = setTimeout(
        () => void this.reconnect(),
        RECONNECT_DELAY_MS,
      );
    }
  }

  private async reconnect(): Promise<void> {
    try {
      await this.start();
      this.emitter.emit(RECONNECT_EVENT);
    } catch (error) {
      this.logger.warn({err: error}, 'bus reconnection failed');
      // The client's `end` event schedules the next attempt.
      await this.client?.end();
    }
  }

  private addListener<Payload>(
    event: string | symbol,
    handler: (payload: Payload) => unknown,
  ): () => void {
    const runHandler = async (payload: Payload) => {
      try {
        await handler(payload);
      } catch (error) {
        this.logger.error(
          {err: error, channel: String(event)},
          'bus handler failed',
        );
      }
    };
    this.emitter.on(event, runHandler);
    return () => this.emitter.off(event, runHandler);
  }
}
