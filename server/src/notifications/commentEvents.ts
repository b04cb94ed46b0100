import type {Comment} from '@inkleaf/model/entities';
import {difference} from 'es-toolkit';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {listNoteReaderIds} from '../policy/grants';
import {scheduleMentionMail} from './mentionMail';
import {createNotifications} from './notifications';

function getEventFields({id, noteId, blockId, authorId}: Comment) {
  return {noteId, blockId, commentId: id, actorId: authorId};
}

/** Returns the ids of the users who were notified. */
export async function notifyOfMention(
  context: ServerContext,
  transaction: DatabaseTransaction,
  comment: Comment,
  userIds: readonly string[],
): Promise<string[]> {
  const recipients = await createNotifications(context, transaction, [
    {...getEventFields(comment), kind: 'mention', userIds},
  ]);
  for (const recipient of recipients) {
    await scheduleMentionMail(context, transaction, recipient);
  }
  return recipients.map(recipient => recipient.userId);
}

/** A new thread concerns every reader; a reply, the note's author and those who wrote or are mentioned in the thread. */
async function listSubscriberIds(
  transaction: DatabaseTransaction,
  {noteId, parentId}: Comment,
): Promise<string[]> {
  const note = await transaction
    .selectFrom('notes')
    .select(['id', 'spaceId', 'createdBy'])
    .where('id', '=', noteId)
    .executeTakeFirstOrThrow();
  if (parentId === null) {
    return listNoteReaderIds(transaction, note);
  }
  const thread = await transaction
    .selectFrom('comments')
    .select(['authorId', 'mentions'])
    .where('noteId', '=', noteId)
    .where(builder => builder.or({id: parentId, parentId}))
    .execute();
  return [
    note.createdBy,
    ...thread.flatMap(({authorId, mentions}) => [authorId, ...mentions]),
  ];
}

export async function notifyOfComment(
  context: ServerContext,
  transaction: DatabaseTransaction,
  comment: Comment,
): Promise<void> {
  const mentionedIds = await notifyOfMention(
    context,
    transaction,
    comment,
    comment.mentions,
  );
  const subscriberIds = await listSubscriberIds(transaction, comment);
  await createNotifications(context, transaction, [
    {
      ...getEventFields(comment),
      kind: 'comment',
      userIds: difference(subscriberIds, mentionedIds),
    },
  ]);
}
