import {hash} from 'node:crypto';
import type {Block} from '@inkleaf/model/blocks';
import type {Note, SyncedNote, Todo} from '@inkleaf/model/entities';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import type {NoteState} from '@inkleaf/model/ops';
import {
  getAttachmentIds,
  getBody,
  getBodyText,
  getLinkedNoteIds,
  getTodos,
} from '@inkleaf/model/projections';
import {LRUCache} from 'lru-cache';
import {MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type parseMarkdown from './parseMarkdown.worker';

/** Larger Markdown notes are parsed in a thread, so that they cannot stall live editing. */
export const MAX_INLINE_NOTE_SIZE = 30_000;
export const WORKER_TIMEOUT_MS = 2 * MINUTE_MS;
const MAX_CACHED_NOTE_COUNT = 8;

/** By a hash of the source, so an entry is never stale. A request often projects one note several times. */
const parsedBlocksCache = new LRUCache<string, Block[], () => Promise<Block[]>>(
  {
    max: MAX_CACHED_NOTE_COUNT,
    ttl: MINUTE_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleBlocks, {context: parseBlocks}) => parseBlocks(),
  },
);

/** Returns blocks that are cheap to project: those of `state`, parsed first if it is large Markdown. */
async function loadProjectableBlocks(
  {workers}: ServerContext,
  state: NoteState,
): Promise<Block[]> {
  const blocks = getBlocks(state);
  if (state.format === 'rich' || state.size <= MAX_INLINE_NOTE_SIZE) {
    return blocks;
  }
  const blocksJson = JSON.stringify(blocks);
  return parsedBlocksCache.forceFetch(hash('sha256', blocksJson), {
    context: () =>
      workers.runTask<typeof parseMarkdown>(
        'notes/parseMarkdown.worker',
        blocksJson,
        WORKER_TIMEOUT_MS,
      ),
  });
}

export async function listNoteTodos(
  context: ServerContext,
  {id, state}: SyncedNote,
): Promise<Todo[]> {
  return getTodos(id, await loadProjectableBlocks(context, state));
}

export async function listReferencedAttachmentIds(
  context: ServerContext,
  {state}: SyncedNote,
): Promise<Set<string>> {
  return new Set(getAttachmentIds(await loadProjectableBlocks(context, state)));
}

export async function listLinkedNoteIds(
  context: ServerContext,
  {state}: Pick<SyncedNote, 'state'>,
): Promise<string[]> {
  return getLinkedNoteIds(await loadProjectableBlocks(context, state));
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
    bodyText: getBodyText(await loadProjectableBlocks(context, note.state)),
  };
}
