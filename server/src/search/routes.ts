import {createSearchResult} from '@inkleaf/model/search/document';
import {
  createPage,
  CURSOR_PATTERN,
  parseCursor,
} from '@inkleaf/model/search/paging';
import {
  SEARCH_PAGE_SIZE,
  type SearchResponse,
} from '@inkleaf/model/search/protocol';
import {parseQuery} from '@inkleaf/model/search/query';
import Type from 'typebox';
import type {ServerContext} from '../core/context';
import type {HttpServer} from '../core/feature';
import {
  createNullableSchema,
  NullableIntegerSchema,
  NullableStringSchema,
  UuidSchema,
} from '../core/schemas';
import {findMatches} from './findMatches';
import type {SearchIndexer} from './SearchIndexer';

const MAX_PAGE_SIZE = 100;

const SearchQuerySchema = Type.Object({
  q: Type.String(),
  space: Type.Optional(Type.Union([UuidSchema, Type.Literal('all')])),
  folder: Type.Optional(UuidSchema),
  tag: Type.Optional(Type.String()),
  limit: Type.Optional(Type.Integer({minimum: 1, maximum: MAX_PAGE_SIZE})),
  cursor: Type.Optional(Type.String({pattern: CURSOR_PATTERN})),
});

const RangesSchema = Type.Array(
  Type.Object({start: Type.Integer(), end: Type.Integer()}),
  {
    description: 'UTF-16 offsets; `end` is exclusive',
  },
);

const SearchResponseSchema = Type.Unsafe<SearchResponse>(
  Type.Object({
    results: Type.Array(
      Type.Object({
        noteId: UuidSchema,
        title: Type.String(),
        titleHighlightRanges: RangesSchema,
        isTitleMatch: Type.Boolean(),
        updatedAt: Type.String(),
        snippet: Type.String(),
        snippetSource: Type.String({enum: ['title', 'body', 'attachment']}),
        highlightRanges: RangesSchema,
        attachment: createNullableSchema(
          Type.Object({
            id: UuidSchema,
            fileName: Type.String(),
            page: NullableIntegerSchema,
          }),
        ),
      }),
    ),
    nextCursor: NullableStringSchema,
  }),
);

export function registerSearchRoutes(
  server: HttpServer,
  context: ServerContext,
  indexer: SearchIndexer,
): void {
  server.get(
    '/search',
    {
      // A page is about 10 kB; compressing it takes longer than sending it.
      compress: false,
      schema: {
        summary: 'Search the notes that the user can read',
        querystring: SearchQuerySchema,
        response: {200: SearchResponseSchema},
      },
    },
    async ({session: {userId}, query}) => {
      const {q, space, folder, tag, cursor, limit = SEARCH_PAGE_SIZE} = query;
      const terms = parseQuery(q);
      if (terms.length === 0) {
        return {results: [], nextCursor: null};
      }
      await indexer.indexReadableNotes(userId);
      const matches = await findMatches(context, {
        userId,
        terms,
        space: space === 'all' ? undefined : space,
        folder,
        tag,
        after: cursor ? parseCursor(cursor) : undefined,
        limit: limit + 1,
      });
      return createPage(matches, limit, match =>
        createSearchResult(match, terms),
      );
    },
  );
}
