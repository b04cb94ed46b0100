import type {CollectionName} from '@inkleaf/model/protocol';
import {dequal} from 'dequal/lite';
import type {SyncEvents} from '../events';
import type {OptimisticChange} from '../types';
import {getOrInsert} from '../util/getOrInsert';
import type {NoteRecord} from './noteRecord';
import type {Replica, StoredEntities} from './Replica';

interface Entity {
  id: string;
}

interface ViewCollection {
  entitiesById: Map<string, Entity>;
  /** By entity id, then by layer key. */
  changesById: Map<string, Map<string, OptimisticChange[]>>;
  /** `entitiesById` as an array, built on demand. */
  entities?: readonly Entity[];
}

function getChangedId(change: OptimisticChange): string {
  return change.type === 'put' ? change.entity.id : change.id;
}

function applyChange(
  entity: Entity | undefined,
  change: OptimisticChange,
): Entity | undefined {
  switch (change.type) {
    case 'put':
      // A committed note is newer than the request that created it.
      return (change.collection === 'notes' && entity) || change.entity;
    case 'patch':
      return entity && {...entity, ...change.changes};
    case 'remove':
      return undefined;
  }
}

/**
 * The entities that screens see: the replica with layers of uncommitted changes applied in the
 * order of their keys. To-dos derive from the note records. Listeners run once per tick.
 */
export class EntityView {
  private readonly collections = new Map<CollectionName, ViewCollection>();
  private readonly layers = new Map<string, readonly OptimisticChange[]>();
  private changedIds = new Map<CollectionName, Set<string>>();

  constructor(
    private readonly replica: Replica,
    private readonly events: SyncEvents,
  ) {
    replica.on('entitiesChanged', (name, ids) =>
      ids.forEach(id => this.resolveEntity(name, id)),
    );
  }

  getEntities<Name extends CollectionName>(
    name: Name,
  ): readonly StoredEntities[Name][] {
    const collection = this.getCollection(name);
    collection.entities ??= [...collection.entitiesById.values()];
    return collection.entities as StoredEntities[Name][];
  }

  getEntity<Name extends CollectionName>(
    name: Name,
    id: string,
  ): StoredEntities[Name] | undefined {
    const entity = this.getCollection(name).entitiesById.get(id);
    return entity as StoredEntities[Name] | undefined;
  }

  /** Replaces the layer `layerKey`. An empty `changes` removes it. */
  setLayer(layerKey: string, changes: readonly OptimisticChange[]): void {
    const previousChanges = this.layers.get(layerKey) ?? [];
    this.layers.delete(layerKey);
    for (const change of previousChanges) {
      this.getEntityLayers(change).delete(layerKey);
    }
    for (const change of changes) {
      this.layers.set(layerKey, changes);
      getOrInsert(this.getEntityLayers(change), layerKey, () => []).push(
        change,
      );
    }
    for (const change of [...previousChanges, ...changes]) {
      this.resolveEntity(change.collection, getChangedId(change));
    }
  }

  private getCollection(name: CollectionName): ViewCollection {
    return getOrInsert(this.collections, name, () => ({
      entitiesById: new Map(),
      changesById: new Map(),
    }));
  }

  private getEntityLayers(change: OptimisticChange) {
    const {changesById} = this.getCollection(change.collection);
    return getOrInsert(changesById, getChangedId(change), () => new Map());
  }

  private resolveEntity(name: CollectionName, id: string): void {
    const {changesById} = this.getCollection(name);
    let entity: Entity | undefined = this.replica.getEntities(name).get(id);
    const layers = changesById.get(id);
    if (layers?.size) {
      entity = [...layers.keys()]
        .sort()
        .flatMap(layerKey => layers.get(layerKey) ?? [])
        .reduce(applyChange, entity);
    } else {
      changesById.delete(id);
    }
    if (name === 'notes') {
      this.updateTodos(this.getEntity(name, id), entity as NoteRecord);
    }
    this.setEntity(name, id, entity);
  }

  private updateTodos(previousNote?: NoteRecord, note?: NoteRecord): void {
    if (previousNote?.todos?.length) {
      const todoIds = new Set(note?.todos?.map(todo => todo.id));
      previousNote.todos
        .filter(todo => !todoIds.has(todo.id))
        .forEach(todo => this.setEntity('todos', todo.id, undefined));
    }
    note?.todos?.forEach(todo => this.setEntity('todos', todo.id, todo));
  }

  private setEntity(name: CollectionName, id: string, entity?: Entity): void {
    const collection = this.getCollection(name);
    if (dequal(collection.entitiesById.get(id), entity)) {
      return;
    }
    if (entity) {
      collection.entitiesById.set(id, entity);
    } else {
      collection.entitiesById.delete(id);
    }
    collection.entities = undefined;
    if (this.changedIds.size === 0) {
      void Promise.resolve().then(() => this.emitChanges());
    }
    getOrInsert(this.changedIds, name, () => new Set()).add(id);
  }

  private emitChanges(): void {
    const {changedIds} = this;
    this.changedIds = new Map();
    for (const [name, ids] of changedIds) {
      this.events.emit(name);
      if (name === 'notes') {
        this.events.emit('notesChanged', [...ids]);
      }
    }
  }
}
