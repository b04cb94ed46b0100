import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import {createTable, createTableFields, readTable} from '@inkleaf/model/table';
import AxeBuilder from '@axe-core/playwright';
import {createTestBlock, expect, test} from './fixtures';

const createTableBlock = cellRows =>
  createTestBlock('t', 'table', createTableFields(createTable(cellRows)));
const getCells = block => readTable(block).rows.map(row => row.cells);

test('converts Markdown-style input to blocks and marks', async ({editor}) => {
  await editor.load('rich');
  await editor.typeText('## Plan\n**bold** `x` example.com \n- tea\n');
  await editor.pressKeys('Tab');
  await editor.typeText(
    'green\n\n\n3. three\nfour\n\n- [x] done\nopen\n\n> said\n\n---```js\n  a\nb\n\n\nend',
  );
  expect(await editor.getContents()).toEqual([
    {type: 'heading', level: 2, text: 'Plan'},
    {
      type: 'paragraph',
      text: [
        {text: 'bold', bold: true},
        {text: ' '},
        {text: 'x', code: true},
        {text: ' '},
        {text: 'example.com', link: 'https://example.com'},
        {text: ' '},
      ],
    },
    {type: 'bulletItem', text: 'tea'},
    {type: 'bulletItem', text: 'green', indent: 1},
    {type: 'orderedItem', text: 'three', start: 3},
    {type: 'orderedItem', text: 'four'},
    {type: 'todo', text: 'done', done: true},
    {type: 'todo', text: 'open'},
    {type: 'quote', text: 'said'},
    {type: 'divider'},
    {type: 'code', language: 'js', text: '  a\n  b'},
    {type: 'paragraph', text: 'end'},
  ]);
});

test('keeps the id and unknown fields through split, join, tick and undo', async ({
  editor,
  page,
}) => {
  const todo = createTestBlock('a', 'todo', {
    text: 'ab',
    assigneeId: 'u',
    custom: {depth: 1},
  });
  await editor.load('rich', [todo]);
  await editor.pressKeys('Enter', 'ArrowRight', 'Enter');
  const [above, original, below] = await editor.getBlocks();
  expect(original).toEqual({...todo, fields: {...todo.fields, text: 'a'}});
  expect([above.fields, below.fields]).toEqual([{text: ''}, {text: 'b'}]);

  await editor.pressKeys('ControlOrMeta+z', 'ControlOrMeta+z');
  expect(await editor.getBlocks()).toEqual([todo]);
  await editor.pressKeys('ControlOrMeta+Shift+Z', 'ControlOrMeta+Shift+Z');
  expect(await editor.getBlocks()).toEqual([above, original, below]);

  await page.getByRole('checkbox', {name: 'a', exact: true}).click();
  expect((await editor.getLastEvent('change')).ops).toEqual([
    {type: 'updateBlock', blockId: 'a', fields: {done: true}},
  ]);
});

test('moves a block by keyboard and by its drag handle', async ({
  editor,
  page,
}) => {
  const [one, two, three] = ['one', 'two', 'three'].map(id =>
    createTestBlock(id, 'paragraph', id),
  );
  await editor.load('rich', [one, two, three]);
  await editor.pressKeys('Alt+ArrowDown');
  expect(await editor.getBlocks()).toEqual([two, one, three]);
  await page.getByText('two').hover();
  await page.getByTitle('Drag to move').dragTo(page.getByText('three'));
  expect(await editor.getBlocks()).toEqual([one, three, two]);
});

test('E2: composes in inline code, an empty table cell and an empty to-do', async ({
  editor,
}) => {
  const composeNote = async () => (await editor.composeText('biji'))('笔记');
  await editor.load('rich');
  await editor.runCommand({name: 'toggleMark', mark: 'code'});
  await composeNote();
  await expect
    .poll(() => editor.getContents())
    .toEqual([{type: 'paragraph', text: [{text: '笔记', code: true}]}]);

  await editor.load('rich', [createTableBlock([['', '']])]);
  await composeNote();
  await expect
    .poll(() => editor.getBlocks())
    .toEqual([createTableBlock([['笔记', '']])]);

  await editor.load('rich', [createTestBlock('a', 'todo', '')]);
  await composeNote();
  await expect
    .poll(() => editor.getBlocks())
    .toEqual([createTestBlock('a', 'todo', '笔记')]);
});

