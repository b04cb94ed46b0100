import type {DatabaseTransaction} from '../core/database';
import type {ServerFeature} from '../core/feature';
import type {Hooks} from '../core/hooks';
import {sanitizeValue} from '../core/json';
import {registerSearchRoutes} from './routes';
import {SearchIndexer} from './SearchIndexer';
import {markNotesStale} from './staleNotes';
import {breakTokensMigration, searchMigration} from './tables';

declare module '../core/jobs' {
  interface JobPayloads {
    resumeIndexing: object;
  }
}

function registerIndexHooks(hooks: Hooks, indexer: SearchIndexer): void {
  async function scheduleIndexing(
    transaction: DatabaseTransaction,
    noteIds: readonly string[],
  ) {
    await markNotesStale(transaction, noteIds);
    indexer.scheduleSweep();
  }

  hooks.addHandler('snapshotsWritten', (transaction, {loadedNotes}) =>
    scheduleIndexing(
      transaction,
      loadedNotes.map(({note}) => note.id),
    ),
  );
  hooks.addHandler('attachmentsChanged', (transaction, {noteIds}) =>
    scheduleIndexing(transaction, noteIds),
  );
  hooks.addHandler(
    'attachmentTextExtracted',
    async (transaction, {noteId, attachmentId, version, pageTexts}) => {
      await transaction
        .deleteFrom('attachmentTexts')
        .where('attachmentId', '=', attachmentId)
        .execute();
      await transaction
        .insertInto('attachmentTexts')
        .values({attachmentId, version, pageTexts: sanitizeValue(pageTexts)})
        .execute();
      await scheduleIndexing(transaction, [noteId]);
    },
  );
}

export const searchFeature: ServerFeature = {
  migrations: {
    '050_search': searchMigration,
    '051_search_break_tokens': breakTokensMigration,
  },
  registerFeature(server, context) {
    const indexer = new SearchIndexer(context);
    registerIndexHooks(context.hooks, indexer);
    registerSearchRoutes(server, context, indexer);
    context.jobs.registerJob(
      'resumeIndexing',
      async () => indexer.scheduleSweep(),
      {cron: '* * * * *'},
    );
    server.addHook('onClose', () => indexer.stop());
  },
};
