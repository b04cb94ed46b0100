import type {Block} from '@inkleaf/model/blocks';
import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';

export default function parseMarkdown(blocks: readonly Block[]): Block[] {
  return convertBlocks(blocks, 'rich');
}
