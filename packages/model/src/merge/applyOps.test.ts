import {describe, expect, it} from 'vitest';
import type {Block} from '../blocks';
import {MAX_BLOCK_SIZE, MAX_TITLE_LENGTH} from '../limits';
import {createTable, createTableFields, readTable} from '../table';
import {applyOps} from './applyOps';
import {
  createInsertOp,
  createParagraph,
  createUpdateOp,
  TestNote,
} from './testing/TestNote';

function createNote(...blockIds: string[]) {
  return new TestNote(blockIds.map(id => createParagraph(id)));
}

const TABLE: Block = {
  id: 't',
  type: 'table',
  fields: createTableFields(
    createTable([
      ['a', 'b'],
      ['c', 'd'],
    ]),
  ),
};

describe('concurrent edits of one block', () => {
  it('keeps the later text and saves the earlier as a conflict copy', () => {
    const note = createNote('a');
    note.commitOp('A', 0, createUpdateOp('a', {text: 'red'}));
    note.commitOp('B', 0, createUpdateOp('a', {text: 'blue'}));
    expect(note.getTexts()).toEqual(['blue']);
    expect(note.conflictCopies).toMatchObject([
      {
        text: 'red',
        blockId: 'a',
        version: 2,
        sourceVersion: 1,
        sourceClientId: 'A',
      },
    ]);
  });

  it('saves no copy for identical text, own consecutive ops or text that the author saw', () => {
    const note = createNote('a');
    note.commitOp('A', 0, createUpdateOp('a', {text: 'same'}));
    note.commitOp('B', 0, createUpdateOp('a', {text: 'same'}));
    note.commitOp('B', 0, createUpdateOp('a', {text: 'same, longer'}));
    note.commitOp('A', 3, createUpdateOp('a', {text: 'final'}));
    expect(note.getTexts()).toEqual(['final']);
    expect(note.conflictCopies).toEqual([]);
  });

  it('saves no copy of an uncommitted op that the editor showed', () => {
    const note = createNote('a');
    note.commitOp('A', 0, createUpdateOp('a', {text: 'one'}), {sequence: 1});
    note.commitOp('B', 0, createUpdateOp('a', {text: 'one two'}), {
      observedSequences: {A: 1},
    });
    expect(note.conflictCopies).toEqual([]);
  });

  it('merges a tick with a text edit', () => {
    const note = new TestNote([
      {id: 'a', type: 'todo', fields: {text: 'milk'}},
    ]);
    note.commitOp('A', 0, createUpdateOp('a', {text: 'oat milk'}));
    note.commitOp('B', 0, createUpdateOp('a', {done: true}));
    expect(note.getBlocks()[0].fields).toEqual({text: 'oat milk', done: true});
    expect(note.conflictCopies).toEqual([]);
  });

  it('merges a move with a text edit', () => {
    const note = createNote('a', 'b');
    note.commitOp('A', 0, {type: 'moveBlock', blockId: 'a', afterBlockId: 'b'});
    note.commitOp('B', 0, createUpdateOp('a', {text: 'edited'}));
    expect(note.getTexts()).toEqual(['b', 'edited']);
    expect(note.conflictCopies).toEqual([]);
  });

  it('merges edits of two table cells', () => {
    const note = new TestNote([TABLE]);
    note.commitOp('A', 0, createUpdateOp('t', {'cell:r0:c0': 'A'}));
    note.commitOp('B', 0, createUpdateOp('t', {'cell:r1:c1': 'B'}));
    expect(readTable(note.getBlocks()[0]).rows.map(row => row.cells)).toEqual([
      ['A', 'b'],
      ['c', 'B'],
    ]);
    expect(note.conflictCopies).toEqual([]);
  });

  it('saves the earlier of two concurrent titles', () => {
    const note = createNote();
    note.commitOp('A', 0, {type: 'setTitle', title: 'Plan'});
    note.commitOp('B', 0, {type: 'setTitle', title: 'Agenda'});
    expect(note.state.title).toBe('Agenda');
    expect(note.conflictCopies).toMatchObject([
      {fieldName: 'title', text: 'Plan'},
    ]);
  });
});

