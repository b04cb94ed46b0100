import {once} from 'node:events';
import {createShortId} from '@inkleaf/model/ids';
import {expect, onTestFinished} from 'vitest';
import {WebSocket} from 'ws';
import {waitUntil} from '../../notes/testing/fixtures';
import type {TestServer, TestUser} from '../../testing/testServer';

/** Records the messages of a socket, which is closed when the test ends. */
export class TestSocket {
  readonly messages: any[] = [];
  readonly closeCode: Promise<number>;
  private readonly takenMessages = new Set<unknown>();
  private sequence = 0;

  constructor(
    readonly webSocket: WebSocket,
    readonly clientId = createShortId(),
  ) {
    webSocket.on('message', frame =>
      this.messages.push(JSON.parse(String(frame))),
    );
    this.closeCode = new Promise(resolve => webSocket.on('close', resolve));
    onTestFinished(() => webSocket.terminate());
  }

  sendMessage(message: unknown) {
    this.webSocket.send(JSON.stringify(message));
  }

  /** Resolves to the oldest message that matches and has not been returned yet. */
  takeMessage(matcher: string | ((message: any) => boolean)) {
    const isMatch =
      typeof matcher === 'string'
        ? (message: any) => message.type === matcher
        : matcher;
    return waitUntil(() => {
      const message = this.messages.find(
        candidate => !this.takenMessages.has(candidate) && isMatch(candidate),
      );
      expect(message, `message ${matcher}`).toBeDefined();
      this.takenMessages.add(message);
      return message;
    });
  }

  /** Resolves to the `ack` or `error` of the op. */
  submitOp(op: unknown, baseVersion = 0) {
    const requestId = createShortId();
    const ops = [{id: requestId, sequence: ++this.sequence, baseVersion, op}];
    this.sendMessage({type: 'ops', requestId, clientId: this.clientId, ops});
    return this.takeMessage(message => message.requestId === requestId);
  }
}

/** Opens a socket and sends its `join`. */
export async function openSocket(
  server: TestServer,
  path: string,
  {token}: Pick<TestUser, 'token'>,
  joinFields: Record<string, any> = {},
) {
  const socket = new TestSocket(
    new WebSocket(server.url.replace('http', 'ws') + path),
    joinFields.clientId,
  );
  await once(socket.webSocket, 'open');
  socket.sendMessage({
    type: 'join',
    token,
    clientId: socket.clientId,
    ...joinFields,
  });
  return socket;
}

/** Joins `/live/:noteId`. The `joined` message is `messages[0]`. */
export async function joinLive(
  server: TestServer,
  user: TestUser,
  noteId: string,
  joinFields = {},
) {
  const socket = await openSocket(server, `/live/${noteId}`, user, joinFields);
  await socket.takeMessage('joined');
  return socket;
}
