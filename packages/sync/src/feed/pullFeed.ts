import type {SyncResponse} from '@inkleaf/model/protocol';
import type {SyncContext} from '../context';
import type {MutationEntry} from '../queue/Queue';
import {applyFeedPage} from './applyFeedPage';

function fetchPage({transport, replica}: SyncContext): Promise<SyncResponse> {
  const {cursor} = replica.feedState;
  const since = cursor ? `&since=${encodeURIComponent(cursor)}` : '';
  return transport.sendRequest({
    method: 'GET',
    path: `/sync?projections=false${since}`,
  });
}

/**
 * Applies the feed up to its end and returns true. `acceptResponse` runs after each response, and
 * stops the pull by returning false.
 */
export function pullFeed(
  context: SyncContext,
  acceptResponse: () => boolean,
): Promise<boolean> {
  const {store, replica, queue} = context;
  return store.runExclusive('feed', async () => {
    await replica.reloadEntities();
    // Pages that continue an interrupted pull show an old snapshot, so a fresh pull follows them.
    let includedMutations: MutationEntry[] | undefined;
    do {
      if (!replica.feedState.hasMore) {
        includedMutations = queue.mutations.filter(
          entry => entry.isAcknowledged,
        );
      }
      const page = await fetchPage(context);
      if (!acceptResponse()) {
        return false;
      }
      await replica.runTransaction(() => applyFeedPage(context, page));
    } while (replica.feedState.hasMore || !includedMutations);
    queue.deleteEntries(includedMutations);
    return true;
  });
}
