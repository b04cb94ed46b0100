import {describe, expect, it} from 'vitest';
import {createTestUser, useTestServer} from '../../testing/testServer';

const METRICS_TOKEN = 'metrics-token-for-tests';
const PUBLIC_ROUTE = {config: {isPublic: true}};

const server = useTestServer({
  environment: {METRICS_TOKEN},
  extendServer({httpServer}) {
    httpServer.post(
      '/echo/:value',
      PUBLIC_ROUTE,
      async ({body, query, params}) => ({body, query, params}),
    );
    httpServer.get('/private', async request => request.session);
    httpServer.get(
      '/failure',
      {...PUBLIC_ROUTE, logLevel: 'silent'},
      async () => {
        throw new Error('internal detail');
      },
    );
  },
});

const postRawJson = body =>
  fetch(`${server.url}/echo/a`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body,
  });

it('requires a bearer token on a route by default', async () => {
  const {request, user} = await createTestUser(server);
  expect((await server.request('GET', '/private')).status).toBe(401);
  expect(
    (await server.request('GET', '/private', {token: 'unknown'})).status,
  ).toBe(401);
  expect((await request('GET', '/private')).body.userId).toBe(user.id);
});

describe('input', () => {
  it('removes NUL characters and replaces lone surrogates', async () => {
    const {body} = await server.request('POST', '/echo/a%00b?q=c%00d', {
      body: {'k\0ey': ['e\0f', '\ud800', '😀', '\\u0000', null]},
    });
    expect(body).toEqual({
      params: {value: 'ab'},
      query: {q: 'cd'},
      body: {key: ['ef', '\ufffd', '😀', '\\u0000', null]},
    });
  });

  it.each([
    ['an empty body', '', 200],
    ['truncated JSON', '{"a":', 400],
    ['a __proto__ key', '{"__proto__":{}}', 400],
    ['a __proto__ key split by NUL', '{"__pro\\u0000to__":{}}', 400],
    ['a large body without a token', JSON.stringify('a'.repeat(100_000)), 413],
  ])('answers %s', async (_description, text, expectedStatus) => {
    expect((await postRawJson(text)).status).toBe(expectedStatus);
  });
});

it.each([
  ['/unknown', 404, 'not_found'],
  ['/notes/%E0%A4%A', 400, 'invalid_request'],
  ['/failure', 500, 'internal_error'],
])(
  'answers %s with %i and {code, message}',
  async (path, expectedStatus, code) => {
    const {status, body} = await server.request('GET', path);
    expect(status).toBe(expectedStatus);
    expect(body).toEqual({
      code,
      message: expect.not.stringContaining('internal detail'),
    });
  },
);

it('sends security headers that allow plain HTTP', async () => {
  const {headers} = await server.request('GET', '/health');
  expect(headers.get('content-security-policy')).toContain(
    "script-src 'self';",
  );
  expect(headers.get('content-security-policy')).not.toContain(
    'upgrade-insecure-requests',
  );
  expect(headers.get('strict-transport-security')).toBeNull();
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('cache-control')).toBe('no-store');
});

it('serves compressed OpenAPI generated from the route schemas', async () => {
  const {body, headers} = await server.request('GET', '/openapi.json');
  expect(headers.get('content-encoding')).toMatch(/br|gzip/);
  const signUp = body.paths['/auth/signup'].post;
  expect(
    signUp.requestBody.content['application/json'].schema.required,
  ).toEqual(['email', 'password']);
  expect(signUp.security).toEqual([]);
  expect(body.paths['/account'].get.security).toEqual([{bearerToken: []}]);
});

it('logs the route of a request, but not its URL, body or token', async () => {
  await server.request('POST', '/echo/marker?q=marker', {
    token: 'marker',
    body: {text: 'marker'},
  });
  await server.request('GET', '/marker?q=marker');
  await server.request('GET', '/marker/%E0%A4%A');
  await expect
    .poll(() => server.logLines.join(''))
    .toContain('"route":"/echo/:value"');
  expect(server.logLines.join('')).not.toContain('marker');
});

describe('GET /metrics', () => {
  const defaultServer = useTestServer();

  it('does not exist by default', async () => {
    expect((await defaultServer.request('GET', '/metrics')).status).toBe(404);
  });

  it('requires METRICS_TOKEN', async () => {
    const {request, user} = await createTestUser(server);
    await request('POST', '/auth/code/request', {email: user.email});
    expect((await request('GET', '/metrics')).status).toBe(401);
    const {body} = await server.request('GET', '/metrics', {
      token: METRICS_TOKEN,
    });
    expect(body).toContain(
      '_count{method="POST",route="/auth/code/request",status="200"} 1',
    );
    expect(body).toContain(
      'inkleaf_jobs{name="sendCodeMail",state="waiting"} 1',
    );
  });
});
