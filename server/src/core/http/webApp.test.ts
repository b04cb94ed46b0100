import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {gzipSync} from 'node:zlib';
import {afterAll, expect, it} from 'vitest';
import {useTestServer} from '../../testing/testServer';
import {registerWebApp} from './webApp';

const webDirectory = mkdtempSync(path.join(tmpdir(), 'inkleaf-web-'));
mkdirSync(path.join(webDirectory, 'assets'));
for (const [fileName, content] of Object.entries({
  'index.html': 'index',
  'serviceWorker.js': 'worker',
  'assets/main-abc.js': 'uncompressed',
  'assets/main-abc.js.gz': gzipSync('precompressed'),
})) {
  writeFileSync(path.join(webDirectory, fileName), content);
}
afterAll(() => rmSync(webDirectory, {recursive: true}));

const server = useTestServer({
  extendServer: ({httpServer}) => registerWebApp(httpServer, webDirectory),
});

it.each(['/', '/app'])('redirects %s to the app', async url => {
  expect((await server.request('GET', url)).headers.get('location')).toBe(
    '/app/',
  );
});

it.each([
  ['/app/', 'index', 'no-cache'],
  ['/app/tags/v2.10?view=list', 'index', 'no-cache'],
  ['/app/..%2f..%2fpackage.json', 'index', 'no-cache'],
  ['/app/serviceWorker.js', 'worker', 'no-cache'],
  [
    '/app/assets/main-abc.js',
    'precompressed',
    'public, max-age=31536000, immutable',
  ],
])(
  'answers %s with the %s file',
  async (url, expectedBody, expectedCacheControl) => {
    const {body, headers} = await server.request('GET', url);
    expect(body).toBe(expectedBody);
    expect(headers.get('cache-control')).toBe(expectedCacheControl);
    expect(headers.get('content-security-policy')).toContain(
      "default-src 'none'",
    );
  },
);

it('varies an asset by encoding', async () => {
  const {body, headers} = await server.request(
    'GET',
    '/app/assets/main-abc.js',
    {headers: {'accept-encoding': 'identity'}},
  );
  expect(body).toBe('uncompressed');
  expect(headers.get('vary')).toMatch(/accept-encoding/i);
});

it('returns 404 for a missing asset', async () => {
  expect((await server.request('GET', '/app/assets/missing.js')).status).toBe(
    404,
  );
});
