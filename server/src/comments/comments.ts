import {isCommentDeleted} from '@inkleaf/model/commentProtocol';
import type {Comment} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {difference} from 'es-toolkit';
import {getTimestamp} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {
  createForbiddenError,
  createNotFoundError,
  HttpError,
} from '../core/errors';
import {lockNote} from '../notes/lockNotes';
import {authorizeNote} from '../policy/authorization';
import {resolveContent} from './content';
import type {ContentRequest, CreateCommentRequest} from './schemas';
import {COMMENT_COLUMNS} from './tables';

declare module '../core/hooks' {
  interface HookEvents {
    commentCreated: {comment: Comment};
    commentEdited: {comment: Comment; addedMentionIds: string[]};
    commentDeleted: {comment: Comment};
  }
}

interface CommentTarget {
  userId: string;
  commentId: string;
}

function createCommentNotFoundError(): HttpError {
  return createNotFoundError('This comment no longer exists.');
}

function selectComment(transaction: DatabaseTransaction, commentId: string) {
  return transaction
    .selectFrom('comments')
    .select(COMMENT_COLUMNS)
    .where('id', '=', commentId);
}

function updateComment(
  transaction: DatabaseTransaction,
  commentId: string,
  changes: Partial<Comment>,
): Promise<Comment> {
  return transaction
    .updateTable('comments')
    .set(changes)
    .where('id', '=', commentId)
    .returning(COMMENT_COLUMNS)
    .executeTakeFirstOrThrow();
}

async function lockCommentableNote(
  transaction: DatabaseTransaction,
  userId: string,
  noteId: string,
) {
  const note = await lockNote(transaction, noteId);
  await authorizeNote(transaction, userId, noteId, 'comment');
  return note;
}

/** Locks the comment's note, then reads the comment again under that lock. */
async function lockComment(
  transaction: DatabaseTransaction,
  {userId, commentId}: CommentTarget,
) {
  const query = selectComment(transaction, commentId);
  const {noteId} = await query.executeTakeFirstOrThrow(() =>
    createCommentNotFoundError(),
  );
  const note = await lockCommentableNote(transaction, userId, noteId);
  return {note, comment: await query.executeTakeFirstOrThrow()};
}

async function lockOwnComment(
  transaction: DatabaseTransaction,
  target: CommentTarget,
) {
  const locked = await lockComment(transaction, target);
  if (locked.comment.authorId !== target.userId) {
    throw createForbiddenError('You can change only your own comments.');
  }
  return locked;
}

/** Repeating an `id` returns the stored comment. A `parentId` that is not in the note starts a thread, so that no text is lost. */
export async function createComment(
  {clock, hooks}: ServerContext,
  transaction: DatabaseTransaction,
  {userId, noteId}: {userId: string; noteId: string},
  {id = createId(), parentId, blockId, ...content}: CreateCommentRequest,
): Promise<Comment> {
  const note = await lockCommentableNote(transaction, userId, noteId);
  const storedComment = await selectComment(transaction, id).executeTakeFirst();
  if (storedComment?.noteId === noteId && storedComment.authorId === userId) {
    return storedComment;
  }
  if (storedComment) {
    throw new HttpError(409, 'id_taken', 'Another comment has this id.');
  }
  const parent = parentId
    ? await selectComment(transaction, parentId)
        .where('noteId', '=', noteId)
        .executeTakeFirst()
    : undefined;
  const comment = await transaction
    .insertInto('comments')
    .values({
      ...(await resolveContent(transaction, note, content)),
      id,
      noteId,
      parentId: parent && (parent.parentId ?? parent.id),
      blockId: parent ? parent.blockId : blockId,
      authorId: userId,
      resolved: false,
      createdAt: getTimestamp(clock),
    })
    .returning(COMMENT_COLUMNS)
    .executeTakeFirstOrThrow();
  await hooks.runHandlers(transaction, 'commentCreated', {comment});
  return comment;
}

export async function editComment(
  {clock, hooks}: ServerContext,
  transaction: DatabaseTransaction,
  target: CommentTarget,
  content: ContentRequest,
): Promise<Comment> {
  const {note, comment: previousComment} = await lockOwnComment(
    transaction,
    target,
  );
  if (isCommentDeleted(previousComment)) {
    throw createCommentNotFoundError();
  }
  const comment = await updateComment(transaction, target.commentId, {
    ...(await resolveContent(transaction, note, content)),
    editedAt: getTimestamp(clock),
  });
  await hooks.runHandlers(transaction, 'commentEdited', {
    comment,
    addedMentionIds: difference(comment.mentions, previousComment.mentions),
  });
  return comment;
}

export async function deleteComment(
  {hooks}: ServerContext,
  transaction: DatabaseTransaction,
  target: CommentTarget,
): Promise<Comment> {
  await lockOwnComment(transaction, target);
  const comment = await updateComment(transaction, target.commentId, {
    text: '',
    cipher: null,
    mentions: [],
  });
  await hooks.runHandlers(transaction, 'commentDeleted', {comment});
  return comment;
}

/** Returns the first comment of the thread, which holds its `resolved` state. */
export async function setThreadResolved(
  transaction: DatabaseTransaction,
  target: CommentTarget,
  resolved: boolean,
): Promise<Comment> {
  const {comment} = await lockComment(transaction, target);
  return updateComment(transaction, comment.parentId ?? comment.id, {resolved});
}
