import {isEmbedBlockType, type Block} from '../blocks';
import {getPlainText} from '../richText';
import {assignBlockIds} from './blockContent';
import {formatEmbedReference, parseEmbedReference} from './embedReference';

/** Returns the blocks of a Markdown note. The CR of a CRLF stays at the end of its line's text. */
export function createSourceBlocks(source: string): Block[] {
  return assignBlockIds(
    source
      .split('\n')
      .map(
        text =>
          parseEmbedReference(text) ?? {type: 'sourceLine', fields: {text}},
      ),
  );
}

export function getSourceLine(block: Block): string {
  return isEmbedBlockType(block.type)
    ? formatEmbedReference(block)
    : getPlainText(block.fields.text);
}

/** The exact inverse of `createSourceBlocks`. */
export function getMarkdownSource(blocks: readonly Block[]): string {
  return blocks.map(getSourceLine).join('\n');
}
