import {isCommentDeleted} from '@inkleaf/model/commentProtocol';
import type {Comment, Folder, NoteMetadata} from '@inkleaf/model/entities';
import type {
  ReplayFolderRequest,
  ReplayNoteRequest,
  SyncResponse,
} from '@inkleaf/model/protocol';
import {buildNotePatch} from '../queue/noteMutations';
import type {Replica} from '../replica/Replica';
import type {Mutation} from '../types';

type DatedProperties = Pick<Folder, 'propertiesChangedAt'>;

function hasLaterProperties(
  copy: DatedProperties,
  serverCopy?: DatedProperties,
): boolean {
  return (
    (copy.propertiesChangedAt ?? '') > (serverCopy?.propertiesChangedAt ?? '')
  );
}

/** Omit `serverFolder` for a folder that is being created again. */
export function buildFolderReplays(
  folder: Folder | undefined,
  serverFolder?: Folder,
): Mutation[] {
  if (
    !folder?.propertiesChangedAt ||
    !hasLaterProperties(folder, serverFolder)
  ) {
    return [];
  }
  const {id, parentId, name, sort, propertiesChangedAt: changedAt} = folder;
  const body: ReplayFolderRequest = {parentId, name, sort, changedAt};
  return [
    {
      request: {method: 'PUT', path: `/folders/${id}/properties`, body},
      changes: [{type: 'patch', collection: 'folders', id, changes: {name}}],
    },
  ];
}

/** Omit `serverNote` for a note that is being created again, which starts unpinned and outside Trash. */
export function buildNoteReplays(
  note: NoteMetadata | undefined,
  serverNote?: NoteMetadata,
): Mutation[] {
  if (!note) {
    return [];
  }
  const {id, spaceId, folderId, pinned, isTemplate, deletedAt} = note;
  const differsFromNewNote = pinned || isTemplate || deletedAt !== null;
  if (
    !hasLaterProperties(note, serverNote) &&
    (serverNote || !differsFromNewNote)
  ) {
    return [];
  }
  const properties = {spaceId, folderId, pinned, isTemplate};
  const body: ReplayNoteRequest = {
    ...properties,
    isTrashed: deletedAt !== null,
    changedAt: note.propertiesChangedAt ?? note.createdAt,
  };
  return [
    {
      noteId: id,
      request: {method: 'PUT', path: `/notes/${id}/properties`, body},
      changes: [buildNotePatch(id, {...properties, deletedAt})],
    },
  ];
}

function buildCommentMutation(
  comment: Comment,
  request: Mutation['request'],
): Mutation {
  return {
    noteId: comment.noteId,
    request,
    changes: [{type: 'put', collection: 'comments', entity: comment}],
    recoverableText: comment.text,
  };
}

export function buildCommentCreation(comment: Comment): Mutation[] {
  const {id, noteId, parentId, blockId, text, cipher, mentions, resolved} =
    comment;
  const creation = buildCommentMutation(comment, {
    method: 'POST',
    path: `/notes/${noteId}/comments`,
    body: {id, parentId, blockId, text, cipher, mentions},
  });
  const resolution: Mutation = {
    noteId,
    request: {
      method: 'PUT',
      path: `/comments/${id}/resolved`,
      body: {resolved},
    },
    changes: [],
  };
  return resolved ? [creation, resolution] : [creation];
}

function buildCommentReplays(
  comment: Comment | undefined,
  serverComment: Comment,
): Mutation[] {
  if (!comment || isCommentDeleted(serverComment)) {
    return [];
  }
  const {id, text, cipher, mentions, editedAt} = comment;
  const path = `/comments/${id}`;
  if (isCommentDeleted(comment)) {
    return [buildCommentMutation(comment, {method: 'DELETE', path})];
  }
  const body = {text, cipher, mentions};
  return (editedAt ?? '') > (serverComment.editedAt ?? serverComment.createdAt)
    ? [buildCommentMutation(comment, {method: 'PATCH', path, body})]
    : [];
}

/** Returns the changes that the replica has and the entities of a restored server's `page` lack. */
export function findLostChanges(
  replica: Replica,
  page: SyncResponse,
): Mutation[] {
  return [
    ...page.folders.flatMap(folder =>
      buildFolderReplays(replica.getEntities('folders').get(folder.id), folder),
    ),
    ...page.notes.flatMap(note =>
      buildNoteReplays(replica.getEntities('notes').get(note.id), note),
    ),
    ...page.comments
      .filter(comment => comment.authorId === page.user.id)
      .flatMap(comment =>
        buildCommentReplays(
          replica.getEntities('comments').get(comment.id),
          comment,
        ),
      ),
  ];
}
