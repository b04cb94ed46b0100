import type {Block} from '../blocks';
import {MAX_INDENT} from '../limits';
import {
  assignBlockIds,
  clampInteger,
  createContent,
  createImageContent,
  type BlockContent,
} from './blockContent';
import {BlockBuilder} from './html/BlockBuilder';
import {isCodeBlock, readCodeBlock} from './html/code';
import {
  createChildContext,
  resolveUrl,
  type Context,
  type HtmlConversionOptions,
} from './html/context';
import {BLOCK_ELEMENTS, DISCARDED_ELEMENTS} from './html/elements';
import {getEmojiText, getImageSource, isInvisibleImage} from './html/images';
import {
  getCheckboxState,
  isWordMarker,
  takeListMarker,
  takeWordListMarker,
  type ListMarker,
} from './html/lists';
import {
  getClassNames,
  parseHtml,
  type HtmlElement,
  type HtmlNode,
} from './html/parseHtml';
import {getStyle, isHidden, readStyleSheet, type Style} from './html/styles';
import {findDataTable, readGrid} from './html/tables';
import {removeByteOrderMark} from './markdown/syntax';
import type {ContainerKind} from './nesting';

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
    isHidden(element, style) ||
    // Word for the web ends each paragraph with a space in an `EOP` element.
    getClassNames(element).includes('EOP') ||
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
