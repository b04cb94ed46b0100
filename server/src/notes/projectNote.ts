import type {Block} from '@inkleaf/model/blocks';
import type {Note, SyncedNote, Todo} from '@inkleaf/model/entities';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import type {NoteState} from '@inkleaf/model/ops';
import {
  getAttachmentIds,
  getBody,
  getBodyText,
  getTodos,
} from '@inkleaf/model/projections';
import {MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import parseMarkdown from './parseMarkdown.worker';

/** Larger Markdown notes are parsed in a thread, so that they cannot stall live editing. */
const MAX_INLINE_NOTE_SIZE = 100_000;
const WORKER_TIMEOUT_MS = 2 * MINUTE_MS;

const richBlocksByState = new WeakMap<NoteState, Block[]>();

async function loadRichBlocks(
  {workers}: ServerContext,
  state: NoteState,
): Promise<Block[]> {
  const richBlocks =
    richBlocksByState.get(state) ??
    (state.format === 'markdown' && state.size > MAX_INLINE_NOTE_SIZE
      ? await workers.runTask<typeof parseMarkdown>(
          'notes/parseMarkdown.worker',
          getBlocks(state),
          WORKER_TIMEOUT_MS,
        )
      : parseMarkdown(getBlocks(state)));
  richBlocksByState.set(state, richBlocks);
  return richBlocks;
}

export async function listNoteTodos(
  context: ServerContext,
  {id, state}: SyncedNote,
): Promise<Todo[]> {
  return getTodos(id, await loadRichBlocks(context, state));
}

export async function listReferencedAttachmentIds(
  context: ServerContext,
  {state}: SyncedNote,
): Promise<Set<string>> {
  return new Set(getAttachmentIds(await loadRichBlocks(context, state)));
}

/** Returns `note` as the API shows it. */
export async function addProjections(
  context: ServerContext,
  note: SyncedNote,
): Promise<Note> {
  const blocks = getBlocks(note.state);
  return {
    ...note,
    blocks,
    body: note.encrypted ? '' : getBody(note.format, blocks),
    bodyText: getBodyText(await loadRichBlocks(context, note.state)),
  };
}
