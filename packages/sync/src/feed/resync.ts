import type {Removal, SyncResponse} from '@inkleaf/model/protocol';
import type {SyncContext} from '../context';
import {findLostChanges} from '../restore/replayMutations';
import type {Mutation} from '../types';

const RESYNCED_COLLECTIONS = [
  'spaces',
  'memberships',
  'noteShares',
  'folders',
  'notes',
  'attachments',
  'comments',
  'notifications',
  'inboxImports',
] as const;

export type ResyncedCollection = (typeof RESYNCED_COLLECTIONS)[number];

/** Lasts from a restart of the feed, after a restore or for an expired cursor, until its end. */
export interface Resync {
  isRestore: boolean;
  /** The device's entities that the feed has not delivered yet. */
  unconfirmedIds: Record<ResyncedCollection, string[]>;
  /** The changes that the delivered entities lack. They can refer to lost folders, so they wait for the end. */
  lostChanges: Mutation[];
}

function mapCollections(
  getIds: (name: ResyncedCollection) => string[],
): Resync['unconfirmedIds'] {
  const entries = RESYNCED_COLLECTIONS.map(name => [name, getIds(name)]);
  return Object.fromEntries(entries);
}

function startResync(
  {replica, queue}: SyncContext,
  isRestore: boolean,
): Resync {
  // A restore can also remove what the server has acknowledged and the feed never delivered.
  const creations = queue.mutations
    .filter(entry => isRestore && entry.isAcknowledged)
    .flatMap(entry => entry.mutation.changes)
    .filter(change => change.type === 'put');
  const unconfirmedIds = mapCollections(name => [
    ...new Set([
      ...replica.getEntities(name).keys(),
      ...creations
        .filter(({collection}) => collection === name)
        .map(({entity}) => entity.id),
    ]),
  ]);
  return {isRestore, unconfirmedIds, lostChanges: []};
}

/** Returns the resync after `page`, or undefined outside one. Call it before the page is applied. */
export function advanceResync(
  context: SyncContext,
  page: SyncResponse,
): Resync | undefined {
  const {epoch = page.epoch, resync: currentResync} = context.replica.feedState;
  const resync =
    epoch !== page.epoch || page.isCursorExpired
      ? startResync(context, epoch !== page.epoch)
      : currentResync;
  if (!resync) {
    return undefined;
  }
  const {isRestore, unconfirmedIds, lostChanges} = resync;
  return {
    isRestore,
    unconfirmedIds: mapCollections(name => {
      const deliveredIds = new Set(page[name].map(entity => entity.id));
      return unconfirmedIds[name].filter(id => !deliveredIds.has(id));
    }),
    lostChanges: isRestore
      ? [...lostChanges, ...findLostChanges(context.replica, page)]
      : [],
  };
}

/** After a restore, notes stay until their upload is refused. */
export function getResyncRemovals({
  isRestore,
  unconfirmedIds,
}: Resync): Removal[] {
  return RESYNCED_COLLECTIONS.filter(
    name => !isRestore || name !== 'notes',
  ).flatMap(collection =>
    unconfirmedIds[collection].map(id => ({collection, id})),
  );
}
