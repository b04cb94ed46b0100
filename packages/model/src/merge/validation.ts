import {
  isEmbedBlockType,
  isTextField,
  type Block,
  type BlockType,
  type NoteFormat,
} from '../blocks';
import {
  MAX_BLOCK_COUNT,
  MAX_BLOCK_SIZE,
  MAX_NOTE_SIZE,
  MAX_TABLE_CELL_COUNT,
} from '../limits';
import {isRichText} from '../richText';
import {countTableCells} from '../table';

const FIELD_NAME_PATTERN = /^[A-Za-z][\w:.-]{0,199}$/;
/** Matches each code unit that `JSON.stringify` can escape: controls, surrogates, `"` and `\`. */
const JSON_ESCAPE_PATTERN = /[^ !#-[\]-\ud7ff\ue000-\uffff]/;

/** An op that cannot be applied. `code` is the API's error code. */
export class OpError extends Error {
  constructor(
    readonly code: 'invalid_op' | 'limit_exceeded',
    message: string,
  ) {
    super(message);
    this.name = 'OpError';
  }
}

export function assertWithinLimit(
  quantityName: string,
  value: number,
  limit: number,
): void {
  if (value > limit) {
    throw new OpError(
      'limit_exceeded',
      `${quantityName} ${value} exceeds the limit of ${limit}`,
    );
  }
}

export function assertWithinNoteLimits(size: number, blockCount: number): void {
  assertWithinLimit('note size', size, MAX_NOTE_SIZE);
  assertWithinLimit('block count', blockCount, MAX_BLOCK_COUNT);
}

/** Returns the size of `block`. Throws `OpError` when it exceeds `MAX_BLOCK_SIZE`. */
export function getBlockSize(block: Block): number {
  const {text} = block.fields;
  // The length of the fields' JSON. Text that needs no escapes is not copied to measure it.
  const size =
    typeof text === 'string' && !JSON_ESCAPE_PATTERN.test(text)
      ? JSON.stringify({...block.fields, text: ''}).length + text.length
      : JSON.stringify(block.fields).length;
  assertWithinLimit('block size', size, MAX_BLOCK_SIZE);
  return size;
}

export function isBlockTypeOfFormat(
  type: BlockType,
  format: NoteFormat,
): boolean {
  return (
    (type === 'sourceLine') === (format === 'markdown') ||
    isEmbedBlockType(type)
  );
}

export function assertValidBlock(block: Block, format: NoteFormat): void {
  const {id, type, fields} = block;
  if (!isBlockTypeOfFormat(type, format)) {
    throw new OpError(
      'invalid_op',
      `block ${id} has type ${type}, which format ${format} does not allow`,
    );
  }
  for (const [fieldName, value] of Object.entries(fields)) {
    if (!FIELD_NAME_PATTERN.test(fieldName)) {
      throw new OpError(
        'invalid_op',
        `block ${id} has a field name that does not match ${FIELD_NAME_PATTERN}`,
      );
    }
    if (isTextField(fieldName) && !isRichText(value)) {
      throw new OpError(
        'invalid_op',
        `field ${fieldName} of block ${id} must be a string or an array of spans`,
      );
    }
  }
  if (type === 'table') {
    assertWithinLimit(
      'table cell count',
      countTableCells(block),
      MAX_TABLE_CELL_COUNT,
    );
  }
  const {text = ''} = fields;
  if (
    type === 'sourceLine' &&
    (typeof text !== 'string' || text.includes('\n'))
  ) {
    throw new OpError(
      'invalid_op',
      `field text of sourceLine ${id} must be a string without a line feed`,
    );
  }
}
