import {
  MAX_KNOWN_NOTE_COUNT,
  type EventsServerMessage,
  type SyncResponse,
} from '@inkleaf/model/protocol';
import {mapValues, sumBy} from 'es-toolkit';
import Type from 'typebox';
import {UserSchema} from '../auth/schemas';
import type {ServerFeature} from '../core/feature';
import {MAX_INLINE_NOTE_SIZE, WORKER_TIMEOUT_MS} from '../notes/projectNote';
import {listSpaceIds} from '../policy/grants';
import {registerSocketRoute} from '../sockets/registerSocketRoute';
import {createEmptyCollections} from './collections';
import {decodeCursor} from './cursor';
import {regenerateEpoch, regenerateEpochIfRestored} from './epoch';
import {EventsHub} from './EventsHub';
import type projectPage from './projectPage.worker';
import {addPageProjections} from './projectPage.worker';
import {readFeedPage} from './readFeedPage';
import {feedMigration, removalsMigration} from './tables';

const SyncQuerySchema = Type.Object({
  since: Type.Optional(
    Type.String({description: 'The version of the previous response'}),
  ),
  known: Type.Optional(
    Type.String({
      pattern: `^([\\da-f-]{36}:\\d{1,9}(,|$)){1,${MAX_KNOWN_NOTE_COUNT}}$`,
      description: 'noteId:version pairs of notes to send as noteDeltas',
    }),
  ),
  projections: Type.Optional(
    Type.Boolean({
      default: true,
      description: 'Include body, bodyText, todos and components',
    }),
  ),
});

const SyncResponseSchema = Type.Unsafe<SyncResponse>(
  Type.Object({
    version: Type.String({description: 'The opaque cursor for the next call'}),
    epoch: Type.String({description: 'Changes when the database is restored'}),
    hasMore: Type.Boolean(),
    isCursorExpired: Type.Boolean({
      description:
        'The feed restarts: remove what it does not deliver by its end',
    }),
    user: UserSchema,
    removals: Type.Array(
      Type.Object({collection: Type.String(), id: Type.String()}),
    ),
    noteDeltas: Type.Optional(
      Type.Array(Type.Unknown(), {description: 'Notes with ops and no state'}),
    ),
    components: Type.Optional(
      Type.Array(Type.Unknown(), {description: 'The components of `notes`'}),
    ),
    ...mapValues(createEmptyCollections(), () =>
      Type.Array(Type.Unknown(), {description: 'New and changed entities'}),
    ),
  }),
);

export const feedFeature: ServerFeature = {
  migrations: {'010_feed': feedMigration, '015_removals': removalsMigration},
  commands: {
    'regenerate-epoch': {
      usage: 'regenerate-epoch',
      async runCommand({db}) {
        const epoch = await db.transaction().execute(regenerateEpoch);
        return `The epoch is now ${epoch}. Devices will sync everything again.`;
      },
    },
  },
  async registerFeature(server, context) {
    const {db, bus, hooks, logger} = context;
    const epoch = await regenerateEpochIfRestored(db);
    if (epoch) {
      logger.info({epoch}, 'database was restored or moved; epoch regenerated');
    }

    hooks.addHandler('userUpdated', async (transaction, {userId}) => {
      for (const id of await listSpaceIds(transaction, userId)) {
        await bus.publish(transaction, 'feedChanged', {id});
      }
    });

    server.get(
      '/sync',
      {
        schema: {
          summary: 'Read a page of the change feed',
          querystring: SyncQuerySchema,
          response: {200: SyncResponseSchema},
        },
      },
      async ({session, query}, reply) => {
        const cursor = decodeCursor(query.since);
        const page = await db
          .transaction()
          .setIsolationLevel('repeatable read')
          .setAccessMode('read only')
          .execute(transaction =>
            readFeedPage(
              context,
              transaction,
              session.userId,
              cursor,
              query.known,
            ),
          );
        if (!query.projections) {
          return page;
        }
        const markdownSize = sumBy(page.notes, ({state}) =>
          state.format === 'markdown' ? state.size : 0,
        );
        if (markdownSize <= MAX_INLINE_NOTE_SIZE) {
          return addPageProjections(page);
        }
        const pageJson = await context.workers.runTask<typeof projectPage>(
          'feed/projectPage.worker',
          JSON.stringify(page),
          WORKER_TIMEOUT_MS,
        );
        return reply
          .type('application/json')
          .serializer(() => pageJson)
          .send(page);
      },
    );

    const eventsHub = new EventsHub(context);
    registerSocketRoute<EventsServerMessage>(server, context, {
      url: '/events',
      summary: 'WebSocket: signals that the change feed has new rows',
      joinChannel: ({socket, session}) =>
        eventsHub.addSocket(socket, session.userId),
    });
  },
};
