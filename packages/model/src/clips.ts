import {createBlock, type Block} from './blocks';
import {convertTextToBlocks} from './conversion/textToBlocks';
import type {NoteContent} from './merge/noteState';
import {normalizeName, truncateText} from './names';
import {getPlainText} from './richText';

export const MAX_CLIP_URL_LENGTH = 8192;
const MAX_DERIVED_TITLE_LENGTH = 80;

/** `POST /clips`. With the `id` of an existing note, the page is added to that note. */
export interface CreateClipRequest {
  url: string;
  id?: string;
  spaceId?: string;
  folderId?: string | null;
  title?: string;
}

export const CLIP_PENDING_TEXT = 'Fetching page…';

export const CLIP_FAILURE_TEXTS = {
  unreachable: 'Could not fetch page. The site did not answer.',
  privateAddress: 'Could not fetch page. It is not on the public web.',
  notFound: 'Could not fetch page. The site says that it does not exist.',
  refused: 'Could not fetch page. The site refused, or needs a sign-in.',
  tooLarge: 'Could not fetch page. It is too large.',
  unreadable: 'Could not fetch page. It has no readable content.',
  storageFull: 'Could not fetch page. Storage full.',
} as const;

export type ClipFailure = keyof typeof CLIP_FAILURE_TEXTS;

const STATUS_TEXTS = new Set([
  CLIP_PENDING_TEXT,
  ...Object.values(CLIP_FAILURE_TEXTS),
]);

/** Returns the paragraph that stands in for the page. Once a user edits it, it is ordinary text. */
export function findClipStatusBlock(
  blocks: readonly Block[],
): Block | undefined {
  return blocks.find(
    ({fields: {text}}) => typeof text === 'string' && STATUS_TEXTS.has(text),
  );
}

export function getClipStatus(
  blocks: readonly Block[],
): 'pending' | 'failed' | undefined {
  const block = findClipStatusBlock(blocks);
  return (
    block &&
    (getPlainText(block.fields.text) === CLIP_PENDING_TEXT
      ? 'pending'
      : 'failed')
  );
}

/** CJK text has no spaces, so its punctuation also ends a URL. */
const URL_PATTERN =
  /https?:\/\/[^\s<>"“”«»\u3000-\u3004\u3008-\u301f\uff01-\uff0f\uff1a-\uff1f]+/gi;
const SCHEMELESS_URL_PATTERN =
  /^(?:[a-z\d-]{1,63}\.){1,8}[a-z]{2,24}(?::\d+)?(?:[/?#]\S*)?$/i;

function trimTrailingPunctuation(url: string): string {
  const punctuation = url.includes('(') ? ".,;:!?'" : ".,;:!?')";
  let endIndex = url.length;
  while (punctuation.includes(url.charAt(endIndex - 1))) {
    endIndex--;
  }
  return url.slice(0, endIndex);
}

/** Returns the page that shared text refers to: its only URL. Text with several is not a clip. */
export function findClipUrl(text: string): string | undefined {
  const urls = SCHEMELESS_URL_PATTERN.test(text.trim())
    ? [`https://${text.trim()}`]
    : [...new Set(text.match(URL_PATTERN)?.map(trimTrailingPunctuation))];
  return urls.length === 1
    ? urls.find(url => url.length <= MAX_CLIP_URL_LENGTH)
    : undefined;
}

/** Returns the host of `url` without `www.`. It is a clip's title until the page supplies one. */
export function getSiteName(url: string): string {
  return url.match(/^\w+:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i)?.[1] ?? url;
}

export interface SharedText {
  text: string;
  title?: string;
  /** The page to fetch, if any. */
  url?: string;
}

/** Returns the note that shared text becomes, before any page is fetched. */
export function createClipContent({
  text,
  title = '',
  url,
}: SharedText): NoteContent {
  const trimmedText = text.trim();
  if (!url) {
    const [firstLine = ''] = trimmedText.split('\n', 1);
    return {
      title:
        normalizeName(title) ||
        truncateText(normalizeName(firstLine), MAX_DERIVED_TITLE_LENGTH),
      format: 'rich',
      blocks: convertTextToBlocks(text),
    };
  }
  const isOnlyUrl = url === trimmedText || url === `https://${trimmedText}`;
  return {
    title: normalizeName(title) || getSiteName(url),
    format: 'rich',
    blocks: [
      ...(isOnlyUrl ? [] : convertTextToBlocks(trimmedText)),
      createBlock('paragraph', {text: CLIP_PENDING_TEXT}),
      createBlock('paragraph', {
        text: [{text: 'Source: '}, {text: url, link: url}],
      }),
    ],
  };
}
