import {findHighlightRanges} from './matcher';
import type {AttachmentLocation, SearchResult, SortKey} from './protocol';
import {MAX_QUERY_LENGTH, type SearchTerm} from './query';
import {buildSnippet, findWordBoundary} from './snippet';
import {createChunkTokenizer, joinTokens} from './tokenizer';

const PASSAGE_LENGTH = 4000;

/** Original text of a note's body or of one page of an attachment. */
export interface Passage {
  text: string;
  attachment?: AttachmentLocation;
}

/** Searchable text in short passages, so that the cost of a snippet does not depend on the note's size. */
export interface SearchDocument {
  tokenText: string;
  passages: Passage[];
  /** The offset in `tokenText` at which each passage starts. */
  passageOffsets: number[];
}

export function createSearchDocument(
  sources: readonly Passage[],
): SearchDocument {
  const passages: Passage[] = [];
  const passageOffsets: number[] = [];
  const tokenRuns: string[] = [];
  const tokenizeChunk = createChunkTokenizer();
  let offset = 0;
  for (const {text, attachment} of sources) {
    for (let start = 0; start < text.length;) {
      const end = findWordBoundary(text, start + PASSAGE_LENGTH);
      const tokenRun = tokenizeChunk(text.slice(start, end)).join(' ');
      if (tokenRun !== '') {
        // Passages overlap, so that a phrase is whole in the passage in which it starts.
        const overlapEnd = findWordBoundary(text, end + MAX_QUERY_LENGTH);
        passages.push({text: text.slice(start, overlapEnd), attachment});
        passageOffsets.push(offset);
        tokenRuns.push(tokenRun);
        offset += tokenRun.length + 1;
      }
      start = end;
    }
    // A word does not continue in the next source.
    tokenizeChunk(' ');
  }
  return {tokenText: joinTokens(tokenRuns), passages, passageOffsets};
}

/** Returns the passage with the first of `terms` that the document contains. */
export function findPassage(
  {tokenText, passages, passageOffsets}: SearchDocument,
  terms: readonly SearchTerm[],
): Passage | undefined {
  const matchOffset =
    terms
      .map(({needle}) => tokenText.indexOf(needle))
      .find(offset => offset !== -1) ?? -1;
  return passages[
    passageOffsets.filter(offset => offset <= matchOffset).length - 1
  ];
}

export interface SearchMatch extends SortKey {
  title: string;
  passage?: Passage | null;
}

export function createSearchResult(
  {noteId, title, updatedAt, isTitleMatch, passage}: SearchMatch,
  terms: readonly SearchTerm[],
): SearchResult {
  const titleHighlightRanges = findHighlightRanges(title, terms);
  const result = {noteId, title, updatedAt, isTitleMatch, titleHighlightRanges};
  const snippet = passage && buildSnippet(passage.text, terms);
  return snippet
    ? {
        ...result,
        snippet,
        snippetSource: passage.attachment ? 'attachment' : 'body',
        highlightRanges: findHighlightRanges(snippet, terms),
        attachment: passage.attachment ?? null,
      }
    : {
        ...result,
        snippet: title,
        snippetSource: 'title',
        highlightRanges: titleHighlightRanges,
        attachment: null,
      };
}
