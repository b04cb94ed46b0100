import {compareSortKeys} from '@inkleaf/model/search/paging';
import type {
  SearchRequest,
  SearchResponse,
  SearchResult,
} from '@inkleaf/model/search/protocol';
import type {Transport} from '@inkleaf/sync/ports';
import {searchDevice} from '@inkleaf/sync/search/searchDevice';
import type {SyncClient} from '@inkleaf/sync/types';
import {fetchSearchResults} from '../../services/search.api';

const SERVER_TIMEOUT_MS = 3000;

export function removeDuplicateResults(
  results: readonly SearchResult[],
): SearchResult[] {
  const noteIds = new Set<string>();
  return results.filter(
    ({noteId}) => !noteIds.has(noteId) && noteIds.add(noteId),
  );
}

/** Resolves to undefined when the server fails or is slow. */
function searchServer(
  transport: Transport,
  request: SearchRequest,
): Promise<SearchResponse | undefined> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve(undefined), SERVER_TIMEOUT_MS);
    void fetchSearchResults(transport, request)
      .then(resolve, () => resolve(undefined))
      .finally(() => clearTimeout(timer));
  });
}

/** Searches the server, and the device for notes with unsent changes. Without the server's response, searches only the device. */
export async function searchNotes(
  client: SyncClient,
  transport: Transport,
  request: SearchRequest,
): Promise<SearchResponse & {isDeviceOnly: boolean}> {
  const status = client.getStatus();
  const unsentNotes =
    status === 'syncing'
      ? client
          .getEntities('notes')
          .filter(note => client.getStatus(note.id) === 'syncing')
      : [];
  const response =
    status !== 'offline' && (await searchServer(transport, request));
  if (!response) {
    return {...(await searchDevice(client, request)), isDeviceOnly: true};
  }
  const deviceResponse = await searchDevice(
    client,
    {...request, limit: unsentNotes.length},
    unsentNotes,
  );
  const unsentNoteIds = new Set(unsentNotes.map(note => note.id));
  const serverResults = response.results.filter(
    ({noteId, attachment}) =>
      !unsentNoteIds.has(noteId) ||
      (attachment && client.getEntity('notes', noteId)?.deletedAt === null),
  );
  return {
    results: removeDuplicateResults([
      ...deviceResponse.results,
      ...serverResults,
    ]).sort(compareSortKeys),
    nextCursor: response.nextCursor,
    isDeviceOnly: false,
  };
}
