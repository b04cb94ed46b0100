import {createBlock, isTextBlockType} from '@inkleaf/model/blocks';
import {convertBlocks} from '@inkleaf/model/conversion/convertBlocks';
import {convertMarkdownToBlocks} from '@inkleaf/model/conversion/markdownToBlocks';
import {createShortId} from '@inkleaf/model/ids';
import {getPlainText} from '@inkleaf/model/richText';
import fc from 'fast-check';
import {createTextBlock, expect, test, type EditorDriver} from './fixtures';

const SEED_COUNT = Number(process.env.EDITOR_SEED_COUNT ?? 1);
const ACTION_COUNT = 200;
const SOURCE =
  '# Title\n\none **two**\n\n- a\n    - b\n- [ ] c\n\n| x | y |\n|---|---|\n| 1 | 2 |\n\n```\ncode\n```\n\n> end';

const KEYS = [
  ...[
    'a',
    'b',
    'Space',
    'Enter',
    'Enter',
    'Backspace',
    'Backspace',
    'Delete',
    'Shift+Enter',
  ],
  ...[
    'ArrowLeft',
    'ArrowRight',
    'ArrowUp',
    'ArrowDown',
    'ArrowDown',
    'Home',
    'End',
  ],
  ...['Shift+ArrowDown', 'Shift+ArrowLeft', 'Alt+ArrowUp', 'Alt+ArrowDown'],
  ...['z', 'z', 'Shift+Z', 'x', 'c', 'v', 'b', 'Enter'].map(
    key => `ControlOrMeta+${key}`,
  ),
];
const COMMANDS = [
  ...['heading', 'todo', 'orderedItem', 'code'].map(blockType => ({
    name: 'toggleBlockType',
    blockType,
  })),
  ...['addRowBefore', 'addColumnAfter', 'deleteRow', 'deleteColumn'].map(
    action => ({name: 'editTable', action}),
  ),
  ...['insertTable', 'insertDivider', 'indent', 'outdent'].map(name => ({
    name,
  })),
  {name: 'setLink', url: 'https://example.com'},
];

function createRemoteOp(format, blocks, [kind, blockIndex, value]: number[]) {
  const block = blocks[blockIndex % blocks.length];
  const afterBlockId = blocks[value % (blocks.length + 1)]?.id ?? null;
  if (!block || kind === 0) {
    return {
      type: 'insertBlock',
      afterBlockId,
      block: createTextBlock(format, createShortId(), 'new'),
    };
  }
  if (kind === 1 && afterBlockId !== block.id) {
    return {type: 'moveBlock', blockId: block.id, afterBlockId};
  }
  if (kind > 2 && isTextBlockType(block.type)) {
    const text = getPlainText(block.fields.text);
    const offset = value % (text.length + 1);
    return {
      type: 'updateBlock',
      blockId: block.id,
      fields: {text: `${text.slice(0, offset)}R${text.slice(offset)}`},
    };
  }
  if (kind > 2 && block.type === 'table') {
    return {
      type: 'updateBlock',
      blockId: block.id,
      fields: {[`${kind === 3 ? 'row' : 'column'}:n${value % 5}`]: value % 3},
    };
  }
  return {type: 'deleteBlock', blockId: block.id};
}

const actionArbitrary = fc.oneof(
  {weight: 14, arbitrary: fc.record({key: fc.constantFrom(...KEYS)})},
  {weight: 3, arbitrary: fc.record({command: fc.constantFrom(...COMMANDS)})},
  {
    weight: 3,
    arbitrary: fc.record({patch: fc.tuple(fc.nat(4), fc.nat(), fc.nat())}),
  },
  {
    weight: 1,
    arbitrary: fc.constantFrom(
      {html: '<p>p</p><ul><li>q</li></ul>'},
      {html: '<table><tr><td>r<td>s</table>'},
      {embed: true},
    ),
  },
);

async function runAction(editor: EditorDriver, format, action) {
  if (action.key) {
    await editor.page.keyboard.press(action.key);
  } else if (action.command) {
    await editor.runCommand(action.command);
  } else if (action.html) {
    await editor.pasteData({'text/html': action.html});
  } else if (action.embed) {
    await editor.runCommand({
      name: 'insertBlocks',
      blocks: [createBlock('file', {attachmentId: 'f', fileName: 'a.pdf'})],
    });
  } else {
    const changeCount = (await editor.getEvents('change')).length;
    expect(
      await editor.sendPatch([
        createRemoteOp(format, await editor.getBlocks(), action.patch),
      ]),
    ).toBe(true);
    expect(await editor.getEvents('change')).toHaveLength(changeCount);
  }
}

/** Returns Tiptap's document, with its ids, or the lines that CodeMirror shows. */
function readDocument(editor: EditorDriver) {
  return editor.textbox.evaluate((element: any) => {
    const copy = element.cloneNode(true);
    copy
      .querySelectorAll('[contenteditable=false]')
      .forEach(widget => widget.remove());
    return (
      element.editor?.getJSON() ??
      [...copy.children].map(line => line.textContent)
    );
  });
}

test.use({viewport: {width: 800, height: 2000}});

for (const format of ['rich', 'markdown'] as const) {
  for (let seed = 1; seed <= SEED_COUNT; seed++) {
    test(`the ops of random ${format} edits reproduce the document, seed ${seed}`, async ({
      editor,
    }) => {
      await editor.load(
        format,
        convertBlocks(convertMarkdownToBlocks(SOURCE), format),
      );
      const checkpoints = [];
      for (const [index, action] of fc
        .sample(actionArbitrary, {seed, numRuns: ACTION_COUNT, unbiased: true})
        .entries()) {
        await runAction(editor, format, action);
        if (index % 20 === 19) {
          checkpoints.push({
            blocks: await editor.getBlocks(),
            expectedDocument: await readDocument(editor),
          });
        }
      }
      for (const {blocks, expectedDocument} of checkpoints.filter(
        ({blocks}) => blocks.length > 0,
      )) {
        expect(new Set(blocks.map(block => block.id)).size).toBe(blocks.length);
        await editor.load(format, blocks);
        expect(await readDocument(editor)).toEqual(expectedDocument);
      }
    });
  }
}
