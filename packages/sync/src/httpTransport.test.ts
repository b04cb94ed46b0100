import {once} from 'node:events';
import {createServer} from 'node:http';
import {expect, it, onTestFinished, vi} from 'vitest';
import {WebSocket} from 'ws';
import {NetworkError} from './errors';
import {createHttpTransport} from './httpTransport';

const REQUEST = {method: 'GET', path: '/sync'};

async function startTransport(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => {
    vi.useRealTimers();
    server.close().closeAllConnections();
  });
  return createHttpTransport(
    `http://127.0.0.1:${server.address().port}`,
    () => 'secret',
    WebSocket,
  );
}

it("rejects with the server's error body", async () => {
  const body = {code: 'forbidden', message: 'No access.'};
  const transport = await startTransport((_request, response) =>
    response.writeHead(403).end(JSON.stringify(body)),
  );
  await expect(transport.sendRequest(REQUEST)).rejects.toMatchObject({
    name: 'ApiError',
    status: 403,
    ...body,
  });
});

it.each([
  [200, '<html>Log in to the Wi-Fi</html>'],
  [403, '<html>Blocked by the proxy</html>'],
  [404, ''],
])(
  'treats a %i that is not from the API as no response',
  async (status, body) => {
    const transport = await startTransport((_request, response) =>
      response.writeHead(status).end(body),
    );
    await expect(transport.sendRequest(REQUEST)).rejects.toThrow(NetworkError);
  },
);

it('times out when the server does not respond', async () => {
  const transport = await startTransport(() => {});
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  const response = transport.sendRequest(REQUEST);
  vi.advanceTimersByTime(20_000);
  await expect(response).rejects.toThrow(NetworkError);
});
