import {getTimestamp, MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {isAnyOf} from '../utils/sqlConditions';
import {selectUnreadNotifications} from './notifications';
import {getSettings} from './settings';

/** Holds no text, so that a comment that is edited, deleted or encrypted leaves none in the queue. */
interface MentionMailJob {
  userId: string;
  noteId: string;
}

declare module '../core/jobs' {
  interface JobPayloads {
    mailUnreadMentions: MentionMailJob;
  }
}

const MAIL_DELAY_MS = 10 * MINUTE_MS;

/** The job key makes a burst of mentions in one note a single mail. */
export function scheduleMentionMail(
  {jobs, clock}: ServerContext,
  transaction: DatabaseTransaction,
  job: MentionMailJob,
): Promise<void> {
  return jobs.enqueueJob(transaction, 'mailUnreadMentions', job, {
    runAt: getTimestamp(clock, MAIL_DELAY_MS),
    jobKey: `mailUnreadMentions:${job.userId}:${job.noteId}`,
  });
}

export async function mailUnreadMentions(
  {db, config, mailTransport}: ServerContext,
  {userId, noteId}: MentionMailJob,
): Promise<void> {
  const mentions = await selectUnreadNotifications(db, userId)
    .innerJoin('comments', 'comments.id', 'commentId')
    .innerJoin('users as recipient', 'recipient.id', 'notifications.userId')
    .select(['commentId', 'text', 'recipient.email'])
    .where('notifications.noteId', '=', noteId)
    .where('kind', '=', 'mention')
    .where('mailed', '=', false)
    .where('recipient.emailConfirmed', '=', true)
    .orderBy('notifications.createdAt')
    .execute();
  const [firstMention] = mentions;
  if (!firstMention || !(await getSettings(db, userId)).mentionMail) {
    return;
  }
  const {email, actorName, noteTitle, commentId} = firstMention;
  await mailTransport.sendMail({
    to: email,
    subject: `${actorName ?? 'Someone'} mentioned you in “${noteTitle.trim() || 'Untitled'}”`,
    text: [
      ...mentions.map(
        mention =>
          `${mention.actorName ?? 'Someone'}: ${mention.text || '(encrypted comment)'}`,
      ),
      `Reply in Inkleaf: ${config.publicUrl}/app/notes/${noteId}?panel=comments&itemId=${commentId}`,
      'You can turn these mails off under Settings › Alerts.',
    ].join('\n\n'),
  });
  const mentionIds = mentions.map(mention => mention.id);
  await db
    .updateTable('notifications')
    .set({mailed: true})
    .where(isAnyOf('id', mentionIds))
    .execute();
}
