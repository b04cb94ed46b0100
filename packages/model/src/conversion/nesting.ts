import type {BlockType} from '../blocks';
import {MAX_INDENT} from '../limits';
import {getPlainText} from '../richText';
import {clampInteger, createContent, type BlockContent} from './blockContent';

/** CommonMark allows nine digits in a list marker. */
const MAX_ITEM_NUMBER = 999_999_999;

export interface ItemContainer {
  kind: 'item';
  /** Absent on a placeholder, which stands in for the missing parent of an indented item. */
  block?: BlockContent;
  /** Present on an ordered item. */
  number?: number;
  /** The number that the item would have without its `start`. */
  impliedNumber?: number;
  /** How often the numbering has restarted in this run of ordered siblings. */
  restartCount?: number;
}

export type Container = ItemContainer | {kind: 'quote'};
export type ContainerKind = Container['kind'];

export interface NestedBlock<Content = BlockContent> {
  block: Content;
  /** Outermost first. The last container of a list item or a quote is its own. */
  containers: readonly Container[];
  /** How many of `containers` also enclose the previous block. */
  sharedCount: number;
}

export function isListItemType(type: BlockType): boolean {
  return type === 'bulletItem' || type === 'orderedItem' || type === 'todo';
}

/** Returns the list marker, with its space, of a `rawMarkdown` block that holds a list item. */
export function getRawItemMarker(block: BlockContent): string | undefined {
  return block.type === 'rawMarkdown'
    ? /^(?:[-+*]|\d{1,9}[.)]) /.exec(getPlainText(block.fields.text))?.[0]
    : undefined;
}

export function isListItem(block: BlockContent): boolean {
  return isListItemType(block.type) || getRawItemMarker(block) !== undefined;
}

function getDepth(value: unknown): number {
  return typeof value === 'number' ? clampInteger(value, 0, MAX_INDENT) : 0;
}

function createItem(block: BlockContent, sibling?: Container): ItemContainer {
  if (block.type !== 'orderedItem') {
    return {kind: 'item', block};
  }
  const start =
    typeof block.fields.start === 'number' ? block.fields.start : undefined;
  const {number, restartCount = 0} = sibling?.kind === 'item' ? sibling : {};
  const impliedNumber = (number ?? 0) + 1;
  const isRestart = start !== undefined && number !== undefined;
  return {
    kind: 'item',
    block,
    number: clampInteger(start ?? impliedNumber, 0, MAX_ITEM_NUMBER),
    impliedNumber,
    restartCount: restartCount + Number(isRestart),
  };
}

function nestBlock<Content extends BlockContent>(
  block: Content,
  openContainers: readonly Container[],
): NestedBlock<Content> {
  const missingCounts = {
    item: getDepth(block.fields.indent),
    quote: getDepth(block.fields.quoteDepth) + Number(block.type === 'quote'),
  };
  const containers: Container[] = [];
  for (const container of openContainers) {
    if (missingCounts[container.kind] === 0) {
      break;
    }
    missingCounts[container.kind]--;
    containers.push(container);
  }
  const sharedCount = containers.length;
  for (let count = 0; count < missingCounts.quote; count++) {
    containers.push({kind: 'quote'});
  }
  if (isListItem(block)) {
    for (let count = 0; count < missingCounts.item; count++) {
      containers.push({kind: 'item'});
    }
    const sibling =
      containers.length === sharedCount
        ? openContainers[sharedCount]
        : undefined;
    containers.push(createItem(block, sibling));
  }
  return {block, containers, sharedCount};
}

/** Derives the tree of quotes and list items that `indent` and `quoteDepth` describe. */
export function resolveNesting<Content extends BlockContent>(
  blocks: readonly Content[],
): NestedBlock<Content>[] {
  const nestedBlocks: NestedBlock<Content>[] = [];
  for (const block of blocks) {
    nestedBlocks.push(nestBlock(block, nestedBlocks.at(-1)?.containers ?? []));
  }
  return nestedBlocks;
}

/** The inverse of `resolveNesting`: records the enclosing containers in the block's fields. */
export function applyNesting(
  {type, fields}: BlockContent,
  ancestors: readonly ContainerKind[],
): BlockContent {
  const isQuote = type === 'paragraph' && ancestors.at(-1) === 'quote';
  const indent = ancestors.filter(kind => kind === 'item').length;
  const quoteDepth = ancestors.length - indent - Number(isQuote);
  return createContent(isQuote ? 'quote' : type, {
    ...fields,
    indent: Math.min(indent, MAX_INDENT) || undefined,
    quoteDepth: Math.min(quoteDepth, MAX_INDENT) || undefined,
  });
}
