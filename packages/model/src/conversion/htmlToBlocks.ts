import type {Block} from '../blocks';
import {MAX_INDENT} from '../limits';
import {isSafeLink} from '../links';
import {
  assignBlockIds,
  clampInteger,
  createContent,
  createImageContent,
  type BlockContent,
} from './blockContent';
import {BlockBuilder, type TextContext} from './html/BlockBuilder';
import {getCodeLanguage, isCodeBlock, readCodeBlock} from './html/code';
import {BLOCK_ELEMENTS, DISCARDED_ELEMENTS} from './html/elements';
import {getEmojiText, getImageSource, isInvisibleImage} from './html/images';
import {
  createListState,
  getCheckboxState,
  isWordMarker,
  takeListMarker,
  takeWordListMarker,
  type ListMarker,
  type ListState,
} from './html/lists';
import {getMarks} from './html/marks';
import {
  getIntegerAttribute,
  parseHtml,
  type HtmlElement,
  type HtmlNode,
} from './html/parseHtml';
import {
  getStyle,
  isHidden,
  readStyleSheet,
  type Style,
  type StyleSheet,
} from './html/styles';
import {findDataTable, readGrid} from './html/tables';
import {removeByteOrderMark} from './markdown/syntax';
import type {ContainerKind} from './nesting';

/** Blocks that replace an element, or a checkbox that makes the text after it a to-do. */
export type ElementConversion = BlockContent[] | {checked: boolean};

export interface HtmlConversionOptions {
  /** Resolves relative URLs, before `resolveImage` and `resolveLink` receive them. */
  baseUrl?: string;
  /** Converts hidden elements too, such as an article body that a script would reveal. */
  includeHidden?: boolean;
  /** Returns the block for an image, or undefined to omit it. By default, http(s) images are kept. */
  resolveImage?(source: string, alt: string): BlockContent | undefined;
  /** Returns a replacement for a link's URL. A link whose final URL is unsafe keeps only its text. */
  resolveLink?(url: string): string | undefined;
  /** Converts a custom element. Returns undefined for the default conversion. */
  convertElement?(element: HtmlElement): ElementConversion | undefined;
}

interface Context extends TextContext {
  options: HtmlConversionOptions;
  styleSheet: StyleSheet;
  builder: BlockBuilder;
  wordListCounters: Map<string, number>;
  list?: ListState;
  codeLanguage?: string;
}

function resolveUrl(url: string, {baseUrl}: HtmlConversionOptions): string {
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

function createChildContext(
  element: HtmlElement,
  style: Style,
  parent: Context,
): Context {
  const link = getLink(element, parent.options);
  const whiteSpace = style['white-space'];
  const isList = element.name === 'ul' || element.name === 'ol';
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
    ...(isList && {
      list: createListState(element, style),
      // Google Docs and Apple Notes nest a list directly in a list, not in its item.
      ancestors: parent.list ? [...parent.ancestors, 'item'] : parent.ancestors,
    }),
  };
}

function readImage(element: HtmlElement, style: Style, context: Context): void {
  const {builder, options} = context;
  const emojiText = getEmojiText(element);
  const source = getImageSource(element);
  const isCheckboxIcon =
    element.attributes['aria-roledescription'] === 'checkbox';
  if (emojiText) {
    builder.addText(emojiText, context);
  } else if (source && !isCheckboxIcon && !isInvisibleImage(element, style)) {
    const {resolveImage = createExternalImage} = options;
    const image = resolveImage(
      resolveUrl(source, options),
      element.attributes.alt?.trim() ?? '',
    );
    builder.addBlocks(image ? [image] : [], context);
  }
}

function createExternalImage(
  url: string,
  alt: string,
): BlockContent | undefined {
  return /^(?:https?:\/\/|inkleaf:\/\/attachment\/)/i.test(url)
    ? createImageContent(url, alt)
    : undefined;
}

