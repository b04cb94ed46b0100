import type {Folder} from '@inkleaf/model/entities';
import {createId} from '@inkleaf/model/ids';
import {MAX_FOLDER_DEPTH, MAX_FOLDER_NAME_LENGTH} from '@inkleaf/model/limits';
import {getNameKey, normalizeName, truncateText} from '@inkleaf/model/names';
import {uniqBy} from 'es-toolkit';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {sanitizeText} from '../core/json';
import {FOLDER_COLUMNS} from '../folders/folders';
import {authorizeSpace} from '../policy/authorization';
import {lockSpace} from '../spaces/lockSpace';
import {UniqueNames} from '../utils/UniqueNames';
import type {ImportReport} from './ImportReport';
import type {FolderPath} from './source';
import type {ImportRow} from './tables';

function getPathKey(folderPath: FolderPath): string {
  return folderPath.map(({key}) => key).join('/');
}

function getSiblingKey({
  parentId,
  name,
}: Pick<Folder, 'parentId' | 'name'>): string {
  return `${parentId}/${getNameKey(name)}`;
}

function joinNames(folderPath: FolderPath): string {
  return folderPath.map(({name}) => name).join(' › ');
}

/** Maps the source's folders to folders of the space. An existing folder of the same name is reused. */
export class FolderMapper {
  private readonly folderIds = new Map<string, string | null>();
  private readonly adaptedNames = new Map<string, string>();
  private readonly uniqueNames = new UniqueNames(MAX_FOLDER_NAME_LENGTH);

  constructor(
    private readonly db: Queryable,
    private readonly row: ImportRow,
    private readonly report: ImportReport,
  ) {}

  /** `folderPath` must have been passed to `createFolders`. */
  getFolderId(folderPath: FolderPath): string | null {
    return this.folderIds.get(getPathKey(folderPath)) ?? null;
  }

  /** Creates the missing folders of one batch of paths. Throws 403. */
  async createFolders(folderPaths: readonly FolderPath[]): Promise<void> {
    const newPaths = uniqBy(folderPaths, getPathKey).filter(
      folderPath => !this.folderIds.has(getPathKey(folderPath)),
    );
    if (newPaths.length > 0) {
      await this.db
        .transaction()
        .execute(transaction => this.insertFolders(transaction, newPaths));
    }
  }

  private async insertFolders(
    transaction: DatabaseTransaction,
    folderPaths: FolderPath[],
  ): Promise<void> {
    const {userId, spaceId, folderId} = this.row;
    await lockSpace(transaction, spaceId);
    await authorizeSpace(transaction, userId, spaceId, 'createFolder');
    const folders: Folder[] = await transaction
      .selectFrom('folders')
      .select(FOLDER_COLUMNS)
      .where('spaceId', '=', spaceId)
      .execute();
    const foldersByKey = new Map(
      folders.map(folder => [getSiblingKey(folder), folder]),
    );
    const root = folders.find(folder => folder.id === folderId);
    const newFolders: Folder[] = [];
    for (const folderPath of folderPaths) {
      let parent = root;
      for (const name of this.adaptPath(
        folderPath,
        MAX_FOLDER_DEPTH - (root?.depth ?? 0),
      )) {
        const child = {
          id: createId(),
          spaceId,
          parentId: parent?.id ?? null,
          name,
          depth: (parent?.depth ?? 0) + 1,
          sort: 0,
        };
        if (!foldersByKey.has(getSiblingKey(child))) {
          foldersByKey.set(getSiblingKey(child), child);
          newFolders.push(child);
        }
        parent = foldersByKey.get(getSiblingKey(child));
      }
      this.folderIds.set(getPathKey(folderPath), parent?.id ?? null);
    }
    if (newFolders.length > 0) {
      await transaction.insertInto('folders').values(newFolders).execute();
    }
  }

  /** Returns at most `levelCount` names; the last one stands for all deeper levels. */
  private adaptPath(folderPath: FolderPath, levelCount: number): string[] {
    const levels = folderPath.slice(0, levelCount);
    if (folderPath.length > levelCount) {
      const deepLevels = folderPath.slice(levelCount - 1);
      levels.fill(
        {key: getPathKey(deepLevels), name: joinNames(deepLevels)},
        -1,
      );
      this.report.addAdaptation(
        joinNames(folderPath),
        `Moved up, because folders can be at most ${MAX_FOLDER_DEPTH} levels deep.`,
      );
    }
    return levels.map((level, index) =>
      this.adaptName(getPathKey(levels.slice(0, index)), level),
    );
  }

  private adaptName(
    parentKey: string,
    {key, name}: FolderPath[number],
  ): string {
    let adaptedName = this.adaptedNames.get(`${parentKey}/${key}`);
    if (adaptedName === undefined) {
      const sourceName = normalizeName(sanitizeText(name)) || 'Untitled';
      adaptedName = this.uniqueNames.claimName(parentKey, sourceName);
      this.adaptedNames.set(`${parentKey}/${key}`, adaptedName);
      if (adaptedName !== sourceName) {
        const isTooLong =
          truncateText(sourceName, MAX_FOLDER_NAME_LENGTH) !== sourceName;
        const cause = isTooLong
          ? 'its name was too long'
          : 'another folder has the same name';
        this.report.addAdaptation(
          sourceName,
          `Renamed to “${adaptedName}”, because ${cause}.`,
        );
      }
    }
    return adaptedName;
  }
}
