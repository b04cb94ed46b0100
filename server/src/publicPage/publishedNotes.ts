import {getPublicPagePath} from '@inkleaf/model/teamProtocol';
import {LRUCache} from 'lru-cache';
import {listNoteAttachments} from '../attachments/queries';
import {MINUTE_MS} from '../core/clock';
import type {ServerContext} from '../core/context';
import type {Queryable} from '../core/database';
import {createNotFoundError} from '../core/errors';
import {getNote} from '../notes/loadNotes';
import {renderNotePage} from './pages';
import type renderBody from './renderBody.worker';

const RENDER_TIMEOUT_MS = MINUTE_MS;
const MAX_CACHED_CHARACTER_COUNT = 32_000_000;

/** Throws 404 unless the link is on and its note is neither encrypted, in Trash nor in a deleted group. */
export function getPublishedNote(db: Queryable, publicLink: string) {
  return db
    .selectFrom('notes')
    .innerJoin('noteHeads as head', 'head.id', 'notes.id')
    .innerJoin('spaces', 'spaces.id', 'notes.spaceId')
    .select(['notes.id', 'head.changeXid', 'head.childXid', 'head.version'])
    .where('publicLink', '=', publicLink)
    .where('encrypted', '=', false)
    .where('notes.deletedAt', 'is', null)
    .where('spaces.deletedAt', 'is', null)
    .executeTakeFirstOrThrow(() => createNotFoundError());
}

async function renderPublishedNote(
  {db, workers}: ServerContext,
  noteId: string,
  publicLink: string,
): Promise<string> {
  const note = await getNote(db, noteId);
  // Checked again, so that the page holds no op that was committed after the link was switched off.
  await getPublishedNote(db, publicLink);
  const files = (await listNoteAttachments(db, [noteId])).map(attachment => ({
    ...attachment,
    url: `${getPublicPagePath(publicLink)}/files/${attachment.id}`,
  }));
  const bodyHtml = await workers.runTask<typeof renderBody>(
    'publicPage/renderBody.worker',
    {format: note.format, blocks: note.blocks, files},
    RENDER_TIMEOUT_MS,
  );
  return renderNotePage(note, bodyHtml);
}

/** Returns a function that checks a link on every call, and renders its page only after a change. */
export function createPageLoader(
  context: ServerContext,
): (publicLink: string) => Promise<string> {
  const pages = new LRUCache<string, string, () => Promise<string>>({
    maxSize: MAX_CACHED_CHARACTER_COUNT,
    sizeCalculation: html => html.length,
    ttl: MINUTE_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleHtml, {context: renderPage}) => renderPage(),
  });
  return async publicLink => {
    const note = await getPublishedNote(context.db, publicLink);
    return pages.forceFetch(JSON.stringify([publicLink, note]), {
      context: () => renderPublishedNote(context, note.id, publicLink),
    });
  };
}
