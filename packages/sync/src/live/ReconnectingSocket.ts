import {SOCKET_CLOSE_CODE_OFFSET} from '@inkleaf/model/protocol';
import type {Socket, Transport} from '../ports';
import {getRetryDelayMs, Timer} from '../util/timers';

const HEARTBEAT_INTERVAL_MS = 20_000;
const RESPONSE_TIMEOUT_MS = 10_000;

interface SocketOptions<ClientMessage, ServerMessage> {
  transport: Transport;
  path: string;
  createJoinMessage(token: string): ClientMessage;
  onMessage(message: ServerMessage): void;
  /** `status` is the HTTP status with which the server refused the socket, if it did. */
  onDisconnect(status?: number): void;
}

/** A socket that authenticates with its first message, detects a dead peer and reconnects with backoff. */
export class ReconnectingSocket<
  ClientMessage,
  ServerMessage extends {type: string},
> {
  isJoined = false;
  private socket: Socket | undefined;
  private isEnabled = false;
  private failureCount = 0;
  private readonly reconnectTimer = new Timer(() => this.openSocket());
  private readonly responseTimer = new Timer(() => this.dropConnection());
  private readonly heartbeatTimer = new Timer(() =>
    this.sendRequest({type: 'ping'}),
  );

  constructor(
    private readonly options: SocketOptions<ClientMessage, ServerMessage>,
  ) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) {
      return;
    }
    this.isEnabled = isEnabled;
    if (isEnabled) {
      this.openSocket();
    } else {
      this.reconnectTimer.cancel();
      this.dropConnection();
    }
  }

  sendMessage(message: ClientMessage | {type: 'ping'}): void {
    this.socket?.send(JSON.stringify(message));
  }

  /** Sends `message`, and drops the connection if the server then stays silent. */
  sendRequest(message: ClientMessage | {type: 'ping'}): void {
    this.responseTimer.schedule(RESPONSE_TIMEOUT_MS);
    this.sendMessage(message);
  }

  dropConnection(status?: number): void {
    const {socket} = this;
    if (!socket) {
      return;
    }
    this.socket = undefined;
    this.isJoined = false;
    this.responseTimer.cancel();
    this.heartbeatTimer.cancel();
    socket.close();
    if (this.isEnabled) {
      this.reconnectTimer.schedule(getRetryDelayMs(this.failureCount++));
    }
    this.options.onDisconnect(status);
  }

  private openSocket(): void {
    const {transport, path, createJoinMessage} = this.options;
    const socket = transport.openSocket(path, {
      onOpen: () => {
        if (this.socket === socket) {
          this.sendMessage(createJoinMessage(transport.getToken() ?? ''));
        }
      },
      onMessage: data => {
        if (this.socket === socket) {
          this.handleMessage(JSON.parse(data) as ServerMessage);
        }
      },
      onClose: code => {
        if (this.socket === socket) {
          const status = code - SOCKET_CLOSE_CODE_OFFSET;
          this.dropConnection(status > 0 ? status : undefined);
        }
      },
    });
    this.socket = socket;
    this.responseTimer.schedule(RESPONSE_TIMEOUT_MS);
  }

  private handleMessage(message: ServerMessage): void {
    this.responseTimer.cancel();
    this.heartbeatTimer.schedule(HEARTBEAT_INTERVAL_MS);
    if (message.type === 'joined') {
      this.isJoined = true;
      this.failureCount = 0;
    }
    this.options.onMessage(message);
  }
}
