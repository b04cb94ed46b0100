import {getBlocks} from '@inkleaf/model/merge/noteState';
import {canActOnNote} from '@inkleaf/model/permissions';
import {groupBy, mapAsync} from 'es-toolkit';
import {listNoteAttachments} from '../attachments/queries';
import {getUser} from '../auth/users';
import {COMMENT_COLUMNS} from '../comments/tables';
import {MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {Queryable} from '../core/database';
import {loadNotes} from '../notes/loadNotes';
import {listLinkedNoteIds} from '../notes/projectNote';
import {listNoteAccess} from '../policy/authorization';
import {mapWithPrefetch} from '../utils/mapWithPrefetch';
import {splitIntoBatches} from '../utils/splitIntoBatches';
import {isAnyOf} from '../utils/sqlConditions';
import {RECORD_DIRECTORY} from './noteRecord';
import type {ExportPlan, PlannedNote} from './planExport';
import type renderNotes from './renderNotes.worker';
import type {ExportedNote, ZipEntry} from './renderNotes.worker';

const RENDER_TIMEOUT_MS = 5 * MINUTE_MS;
/** One batch is loaded and one is rendered while a third is written. */
const PREFETCH_BATCH_COUNT = 2;

async function listComments(
  db: Queryable,
  noteIds: string[],
): Promise<ExportedNote['comments']> {
  const rows = await db
    .selectFrom('comments')
    .select(COMMENT_COLUMNS)
    .select(eb =>
      eb
        .selectFrom('users')
        .select('displayName')
        .whereRef('users.id', '=', 'authorId')
        .as('authorName'),
    )
    .where(isAnyOf('noteId', noteIds))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
  return rows.map(row => ({
    ...row,
    authorName: row.authorName ?? 'Deleted account',
  }));
}

/** Omits the notes that `userId` has lost access to since the download began. */
async function loadBatch(
  context: ServerContext,
  userId: string,
  batch: PlannedNote[],
  notesById: Map<string, PlannedNote>,
): Promise<ExportedNote[]> {
  const {db} = context;
  const accessRows = await listNoteAccess(
    db,
    batch.map(({id}) => ({noteId: id, userId})),
  );
  const noteIds = accessRows
    .filter(access => canActOnNote(access, 'read'))
    .map(access => access.noteId);
  const [loadedNotes, attachments, comments] = await Promise.all([
    loadNotes(db, noteIds),
    listNoteAttachments(db, noteIds),
    listComments(db, noteIds),
  ]);
  const attachmentsByNoteId = groupBy(
    attachments,
    attachment => attachment.noteId,
  );
  const commentsByNoteId = groupBy(comments, comment => comment.noteId);
  return mapAsync(loadedNotes, async ({note: {state, ...note}}) => {
    const blocks = getBlocks(state);
    const linkedIds = await listLinkedNoteIds(context, {state});
    return {
      path: notesById.get(note.id)?.path ?? '',
      note,
      blocks,
      attachments: (attachmentsByNoteId[note.id] ?? []).filter(
        ({cipher}) => cipher || !note.encrypted,
      ),
      comments: commentsByNoteId[note.id] ?? [],
      linkedNotes: linkedIds.flatMap(id => notesById.get(id) ?? []),
    };
  });
}

/** Yields the files of an export, holding a few batches of notes in memory at a time. */
export async function* listEntries(
  context: ServerContext,
  userId: string,
  {directories, notes}: ExportPlan,
): AsyncGenerator<ZipEntry> {
  const {db, workers} = context;
  const notesById = new Map(notes.map(note => [note.id, note]));
  let hasEncryptedNotes = false;
  yield* directories.map(directory => ({path: directory, text: ''}));
  const renderedBatches = mapWithPrefetch(
    splitIntoBatches(notes, note => note.sizeBytes),
    PREFETCH_BATCH_COUNT,
    async batch => {
      const exportedNotes = await loadBatch(context, userId, batch, notesById);
      hasEncryptedNotes ||= exportedNotes.some(({note}) => note.encrypted);
      return workers.runTask<typeof renderNotes>(
        'exports/renderNotes.worker',
        exportedNotes,
        RENDER_TIMEOUT_MS,
      );
    },
  );
  for await (const entries of renderedBatches) {
    yield* entries;
  }
  if (hasEncryptedNotes) {
    const {encPublicKey, encPrivateKeyWrapped} = await getUser(
      context,
      db,
      userId,
    );
    yield {
      path: `${RECORD_DIRECTORY}/certificate.json`,
      text: JSON.stringify(
        {userId, encPublicKey, encPrivateKeyWrapped},
        null,
        2,
      ),
    };
  }
}