describe('an edit that meets a delete', () => {
  it('is a conflict copy when the delete is later', () => {
    const note = createNote('a');
    note.commitOp('A', 0, createUpdateOp('a', {text: 'edited'}));
    note.commitOp('B', 0, {type: 'deleteBlock', blockId: 'a'});
    expect(note.getTexts()).toEqual([]);
    expect(note.getConflictTexts()).toEqual(['edited']);
  });

  it('restores the block at its position when the edit is later', () => {
    const note = createNote('a', 'b', 'c');
    note.commitOp('A', 0, {type: 'deleteBlock', blockId: 'b'});
    note.commitOp('B', 0, createUpdateOp('b', {text: 'edited'}));
    expect(note.getTexts()).toEqual(['a', 'edited', 'c']);
  });

  it.each([true, false])(
    'is a conflict copy in a deleted table row (edit first: %s)',
    isEditFirst => {
      const note = new TestNote([TABLE]);
      const ops = [
        createUpdateOp('t', {'cell:r1:c0': 'edited'}),
        createUpdateOp('t', {
          'row:r1': null,
          'cell:r1:c0': null,
          'cell:r1:c1': null,
        }),
      ];
      (isEditFirst ? ops : ops.reverse()).forEach((op, index) =>
        note.commitOp(`client${index}`, 0, op),
      );
      expect(readTable(note.getBlocks()[0]).rows).toHaveLength(1);
      expect(note.getConflictTexts()).toEqual(['edited']);
    },
  );

  it('leaves no deleted text in the state', () => {
    const note = new TestNote([createParagraph('a', 'confidential')]);
    note.commitOp('A', 0, {type: 'deleteBlock', blockId: 'a'});
    expect(JSON.stringify(note.state)).not.toContain('confidential');
  });
});

describe('insertions', () => {
  it('uses a deleted block as an anchor', () => {
    const note = createNote('a', 'b', 'c');
    note.commitOp('A', 0, {type: 'deleteBlock', blockId: 'b'});
    note.commitOp('B', 0, createInsertOp('b', 'x'));
    expect(note.getTexts()).toEqual(['a', 'x', 'c']);
  });

  it('does not interleave two runs at one position', () => {
    const note = createNote('start', 'end');
    note.commitOp('A', 0, createInsertOp('start', 'a1'));
    note.commitOp('B', 0, createInsertOp('start', 'b1'));
    note.commitOp('A', 0, createInsertOp('a1', 'a2'));
    note.commitOp('B', 0, createInsertOp('b1', 'b2'));
    expect(note.getTexts()).toEqual(['start', 'a1', 'a2', 'b1', 'b2', 'end']);
  });

  it('applies a split as one version', () => {
    const note = new TestNote([createParagraph('a', 'tea rice')]);
    note.commitOp('A', 0, {
      type: 'group',
      ops: [createUpdateOp('a', {text: 'tea'}), createInsertOp('a', 'rice')],
    });
    expect(note.getTexts()).toEqual(['tea', 'rice']);
    expect(note.state.version).toBe(1);
  });
});

