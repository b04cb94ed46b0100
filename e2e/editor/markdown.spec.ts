import {createSourceBlocks} from '@inkleaf/model/conversion/sourceBlocks';
import {createTestBlock, expect, test} from './fixtures';

test('keeps the source byte for byte around an edit', async ({editor}) => {
  await editor.load(
    'markdown',
    createSourceBlocks('one\r\n\ttwo  \r\n\n* a\rb\n'),
  );
  await editor.pressKeys('End');
  await editor.typeText('!');
  expect(await editor.getSource()).toBe('one!\r\n\ttwo  \r\n\n* a\rb\n');
});

test('continues lists and runs toolbar commands', async ({editor}) => {
  await editor.load('markdown');
  await editor.typeText('1. a\nb\n\n');
  await editor.runCommand({name: 'toggleBlockType', blockType: 'todo'});
  await editor.runCommand({name: 'toggleMark', mark: 'bold'});
  await editor.typeText('c');
  expect((await editor.getLastEvent('toolbarState')).state).toMatchObject({
    blockType: 'todo',
    marks: ['bold'],
    canUndo: true,
  });
  await editor.runCommand({name: 'toggleMark', mark: 'bold'});
  await editor.pressKeys('ControlOrMeta+Enter', 'Enter');
  await editor.runCommand({
    name: 'setLink',
    url: 'https://example.com',
    text: 'd',
  });
  await editor.pasteData({'text/html': '<i>e</i>', 'text/plain': 'e'});
  expect(await editor.getSource()).toBe(
    '1. a\n2. b\n\n- [x] **c**\n- [ ] [d](https://example.com)*e*',
  );
});

test('keeps an embed and a to-do through adjacent typing, cut, paste and undo', async ({
  editor,
}) => {
  const chart = createTestBlock('chart', 'flowchart', {
    'node:n': {x: 1},
    'label:n': 'Start',
  });
  const todo = createTestBlock('todo', 'sourceLine', {
    text: '- [ ] task',
    assigneeId: 'u',
  });
  await editor.load('markdown', [chart, todo]);
  await editor.typeText('ab');
  await editor.pressKeys('ArrowRight', 'ArrowRight');
  await editor.typeText('cd');
  const expectedContents = await editor.getContents();
  const expectedBlocks = await editor.getBlocks();
  expect(expectedBlocks).toMatchObject([
    {fields: {text: 'ab'}},
    chart,
    {fields: {text: 'cd'}},
    todo,
  ]);

  await editor.pressKeys('ControlOrMeta+a', 'ControlOrMeta+x');
  expect(await editor.getSource()).toBe('');
  await editor.pressKeys('ControlOrMeta+z');
  expect(await editor.getBlocks()).toEqual(expectedBlocks);

  await editor.load('markdown');
  await editor.pressKeys('ControlOrMeta+v');
  expect(await editor.getContents()).toEqual(expectedContents);
});
