import {groupBy, sumBy} from 'es-toolkit';
import {sql} from 'kysely';
import type {ServerContext} from '../core/context';
import type {DatabaseTransaction, Queryable} from '../core/database';
import {lockNoteRows} from '../notes/lockNotes';
import {selectOpsJson} from '../notes/opLog';
import {isAnyOf} from '../utils/sqlConditions';
import buildIndexRows, {
  type IndexRow,
  type IndexSource,
} from './buildIndexRows.worker';

/** Larger batches are tokenized in a thread, so that they cannot stall live editing. */
const MAX_INLINE_SOURCE_LENGTH = 50_000;
const WORKER_TIMEOUT_MS = 120_000;

export async function readIndexSources(
  db: Queryable,
  noteIds: readonly string[],
): Promise<IndexSource[]> {
  // The revision is read first, so the attachments are at least as new as it.
  const notes = await db
    .selectFrom('noteHeads as head')
    .innerJoin('notes', 'notes.id', 'head.id')
    .innerJoin('noteSnapshots', 'noteSnapshots.noteId', 'head.id')
    .innerJoin('searchStates', 'searchStates.noteId', 'head.id')
    .select([
      'head.id as noteId',
      'searchStates.revision',
      'encrypted',
      'updatedAt',
      'state as stateJson',
      selectOpsJson(sql`head.snapshot_version`).as('opsJson'),
    ])
    .where(isAnyOf('head.id', noteIds))
    .execute();
  const attachments = await db
    .selectFrom('attachments')
    .innerJoin('attachmentVersions as file', join =>
      join
        .onRef('file.attachmentId', '=', 'id')
        .onRef('file.version', '=', 'currentVersion'),
    )
    .leftJoin('attachmentTexts as text', join =>
      join
        .onRef('text.attachmentId', '=', 'id')
        .onRef('text.version', '=', 'currentVersion'),
    )
    .select(['id', 'noteId', 'fileName', 'pageTexts'])
    .where(isAnyOf('noteId', noteIds))
    .where('removedAt', 'is', null)
    .orderBy('id')
    .execute();
  const attachmentsByNoteId = groupBy(attachments, row => row.noteId);
  return notes.map(note => ({
    ...note,
    attachments: attachmentsByNoteId[note.noteId] ?? [],
  }));
}

/** Skips a row when a newer one is stored, or when its note was encrypted or decrypted after it was read. */
export async function writeIndexRows(
  transaction: DatabaseTransaction,
  rows: readonly IndexRow[],
): Promise<void> {
  await lockNoteRows(
    transaction,
    rows.map(row => row.noteId),
  );
  const values = rows.map(
    row => sql`(
      ${row.noteId}::uuid, ${row.revision}::integer, ${row.version}::integer, ${row.encrypted}::boolean,
      ${row.updatedAt}::timestamptz, ${row.tagKeys}::text[], ${row.title}, ${row.titleTokenText},
      ${row.passagePositions}::integer[], ${row.lexemeText}, ${row.tokenText}, ${row.passagesJson}::jsonb)`,
  );
  await sql`
    WITH built (note_id, revision, version, encrypted, updated_at, tag_keys, title, title_token_text,
      passage_positions, lexeme_text, token_text, passages) AS (VALUES ${sql.join(values)}
    ), accepted AS (
      UPDATE search_states SET indexed_revision = built.revision, indexed_version = built.version
      FROM built JOIN notes ON notes.id = built.note_id AND notes.encrypted = built.encrypted
      WHERE search_states.note_id = built.note_id
        AND (built.revision, built.version) > (indexed_revision, indexed_version)
      RETURNING built.note_id, space_id, folder_id, deleted_at
    )
    INSERT INTO search_documents (note_id, space_id, folder_id, is_trashed, updated_at, tag_keys, title,
      title_token_text, passage_positions, token_text, passages, lexemes)
    SELECT note_id, space_id, folder_id, deleted_at IS NOT NULL, updated_at, tag_keys, title,
      title_token_text, passage_positions, token_text, passages,
      array_to_tsvector(string_to_array(lexeme_text, ' '))
    FROM built JOIN accepted USING (note_id)
    ON CONFLICT (note_id) DO UPDATE
    SET updated_at = excluded.updated_at, tag_keys = excluded.tag_keys, title = excluded.title,
      title_token_text = excluded.title_token_text, passage_positions = excluded.passage_positions,
      token_text = excluded.token_text, passages = excluded.passages, lexemes = excluded.lexemes`.execute(
    transaction,
  );
}

function getSourceLength({
  stateJson,
  opsJson,
  attachments,
}: IndexSource): number {
  const pageTexts = attachments.flatMap(
    attachment => attachment.pageTexts ?? [],
  );
  return sumBy([stateJson, opsJson, ...pageTexts], text => text.length);
}

/** Indexes the newest version of each note. No lock is held while the text is tokenized. */
export async function indexNotes(
  {db, workers}: ServerContext,
  noteIds: readonly string[],
): Promise<void> {
  const sources = await readIndexSources(db, noteIds);
  const rows =
    sumBy(sources, getSourceLength) > MAX_INLINE_SOURCE_LENGTH
      ? await workers.runTask<typeof buildIndexRows>(
          'search/buildIndexRows.worker',
          sources,
          WORKER_TIMEOUT_MS,
        )
      : buildIndexRows(sources);
  if (rows.length > 0) {
    await db
      .transaction()
      .execute(transaction => writeIndexRows(transaction, rows));
  }
}