describe('setFormat', () => {
  const todo: Block = {
    id: 'a',
    type: 'todo',
    fields: {text: 'milk', assigneeId: 'user', dueDate: '2027-01-08'},
  };

  it('keeps block ids and non-text fields, and repeating it changes no block', () => {
    const note = new TestNote([todo]);
    note.commitOp('A', 0, {type: 'setFormat', format: 'markdown'});
    note.commitOp('B', 0, {type: 'setFormat', format: 'markdown'});
    expect(note.getBlocks()).toEqual([
      {
        id: 'a',
        type: 'sourceLine',
        fields: {...todo.fields, text: '- [ ] milk'},
      },
    ]);
    note.commitOp('A', 2, {type: 'setFormat', format: 'rich'});
    expect(note.getBlocks()).toEqual([todo]);
  });

  it('converts an op that was written for the previous format', () => {
    const note = new TestNote([todo]);
    note.commitOp('A', 0, {type: 'setFormat', format: 'markdown'});
    note.commitOp('B', 0, createUpdateOp('a', {text: 'oat milk', done: true}));
    expect(note.getTexts()).toEqual(['- [x] oat milk']);
  });

  it('overwrites no other line with the further lines of a converted op', () => {
    const note = createNote('a', 'b');
    note.commitOp('A', 0, {type: 'setFormat', format: 'markdown'});
    note.commitOp(
      'A',
      1,
      createUpdateOp(note.getBlocks()[1].id, {text: 'typed'}),
    );
    note.commitOp('B', 0, createUpdateOp('a', {text: 'one\ntwo'}));
    expect(note.getTexts().slice(1)).toEqual(['typed', 'two', 'b']);
  });

  it('saves a table cell that was written for the previous format', () => {
    const note = new TestNote([TABLE]);
    note.commitOp('A', 0, {type: 'setFormat', format: 'markdown'});
    note.commitOp('B', 0, createUpdateOp('t', {'cell:r1:c1': 'edited'}));
    expect(note.getConflictTexts()).toEqual(['edited']);
  });
});

it('applies a retried op once', () => {
  const note = createNote('a');
  note.commitOp('A', 0, createUpdateOp('a', {text: 'one'}), {sequence: 1});
  note.commitOp('A', 0, createUpdateOp('a', {text: 'one two'}), {sequence: 2});
  note.commitOp('A', 0, createUpdateOp('a', {text: 'one'}), {sequence: 1});
  expect(note.getTexts()).toEqual(['one two']);
  expect(note.state.version).toBe(2);
});

it('matches tags whatever their case or spacing', () => {
  const note = createNote();
  note.commitOp('A', 0, {type: 'addTag', tag: ' Road  map '});
  note.commitOp('B', 0, {type: 'addTag', tag: 'road map'});
  expect(note.state.tags).toEqual(['Road map']);
  note.commitOp('B', 2, {type: 'removeTag', tag: 'ROAD MAP'});
  expect(note.state.tags).toEqual([]);
});

it.each([
  [
    'limit_exceeded',
    0,
    createUpdateOp('a', {text: 'x'.repeat(MAX_BLOCK_SIZE)}),
  ],
  [
    'limit_exceeded',
    0,
    {type: 'setTitle', title: 'x'.repeat(MAX_TITLE_LENGTH + 1)},
  ],
  ['invalid_op', 0, createUpdateOp('a', {text: 42})],
  ['invalid_op', 0, createUpdateOp('a', JSON.parse('{"__proto__": "x"}'))],
  ['invalid_op', 1, createUpdateOp('a', {text: 'x'})],
] as const)('throws %s (case %#)', (code, baseVersion, op) => {
  const note = createNote('a');
  expect(() => note.commitOp('A', baseVersion, op)).toThrow(
    expect.objectContaining({code}),
  );
});

it('refuses a table whose rows and columns multiply beyond the cell limit', () => {
  const note = new TestNote([TABLE]);
  const axisEntries = Array.from({length: 500}, (_, index) => [
    [`row:x${index}`, index],
    [`column:x${index}`, index],
  ]);
  const op = createUpdateOp('t', Object.fromEntries(axisEntries.flat()));
  expect(() => note.commitOp('A', 0, op)).toThrow(/table cell count/);
});

it('refuses a batch that rewrites more than maxRewrittenSize, and accepts its half', () => {
  const {state} = new TestNote([createParagraph('a', 'x'.repeat(1000))]);
  const ops = Array.from({length: 10}, (_, index) => ({
    id: `op${index}`,
    clientId: 'A',
    baseVersion: 0,
    op: createUpdateOp('a', {indent: index}),
  }));
  expect(() => applyOps(state, ops, 8000)).toThrow(/rewritten blocks/);
  expect(applyOps(state, ops.slice(0, 5), 8000).state.version).toBe(5);
});
