import {expect, it, onTestFinished} from 'vitest';
import {MINUTE_MS} from '../core/clock';
import {
  createTestEmail,
  createTestUser,
  startTestServer,
  TEST_PASSWORD,
  useTestServer,
} from '../testing/testServer';

const environment = {
  TRUSTED_PROXIES: '127.0.0.1',
  RATE_LIMIT_PER_ADDRESS: '20',
};
const server = useTestServer({environment});

const postFromAddress = (clientAddress, path, body, target = server) =>
  target.request('POST', path, {
    body,
    headers: {'x-forwarded-for': clientAddress},
  });

async function countStatuses(requestCount, sendRequest) {
  const counts = {};
  for (const {status} of await Promise.all(
    Array.from({length: requestCount}, (_, index) => sendRequest(index)),
  )) {
    counts[status] = (counts[status] ?? 0) + 1;
  }
  return counts;
}

it('limits parallel wrong passwords across processes, without locking out other addresses', async () => {
  const secondServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    environment,
  });
  onTestFinished(() => secondServer.close());
  const {email} = (await createTestUser(server)).user;
  const counts = await countStatuses(14, index =>
    postFromAddress(
      '203.0.113.1',
      '/auth/signin',
      {email, password: 'wrong'},
      index % 2 ? server : secondServer,
    ),
  );
  expect(counts).toEqual({401: 10, 429: 4});

  const credentials = {email, password: TEST_PASSWORD};
  const refusal = await postFromAddress(
    '203.0.113.1',
    '/auth/signin',
    credentials,
  );
  expect(refusal.body.code).toBe('rate_limited');
  expect(Number(refusal.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(
    (await postFromAddress('203.0.113.2', '/auth/signin', credentials)).status,
  ).toBe(200);
  server.clock.advanceBy(15 * MINUTE_MS);
  expect(
    (await postFromAddress('203.0.113.1', '/auth/signin', credentials)).status,
  ).toBe(200);
});

it('limits wrong passwords for one account from many addresses', async () => {
  const body = {email: createTestEmail(), password: 'wrong'};
  const counts = await countStatuses(52, index =>
    postFromAddress(`198.51.100.${index}`, '/auth/signin', body),
  );
  expect(counts).toEqual({401: 50, 429: 2});
});

it('does not count successful sign-ins', async () => {
  const {email} = (await createTestUser(server)).user;
  for (let attempt = 0; attempt < 22; attempt++) {
    expect(
      (
        await postFromAddress('203.0.113.3', '/auth/signin', {
          email,
          password: TEST_PASSWORD,
        })
      ).status,
    ).toBe(200);
  }
});

it('limits code requests and code entries for one account', async () => {
  const body = {email: createTestEmail(), code: '123456'};
  expect(
    await countStatuses(9, index =>
      postFromAddress(`198.51.100.${index}`, '/auth/code/request', body),
    ),
  ).toEqual({200: 8, 429: 1});
  expect(
    await countStatuses(16, index =>
      postFromAddress(`198.51.100.${index}`, '/auth/code/verify', body),
    ),
  ).toEqual({401: 15, 429: 1});
});

it('counts an IPv6 /64 as one address', async () => {
  const counts = await countStatuses(21, index =>
    postFromAddress(`2001:db8::${index}`, '/auth/code/request', {
      email: createTestEmail(),
    }),
  );
  expect(counts).toEqual({200: 20, 429: 1});
});

it('ignores X-Forwarded-For from a peer that is not a trusted proxy', async () => {
  const directServer = await startTestServer({
    databaseUrl: server.databaseUrl,
    environment: {RATE_LIMIT_PER_ADDRESS: '2'},
  });
  onTestFinished(() => directServer.close());
  const counts = await countStatuses(3, index =>
    postFromAddress(
      `192.0.2.${index}`,
      '/auth/code/request',
      {email: createTestEmail()},
      directServer,
    ),
  );
  expect(counts).toEqual({200: 2, 429: 1});
});
