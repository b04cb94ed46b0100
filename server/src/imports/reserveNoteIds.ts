import {hash} from 'node:crypto';
import {createId} from '@inkleaf/model/ids';
import {chunk} from 'es-toolkit';
import {sql} from 'kysely';
import type {Queryable} from '../core/database';
import type {SourceNote} from './source';

export interface ReservedNote {
  id: string;
  /** The import that has already saved the note. */
  importId: string | null;
  source: SourceNote;
}

const ROWS_PER_STATEMENT = 1000;

/**
 * Gives each note its id before any is saved, so that links can be resolved and a repeated, resumed or
 * concurrent import agrees on them. A note that has since been deleted or moved away gets a new id.
 */
export async function reserveNoteIds(
  db: Queryable,
  spaceId: string,
  notes: readonly SourceNote[],
): Promise<ReservedNote[]> {
  const occurrenceCounts = new Map<string, number>();
  const reservedNotes: ReservedNote[] = [];
  for (const batch of chunk(notes, ROWS_PER_STATEMENT)) {
    const notesByKey = new Map<string, SourceNote>();
    for (const note of batch) {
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
      SELECT ${spaceId}, * FROM unnest(${[...notesByKey.keys()]}::text[], ${batch.map(() => createId())}::uuid[])
      ON CONFLICT (source_key, space_id) DO UPDATE SET (note_id, import_id) = (
        SELECT CASE WHEN is_current THEN reserved.note_id ELSE excluded.note_id END,
          CASE WHEN is_current THEN reserved.import_id END
        FROM (SELECT reserved.import_id IS NULL OR (
          SELECT space_id = reserved.space_id AND deleted_at IS NULL FROM notes WHERE id = reserved.note_id
        ) AS is_current) AS reservation)
      RETURNING source_key, note_id AS id, import_id`.execute(db);
    for (const {sourceKey, id, importId} of rows) {
      const source = notesByKey.get(sourceKey);
      if (source) {
        reservedNotes.push({id, importId, source});
      }
    }
  }
  return reservedNotes;
}
