import type {Socket} from 'node:net';
import {SOCKET_CLOSE_CODE_OFFSET} from '@inkleaf/model/protocol';
import type {Logger} from 'pino';
import type {WebSocket} from 'ws';
import {toHttpError, type HttpError} from '../core/errors';

const TRY_AGAIN_CLOSE_CODE = 1013;
const HEARTBEAT_INTERVAL_MS = 60_000;
/** How far a reader may fall behind, on top of the largest message that it was sent. */
const MAX_BACKLOG_BYTES = 4 * 1024 * 1024;
/** Reading stops while more than this is received but not yet handled. */
const MAX_PENDING_BYTES = 256 * 1024;
/** Covers the reads of 64 KiB that are in progress when the `join` message pauses the socket. */
const MAX_UNAUTHENTICATED_BYTES = 256 * 1024;

export type MessageHandler = (text: string) => void | Promise<void>;
/** Handles the first message, and resolves to the handler of the others. */
type JoinHandler = (text: string) => Promise<MessageHandler>;

/** Serializes a message once, for any number of sockets. */
export function encodeMessage(message: object): Buffer {
  return Buffer.from(JSON.stringify(message));
}

/** A WebSocket that carries JSON, with a heartbeat and backpressure in both directions. */
export class ClientSocket<ServerMessage extends object> {
  private largestFrameBytes = 0;
  private pendingBytes = 0;
  private unauthenticatedBytes = 0;
  private isAuthenticated = false;
  private joining?: Promise<MessageHandler>;

  constructor(
    private readonly webSocket: WebSocket,
    private readonly tcpSocket: Socket,
    private readonly logger: Logger,
  ) {
    let isResponsive = true;
    webSocket.on('pong', () => (isResponsive = true));
    const heartbeatTimer = setInterval(() => {
      if (isResponsive) {
        isResponsive = false;
        webSocket.ping();
      } else {
        webSocket.terminate();
      }
    }, HEARTBEAT_INTERVAL_MS);
    this.onClose(() => clearInterval(heartbeatTimer));
    tcpSocket.on('data', this.limitUnauthenticatedBytes);
  }

  /** Lifts the limit on received bytes. */
  markAuthenticated(): void {
    this.isAuthenticated = true;
    this.tcpSocket.off('data', this.limitUnauthenticatedBytes);
  }

  get isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  /** An error thrown by a handler closes the socket. */
  onMessages(handleJoin: JoinHandler): void {
    this.webSocket.on(
      'message',
      (frame: Buffer) =>
        void this.receiveMessage(frame.toString(), frame.length, handleJoin),
    );
  }

  /** Calls `listener` at once when the socket is already closed. */
  onClose(listener: () => void): void {
    if (this.isOpen) {
      this.webSocket.once('close', listener);
    } else {
      listener();
    }
  }

  sendMessage(message: ServerMessage): void {
    this.sendFrame(encodeMessage(message));
  }

  /** Drops a reader that is too slow. It catches up from its `knownVersion` when it reconnects. */
  sendFrame(frame: Buffer): void {
    if (!this.isOpen) {
      return;
    }
    if (
      this.webSocket.bufferedAmount >
      MAX_BACKLOG_BYTES + this.largestFrameBytes
    ) {
      this.webSocket.terminate();
      return;
    }
    this.largestFrameBytes = Math.max(this.largestFrameBytes, frame.length);
    // Frames of one tick, such as a delta and its ack, share a system call.
    if (this.tcpSocket.writableCorked === 0) {
      this.tcpSocket.cork();
      process.nextTick(() => this.tcpSocket.uncork());
    }
    this.webSocket.send(frame, {binary: false});
  }

  sendError(error: unknown, requestId?: string): HttpError {
    const httpError = toHttpError(error);
    const {status} = httpError;
    if (status >= 500 && this.isOpen) {
      this.logger.error({err: error}, 'socket request failed');
    }
    this.sendFrame(
      encodeMessage({type: 'error', requestId, status, ...httpError.toBody()}),
    );
    return httpError;
  }

  closeWithError(error: unknown): void {
    const {status, code} = this.sendError(error);
    this.webSocket.close(SOCKET_CLOSE_CODE_OFFSET + status, code);
  }

  requestReconnect(): void {
    this.webSocket.close(TRY_AGAIN_CLOSE_CODE);
  }

  /** Counts at the TCP level, because `ws` buffers a whole message before it reports it. */
  private readonly limitUnauthenticatedBytes = (chunk: Buffer): void => {
    this.unauthenticatedBytes += chunk.length;
    if (this.unauthenticatedBytes > MAX_UNAUTHENTICATED_BYTES) {
      this.webSocket.terminate();
    }
  };

  /** Takes no buffer, which would outlive a garbage collection while its ops wait for their commit. */
  private async receiveMessage(
    text: string,
    byteCount: number,
    handleJoin: JoinHandler,
  ): Promise<void> {
    if (!this.isOpen) {
      return;
    }
    this.addPendingBytes(byteCount);
    try {
      if (this.joining) {
        await (
          await this.joining
        )(text);
      } else {
        await (this.joining = handleJoin(text));
      }
    } catch (error) {
      this.closeWithError(error);
    }
    this.addPendingBytes(-byteCount);
  }

  private addPendingBytes(byteCount: number): void {
    this.pendingBytes += byteCount;
    if (this.pendingBytes > (this.isAuthenticated ? MAX_PENDING_BYTES : 0)) {
      this.webSocket.pause();
    } else if (this.webSocket.isPaused) {
      this.webSocket.resume();
    }
  }
}
