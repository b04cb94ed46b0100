import type {ServerContext} from '../core/context';
import type {ServerFeature} from '../core/feature';
import {registerFeedCollection} from '../feed/collections';
import {recordRemovals} from '../feed/removals';
import {selectActiveMemberships} from '../policy/grants';
import {notifyOfComment, notifyOfMention} from './commentEvents';
import {getConflictEvent, getEditEvents} from './editEvents';
import {mailUnreadMentions} from './mentionMail';
import {
  createNotifications,
  pruneNotifications,
  selectVisibleNotifications,
} from './notifications';
import {sendDueReminders} from './reminders';
import {registerNotificationRoutes} from './routes';
import {NOTIFICATION_COLUMNS, notificationsMigration} from './tables';

declare module '../core/jobs' {
  interface JobPayloads {
    sendDueReminders: object;
    pruneNotifications: object;
  }
}

function registerNoteHooks(context: ServerContext): void {
  const {hooks} = context;
  hooks.addHandler('snapshotsWritten', (transaction, {loadedNotes}) =>
    createNotifications(
      context,
      transaction,
      loadedNotes.flatMap(getEditEvents),
    ),
  );
  hooks.addHandler('conflictCopySaved', (transaction, conflict) =>
    createNotifications(context, transaction, [getConflictEvent(conflict)]),
  );
  hooks.addHandler('noteShared', (transaction, {noteId, userId, actorId}) =>
    createNotifications(context, transaction, [
      {kind: 'share', noteId, actorId, userIds: [userId]},
    ]),
  );
  hooks.addHandler('noteMoved', async (transaction, {spaceId, ...move}) => {
    const members = await selectActiveMemberships(transaction)
      .select('userId')
      .where('spaceId', '=', spaceId)
      .execute();
    await createNotifications(context, transaction, [
      {...move, kind: 'share', userIds: members.map(({userId}) => userId)},
    ]);
  });
}

function registerCommentHooks(context: ServerContext): void {
  const {hooks} = context;
  hooks.addHandler('commentCreated', (transaction, {comment}) =>
    notifyOfComment(context, transaction, comment),
  );
  hooks.addHandler('commentEdited', (transaction, {comment, addedMentionIds}) =>
    notifyOfMention(context, transaction, comment, addedMentionIds),
  );
  hooks.addHandler('commentDeleted', async (transaction, {comment}) => {
    const removals = await transaction
      .deleteFrom('notifications')
      .where('noteId', '=', comment.noteId)
      .where('commentId', '=', comment.id)
      .returning(['id as entityId', 'userId'])
      .execute();
    await recordRemovals(transaction, 'notifications', removals);
  });
}

function registerJobs(context: ServerContext): void {
  const {db, jobs} = context;
  jobs.registerJob('mailUnreadMentions', job =>
    mailUnreadMentions(context, job),
  );
  jobs.registerJob(
    'sendDueReminders',
    () =>
      db
        .transaction()
        .execute(transaction => sendDueReminders(context, transaction)),
    {cron: '*/5 * * * *'},
  );
  jobs.registerJob(
    'pruneNotifications',
    () =>
      db
        .transaction()
        .execute(transaction => pruneNotifications(context, transaction)),
    {cron: '47 3 * * *'},
  );
}

export const notificationsFeature: ServerFeature = {
  migrations: {'046_notifications': notificationsMigration},
  registerFeature(server, context) {
    registerNotificationRoutes(server, context);
    registerNoteHooks(context);
    registerCommentHooks(context);
    registerJobs(context);
    registerFeedCollection(
      context,
      'notifications',
      'user',
      (transaction, isInPage, {userId}) =>
        selectVisibleNotifications(transaction, userId)
          .select(NOTIFICATION_COLUMNS)
          .where(isInPage)
          .execute(),
    );
  },
};
