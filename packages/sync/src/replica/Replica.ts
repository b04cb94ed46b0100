import type {Attachment, User} from '@inkleaf/model/entities';
import {createShortId} from '@inkleaf/model/ids';
import type {CollectionName} from '@inkleaf/model/protocol';
import {dequal} from 'dequal/lite';
import type {Resync} from '../feed/resync';
import type {ReplicaEntities} from '../types';
import {Emitter} from '../util/Emitter';
import {getOrInsert} from '../util/getOrInsert';
import type {DeviceStore} from './DeviceStore';
import type {NoteRecord} from './noteRecord';
import {ShardedCollection} from './ShardedCollection';

export const MANIFEST_KEY = 'manifest';
const SHARD_KEY_PREFIX = 'shard/';

export type StoredEntities = Omit<ReplicaEntities, 'notes'> & {
  notes: NoteRecord;
};

export interface FeedState {
  user: User;
  cursor?: string;
  epoch?: string;
  hasMore?: boolean;
  resync?: Resync;
  lostAttachments?: readonly Attachment[];
}

interface Manifest {
  feedState: FeedState;
  /** By shard key: an id that changes with every write of the shard. */
  shardRevisions: Record<string, string>;
}

/** The entities that the server has committed, and the feed cursor that they correspond to. */
export class Replica extends Emitter<{
  entitiesChanged: [collection: CollectionName, ids: readonly string[]];
  feedStateChanged: [previous: FeedState];
}> {
  private readonly collections = new Map<
    CollectionName,
    ShardedCollection<{id: string}>
  >();
  private shardRevisions: Manifest['shardRevisions'] = {};
  feedState: FeedState;

  constructor(
    private readonly store: DeviceStore,
    user: User,
  ) {
    super();
    this.feedState = {user};
  }

  async loadEntities(): Promise<void> {
    // The manifest is read first: a shard that another tab writes in between is reloaded later.
    const manifest = await this.store.readValue<Manifest>(MANIFEST_KEY);
    if (manifest) {
      this.adoptShards(manifest, await this.store.readPrefix(SHARD_KEY_PREFIX));
    }
  }

  /** Loads the shards that other tabs have changed. */
  reloadEntities(): Promise<void> {
    return this.runTransaction(() => {});
  }

  /** Runs `task`, the only context in which the replica may change, and stores its changes. */
  runTransaction(task: () => void | Promise<void>): Promise<void> {
    return this.store.runExclusive('replica', async () => {
      // With an unreadable store, syncing continues from memory.
      await this.loadChangedShards().catch(() => this.store.reportFailure());
      const {feedState, shardRevisions} = this;
      await task();
      await this.store.flushWrites();
      this.writeDirtyShards();
      // Written last: after a crash the cursor is never ahead of the entities.
      if (
        feedState !== this.feedState ||
        shardRevisions !== this.shardRevisions
      ) {
        this.store.writeValue(MANIFEST_KEY, {
          feedState: this.feedState,
          shardRevisions: this.shardRevisions,
        } satisfies Manifest);
      }
    });
  }

  getEntities<Name extends CollectionName>(
    name: Name,
  ): ReadonlyMap<string, StoredEntities[Name]> {
    const {entitiesById} = this.getCollection(name);
    return entitiesById as Map<string, StoredEntities[Name]>;
  }

  putEntity<Name extends CollectionName>(
    name: Name,
    entity: StoredEntities[Name],
  ): void {
    if (!dequal(this.getEntities(name).get(entity.id), entity)) {
      this.getCollection(name).putEntity(entity);
      this.emit('entitiesChanged', name, [entity.id]);
    }
  }

  removeEntity(name: CollectionName, id: string): void {
    this.getCollection(name).removeEntity(id);
    this.emit('entitiesChanged', name, [id]);
  }

  setFeedState(feedState: FeedState): void {
    const previous = this.feedState;
    if (!dequal(previous, feedState)) {
      const isUserEqual = dequal(previous.user, feedState.user);
      this.feedState = isUserEqual
        ? {...feedState, user: previous.user}
        : feedState;
      this.emit('feedStateChanged', previous);
    }
  }

  private getCollection(name: CollectionName) {
    return getOrInsert(this.collections, name, () => new ShardedCollection());
  }

  private async loadChangedShards(): Promise<void> {
    const manifest = await this.store.readValue<Manifest>(MANIFEST_KEY);
    if (!manifest) {
      return;
    }
    const changedKeys = Object.keys(manifest.shardRevisions).filter(
      key => manifest.shardRevisions[key] !== this.shardRevisions[key],
    );
    this.adoptShards(manifest, await this.store.readKeys(changedKeys));
  }

  private adoptShards(
    manifest: Manifest,
    shards: Map<string, {id: string}[] | undefined>,
  ): void {
    for (const [key, entities = []] of shards) {
      const [, name, shardIndex] = key.split('/') as [
        string,
        CollectionName,
        string,
      ];
      const ids = this.getCollection(name).loadShard(
        Number(shardIndex),
        entities,
      );
      this.emit('entitiesChanged', name, ids);
    }
    this.shardRevisions = manifest.shardRevisions;
    this.setFeedState(manifest.feedState);
  }

  private writeDirtyShards(): void {
    for (const [name, collection] of this.collections) {
      for (const [shardIndex, entities] of collection.takeDirtyShards()) {
        const key = `${SHARD_KEY_PREFIX}${name}/${shardIndex}`;
        this.store.writeValue(key, entities);
        this.shardRevisions = {...this.shardRevisions, [key]: createShortId()};
      }
    }
  }
}
