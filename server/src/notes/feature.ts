import {Counter, Gauge} from 'prom-client';
import {DAY_MS, getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {HttpServer, ServerFeature} from '../core/feature';
import {runMetricQuery} from '../core/runMetricQuery';
import {OpWriter} from './commit/OpWriter';
import {compactIdleLogs} from './opLog';
import {registerNoteRoutes} from './routes';
import {projectTodos} from './snapshot/projectTodos';
import {SnapshotScheduler} from './snapshot/SnapshotScheduler';
import {notesMigration} from './tables';

declare module 'fastify' {
  interface FastifyInstance {
    opWriter: OpWriter;
  }
}

declare module '../core/jobs' {
  interface JobPayloads {
    resumeSnapshots: {skipsActiveNotes?: boolean};
    compactIdleLogs: object;
  }
}

function registerSnapshots(server: HttpServer, context: ServerContext): void {
  const scheduler = new SnapshotScheduler(context);
  server.opWriter.on('committed', mergedOps =>
    scheduler.scheduleSnapshot(mergedOps),
  );
  server.addHook('onListen', () => scheduler.resumeSnapshots());
  server.addHook('onClose', async () => {
    await server.opWriter.waitUntilIdle();
    await scheduler.flushSnapshots();
  });
  context.jobs.registerJob(
    'resumeSnapshots',
    ({skipsActiveNotes}) => scheduler.resumeSnapshots(skipsActiveNotes),
    {cron: '* * * * *', cronPayload: {skipsActiveNotes: true}},
  );
  context.hooks.addHandler('snapshotsWritten', (transaction, {loadedNotes}) =>
    projectTodos(
      context,
      transaction,
      loadedNotes.map(({note}) => note),
    ),
  );
}

function registerMetrics(
  {opWriter}: HttpServer,
  {db, metrics}: ServerContext,
): void {
  const opCounter = new Counter({
    name: 'inkleaf_ops_committed_total',
    help: 'Client ops committed by this process',
    registers: [metrics],
  });
  opWriter.on('committed', ({ops}) => opCounter.inc(ops.length));
  new Gauge({
    name: 'inkleaf_snapshot_lag_ops',
    help: 'Committed ops that no snapshot includes yet, across all processes',
    registers: [metrics],
    async collect() {
      const row = await runMetricQuery(() =>
        db
          .selectFrom('noteHeads')
          .select(({fn, eb, ref}) =>
            fn
              .sum<number | null>(eb('version', '-', ref('snapshotVersion')))
              .as('opCount'),
          )
          .where('needsSnapshot', '=', true)
          .executeTakeFirstOrThrow(),
      );
      this.set(row ? (row.opCount ?? 0) : NaN);
    },
  });
}

export const notesFeature: ServerFeature = {
  migrations: {'013_notes': notesMigration},
  registerFeature(server, context) {
    const {db, clock, jobs} = context;
    server.decorate('opWriter', new OpWriter(context));
    registerSnapshots(server, context);
    registerMetrics(server, context);
    registerNoteRoutes(server, context);
    jobs.registerJob(
      'compactIdleLogs',
      () => compactIdleLogs(db, getTimestamp(clock, -DAY_MS)),
      {cron: '23 3 * * *'},
    );
  },
};
