import type {SearchResult} from '@inkleaf/model/search/protocol';
import type {RouteArguments} from '../../utils/routes';

/** Returns the route of the matching page of a file, or of the note at its longest highlighted text. */
export function getResultRoute({
  noteId,
  attachment,
  snippet,
  snippetSource,
  highlightRanges,
}: SearchResult): RouteArguments {
  if (attachment) {
    return [
      'Attachment',
      {attachmentId: attachment.id, page: attachment.page?.toString()},
    ];
  }
  const [query] = highlightRanges
    .map(({start, end}) => snippet.slice(start, end))
    .sort((first, second) => second.length - first.length);
  // The Markdown preview cannot show a match.
  return [
    'Note',
    snippetSource === 'body' ? {noteId, query, preview: 'off'} : {noteId},
  ];
}
