import type {Folder} from '@inkleaf/model/entities';
import {createFileStem} from '@inkleaf/model/fileNames';
import {groupFoldersByParent} from '@inkleaf/model/folderTree';
import type {ExportRequest} from '@inkleaf/model/transferProtocol';
import {sql, type Expression, type SqlBool} from 'kysely';
import type {Queryable} from '../core/database';
import {createForbiddenError, createNotFoundError} from '../core/errors';
import {FOLDER_COLUMNS} from '../folders/folders';
import {getNote} from '../notes/loadNotes';
import {authorizeNote, authorizeSpace} from '../policy/authorization';
import {isNoteReadable, listSpaceIds} from '../policy/grants';
import {isAnyOf} from '../utils/sqlConditions';
import {UniqueNames} from '../utils/UniqueNames';

export interface PlannedNote {
  id: string;
  path: string;
  sizeBytes: number;
  encrypted: boolean;
}

/** The paths in an export, fixed before any note is written so that links can point forward. */
export interface ExportPlan {
  /** Each ends with a slash. */
  directories: string[];
  notes: PlannedNote[];
}

/** Returns the name of what `request` selects. Throws 403 or 404. */
export async function authorizeExport(
  db: Queryable,
  userId: string,
  {scope, id}: ExportRequest,
): Promise<string> {
  if (scope === 'account') {
    if (id !== userId) {
      throw createForbiddenError();
    }
    return 'Inkleaf';
  }
  if (scope === 'note') {
    await authorizeNote(db, userId, id, 'read');
    return (await getNote(db, id)).title;
  }
  const {spaceId, name} = await getContainer(db, {scope, id});
  await authorizeSpace(db, userId, spaceId, 'read');
  return name;
}

function getContainer(
  db: Queryable,
  {scope, id}: ExportRequest,
): Promise<{spaceId: string; name: string}> {
  const createError = () =>
    createNotFoundError(`This ${scope} no longer exists.`);
  return scope === 'folder'
    ? db
        .selectFrom('folders')
        .select(['spaceId', 'name'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow(createError)
    : db
        .selectFrom('spaces')
        .select(['id as spaceId', 'name'])
        .where('id', '=', id)
        .executeTakeFirstOrThrow(createError);
}

class ExportPlanner implements ExportPlan {
  readonly directories: string[] = [];
  readonly notes: PlannedNote[] = [];
  private readonly names = new UniqueNames();

  constructor(private readonly db: Queryable) {}

  claimDirectory(parentDirectory: string, name: string): string {
    // These endings belong to notes and their asset directories.
    const stem = createFileStem(name).replace(/\.(assets|md)$/i, ' $1');
    return `${parentDirectory}${this.names.claimName(parentDirectory, stem)}/`;
  }

  /** Adds the notes outside Trash that meet `condition` and whose folder has a directory. */
  async addNotes(
    condition: Expression<SqlBool>,
    getDirectory: (folderId: string | null) => string | undefined,
  ): Promise<void> {
    const rows = await this.db
      .selectFrom('notes')
      .innerJoin('noteHeads', 'noteHeads.id', 'notes.id')
      .innerJoin('noteSnapshots', 'noteId', 'notes.id')
      .select([
        'notes.id',
        'folderId',
        'title',
        'needsSnapshot',
        'encrypted',
        sql<number>`octet_length(state)`.as('sizeBytes'),
      ])
      .where(condition)
      .where('deletedAt', 'is', null)
      .orderBy('notes.id')
      .execute();
    for (const {
      id,
      folderId,
      sizeBytes,
      needsSnapshot,
      encrypted,
      title: snapshotTitle,
    } of rows) {
      const directory = getDirectory(folderId);
      if (directory !== undefined) {
        const title = needsSnapshot
          ? (await getNote(this.db, id)).title
          : snapshotTitle;
        this.notes.push({
          id,
          sizeBytes,
          encrypted,
          path:
            directory +
            this.names.claimName(directory, createFileStem(title), '.md'),
        });
      }
    }
  }

  /** Adds the contents of the folder `rootId`, or of the whole space, to `rootDirectory`. */
  async addTree(
    spaceId: string,
    rootId: string | null,
    rootDirectory: string,
  ): Promise<void> {
    const childrenByParentId = groupFoldersByParent<Folder>(
      await this.db
        .selectFrom('folders')
        .select(FOLDER_COLUMNS)
        .where('spaceId', '=', spaceId)
        .orderBy('id')
        .execute(),
    );
    const directories = new Map([[rootId, rootDirectory]]);
    for (const [folderId, directory] of directories) {
      if (directory !== '') {
        this.directories.push(directory);
      }
      for (const child of childrenByParentId.get(folderId) ?? []) {
        directories.set(child.id, this.claimDirectory(directory, child.name));
      }
    }
    await this.addNotes(isAnyOf('notes.spaceId', [spaceId]), folderId =>
      directories.get(folderId),
    );
  }

  async addAccount(userId: string): Promise<void> {
    const spaceIds = await listSpaceIds(this.db, userId);
    const spaces = await this.db
      .selectFrom('spaces')
      .select(['id', 'name'])
      .where(isAnyOf('id', spaceIds))
      .orderBy('id')
      .execute();
    for (const {id, name} of spaces) {
      await this.addTree(id, null, this.claimDirectory('', name));
    }
    const sharedDirectory = this.claimDirectory('', 'Shared with me');
    await this.addNotes(
      sql`${isNoteReadable(this.db, userId)} AND NOT (${isAnyOf('notes.spaceId', spaceIds)})`,
      () => sharedDirectory,
    );
  }
}

async function buildPlan(
  db: Queryable,
  {scope, id}: ExportRequest,
): Promise<ExportPlan> {
  const planner = new ExportPlanner(db);
  if (scope === 'account') {
    await planner.addAccount(id);
  } else if (scope === 'space') {
    await planner.addTree(id, null, '');
  } else if (scope === 'folder') {
    const {spaceId, name} = await getContainer(db, {scope, id});
    await planner.addTree(spaceId, id, planner.claimDirectory('', name));
  } else {
    await planner.addNotes(isAnyOf('notes.id', [id]), () => '');
  }
  return {directories: planner.directories, notes: planner.notes};
}

/** Does not check access. Reads one snapshot, so that a note that is being moved appears exactly once. */
export function planExport(
  db: Queryable,
  request: ExportRequest,
): Promise<ExportPlan> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(transaction => buildPlan(transaction, request));
}
