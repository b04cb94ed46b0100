import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {ReconnectingSocket} from './ReconnectingSocket';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function openJoinedSocket() {
  const sentMessages = [];
  const openSocket = vi.fn(() => ({
    send: data => sentMessages.push(JSON.parse(data)),
    close() {},
  }));
  const onDisconnect = vi.fn();
  const socket = new ReconnectingSocket({
    transport: {getToken: () => 'secret', openSocket},
    path: '/events',
    createJoinMessage: token => ({type: 'join', token}),
    onMessage() {},
    onDisconnect,
  });
  socket.setEnabled(true);
  const [, handlers] = openSocket.mock.lastCall;
  handlers.onOpen();
  handlers.onMessage('{"type":"joined"}');
  return {socket, handlers, sentMessages, openSocket, onDisconnect};
}

it('reconnects when a ping gets no answer', () => {
  const {socket, handlers, sentMessages, openSocket} = openJoinedSocket();
  vi.advanceTimersByTime(20_000);
  handlers.onMessage('{"type":"pong"}');
  vi.advanceTimersByTime(29_000);
  expect(sentMessages.map(({type}) => type)).toEqual(['join', 'ping', 'ping']);
  expect(socket.isJoined).toBe(true);

  vi.advanceTimersByTime(1_500);
  expect(socket.isJoined).toBe(false);
  expect(openSocket).toHaveBeenCalledTimes(2);
});

it('reports the status of a refusal, and leaves no timer once disabled', () => {
  const {socket, handlers, onDisconnect} = openJoinedSocket();
  handlers.onClose(4403);
  expect(onDisconnect).toHaveBeenCalledExactlyOnceWith(403);
  socket.setEnabled(false);
  expect(vi.getTimerCount()).toBe(0);
});
