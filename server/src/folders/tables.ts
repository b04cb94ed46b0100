import type {Folder} from '@inkleaf/model/entities';
import {createSqlMigration} from '../core/migrations';
import {createFeedTrackingSql, type FeedColumns} from '../feed/tables';

declare module '../core/database' {
  interface Database {
    folders: Folder & FeedColumns;
  }
}

export const foldersMigration = createSqlMigration(`
  CREATE TABLE folders (
    id uuid PRIMARY KEY,
    space_id uuid NOT NULL REFERENCES spaces ON DELETE CASCADE,
    parent_id uuid REFERENCES folders,
    name text NOT NULL,
    depth integer NOT NULL,
    sort integer NOT NULL
  );
  CREATE INDEX ON folders (parent_id);
  ${createFeedTrackingSql('folders', 'space')}
`);
