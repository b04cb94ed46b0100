import type {Comment} from '@inkleaf/model/entities';
import {createSqlMigration} from '../core/migrations';
import {createFeedTrackingSql, type FeedColumns} from '../feed/tables';

declare module '../core/database' {
  interface Database {
    comments: Comment & FeedColumns;
  }
}

export const COMMENT_COLUMNS = [
  'id',
  'noteId',
  'parentId',
  'blockId',
  'authorId',
  'text',
  'cipher',
  'mentions',
  'resolved',
  'createdAt',
  'editedAt',
] as const;

export const commentsMigration = createSqlMigration(`
  CREATE TABLE comments (
    id uuid PRIMARY KEY,
    note_id uuid NOT NULL REFERENCES notes ON DELETE CASCADE,
    parent_id uuid,
    block_id text,
    author_id uuid NOT NULL,
    text text NOT NULL,
    cipher text,
    mentions uuid[] NOT NULL,
    resolved boolean NOT NULL,
    created_at timestamptz NOT NULL,
    edited_at timestamptz,
    CHECK (cipher IS NULL OR text = '')
  );
  ${createFeedTrackingSql('comments', 'note')}
`);
