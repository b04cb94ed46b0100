import {isSafeLink} from '../../links';
import {clampInteger, type BlockContent} from '../blockContent';
import type {BlockBuilder, TextContext} from './BlockBuilder';
import {getCodeLanguage} from './code';
import {isListTag} from './elements';
import {createListState, type ListState} from './lists';
import {getMarks} from './marks';
import {getIntegerAttribute, type HtmlElement} from './parseHtml';
import type {Style, StyleSheet} from './styles';

/** Blocks that replace an element, or a checkbox that makes the text after it a to-do. */
type ElementConversion = BlockContent[] | {checked: boolean};

export interface HtmlConversionOptions {
  /** Resolves relative URLs, before `resolveImage` and `resolveLink` receive them. */
  baseUrl?: string;

  /** Returns the block for an image, or undefined to omit it. By default, http(s) images are kept. */
  resolveImage?(source: string, alt: string): BlockContent | undefined;
  /** Returns a replacement for a link's URL. A link whose final URL is unsafe keeps only its text. */
  resolveLink?(url: string): string | undefined;
  /** Converts a custom element. Returns undefined for the default conversion. */
  convertElement?(element: HtmlElement): ElementConversion | undefined;
}

export interface Context extends TextContext {
  options: HtmlConversionOptions;
  styleSheet: StyleSheet;
  builder: BlockBuilder;
  wordListCounters: Map<string, number>;
  list?: ListState;
  codeLanguage?: string;
}

export function resolveUrl(
  url: string,
  {baseUrl}: HtmlConversionOptions,
): string {
  if (baseUrl === undefined || /^[a-z][a-z\d+.-]*:/i.test(url)) {
    return url.replace(/^\/\//, 'https://');
  }
  try {
    return new URL(url, baseUrl).href;
  } catch {
    return url;
  }
}

function getLink(
  {name, attributes}: HtmlElement,
  options: HtmlConversionOptions,
): string | undefined {
  if (name !== 'a' || !attributes.href) {
    return undefined;
  }
  const url = resolveUrl(attributes.href.trim(), options);
  const link = options.resolveLink?.(url) ?? url;
  return isSafeLink(link) ? link : undefined;
}

function getHeadingLevel(element: HtmlElement): number | undefined {
  if (/^h[1-6]$/.test(element.name)) {
    return Number(element.name.slice(1));
  }
  return element.attributes.role === 'heading'
    ? clampInteger(getIntegerAttribute(element, 'aria-level') ?? 2, 1, 6)
    : undefined;
}

export function createChildContext(
  element: HtmlElement,
  style: Style,
  parent: Context,
): Context {
  const link = getLink(element, parent.options);
  const whiteSpace = style['white-space'];
  return {
    ...parent,
    ancestors:
      element.name === 'blockquote'
        ? [...parent.ancestors, 'quote']
        : parent.ancestors,
    marks: getMarks(
      element,
      style,
      link ? {...parent.marks, link} : parent.marks,
    ),
    headingLevel: getHeadingLevel(element) ?? parent.headingLevel,
    preservesWhitespace: whiteSpace
      ? /^(?:pre|break-spaces)/.test(whiteSpace)
      : parent.preservesWhitespace,
    codeLanguage: getCodeLanguage(element) ?? parent.codeLanguage,
    ...(isListTag(element.name) && {
      list: createListState(element, style),
      // Google Docs and Apple Notes nest a list directly in a list, not in its item.
      ancestors: parent.list ? [...parent.ancestors, 'item'] : parent.ancestors,
    }),
  };
}
