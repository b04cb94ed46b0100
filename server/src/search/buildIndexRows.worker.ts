import {applyOps} from '@inkleaf/model/merge/applyOps';
import {getBlocks} from '@inkleaf/model/merge/noteState';
import {getNameKey} from '@inkleaf/model/names';
import {getBodyText} from '@inkleaf/model/projections';
import {
  createSearchDocument,
  type Passage,
  type SearchDocument,
} from '@inkleaf/model/search/document';
import {
  joinTokens,
  tokenizeText,
  unwrapPageText,
} from '@inkleaf/model/search/tokenizer';
import {sanitizeText} from '../core/json';
import {listNoteLexemes} from './lexemes';

/** For all attachments of one note; pages past it are not indexed. Bounds the worker's memory. */
const MAX_PAGE_TEXT_LENGTH = 10_000_000;
const LOW_SURROGATE_PATTERN = /[\udc00-\udfff]/g;

export interface IndexSource {
  noteId: string;
  revision: number;
  encrypted: boolean;
  updatedAt: string;
  stateJson: string;
  opsJson: string;
  attachments: {
    id: string;
    fileName: string;
    pageTexts: readonly string[] | null;
  }[];
}

export type IndexRow = ReturnType<typeof buildIndexRow>;

function listAttachmentTexts({attachments}: IndexSource): Passage[] {
  const fileNames = attachments.map(({id, fileName}) => ({
    text: fileName,
    attachment: {id, fileName, page: null},
  }));
  const pages = attachments.flatMap(({id, fileName, pageTexts}) =>
    (pageTexts ?? []).flatMap((pageText, index) =>
      unwrapPageText(pageText).map(text => ({
        text,
        attachment: {id, fileName, page: index + 1},
      })),
    ),
  );
  let textLength = 0;
  return [
    ...fileNames,
    ...pages.filter(
      ({text}) => (textLength += text.length) <= MAX_PAGE_TEXT_LENGTH,
    ),
  ];
}

/** Converts the UTF-16 `passageOffsets` to PostgreSQL's one-based code point positions. */
function getPassagePositions({
  tokenText,
  passageOffsets,
}: SearchDocument): number[] {
  let position = 1;
  return passageOffsets.map((offset, index) => {
    const previousText = tokenText.slice(passageOffsets[index - 1], offset);
    position += previousText.replace(LOW_SURROGATE_PATTERN, '').length;
    return position;
  });
}

function buildIndexRow(source: IndexSource) {
  const {noteId, revision, encrypted, updatedAt} = source;
  const {state} = applyOps(
    JSON.parse(source.stateJson),
    JSON.parse(source.opsJson),
  );
  const titleTokenText = joinTokens(tokenizeText(state.title));
  // Markdown can decode to a NUL character, which PostgreSQL rejects.
  const bodyText = sanitizeText(getBodyText(getBlocks(state)));
  const document = createSearchDocument(
    encrypted ? [] : [{text: bodyText}, ...listAttachmentTexts(source)],
  );
  return {
    noteId,
    revision,
    encrypted,
    updatedAt,
    version: state.version,
    tagKeys: state.tags.map(getNameKey),
    title: state.title,
    titleTokenText,
    tokenText: document.tokenText,
    lexemeText: listNoteLexemes(titleTokenText, document.tokenText).join(' '),
    passagePositions: getPassagePositions(document),
    passagesJson: JSON.stringify(document.passages),
  };
}

export default function buildIndexRows(
  sources: readonly IndexSource[],
): IndexRow[] {
  return sources.map(buildIndexRow);
}
