import type {SyncContext} from '../context';
import {removeNoteBody} from '../notes/editing';
import {isNoteCreation} from '../queue/noteMutations';
import type {MutationEntry} from '../queue/Queue';
import {applyFeedPage} from './applyFeedPage';
import type {FeedPageFetcher} from './FeedPageFetcher';

/** A new note that the feed has not delivered became inaccessible first, and no removal names it. */
function deleteIncludedMutations(
  context: SyncContext,
  entries: readonly MutationEntry[],
): Promise<void> {
  const {documents, entities, queue, replica} = context;
  const createdIds = entries.flatMap(
    ({mutation}) => (isNoteCreation(mutation) && mutation.noteId) || [],
  );
  return documents.runWithDocuments([], () => {
    queue.deleteEntries(entries);
    createdIds
      // A queued purge hides a delivered note, and the server can still refuse it.
      .filter(id => !replica.getEntities('notes').has(id))
      .filter(id => !entities.getEntity('notes', id))
      .forEach(id => removeNoteBody(context, id));
  });
}

/**
 * Applies the feed up to its end and returns true. `acceptResponse` runs after each response, and
 * stops the pull by returning false.
 */
export function pullFeed(
  context: SyncContext,
  fetcher: FeedPageFetcher,
  acceptResponse: () => boolean,
): Promise<boolean> {
  const {store, replica, queue} = context;
  return store.runExclusive('feed', async () => {
    await replica.reloadEntities();
    // Pages that continue an interrupted pull show an old snapshot, so a new pull follows them.
    let includedMutations: MutationEntry[] | undefined;
    do {
      if (!replica.feedState.hasMore) {
        includedMutations = queue.mutations.filter(
          entry => entry.isAcknowledged,
        );
      }
      const page = await fetcher.fetchPage();
      if (!acceptResponse()) {
        return false;
      }
      await replica.runTransaction(() => applyFeedPage(context, page));
    } while (replica.feedState.hasMore || !includedMutations);
    await deleteIncludedMutations(context, includedMutations);
    return true;
  });
}
