import {isCommentDeleted} from '@inkleaf/model/commentProtocol';
import type {Space} from '@inkleaf/model/entities';
import type {CreateGroupRequest} from '@inkleaf/model/teamProtocol';
import type {SyncContext} from '../context';
import type {Resync, ResyncedCollection} from '../feed/resync';
import {buildFolderCreation} from '../queue/folderMutations';
import {buildNoteCreation} from '../queue/noteMutations';
import type {NoteRecord} from '../replica/noteRecord';
import type {StoredEntities} from '../replica/Replica';
import type {Mutation} from '../types';
import {
  buildCommentCreation,
  buildFolderReplays,
  buildNoteReplays,
} from './replayMutations';

function buildGroupCreation(space: Space): Mutation {
  const {id, name, theme} = space;
  const body: CreateGroupRequest = {id, name, theme};
  return {
    request: {method: 'POST', path: '/spaces', body},
    changes: [{type: 'put', collection: 'spaces', entity: space}],
  };
}

function buildNoteUpload(
  {documents}: SyncContext,
  note: NoteRecord,
): Mutation[] {
  const document = documents.getDocument(note.id);
  return document
    ? [buildNoteCreation(note, document.body), ...buildNoteReplays(note)]
    : [];
}

/**
 * Queues what the restored server lacks ahead of the user's unsent changes. A note keeps its old
 * epoch, so it is still compared with the server's copy if another device creates it first.
 */
export function uploadLostEntities(
  context: SyncContext,
  {unconfirmedIds, lostChanges}: Resync,
): void {
  const {entities, replica, queue} = context;
  const userId = replica.feedState.user.id;
  // An entity whose deletion is queued is uploaded too, so that the deletion reaches other devices.
  const listLostEntities = <Name extends ResyncedCollection>(
    name: Name,
  ): StoredEntities[Name][] =>
    unconfirmedIds[name]
      .map(
        id => entities.getEntity(name, id) ?? replica.getEntities(name).get(id),
      )
      .filter(entity => entity !== undefined);

  const mutations = [
    ...listLostEntities('spaces')
      .filter(space => space.ownerId === userId)
      .map(buildGroupCreation),
    ...listLostEntities('folders')
      .sort((first, second) => first.depth - second.depth)
      .flatMap(folder => [
        buildFolderCreation(folder),
        ...buildFolderReplays(folder),
      ]),
    ...listLostEntities('notes').flatMap(note =>
      buildNoteUpload(context, note),
    ),
    ...lostChanges,
    ...listLostEntities('comments')
      .filter(
        comment => comment.authorId === userId && !isCommentDeleted(comment),
      )
      .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1))
      .flatMap(buildCommentCreation),
  ];
  queue.prependEntries(
    mutations.map(mutation => ({mutation: {...mutation, isReplay: true}})),
  );
}
