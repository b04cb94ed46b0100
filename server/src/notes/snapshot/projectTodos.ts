import type {SyncedNote} from '@inkleaf/model/entities';
import {flatMapAsync} from 'es-toolkit';
import {sql} from 'kysely';
import {Check} from 'typebox/value';
import type {ServerContext} from '../../core/context';
import type {DatabaseTransaction} from '../../core/database';
import {UuidSchema} from '../../core/schemas';
import {isAnyOf} from '../../utils/sqlConditions';
import {listNoteTodos} from '../projectNote';
import {DateSchema} from '../schemas';

/** Makes the `todos` rows of `notes` match their blocks, writing only the rows that differ. */
export async function projectTodos(
  context: ServerContext,
  transaction: DatabaseTransaction,
  notes: readonly SyncedNote[],
): Promise<void> {
  const todos = await flatMapAsync(notes, note => listNoteTodos(context, note));
  // Block fields hold arbitrary JSON, which must not make the snapshot fail.
  const assigneeIds = todos.map(({assigneeId}) =>
    Check(UuidSchema, assigneeId) ? assigneeId : null,
  );
  const dueDates = todos.map(({dueDate}) =>
    Check(DateSchema, dueDate) ? dueDate : null,
  );
  const noteIds = notes.map(note => note.id);
  await sql`
    WITH projected AS (
      SELECT * FROM unnest(
        ${todos.map(todo => todo.noteId)}::uuid[], ${todos.map(todo => todo.blockId)}::text[],
        ${todos.map(todo => todo.text)}::text[], ${todos.map(todo => todo.done)}::boolean[],
        ${assigneeIds}::uuid[], ${dueDates}::date[]
      ) AS projected (note_id, block_id, text, done, assignee_id, due_date)
    ), deleted AS (
      DELETE FROM todos WHERE ${isAnyOf('noteId', noteIds)} AND NOT EXISTS (
        SELECT FROM projected WHERE note_id = todos.note_id AND block_id = todos.block_id)
    )
    INSERT INTO todos (note_id, block_id, text, done, assignee_id, due_date)
    SELECT * FROM projected
    EXCEPT SELECT note_id, block_id, text, done, assignee_id, due_date FROM todos WHERE ${isAnyOf('noteId', noteIds)}
    ON CONFLICT (note_id, block_id) DO UPDATE
    SET text = excluded.text, done = excluded.done,
      assignee_id = excluded.assignee_id, due_date = excluded.due_date`.execute(
    transaction,
  );
}
