import type {Block, BlockFields, NoteFormat} from '../../blocks';
import {createShortId} from '../../ids';
import type {BlockOp, ClientOp, ConflictCopy, NoteState, Op} from '../../ops';
import {getPlainText} from '../../richText';
import {applyOps} from '../applyOps';
import {createNoteState, getBlocks} from '../noteState';

export function createParagraph(id: string, text = id): Block {
  return {id, type: 'paragraph', fields: {text}};
}

export function createUpdateOp(blockId: string, fields: BlockFields): BlockOp {
  return {type: 'updateBlock', blockId, fields};
}

export function createInsertOp(
  afterBlockId: string | null,
  id: string,
  text = id,
): BlockOp {
  return {type: 'insertBlock', afterBlockId, block: createParagraph(id, text)};
}

/** A note's committed state and the conflict copies saved so far. */
export class TestNote {
  state: NoteState;
  readonly conflictCopies: ConflictCopy[] = [];

  constructor(blocks: Block[], format: NoteFormat = 'rich') {
    this.state = createNoteState({title: '', format, blocks});
  }

  commitOp(
    clientId: string,
    baseVersion: number,
    op: Op,
    properties: Partial<ClientOp> = {},
  ): void {
    const result = applyOps(this.state, [
      {id: createShortId(), clientId, baseVersion, op, ...properties},
    ]);
    // The state is stored and sent as JSON.
    this.state = JSON.parse(JSON.stringify(result.state));
    this.conflictCopies.push(...result.conflictCopies);
  }

  getBlocks(): Block[] {
    return getBlocks(this.state);
  }

  getTexts(): string[] {
    return this.getBlocks().map(block => getPlainText(block.fields.text));
  }

  getConflictTexts(): string[] {
    return this.conflictCopies.map(copy => copy.text);
  }
}
