import type {ServerFeature} from '../core/feature';
import {registerFeedCollection} from '../feed/collections';
import {pruneInboxImports, redactInboxImports} from './imports';
import {registerInboxRoutes} from './routes';
import {registerSmtpListener} from './smtpListener';
import {INBOX_IMPORT_COLUMNS, inboxMigration} from './tables';

declare module '../core/jobs' {
  interface JobPayloads {
    pruneInboxImports: object;
  }
}

export const inboxFeature: ServerFeature = {
  migrations: {'056_inbox': inboxMigration},
  async registerFeature(server, context) {
    registerInboxRoutes(server, context);
    await registerSmtpListener(server, context);
    registerFeedCollection(
      context,
      'inboxImports',
      'space',
      (transaction, isInPage) =>
        transaction
          .selectFrom('inboxImports')
          .select(INBOX_IMPORT_COLUMNS)
          .where(isInPage)
          .execute(),
    );
    context.hooks.addHandler('credentialsRevoked', (transaction, {userId}) =>
      transaction
        .deleteFrom('inboxSenders')
        .where('userId', '=', userId)
        .execute(),
    );
    context.hooks.addHandler('noteEncrypted', (transaction, {noteId}) =>
      redactInboxImports(transaction, [noteId]),
    );
    context.hooks.addHandler('notesPurging', (transaction, {noteIds}) =>
      redactInboxImports(transaction, noteIds),
    );
    context.jobs.registerJob(
      'pruneInboxImports',
      () => pruneInboxImports(context),
      {cron: '53 3 * * *'},
    );
  },
};
