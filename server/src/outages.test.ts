import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';
import {createId} from '@inkleaf/model/ids';
import {noop} from 'es-toolkit';
import pg from 'pg';
import {expect, it, onTestFinished, vi} from 'vitest';
import {runStatement} from '../../dev/server/databases';
import {
  createTestNote,
  createTextOp,
  postOps,
  pullPage,
  readNote,
  waitUntil,
} from './notes/testing/fixtures';
import {MAINTENANCE_DATABASE_URL} from './testing/globalSetup';
import {createTestDatabase} from './testing/testDatabase';
import {createTestUser, startTestServer} from './testing/testServer';

const METRICS_TOKEN = 'metrics-token-for-tests';

/** A TCP proxy that closes every connection while it is not available. */
async function startDatabaseProxy(databaseUrl) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port};
  const sockets = [];
  let isAvailable = true;
  const proxy = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, noop);
    if (!isAvailable) {
      socket.end();
    }
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');
  onTestFinished(() => void proxy.close());
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    setAvailable(value) {
      isAvailable = value;
      sockets.splice(0).forEach(socket => socket.end());
    },
  };
}

async function startServerWithNote(databaseUrl) {
  const server = await startTestServer({
    databaseUrl,
    environment: {LOG_LEVEL: 'silent', METRICS_TOKEN},
  });
  onTestFinished(server.close);
  const user = await createTestUser(server);
  return {server, user, noteId: (await createTestNote(user)).id};
}

async function expectRecoveryFromOutage({server, user, noteId}, setAvailable) {
  const postEdit = () => postOps(user, noteId, [createTextOp('kept')]);
  await setAvailable(false);
  expect(
    await server.request('GET', '/metrics', {token: METRICS_TOKEN}),
  ).toMatchObject({
    status: 200,
    body: expect.stringContaining('inkleaf_database_connections'),
  });
  for (const response of [
    await postEdit(),
    await user.request('GET', '/sync'),
    await user.request('GET', '/health'),
  ]) {
    expect(response).toMatchObject({status: 503, body: {code: 'unavailable'}});
  }
  await setAvailable(true);
  await waitUntil(async () => expect((await postEdit()).status).toBe(200));
  expect((await readNote(user, noteId)).bodyText).toBe('kept\ntwo');
}

it('answers 503 while database connections are dropped, then recovers', async () => {
  const proxy = await startDatabaseProxy((await createTestDatabase()).url);
  await expectRecoveryFromOutage(
    await startServerWithNote(proxy.url),
    proxy.setAvailable,
  );
});

it('answers 503 while the database refuses connections, then recovers', async () => {
  const {name, url} = await createTestDatabase();
  await expectRecoveryFromOutage(
    await startServerWithNote(url),
    async isAvailable => {
      await runStatement(
        MAINTENANCE_DATABASE_URL,
        `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`,
      );
      await runStatement(
        MAINTENANCE_DATABASE_URL,
        `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '${name}' AND NOT ${isAvailable}`,
      );
    },
  );
});

it('answers 503 to an upload while the disk is full, charges nothing and accepts the retry', async () => {
  const {server, user, noteId} = await startServerWithNote();
  vi.spyOn(server.context.blobStore, 'writeBlob').mockImplementationOnce(
    async (_key, content) => {
      await content.toArray();
      throw Object.assign(new Error('no space left on device'), {
        code: 'ENOSPC',
      });
    },
  );
  const form = new FormData();
  form.append('id', createId());
  form.append('noteId', noteId);
  form.append('file', new File(['minutes'], 'minutes.txt'));

  expect(await user.request('POST', '/attachments', form)).toMatchObject({
    status: 503,
    body: {code: 'unavailable'},
  });
  expect(await pullPage(user)).toMatchObject({
    attachments: [],
    user: {storageUsedBytes: 0},
  });
  expect(await user.request('POST', '/attachments', form)).toMatchObject({
    status: 200,
    body: {sizeBytes: 7},
  });
});
