import type {Block} from '../blocks';
import {convertBlocks} from './convertBlocks';
import {splitLines} from './markdown/syntax';
import {createSourceBlocks} from './sourceBlocks';

/** Converts Markdown source to rich blocks with new ids. */
export function convertMarkdownToBlocks(source: string): Block[] {
  return convertBlocks(
    createSourceBlocks(splitLines(source).join('\n')),
    'rich',
  );
}
