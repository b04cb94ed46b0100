import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import {createSourceBlocks} from '@inkleaf/model/conversion/sourceBlocks';
import {createTable, createTableFields} from '@inkleaf/model/table';
import {
  createParagraph,
  createTextOp,
  getConflictTexts,
  getServerTexts,
  getTexts,
  startDevicePair,
} from '@inkleaf/sync/testing/TestDevice';
import {describe, expect, it} from 'vitest';
import {insertCopy, isCopyInNote, restoreCopy} from './conflictResolution';
import {restoreContent} from './restoreContent';

describe('restoreContent', () => {
  it('brings back a deleted block and merges with a concurrent edit, as does its undo', async () => {
    const {server, first, second, noteId} = await startDevicePair([
      'one',
      'two',
      'three',
    ]);
    const session = await first.client.openNote(noteId);
    const original = session.getView();
    session.submitOps([
      createTextOp('b0', 'edited'),
      {type: 'deleteBlock', blockId: 'b1'},
    ]);
    await first.syncFully();
    first.network.setOnline(false);
    const undoRestore = restoreContent(session, original);
    await second.client.submitOps(noteId, [createTextOp('b2', 'remote')]);
    await second.syncFully();
    await first.syncFully();
    expect(getServerTexts(server, noteId)).toEqual(['one', 'two', 'remote']);

    undoRestore();
    await first.syncFully();
    expect(getServerTexts(server, noteId)).toEqual(['edited', 'remote']);
    expect(getConflictTexts(server)).toEqual([]);
  });

  it('restores the title, format and exact Markdown source, and undoes all three', async () => {
    const {server, first, noteId} = await startDevicePair(['one', 'two']);
    const session = await first.client.openNote(noteId);
    const {title, format, blocks} = session.getView();
    const version = {
      title: 'Old',
      format: 'markdown',
      blocks: createSourceBlocks('*  item\n\n\nend '),
    };
    const undoRestore = restoreContent(session, version);
    await first.syncFully();
    expect(session.getView()).toMatchObject(version);

    undoRestore();
    await first.syncFully();
    expect(session.getView()).toMatchObject({title, format, blocks});
    expect(getConflictTexts(server)).toEqual([]);
  });
});

describe('conflict resolution', () => {
  const todo = {
    id: 'a',
    type: 'todo',
    fields: {text: 'blue', dueDate: '2027-01-12'},
  };
  const rich = {
    title: 'Plan',
    format: 'rich',
    blocks: [todo, createParagraph('b', 'end')],
  };
  const markdown = {
    ...rich,
    format: 'markdown',
    blocks: convertBlocks(rich.blocks, 'markdown'),
  };
  const copy = {
    blockId: 'a',
    blockType: 'todo',
    fieldName: 'text',
    value: [{text: 'red', bold: true}],
    text: 'red',
  };
  const sourceCopy = {
    ...copy,
    blockType: 'sourceLine',
    value: '- [ ] red',
    text: '- [ ] red',
  };

  it.each([
    ['the same format', rich, copy, ['red', 'end'], ['blue', 'red', 'end']],
    [
      'a Markdown copy',
      rich,
      sourceCopy,
      ['red', 'end'],
      ['blue', 'red', 'end'],
    ],
    [
      'a Markdown note',
      markdown,
      copy,
      ['- [ ] **red**', '', 'end'],
      ['- [ ] blue', '- [ ] **red**', '', 'end'],
    ],
    [
      'a deleted block',
      rich,
      {...copy, blockId: 'deleted'},
      ['blue', 'end', 'red'],
      ['blue', 'end', 'red'],
    ],
  ])(
    'restores and keeps both with %s',
    (_name, content, locatedCopy, expectedRestored, expectedBoth) => {
      const results = [
        restoreCopy(content, locatedCopy),
        insertCopy(content, locatedCopy),
      ];
      expect(results.map(getTexts)).toEqual([expectedRestored, expectedBoth]);
      expect(results[0].blocks[0]).toMatchObject({
        id: 'a',
        fields: {dueDate: '2027-01-12'},
      });
      expect(
        [content, ...results].map(result => isCopyInNote(result, locatedCopy)),
      ).toEqual([false, true, true]);
    },
  );

  it('restores a title and a table cell in place', () => {
    const titleCopy = {
      ...copy,
      blockId: null,
      blockType: null,
      fieldName: 'title',
    };
    expect(restoreCopy(rich, titleCopy)).toEqual({...rich, title: 'red'});

    const table = {
      id: 'a',
      type: 'table',
      fields: createTableFields(createTable([['blue', 'green']])),
    };
    const cellCopy = {...copy, blockType: 'table', fieldName: 'cell:r0:c0'};
    expect(
      restoreCopy({...rich, blocks: [table]}, cellCopy).blocks,
    ).toMatchObject([
      {fields: {'cell:r0:c0': copy.value, 'cell:r0:c1': 'green'}},
    ]);
  });
});
