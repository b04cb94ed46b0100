import {once} from 'node:events';
import {sql} from 'kysely';
import {describe, expect, it} from 'vitest';
import {WebSocket} from 'ws';
import {requestBody, waitUntil} from '../notes/testing/fixtures';
import {createTestUser, useTestServer} from '../testing/testServer';
import type {ClientSocket} from './ClientSocket';
import {registerSocketRoute} from './registerSocketRoute';
import {openSocket, TestSocket} from './testing/TestSocket';

const serverSocketsByUserId = new Map<string, ClientSocket<object>>();
const server = useTestServer({
  extendServer: ({httpServer, context}) =>
    registerSocketRoute(httpServer, context, {
      url: '/echo',
      summary: 'Echoes each message',
      async joinChannel({socket, session}) {
        serverSocketsByUserId.set(session.userId, socket);
        return message => socket.sendMessage(message as object);
      },
    }),
});

async function openEchoSocket() {
  const user = await createTestUser(server);
  const socket = await openSocket(server, '/echo', user);
  socket.sendMessage({type: 'ping'});
  await socket.takeMessage('pong');
  return {user, socket, serverSocket: serverSocketsByUserId.get(user.user.id)!};
}

describe('a socket route', () => {
  it('handles messages that arrive during the join in order', async () => {
    const socket = await openSocket(
      server,
      '/echo',
      await createTestUser(server),
    );
    const messages = ['first', 'second', 'third'].map(type => ({
      type,
      padding: 'x'.repeat(200_000),
    }));
    messages.forEach(message => socket.sendMessage(message));
    await waitUntil(() =>
      expect(socket.messages.map(({type}) => type)).toEqual([
        'first',
        'second',
        'third',
      ]),
    );
  });

  it('drops an unauthenticated socket before a large message is complete', async () => {
    const {webSocket, closeCode} = new TestSocket(
      new WebSocket(`${server.url.replace('http', 'ws')}/echo`),
    );
    await once(webSocket, 'open');
    webSocket.send('x'.repeat(1_000_000), {fin: false});
    expect(await closeCode).toBe(1006);
  });

  it('closes with 4400 on a frame that is not JSON', async () => {
    const {socket} = await openEchoSocket();
    socket.webSocket.send('{');
    expect(await socket.closeCode).toBe(4400);
  });

  it('closes with 4401 when its session is signed out', async () => {
    const {user, socket} = await openEchoSocket();
    await requestBody(user, 'POST', '/auth/signout');
    expect(await socket.closeCode).toBe(4401);
  });

  it('requests a reconnection after the bus was down', async () => {
    const {socket} = await openEchoSocket();
    await sql`
      SELECT pg_terminate_backend(pid) FROM pg_stat_activity
      WHERE datname = current_database() AND query LIKE 'LISTEN %'`.execute(
      server.context.db,
    );
    expect(await socket.closeCode).toBe(1013);
  });

  it('drops a reader that has stopped reading, instead of buffering without limit', async () => {
    const {socket, serverSocket} = await openEchoSocket();
    socket.webSocket.pause();
    const message = {text: 'x'.repeat(1_000_000)};
    for (
      let messageCount = 0;
      messageCount < 100 && serverSocket.isOpen;
      messageCount++
    ) {
      serverSocket.sendMessage(message);
    }
    expect(serverSocket.isOpen).toBe(false);
  });
});
