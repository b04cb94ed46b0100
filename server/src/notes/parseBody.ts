import type {Block, NoteFormat} from '@inkleaf/model/blocks';
import {createSourceBlocks} from '@inkleaf/model/conversion/sourceBlocks';
import {convertTextToBlocks} from '@inkleaf/model/conversion/textToBlocks';
import {MAX_BLOCK_COUNT} from '@inkleaf/model/limits';
import {assertWithinNoteLimits} from '@inkleaf/model/merge/validation';
import {attempt} from 'es-toolkit';
import {Compile} from 'typebox/compile';
import {parseJson} from '../core/json';
import {translateOpErrors} from './noteErrors';
import {BlocksSchema} from './schemas';

const blocksValidator = Compile(BlocksSchema);

/** Returns the blocks of `Note.body`. A rich body that is not the JSON of blocks is plain text. */
export function parseBody(format: NoteFormat, body: string): Block[] {
  if (format === 'rich') {
    const [, blocks] = attempt(() => parseJson(body));
    if (blocksValidator.Check(blocks)) {
      return blocks;
    }
  }
  // Refuse an oversized body before allocating a block for each of its lines.
  const lineCount = body.split('\n', MAX_BLOCK_COUNT + 1).length;
  translateOpErrors(() => assertWithinNoteLimits(body.length, lineCount));
  return format === 'rich'
    ? convertTextToBlocks(body)
    : createSourceBlocks(body);
}
