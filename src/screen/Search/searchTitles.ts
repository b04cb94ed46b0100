import type {NoteSummary} from '@inkleaf/model/entities';
import {createSearchResult} from '@inkleaf/model/search/document';
import {containsTerms} from '@inkleaf/model/search/matcher';
import {compareSortKeys} from '@inkleaf/model/search/paging';
import type {SearchResult} from '@inkleaf/model/search/protocol';
import {parseQuery} from '@inkleaf/model/search/query';
import {joinTokens, tokenizeText} from '@inkleaf/model/search/tokenizer';

const tokenTextCache = new WeakMap<NoteSummary, string>();

function getTitleTokenText(note: NoteSummary): string {
  const tokenText =
    tokenTextCache.get(note) ?? joinTokens(tokenizeText(note.title));
  tokenTextCache.set(note, tokenText);
  return tokenText;
}

/** Matches titles synchronously: an exact title first, then the newest. A blank query matches every note outside Trash. */
export function searchTitles(
  notes: readonly NoteSummary[],
  query: string,
  limit: number,
): SearchResult[] {
  const terms = parseQuery(query);
  if (terms.length === 0 && query.trim() !== '') {
    return [];
  }
  const exactTokenText = terms.length > 0 && joinTokens(tokenizeText(query));
  return notes
    .filter(
      note =>
        note.deletedAt === null &&
        containsTerms([getTitleTokenText(note)], terms),
    )
    .map(note => ({
      noteId: note.id,
      title: note.title,
      updatedAt: note.updatedAt,
      isTitleMatch: true,
      isExact: getTitleTokenText(note) === exactTokenText,
    }))
    .sort(
      (first, second) =>
        Number(second.isExact) - Number(first.isExact) ||
        compareSortKeys(first, second),
    )
    .slice(0, limit)
    .map(match => createSearchResult(match, terms));
}
