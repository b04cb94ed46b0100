import {getClassNames, type HtmlElement} from './parseHtml';
import type {Style} from './styles';

const LAZY_SOURCE_ATTRIBUTES = [
  'data-src',
  'data-original',
  'data-lazy-src',
  'data-actualsrc',
];

function getLargestCandidate(sourceSet = ''): string | undefined {
  // A URL may contain commas, so only a descriptor or whitespace ends it.
  const candidates = [
    ...sourceSet.matchAll(/([^\s,]\S*)(?:\s+([\d.]+)[wx])?/g),
  ].map(([, url = '', size = '1']) => ({
    url: url.replace(/,$/, ''),
    size: Number(size),
  }));
  return candidates.sort((left, right) => right.size - left.size)[0]?.url;
}

/** Returns the URL of an `img`. With lazy loading, `src` is only a placeholder. */
export function getImageSource({attributes}: HtmlElement): string | undefined {
  const source = attributes.src?.trim();
  return [
    ...LAZY_SOURCE_ATTRIBUTES.map(name => attributes[name]?.trim()),
    getLargestCandidate(attributes['data-srcset']),
    source?.startsWith('data:') ? undefined : source,
    getLargestCandidate(attributes.srcset),
    source,
  ].find(Boolean);
}

/** True for tracking pixels and spacers. */
export function isInvisibleImage(
  {attributes}: HtmlElement,
  style: Style,
): boolean {
  return (
    !LAZY_SOURCE_ATTRIBUTES.some(name => attributes[name]) &&
    ['width', 'height'].some(name =>
      /^[01](?:px)?$/.test(style[name] ?? attributes[name] ?? ''),
    )
  );
}

/** Returns the character that an image of an emoji stands for. */
export function getEmojiText(element: HtmlElement): string | undefined {
  const isEmoji =
    'data-emoji' in element.attributes ||
    getClassNames(element).some(
      name => name === 'emoji' || name === 'wp-smiley',
    );
  return isEmoji ? element.attributes.alt : undefined;
}
