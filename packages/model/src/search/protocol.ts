import type {OffsetRange} from './foldText';

export const SEARCH_PAGE_SIZE = 20;

export interface SearchFilters {
  /** A space id. By default, every note that the user can read is searched. */
  space?: string;
  /** A folder id. Its subfolders are included. */
  folder?: string;
  tag?: string;
}

/** The query string of `GET /search`. */
export interface SearchRequest extends SearchFilters {
  q: string;
  limit?: number;
  /** The `nextCursor` of the previous page. */
  cursor?: string;
}

export interface AttachmentLocation {
  id: string;
  fileName: string;
  /** One-based. Null for the file name. */
  page: number | null;
}

/** Results are in descending order of these fields. */
export interface SortKey {
  /** Whether the title alone contains every term. */
  isTitleMatch: boolean;
  updatedAt: string;
  noteId: string;
}

export interface SearchResult extends SortKey {
  title: string;
  titleHighlightRanges: OffsetRange[];
  /** The original text around the match; the title when nothing else matches. */
  snippet: string;
  snippetSource: 'title' | 'body' | 'attachment';
  highlightRanges: OffsetRange[];
  attachment: AttachmentLocation | null;
}

export interface SearchResponse {
  results: SearchResult[];
  nextCursor: string | null;
}
