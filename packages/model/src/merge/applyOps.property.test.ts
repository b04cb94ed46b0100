import fc from 'fast-check';
import {expect, it} from 'vitest';
import {isTextBlockType, type Block} from '../blocks';
import type {ClientOp, NoteState, Op} from '../ops';
import {getPlainText} from '../richText';
import {applyOps} from './applyOps';
import {createNoteState, getBlocks} from './noteState';
import {createParagraph, createUpdateOp, TestNote} from './testing/TestNote';

const CLIENT_COUNT = 3;
const RICH_TYPES = [
  'paragraph',
  'bulletItem',
  'orderedItem',
  'todo',
  'quote',
  'code',
] as const;
const LINE_PREFIXES = ['', '- ', '1. ', '- [ ] ', '> ', '# '];

const stepArbitrary = fc.record({
  clientIndex: fc.nat(CLIENT_COUNT - 1),
  action: fc.constantFrom(
    'append',
    'append',
    'appendLine',
    'insert',
    'delete',
    'move',
    'toggle',
    'sync',
    'sync',
  ),
  blockIndex: fc.nat(20),
  variant: fc.nat(RICH_TYPES.length - 1),
});

function findMarkers(value: unknown): string[] {
  return JSON.stringify(value).match(/mk\d+z/g) ?? [];
}

function createOp(
  view: NoteState,
  {action, blockIndex, variant},
  stepIndex: number,
): Op {
  const marker = `mk${stepIndex}z`;
  const blocks = getBlocks(view);
  const block: Block | undefined = blocks[blockIndex % blocks.length];
  const isRich = view.format === 'rich';
  if (action === 'toggle') {
    return {type: 'setFormat', format: isRich ? 'markdown' : 'rich'};
  }
  // A word after a code fence becomes the `language` field, which is not text.
  const isFenceEdit =
    action.startsWith('append') &&
    getPlainText(block?.fields.text).includes('```');
  if (
    !block ||
    action === 'insert' ||
    isFenceEdit ||
    !isTextBlockType(block.type)
  ) {
    const id = `b${stepIndex}`;
    return {
      type: 'insertBlock',
      afterBlockId: block?.id ?? null,
      block: isRich
        ? {id, type: RICH_TYPES[variant], fields: {text: marker}}
        : {
            id,
            type: 'sourceLine',
            fields: {text: LINE_PREFIXES[variant] + marker},
          },
    };
  }
  if (action === 'delete') {
    return {type: 'deleteBlock', blockId: block.id};
  }
  if (action === 'move') {
    return {
      type: 'moveBlock',
      blockId: block.id,
      afterBlockId: blocks[variant]?.id ?? null,
    };
  }
  const separator = isRich && action === 'appendLine' ? '\n' : ' ';
  return createUpdateOp(block.id, {
    text: getPlainText(block.fields.text) + separator + marker,
  });
}

it('keeps every typed word in the note or a conflict copy, unless a client saw it and deleted it', () => {
  const property = fc.property(
    fc.array(stepArbitrary, {maxLength: 40, size: 'max'}),
    steps => {
      const note = new TestNote([
        createParagraph('first'),
        createParagraph('second'),
      ]);
      const initialState = note.state;
      const opLog: ClientOp[] = [];
      const clients = Array.from({length: CLIENT_COUNT}, () => ({
        state: initialState,
        pendingOps: [] as ClientOp[],
      }));
      const expectedMarkers = new Set<string>();

      function syncClient(client: (typeof clients)[number]) {
        for (const clientOp of client.pendingOps.splice(0)) {
          note.commitOp(
            clientOp.clientId,
            clientOp.baseVersion,
            clientOp.op,
            clientOp,
          );
          opLog.push(clientOp);
        }
        client.state = note.state;
      }

      steps.forEach((step, stepIndex) => {
        const client = clients[step.clientIndex];
        if (step.action === 'sync') {
          return syncClient(client);
        }
        const view = applyOps(client.state, client.pendingOps).state;
        const op = createOp(view, step, stepIndex);
        if (op.type === 'deleteBlock') {
          findMarkers(
            getBlocks(view).find(block => block.id === op.blockId),
          ).forEach(marker => expectedMarkers.delete(marker));
        } else if (op.type === 'insertBlock' || op.type === 'updateBlock') {
          expectedMarkers.add(`mk${stepIndex}z`);
        }
        client.pendingOps.push({
          id: `op${stepIndex}`,
          clientId: `client${step.clientIndex}`,
          sequence: stepIndex,
          baseVersion: client.state.version,
          baseFormat: view.format,
          op,
        });
      });
      clients.forEach(syncClient);

      expect(findMarkers([note.getBlocks(), note.conflictCopies])).toEqual(
        expect.arrayContaining([...expectedMarkers]),
      );
      expect(applyOps(initialState, opLog).state).toEqual(note.state);
      const {size, blockCount} = note.state;
      expect(
        createNoteState({...note.state, blocks: note.getBlocks()}),
      ).toMatchObject({size, blockCount});
    },
  );
  fc.assert(property, {seed: 20270107, numRuns: 400});
});
