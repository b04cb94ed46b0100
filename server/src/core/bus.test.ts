import {expect, it} from 'vitest';
import {runStatement} from '../../../dev/server/databases';
import {createTestEmail, useTestServer} from '../testing/testServer';

const POLL_OPTIONS = {timeout: 30_000};
const server = useTestServer({
  environment: {JOB_CONCURRENCY: '1', LOG_LEVEL: 'silent'},
});

it('delivers committed messages only, even if another subscriber throws', async () => {
  const {bus, db} = server.context;
  const messages = [];
  bus.subscribe('commitTest', () =>
    Promise.reject(new Error('subscriber failed')),
  );
  bus.subscribe('commitTest', message => messages.push(message));
  const transaction = await db.startTransaction().execute();
  await bus.publish(transaction, 'commitTest', 'rolled back');
  await transaction.rollback().execute();
  await bus.publish(db, 'commitTest', 'committed');
  await expect.poll(() => messages, POLL_OPTIONS).toEqual(['committed']);
});

it('resumes messages, requests and jobs after every database connection is dropped', async () => {
  const {bus, db} = server.context;
  const reconnected = new Promise(resolve => bus.onReconnect(resolve));
  await runStatement(
    server.databaseUrl,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
  await reconnected;

  const message = new Promise(resolve =>
    bus.subscribe('reconnectTest', resolve),
  );
  await bus.publish(db, 'reconnectTest', {noteId: 'a'});
  expect(await message).toEqual({noteId: 'a'});
  const email = createTestEmail();
  await server.request('POST', '/auth/code/request', {body: {email}});
  await expect
    .poll(() => server.outbox.listMails(email), POLL_OPTIONS)
    .toHaveLength(1);
});
