import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';
import sharp from 'sharp';

export const LONG_PARAGRAPH =
  'Tea grows best on misty slopes, where the leaves open slowly and keep their sweetness. '.repeat(
    4,
  );

export function createPng(background = 'teal') {
  return sharp({create: {width: 240, height: 120, channels: 3, background}})
    .png()
    .toBuffer();
}

export function createArticle(title: string, html = '') {
  return `<!doctype html><title>${title}</title><nav><a href="/">Site menu</a></nav>
    <article><p>${LONG_PARAGRAPH}</p>${html}<p>${LONG_PARAGRAPH}</p></article><footer>Cookie policy</footer>`;
}

/** A web site on loopback. A path without a handler answers 404. */
export async function startTestSite(port = 0) {
  const handlers = new Map<string, RequestListener>();
  const requestedPaths: string[] = [];
  const listener = createServer((request, response) => {
    requestedPaths.push(request.url!);
    const handler = handlers.get(request.url!);
    return handler ? handler(request, response) : response.writeHead(404).end();
  }).listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;

  /** Returns the URL of `path`. */
  function addHandler(path: string, handler: RequestListener) {
    handlers.set(path, handler);
    return `http://${host}${path}`;
  }

  return {
    host,
    requestedPaths,
    addHandler,
    addResource: (
      path: string,
      body: string | Uint8Array,
      contentType = 'text/html',
      headers = {},
    ) =>
      addHandler(path, (_request, response) =>
        response
          .writeHead(200, {'content-type': contentType, ...headers})
          .end(body),
      ),
    addRedirect: (path: string, location: string) =>
      addHandler(path, (_request, response) =>
        response.writeHead(302, {location}).end(),
      ),
    close() {
      listener.close().closeAllConnections();
    },
  };
}
