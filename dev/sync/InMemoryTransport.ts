import type {LiveClientMessage} from '@inkleaf/model/protocol';
import {NetworkError} from '@inkleaf/sync/errors';
import type {
  ApiRequest,
  Socket,
  SocketHandlers,
  Transport,
} from '@inkleaf/sync/ports';
import type {InMemoryServer} from './InMemoryServer';
import type {ServerSocket} from './SocketHub';

const ABNORMAL_CLOSE_CODE = 1006;

function copyThroughJson<Value>(value: Value): Value {
  return value && (JSON.parse(JSON.stringify(value)) as Value);
}

/** One device's link to the stand-in server. It delivers in order, and can delay or lose messages. */
export class InMemoryTransport implements Transport {
  /** The HTTP requests that reached the server, as `METHOD /path`. */
  readonly requestLog: string[] = [];
  private readonly sockets = new Set<ServerSocket>();
  /** Replaced by every disconnection, which loses the messages in transit. */
  private connection: object | undefined = {};
  private heldResponses: (() => void)[] | undefined;

  constructor(private readonly server: InMemoryServer) {}

  getToken() {
    return 'in-memory-token';
  }

  /** The server still handles requests, but its messages wait for `releaseResponses`. */
  holdResponses(): void {
    this.heldResponses ??= [];
  }

  releaseResponses(): void {
    this.heldResponses?.forEach(deliver => setImmediate(deliver));
    this.heldResponses = undefined;
  }

  setConnected(isConnected: boolean): void {
    this.connection = isConnected ? (this.connection ?? {}) : undefined;
    if (!isConnected) {
      this.sockets.forEach(socket => socket.close(ABNORMAL_CLOSE_CODE));
      this.releaseResponses();
    }
  }

  async sendRequest<Response>(request: ApiRequest): Promise<Response> {
    const {connection} = this;
    const assertConnected = () => {
      if (!connection || connection !== this.connection) {
        throw new NetworkError(request.path);
      }
    };
    await new Promise(resolve => setImmediate(resolve));
    assertConnected();
    this.requestLog.push(`${request.method} ${request.path}`);
    const response = copyThroughJson(
      this.server.handleRequest(copyThroughJson(request)),
    );
    await new Promise<void>(resolve => this.scheduleResponse(resolve));
    assertConnected();
    return response as Response;
  }

  openSocket(path: string, handlers: SocketHandlers): Socket {
    const {socketHub} = this.server;
    const socket: ServerSocket = {
      noteId: path.split('/')[2],
      send: message => {
        const data = JSON.stringify(message);
        this.scheduleResponse(
          () => this.sockets.has(socket) && handlers.onMessage(data),
        );
      },
      close: code => {
        if (this.sockets.delete(socket)) {
          socketHub.removeSocket(socket);
          setImmediate(() => handlers.onClose(code));
        }
      },
    };
    this.sockets.add(socket);
    if (!this.connection) {
      socket.close(ABNORMAL_CLOSE_CODE);
    }
    setImmediate(() => this.sockets.has(socket) && handlers.onOpen());
    return {
      send: data =>
        void setImmediate(() => {
          if (this.sockets.has(socket)) {
            socketHub.handleMessage(
              socket,
              JSON.parse(data) as LiveClientMessage,
            );
          }
        }),
      close: () => socket.close(ABNORMAL_CLOSE_CODE),
    };
  }

  private scheduleResponse(deliver: () => void): void {
    if (this.heldResponses) {
      this.heldResponses.push(deliver);
    } else {
      setImmediate(deliver);
    }
  }
}
