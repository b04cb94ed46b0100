import {expect, it, onTestFinished, vi} from 'vitest';
import {runStatement} from '../../../dev/server/databases';
import {MAINTENANCE_DATABASE_URL} from '../testing/globalSetup';
import {
  createTestEmail,
  startTestServer,
  useTestServer,
} from '../testing/testServer';
import {getTimestamp, HOUR_MS} from './clock';
import {releaseAbandonedJobs} from './jobRunner';
import {JobQueue} from './jobs';

const POLL_OPTIONS = {timeout: 30_000};
const server = useTestServer();
const createMail = () => ({
  to: createTestEmail(),
  subject: 'Subject',
  text: 'Text',
});

it('discards a job when its transaction rolls back', async () => {
  const mail = createMail();
  const transaction = await server.context.db.startTransaction().execute();
  await server.context.jobs.enqueueJob(transaction, 'sendMail', mail);
  await transaction.rollback().execute();
  await server.runJobs();
  expect(server.outbox.listMails(mail.to)).toEqual([]);
});

it('runs jobs with one jobKey once, at runAt', async () => {
  const {db, jobs, clock} = server.context;
  const mail = createMail();
  const options = {jobKey: 'key', runAt: getTimestamp(clock, HOUR_MS)};
  await jobs.enqueueJob(db, 'sendMail', {...mail, text: 'Replaced'}, options);
  await jobs.enqueueJob(db, 'sendMail', mail, options);
  await server.runJobs();
  expect(server.outbox.listMails(mail.to)).toEqual([]);
  server.clock.advanceBy(HOUR_MS);
  await server.runJobs();
  expect(server.outbox.listMails(mail.to)).toEqual([mail]);
});

it('reruns a locked job only after the heartbeat of its process has expired', async () => {
  const {pool, logger, db} = server.context;
  const mail = createMail();
  const stalledQueue = new JobQueue(pool, logger);
  const jobStarted = new Promise(resolveStarted =>
    stalledQueue.registerJob('sendMail', () => new Promise(resolveStarted), {
      isLongRunning: true,
    }),
  );
  vi.useFakeTimers({toFake: ['setInterval']});
  await stalledQueue.start(1);
  vi.useRealTimers();
  await stalledQueue.enqueueJob(db, 'sendMail', mail);
  const finishJob = await jobStarted;
  onTestFinished(() => {
    finishJob();
    return stalledQueue.stop();
  });

  await releaseAbandonedJobs(pool);
  await server.runJobs();
  expect(server.outbox.listMails(mail.to)).toEqual([]);

  await pool.query(
    "UPDATE job_pools SET heartbeat_at = now() - interval '2 minutes'",
  );
  await releaseAbandonedJobs(pool);
  await server.runJobs();
  expect(server.outbox.listMails(mail.to)).toEqual([mail]);
});

it('runs jobs again after others ended during a database outage', async () => {
  const jobResolvers = [];
  const outageServer = await startTestServer({
    environment: {JOB_CONCURRENCY: '2', LOG_LEVEL: 'error'},
    extendServer: ({context}) =>
      context.jobs.registerJob(
        'stall',
        () => new Promise(resolve => jobResolvers.push(resolve)),
      ),
  });
  const consoleError = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => {
    consoleError.mockRestore();
    return outageServer.close();
  });
  const {db, jobs} = outageServer.context;
  await jobs.enqueueJob(db, 'stall', {});
  await jobs.enqueueJob(db, 'stall', {});
  await expect.poll(() => jobResolvers, POLL_OPTIONS).toHaveLength(2);

  const databaseName = new URL(outageServer.databaseUrl).pathname.slice(1);
  await runStatement(
    MAINTENANCE_DATABASE_URL,
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`,
  );
  await runStatement(
    MAINTENANCE_DATABASE_URL,
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = '${databaseName}' AND usename = current_user`,
  );
  await expect
    .poll(
      async () => (await outageServer.request('GET', '/health')).status,
      POLL_OPTIONS,
    )
    .toBeGreaterThanOrEqual(500);
  jobResolvers[0]();
  await expect
    .poll(() => outageServer.logLines.join(''), POLL_OPTIONS)
    .toContain('Failed to complete jobs');
  jobResolvers[1]();
  await runStatement(
    MAINTENANCE_DATABASE_URL,
    `ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`,
  );

  const mail = createMail();
  await jobs.enqueueJob(db, 'sendMail', mail);
  await expect
    .poll(() => outageServer.outbox.listMails(), POLL_OPTIONS)
    .toEqual([mail]);
});
