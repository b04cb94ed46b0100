import {
  getNumberField,
  getStringField,
  isEmbedBlockType,
  type Block,
} from '@inkleaf/model/blocks';
import {MAX_INDENT} from '@inkleaf/model/limits';
import {getPlainText} from '@inkleaf/model/richText';
import {readTable} from '@inkleaf/model/table';
import {minMax} from '@tiptap/core';
import {getEmbedTitle} from '../shared/embedElements';

function formatBlock(block: Block, itemNumber: number): string {
  const text = getPlainText(block.fields.text);
  switch (block.type) {
    case 'bulletItem':
      return `- ${text}`;
    case 'orderedItem':
      return `${itemNumber}. ${text}`;
    case 'todo':
      return `- [${block.fields.done ? 'x' : ' '}] ${text}`;
    case 'divider':
      return '---';
    case 'table':
      return readTable(block)
        .rows.map(row => row.cells.map(getPlainText).join('\t'))
        .join('\n');
    default:
      return isEmbedBlockType(block.type)
        ? (getStringField(block, 'url') ?? getEmbedTitle(block, {}))
        : text;
  }
}

/** Returns the clipboard's text: list markers and tab-separated cells, and no Markdown escapes. */
export function formatPlainText(blocks: readonly Block[]): string {
  const itemNumbers: number[] = [];
  return blocks
    .map(block => {
      const indent = minMax(getNumberField(block, 'indent'), 0, MAX_INDENT);
      const itemNumber =
        block.type === 'orderedItem'
          ? (getNumberField(block, 'start') ?? (itemNumbers[indent] ?? 0) + 1)
          : 0;
      itemNumbers.splice(indent);
      itemNumbers[indent] = itemNumber;
      return '    '.repeat(indent) + formatBlock(block, itemNumber);
    })
    .join('\n');
}
