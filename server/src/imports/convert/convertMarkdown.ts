import {parseBody} from '../../notes/parseBody';
import type {ConversionInput, ConvertedNote} from './conversion';
import {extractFrontMatter} from './frontMatter';
import {replaceProse, rewriteLinks} from './markdownLinks';

const HASHTAG = /(?<=^|\s)#[\p{L}\p{M}\p{N}\p{Extended_Pictographic}_/-]+/gu;
/** As in Obsidian, `#12` is not a tag. */
const NON_NUMERIC = /[^#\d_/-]/;
const HTML_TAG = /<[^<>]*>/g;

function listHashtags(source: string): string[] {
  const hashtags = new Set<string>();
  replaceProse(source, text => {
    text
      .replace(HTML_TAG, '')
      .match(HASHTAG)
      ?.forEach(hashtag => hashtags.add(hashtag));
    return text;
  });
  return [...hashtags]
    .filter(hashtag => NON_NUMERIC.test(hashtag))
    .map(hashtag => hashtag.slice(1));
}

export function convertMarkdown({
  text,
  properties,
  findTarget,
}: ConversionInput): ConvertedNote {
  const {source, properties: frontMatter} = extractFrontMatter(text);
  return {
    ...properties,
    ...frontMatter,
    // An app that stores tags apart from the text, as Joplin does, has no hashtags.
    tags: [
      ...(frontMatter.tags ?? []),
      ...(properties.tags ?? listHashtags(source)),
    ],
    format: 'markdown',
    blocks: parseBody('markdown', rewriteLinks(source, findTarget)),
  };
}
