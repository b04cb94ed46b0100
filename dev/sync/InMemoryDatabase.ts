import type {
  Folder,
  Membership,
  Space,
  SyncedNote,
} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import type {CommittedOp, ConflictCopy} from '@inkleaf/model/ops';
import type {NoteDelta, SyncResponse} from '@inkleaf/model/protocol';
import {ApiError} from '@inkleaf/sync/errors';
import {Emitter} from '@inkleaf/sync/util/Emitter';

interface Entities {
  spaces: Space;
  memberships: Membership;
  folders: Folder;
  notes: SyncedNote;
}

/** A row without `entity` is a removal. */
interface Row {
  collection: keyof Entities;
  id: string;
  entity?: Entities[keyof Entities];
  changeNumber: number;
}

export function createApiError(status: number, code: string): ApiError {
  return new ApiError(status, {
    code,
    message: `request failed with ${status} ${code}`,
  });
}

/** The stand-in server's immutable rows and their change feed. */
export class InMemoryDatabase extends Emitter<{
  changed: [];
  restored: [];
  opsCommitted: [noteId: string, delta: NoteDelta];
}> {
  epoch = createId();
  pageSize = 500;
  readonly opLogs = new Map<string, CommittedOp[]>();
  readonly conflictCopies: ConflictCopy[] = [];
  /** In `changeNumber` order. */
  private rows = new Map<string, Row>();
  private changeNumber = 0;

  findEntity<Name extends keyof Entities>(name: Name, id: string | null) {
    const row = id === null ? undefined : this.rows.get(id);
    return (row?.collection === name ? row.entity : undefined) as
      Entities[Name] | undefined;
  }

  getEntity<Name extends keyof Entities>(name: Name, id: string) {
    const entity = this.findEntity(name, id);
    if (!entity) {
      throw createApiError(404, 'not_found');
    }
    return entity;
  }

  listEntities<Name extends keyof Entities>(name: Name): Entities[Name][] {
    return [...this.rows.keys()]
      .map(id => this.findEntity(name, id))
      .filter(entity => entity !== undefined);
  }

  putEntity<Name extends keyof Entities>(name: Name, entity: Entities[Name]) {
    this.writeRow({collection: name, id: entity.id, entity});
    return entity;
  }

  removeEntity(collection: keyof Entities, id: string): void {
    this.writeRow({collection, id});
  }

  getDelta(noteId: string, knownVersion = 0): NoteDelta {
    const {version, state} = this.getEntity('notes', noteId);
    const log = this.opLogs.get(noteId) ?? [];
    const firstIndex = log.length - (version - knownVersion);
    return firstIndex >= 0
      ? {version, ops: log.slice(firstIndex)}
      : {version, state};
  }

  getFeedPage(cursor = ''): Omit<SyncResponse, 'user'> {
    const [epoch, changeNumber] = cursor.split(':');
    const since = epoch === this.epoch ? Number(changeNumber) : 0;
    const changedRows = [...this.rows.values()].filter(
      row => row.changeNumber > since,
    );
    const rows = changedRows.slice(0, this.pageSize);
    const selectEntities = <Name extends keyof Entities>(name: Name) =>
      rows
        .map(row => this.findEntity(name, row.id))
        .filter(entity => entity !== undefined);
    return {
      version: `${this.epoch}:${rows.at(-1)?.changeNumber ?? since}`,
      epoch: this.epoch,
      hasMore: changedRows.length > rows.length,
      isCursorExpired: false,
      removals: rows
        .filter(row => !row.entity)
        .map(({collection, id}) => ({collection, id})),
      spaces: selectEntities('spaces'),
      memberships: selectEntities('memberships'),
      folders: selectEntities('folders'),
      notes: selectEntities('notes'),
      profiles: [],
      noteShares: [],
      attachments: [],
      todos: [],
      comments: [],
      notifications: [],
      inboxImports: [],
    };
  }

  /** Returns a function that restores the current rows, without op logs, in a new epoch. */
  createBackup(): () => void {
    const rows = [...this.rows];
    return () => {
      this.rows = new Map(rows);
      this.opLogs.clear();
      this.epoch = createId();
      this.emit('restored');
    };
  }

  private writeRow(row: Omit<Row, 'changeNumber'>): void {
    this.rows.delete(row.id);
    this.rows.set(row.id, {...row, changeNumber: ++this.changeNumber});
    this.emit('changed');
  }
}
