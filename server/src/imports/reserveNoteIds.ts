import {hash} from 'node:crypto';
import {createId} from '@inkleaf/model/ids';
import {sql} from 'kysely';
import type {Queryable} from '../core/database';
import type {SourceNote} from './source';

export interface ReservedNote {
  id: string;
  /** The import that has already saved the note. */
  importId: string | null;
  source: SourceNote;
}

/**
 * Gives each note its id before any is saved, so that links can be resolved and a repeated, resumed or
 * concurrent import agrees on them. A note that has since been deleted or moved away gets a new id.
 */
export async function reserveNoteIds(
  db: Queryable,
  spaceId: string,
  notes: readonly SourceNote[],
  /** By identity, over the earlier calls for the same upload. Tells identical notes apart. */
  occurrenceCounts = new Map<string, number>(),
): Promise<ReservedNote[]> {
  const notesByKey = new Map<string, SourceNote>();
  for (const note of notes) {
    const occurrence = (occurrenceCounts.get(note.identity) ?? 0) + 1;
    occurrenceCounts.set(note.identity, occurrence);
    notesByKey.set(
      hash('sha256', `${occurrence}/${note.identity}`, 'base64'),
      note,
    );
  }
  const {rows} = await sql<{
    sourceKey: string;
    id: string;
    importId: string | null;
  }>`
    INSERT INTO imported_notes AS reserved (space_id, source_key, note_id)
    SELECT ${spaceId}, * FROM unnest(${[...notesByKey.keys()]}::text[], ${notes.map(() => createId())}::uuid[])
    ON CONFLICT (source_key, space_id) DO UPDATE SET (note_id, import_id) = (
      SELECT CASE WHEN is_current THEN reserved.note_id ELSE excluded.note_id END,
        CASE WHEN is_current THEN reserved.import_id END
      FROM (SELECT reserved.import_id IS NULL OR (
        SELECT space_id = reserved.space_id AND deleted_at IS NULL FROM notes WHERE id = reserved.note_id
      ) AS is_current) AS reservation)
    RETURNING source_key, note_id AS id, import_id`.execute(db);
  return rows.flatMap(({sourceKey, id, importId}) => {
    const source = notesByKey.get(sourceKey);
    return source ? {id, importId, source} : [];
  });
}
