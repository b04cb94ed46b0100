import type {NoteSummary, Role} from '@inkleaf/model/entities';
import {canActOnNote, type NoteAction} from '@inkleaf/model/permissions';
import type {SyncClient} from '@inkleaf/sync/types';
import {useSyncValue} from '../../hooks/useSyncValue';

export function getSpaceRole(
  client: SyncClient,
  spaceId: string,
): Role | undefined {
  const {id: userId, personalSpaceId} = client.getUser();
  // The membership of the personal space is absent until the first sync.
  if (spaceId === personalSpaceId) {
    return 'owner';
  }
  return client
    .getEntities('memberships')
    .find(
      membership =>
        membership.spaceId === spaceId && membership.userId === userId,
    )?.role;
}

/** Applies the server's role rules to the replica, so that a refused action is not offered. */
export function isNoteActionAllowed(
  client: SyncClient,
  note: NoteSummary,
  action: NoteAction,
): boolean {
  const userId = client.getUser().id;
  const share = client
    .getEntities('noteShares')
    .find(
      candidate => candidate.noteId === note.id && candidate.userId === userId,
    );
  return canActOnNote(
    {
      spaceRole: getSpaceRole(client, note.spaceId),
      shareRole: share?.role,
      isAuthor: note.createdBy === userId,
    },
    action,
  );
}

export function useNotePermission(
  note: NoteSummary,
  action: NoteAction,
): boolean {
  const getPermission = (client: SyncClient) =>
    isNoteActionAllowed(client, note, action);
  // Either collection can change the result.
  useSyncValue('noteShares', getPermission);
  return useSyncValue('memberships', getPermission);
}
