import type {CollectionName, FeedEntities} from '@inkleaf/model/protocol';
import type {Expression, SqlBool} from 'kysely';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction} from '../core/database';
import {getPageCondition, type FeedScope} from './scope';
import type {Audience} from './tables';

export type FeedCollections = {[Name in CollectionName]: FeedEntities[Name][]};

declare module '../core/hooks' {
  interface HookEvents {
    /** Handlers fill in `collections`. Add one with `registerFeedCollection`. */
    feedPageLoading: {scope: FeedScope; collections: FeedCollections};
  }
}

export function createEmptyCollections(): FeedCollections {
  return {
    profiles: [],
    spaces: [],
    memberships: [],
    noteShares: [],
    folders: [],
    notes: [],
    attachments: [],
    todos: [],
    comments: [],
    notifications: [],
    inboxImports: [],
  };
}

/**
 * Adds a table that was set up by `createFeedTrackingSql` to `GET /sync`. `loadEntities` selects the
 * rows where `isInPage`, which covers access, changes, new grants and paging.
 */
export function registerFeedCollection<Name extends CollectionName>(
  {hooks}: ServerContext,
  name: Name,
  audience: Audience,
  loadEntities: (
    transaction: DatabaseTransaction,
    isInPage: Expression<SqlBool>,
    scope: FeedScope,
  ) => Promise<FeedCollections[Name]>,
): void {
  hooks.addHandler(
    'feedPageLoading',
    async (transaction, {scope, collections}) => {
      const isInPage = getPageCondition(scope, audience);
      if (isInPage) {
        collections[name] = await loadEntities(transaction, isInPage, scope);
      }
    },
  );
}
