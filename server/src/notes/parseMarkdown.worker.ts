import type {Block} from '@inkleaf/model/blocks';
import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';

export default function parseMarkdown(blocksJson: string): Block[] {
  return convertBlocks(JSON.parse(blocksJson), 'rich');
}
