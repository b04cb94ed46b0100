import {getLinkedNoteIds} from '@inkleaf/model/projections';
import type {SyncClient} from '../types';
import {defineProjection} from './NoteProjectionCache';

const getLinkCache = defineProjection(view => getLinkedNoteIds(view.blocks));

/** Returns the ids of the notes outside Trash that link to `noteId`. The replica holds only notes that the user can read. */
export async function listBacklinkIds(
  client: SyncClient,
  noteId: string,
): Promise<string[]> {
  const sourceIds = client
    .getEntities('notes')
    .filter(note => note.deletedAt === null && note.id !== noteId)
    .map(note => note.id);
  const linkCache = getLinkCache(client);
  await linkCache.loadValues(sourceIds);
  return sourceIds.filter(id => linkCache.getValue(id)?.includes(noteId));
}
