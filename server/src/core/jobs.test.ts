import {expect, it, onTestFinished, vi} from 'vitest';
import {createTestEmail, useTestServer} from '../testing/testServer';
import {getTimestamp, HOUR_MS} from './clock';
import {sendHeartbeat} from './jobRecovery';
import {JobQueue} from './jobs';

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

  await sendHeartbeat(pool, []);
  await server.runJobs();
  expect(server.outbox.listMails(mail.to)).toEqual([]);

  await pool.query(
    "UPDATE job_pools SET heartbeat_at = now() - interval '2 minutes'",
  );
  await sendHeartbeat(pool, []);
  await server.runJobs();
  expect(server.outbox.listMails(mail.to)).toEqual([mail]);
});
