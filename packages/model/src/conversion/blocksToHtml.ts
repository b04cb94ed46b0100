import type {Env} from 'markdown-it';
import {getStringField, isEmbedBlockType, type Block} from '../blocks';
import {getPlainText, getSpans, MARK_NAMES, type Span} from '../richText';
import {readTable} from '../table';
import {getHeadingLevel} from './blockContent';
import {convertBlocks} from './convertBlocks';
import {MARK_ELEMENTS} from './html/elements';
import {
  escapeHtml,
  renderCheckbox,
  renderEmbed,
  renderLink,
  TASK_ITEM_START_TAG,
  type HtmlRenderOptions,
} from './html/renderElements';
import {sanitizeHtml} from './html/sanitizeHtml';
import {collectLinkDefinitions, markdownParser} from './markdown/parser';
import {resolveNesting, type Container, type ItemContainer} from './nesting';

function renderSpan(span: Span, options: HtmlRenderOptions): string {
  const textHtml = escapeHtml(span.text)
    .replace(/\n/g, '<br>')
    .replace(/ {2}/g, '&nbsp; ');
  const markedHtml = MARK_NAMES.filter(name => span[name]).reduceRight(
    (html, name) => `<${MARK_ELEMENTS[name]}>${html}</${MARK_ELEMENTS[name]}>`,
    textHtml,
  );
  return renderLink(markedHtml, span.link, options);
}

function renderRichText(value: unknown, options: HtmlRenderOptions): string {
  return getSpans(value)
    .map(span => renderSpan(span, options))
    .join('');
}

function renderTable(block: Block, options: HtmlRenderOptions): string {
  const {columns, rows} = readTable(block);
  const [headerRow = '', ...bodyRows] = rows.map(({cells}, rowIndex) => {
    const name = rowIndex === 0 ? 'th' : 'td';
    const cellElements = cells.map((cell, columnIndex) => {
      const alignment = columns[columnIndex]?.alignment;
      const attribute = alignment ? ` align="${alignment}"` : '';
      return `<${name}${attribute}>${renderRichText(cell, options)}</${name}>`;
    });
    return `<tr>${cellElements.join('')}</tr>`;
  });
  return `<table><thead>${headerRow}</thead><tbody>${bodyRows.join('')}</tbody></table>`;
}

function renderCode(block: Block): string {
  const language = getStringField(block, 'language')?.match(/^[\w+#.-]+/)?.[0];
  const attribute = language ? ` class="language-${language}"` : '';
  return `<pre><code${attribute}>${escapeHtml(getPlainText(block.fields.text))}</code></pre>`;
}

function renderContent(
  block: Block,
  options: HtmlRenderOptions,
  env: Env,
): string {
  const {text, done} = block.fields;
  switch (block.type) {
    case 'heading': {
      const name = `h${getHeadingLevel(block)}`;
      return `<${name}>${renderRichText(text, options)}</${name}>`;
    }
    case 'bulletItem':
    case 'orderedItem':
      return renderRichText(text, options);
    case 'todo':
      return `${renderCheckbox(done === true)} ${renderRichText(text, options)}`;
    case 'code':
      return renderCode(block);
    case 'table':
      return renderTable(block, options);
    case 'divider':
      return '<hr>';
    case 'rawMarkdown':
      return sanitizeHtml(
        markdownParser.render(getPlainText(text), env),
        options,
      );
    default:
      return isEmbedBlockType(block.type)
        ? renderEmbed(block, options)
        : `<p>${renderRichText(text, options) || '<br>'}</p>`;
  }
}

function renderItemStartTag({block}: ItemContainer): string {
  return block?.type === 'todo' ? TASK_ITEM_START_TAG : '<li>';
}

/** A raw list item is rendered with a list of its own. */
function isRenderedItem(
  container: Container | undefined,
): container is ItemContainer {
  return container?.kind === 'item' && container.block?.type !== 'rawMarkdown';
}

function getContainerTags(container: Container): [start: string, end: string] {
  if (container.kind === 'quote') {
    return ['<blockquote>', '</blockquote>'];
  }
  if (!isRenderedItem(container)) {
    return ['', ''];
  }
  const {number} = container;
  return number === undefined
    ? [`<ul>${renderItemStartTag(container)}`, '</li></ul>']
    : [number === 1 ? '<ol><li>' : `<ol start="${number}"><li>`, '</li></ol>'];
}

/** Closes and opens containers between two blocks, keeping sibling items in one list. */
function renderTransition(
  closed: readonly Container[],
  opened: readonly Container[],
): string {
  const endTags = closed.map(container => getContainerTags(container)[1]);
  const startTags = opened.map(container => getContainerTags(container)[0]);
  const [previousItem, nextItem] = [closed[0], opened[0]];
  if (
    isRenderedItem(previousItem) &&
    isRenderedItem(nextItem) &&
    previousItem.restartCount === nextItem.restartCount
  ) {
    endTags[0] = '</li>';
    startTags[0] = renderItemStartTag(nextItem);
  }
  return [...endTags.reverse(), ...startTags].join('');
}

/** Renders the blocks of a note in either format as HTML that cannot run script. */
export function convertBlocksToHtml(
  blocks: readonly Block[],
  options: HtmlRenderOptions = {},
): string {
  const richBlocks = convertBlocks(blocks, 'rich');
  const env = collectLinkDefinitions(richBlocks);
  let html = '';
  let openContainers: readonly Container[] = [];
  for (const {block, containers, sharedCount} of resolveNesting(richBlocks)) {
    html += renderTransition(
      openContainers.slice(sharedCount),
      containers.slice(sharedCount),
    );
    html += renderContent(block, options, env);
    openContainers = containers;
  }
  return html + renderTransition(openContainers, []);
}