function readListItem(
  element: HtmlElement,
  marker: ListMarker,
  context: Context,
): void {
  const indent = context.ancestors.filter(kind => kind === 'item').length;
  const missingCount = clampInteger(
    (marker.level ?? 1) - 1 - indent,
    0,
    MAX_INDENT,
  );
  const ancestors = [
    ...context.ancestors,
    ...Array<ContainerKind>(missingCount).fill('item'),
  ];
  context.builder.startListItem(marker, ancestors);
  readNodes(element.children, {
    ...context,
    ancestors: [...ancestors, 'item'],
    list: undefined,
  });
  context.builder.endListItem();
}

function readTableElement(element: HtmlElement, context: Context): void {
  const dataTable = findDataTable(element);
  readNodes(dataTable?.outerNodes ?? element.children, context);
  if (dataTable) {
    const contents = readGrid(dataTable.grid, cell => {
      const builder = new BlockBuilder();
      readElement(cell, {...context, builder, ancestors: [], list: undefined});
      return builder.getContents();
    });
    context.builder.addBlocks(contents, context);
  }
}

function takeMarker(
  element: HtmlElement,
  style: Style,
  context: Context,
): ListMarker | undefined {
  if (element.name === 'li') {
    return takeListMarker(element, style, context.list);
  }
  return context.headingLevel
    ? undefined
    : takeWordListMarker(element, style, context.wordListCounters);
}

function readBlockElement(
  element: HtmlElement,
  style: Style,
  context: Context,
): void {
  const {builder} = context;
  const marker = takeMarker(element, style, context);
  builder.endBlock();
  if (marker) {
    readListItem(element, marker, context);
  } else if (element.name === 'hr') {
    builder.addBlocks([createContent('divider')], context);
  } else if (element.name === 'table') {
    readTableElement(element, context);
  } else if (isCodeBlock(element, style)) {
    builder.addBlocks(readCodeBlock(element, context.codeLanguage), context);
  } else {
    readNodes(element.children, context);
  }
  builder.endBlock();
}

function isOmitted(
  element: HtmlElement,
  style: Style,
  context: Context,
): boolean {
  return (
    DISCARDED_ELEMENTS.has(element.name) ||
    (!context.options.includeHidden && isHidden(element, style)) ||
    // A numbered heading keeps its number as text.
    (isWordMarker(style) && !context.headingLevel)
  );
}

function readElement(element: HtmlElement, parentContext: Context): void {
  const {builder, options, styleSheet} = parentContext;
  const conversion = options.convertElement?.(element);
  if (Array.isArray(conversion)) {
    builder.addBlocks(conversion, parentContext);
    return;
  }
  const style = getStyle(element, styleSheet);
  if (isOmitted(element, style, parentContext)) {
    return;
  }
  const context = createChildContext(element, style, parentContext);
  const checkboxState = conversion?.checked ?? getCheckboxState(element);
  if (checkboxState !== undefined) {
    builder.addCheckbox(checkboxState, context);
  }
  if (element.name === 'br') {
    builder.addLineBreak(context);
  } else if (element.name === 'img') {
    readImage(element, style, context);
  } else if (BLOCK_ELEMENTS.has(element.name) && checkboxState === undefined) {
    readBlockElement(element, style, context);
  } else {
    readNodes(element.children, context);
  }
}

function readNodes(nodes: readonly HtmlNode[], context: Context): void {
  for (const node of nodes) {
    if (typeof node === 'string') {
      context.builder.addText(node, context);
    } else {
      readElement(node, context);
    }
  }
}

/**
 * Converts pasted, mailed, clipped or imported HTML to rich blocks with new ids. The block schema
 * is the allow-list: nothing else in `html` reaches the note.
 */
export function convertHtmlToBlocks(
  html: string,
  options: HtmlConversionOptions = {},
): Block[] {
  const root = parseHtml(removeByteOrderMark(html));
  const builder = new BlockBuilder();
  readNodes(root.children, {
    options,
    builder,
    styleSheet: readStyleSheet(root),
    wordListCounters: new Map(),
    ancestors: [],
    marks: {},
  });
  return assignBlockIds(builder.getContents());
}
