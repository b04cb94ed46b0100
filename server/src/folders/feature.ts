import type {ServerFeature} from '../core/feature';
import {registerFeedCollection} from '../feed/collections';
import {FOLDER_COLUMNS} from './folders';
import {registerFolderRoutes} from './routes';
import {foldersMigration} from './tables';

export const foldersFeature: ServerFeature = {
  migrations: {'012_folders': foldersMigration},
  registerFeature(server, context) {
    registerFolderRoutes(server, context);
    registerFeedCollection(
      context,
      'folders',
      'space',
      (transaction, isInPage) =>
        transaction
          .selectFrom('folders')
          .select(FOLDER_COLUMNS)
          .where(isInPage)
          .execute(),
    );
  },
};
