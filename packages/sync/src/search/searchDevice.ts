import type {NoteSummary} from '@inkleaf/model/entities';
import {getSubtreeLevels} from '@inkleaf/model/folderTree';
import {getNameKey} from '@inkleaf/model/names';
import {getBodyText} from '@inkleaf/model/projections';
import {
  createSearchDocument,
  createSearchResult,
  findPassage,
} from '@inkleaf/model/search/document';
import {containsTerms} from '@inkleaf/model/search/matcher';
import {
  compareSortKeys,
  createPage,
  parseCursor,
} from '@inkleaf/model/search/paging';
import {
  SEARCH_PAGE_SIZE,
  type SearchFilters,
  type SearchRequest,
  type SearchResponse,
} from '@inkleaf/model/search/protocol';
import {parseQuery, type SearchTerm} from '@inkleaf/model/search/query';
import {joinTokens, tokenizeText} from '@inkleaf/model/search/tokenizer';
import type {NoteView, SyncClient} from '../types';
import {defineProjection} from './NoteProjectionCache';
import {listPrefixBits, PrefixFilter} from './PrefixFilter';

const getIndex = defineProjection(({title, blocks}: NoteView) => {
  const titleTokenText = joinTokens(tokenizeText(title));
  const document = createSearchDocument([{text: getBodyText(blocks)}]);
  const filter = new PrefixFilter(titleTokenText + document.tokenText);
  return {title, titleTokenText, document, filter};
});

export function filterNotes(
  client: SyncClient,
  notes: readonly NoteSummary[],
  {space, folder, tag}: SearchFilters,
): NoteSummary[] {
  const subtree =
    folder && getSubtreeLevels(client.getEntities('folders'), folder);
  const tagKey = tag && getNameKey(tag);
  return notes.filter(
    note =>
      note.deletedAt === null &&
      (!space || note.spaceId === space) &&
      (!subtree || subtree.has(note.folderId ?? '')) &&
      (!tagKey || note.tags.map(getNameKey).includes(tagKey)),
  );
}

function findMatches(
  client: SyncClient,
  notes: readonly NoteSummary[],
  terms: readonly SearchTerm[],
) {
  const index = getIndex(client);
  const bits = terms.flatMap(term => listPrefixBits(term.needle));
  return notes.flatMap(({id: noteId, updatedAt}) => {
    const entry = index.getValue(noteId);
    if (!entry?.filter.hasBits(bits)) {
      return [];
    }
    const {title, titleTokenText, document} = entry;
    const isTitleMatch = containsTerms([titleTokenText], terms);
    return containsTerms([titleTokenText, document.tokenText], terms)
      ? {noteId, updatedAt, isTitleMatch, title, document}
      : [];
  });
}

/**
 * Searches `notes` as `GET /search` would, but without the text of attachments. The first call
 * indexes the notes in scope, also when the query is empty.
 */
export async function searchDevice(
  client: SyncClient,
  {q, cursor, limit = SEARCH_PAGE_SIZE, ...filters}: SearchRequest,
  notes = client.getEntities('notes'),
): Promise<SearchResponse> {
  const scopedNotes = filterNotes(client, notes, filters);
  await getIndex(client).loadValues(scopedNotes.map(note => note.id));
  const terms = parseQuery(q);
  const cursorKey = cursor && parseCursor(cursor);
  const matches = findMatches(
    client,
    terms.length > 0 ? scopedNotes : [],
    terms,
  )
    .filter(match => !cursorKey || compareSortKeys(cursorKey, match) < 0)
    .sort(compareSortKeys);
  return createPage(matches, limit, ({document, ...match}) =>
    createSearchResult(
      {...match, passage: findPassage(document, terms)},
      terms,
    ),
  );
}
