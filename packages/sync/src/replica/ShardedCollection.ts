import {getOrInsert} from '../util/getOrInsert';

const SHARD_SIZE = 100;

/** Entities in shards of bounded size, so that a start reads few keys and a change rewrites one shard. */
export class ShardedCollection<Entity extends {id: string}> {
  readonly entitiesById = new Map<string, Entity>();
  private readonly shardIndexById = new Map<string, number>();
  private readonly idsByShardIndex = new Map<number, Set<string>>();
  private readonly dirtyShardIndexes = new Set<number>();
  private openShardIndex = 0;

  putEntity(entity: Entity): void {
    const shardIndex =
      this.shardIndexById.get(entity.id) ?? this.findOpenShardIndex();
    this.insertEntity(entity, shardIndex);
    this.dirtyShardIndexes.add(shardIndex);
  }

  removeEntity(id: string): void {
    const shardIndex = this.shardIndexById.get(id);
    if (shardIndex !== undefined) {
      this.deleteEntity(id, shardIndex);
      this.dirtyShardIndexes.add(shardIndex);
    }
  }

  /** Replaces a shard with its stored content, and returns the ids that it had or now has. */
  loadShard(shardIndex: number, entities: readonly Entity[]): string[] {
    const previousIds = [...this.getShardIds(shardIndex)];
    previousIds.forEach(id => this.deleteEntity(id, shardIndex));
    entities.forEach(entity => this.insertEntity(entity, shardIndex));
    return [...previousIds, ...this.getShardIds(shardIndex)];
  }

  /** Returns the shards that changed since the previous call. */
  takeDirtyShards(): [shardIndex: number, entities: Entity[]][] {
    const shardIndexes = [...this.dirtyShardIndexes];
    this.dirtyShardIndexes.clear();
    return shardIndexes.map(shardIndex => [
      shardIndex,
      [...this.getShardIds(shardIndex)].flatMap(
        id => this.entitiesById.get(id) ?? [],
      ),
    ]);
  }

  private getShardIds(shardIndex: number): Set<string> {
    return getOrInsert(this.idsByShardIndex, shardIndex, () => new Set());
  }

  private findOpenShardIndex(): number {
    while (this.getShardIds(this.openShardIndex).size >= SHARD_SIZE) {
      this.openShardIndex++;
    }
    return this.openShardIndex;
  }

  private insertEntity(entity: Entity, shardIndex: number): void {
    this.entitiesById.set(entity.id, entity);
    this.shardIndexById.set(entity.id, shardIndex);
    this.getShardIds(shardIndex).add(entity.id);
  }

  private deleteEntity(id: string, shardIndex: number): void {
    this.getShardIds(shardIndex).delete(id);
    // Another tab may have removed the entity and added it again to a shard that is already loaded.
    if (this.shardIndexById.get(id) === shardIndex) {
      this.shardIndexById.delete(id);
      this.entitiesById.delete(id);
    }
  }
}
