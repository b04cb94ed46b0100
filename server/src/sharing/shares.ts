import type {NoteShare} from '@inkleaf/model/entities';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {createNotFoundError, HttpError} from '../core/errors';
import type {NewGrant} from '../invitations/grantHooks';
import {lockNote, type LockedNote} from '../notes/lockNotes';
import {authorizeNote} from '../policy/authorization';
import {
  NOTE_SHARE_COLUMNS,
  revokeShare,
  setShareRole,
  type Invitee,
} from '../spaces/noteShares';

/** Locks the note. Throws unless `userId` may take `action` on it and it is not in Trash. */
export async function lockShareableNote(
  transaction: DatabaseTransaction,
  userId: string,
  noteId: string,
  action: 'invite' | 'publish',
): Promise<LockedNote> {
  const note = await lockNote(transaction, noteId);
  await authorizeNote(transaction, userId, noteId, action);
  if (note.deletedAt) {
    throw new HttpError(
      409,
      'note_in_trash',
      'Restore this note from Trash to share it.',
    );
  }
  return note;
}

export function findShare(
  db: Queryable,
  noteId: string,
  userId: string,
): Promise<NoteShare | undefined> {
  return db
    .selectFrom('noteShares')
    .select(NOTE_SHARE_COLUMNS)
    .where('noteId', '=', noteId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** The caller authorizes the change. */
export async function addShare(
  context: ServerContext,
  transaction: DatabaseTransaction,
  noteId: string,
  {userId, role, actorId}: NewGrant,
): Promise<NoteShare> {
  if (role === 'owner') {
    throw new RangeError(
      `role ${role} is invalid for a share of note ${noteId}`,
    );
  }
  if (userId === actorId) {
    throw new HttpError(
      400,
      'invalid_request',
      'You already have access to this note.',
    );
  }
  const isNew = !(await findShare(transaction, noteId, userId));
  const invitee = {noteId, userId, role, actorId};
  const share = await setShareRole(context, transaction, invitee);
  if (isNew) {
    await context.hooks.runHandlers(transaction, 'noteShared', invitee);
  }
  return share;
}

export async function changeShareRole(
  context: ServerContext,
  transaction: DatabaseTransaction,
  actorId: string,
  invitee: Invitee & Pick<NoteShare, 'role'>,
): Promise<NoteShare> {
  await lockShareableNote(transaction, actorId, invitee.noteId, 'invite');
  if (!(await findShare(transaction, invitee.noteId, invitee.userId))) {
    throw createNotFoundError('This person no longer has access.');
  }
  return setShareRole(context, transaction, invitee);
}

/** An invitee may remove their own share. */
export async function removeShare(
  {hooks}: ServerContext,
  transaction: DatabaseTransaction,
  actorId: string,
  invitee: Invitee,
): Promise<void> {
  const action = actorId === invitee.userId ? 'read' : 'invite';
  await authorizeNote(transaction, actorId, invitee.noteId, action);
  await revokeShare(transaction, invitee);
  await hooks.runHandlers(transaction, 'accessRevoked', invitee);
}