test('E4: Backspace before a list item keeps the focus and each word once', async ({
  editor,
}) => {
  await editor.load('rich', [
    createTestBlock('a', 'bulletItem', 'tea'),
    createTestBlock('b', 'bulletItem', 'rice'),
  ]);
  await editor.pressKeys('ArrowDown', 'Backspace');
  expect(await editor.getBlocks()).toEqual([
    createTestBlock('a', 'bulletItem', 'tea'),
    createTestBlock('b', 'paragraph', 'rice'),
  ]);
  await editor.pressKeys('Backspace');
  expect(await editor.getBlocks()).toEqual([
    createTestBlock('a', 'bulletItem', 'tearice'),
  ]);
  await expect(editor.textbox).toBeFocused();
});

test('moves the cursor across to-dos with one arrow key press', async ({
  editor,
}) => {
  await editor.load('rich', [
    createTestBlock('a', 'todo', 'a'),
    createTestBlock('b', 'todo', 'b'),
  ]);
  await editor.postMessage({
    type: 'updateAnnotations',
    annotations: {a: {commentCount: 2}},
  });
  for (const [keys, text] of [
    [['End', 'ArrowRight'], '1'],
    [['Home', 'ArrowLeft'], '2'],
    [['Home', 'ArrowDown'], '3'],
    [['End', 'ArrowUp'], '4'],
  ] as const) {
    await editor.pressKeys(...keys);
    await editor.typeText(text);
  }
  expect(await editor.getTexts()).toEqual(['a24', '31b']);
});

test('E7: a table survives two format changes', async ({editor}) => {
  await editor.load('rich', [
    createTableBlock([
      ['', ''],
      ['c', 'd'],
    ]),
  ]);
  await editor.typeText('`a|b`');
  await editor.pressKeys('Tab');
  await editor.typeText('one\ntwo');
  for (const format of ['markdown', 'rich'] as const) {
    expect(
      await editor.patchToBlocks(
        convertBlocks(await editor.getBlocks(), format),
        format,
      ),
    ).toBe(true);
  }
  expect(await editor.getBlocks()).toEqual([
    createTableBlock([
      [[{text: 'a|b', code: true}], 'one\ntwo'],
      ['c', 'd'],
    ]),
  ]);
  await expect(editor.textbox.locator('td')).toHaveText([
    'a|b',
    'onetwo',
    'c',
    'd',
  ]);
});

test('edits a table without rewriting its other rows and columns', async ({
  editor,
}) => {
  const table = createTableBlock([['a', 'b']]);
  await editor.load('rich', [table]);
  await editor.runCommand({name: 'editTable', action: 'addColumnAfter'});
  await editor.pressKeys('Tab', 'Tab', 'Tab');
  await editor.pasteData({
    'text/html':
      '<table><tr><td>1</td><td>2</td></tr><tr><td>3</td><td>4</td></tr></table>',
  });
  const [editedTable] = await editor.getBlocks();
  expect(getCells(editedTable)).toEqual([
    ['a', '', 'b'],
    ['1', '2', ''],
    ['3', '4', ''],
  ]);
  expect(editedTable).toMatchObject(table);
});

test('E5, E6: pastes from Word and Google Docs as editable text', async ({
  editor,
}) => {
  await editor.load('rich');
  await editor.pasteData({'text/html': 'Due <b>Friday</b>'}, 'image.png');
  expect(await editor.getContents()).toEqual([
    {type: 'paragraph', text: [{text: 'Due '}, {text: 'Friday', bold: true}]},
  ]);
  await editor.pasteData({}, 'photo.png');
  await expect
    .poll(() => editor.getEvents('filesAdded'))
    .toEqual([
      {
        type: 'filesAdded',
        files: [
          {
            fileName: 'photo.png',
            mime: 'image/png',
            sizeBytes: 3,
            url: 'data:image/png;base64,cG5n',
          },
        ],
      },
    ]);

  await editor.load('rich');
  await editor.pasteData({
    'text/html':
      '<b style="font-weight:normal"><p>plain <span style="font-weight:700">key</span></p><p>next</p></b>',
  });
  expect(await editor.getContents()).toEqual([
    {type: 'paragraph', text: [{text: 'plain '}, {text: 'key', bold: true}]},
    {type: 'paragraph', text: 'next'},
  ]);
});

