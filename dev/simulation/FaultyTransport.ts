import {setTimeout} from 'node:timers/promises';
import {hasStatus, NetworkError} from '@inkleaf/sync/errors';
import {createHttpTransport} from '@inkleaf/sync/httpTransport';
import type {
  ApiRequest,
  Socket,
  SocketHandlers,
  Transport,
} from '@inkleaf/sync/ports';
import {noop} from 'es-toolkit';
import {WebSocket as NodeWebSocket} from 'ws';
import type {Cluster} from './Cluster';
import type {Random} from './Random';

const DROP_PROBABILITY = 0.03;
const REPEAT_PROBABILITY = 0.05;
const DELAY_PROBABILITY = 0.2;
/** Each `changed` signal causes a pull, and pulls are most of a seed's cost. */
const SIGNAL_DROP_PROBABILITY = 0.9;
const MAX_DELAY_MS = 400;
const ABNORMAL_CLOSE_CODE = 1006;

/** The network of one scenario. */
export interface Link {
  cluster: Cluster;
  hasFaults: boolean;
  pendingRequests: Set<Promise<unknown>>;
  /** The requests that were answered with 500. */
  internalErrors: string[];
}

/** Spreads requests over the running processes, and drops, delays and repeats messages. */
export class FaultyTransport implements Transport {
  failedPullCount = 0;
  isDisconnected = false;

  constructor(
    private readonly link: Link,
    private readonly token: string,
    private readonly random: Random,
  ) {}

  getToken(): string {
    return this.token;
  }

  async sendRequest<Response>(request: ApiRequest): Promise<Response> {
    try {
      if (this.drawFault(REPEAT_PROBABILITY)) {
        this.deliverRequest(request).catch(noop);
      }
      const response = await this.deliverRequest<Response>(request);
      await this.transmitMessage(request.path);
      return response;
    } catch (error) {
      this.failedPullCount += request.path.startsWith('/sync') ? 1 : 0;
      throw error;
    }
  }

  /** As over TCP, messages stay in order, and losing one ends the connection. */
  openSocket(path: string, handlers: SocketHandlers): Socket {
    const createChannel = () => {
      let lastDelivery = Promise.resolve();
      return (deliver: () => void) => {
        lastDelivery = lastDelivery.then(async () => {
          await this.transmitMessage(path);
          // Outside the promise chain, so that an error of the client is not taken for a fault.
          queueMicrotask(deliver);
          if (this.drawFault(REPEAT_PROBABILITY)) {
            queueMicrotask(deliver);
          }
        });
        lastDelivery.catch(() => socket?.close());
      };
    };
    const [sendToServer, sendToDevice] = [createChannel(), createChannel()];
    const socket = this.selectServer()?.openSocket(path, {
      ...handlers,
      onMessage: data => {
        if (
          JSON.parse(data).type !== 'changed' ||
          !this.random.drawBoolean(SIGNAL_DROP_PROBABILITY)
        ) {
          sendToDevice(() => handlers.onMessage(data));
        }
      },
    });
    if (!socket) {
      setImmediate(handlers.onClose, ABNORMAL_CLOSE_CODE);
    }
    return {
      send: data => sendToServer(() => socket?.send(data)),
      close: () => socket?.close(),
    };
  }

  private drawFault(probability: number): boolean {
    return this.link.hasFaults && this.random.drawBoolean(probability);
  }

  /** Resolves when a message arrives, and rejects when it is lost. */
  private async transmitMessage(path: string): Promise<void> {
    if (this.isDisconnected || this.drawFault(DROP_PROBABILITY)) {
      throw new NetworkError(path);
    }
    if (this.drawFault(DELAY_PROBABILITY)) {
      await setTimeout(this.random.drawInteger(MAX_DELAY_MS));
    }
  }

  private selectServer(): Transport | undefined {
    const url = this.random.drawItem(this.link.cluster.listUrls());
    const WebSocketClass = NodeWebSocket as unknown as typeof WebSocket;
    return url
      ? createHttpTransport(url, () => this.token, WebSocketClass)
      : undefined;
  }

  private async deliverRequest<Response>(
    request: ApiRequest,
  ): Promise<Response> {
    const {method, path} = request;
    const response = this.transmitMessage(path).then(
      () =>
        this.selectServer()?.sendRequest<Response>(request) ??
        Promise.reject(new NetworkError(path)),
    );
    this.link.pendingRequests.add(response);
    try {
      return await response;
    } catch (error) {
      if (hasStatus(error, 500)) {
        this.link.internalErrors.push(`${method} ${path}`);
      }
      throw error;
    } finally {
      this.link.pendingRequests.delete(response);
    }
  }
}
