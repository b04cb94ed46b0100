import {createSqlMigration} from '../core/migrations';

declare module '../core/database' {
  interface Database {
    /** Written under the note's lock. The URL is the note's `sourceUrl`. */
    clips: {noteId: string; status: 'pending' | 'done' | 'failed'};
  }
}

export const clipsMigration = createSqlMigration(`
  CREATE TABLE clips (
    note_id uuid PRIMARY KEY REFERENCES notes ON DELETE CASCADE,
    status text NOT NULL CHECK (status IN ('pending', 'done', 'failed'))
  );
`);