test('pastes Markdown text as blocks and a URL as a link on the selection', async ({
  editor,
  page,
}) => {
  await editor.load('rich');
  await editor.pasteData({'text/plain': '# Title\r\n\r\n- [ ] task'});
  await editor.pressKeys('Shift+Home');
  await editor.pasteData({'text/plain': 'https://example.com/a'});
  expect(await editor.getContents()).toEqual([
    {type: 'heading', level: 1, text: 'Title'},
    {type: 'todo', text: [{text: 'task', link: 'https://example.com/a'}]},
  ]);
  await editor.pressKeys('End');
  await page.getByRole('link', {name: 'task'}).click();
  expect(await editor.getEvents('openLink')).toMatchObject([
    {url: 'https://example.com/a'},
  ]);
});

test('copies and pastes every field under new block ids', async ({editor}) => {
  const blocks = [
    createTestBlock('a', 'todo', {text: 'task', done: true, assigneeId: 'u'}),
    createTestBlock('b', 'flowchart', {'node:n': {x: 1}, 'label:n': 'Start'}),
    createTableBlock([['x']]),
    createTestBlock('c', 'paragraph', 'end'),
  ];
  await editor.load('rich', blocks);
  const expectedContents = await editor.getContents();
  await editor.pressKeys(
    'ControlOrMeta+a',
    'ControlOrMeta+c',
    'ControlOrMeta+End',
    'ControlOrMeta+v',
  );
  expect(await editor.getContents()).toEqual([
    ...expectedContents,
    ...expectedContents,
  ]);
  expect(new Set((await editor.getBlocks()).map(block => block.id)).size).toBe(
    8,
  );
});

test('colours code in its language, with enough contrast in both schemes', async ({
  editor,
  page,
}) => {
  await editor.load('rich', [
    createTestBlock('code', 'code', ''),
    createTestBlock('diff', 'code', {text: '- old', language: 'diff'}),
  ]);
  await editor.runCommand({name: 'setCodeLanguage', language: 'javascript'});
  await editor.typeText('const a = 1 + "');
  await (
    await editor.composeText('biji')
  )('笔记');
  await editor.typeText('" // b');
  expect((await editor.getContents())[0]).toEqual({
    type: 'code',
    language: 'javascript',
    text: 'const a = 1 + "笔记" // b',
  });
  await expect(page.locator('[class^="ink-token"]')).toHaveText([
    'const',
    'a',
    '1',
    '"笔记"',
    '// b',
    '- old',
  ]);

  for (const [colorScheme, colors] of [
    ['light', {}],
    [
      'dark',
      {text: '#f2f2f2', secondaryText: '#a8abb2', insetSurface: '#26292e'},
    ],
  ]) {
    await editor.postMessage({
      type: 'setTheme',
      theme: {colorScheme, fontScale: 1, colors},
    });
    const {violations} = await new AxeBuilder({page})
      .withRules('color-contrast')
      .analyze();
    expect(violations).toEqual([]);
  }
});

test('starts before a leading image, and draws it as a card when it fails to load', async ({
  editor,
  page,
}) => {
  await editor.load('rich', [
    createTestBlock('image', 'image', {attachmentId: 'a', alt: 'Map'}),
  ]);
  await editor.pressKeys('Backspace');
  await editor.typeText('above');
  expect(await editor.getContents()).toMatchObject([
    {type: 'paragraph', text: 'above'},
    {type: 'image'},
  ]);

  await editor.postMessage({
    type: 'updateAnnotations',
    annotations: {image: {embed: {imageUrl: 'data:image/png,invalid'}}},
  });
  await expect(page.locator('.ink-embed-title')).toHaveText('Map');
  await expect(page.locator('.ink-embed img')).toHaveCount(0);
});

test('a table that overflows is reachable by keyboard, also when read-only', async ({
  editor,
  page,
}) => {
  await editor.load('rich', [createTableBlock([Array(16).fill('cell')])]);
  for (const readOnly of [false, true]) {
    await editor.postMessage({type: 'setReadOnly', readOnly});
    const results = await new AxeBuilder({page})
      .withRules('scrollable-region-focusable')
      .analyze();
    expect(results.violations).toEqual([]);
    expect(results.passes).toHaveLength(1);
  }
});
